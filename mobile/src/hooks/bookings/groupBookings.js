import { BOOKING_STATES } from '@storage/rules';

export const NEEDS_YOU = 'needs-you';

const groupOf = ({ nextStep, role, state }) => (nextStep.actor === role ? NEEDS_YOU : state);

// A task without a deadline is overdue, so it comes first.
const byUrgency = (a, b) => (a.nextStep.deadline ?? '').localeCompare(b.nextStep.deadline ?? '');

/** `[{ key, bookings }]`: what waits for the user, soonest first, then a group for each state. */
export function groupBookings(bookings) {
  return [NEEDS_YOU, ...BOOKING_STATES]
    .map((key) => {
      const members = bookings.filter((booking) => groupOf(booking) === key);
      return { key, bookings: key === NEEDS_YOU ? members.sort(byUrgency) : members };
    })
    .filter((group) => group.bookings.length > 0);
}
