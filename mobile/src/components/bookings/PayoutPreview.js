import { FEE_PERCENT } from '@storage/rules';
import { showMoney } from '../../utils/format';
import { Column, ValueRow } from '../ui';

export function PayoutPreview({ booking }) {
  const money = (amount) => showMoney(amount, booking.currency);
  return (
    <Column gap={6}>
      <ValueRow label="Tenant pays" value={money(booking.monthlyPrice)} />
      <ValueRow label={`Service fee (${FEE_PERCENT}%)`} value={`−${money(booking.feeAmount)}`} />
      <ValueRow
        strong
        tone="accent"
        label="Your monthly payout"
        value={money(booking.hostPayout)}
      />
    </Column>
  );
}
