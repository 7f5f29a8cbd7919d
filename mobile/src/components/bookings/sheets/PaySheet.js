import { explainArrears, OPEN_STATES, unpaidPayments } from '@storage/rules';
import { useState } from 'react';
import { useCards, useSaveCard } from '../../../hooks/account/usePayments';
import { showToast } from '../../../device/toast';
import { showMoney } from '../../../utils/format';
import { GatewaySetupButton } from '../../account/GatewaySetupButton';
import { ChipGroup } from '../../form';
import { Card, Divider, TestModeBadge, ValueRow } from '../../ui';
import { showPeriod } from '../bookingWords';
import { ActionSheet } from './ActionSheet';

function explainFailure(booking) {
  const { cause, remedy } = explainArrears(booking);
  return `${cause}. ${remedy}.`;
}

function explainStakes({ state, coverage }) {
  if (state === 'requested') return " The space isn't held for you until this is paid.";
  return coverage.status === 'in_force' ? ' Your things stay insured meanwhile.' : '';
}

function reportOutcome(booking) {
  if (booking.amountDue > 0) throw new Error(explainFailure(booking));
  const isUnderWay = booking.payments.some(({ status }) => status === 'pending');
  showToast(isUnderWay ? 'The payment is under way' : 'Payment made');
}

const asOption = ({ id, brand, last4 }) => ({ value: id, label: `${brand} •••• ${last4}` });

/** Paying with an older card leaves the newest one the default, though it has just failed. */
function warnOfLaterMonths({ state }, card, [newest]) {
  if (card === newest || !OPEN_STATES.includes(state)) return undefined;
  return `Later months are still charged to ${asOption(newest).label}, unless you remove it in Payment methods.`;
}

export function PaySheet({ booking, onClose }) {
  const cards = useCards();
  const saving = useSaveCard();
  const [pickedId, setPickedId] = useState(null);
  const card = cards.items.find(({ id }) => id === pickedId) ?? cards.items[0];
  const needsSaving = explainArrears(booking).needsSaving && !saving.isSuccess;
  const money = (amount) => showMoney(amount, booking.currency);
  const standing = saving.isSuccess
    ? 'The card is saved, and you can pay.'
    : explainFailure(booking);

  function finishTry(after) {
    saving.reset();
    reportOutcome(after);
  }

  return (
    <ActionSheet
      booking={booking}
      action="pay"
      body={{ cardId: card?.id }}
      title="Pay now"
      message={standing + explainStakes(booking)}
      confirmLabel={`Pay ${money(booking.amountDue)}`}
      disabledReason={cards.isSuccess && !card && 'Save a card first'}
      onDone={finishTry}
      onClose={onClose}
    >
      <Card>
        {unpaidPayments(booking).map((payment) => (
          <ValueRow key={payment.id} label={showPeriod(payment)} value={money(payment.amount)} />
        ))}
        <Divider />
        <ValueRow strong label="To pay" value={money(booking.amountDue)} />
        <TestModeBadge />
      </Card>
      {card && (
        <ChipGroup
          label="Pay with"
          options={cards.items.map(asOption)}
          value={card.id}
          hint={warnOfLaterMonths(booking, card, cards.items)}
          onChange={setPickedId}
        />
      )}
      <GatewaySetupButton
        kind="card"
        variant="secondary"
        icon="card-outline"
        title={needsSaving ? 'Save the card again' : 'Add a card'}
        onToken={async (token) => setPickedId((await saving.mutateAsync(token)).id)}
      />
    </ActionSheet>
  );
}
