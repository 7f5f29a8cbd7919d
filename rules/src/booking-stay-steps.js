// The next steps of a running booking. Each gives nothing where it doesn't apply.
import { hostSilentAt, noShowAt, overstayAt } from './booking-deadlines.js';
import { step, task, withSupport } from './booking-step-wording.js';
import { upcomingVisit } from './booking-visits.js';
import {
  addDaysTo,
  dateInZone,
  formatDate,
  formatInstant,
  startOfDate,
  toIso,
} from './calendar.js';
import { isDisputed } from './check-submission.js';
import { otherSide } from './enums.js';
import { NOTICE_DAYS } from './notice.js';
import { changesTerms } from './proposal.js';

const todayOf = ({ booking, now }) => dateInZone(now, booking.timeZone);

function withVisit({ booking, now }, name, found) {
  const visitAt = upcomingVisit(booking, now);
  if (!visitAt) return found;
  const when = formatInstant(visitAt, booking.timeZone);
  return { ...found, message: `${name} is agreed for ${when}. ${found.message}` };
}

/** A check that waits for the host, or for support. */
export function awaitConfirmation(view, name) {
  const { booking, now } = view;
  if (isDisputed(booking)) {
    const own = booking.submittedAt
      ? task(view, 'host', `confirm the ${name}`)
      : task(view, 'tenant', `send new ${name} photos`);
    const reason = 'The photos were sent back more than once, so support will look at them';
    return withSupport({ ...own, message: `${own.message} ${reason}.` });
  }
  if (!booking.submittedAt) return undefined;
  const deadline = hostSilentAt(booking);
  if (now < deadline) return task(view, 'host', `confirm the ${name}`, deadline);
  const overdue = `confirm the ${name}. It is overdue, so support has been asked to step in`;
  return withSupport(task(view, 'host', overdue));
}

export function answerProposal(view) {
  const { proposal } = view.booking;
  if (!proposal) return undefined;
  const what = changesTerms(proposal) ? 'change' : 'time';
  return task(
    view,
    otherSide(proposal.proposedBy),
    `answer the proposed ${what}`,
    proposal.expiresAt,
  );
}

function submitCheck(view, name, lastDay, consequence) {
  const { sentBackAt, timeZone } = view.booking;
  const what = sentBackAt ? `send new ${name} photos` : `send the ${name} photos`;
  if (todayOf(view) > lastDay) {
    return task(view, 'tenant', `${what}. It is overdue, so ${consequence}`);
  }
  const deadline = toIso(startOfDate(addDaysTo(lastDay, 1), timeZone));
  return { ...task(view, 'tenant', `${what} by ${formatDate(lastDay)}`), deadline };
}

/** What is left to prepare for check-in, as names that the app has a button for. */
export function preparationsOf({ booking, role, now }) {
  if (booking.state !== 'accepted' || booking.submittedAt || booking.sentBackAt) return [];
  // On its day the drop-off may be under way, so it counts as missed only the day after.
  const isAgreed =
    booking.visitAt && dateInZone(booking.visitAt, booking.timeZone) >= todayOf({ booking, now });
  return [
    !isAgreed && !booking.proposal && 'agree-visit',
    !booking.hasItems && role === 'tenant' && 'list-items',
  ].filter(Boolean);
}

const PREPARATIONS = { 'agree-visit': 'propose a drop-off time', 'list-items': 'list your things' };

function prepare(view) {
  const checkIn = `Check-in is on ${formatDate(view.booking.startDate)}.`;
  const left = preparationsOf(view).map((name) => PREPARATIONS[name]);
  if (left.length === 0) return step(null, 'Check in with photos when the things arrive.');
  const found = task(view, 'tenant', left.join(' and '));
  return { ...found, message: `${found.message} ${checkIn}` };
}

export function checkIn(view) {
  const { booking } = view;
  const isEarly = !booking.sentBackAt && todayOf(view) < booking.startDate;
  const lastDay = addDaysTo(dateInZone(noShowAt(booking), booking.timeZone), -1);
  const found = isEarly
    ? prepare(view)
    : submitCheck(view, 'check-in', lastDay, 'the booking can be cancelled');
  return withVisit(view, 'The drop-off', found);
}

export function stayOn(view) {
  const { endDate } = view.booking;
  if (endDate < todayOf(view)) {
    return step(null, 'The end date has passed, so check-out opens tomorrow.');
  }
  const course = endDate
    ? `runs until ${formatDate(endDate)}`
    : 'renews monthly until either side gives notice';
  const lead = upcomingVisit(view.booking, view.now) ? '' : 'Nothing to do. ';
  return withVisit(view, 'A visit', step(null, `${lead}Storage ${course}.`));
}

/** What a host needs to know once the end date has passed with no check-out. */
export function thingsLeftBehind(view) {
  const { booking, role, now } = view;
  if (role === 'tenant' || todayOf(view) <= booking.endDate) return undefined;
  const closesAt = overstayAt(booking);
  const remedy =
    now < closesAt
      ? `From ${formatDate(dateInZone(closesAt, booking.timeZone))} support can close the booking`
      : 'Support has been asked to step in, and can close the booking';
  const meanwhile = 'Until then, keep their things: rent is still charged, and they stay insured';
  return withSupport(step('tenant', `The tenant has not checked out. ${remedy}. ${meanwhile}.`));
}

export function checkOut(view) {
  const { endDate, sentBackAt } = view.booking;
  if (!sentBackAt && endDate > addDaysTo(todayOf(view), NOTICE_DAYS)) return stayOn(view);
  const found = submitCheck(view, 'check-out', endDate, 'rent keeps being charged');
  return withVisit(view, 'A visit', found);
}
