// A booking's `earlierLimits` are those that a raise replaced: [{ lastDay, limit }], oldest first.
// Its latest limit follows from its declared value.
import { addDaysTo, dateInZone, formatDate } from './calendar.js';
import { findProblems, problem } from './checks.js';
import { inventoryValue } from './inventory.js';
import { amountCheck, formatMoney, toMinorUnits } from './money.js';

const CAP_IN_WHOLE_UNITS = 5000;
export const CLAIM_WINDOW_DAYS = 30;

const STATUS_BY_STATE = {
  requested: 'not_started',
  accepted: 'not_started',
  active: 'in_force',
  ending: 'in_force',
};

export const coverageCap = (currency) => toMinorUnits(CAP_IN_WHOLE_UNITS, currency);

export const latestLimit = ({ declaredValue, currency }) =>
  Math.min(declaredValue, coverageCap(currency));

export const limitOn = (date, booking) =>
  booking.earlierLimits?.find(({ lastDay }) => date <= lastDay)?.limit ?? latestLimit(booking);

export const checkInDate = ({ checkInAt, timeZone }) =>
  checkInAt ? dateInZone(checkInAt, timeZone) : null;

export const checkOutDate = ({ checkOutAt, timeZone }) =>
  checkOutAt ? dateInZone(checkOutAt, timeZone) : null;

/** The days on which an incident is covered, in the listing's time zone. */
export const coveredDates = (booking, now) => ({
  first: checkInDate(booking),
  last: checkOutDate(booking) ?? dateInZone(now, booking.timeZone),
});

/** The last day to claim, or null before check-out. */
export const claimDeadlineOf = (booking) =>
  booking.checkOutAt ? addDaysTo(checkOutDate(booking), CLAIM_WINDOW_DAYS) : null;

/** A raise on the day of check-out never came to count, and is left out. */
function periodsOf(booking) {
  if (!booking.checkInAt) return [];
  const { earlierLimits = [] } = booking;
  const raiseDays = earlierLimits
    .filter(({ lastDay }) => lastDay !== checkOutDate(booking))
    .map(({ lastDay }) => addDaysTo(lastDay, 1));
  return [checkInDate(booking), ...raiseDays].map((from) => ({
    from,
    limit: limitOn(from, booking),
  }));
}

/**
 * A booking's coverage at an instant, with that day's figures.
 * For a booking that isn't made yet, `{ currency, declaredValue }` is enough.
 */
export function coverageOf(booking, now) {
  const { state = 'requested', claimsReserved = 0, claimsApproved = 0, declaredValue } = booking;
  const limit = booking.checkInAt
    ? limitOn(coveredDates(booking, now).last, booking)
    : latestLimit(booking);
  const claimDeadline = claimDeadlineOf(booking);
  const inClaimWindow = claimDeadline && dateInZone(now, booking.timeZone) <= claimDeadline;
  return {
    status: STATUS_BY_STATE[state] ?? (inClaimWindow ? 'claims_only' : 'closed'),
    cap: coverageCap(booking.currency),
    limit,
    reserved: claimsReserved,
    approved: claimsApproved,
    remaining: limit - claimsReserved - claimsApproved,
    uninsured: declaredValue - limit,
    claimDeadline,
    periods: periodsOf(booking),
  };
}

/** Why the coverage status allows no claim, or undefined if it does. */
export function findClaimBlocker(booking, now) {
  const { status, claimDeadline } = coverageOf(booking, now);
  if (status === 'not_started') {
    return problem(
      'coverage_not_started',
      'Not insured yet. You can claim from the moment the host confirms your check-in',
    );
  }
  if (status === 'closed') {
    return problem(
      'coverage_closed',
      claimDeadline
        ? `The last day to claim was ${formatDate(claimDeadline)}`
        : `This booking was ${booking.state} before check-in, so nothing was insured`,
    );
  }
}

export const validateDeclaredValue = (input, { booking, locale }) =>
  findProblems({ declaredValue: amountCheck('Declared value') }, input, {
    declaredValue(value) {
      if (booking.checkInAt && value < booking.declaredValue) {
        const present = formatMoney(booking.declaredValue, booking.currency, locale);
        return problem('only_rises', `After check-in the value can only rise from ${present}`);
      }
    },
  });

/** What a new declared value would do. Before check-in `from` is null: it counts from the start. */
export function previewDeclaredValue(booking, declaredValue, now) {
  const { limit: limitBefore, cap } = coverageOf(booking, now);
  const limit = latestLimit({ ...booking, declaredValue });
  const from = booking.checkInAt ? addDaysTo(dateInZone(now, booking.timeZone), 1) : null;
  return { from, limitBefore, limit, cap, uninsured: declaredValue - limit };
}

/**
 * How far the stored items' worth exceeds today's limit, and whether declaring more would help.
 * `nextPeriod` is a raise that counts from tomorrow.
 */
export function coverageGap(booking, items, now) {
  const itemsValue = inventoryValue(items);
  const { limit, cap, periods } = coverageOf(booking, now);
  return {
    itemsValue,
    gap: Math.max(0, itemsValue - limit),
    canRaiseLimit:
      booking.state in STATUS_BY_STATE && latestLimit(booking) < Math.min(itemsValue, cap),
    nextPeriod: periods.find((period) => period.limit > limit) ?? null,
  };
}
