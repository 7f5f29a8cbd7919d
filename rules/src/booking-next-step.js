import { ratingClosesAt, requestExpiresAt } from './booking-deadlines.js';
import {
  answerProposal,
  awaitConfirmation,
  checkIn,
  checkOut,
  preparationsOf,
  stayOn,
  thingsLeftBehind,
} from './booking-stay-steps.js';
import { step, task } from './booking-step-wording.js';
import { otherSide } from './enums.js';
import { cancelled, mendPayouts, payArrears, withUnknownOrder } from './payment-next-step.js';

function rate(view) {
  const { booking, role } = view;
  if (!booking.actions.includes('rate')) return undefined;
  return task(view, role, `rate the ${otherSide(role)}`, ratingClosesAt(booking));
}

/** A tenant who has stopped paying has often left their things too, and the host needs both. */
function overstay(view) {
  const [left, unpaid] = [thingsLeftBehind(view), payArrears(view)];
  return left && unpaid ? { ...left, message: `${left.message}\n\n${unpaid.message}` } : left;
}

const STEP_BY_STATE = {
  requested: (view) =>
    view.booking.holdsArea
      ? step(null, 'The host accepted. The first payment is under way.')
      : (payArrears(view) ??
        task(view, 'host', 'accept or decline', requestExpiresAt(view.booking))),
  accepted: (view) => awaitConfirmation(view, 'check-in') ?? answerProposal(view) ?? checkIn(view),
  active: (view) => payArrears(view) ?? answerProposal(view) ?? mendPayouts(view) ?? stayOn(view),
  ending: (view) =>
    awaitConfirmation(view, 'check-out') ??
    overstay(view) ??
    payArrears(view) ??
    answerProposal(view) ??
    mendPayouts(view) ??
    checkOut(view),
  ended: (view) =>
    payArrears(view) ?? mendPayouts(view) ?? rate(view) ?? step(null, 'This booking has ended.'),
  declined: () => step(null, 'Declined. Nothing was charged.'),
  expired: () => step(null, 'The request expired. Nothing was charged.'),
  cancelled,
};

/**
 * One line for `role`: what happens next, who must act and by when, in the listing's zone.
 * `booking` is as the API gives it, so that the app can word the line for its own locale.
 */
export function nextStepOf(booking, role, now, locale) {
  const view = { booking, role, now, locale };
  const [usual, answer] = [STEP_BY_STATE[booking.state](view), answerProposal(view)];
  const mustAnswer = answer?.actor === role;
  // What the reader can do comes before what they wait for.
  const first = mustAnswer && usual.actor !== role ? answer : usual;
  const tasks = [...(mustAnswer ? ['answer-proposal'] : []), ...preparationsOf(view)];
  return { ...withUnknownOrder(view, first), tasks };
}
