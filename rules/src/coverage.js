import { addDaysTo, dateInZone, formatDate } from './calendar.js';
import { problem } from './checks.js';
import { inventoryValue } from './inventory.js';
import { toMinorUnits } from './money.js';

const CAP_IN_WHOLE_UNITS = 5000;
export const CLAIM_WINDOW_DAYS = 30;

const STATUS_BY_STATE = {
  requested: 'not_started',
  accepted: 'not_started',
  active: 'in_force',
  ending: 'in_force',
};

export const coverageCap = (currency) => toMinorUnits(CAP_IN_WHOLE_UNITS, currency);

export const checkInDate = ({ checkInAt, timeZone }) =>
  checkInAt ? dateInZone(checkInAt, timeZone) : null;

export const checkOutDate = ({ checkOutAt, timeZone }) =>
  checkOutAt ? dateInZone(checkOutAt, timeZone) : null;

/** The last day to claim, or null before check-out. */
export const claimDeadlineOf = (booking) =>
  booking.checkOutAt ? addDaysTo(checkOutDate(booking), CLAIM_WINDOW_DAYS) : null;

/**
 * A booking's coverage at an instant.
 * For a booking that isn't made yet, `{ currency, declaredValue }` is enough.
 */
export function coverageOf(booking, now) {
  const { state = 'requested', claimsReserved = 0, claimsApproved = 0, declaredValue } = booking;
  const cap = coverageCap(booking.currency);
  const limit = Math.min(declaredValue, cap);
  const claimDeadline = claimDeadlineOf(booking);
  const inClaimWindow = claimDeadline && dateInZone(now, booking.timeZone) <= claimDeadline;
  return {
    status: STATUS_BY_STATE[state] ?? (inClaimWindow ? 'claims_only' : 'closed'),
    cap,
    limit,
    reserved: claimsReserved,
    approved: claimsApproved,
    remaining: limit - claimsReserved - claimsApproved,
    uninsured: declaredValue - limit,
    claimDeadline,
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

/** How far the stored items' worth exceeds the limit, and whether declaring it would help. */
export function coverageGap(booking, items, now) {
  const itemsValue = inventoryValue(items);
  const { status, limit, cap } = coverageOf(booking, now);
  const gap = Math.max(0, itemsValue - limit);
  return { itemsValue, gap, canRaiseLimit: gap > 0 && limit < cap && status === 'not_started' };
}
