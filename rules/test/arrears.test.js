import {
  amountDue,
  isFlagged,
  olderMonthsToTry,
  paymentRetryAt,
  retryTimeAfter,
} from '../src/arrears.js';
import { DAY_MS, toIso, toMs } from '../src/calendar.js';
import {
  isLeftToSupport,
  leadsPayoutRound,
  transferAt,
  transferStatus,
} from '../src/payment-transfers.js';

const day = (number) => toMs('2027-01-01') + number * DAY_MS;
const month = (period, status, fields) => ({ id: period, period, status, amount: 3000, ...fields });

/** An order on day `number`, which failed unless `result` says otherwise. */
const order = (kind, paymentId, number, fields) => ({
  kind,
  paymentId,
  amount: 2550,
  target: 'account',
  createdAt: toIso(day(number)),
  result: { succeeded: false, reason: 'account_closed', at: toIso(day(number)) },
  ...fields,
});
const [SUCCEEDED, UNANSWERED] = [{ result: { succeeded: true } }, { result: null }];

describe('unpaid rent', () => {
  test.each([
    [month(1, 'failed', { failures: 1 }), 3000, false],
    [month(1, 'failed', { failures: 2 }), 3000, true],
    [month(1, 'pending', { failures: 2 }), 0, true],
    [month(1, 'paid', { failures: 2 }), 0, false],
    [month(1, 'failed', { failures: 3, writtenOffAt: '2027-03-01' }), 0, false],
    [month(0, 'failed', { failures: 2 }), 3000, false],
  ])('%j leaves %i due, and flags: %s', (payment, due, flagged) => {
    const booking = { state: 'ended', payments: [payment, month(2, 'paid')] };
    expect([amountDue(booking), isFlagged(booking)]).toEqual([due, flagged]);
  });

  test('a request that expired owes nothing', () => {
    expect(amountDue({ state: 'expired', payments: [month(0, 'failed')] })).toBe(0);
  });

  test('is tried again after 3 days, the earliest first', () => {
    expect(retryTimeAfter(toIso(day(1)))).toBe(day(4));
    const retried = (status, number) => month(1, status, { retryAt: toIso(day(number)) });
    const spent = [month(1, 'failed', { retryAt: null }), retried('pending', 1)];
    expect(paymentRetryAt({ payments: spent })).toBeUndefined();
    const payments = [...spent, retried('failed', 9), retried('failed', 5)];
    expect(paymentRetryAt({ payments })).toBe(day(5));
  });

  test('a renewal that succeeds has the older months tried, unless they failed beside it', () => {
    const statuses = ['paid', 'failed', 'failed', 'failed', 'paid', 'failed'];
    const payments = statuses.map((status, period) => month(period, status));
    const transfers = [1, 2, 3, 3, 5].map((period) => order('charge', period, 10));
    transfers.push(order('charge', 3, 20));
    const older = olderMonthsToTry({ payments, transfers }, payments[4], toIso(day(20)));
    expect(older.map(({ period }) => period)).toEqual([1, 2]);
  });
});

describe('a payout or refund', () => {
  const paid = month(0, 'paid');
  const booking = (transfers, host) => ({
    payments: [paid, month(1, 'failed')],
    transfers: [order('charge', 0, 0, SUCCEEDED), ...transfers],
    host: { payoutAccountId: 'account', payoutAccountSavedAt: null, ...host },
  });

  test.each(['payout', 'refund'])('a %s is tried after 3 days, 6, 12, 24 and every 30', (kind) => {
    const days = [];
    while (days.length < 8) {
      const tries = days.map((number) => order(kind, 0, number));
      days.push((transferAt(kind)(booking(tries), day(0)) - day(0)) / DAY_MS);
    }
    expect(days).toEqual([0, 3, 9, 21, 45, 75, 105, 135]);
  });

  test.each([SUCCEEDED, UNANSWERED])('is not ordered again after %j', (last) => {
    const tries = [order('payout', 0, 0), order('payout', 0, 3, last)];
    expect(transferAt('payout')(booking(tries), day(9))).toBeUndefined();
  });

  test.each([
    ['payout', { payoutAccountId: 'another' }, 5],
    ['payout', { payoutAccountSavedAt: toIso(day(4)) }, 5],
    ['payout', { payoutAccountSavedAt: toIso(day(5.5)) }, 5.5],
    ['payout', { payoutAccountSavedAt: toIso(day(3)) }, 6],
    ['refund', { payoutAccountId: 'another' }, 9],
  ])('on day 5, a %s that failed on days 0 and 3 with %j is due on day %d', (kind, host, due) => {
    const tries = [order(kind, 0, 0), order(kind, 0, 3)];
    expect(transferAt(kind)(booking(tries, host), day(5))).toBe(day(due));
  });

  test('stands as its latest try does', () => {
    const statusAfter = (...tries) => transferStatus(booking(tries), 'payout', paid, day(1));
    const failed = order('payout', 0, 0);
    const latest = (fields) => statusAfter(failed, failed, order('payout', 0, 9, fields));
    expect(statusAfter()).toBeUndefined();
    expect(statusAfter(failed)).toEqual({
      status: 'failed',
      amount: 2550,
      reason: 'account_closed',
      nextTryAt: day(3),
    });
    expect(latest(UNANSWERED)).toEqual({ status: 'pending', amount: 2550 });
    expect(latest(SUCCEEDED)).toEqual({ status: 'paid', amount: 2550 });
  });

  test('only the oldest failed payout notifies', () => {
    const payments = [0, 1, 2].map((period) => month(period, 'paid'));
    const tries = [
      order('payout', 0, 0, SUCCEEDED),
      order('payout', 1, 31),
      order('payout', 2, 59),
    ];
    const leads = (payment) => leadsPayoutRound({ ...booking(tries), payments }, payment, day(59));
    expect(payments.map(leads)).toEqual([false, true, false]);
  });

  test('is left to support after an hour without an answer', () => {
    expect(isLeftToSupport('2027-01-01T09:00:00Z', '2027-01-01T09:59:59Z')).toBe(false);
    expect(isLeftToSupport('2027-01-01T09:00:00Z', '2027-01-01T10:00:00Z')).toBe(true);
  });
});
