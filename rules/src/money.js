// Amounts are integers in the currency's minor unit.
import currencyCodes from 'currency-codes/data.js';
import { choiceCheck, problem, required } from './checks.js';

// Metals, accounting units and test codes have no minor unit in ISO 4217.
const NOT_MONEY = /^X(AG|AU|B[A-D]|DR|PD|PT|SU|TS|UA|XX)$/;
// Index and settlement units have one, but nobody pays in them.
const FUNDS = ['BOV', 'CHE', 'CHW', 'CLF', 'COU', 'MXV', 'USN', 'UYI', 'UYW', 'XAD'];
const NEWER_THAN_LIBRARY = [
  { code: 'XAD', digits: 2, currency: 'Arab Accounting Dinar' },
  { code: 'XCG', digits: 2, currency: 'Caribbean Guilder' },
];

export const CURRENCIES = [...currencyCodes, ...NEWER_THAN_LIBRARY]
  .filter(({ code }) => !NOT_MONEY.test(code))
  .map(({ code, digits, currency }) => ({ code, digits, name: currency }));

/** What a host can pick, `current` first. The API takes a fund's code too, so that one stays. */
export const currencyChoices = (current) => [
  ...CURRENCIES.filter(({ code }) => code === current),
  ...CURRENCIES.filter(({ code }) => code !== current && !FUNDS.includes(code)),
];

const digitsByCode = new Map(CURRENCIES.map(({ code, digits }) => [code, digits]));

/** Low enough that sums and percentages of amounts stay exact in a JavaScript number. */
export const MAX_AMOUNT = 1_000_000_000_000;

/** From ISO 4217. `Intl` gives other figures for HUF, IDR, COP, IQD and more. */
export const minorDigits = (currency) => digitsByCode.get(currency);

export const toMinorUnits = (wholeUnits, currency) => wholeUnits * 10 ** minorDigits(currency);

const formatters = new Map();

export function formatMoney(amount, currency, locale = 'en') {
  const key = `${locale} ${currency}`;
  if (!formatters.has(key)) {
    const digits = minorDigits(currency);
    const options = { minimumFractionDigits: digits, maximumFractionDigits: digits };
    formatters.set(key, new Intl.NumberFormat(locale, { style: 'currency', currency, ...options }));
  }
  return formatters.get(key).format(amount / toMinorUnits(1, currency));
}

const currencyChoice = choiceCheck('Currency', [...digitsByCode.keys()]);

export const currencyCheck = required('Currency', currencyChoice.schema, (value) =>
  currencyChoice(value)
    ? problem('invalid', 'Currency must be an ISO 4217 code in capitals, such as EUR')
    : undefined,
);

export const amountCheck = (label, { allowZero = false, max = MAX_AMOUNT } = {}) => {
  const minimum = allowZero ? 0 : 1;
  return required(label, { type: 'integer', minimum, maximum: max }, (value) => {
    if (!Number.isInteger(value)) {
      return problem('invalid', `${label} must be a whole number of minor units, such as cents`);
    }
    if (value < minimum) {
      return problem('too_small', `${label} must be ${allowZero ? 'zero or more' : 'above zero'}`);
    }
    if (value > max) return problem('too_large', `${label} is too large`);
  });
};
