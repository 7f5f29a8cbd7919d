import { ActionButton, AnswerButtons } from '../../../components/bookings/ActionButtons';
import { monthlyAmount } from '../../../components/bookings/bookingWords';
import { PriceFooter } from '../../../components/layout';
import { ValueRow } from '../../../components/ui';
import { showMoney } from '../../../utils/format';

export function DetailFooter({ booking, action }) {
  const money = (amount) => showMoney(amount, booking.currency);
  const label = booking.role === 'tenant' ? 'Per month' : 'Your monthly payout';
  const [shownLabel, amount] =
    action === 'pay' ? ['To pay', booking.amountDue] : [label, monthlyAmount(booking)];
  const isMyTurn = booking.nextStep.actor === booking.role;

  if (action === 'accept') {
    return (
      <>
        <ValueRow strong label={label} value={money(amount)} />
        <AnswerButtons />
      </>
    );
  }
  return (
    <PriceFooter label={shownLabel} amount={money(amount)}>
      <ActionButton action={action} variant={isMyTurn ? 'primary' : 'secondary'} />
    </PriceFooter>
  );
}
