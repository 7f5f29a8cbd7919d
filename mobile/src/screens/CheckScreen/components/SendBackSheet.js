import { isDisputed, sendBackChecks } from '@storage/rules';
import { nameOf, showSendBackWait } from '../../../components/bookings/bookingWords';
import { ActionSheet } from '../../../components/bookings/sheets/ActionSheet';
import { TextField } from '../../../components/form';

function describeEffect(booking) {
  const wait = showSendBackWait(booking);
  const rent = wait ? `No new month is charged if they come ${wait}.` : 'Rent runs on meanwhile.';
  const effect = booking.checkInAt
    ? rent
    : 'Their insurance and your payout wait until you confirm.';
  const goesToSupport = isDisputed({ ...booking, sendBacks: booking.sendBacks + 1 });
  return goesToSupport ? `${effect} Support will look at the photos too.` : effect;
}

export function SendBackSheet({ booking, note, onChange, onSent, onClose }) {
  const problem = sendBackChecks.note(note);
  const isBlank = problem?.code === 'required';
  return (
    <ActionSheet
      booking={booking}
      action="send-back"
      body={{ note }}
      title="Send the photos back"
      message={`${nameOf(booking, 'tenant')} sees your note and sends new photos. ${describeEffect(booking)}`}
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
