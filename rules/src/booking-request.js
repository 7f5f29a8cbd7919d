import { AREA_STEP_M2, MAX_AREA_M2 } from './area.js';
import { addDaysTo, dateInZone, formatDate } from './calendar.js';
import {
  dateCheck,
  findProblems,
  idCheck,
  isAbsent,
  numberCheck,
  optional,
  problem,
} from './checks.js';
import { amountCheck } from './money.js';
import { MAX_END_DAYS_AHEAD, NOTICE_DAYS } from './notice.js';

const MAX_START_DAYS_AHEAD = 180;

export const declaredValueCheck = amountCheck('Declared value');

export const bookingRequestChecks = {
  listingId: idCheck('Listing'),
  areaM2: numberCheck('Area', { min: AREA_STEP_M2, max: MAX_AREA_M2 }),
  startDate: dateCheck('Start date'),
  endDate: optional(dateCheck('End date')),
  declaredValue: declaredValueCheck,
};

export function startDateRange(listing, now) {
  const first = dateInZone(now, listing.timeZone);
  return { first, last: addDaysTo(first, MAX_START_DAYS_AHEAD) };
}

export const endDateRange = (startDate) => ({
  first: addDaysTo(startDate, NOTICE_DAYS),
  last: addDaysTo(startDate, MAX_END_DAYS_AHEAD),
});

function findAreaProblem(areaM2, listing) {
  if (areaM2 % AREA_STEP_M2 !== 0) {
    return problem('not_a_step', `Area goes in steps of ${AREA_STEP_M2} m²`);
  }
  if (listing && areaM2 > listing.freeAreaM2) {
    return problem('above_free_area', `Only ${listing.freeAreaM2} m² is free`);
  }
}

function findStartProblem(startDate, listing, now) {
  const { first, last } = startDateRange(listing, now);
  if (startDate < first) {
    return problem('in_past', `Start date has passed. Pick ${formatDate(first)} or later`);
  }
  if (startDate > last) {
    return problem('too_late', `Start date can be ${formatDate(last)} at the latest`);
  }
}

function findEndProblem(endDate, startDate) {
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
export const validateBookingRequest = (request, { listing, now }) =>
  findProblems(bookingRequestChecks, request, {
    listingId: () =>
      isAbsent(listing) ? problem('unknown_listing', 'This space is not listed') : undefined,
    areaM2: (areaM2) => findAreaProblem(areaM2, listing),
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
  ].filter(Boolean);
