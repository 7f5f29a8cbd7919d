// What one side may propose, and what the booking is once the other has accepted.
import {
  bookingRequestChecks,
  endDateRange,
  findAreaProblem,
  findEndProblem,
  findStartProblem,
  startDateRange,
} from './booking-request.js';
import { TERM_FIELDS } from './booking-terms.js';
import { upcomingVisit } from './booking-visits.js';
import { addDaysTo, dateInZone, formatDate, laterDate, toIso, toMs } from './calendar.js';
import { findProblems, hasProblems, instantCheck, optional, problem, textCheck } from './checks.js';
import { MAX_END_DAYS_AHEAD, NOTICE_DAYS } from './notice.js';
import { findUnpayableProblem } from './payment-limits.js';

export const PROPOSAL_HOURS = 48;
export const MAX_PROPOSALS_PER_BOOKING = 500;

const CHANGE_FIELDS = [...TERM_FIELDS, 'visitAt'];
/** For these, null means none. For the others it means no change. */
const REMOVABLE_FIELDS = ['endDate', 'visitAt'];

export const proposalChecks = {
  startDate: optional(bookingRequestChecks.startDate),
  endDate: bookingRequestChecks.endDate,
  areaM2: optional(bookingRequestChecks.areaM2),
  visitAt: optional(instantCheck('Visit')),
  note: optional(textCheck('Note', { min: 0, max: 500 })),
};

export const changeableFields = ({ checkInAt }) =>
  CHANGE_FIELDS.filter((field) => field !== (checkInAt ? 'startDate' : 'areaM2'));

export const changesTerms = (changes) => TERM_FIELDS.some((field) => field in changes);

/** The well-formed fields of a draft or proposal that differ from what is agreed. */
export function changesOf(booking, draft, now) {
  const agreed = { ...booking, visitAt: upcomingVisit(booking, now) };
  const isGiven = (field) =>
    draft[field] === null ? REMOVABLE_FIELDS.includes(field) : draft[field] !== undefined;
  const valueOf = (field) =>
    field === 'visitAt' && draft.visitAt ? toIso(draft.visitAt) : draft[field];
  return Object.fromEntries(
    CHANGE_FIELDS.filter((field) => isGiven(field) && !proposalChecks[field](draft[field]))
      .map((field) => [field, valueOf(field)])
      .filter(([field, value]) => value !== agreed[field]),
  );
}

/** The dates that pickers offer. `endDate` is null for an open-ended stay, which only notice ends. */
export function proposalRanges(booking, draft, now) {
  const today = dateInZone(now, booking.timeZone);
  const ahead = { first: today, last: addDaysTo(today, MAX_END_DAYS_AHEAD) };
  const { startDate } = { ...booking, ...changesOf(booking, draft, now) };
  const ends = booking.checkInAt
    ? booking.endDate && { ...ahead, first: addDaysTo(booking.endDate, 1) }
    : endDateRange(startDate);
  return {
    startDate: startDateRange(booking, now),
    endDate: ends && { ...ends, first: laterDate(ends.first, today) },
    visitDate: ahead,
  };
}

/** An end date that is gone, or further off than notice takes, puts a stay back on course. */
export const resumesStay = ({ state, timeZone }, { endDate }, now) =>
  state === 'ending' &&
  (endDate === null || endDate > addDaysTo(dateInZone(now, timeZone), NOTICE_DAYS));

function findTooLate(label, date, { last }) {
  if (date > last) return problem('too_late', `${label} can be ${formatDate(last)} at the latest`);
}

const CHANGE_RULES = {
  startDate(startDate, { booking, changes, now }) {
    if (booking.checkInAt) return problem('fixed', "The start date can't change after check-in");
    const leavesTooLittle =
      !('endDate' in changes) && booking.endDate < endDateRange(startDate).first;
    const message = `That is less than ${NOTICE_DAYS} days before the end date. Move that too`;
    return (
      findStartProblem(startDate, booking, now) ??
      (leavesTooLittle ? problem('too_late', message) : undefined)
    );
  },

  endDate(endDate, { booking, changes, ahead }) {
    if (endDate < ahead.first) return problem('in_past', 'That end date has passed');
    if (!booking.checkInAt) return findEndProblem(endDate, changes.startDate ?? booking.startDate);
    if (booking.endDate < endDate) return findTooLate('End date', endDate, ahead);
    const aim = booking.endDate ? 'end the stay sooner' : 'set an end date';
    return problem('needs_notice', `To ${aim}, give notice`);
  },

  areaM2: (areaM2, { booking, freeAreaM2, paymentLimits }) =>
    booking.checkInAt
      ? (findAreaProblem(areaM2, freeAreaM2, booking.areaM2) ??
        findUnpayableProblem(areaM2, booking, paymentLimits))
      : problem('fixed', 'The area can change after check-in'),

  visitAt: (visitAt, { booking, ahead, now }) =>
    toMs(visitAt) > toMs(now)
      ? findTooLate('A visit', dateInZone(visitAt, booking.timeZone), ahead)
      : problem('in_past', 'That time has passed. Pick a later one'),
};

/** Every problem with a proposal, by field. `freeAreaM2` is the listing's. */
export function validateProposal(draft, { booking, freeAreaM2, now, paymentLimits }) {
  const changes = changesOf(booking, draft, now);
  const { visitDate: ahead } = proposalRanges(booking, draft, now);
  const context = { booking, changes, freeAreaM2, ahead, now, paymentLimits };
  const problems = findProblems(proposalChecks, draft);
  for (const [field, value] of Object.entries(changes)) {
    const found = value !== null && CHANGE_RULES[field](value, context);
    if (found) problems[field] = found;
  }
  if (hasProblems(problems) || Object.keys(changes).length > 0) return problems;
  const field = changeableFields(booking).find((name) => draft[name] !== undefined) ?? 'endDate';
  return {
    [field]: problem('no_change', 'This is what you have agreed already. Change something'),
  };
}
