import { AREA_STEP_M2, MAX_AREA_M2 } from './area.js';
import { requestExpiresAt } from './booking-deadlines.js';
import { addDaysTo, dateInZone, formatDate } from './calendar.js';
import {
  dateCheck,
  findProblems,
  idCheck,
  isAbsent,
  numberCheck,
  optional,
  problem,
  textCheck,
} from './checks.js';
import { amountCheck } from './money.js';
import { MAX_END_DAYS_AHEAD, NOTICE_DAYS } from './notice.js';
import { findUnpayableProblem } from './payment-limits.js';

const MAX_START_DAYS_AHEAD = 180;
const MAX_OPEN_REQUESTS = 20;
const MAX_OPEN_REQUESTS_PER_LISTING = 3;

export const declaredValueCheck = amountCheck('Declared value');

export const bookingRequestChecks = {
  listingId: idCheck('Listing'),
  areaM2: numberCheck('Area', { min: AREA_STEP_M2, max: MAX_AREA_M2 }),
  startDate: dateCheck('Start date'),
  endDate: optional(dateCheck('End date')),
  declaredValue: declaredValueCheck,
  contents: optional(textCheck('Contents', { min: 0, max: 500 })),
};

export function startDateRange(listing, now) {
  const first = dateInZone(now, listing.timeZone);
  return { first, last: addDaysTo(first, MAX_START_DAYS_AHEAD) };
}

export const endDateRange = (startDate) => ({
  first: addDaysTo(startDate, NOTICE_DAYS),
  last: addDaysTo(startDate, MAX_END_DAYS_AHEAD),
});

/** `ownAreaM2` is what the booking has taken already. */
export function findAreaProblem(areaM2, freeAreaM2, ownAreaM2 = 0) {
  if (areaM2 % AREA_STEP_M2 !== 0) {
    return problem('not_a_step', `Area goes in steps of ${AREA_STEP_M2} m²`);
  }
  if (areaM2 - ownAreaM2 > freeAreaM2) {
    return problem('above_free_area', `Only ${freeAreaM2} m² ${ownAreaM2 ? 'more ' : ''}is free`);
  }
}

export function findStartProblem(startDate, listing, now) {
  const { first, last } = startDateRange(listing, now);
  if (startDate < first) {
    return problem('in_past', `Start date has passed. Pick ${formatDate(first)} or later`);
  }
  if (startDate > last) {
    return problem('too_late', `Start date can be ${formatDate(last)} at the latest`);
  }
}

export function findEndProblem(endDate, startDate) {
  if (bookingRequestChecks.startDate(startDate)) return undefined;
  const { first, last } = endDateRange(startDate);
  if (endDate < first) {
    const reason = `End date must be at least ${NOTICE_DAYS} days after the start`;
    return problem('too_early', `${reason}. Pick ${formatDate(first)} or later`);
  }
  if (endDate > last) {
    return problem('too_late', 'End date is too far ahead. Leave it empty to stay open-ended');
  }
}

/** Every problem with a request, by field. `listing` needs `freeAreaM2` and `timeZone`. */
export const validateBookingRequest = (request, { listing, now, paymentLimits }) =>
  findProblems(bookingRequestChecks, request, {
    listingId: () =>
      isAbsent(listing) ? problem('unknown_listing', 'This space is not listed') : undefined,
    areaM2: (areaM2) =>
      findAreaProblem(areaM2, listing?.freeAreaM2) ??
      (listing && findUnpayableProblem(areaM2, listing, paymentLimits)),
    startDate: (startDate) => listing && findStartProblem(startDate, listing, now),
    endDate: (endDate) => findEndProblem(endDate, request.startDate),
  });

/** What stops this tenant from requesting this listing, whatever the form says. */
export const findRequestBlockers = (tenant, listing) =>
  [
    tenant.status === 'suspended' &&
      problem('suspended', "Your account is suspended, so you can't request storage"),
    tenant.id === listing.hostId && problem('own_listing', "You can't book your own space"),
    tenant.idStatus !== 'verified' && problem('id_not_verified', 'Verify your ID first'),
    !tenant.hasCard && problem('card_required', 'Save a card first'),
    tenant.hasOverdueRent && problem('rent_overdue', 'Pay your overdue rent first'),
  ].filter(Boolean);

/** `requests` are the tenant's bookings that are stored as `requested`, expired or not. */
export function findOpenRequestsBlocker(requests, listingId, now) {
  const open = requests.filter((request) => !(requestExpiresAt(request) <= now));
  const refusal = (what) =>
    problem('too_many_open_requests', `You have ${what}. Cancel one, or wait for an answer`);
  if (open.length >= MAX_OPEN_REQUESTS) return refusal(`${open.length} open requests`);
  const here = open.filter((request) => request.listingId === listingId);
  if (here.length >= MAX_OPEN_REQUESTS_PER_LISTING) {
    return refusal(`${here.length} open requests for this space`);
  }
}
