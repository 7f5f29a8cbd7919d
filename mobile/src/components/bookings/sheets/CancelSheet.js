import { refundOnCancel } from '@storage/rules';
import { showToast } from '../../../device/toast';
import { showArea, showDate, showMoney } from '../../../utils/format';
import { Card, TestModeBadge, ValueRow } from '../../ui';
import { nameOf, showNextStep } from '../bookingWords';
import { ActionSheet } from './ActionSheet';

function describeEffect(booking, refund) {
  const space = `${showArea(booking.areaM2)} from ${showDate(booking.startDate)}`;
  if (booking.role === 'host') {
    return `${nameOf(booking, 'tenant')} gets a full refund and you get no payout. You can let ${space} again.`;
  }
  return refund > 0
    ? `You give up ${space}. Until check-in is confirmed, you get everything back.`
    : `Your request for ${space} is withdrawn. Nothing has been charged.`;
}

export function CancelSheet({ booking, onClose }) {
  const noun = booking.state === 'requested' ? 'request' : 'booking';
  const refund = refundOnCancel(booking);
  const money = (amount) => showMoney(amount, booking.currency);
  const refundLabel = booking.role === 'tenant' ? 'Refund to your card' : 'Refund to the tenant';

  return (
    <ActionSheet
      danger
      booking={booking}
      action="cancel"
      title={`Cancel this ${noun}?`}
      message={describeEffect(booking, refund)}
      confirmLabel={`Cancel ${noun}`}
      cancelLabel={`Keep ${noun}`}
      onDone={(cancelled) => showToast(showNextStep(cancelled), { tone: 'info' })}
      onClose={onClose}
    >
      {refund > 0 && (
        <Card>
          <ValueRow label="Cancellation fee" value="None" />
          <ValueRow strong tone="success" label={refundLabel} value={money(refund)} />
          <TestModeBadge />
        </Card>
      )}
    </ActionSheet>
  );
}
