import fc from 'fast-check';
import {
  amountCheck,
  CURRENCIES,
  currencyCheck,
  currencyChoices,
  formatMoney,
  MAX_AMOUNT,
  minorDigits,
  toMinorUnits,
} from '../src/money.js';
import { priceBooking } from '../src/pricing.js';

test.each([
  ['EUR', 2],
  ['JPY', 0],
  ['KWD', 3],
  ['CLF', 4],
  ['HUF', 2],
  ['IDR', 2],
  ['COP', 2],
  ['IQD', 3],
  ['XCG', 2],
  ['XAD', 2],
  ['XAF', 0],
  ['XPF', 0],
  ['MXN', 2],
])('%s has %i minor digits, as in ISO 4217', (currency, digits) => {
  expect(minorDigits(currency)).toBe(digits);
  expect(toMinorUnits(7, currency)).toBe(7 * 10 ** digits);
  expect(currencyCheck(currency)).toBeUndefined();
});

test('every currency has a name and is listed once', () => {
  expect(CURRENCIES.filter(({ name }) => !name)).toEqual([]);
  expect(new Set(CURRENCIES.map(({ code }) => code)).size).toBe(CURRENCIES.length);
});

test('a host is offered no fund, unless the listing already has it', () => {
  const leftOut = (current) =>
    CURRENCIES.filter((each) => !currencyChoices(current).includes(each)).map(({ code }) => code);
  expect(leftOut('EUR').join(' ')).toBe('BOV CHE CHW CLF COU MXV USN UYI UYW XAD');
  expect(leftOut('CLF').join(' ')).toBe('BOV CHE CHW COU MXV USN UYI UYW XAD');
});

test.each(['XAU', 'XBA', 'XDR', 'XXX', 'eur', 'EURO', 978])('%s is not a currency', (code) => {
  expect(currencyCheck(code)).toEqual({
    code: 'invalid',
    message: 'Currency must be an ISO 4217 code in capitals, such as EUR',
  });
});

test('a currency is required', () => {
  expect(currencyCheck(undefined).message).toBe('Currency is required');
  expect(currencyCheck.schema.enum).toContain('EUR');
});

test.each([
  [3000, 'EUR', undefined, '€30.00'],
  [3000, 'EUR', 'de', '30,00\u00a0€'],
  [5000, 'JPY', undefined, '¥5,000'],
  [123_456, 'HUF', undefined, 'HUF\u00a01,234.56'],
  [1000, 'IQD', undefined, 'IQD\u00a01.000'],
])('%i %s in %s shows as %s', (amount, currency, locale, shown) => {
  expect(formatMoney(amount, currency, locale)).toBe(shown);
});

test.each([
  [{}, 1, undefined],
  [{}, MAX_AMOUNT, undefined],
  [{}, 0, { code: 'too_small', message: 'Price must be above zero' }],
  [{}, MAX_AMOUNT + 1, { code: 'too_large', message: 'Price is too large' }],
  [
    {},
    1.5,
    { code: 'invalid', message: 'Price must be a whole number of minor units, such as cents' },
  ],
  [{}, '5', expect.objectContaining({ code: 'invalid' })],
  [{ allowZero: true }, 0, undefined],
  [{ allowZero: true }, -1, { code: 'too_small', message: 'Price must be zero or more' }],
])('an amount check with %j reads %j as %j', (options, value, found) => {
  expect(amountCheck('Price', options)(value)).toEqual(found);
});

test('an amount check describes its range', () => {
  expect(amountCheck('Price', { max: 9 }).schema).toEqual({
    type: 'integer',
    minimum: 1,
    maximum: 9,
  });
});

test.each([
  [2.5, 1200, 3000, 450, 2550],
  [2.5, 1201, 3003, 450, 2553],
  [1, 10, 10, 2, 8],
  [0.5, 1, 1, 0, 1],
])(
  '%d m² at %i costs %i, of which %i is the fee',
  (area, rate, monthlyPrice, feeAmount, hostPayout) => {
    expect(priceBooking(area, rate)).toEqual({ monthlyPrice, feeAmount, hostPayout });
  },
);

test('prices match exact arithmetic up to the largest area and rate', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 20_000 }),
      fc.integer({ min: 1, max: 1e9 }),
      (halves, rate) => {
        const price = (BigInt(halves) * BigInt(rate) + 1n) / 2n;
        const fee = (price * 15n + 50n) / 100n;
        expect(Object.values(priceBooking(halves / 2, rate)).map(BigInt)).toEqual([
          price,
          fee,
          price - fee,
        ]);
      },
    ),
  );
});

test('the current currency is offered first, and once', () => {
  const codes = currencyChoices('EUR').map(({ code }) => code);
  expect(codes.lastIndexOf('EUR')).toBe(0);
});

test('an amount shows the decimals of ISO 4217 where Intl has fewer', () => {
  expect(formatMoney(1234, 'IQD')).toBe('IQD\u00a01.234');
});
