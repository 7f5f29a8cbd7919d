import { amountDue } from './billing.js';
import {
  hostSilentAt,
  noShowAt,
  paymentRetryAt,
  ratingClosesAt,
  requestExpiresAt,
} from './booking-deadlines.js';
import { findMove } from './booking-moves.js';
import {
  addDaysTo,
  dateInZone,
  formatDate,
  formatInstant,
  startOfDate,
  toIso,
} from './calendar.js';
import { otherSide } from './enums.js';
import { formatMoney } from './money.js';

const step = (actor, message, deadline) => ({
  actor,
  message,
  deadline: deadline ? toIso(deadline) : null,
});

/** "Confirm…" for the side that must act, "Waiting for the host to confirm…" for the other. */
function task({ booking, role }, actor, what, deadline) {
  const by = deadline ? ` by ${formatInstant(deadline, booking.timeZone)}` : '';
  const sentence =
    actor === role ? what[0].toUpperCase() + what.slice(1) : `Waiting for the ${actor} to ${what}`;
  return step(actor, `${sentence}${by}.`, deadline);
}

function payArrears(view) {
  const { booking } = view;
  const due = amountDue(booking);
  if (due === 0) return undefined;
  if (booking.payBlocker) {
    return step(
      null,
      `The card was declined, so nothing was charged. ${booking.payBlocker.message}.`,
    );
  }
  const amount = formatMoney(due, booking.currency, view.locale);
  if (booking.tenant.isDeleted) return step(null, `The tenant left ${amount} unpaid.`);
  const paying = task(view, 'tenant', `pay ${amount}`, paymentRetryAt(booking));
  return { ...paying, message: `The card was declined. ${paying.message}` };
}

function confirmCheck(view, name) {
  const { booking, now } = view;
  if (!booking.submittedAt) return undefined;
  const deadline = hostSilentAt(booking);
  return now < deadline
    ? task(view, 'host', `confirm the ${name}`, deadline)
    : task(view, 'host', `confirm the ${name}. It is overdue, so support may confirm instead`);
}

function submitCheck(view, name, lastDay) {
  const { booking, now } = view;
  const what = booking.sentBackAt ? `send new ${name} photos` : `send the ${name} photos`;
  if (dateInZone(now, booking.timeZone) > lastDay) {
    const consequence =
      name === 'check-in' ? 'the booking can be cancelled' : 'rent keeps being charged';
    return task(view, 'tenant', `${what}. It is overdue, so ${consequence}`);
  }
  const deadline = startOfDate(addDaysTo(lastDay, 1), booking.timeZone);
  return {
    ...task(view, 'tenant', `${what} by ${formatDate(lastDay)}`),
    deadline: toIso(deadline),
  };
}

function checkIn(view) {
  const { booking, now } = view;
  const { startDate, sentBackAt, timeZone } = booking;
  if (!sentBackAt && dateInZone(now, timeZone) < startDate) {
    return step(null, `Nothing to do until check-in on ${formatDate(startDate)}.`);
  }
  return submitCheck(view, 'check-in', addDaysTo(dateInZone(noShowAt(booking), timeZone), -1));
}

function describeStay({ booking: { endDate, timeZone }, now }) {
  if (!endDate) return 'Nothing to do. Storage renews monthly until either side gives notice.';
  return endDate < dateInZone(now, timeZone)
    ? 'The end date has passed, so check-out opens tomorrow.'
    : `Nothing to do. Storage runs until ${formatDate(endDate)}.`;
}

function rate(view) {
  const { booking, role, now } = view;
  if (findMove(booking, 'rate', role, now).blocker || booking[otherSide(role)].isDeleted)
    return undefined;
  return task(view, role, `rate the ${otherSide(role)}`, ratingClosesAt(booking));
}

function cancelled({ booking, locale }) {
  const [payment] = booking.payments;
  if (!payment || payment.status === 'failed') return step(null, 'Cancelled. Nothing was charged.');
  const outcome = payment.status === 'refunded' ? 'was refunded' : 'will be refunded';
  const amount = formatMoney(payment.amount, booking.currency, locale);
  return step(null, `Cancelled. ${amount} ${outcome}.`);
}

const STEP_BY_STATE = {
  requested: (view) =>
    view.booking.holdsArea
      ? step(null, 'The host accepted. The first payment is under way.')
      : (payArrears(view) ??
        task(view, 'host', 'accept or decline', requestExpiresAt(view.booking))),
  accepted: (view) => confirmCheck(view, 'check-in') ?? checkIn(view),
  active: (view) => payArrears(view) ?? step(null, describeStay(view)),
  ending: (view) =>
    confirmCheck(view, 'check-out') ??
    payArrears(view) ??
    submitCheck(view, 'check-out', view.booking.endDate),
  ended: (view) => payArrears(view) ?? rate(view) ?? step(null, 'This booking has ended.'),
  declined: () => step(null, 'Declined. Nothing was charged.'),
  expired: () => step(null, 'The request expired. Nothing was charged.'),
  cancelled,
};

/**
 * One line for `role`: what happens next, who must act and by when, in the listing's zone.
 * `booking` is as the API gives it, so that the app can word the line for its own locale.
 */
export const nextStepOf = (booking, role, now, locale) =>
  STEP_BY_STATE[booking.state]({ booking, role, now, locale });
