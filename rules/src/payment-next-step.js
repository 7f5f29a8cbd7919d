// The next steps that are about money. Each takes a view: see booking-step-wording.js.
import { amountDue, paymentRetryAt, unpaidPayments } from './arrears.js';
import { sumOfAmounts } from './billing.js';
import { step, task, withSupport } from './booking-step-wording.js';
import { formatInstant } from './calendar.js';
import { formatMoney } from './money.js';
import {
  explainChargeFailure,
  explainPayoutFailure,
  soonestFailedPayout,
} from './payment-failures.js';
import { isLeftToSupport } from './payment-transfers.js';

const moneyIn = ({ booking, locale }, amount) => formatMoney(amount, booking.currency, locale);

const nextTryOf = ({ nextTryAt }, { timeZone }) =>
  `We try again on ${formatInstant(nextTryAt, timeZone)}.`;

/** Why the latest month's charge failed. */
export const explainArrears = (booking) =>
  explainChargeFailure(unpaidPayments(booking).at(-1)?.failureReason);

/** Adds to any step that a charge, refund or payout waits for support. */
export function withUnknownOrder({ booking: { unansweredSince }, now }, found) {
  if (!unansweredSince || !isLeftToSupport(unansweredSince, now)) return found;
  const news = 'The payment service has not confirmed a payment, so support is looking into it.';
  return withSupport({ ...found, message: `${found.message} ${news}` });
}

export function payArrears(view) {
  const { booking } = view;
  const due = amountDue(booking);
  if (due === 0) return undefined;
  const { cause } = explainArrears(booking);
  if (booking.payBlocker) {
    return step(null, `${cause}, so nothing was charged. ${booking.payBlocker.message}.`);
  }
  const amount = moneyIn(view, due);
  if (booking.tenant.isDeleted) {
    return withSupport(step(null, `The tenant left ${amount} unpaid. Support has been told.`));
  }
  const paying = task(view, 'tenant', `pay ${amount}`, paymentRetryAt(booking));
  const message = `${cause}. ${paying.message}`;
  return booking.flagged
    ? withSupport({ ...paying, message: `${message} Support has been told.` })
    : { ...paying, message };
}

export function mendPayouts(view) {
  const { booking, role, now } = view;
  const payouts = booking.payments.map(({ payout }) => payout);
  const soonest = role === 'host' && soonestFailedPayout(payouts, now);
  if (!soonest) return undefined;
  const owed = sumOfAmounts(payouts.filter((payout) => payout?.status === 'failed'));
  const { cause, remedy } = explainPayoutFailure(soonest.failureReason);
  const failure = `${moneyIn(view, owed)} could not be paid out. ${cause}. ${remedy}.`;
  return withSupport(step('host', `${failure} ${nextTryOf(soonest, booking)}`));
}

export function cancelled(view) {
  const [payment] = view.booking.payments;
  if (!payment || payment.status === 'failed') return step(null, 'Cancelled. Nothing was charged.');
  const amount = moneyIn(view, payment.amount);
  if (payment.refund?.status === 'failed') {
    const retry = nextTryOf(payment.refund, view.booking);
    return withSupport(step(null, `Cancelled. The refund of ${amount} failed. ${retry}`));
  }
  const outcome = payment.status === 'refunded' ? 'was refunded' : 'will be refunded';
  return step(null, `Cancelled. ${amount} ${outcome}.`);
}
