import { priceOfMonth } from '../src/booking-terms.js';
import { previewChange } from '../src/proposal-preview.js';
import { accepted, active, now } from './stays.js';

const each = (amount, hostPayout, ...dates) => dates.map((date) => ({ date, amount, hostPayout }));
const datesOf = ({ payments }) => payments.map(({ date }) => date);

test('5 m² and a month more, agreed on 3 March, leave €240 of €336 to pay', () => {
  const unchanged = { state: 'active', startDate: '2027-01-16', visitAt: null };
  expect(previewChange(active(), { areaM2: 5, endDate: '2027-07-16' }, now)).toEqual({
    changed: ['endDate', 'areaM2'],
    priceFrom: '2027-03-16',
    before: {
      ...unchanged,
      endDate: '2027-06-16',
      areaM2: 4,
      monthlyPrice: 4800,
      hostPayout: 4080,
      payments: each(4800, 4080, '2027-03-16', '2027-04-16', '2027-05-16'),
      total: { amount: 14_400, hostPayout: 12_240 },
    },
    after: {
      ...unchanged,
      endDate: '2027-07-16',
      areaM2: 5,
      monthlyPrice: 6000,
      hostPayout: 5100,
      payments: each(6000, 5100, '2027-03-16', '2027-04-16', '2027-05-16', '2027-06-16'),
      total: { amount: 24_000, hostPayout: 20_400 },
    },
  });
});

test('a month that has begun keeps its price, though it is not billed yet', () => {
  const { priceFrom, after } = previewChange(
    active({ state: 'ending' }),
    { areaM2: 5 },
    Date.parse('2027-03-15T23:00:00Z'),
  );
  expect(priceFrom).toBe('2027-04-16');
  expect(after.payments.map(({ amount }) => amount)).toEqual([4800, 6000, 6000]);
  expect(after.state).toBe('ending');
});

test('an open-ended stay shows its next three payments, and no total', () => {
  const ending = active({ state: 'ending', endDate: '2027-03-16' });
  const { priceFrom, before, after } = previewChange(ending, { endDate: null }, now);
  expect(before).toMatchObject({ state: 'ending', payments: [], total: { amount: 0 } });
  expect(after).toMatchObject({ state: 'active', total: null });
  expect(datesOf(after)).toEqual(['2027-03-16', '2027-04-16', '2027-05-16']);
  expect(priceFrom).toBeNull();
});

test('before check-in months count from the start date, or from today if that has passed', () => {
  const late = accepted({ startDate: '2027-03-01' });
  const { before, after } = previewChange(late, { startDate: '2027-03-31' }, now);
  expect(datesOf(before)).toEqual(['2027-04-03', '2027-05-03', '2027-06-03']);
  expect(datesOf(after)).toEqual(['2027-04-30', '2027-05-31']);
});

test('a visit changes no money', () => {
  const visitAt = '2027-03-05T09:00:00.000Z';
  const visited = active({ visitAt: '2027-02-01T09:00:00.000Z' });
  const { before, after } = previewChange(visited, { visitAt }, now);
  expect(before.visitAt).toBeNull();
  expect(after).toEqual({ ...before, visitAt });
});

test.each([
  [null, 4],
  ['2027-01-10', 4],
  ['2027-02-15', 4],
  ['2027-02-16', 2.5],
  ['2027-03-16', 2.5],
  ['2027-03-17', 6],
])('the month from %s costs %s m²', (firstDay, areaM2) => {
  const terms = [
    ...active().terms,
    { areaM2: 2.5, effectiveAt: '2027-02-15T22:59:59.999Z' },
    { areaM2: 6, effectiveAt: '2027-03-15T23:00:00.000Z' },
  ];
  expect(priceOfMonth(active({ terms, areaM2: 6 }), firstDay).areaM2).toBe(areaM2);
});

test("a request's month costs its own area, rounded half up", () => {
  expect(priceOfMonth(active({ terms: [], areaM2: 2.5, pricePerM2Month: 1201 }), null)).toEqual({
    areaM2: 2.5,
    monthlyPrice: 3003,
    feeAmount: 450,
    hostPayout: 2553,
  });
});
