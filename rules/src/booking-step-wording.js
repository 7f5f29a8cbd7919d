// A `view` is { booking, role, now, locale }: a booking as one side reads it.
import { formatInstant, toIso } from './calendar.js';

/** `actor` is the side that must act, or null. */
export const step = (actor, message, deadline) => ({
  actor,
  message,
  deadline: deadline ? toIso(deadline) : null,
  contactSupport: false,
});

/** "Confirm…" for the side that must act, "Waiting for the host to confirm…" for the other. */
export function task({ booking, role }, actor, what, deadline) {
  const by = deadline ? ` by ${formatInstant(deadline, booking.timeZone)}` : '';
  const sentence =
    actor === role ? what[0].toUpperCase() + what.slice(1) : `Waiting for the ${actor} to ${what}`;
  return step(actor, `${sentence}${by}.`, deadline);
}

/** Has the app offer a way to reach support, with the booking's reference. */
export const withSupport = (found) => ({ ...found, contactSupport: true });
