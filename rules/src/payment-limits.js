// `limits` is what a gateway declares: { currencies, minimumCharge, minimumPayout }, all optional.
import { problem } from './checks.js';
import { formatMoney } from './money.js';
import { priceBooking } from './pricing.js';

export const isPayableCurrency = (currency, limits) =>
  limits?.currencies?.includes(currency) ?? true;

export function findCurrencyProblem(currency, limits) {
  if (isPayableCurrency(currency, limits)) return undefined;
  return problem('currency_not_payable', `Payments can't be made in ${currency} here`);
}

/** Why a month of this area could never be charged or paid out. */
export function findUnpayableProblem(areaM2, { pricePerM2Month, currency }, limits) {
  const { monthlyPrice, hostPayout } = priceBooking(areaM2, pricePerM2Month);
  const findShortfall = (what, amount, minimum) => {
    if (minimum === undefined || amount >= minimum) return undefined;
    const [actual, least] = [amount, minimum].map((each) => formatMoney(each, currency));
    const reason = `The monthly ${what} for ${areaM2} m² would be ${actual}`;
    return problem('below_minimum', `${reason}, and it must be at least ${least}`);
  };
  return (
    findCurrencyProblem(currency, limits) ??
    findShortfall('price', monthlyPrice, limits?.minimumCharge?.[currency]) ??
    findShortfall('payout', hostPayout, limits?.minimumPayout?.[currency])
  );
}
