import { addDaysTo, addMonthsTo, dateInZone, startOfDate } from './calendar.js';
import { checkInDate } from './coverage.js';
import { NEVER_STORED_STATES } from './enums.js';

export const RETRY_DAYS = 3;
export const MAX_SCHEDULED_FAILURES = 2;

const BILLED_STATES = ['active', 'ending'];

export const sumOfAmounts = (rows) => rows.reduce((sum, row) => sum + row.amount, 0);

/** Counted from check-in each time, so that 31 Jan gives 28 Feb and then 31 Mar. */
export const periodStartOf = (booking, period) => addMonthsTo(checkInDate(booking), period);

/** Only the first check-out submission pauses billing, or resubmitting would store for free. */
const isBillingPaused = ({ state, submittedAt, sentBackAt }) =>
  state === 'ending' && Boolean(submittedAt) && !sentBackAt;

/** The next period to bill, or undefined while nothing can fall due. */
export function nextRenewal(booking) {
  if (!BILLED_STATES.includes(booking.state) || isBillingPaused(booking)) return undefined;
  const period = booking.payments.length;
  const periodStart = periodStartOf(booking, period);
  const dueDate = periodStart === booking.endDate ? addDaysTo(periodStart, 1) : periodStart;
  return { period, periodStart, dueDate, dueAt: startOfDate(dueDate, booking.timeZone) };
}

/** The renewal that a tenant pays even by keeping to the end date, or now that it has passed. */
export function nextCharge(booking, now) {
  const { endDate, timeZone, monthlyPrice } = booking;
  const renewal = nextRenewal(booking);
  if (!renewal) return null;
  const isSpared =
    endDate && renewal.periodStart >= endDate && dateInZone(now, timeZone) <= endDate;
  return isSpared ? null : { date: renewal.dueDate, amount: monthlyPrice };
}

/** The first day of each month that a stay pays for. */
export function monthsOfStay(firstDate, endDate) {
  const dates = [firstDate];
  while (addMonthsTo(firstDate, dates.length) < endDate) {
    dates.push(addMonthsTo(firstDate, dates.length));
  }
  return dates;
}

/** The charges still to come, if the tenant checks out on `endDate`. */
export const chargesUntil = (booking, endDate) =>
  monthsOfStay(checkInDate(booking), endDate)
    .slice(booking.payments.length)
    .map((date) => ({ date, amount: booking.monthlyPrice }));

/** While ending: each last day to check out by, and how much of `chargesUntil` that spares. */
export const leavingSaves = (booking, endDate, now) =>
  chargesUntil(booking, endDate)
    .map(({ date }, index, all) => ({ leaveBy: date, amount: sumOfAmounts(all.slice(index)) }))
    .filter(({ leaveBy }) => leaveBy >= dateInZone(now, booking.timeZone));

export const wasNeverStored = ({ state }) => NEVER_STORED_STATES.includes(state);

export const unpaidPayments = (booking) =>
  wasNeverStored(booking) ? [] : booking.payments.filter(({ status }) => status === 'failed');

export const amountDue = (booking) => sumOfAmounts(unpaidPayments(booking));

export const isFlagged = ({ payments }) =>
  payments.some(
    ({ period, status, failures }) =>
      period > 0 && status !== 'paid' && failures >= MAX_SCHEDULED_FAILURES,
  );

/** What cancelling gives back, a charge that is still under way included. */
export const refundOnCancel = ({ payments }) =>
  sumOfAmounts(payments.filter(({ status }) => status === 'paid' || status === 'pending'));
