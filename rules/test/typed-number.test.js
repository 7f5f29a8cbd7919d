import fc from 'fast-check';
import { CURRENCIES, formatMoney, MAX_AMOUNT } from '../src/money.js';
import { amountToText, areaToText, parseAmount, parseArea } from '../src/typed-number.js';

const LOCALES = (
  'en en-GB en-IN en-ZA de de-AT de-CH fr fr-CH fr-CA es es-MX it nl pt-BR pt-PT pl cs hu sv nb da fi ' +
  'ru uk tr he ar-EG ar-KW ar-MA fa hi bn mr my th-u-nu-thai ja ko zh id vi'
).split(' ');

describe.each(['en', 'de', 'fr'])('on a phone set to %s', (locale) => {
  test.each([
    ['19.99', 1999],
    ['8.29', 829],
    ['1,23', 123],
    ['1.234,50', 123_450],
    ['1,234.50', 123_450],
    ['1 234,50', 123_450],
    ['1\u00a0234,50', 123_450],
    ['1\u202f234,50', 123_450],
    ['1 \u2009234,50', 123_450],
    ["1'234.50", 123_450],
    [' €120 ', 12_000],
    ['120 eur', 12_000],
    ['120,- €', 12_000],
    ['12,', 1200],
    ['.5', 50],
    ['1.234.567', 123_456_700],
    ['12,34,567.5', 123_456_750],
    ['1,00,000', 10_000_000],
    ['１，２３４．５９', 123_459],
    ['٩٠٫٥', 9050],
  ])('%j is %i cents', (text, value) => {
    expect(parseAmount(text, 'EUR', locale)).toEqual({ value });
  });

  test.each([
    ['', 'required', 'Enter a number'],
    ['€', 'required', 'Enter a number'],
    ['-5', 'negative', "The number can't be negative"],
    ['1,2,3', 'bad_separators', 'A separator is misplaced. Use just one, before the decimals'],
    ['12 34', 'bad_separators'],
    ['1.5 0', 'bad_separators'],
    ['1,234,5', 'bad_separators'],
    ['1 234.567,5', 'bad_separators'],
    ['0,000,001', 'bad_separators'],
    ['1234,567,890', 'bad_separators'],
    ['1e3', 'not_a_number', 'Use digits only, in EUR'],
    ['$5', 'not_a_number'],
    ['1€2', 'not_a_number'],
    ['10²', 'not_a_number'],
    ['5-6', 'not_a_number'],
    ['5,-6', 'not_a_number'],
    [',', 'not_a_number'],
    ['٥٪', 'not_a_number'],
    ['0.123', 'too_many_decimals', 'Use at most 2 decimals in EUR'],
    ['1234.567', 'too_many_decimals'],
    ['1.2345', 'too_many_decimals'],
    ['10000000000000', 'too_large', 'The number is too large'],
  ])('%j is refused as %s', (text, code, ...[message = expect.any(String)]) => {
    expect(parseAmount(text, 'EUR', locale)).toEqual({ problem: { code, message } });
  });

  test.each([
    ['2,5', 2.5],
    ['2.5 m²', 2.5],
    ['3m2', 3],
    ['12,35', 12.35],
  ])('the area %j is %d m²', (text, value) => {
    expect(parseArea(text, locale)).toEqual({ value });
    expect(parseArea(areaToText(value, locale), locale)).toEqual({ value });
  });
});

test.each([
  ['1,234', 'EUR', 'en', 123_400],
  ['1.234', 'EUR', 'de', 123_400],
  ['123,456', 'JPY', 'en', 123_456],
  ['12.345', 'KWD', 'en', 12_345],
  ['12,345', 'KWD', 'de', 12_345],
  ['1٬200', 'TND', 'ar-TN', 1_200_000],
  ['1200円', 'JPY', 'ja', 1200],
  ['1200원', 'KRW', 'ko', 1200],
  ['12元', 'CNY', 'zh', 1200],
  ['12 kr', 'DKK', 'da', 1200],
  ['12 TL', 'TRY', 'tr', 1200],
  ['Rs. 1,200', 'INR', 'en-IN', 120_000],
  ['$5', 'CAD', 'en', 500],
  ['CA$5', 'CAD', 'fr', 500],
  ['9999999999999', 'EUR', 'en', 999_999_999_999_900],
])('%j in %s on a phone set to %s is %i', (text, currency, locale, value) => {
  expect(parseAmount(text, currency, locale)).toEqual({ value });
});

test.each([
  ['12.345', 'KWD', 'de', 'ambiguous', '12.345 can be read two ways. Type 12345 or 12,345'],
  ['12,345', 'KWD', 'en', 'ambiguous', '12,345 can be read two ways. Type 12345 or 12.345'],
  ['1.234', 'EUR', 'fr', 'ambiguous', '1.234 can be read two ways. Type 1234 or 1,234'],
  [
    '1.234',
    'EUR',
    'en',
    'too_many_decimals',
    'Use at most 2 decimals in EUR. For thousands, type 1234',
  ],
  ['10.5', 'JPY', 'en', 'too_many_decimals', 'Use no decimals in JPY'],
])('%j in %s on a phone set to %s is never guessed', (text, currency, locale, code, message) => {
  expect(parseAmount(text, currency, locale)).toEqual({ problem: { code, message } });
});

test('text for a field uses the local decimal mark, and an area names its unit', () => {
  expect([amountToText(123_450, 'EUR', 'de'), areaToText(2.5, 'de')]).toEqual(['1234,50', '2,5']);
  expect(amountToText(300_000, 'EUR', 'pt-CV')).toBe('3000,00');
  expect(parseArea('big', 'en').problem.message).toBe('Use digits only, in m²');
});

test.each(LOCALES)('in %s, a formatted amount reads back in any currency', (locale) => {
  const amounts = fc.oneof(fc.nat(2_000_000), fc.integer({ min: 0, max: MAX_AMOUNT }));
  const currencies = fc.constantFrom('EUR', 'JPY', 'KWD', ...CURRENCIES.map(({ code }) => code));
  fc.assert(
    fc.property(amounts, currencies, (value, currency) => {
      for (const show of [formatMoney, amountToText]) {
        expect(parseAmount(show(value, currency, locale), currency, locale)).toEqual({ value });
      }
    }),
    { seed: 1 },
  );
});

test('money shows and parses without formatToParts', () => {
  const absent = jest.spyOn(Intl.NumberFormat.prototype, 'formatToParts').mockImplementation(() => {
    throw new TypeError('Not a function');
  });
  expect(parseAmount(formatMoney(123_450, 'EUR', 'sl'), 'EUR', 'sl')).toEqual({ value: 123_450 });
  absent.mockRestore();
});

test.each(["12'50", '12’50', '12٬50'])('%s is not read as 1,250', (text) => {
  expect(parseAmount(text, 'EUR', 'en').problem.code).toBe('bad_separators');
});

test.each([
  ['12，50', 'EUR', 'en', 1250],
  ['CA$12', 'CAD', 'en-CA', 1200],
  ['¥80', 'JPY', 'en', 80],
])('%s in %s, on a phone set to %s, is %i', (text, currency, locale, value) => {
  expect(parseAmount(text, currency, locale)).toEqual({ value });
});
