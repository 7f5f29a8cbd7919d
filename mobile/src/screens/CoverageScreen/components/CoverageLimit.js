import { addDaysTo, coveredDates, latestLimit } from '@storage/rules';
import { useState } from 'react';
import { DeclaredValueSheet } from '../../../components/bookings/sheets/DeclaredValueSheet';
import { Button, Card, Divider, Section, Text, Timeline, ValueRow } from '../../../components/ui';
import { showDate, showMoney } from '../../../utils/format';

function ChangeValue({ booking }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        pill
        variant="secondary"
        title={booking.checkInAt ? 'Raise declared value' : 'Correct declared value'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DeclaredValueSheet booking={booking} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function CoverageLimit({ booking, coverage: { cap, limit, periods } }) {
  const money = (amount) => showMoney(amount, booking.currency);
  const aboveCap = booking.declaredValue - cap;
  const coming = periods.find((period) => period.limit > limit);
  const isAtCap = Boolean(booking.checkInAt) && latestLimit(booking) === cap;
  const whoPays =
    booking.role === 'host'
      ? 'Approved claims are paid by us, never by you.'
      : 'There is no deductible and no premium.';

  return (
    <Section title="How much">
      <Card>
        <ValueRow label="Declared value" value={money(booking.declaredValue)} />
        <ValueRow label="Cap per booking" value={money(cap)} />
        <Divider />
        <ValueRow strong label={coming ? 'Limit today' : 'Limit'} value={money(limit)} />
        {coming && (
          <ValueRow strong label={`From ${showDate(coming.from)}`} value={money(coming.limit)} />
        )}
        {aboveCap > 0 && (
          <ValueRow label="Declared above the cap" value={money(aboveCap)} tone="warning" />
        )}
        <Text variant="caption" tone="muted">
          {`The limit is the lower of the two, and a raise counts from the next day. All claims on this booking share it. ${whoPays}`}
        </Text>
        {booking.actions.includes('correct-value') && !isAtCap && <ChangeValue booking={booking} />}
      </Card>
    </Section>
  );
}

export function LimitOverTime({ booking, coverage: { periods }, now }) {
  const today = coveredDates(booking, now).last;

  function toEntry({ from, limit }, index) {
    const until = periods[index + 1] && addDaysTo(periods[index + 1].from, -1);
    const end = until ? ` to ${showDate(until)}` : '';
    const days = until === from ? `on ${showDate(from)}` : `from ${showDate(from)}${end}`;
    return {
      id: from,
      title: `Up to ${showMoney(limit, booking.currency)}`,
      subtitle: `For incidents ${days}`,
      tone: from > today || until < today ? 'muted' : 'success',
    };
  }

  return (
    <Section title="Limit over time">
      <Card label="Limits">
        <Timeline entries={periods.map(toEntry)} />
      </Card>
    </Section>
  );
}
