import fc from 'fast-check';
import { skipHours } from '../support/bookings';
import { bodyOf } from '../support/client';
import { areaOfMonth } from './proposal-steps';

const TOKENS = ['sandbox_ok', 'sandbox_declined', 'sandbox_lost_reply'];

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
// Months can differ in price, and arrears are paid out of turn.
const inOrder = (numbers) => numbers.sort((a, b) => a - b);
const amountsOf = (rows) => inOrder(rows.map(({ amount }) => amount));
const withStatus = ({ payments }, ...statuses) =>
  payments.filter(({ status }) => statuses.includes(status));
const sharesOf = (booking) =>
  inOrder(withStatus(booking, 'paid').map(({ amount, fee }) => amount - fee));
const payoutsOf = ({ timeline }) =>
  amountsOf(timeline.filter(({ type }) => type === 'payout_sent').map(({ detail }) => detail));

function monthsAfter(date, months) {
  const [year, month, day] = date.split('-').map(Number);
  const lastDay = new Date(Date.UTC(year, month + months, 0)).getUTCDate();
  return new Date(Date.UTC(year, month - 1 + months, Math.min(day, lastDay)))
    .toISOString()
    .slice(0, 10);
}

function checkBilling(deal, booking, today) {
  const { payments, state, endDate } = booking;
  const firstDay = payments[0]?.periodStart;
  payments.forEach((payment, period) => {
    const periodStart = firstDay && monthsAfter(firstDay, period);
    const halfMetres = areaOfMonth(deal, periodStart) * 2;
    const amount = Number((BigInt(halfMetres * deal.listing.pricePerM2Month) + 1n) / 2n);
    const fee = Number((BigInt(amount) * 15n + 50n) / 100n);
    expect(payment).toMatchObject({ amount, fee, periodStart });
    expect(payment.status).not.toBe('pending');
  });
  if (!firstDay) return expect(payments.length).toBeLessThanOrEqual(1);

  expect(payments.at(-1).periodStart <= today).toBe(true);
  const isPaused = state === 'ended' || (booking.submittedAt && !booking.sentBackAt);
  const unbilled = monthsAfter(firstDay, payments.length);
  if (!isPaused) expect(unbilled > today || (unbilled === today && today === endDate)).toBe(true);
}

function checkLedger(booking, ledger) {
  const moved = (kind) => amountsOf(ledger.filter((entry) => entry.kind === kind));
  expect(ledger.filter(({ currency }) => currency !== booking.currency)).toEqual([]);
  expect(moved('charge')).toEqual(amountsOf(withStatus(booking, 'paid', 'refunded')));
  expect(moved('refund')).toEqual(amountsOf(withStatus(booking, 'refunded')));
  expect(moved('payout')).toEqual(payoutsOf(booking));
  const released = booking.checkInAt ? sharesOf(booking) : [];
  for (const payout of payoutsOf(booking)) {
    expect(released).toContain(payout);
    released.splice(released.indexOf(payout), 1);
  }
  if (['requested', 'declined', 'cancelled', 'expired'].includes(booking.state)) {
    expect(sum(moved('charge'))).toBe(sum(moved('refund')));
  }
}

async function changeCard({ host }, { tenant }, { token, pick }) {
  const [client, path] = pick % 4 === 3 ? [host, '/payout-account'] : [tenant, '/payment-methods'];
  await bodyOf(client.post(path, { token }));
}

export const MONEY = {
  steps: {
    changeCard: { weight: 3, fields: { token: fc.constantFrom(...TOKENS) }, run: changeCard },
  },
  async check(_history, deal, booking, today) {
    checkBilling(deal, booking, today);
    checkLedger(booking, await deal.ledger());
  },
  async finish(history) {
    // Payouts that failed are tried for ever, so let them through.
    await bodyOf(history.host.post('/payout-account', { token: 'sandbox_ok' }));
    await skipHours(history.server, 72);
    await history.verify(history.deals);
    for (const { last } of history.deals) expect(payoutsOf(last)).toEqual(sharesOf(last));
  },
  mustSee: ['payment_failed', 'payment_refunded', 'payout_sent'],
};
