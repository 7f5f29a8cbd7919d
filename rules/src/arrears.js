// Rent that is owed, and when it is tried again.
import { sumOfAmounts, wasNeverStored } from './billing.js';
import { DAY_MS, toMs } from './calendar.js';
import { earliestOf, transfersOf } from './payment-transfers.js';

export const RETRY_DAYS = 3;
export const MAX_SCHEDULED_FAILURES = 2;
export const MAX_OWN_FAILURES_A_DAY = 10;

/** Oldest first. */
export const unpaidPayments = (booking) =>
  wasNeverStored(booking)
    ? []
    : booking.payments.filter(({ status, writtenOffAt }) => status === 'failed' && !writtenOffAt);

export const amountDue = (booking) => sumOfAmounts(unpaidPayments(booking));

export const isFlagged = ({ payments }) =>
  payments.some(
    ({ period, status, failures, writtenOffAt }) =>
      period > 0 && status !== 'paid' && !writtenOffAt && failures >= MAX_SCHEDULED_FAILURES,
  );

export const retryTimeAfter = (instant) => toMs(instant) + RETRY_DAYS * DAY_MS;

export const paymentRetryAt = (booking) =>
  earliestOf(
    unpaidPayments(booking)
      .filter(({ retryAt }) => retryAt)
      .map(({ retryAt }) => toMs(retryAt)),
  );

/** The card has just paid `payment`. Months that failed alongside that order are left alone. */
export const olderMonthsToTry = (booking, payment, orderedAt) =>
  unpaidPayments(booking).filter(
    (older) =>
      older.period < payment.period &&
      transfersOf(booking, 'charge', older).at(-1).createdAt < orderedAt,
  );
