import { showToast } from '../../../device/toast';
import { nameOf } from '../bookingWords';
import { ActionSheet } from './ActionSheet';

export function DeclineSheet({ booking, onClose }) {
  return (
    <ActionSheet
      danger
      booking={booking}
      action="decline"
      title="Decline this request?"
      message={`${nameOf(booking, 'tenant')} is told at once and pays nothing. You can't undo this.`}
      confirmLabel="Decline request"
      onDone={() => showToast('Request declined', { tone: 'info' })}
      onClose={onClose}
    />
  );
}
