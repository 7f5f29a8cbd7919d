import fc from 'fast-check';
import { serverNow, skipHours } from '../support/bookings';
import { bodyOf } from '../support/client';
import { saveCard, writeOff } from '../support/money';
import { checkArrears, checkRenewalWait } from './owed-expectations';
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

function checkBilling(deal, booking, clock) {
  const { payments } = booking;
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

  checkRenewalWait(deal.last, booking, monthsAfter(firstDay, payments.length), clock);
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

async function changeCard(history, deal, { token, pick }) {
  const { host, server, deals } = history;
  const isHosts = pick % 4 === 3;
  await (isHosts ? bodyOf(host.post('/payout-account', { token })) : saveCard(deal, token));
  // Lets the sweep finish what the change has made due.
  await skipHours(server, 0.001);
  await history.verify(deals);
  for (const { last, tenant } of deals.filter(({ last }) => last.checkInAt)) {
    if (isHosts && token !== 'sandbox_declined') expect(payoutsOf(last)).toEqual(sharesOf(last));
    if (isHosts || tenant !== deal.tenant) continue;
    const owed = withStatus(last, 'failed').filter(({ writtenOffAt }) => !writtenOffAt);
    expect(owed.filter(({ retryAt }) => !retryAt)).toEqual([]);
  }
}

/** A renewal meets a bad card. Then support may write the debt off. */
async function fallBehind(history, deal, { pick }) {
  if (['active', 'ending'].includes(deal.last.state)) {
    await saveCard(deal, 'sandbox_declined');
    await skipHours(history.server, 24 * (31 + (pick % 5)));
    await history.verify(history.deals);
  }
  // A first payment that failed is no debt.
  const isInDebt = deal.last.checkInAt && deal.last.amountDue > 0;
  if (pick % 2) expect((await writeOff(deal)).status).toBe(isInDebt ? 200 : 409);
}

/** After a few declines the tenant finds a good card, and so stays within the day's tries. */
export async function pay(deal, role) {
  const reply = await deal[role].post(deal.path('pay'));
  if (reply.body.amountDue > 0) deal.declines += 1;
  if (deal.declines >= 2) await saveCard(deal, 'sandbox_ok');
  return reply;
}

export const MONEY = {
  steps: {
    changeCard: { weight: 3, fields: { token: fc.constantFrom(...TOKENS) }, run: changeCard },
    fallBehind: { weight: 1, run: fallBehind },
  },
  begin: (deal) => (deal.declines = 0),
  async check({ server }, deal, booking, today) {
    const now = booking.sentBackAt && (await serverNow(server));
    checkBilling(deal, booking, { today, now });
    checkArrears(deal.last, booking);
    checkLedger(booking, await deal.ledger());
  },
  /** Good cards and a good account are all that it takes for every debt to be settled. */
  async finish(history) {
    await bodyOf(history.host.post('/payout-account', { token: 'sandbox_ok' }));
    for (const tenant of history.tenants) await saveCard({ tenant }, 'sandbox_ok');
    await skipHours(history.server, 72);
    await history.verify(history.deals);
    for (const { last } of history.deals) {
      expect([last.amountDue, payoutsOf(last)]).toEqual([0, sharesOf(last)]);
    }
  },
  mustSee: ['payment_failed', 'payment_refunded', 'payout_sent', 'flagged', 'written_off'],
};
