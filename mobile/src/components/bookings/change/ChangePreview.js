import { formatInstant } from '@storage/rules';
import { StyleSheet } from 'react-native';
import { showArea, showCount, showDate, showMoney } from '../../../utils/format';
import { Card, Divider, Icon, Row, TestModeBadge, Text, ValueRow } from '../../ui';
import { showPeriod, visitName } from '../bookingWords';

const PAYMENTS_LISTED = 4;

function BeforeAndAfter({ label, before, after, strong }) {
  if (before === after) return <ValueRow strong={strong} label={label} value={after} />;
  return (
    <Row
      accessible
      wrap
      role="group"
      aria-label={`${label}: from ${before} to ${after}`}
      style={styles.row}
    >
      <Text variant={strong ? 'strong' : 'small'} tone={strong ? 'text' : 'muted'}>
        {label}
      </Text>
      <Row wrap style={styles.values}>
        <Text variant="small" tone="muted">
          {before}
        </Text>
        <Icon name="arrow-forward" size={14} tone="muted" />
        <Text variant={strong ? 'strong' : 'label'} tone="accent">
          {after}
        </Text>
      </Row>
    </Row>
  );
}

function describePriceStart(priceFrom, { endDate }) {
  const day = showDate(priceFrom);
  return endDate && endDate <= priceFrom
    ? `The new price would count from ${day}. The stay is over by then, so the rent stays as it is.`
    : `The new price counts from ${day}.`;
}

function Payments({ booking, preview: { before, after, priceFrom } }) {
  const isTenant = booking.role === 'tenant';
  const money = (amount) => showMoney(amount, booking.currency);
  const shareOf = (row) => (isTenant ? row.amount : row.hostPayout);
  const both = (show) => ({ before: show(before), after: show(after) });
  const monthly = (side) => money(isTenant ? side.monthlyPrice : side.hostPayout);
  const later = after.payments.slice(PAYMENTS_LISTED);

  function dueOn(date, side) {
    const payment = side.payments.find((each) => each.date === date);
    // An open-ended stay lists only its next few months.
    const goesOn = !side.total && side.startDate === after.startDate;
    return payment ? money(shareOf(payment)) : goesOn ? monthly(side) : 'None';
  }

  const notes = [
    priceFrom && describePriceStart(priceFrom, after),
    !booking.checkInAt && 'The first month is paid. Months count from the day of check-in.',
    before.state !== after.state && 'The booking is then no longer ending.',
  ].filter(Boolean);

  return (
    <>
      <BeforeAndAfter label={isTenant ? 'Per month' : 'Monthly payout'} {...both(monthly)} />
      <Divider />
      {after.payments.slice(0, PAYMENTS_LISTED).map(({ date }) => (
        <BeforeAndAfter
          key={date}
          label={showPeriod({ periodStart: date })}
          {...both((side) => dueOn(date, side))}
        />
      ))}
      {later.length > 0 && (
        <ValueRow
          label={showCount(later.length, 'more month')}
          value={money(later.reduce((sum, row) => sum + shareOf(row), 0))}
        />
      )}
      <BeforeAndAfter
        strong
        label={isTenant ? 'Payments to come' : 'Payouts to come'}
        {...both(({ total }) => (total ? money(shareOf(total)) : 'Monthly'))}
      />
      {notes.length > 0 && (
        <Text variant="caption" tone="muted">
          {notes.join(' ')}
        </Text>
      )}
      <TestModeBadge />
    </>
  );
}

/** What both sides see before they send or accept. */
export function ChangePreview({ booking, preview }) {
  const { changed, before, after } = preview;
  const looks = {
    startDate: ['Start date', showDate],
    endDate: ['End date', showDate],
    areaM2: ['Area', showArea],
    visitAt: [visitName(booking), (instant) => formatInstant(instant, booking.timeZone)],
  };
  return (
    <Card label="Before and after">
      {changed.map((field) => {
        const [label, show] = looks[field];
        const [was, willBe] = [before, after].map((side) =>
          side[field] ? show(side[field]) : 'None',
        );
        return <BeforeAndAfter key={field} label={label} before={was} after={willBe} />;
      })}
      {changed.every((field) => field === 'visitAt') ? (
        <Text variant="caption" tone="muted">
          The dates and the rent stay as they are.
        </Text>
      ) : (
        <Payments booking={booking} preview={preview} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0, columnGap: 16 },
  values: {
    flexShrink: 1,
    marginLeft: 'auto',
    justifyContent: 'flex-end',
    rowGap: 0,
    columnGap: 6,
  },
});
