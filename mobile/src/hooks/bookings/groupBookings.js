import { BOOKING_STATES } from '@storage/rules';

export const NEEDS_YOU = 'needs-you';
export const OVERDUE = 'overdue';

export const needsMe = ({ nextStep, role }) => nextStep.actor === role;

function groupOf(booking) {
  const { role, checkInAt, amountDue, state } = booking;
  if (role === 'host' && checkInAt && amountDue > 0) return OVERDUE;
  return needsMe(booking) ? NEEDS_YOU : state;
}

// A task without a deadline is overdue, so it comes first. Getting ready for check-in is not.
const dueOf = ({ nextStep, state, startDate }) =>
  nextStep.deadline ?? (state === 'accepted' ? startDate : '');

const byUrgency = (a, b) => dueOf(a).localeCompare(dueOf(b));

/** `[{ key, bookings }]`: a host's unpaid rent, what waits for the user, then each state. */
export function groupBookings(bookings) {
  return [OVERDUE, NEEDS_YOU, ...BOOKING_STATES]
    .map((key) => {
      const members = bookings.filter((booking) => groupOf(booking) === key);
      return { key, bookings: key === NEEDS_YOU ? members.sort(byUrgency) : members };
    })
    .filter((group) => group.bookings.length > 0);
}
