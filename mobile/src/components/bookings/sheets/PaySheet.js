import { useNavigation } from '@react-navigation/native';
import { unpaidPayments } from '@storage/rules';
import { useCards } from '../../../hooks/account/usePayments';
import { showToast } from '../../../device/toast';
import { showMoney } from '../../../utils/format';
import { Button, Card, Divider, TestModeBadge, ValueRow } from '../../ui';
import { showPeriod } from '../bookingWords';
import { ActionSheet } from './ActionSheet';

function explainDebt({ state, coverage }) {
  if (state === 'requested') {
    return "The host said yes, but the charge was declined. The space isn't held for you until this is paid.";
  }
  const comfort = coverage.status === 'in_force' ? ' Your things stay insured meanwhile.' : '';
  return `The charge for this rent was declined.${comfort}`;
}

function reportOutcome({ amountDue, payments }) {
  if (amountDue > 0) throw new Error('The card was declined. Try another card.');
  const isUnderWay = payments.some(({ status }) => status === 'pending');
  showToast(isUnderWay ? 'The payment is under way' : 'Payment made');
}

export function PaySheet({ booking, onClose }) {
  const navigation = useNavigation();
  const cards = useCards();
  const card = cards.items.find(({ isDefault }) => isDefault);
  const hasNoCard = cards.isSuccess && !card;
  const money = (amount) => showMoney(amount, booking.currency);

  return (
    <ActionSheet
      booking={booking}
      action="pay"
      title="Pay now"
      message={explainDebt(booking)}
      confirmLabel={`Pay ${money(booking.amountDue)}`}
      disabledReason={hasNoCard && 'Save a card first'}
      onDone={reportOutcome}
      onClose={onClose}
    >
      <Card>
        {unpaidPayments(booking).map((payment) => (
          <ValueRow key={payment.id} label={showPeriod(payment)} value={money(payment.amount)} />
        ))}
        {card && <ValueRow label="Card" value={`${card.brand} •••• ${card.last4}`} />}
        <Divider />
        <ValueRow strong label="To pay" value={money(booking.amountDue)} />
        <TestModeBadge />
      </Card>
      <Button
        variant="secondary"
        icon="card-outline"
        title={hasNoCard ? 'Save a card' : 'Use another card'}
        onPress={() => navigation.navigate('PaymentMethods')}
      />
    </ActionSheet>
  );
}
