import {
  chargesUntil,
  leavingSaves,
  monthsOfStay,
  nextCharge,
  nextPayout,
  nextRenewal,
  refundOnCancel,
  sendBackWaitEndsAt,
} from '../src/billing.js';
import { toIso } from '../src/calendar.js';

const NOW = '2027-02-10T12:00:00Z';

// 2.5 m² at €12, in on 31 January.
const booking = (fields) => ({
  state: 'active',
  areaM2: 2.5,
  pricePerM2Month: 1200,
  terms: [],
  timeZone: 'Europe/Berlin',
  checkInAt: '2027-01-31T12:00:00Z',
  endDate: null,
  sendBacks: 0,
  payments: [{ status: 'paid', amount: 3000, fee: 450 }],
  ...fields,
});

const GROWN_ON_28_FEBRUARY = {
  areaM2: 5,
  terms: [{ areaM2: 2.5 }, { areaM2: 5, effectiveAt: '2027-02-28T09:00:00Z' }],
};

test('a renewal falls due at the start of its first day', () => {
  expect(nextRenewal(booking({}))).toEqual({
    period: 1,
    periodStart: '2027-02-28',
    dueDate: '2027-02-28',
    dueAt: Date.parse('2027-02-27T23:00:00Z'),
  });
});

function sentBack(...days) {
  const times = days.map((day) => `2027-${day}T10:00:00Z`);
  return { sentBackAt: times.at(-1), disputedAt: times[1] ?? null };
}

test.each([
  ['until its first day is over', { endDate: '2027-06-30' }, '2027-02-28T23:00'],
  ['no longer when the end date has passed', { endDate: '2027-02-14' }, '2027-02-28T23:00'],
  ['72 h after the first send-back', sentBack('02-27'), '2027-03-02T10:00'],
  ['72 h after the second send-back', sentBack('02-27', '03-20'), '2027-03-23T10:00'],
  ['no longer after the third', sentBack('02-10', '02-11', '03-20'), '2027-02-28T23:00'],
  ['no less after a quick third', sentBack('02-27', '03-20', '03-21'), '2027-03-23T10:00'],
  ['no less after an early send-back', sentBack('02-10'), '2027-02-28T23:00'],
])('while ending, it waits %s', (_name, fields, dueAt) => {
  expect(toIso(nextRenewal(booking({ state: 'ending', ...fields })).dueAt)).toBe(
    `${dueAt}:00.000Z`,
  );
});

test.each([
  { state: 'accepted' },
  { state: 'ended' },
  { state: 'ending', submittedAt: NOW },
  { state: 'ending', submittedAt: NOW, ...sentBack('02-01', '02-02', '02-09') },
])('nothing falls due for %j', (fields) => {
  expect(nextRenewal(booking(fields))).toBeUndefined();
  expect(nextCharge(booking(fields), NOW)).toBeNull();
});

test('the first two send-backs are followed by a wait', () => {
  const lastDayAfter = (count) =>
    toIso(sendBackWaitEndsAt(sentBack(...['02-01', '02-11', '02-21'].slice(0, count)))).slice(
      5,
      10,
    );
  expect([1, 2, 3].map(lastDayAfter)).toEqual(['02-04', '02-14', '02-14']);
});

test.each([
  [null, NOW, true],
  ['2027-03-01', NOW, true],
  ['2027-02-28', NOW, false],
  ['2027-02-14', '2027-02-14T22:59:59Z', false],
  ['2027-02-14', '2027-02-14T23:00:00Z', true],
])('with the end date %s, at %s, a next charge is announced: %s', (endDate, now, isAnnounced) => {
  expect(nextCharge(booking({ state: 'ending', endDate }), now)).toEqual(
    isAnnounced ? { date: '2027-03-01', amount: 3000 } : null,
  );
});

test('a month that waits keeps the price of its first day', () => {
  const waiting = booking({ state: 'ending', ...GROWN_ON_28_FEBRUARY });
  expect(nextCharge(waiting, NOW).amount).toBe(3000);
  expect(chargesUntil(waiting, '2027-04-01')).toEqual([
    { date: '2027-02-28', amount: 3000, hostPayout: 2550 },
    { date: '2027-03-31', amount: 6000, hostPayout: 5100 },
  ]);
  expect(chargesUntil(waiting, '2027-03-31')).toHaveLength(1);
});

test("the host's next payout is at check-in, and then with each renewal", () => {
  expect(nextPayout(booking({ state: 'accepted' }), NOW)).toEqual({ date: null, amount: 2550 });
  expect(nextPayout(booking({}), NOW)).toEqual({ date: '2027-02-28', amount: 2550 });
});

test('a stay of a month and a day pays for two months', () => {
  expect(monthsOfStay('2027-08-31', '2027-09-30')).toEqual(['2027-08-31']);
  expect(monthsOfStay('2027-08-31', '2027-10-01')).toEqual(['2027-08-31', '2027-09-30']);
});

test("leaving by a month's first day saves it, and those after it", () => {
  const savings = (now) => leavingSaves(booking(GROWN_ON_28_FEBRUARY), '2027-04-15', now);
  const lastMonth = { leaveBy: '2027-03-31', amount: 6000 };
  expect(savings('2027-02-28T22:59:59Z')).toEqual([
    { leaveBy: '2027-02-28', amount: 9000 },
    lastMonth,
  ]);
  expect(savings('2027-02-28T23:00:00Z')).toEqual([lastMonth]);
});

test.each([
  ['paid', 3000],
  ['pending', 3000],
  ['failed', 0],
])('cancelling with a %s payment gives back %i', (status, amount) => {
  expect(refundOnCancel({ payments: [{ status, amount: 3000 }] })).toBe(amount);
});

test('a stay that begins on its end date still pays its first month', () => {
  expect(monthsOfStay('2027-01-31', '2027-01-31')).toEqual(['2027-01-31']);
});
