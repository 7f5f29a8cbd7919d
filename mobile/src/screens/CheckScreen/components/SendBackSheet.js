import { sendBackChecks } from '@storage/rules';
import { nameOf } from '../../../components/bookings/bookingWords';
import { ActionSheet } from '../../../components/bookings/sheets/ActionSheet';
import { TextField } from '../../../components/form';

export function SendBackSheet({ booking, note, onChange, onSent, onClose }) {
  const problem = sendBackChecks.note(note);
  const isBlank = problem?.code === 'required';
  const effect =
    booking.state === 'ending'
      ? 'Rent keeps running until you confirm the check-out.'
      : 'Their insurance and your payout wait until you confirm.';
  return (
    <ActionSheet
      booking={booking}
      action="send-back"
      body={{ note }}
      title="Send the photos back"
      message={`${nameOf(booking, 'tenant')} sees your note and sends new photos. ${effect}`}
      confirmLabel="Send back with note"
      disabled={Boolean(problem)}
      disabledReason={isBlank && 'Say what needs to change'}
      onDone={onSent}
      onClose={onClose}
    >
      <TextField
        multiline
        label="What needs to change?"
        value={note}
        error={!isBlank && problem}
        onChangeText={onChange}
      />
    </ActionSheet>
  );
}
