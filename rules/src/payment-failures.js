// Why an order failed, as a gateway may name it, and what its owner can do.
import { toMs } from './calendar.js';

const CHARGE_FAILURES = {
  declined: { cause: 'The card was declined', remedy: 'Try another card' },
  authentication_required: {
    cause: 'The bank wants this card confirmed',
    remedy: "Save it again on the payment provider's page",
    needsSaving: true,
  },
  card_expired: {
    cause: 'The card has expired',
    remedy: 'Save its replacement',
    needsSaving: true,
  },
  insufficient_funds: {
    cause: "The card's funds were too low",
    remedy: 'Add funds, or use another card',
  },
  account_closed: { cause: "The card's account is closed", remedy: 'Try another card' },
};

const PAYOUT_FAILURES = {
  declined: {
    cause: 'Your payout account refused the money',
    remedy: 'Save it again, or save another',
  },
  authentication_required: {
    cause: 'The payment provider wants you to confirm your details',
    remedy: 'Save your payout account again',
  },
  account_closed: { cause: 'Your payout account is closed', remedy: 'Save another one' },
};

export const FAILURE_REASONS = Object.keys(CHARGE_FAILURES);

/** → { cause, remedy, needsSaving }. With `needsSaving`, the saved card will fail again. */
export const explainChargeFailure = (reason) => CHARGE_FAILURES[reason] ?? CHARGE_FAILURES.declined;

export const explainPayoutFailure = (reason) => PAYOUT_FAILURES[reason] ?? PAYOUT_FAILURES.declined;

/** Of payouts as the API gives them. One that is due again has a new account, or is on its way. */
export const soonestFailedPayout = (payouts, now) =>
  payouts
    .filter((payout) => payout && toMs(payout.nextTryAt) > toMs(now))
    .sort((a, b) => toMs(a.nextTryAt) - toMs(b.nextTryAt))[0];
