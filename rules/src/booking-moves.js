// Questions that the process table answers.
import { BOOKING_PROCESS } from './booking-process.js';
import { problem } from './checks.js';
import { NEVER_STORED_STATES } from './enums.js';

const TIMED_MOVES = BOOKING_PROCESS.filter(({ deadline }) => deadline);

/** type → label, for the timeline. */
export const BOOKING_EVENT_LABELS = Object.fromEntries(
  BOOKING_PROCESS.filter(({ event }) => event).map(({ event }) => event),
);

/** who → action → rows. */
const MOVES = {};
for (const move of BOOKING_PROCESS.filter(({ from }) => from.length > 0)) {
  for (const who of move.who) ((MOVES[who] ??= {})[move.action] ??= []).push(move);
}

export const FIRST_MOVE = BOOKING_PROCESS.find(({ from }) => from.length === 0);

export const actionsOf = (who) => Object.keys(MOVES[who]);

function explainWrongState(rows, state) {
  const stateInWords = NEVER_STORED_STATES.includes(state) ? 'was closed as' : 'is';
  const hint = rows.find(({ otherwise }) => otherwise?.[state])?.otherwise[state];
  return problem('wrong_state', hint ?? `Not possible now: this booking ${stateInWords} ${state}`);
}

/** → { move } if `who` may do this now, or else { blocker } with the reason. */
export function findMove(booking, action, who, now) {
  const rows = MOVES[who][action];
  if (!rows) return { blocker: problem('wrong_role', `The ${who} can't do that`) };
  const move = rows.find(({ from }) => from.includes(booking.state));
  if (!move) return { blocker: explainWrongState(rows, booking.state) };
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

/** The states that a passed deadline can turn into one of `states`. */
export const statesLeadingTo = (states) =>
  TIMED_MOVES.filter(({ to }) => states.includes(to)).flatMap(({ from }) => from);
