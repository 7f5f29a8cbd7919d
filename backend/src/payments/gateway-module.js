// Loads the operator's module, and checks at start all that it declares.
import { existsSync } from 'node:fs';
import { amountCheck, currencyCheck } from '@storage/rules';
import { StartupError } from '../startup-error';

const METHODS = ['setupUrl', 'saveCard', 'savePayoutAccount', 'charge', 'refund', 'payOut'];

const isCurrency = (code) => !currencyCheck(code);
const isMinimum = ([code, amount]) => isCurrency(code) && !amountCheck(code)(amount);

const MINIMUMS = [
  (table) => table?.constructor === Object && Object.entries(table).every(isMinimum),
  'minor units by currency, such as { EUR: 50 }',
];

/** name → [test, what it must be]. */
const OPTIONAL = {
  lookUp: [(method) => typeof method === 'function', 'a function'],
  currencies: [
    (codes) => Array.isArray(codes) && codes.length > 0 && codes.every(isCurrency),
    "a list of ISO 4217 codes, such as ['EUR']",
  ],
  minimumCharge: MINIMUMS,
  minimumPayout: MINIMUMS,
  keyLifetimeHours: [(hours) => typeof hours === 'number' && hours >= 2, '2 or more, or Infinity'],
};

export async function loadOperatorGateway(file) {
  if (!existsSync(file)) throw new StartupError(`PAYMENT_GATEWAY: there is no file at ${file}.`);
  // `require` takes ES modules too. Babel would turn an `import()` into one anyway.
  const gateway = (await require(file).createGateway?.()) ?? {};
  const missing = METHODS.filter((name) => typeof gateway[name] !== 'function');
  const faults = Object.entries(OPTIONAL)
    .filter(([name, [isValid]]) => gateway[name] !== undefined && !isValid(gateway[name]))
    .map(([name, [, expected]]) => `${name} must be ${expected}.`);
  if (missing.length > 0) faults.unshift(`createGateway() must give ${missing.join(', ')}.`);
  if (faults.length > 0) throw new StartupError(`PAYMENT_GATEWAY: ${faults.join(' ')}`);
  return gateway;
}
