import {
  formatInstant,
  nextRenewal,
  OPEN_STATES,
  RUNNING_STATES,
  wasNeverStored,
} from '@storage/rules';
import { showPeriod } from '../../../components/bookings/bookingWords';
import { PayoutPreview } from '../../../components/bookings/PayoutPreview';
import {
  Badge,
  Card,
  Divider,
  Fill,
  Row,
  Section,
  TestModeBadge,
  Text,
  ValueRow,
} from '../../../components/ui';
import { showArea, showDate, showMoney } from '../../../utils/format';
import { Latest } from './Latest';

const STATUS_LOOKS = {
  pending: { label: 'Under way', tone: 'warning' },
  paid: { label: 'Paid', tone: 'success' },
  failed: { label: 'Failed', tone: 'danger' },
  refunded: { label: 'Refunded', tone: 'neutral' },
};

function PaymentRow({ payment, timeZone }) {
  const look = STATUS_LOOKS[payment.status];
  const amount = showMoney(payment.amount, payment.currency);
  const period = showPeriod(payment);
  return (
    <Row role="group" aria-label={`${period}: ${amount}, ${look.label}`}>
      <Fill>
        <Text variant="small">{period}</Text>
        {Boolean(payment.retryAt) && (
          <Text variant="caption" tone="muted">
            {`Next try ${formatInstant(payment.retryAt, timeZone)}`}
          </Text>
        )}
      </Fill>
      <Badge {...look} />
      <Text variant="label">{amount}</Text>
    </Row>
  );
}

function describeNextCharge(booking) {
  const { state, nextCharge, monthlyPrice, currency, hostAcceptedAt } = booking;
  const chargeOn = (date) => `${showMoney(monthlyPrice, currency)} on ${showDate(date)}`;
  if (nextCharge) return { value: chargeOn(nextCharge.date) };
  if (state === 'requested' && !hostAcceptedAt) return { value: 'When the request is accepted' };
  if (state === 'accepted') return { value: 'A month after check-in' };
  if (!RUNNING_STATES.includes(state)) return undefined;

  const renewal = nextRenewal(booking);
  if (!renewal) {
    return {
      value: 'Paused for check-out',
      hint: 'If the photos are sent back, any month that began meanwhile is charged at once.',
    };
  }
  const step = booking.sentBackAt ? 'the check-out is confirmed' : 'the check-out photos are sent';
  return {
    value: 'None, if out in time',
    hint: `Rent goes on with ${chargeOn(renewal.dueDate)}, unless ${step} before then.`,
  };
}

function TenantPrice({ booking }) {
  const money = (amount) => showMoney(amount, booking.currency);
  return (
    <ValueRow
      strong
      label="Monthly price"
      value={money(booking.monthlyPrice)}
      hint={`${showArea(booking.areaM2)} × ${money(booking.pricePerM2Month)}. The host pays the ${money(booking.feeAmount)} service fee.`}
    />
  );
}

export function PaymentsCard({ booking }) {
  const { role, payments, timeZone } = booking;
  const nextCharge = describeNextCharge(booking);
  const hasPrice = !wasNeverStored(booking);
  if (!hasPrice && payments.length === 0) return null;
  const Price = role === 'host' ? PayoutPreview : TenantPrice;
  return (
    <Section title="Payments" action={<TestModeBadge />}>
      <Card label="Payments">
        {hasPrice && <Price booking={booking} />}
        {hasPrice && <Divider />}
        {Boolean(nextCharge) && <ValueRow label="Next charge" {...nextCharge} />}
        <Latest rows={payments} count={3} noun="payments">
          {(shown) =>
            shown.map((payment) => (
              <PaymentRow key={payment.id} payment={payment} timeZone={timeZone} />
            ))
          }
        </Latest>
        {role === 'host' && !booking.checkInAt && OPEN_STATES.includes(booking.state) && (
          <Text variant="caption" tone="muted">
            Your first payout is sent when you confirm the check-in.
          </Text>
        )}
      </Card>
    </Section>
  );
}
