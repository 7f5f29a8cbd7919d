// What must hold after every step, worked out here without the product's own rules.

const REACHABLE = {
  requested: ['accepted', 'declined', 'cancelled', 'expired'],
  accepted: ['active', 'cancelled'],
  active: ['ending'],
  ending: ['ended'],
};

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const amountsOf = (rows) => rows.map(({ amount }) => amount);
const payoutEvents = ({ timeline }) => timeline.filter(({ type }) => type === 'payout_sent');

function monthsAfter(date, months) {
  const [year, month, day] = date.split('-').map(Number);
  const lastDay = new Date(Date.UTC(year, month + months, 0)).getUTCDate();
  return new Date(Date.UTC(year, month - 1 + months, Math.min(day, lastDay)))
    .toISOString()
    .slice(0, 10);
}

export function checkStateMove(before, after) {
  expect([before.state, ...(REACHABLE[before.state] ?? [])]).toContain(after.state);
  expect(after.timeline.slice(0, before.timeline.length)).toEqual(before.timeline);
}

export function checkArea(listing, bookings) {
  const running = bookings.filter(({ state }) => ['accepted', 'active', 'ending'].includes(state));
  expect(listing.freeAreaM2).toBeGreaterThanOrEqual(0);
  expect(listing.freeAreaM2 + sum(running.map(({ areaM2 }) => areaM2))).toBeCloseTo(
    listing.totalAreaM2,
    9,
  );
}

export function checkBilling(booking, listing, today) {
  const amount = Number((BigInt(booking.areaM2 * 2 * listing.pricePerM2Month) + 1n) / 2n);
  const fee = Number((BigInt(amount) * 15n + 50n) / 100n);
  const { payments, state, endDate } = booking;
  const firstDay = payments[0]?.periodStart;
  payments.forEach((payment, period) => {
    expect(payment).toMatchObject({
      amount,
      fee,
      periodStart: firstDay && monthsAfter(firstDay, period),
    });
    expect(payment.status).not.toBe('pending');
  });
  if (!firstDay) return expect(payments.length).toBeLessThanOrEqual(1);

  expect(payments.at(-1).periodStart <= today).toBe(true);
  const isPaused = state === 'ended' || (booking.submittedAt && !booking.sentBackAt);
  const unbilled = monthsAfter(firstDay, payments.length);
  if (!isPaused) expect(unbilled > today || (unbilled === today && today === endDate)).toBe(true);
}

export function checkLedger(booking, ledger) {
  const moved = (kind) => amountsOf(ledger.filter((entry) => entry.kind === kind));
  const withStatus = (...statuses) =>
    booking.payments.filter(({ status }) => statuses.includes(status));
  const payouts = payoutEvents(booking).map(({ detail }) => detail.amount);

  expect(ledger.filter(({ currency }) => currency !== booking.currency)).toEqual([]);
  expect(moved('charge')).toEqual(amountsOf(withStatus('paid', 'refunded')));
  expect(moved('refund')).toEqual(amountsOf(withStatus('refunded')));
  expect(moved('payout')).toEqual(payouts);
  expect(payouts).toEqual(payouts.map(() => booking.monthlyPrice - booking.feeAmount));
  expect(payouts.length).toBeLessThanOrEqual(booking.checkInAt ? withStatus('paid').length : 0);
  if (['requested', 'declined', 'cancelled', 'expired'].includes(booking.state)) {
    expect(sum(moved('charge'))).toBe(sum(moved('refund')));
  }
}

export function checkAllPaidOut(booking) {
  const paid = booking.payments.filter(({ status }) => status === 'paid');
  expect(payoutEvents(booking)).toHaveLength(paid.length);
}

export function checkCoverage({ coverage }, { limit, claims }) {
  const reserved = sum(claims.map((claim) => claim.reserved));
  const approved = sum(claims.map((claim) => claim.approved));
  expect(coverage).toMatchObject({
    limit,
    reserved,
    approved,
    remaining: limit - reserved - approved,
  });
  expect(reserved + approved).toBeLessThanOrEqual(limit);
}
