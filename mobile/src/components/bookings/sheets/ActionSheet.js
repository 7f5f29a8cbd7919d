import { useBookingAction } from '../../../hooks/bookings';
import { useOfflineReason } from '../../../hooks/useOnline';
import { showError, showToast } from '../../../device/toast';
import { ConfirmSheet } from '../../ui';

/** Confirms one action. `onDone` gets the new booking, and may throw to keep the sheet open. */
export function ActionSheet({ booking, action, body, onDone, disabledReason, ...sheet }) {
  const { mutateAsync: send } = useBookingAction(booking.id, action);
  const offlineReason = useOfflineReason();

  // The other side may act while this is open, and then the effect it shows no longer holds.
  const blocker = booking.blockedActions[action];
  const blocked = blocker && { message: blocker.message, children: null, disabled: true };

  async function confirm() {
    try {
      onDone(await send(body));
    } catch (error) {
      if (error.status !== 409) throw error;
      // The sheet closes on the booking as it now is, so a toast says why.
      if (error.code === 'wrong_state') showToast('This booking had changed', { tone: 'info' });
      else showError(error);
    }
  }

  return (
    <ConfirmSheet
      visible
      disabledReason={!blocker && (offlineReason ?? disabledReason)}
      onConfirm={confirm}
      {...sheet}
      {...blocked}
    />
  );
}
