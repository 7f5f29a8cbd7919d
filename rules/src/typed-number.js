// Reads numbers as people type or paste them. Where two readings are possible, it asks.
import { problem } from './checks.js';
import { formatMoney, minorDigits } from './money.js';

// Arabic, Persian, Devanagari, Bengali, Thai, Myanmar and full-width zeros.
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040, 0xff10];
const MARK_TWINS = { '٫': '.', '．': '.', '٬': ' ', '，': ',', '’': ' ', "'": ' ' };
const INVISIBLE = /[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
const GROUPED = /^(\d+|[1-9]\d{0,2}(\D)\d{3}(\2\d{3})*|[1-9]\d?(\D)(\d\d\4)+\d{3})$/;
const MAYBE_THOUSANDS = /^[1-9]\d{0,2}\D\d{3}$/;
const NUMBER_IN_TEXT = /\d(.*\d)?/;
const MAX_DIGITS = 15;
// What people write for these, and Intl doesn't.
const EVERYDAY_SYMBOLS = { CNY: ['元'], INR: ['rs.'], JPY: ['円'], KRW: ['원'], TRY: ['tl'] };

function toPlainCharacter(character) {
  const code = character.codePointAt(0);
  const zero = ZEROS.find((start) => code >= start && code <= start + 9);
  return zero ? String(code - zero) : (MARK_TWINS[character] ?? character);
}

const toPlainText = (text) =>
  [...text.replace(INVISIBLE, '').replace(/\s+/g, ' ').toLowerCase()]
    .map(toPlainCharacter)
    .join('');

// Read from a sample, since Hermes on iOS has no formatToParts.
function marksOf(locale) {
  const marks = toPlainText(formatMoney(123456789, 'EUR', locale)).match(/\d\D(?=\d)/g);
  // Cape Verde prints its currency sign as the decimal mark, and types a comma.
  return { group: marks[0][1], decimal: marks[marks.length - 1][1] === '.' ? '.' : ',' };
}

function symbolsOf(currency, locale) {
  const symbolIn = (language) =>
    toPlainText(formatMoney(0, currency, language))
      .replace(NUMBER_IN_TEXT, '')
      .trim();
  const english = symbolIn('en');
  // People leave the country out of "CA$" and "CN¥".
  const bareSign = english.replace(/^[a-z]+([$¥])/, '$1');
  return [symbolIn(locale), currency.toLowerCase(), english, bareSign]
    .concat(EVERYDAY_SYMBOLS[currency] ?? [])
    .flatMap((symbol) => [symbol, symbol.replace(/\.$/, '')]);
}

const refuse = (code, message) => ({ problem: problem(code, message) });

/** The index of the decimal mark, the text's length if it has none, or undefined if in doubt. */
function findDecimalMark(text, decimals, locale) {
  const index = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const mark = text[index];
  if (index < 0 || text.indexOf(mark) < index) return text.length;
  if (!MAYBE_THOUSANDS.test(text)) return index;
  const marks = marksOf(locale);
  if (mark === marks.decimal) return index;
  return mark === marks.group && decimals < 3 ? text.length : undefined;
}

/** Gives the number as an integer, scaled by 10 ** decimals. */
function readScaled(typed, { units, decimals, locale, unitName }) {
  const plain = toPlainText(typed);
  const unit = units.find((candidate) => plain.includes(candidate));
  const text = (unit ? plain.replace(unit, '|') : plain).replace(/^ ?\||\| ?$/, '').trim();
  const number = text.replace(/(\d)[.,][-–]$/, '$1');

  if (number === '') return refuse('required', 'Enter a number');
  if (/^[-−–]/.test(number)) return refuse('negative', "The number can't be negative");
  if (/[^\d., ]/.test(number) || !/\d/.test(number)) {
    return refuse('not_a_number', `Use digits only, in ${unitName}`);
  }

  const markIndex = findDecimalMark(number, decimals, locale);
  if (markIndex === undefined) {
    const [asWhole, asDecimal] = ['', marksOf(locale).decimal].map((mark) =>
      number.replace(/\D/, mark),
    );
    return refuse('ambiguous', `${number} can be read two ways. Type ${asWhole} or ${asDecimal}`);
  }
  const whole = number.slice(0, markIndex) || '0';
  const fraction = number.slice(markIndex + 1);
  if (!GROUPED.test(whole) || /\D/.test(fraction)) {
    return refuse('bad_separators', 'A separator is misplaced. Use just one, before the decimals');
  }
  if (fraction.length > decimals) {
    const allowed = decimals ? `at most ${decimals}` : 'no';
    const advice = MAYBE_THOUSANDS.test(number) ? `. For thousands, type ${whole}${fraction}` : '';
    return refuse('too_many_decimals', `Use ${allowed} decimals in ${unitName}${advice}`);
  }
  const digits = whole.replace(/\D/g, '') + fraction.padEnd(decimals, '0');
  if (digits.length > MAX_DIGITS) return refuse('too_large', 'The number is too large');
  return { value: Number(digits) };
}

/** → { value } in minor units, or { problem }. */
export const parseAmount = (text, currency, locale) =>
  readScaled(text, {
    units: symbolsOf(currency, locale).sort((a, b) => b.length - a.length),
    decimals: minorDigits(currency),
    locale,
    unitName: currency,
  });

/** → { value } in m², or { problem }. */
export function parseArea(text, locale) {
  const read = readScaled(text, { units: ['m²', 'm2'], decimals: 2, locale, unitName: 'm²' });
  return read.problem ? read : { value: read.value / 100 };
}

/** Text for an input field, which `parseAmount` reads back as the same amount. */
export function amountToText(amount, currency, locale) {
  const digits = minorDigits(currency);
  return (amount / 10 ** digits).toFixed(digits).replace('.', marksOf(locale).decimal);
}

export const areaToText = (areaM2, locale) => String(areaM2).replace('.', marksOf(locale).decimal);
