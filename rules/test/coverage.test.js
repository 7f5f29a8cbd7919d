import {
  checkInDate,
  coverageCap,
  coverageGap,
  coverageOf,
  findClaimBlocker,
  previewDeclaredValue,
  validateDeclaredValue,
} from '../src/coverage.js';
import { CURRENCIES, formatMoney } from '../src/money.js';
import { raised, raisedTwice } from './claim-fixtures.js';

const now = '2027-03-01T12:00:00Z';
const booking = (fields) => ({
  currency: 'EUR',
  declaredValue: 620_000,
  timeZone: 'Asia/Tokyo',
  ...fields,
});
// Check-out is on 10 February in Tokyo, and still 9 February in UTC.
const ended = booking({ state: 'ended', checkOutAt: '2027-02-09T15:00:00Z' });

test('the cap is 5,000 whole units of every currency', () => {
  expect(['EUR', 'JPY', 'KWD'].map(coverageCap)).toEqual([500_000, 5000, 5_000_000]);
  for (const { code } of CURRENCIES) {
    expect(formatMoney(coverageCap(code), code)).toMatch(/^\D+5,000(\.0+)?$/);
  }
});

test.each([
  [499_999, 499_999, 0],
  [500_000, 500_000, 0],
  [500_001, 500_000, 1],
])('%i declared gives a limit of %i and leaves %i uninsured', (declaredValue, limit, uninsured) => {
  expect(coverageOf({ currency: 'EUR', declaredValue })).toEqual({
    status: 'not_started',
    cap: 500_000,
    limit,
    reserved: 0,
    approved: 0,
    remaining: limit,
    uninsured,
    claimDeadline: null,
    periods: [],
  });
});

test('pending and approved claims both use up the limit', () => {
  const claimed = booking({ state: 'active', claimsReserved: 50_000, claimsApproved: 300_000 });
  expect(coverageOf(claimed, now)).toMatchObject({
    reserved: 50_000,
    approved: 300_000,
    remaining: 150_000,
  });
});

const NOT_STARTED = {
  code: 'coverage_not_started',
  message: 'Not insured yet. You can claim from the moment the host confirms your check-in',
};
const neverInsured = (state) => ({
  code: 'coverage_closed',
  message: `This booking was ${state} before check-in, so nothing was insured`,
});

test.each([
  ['requested', 'not_started', NOT_STARTED],
  ['accepted', 'not_started', NOT_STARTED],
  ['active', 'in_force', undefined],
  ['ending', 'in_force', undefined],
  ...['declined', 'cancelled', 'expired'].map((state) => [state, 'closed', neverInsured(state)]),
])('%s is %s', (state, status, blocker) => {
  expect(coverageOf(booking({ state }), now).status).toBe(status);
  expect(findClaimBlocker(booking({ state }), now)).toEqual(blocker);
});

test("claims close at midnight in the listing's zone, 30 days after check-out", () => {
  const [lastMoment, closed] = ['2027-03-12T14:59:59.999Z', '2027-03-12T15:00:00Z'];
  expect(coverageOf(ended, lastMoment)).toMatchObject({
    status: 'claims_only',
    claimDeadline: '2027-03-12',
  });
  expect(findClaimBlocker(ended, lastMoment)).toBeUndefined();
  expect(coverageOf(ended, closed).status).toBe('closed');
  expect(findClaimBlocker(ended, closed)).toEqual({
    code: 'coverage_closed',
    message: 'The last day to claim was 12 Mar 2027',
  });
});

test('there is no check-in date before check-in', () => {
  expect(checkInDate(booking({ checkInAt: null }))).toBeNull();
});

test.each([
  ['accepted', 60_000, { gap: 0, canRaiseLimit: false }],
  ['accepted', 70_000, { gap: 0, canRaiseLimit: false }],
  ['accepted', 59_999, { gap: 1, canRaiseLimit: true }],
  ['active', 59_999, { gap: 1, canRaiseLimit: true }],
  ['ended', 59_999, { gap: 1, canRaiseLimit: false }],
])('stored items worth 60,000, while %s with %i declared: %j', (state, declaredValue, expected) => {
  const items = [
    { quantity: 3, value: 20_000 },
    { quantity: 1, value: 99_000, retrieved: true },
  ];
  expect(coverageGap(booking({ state, declaredValue }), items, now)).toEqual({
    itemsValue: 60_000,
    nextPeriod: null,
    ...expected,
  });
});

test('declaring more cannot close a gap above the cap', () => {
  const gap = coverageGap(booking({ state: 'accepted' }), [{ quantity: 1, value: 700_000 }], now);
  expect(gap).toMatchObject({ gap: 200_000, canRaiseLimit: false });
});

describe('a raise', () => {
  const [lastMoment, nextDay] = ['2027-03-10T14:59:59.999Z', '2027-03-10T15:00:00Z'];
  const periods = [
    { from: '2027-02-01', limit: 320_000 },
    { from: '2027-03-11', limit: 420_000 },
  ];

  test("counts from the next day in the listing's zone", () => {
    expect(coverageOf(raised, lastMoment)).toMatchObject({
      limit: 320_000,
      remaining: 320_000,
      uninsured: 100_000,
      periods,
    });
    expect(coverageOf(raised, nextDay)).toMatchObject({ limit: 420_000, uninsured: 0, periods });
    expect(coverageOf(raisedTwice, nextDay)).toMatchObject({
      limit: 420_000,
      periods: [...periods, { from: '2027-03-21', limit: 500_000 }],
    });
  });

  test.each([
    [lastMoment, 320_000, 1],
    [nextDay, 420_000, 2],
  ])('with check-out at %s leaves a limit of %i', (checkOutAt, limit, count) => {
    const coverage = coverageOf({ ...raised, state: 'ended', checkOutAt }, '2027-03-20T00:00:00Z');
    expect(coverage).toMatchObject({ limit, periods: periods.slice(0, count) });
  });

  test('is previewed with its first day and the cap', () => {
    expect(previewDeclaredValue(raised, 620_000, lastMoment)).toEqual({
      from: '2027-03-11',
      limitBefore: 320_000,
      limit: 500_000,
      cap: 500_000,
      uninsured: 120_000,
    });
    expect(previewDeclaredValue(booking(), 100, now)).toMatchObject({ from: null, limit: 100 });
  });

  test('is the only change after check-in', () => {
    const problemOf = (declaredValue, stay) =>
      validateDeclaredValue({ declaredValue }, { booking: stay, locale: 'de' }).declaredValue;
    expect(problemOf(1, booking())).toBeUndefined();
    expect(problemOf(420_000, raised)).toBeUndefined();
    expect(problemOf(0, booking()).message).toBe('Declared value must be above zero');
    expect(problemOf(419_999, raised)).toEqual({
      code: 'only_rises',
      message: 'After check-in the value can only rise from 4.200,00\u00a0€',
    });
  });

  test('that closes the gap tomorrow is not offered again', () => {
    const items = [{ quantity: 1, value: 400_000 }];
    expect(coverageGap(raised, items, lastMoment)).toMatchObject({
      gap: 80_000,
      canRaiseLimit: false,
      nextPeriod: periods[1],
    });
    expect(coverageGap(raised, items, nextDay)).toMatchObject({ gap: 0, nextPeriod: null });
  });
});
