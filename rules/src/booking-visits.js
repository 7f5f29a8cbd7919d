import { addDaysTo, dateInZone, HOUR_MS, instantInZone, toIso, toMs } from './calendar.js';

export const VISIT_REMINDER_HOURS = 24;

const SUGGESTIONS = 6;
const DAYS_SEARCHED = 14;
// Leaves the other side time to answer.
const LEAD_HOURS = 3;
const USUAL_TIMES = ['10:00', '18:00'];

/** `visitAt` stays on the booking once it has passed. */
export const upcomingVisit = ({ visitAt }, now) => (toMs(visitAt) > toMs(now) ? visitAt : null);

/** Null for a visit so near that agreeing it was the reminder. */
export function visitReminderTime(visitAt, now) {
  const dueAt = toMs(visitAt) - VISIT_REMINDER_HOURS * HOUR_MS;
  return dueAt > toMs(now) ? toIso(dueAt) : null;
}

function timesWithin({ from, to }) {
  const usual = USUAL_TIMES.filter((time) => time >= from && time < to);
  return usual.length > 0 ? usual : [from];
}

function timesOn(date, { listing, timeZone }) {
  const times = listing.accessHours
    .filter(({ weekday }) => weekday === new Date(date).getUTCDay())
    .flatMap(timesWithin);
  return [...new Set(times)].sort().map((time) => instantInZone(date, time, timeZone));
}

/** A drop-off suits best on or after the start date, and a collection on or before the end date. */
function bestDayAndDirection({ state, startDate, endDate }, today) {
  if (state === 'accepted' && startDate > today) return [startDate, 1];
  return state === 'ending' && endDate > today ? [endDate, -1] : [today, 1];
}

/** A few instants within the access hours, soonest first. */
export function suggestVisitTimes(booking, now) {
  const today = dateInZone(now, booking.timeZone);
  const search = (bestDay, direction) =>
    Array.from({ length: DAYS_SEARCHED }, (_, days) => addDaysTo(bestDay, days * direction))
      .flatMap((date) => timesOn(date, booking))
      .filter((instant) => instant >= toMs(now) + LEAD_HOURS * HOUR_MS);
  const best = search(...bestDayAndDirection(booking, today));
  return (best.length > 0 ? best : search(today, 1)).slice(0, SUGGESTIONS).map(toIso).sort();
}
