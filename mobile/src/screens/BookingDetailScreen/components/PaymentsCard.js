import {
  formatInstant,
  nextRenewal,
  OPEN_STATES,
  priceOfMonth,
  RUNNING_STATES,
  wasNeverStored,
} from '@storage/rules';
import { showSendBackWait } from '../../../components/bookings/bookingWords';
import { PayoutPreview } from '../../../components/bookings/PayoutPreview';
import { Card, Divider, Section, TestModeBadge, Text, ValueRow } from '../../../components/ui';
import { showArea, showDate, showMoney } from '../../../utils/format';
import { Latest } from './Latest';
import { PaymentRow } from './PaymentRow';

function describePause(booking) {
  const wait = showSendBackWait(booking);
  const when = wait ? `unless new ones are sent ${wait}` : 'at once';
  return {
    value: 'Paused for check-out',
    hint: `If the photos are sent back, any month that began meanwhile is charged ${when}.`,
  };
}

function describeNextCharge(booking) {
  const { state, nextCharge, currency, hostAcceptedAt, timeZone } = booking;
  if (state === 'requested' && !hostAcceptedAt) return { value: 'When the request is accepted' };
  if (state === 'accepted') return { value: 'A month after check-in' };
  if (!RUNNING_STATES.includes(state)) return undefined;

  const renewal = nextRenewal(booking);
  if (!renewal) return describePause(booking);
  const price = showMoney(priceOfMonth(booking, renewal.periodStart).monthlyPrice, currency);
  const value = nextCharge ? `${price} on ${showDate(nextCharge.date)}` : 'None, if out in time';
  if (state === 'active') return { value };
  const deadline = formatInstant(renewal.dueAt, timeZone);
  return {
    value,
    hint: `Rent goes on with ${price} on ${deadline}, unless the check-out photos are sent before then.`,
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
