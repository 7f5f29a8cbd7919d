// When each month of a stay is charged, and what it costs.
import { priceOfMonth } from './booking-terms.js';
import { addDaysTo, addMonthsTo, dateInZone, HOUR_MS, startOfDate, toMs } from './calendar.js';
import { checkInDate } from './coverage.js';
import { NEVER_STORED_STATES } from './enums.js';

export const SEND_BACK_WAIT_HOURS = 72;

export const sumOfAmounts = (rows) => rows.reduce((sum, row) => sum + row.amount, 0);

export const hostShareOf = ({ amount, fee }) => amount - fee;

/** Counted from check-in each time, so that 31 Jan gives 28 Feb and then 31 Mar. */
export const periodStartOf = (booking, period) => addMonthsTo(checkInDate(booking), period);

/**
 * Until when renewals wait for new photos. `disputedAt` is the second send-back. Later ones don't
 * cut its wait short, and add none, or useless photos sent again and again would store for free.
 */
export const sendBackWaitEndsAt = ({ sentBackAt, disputedAt }) =>
  toMs(disputedAt ?? sentBackAt) + SEND_BACK_WAIT_HOURS * HOUR_MS;

/** Leaving on a month's first day costs no new month, and a host's delay never does. */
function renewalWhileEnding(booking, periodStart) {
  const dayIsOver = startOfDate(addDaysTo(periodStart, 1), booking.timeZone);
  return booking.sentBackAt ? Math.max(dayIsOver, sendBackWaitEndsAt(booking)) : dayIsOver;
}

/** The next period to bill, or undefined while nothing can fall due. */
export function nextRenewal(booking) {
  const { state, submittedAt, timeZone } = booking;
  const isLeaving = state === 'ending' && !submittedAt;
  if (state !== 'active' && !isLeaving) return undefined;
  const period = booking.payments.length;
  const periodStart = periodStartOf(booking, period);
  const dueAt = isLeaving
    ? renewalWhileEnding(booking, periodStart)
    : startOfDate(periodStart, timeZone);
  return { period, periodStart, dueDate: dateInZone(dueAt, timeZone), dueAt };
}

/** The renewal that a tenant pays even by keeping to the end date, or now that it has passed. */
function expectedRenewal(booking, now, priceField) {
  const { endDate, timeZone } = booking;
  const renewal = nextRenewal(booking);
  if (!renewal) return null;
  const { periodStart, dueDate } = renewal;
  const isSpared = endDate && periodStart >= endDate && dateInZone(now, timeZone) <= endDate;
  if (isSpared) return null;
  return { date: dueDate, amount: priceOfMonth(booking, periodStart)[priceField] };
}

export const nextCharge = (booking, now) => expectedRenewal(booking, now, 'monthlyPrice');

/** The first one is sent at check-in, so it has no date. */
export const nextPayout = (booking, now) =>
  booking.state === 'accepted'
    ? { date: null, amount: hostShareOf(booking.payments[0]) }
    : expectedRenewal(booking, now, 'hostPayout');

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
    .map((date) => {
      const { monthlyPrice, hostPayout } = priceOfMonth(booking, date);
      return { date, amount: monthlyPrice, hostPayout };
    });

/** While ending: each last day to check out by, and how much of `chargesUntil` that spares. */
export const leavingSaves = (booking, endDate, now) =>
  chargesUntil(booking, endDate)
    .map(({ date }, index, all) => ({ leaveBy: date, amount: sumOfAmounts(all.slice(index)) }))
    .filter(({ leaveBy }) => leaveBy >= dateInZone(now, booking.timeZone));

export const wasNeverStored = ({ state }) => NEVER_STORED_STATES.includes(state);

/** What cancelling gives back, a charge that is still under way included. */
export const refundOnCancel = ({ payments }) =>
  sumOfAmounts(payments.filter(({ status }) => status === 'paid' || status === 'pending'));
