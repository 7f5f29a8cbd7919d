import * as at from './booking-deadlines.js';
import * as is from './booking-guards.js';
import { toMs } from './calendar.js';
import { problem } from './checks.js';
import { NEVER_STORED_STATES } from './enums.js';

const TENANT = ['tenant'];
const HOST = ['host'];
const BOTH = ['tenant', 'host'];
const SUPPORT = ['support'];
const SYSTEM = ['system'];
const CHECKED_IN = ['active', 'ending', 'ended'];

const onceTrue = (condition) => (booking, now) => (condition(booking) ? toMs(now) : undefined);
const listingGone = onceTrue(({ listing, holdsArea }) => listing.state === 'deleted' && !holdsArea);
const tenantGone = onceTrue(({ tenant }) => tenant.status === 'deleted');
const claimantGone = onceTrue((row) => row.tenant.status === 'deleted' && row.claimsReserved > 0);

/**
 * Everything that can happen to a booking. A move without `to` keeps the state.
 * The system makes a move when its `deadline` passes or, without one, when the gateway answers.
 */
// prettier-ignore
export const BOOKING_PROCESS = [
  { action: 'accept', who: HOST, from: ['requested'], guards: [is.hostNotSuspended, is.notYetAccepted, is.tenantNotSuspended, is.listingNotSuspended, is.hasRoom] },
  { action: 'pay', who: TENANT, from: ['requested'], guards: [is.somethingDue, is.listingNotSuspended, is.hasRoom] },
  { action: 'pay', who: TENANT, from: CHECKED_IN, guards: [is.somethingDue] },
  { action: 'decline', who: HOST, from: ['requested'], to: 'declined', guards: [is.noChargeUnderWay] },
  { action: 'cancel', who: TENANT, from: ['requested', 'accepted'], to: 'cancelled' },
  { action: 'cancel', who: HOST, from: ['accepted'], to: 'cancelled', guards: [is.notSubmitted, is.tenantNeverCame] },
  { action: 'correct-value', who: TENANT, from: ['requested', 'accepted'] },
  { action: 'check-in', who: TENANT, from: ['accepted'], guards: [is.notSubmitted] },
  { action: 'check-in', who: HOST, from: ['accepted'], to: 'active', guards: [is.submitted] },
  { action: 'send-back', who: HOST, from: ['accepted', 'ending'], guards: [is.submitted] },
  { action: 'notice', who: BOTH, from: ['active', 'ending'], to: 'ending', guards: [is.earlierEndPossible] },
  { action: 'check-out', who: TENANT, from: ['ending'], guards: [is.notSubmitted] },
  { action: 'check-out', who: HOST, from: ['ending'], to: 'ended', guards: [is.submitted] },
  { action: 'rate', who: BOTH, from: ['ended'], guards: [is.notYetRated, is.ratingOpen] },

  { action: 'confirm', who: SUPPORT, from: ['accepted'], to: 'active', guards: [is.submitted, is.hostSilent] },
  { action: 'confirm', who: SUPPORT, from: ['ending'], to: 'ended', guards: [is.submitted, is.hostSilent] },
  { action: 'close', who: SUPPORT, from: ['ending'], to: 'ended', guards: [is.longPastEndDate] },

  { action: 'first-payment-made', who: SYSTEM, from: ['requested'], to: 'accepted' },
  { action: 'first-payment-given-up', who: SYSTEM, from: ['requested'], to: 'expired' },
  { action: 'listing-deleted', who: SYSTEM, from: ['requested'], to: 'declined', deadline: listingGone },
  { action: 'tenant-deleted', who: SYSTEM, from: ['requested'], to: 'cancelled', deadline: tenantGone },
  { action: 'remind-host', who: SYSTEM, from: ['requested'], deadline: at.hostReminderAt },
  { action: 'expire', who: SYSTEM, from: ['requested'], to: 'expired', deadline: at.requestExpiresAt },
  { action: 'retry-first-payment', who: SYSTEM, from: ['requested'], deadline: at.paymentRetryAt },
  { action: 'end-date-near', who: SYSTEM, from: ['active'], to: 'ending', deadline: at.endingBeginsAt },
  { action: 'renew', who: SYSTEM, from: ['active', 'ending'], deadline: at.renewalAt },
  { action: 'retry-renewal', who: SYSTEM, from: CHECKED_IN, deadline: at.paymentRetryAt },
  { action: 'pay-out', who: SYSTEM, from: CHECKED_IN, deadline: at.transferAt('payout') },
  { action: 'refund', who: SYSTEM, from: ['cancelled'], deadline: at.transferAt('refund') },
  { action: 'remind-claims', who: SYSTEM, from: ['ended'], deadline: at.claimsReminderAt },
  { action: 'withdraw-claims', who: SYSTEM, from: ['ended'], deadline: claimantGone },
];

const TIMED_MOVES = BOOKING_PROCESS.filter(({ deadline }) => deadline);

const WHEN_POSSIBLE = {
  cancel: { active: 'After check-in, give notice instead', ending: 'Notice has been given' },
  'correct-value': { active: 'The declared value is fixed at check-in' },
  'check-in': { requested: 'Check-in opens once the booking is accepted and paid' },
  'check-out': { active: 'Check-out opens once notice is given, or the end date is near' },
  notice: { accepted: 'Notice can be given after check-in' },
  rate: {
    active: 'You can rate once the booking has ended',
    ending: 'You can rate after check-out',
  },
};

function explainMissingMove({ state }, action, who) {
  if (!actionsOf(who).includes(action)) return problem('wrong_role', `The ${who} can't do that`);
  const stateInWords = NEVER_STORED_STATES.includes(state) ? 'was closed as' : 'is';
  return problem(
    'wrong_state',
    WHEN_POSSIBLE[action]?.[state] ?? `Not possible now: this booking ${stateInWords} ${state}`,
  );
}

const actionsByWho = new Map();
for (const { action, who } of BOOKING_PROCESS) {
  for (const actor of who) {
    actionsByWho.set(actor, [...new Set([...(actionsByWho.get(actor) ?? []), action])]);
  }
}

export const actionsOf = (who) => actionsByWho.get(who);

/** → { move } if `who` may do this now, or else { blocker } with the reason. */
export function findMove(booking, action, who, now) {
  const move = BOOKING_PROCESS.find(
    (row) => row.action === action && row.who.includes(who) && row.from.includes(booking.state),
  );
  if (!move) return { blocker: explainMissingMove(booking, action, who) };
  for (const guard of move.guards ?? []) {
    const blocker = guard(booking, now, who);
    if (blocker) return { blocker };
  }
  return { move };
}

export function listActions(booking, who, now) {
  const actions = [];
  const blockedActions = {};
  for (const action of actionsOf(who)) {
    const { blocker } = findMove(booking, action, who, now);
    if (blocker) blockedActions[action] = blocker;
    else actions.push(action);
  }
  return { actions, blockedActions };
}

/** The system's earliest move, past or future, as { move, dueAt }; undefined if none is left. */
export function nextDeadline(booking, now) {
  let next;
  for (const move of TIMED_MOVES) {
    const dueAt = move.from.includes(booking.state) ? move.deadline(booking, now) : undefined;
    if (dueAt < (next?.dueAt ?? Infinity)) next = { move, dueAt };
  }
  return next;
}
