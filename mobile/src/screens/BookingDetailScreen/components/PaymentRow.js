import { formatInstant } from '@storage/rules';
import { showPeriod } from '../../../components/bookings/bookingWords';
import { Badge, Column, Fill, Row, Text } from '../../../components/ui';
import { showMoney } from '../../../utils/format';

const STATUS_LOOKS = {
  pending: { label: 'Under way', tone: 'warning' },
  paid: { label: 'Paid', tone: 'success' },
  failed: { label: 'Failed', tone: 'danger' },
  refunded: { label: 'Refunded', tone: 'neutral' },
};

/** A month is "Paid" only once the money has reached whoever reads this. */
function lookOf({ status, writtenOffAt, payout, refund }) {
  if (writtenOffAt) return { label: 'Written off', tone: 'neutral' };
  const [name, transfer] = payout ? ['Payout', payout] : ['Refund', refund];
  if (!transfer || transfer.status === 'paid') return STATUS_LOOKS[status];
  const { label, tone } = STATUS_LOOKS[transfer.status];
  return { label: `${name} ${label.toLowerCase()}`, tone, sum: transfer.amount };
}

export function PaymentRow({ payment, timeZone }) {
  const { sum = payment.amount, ...look } = lookOf(payment);
  const amount = showMoney(sum, payment.currency);
  const period = showPeriod(payment);
  const nextTryAt = payment.retryAt ?? (payment.payout ?? payment.refund)?.nextTryAt;
  return (
    <Column gap={2} role="group" aria-label={`${period}: ${amount}, ${look.label}`}>
      <Row>
        <Fill>
          <Text variant="small">{period}</Text>
        </Fill>
        {!nextTryAt && <Badge {...look} />}
        <Text variant="label">{amount}</Text>
      </Row>
      {Boolean(nextTryAt) && (
        <Row wrap>
          <Badge {...look} />
          <Text variant="caption" tone="muted">
            {`Next try ${formatInstant(nextTryAt, timeZone)}`}
          </Text>
        </Row>
      )}
    </Column>
  );
}
