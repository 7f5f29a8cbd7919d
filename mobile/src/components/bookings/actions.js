import { BOOKING_PROCESS } from '@storage/rules';
import { showToast } from '../../device/toast';
import { showArea } from '../../utils/format';
import { otherRole, showNextStep } from './bookingWords';
import { ChangeSheet } from './change/ChangeSheet';
import { CancelSheet } from './sheets/CancelSheet';
import { DeclaredValueSheet } from './sheets/DeclaredValueSheet';
import { DeclineSheet } from './sheets/DeclineSheet';
import { NoticeSheet } from './sheets/NoticeSheet';
import { PaySheet } from './sheets/PaySheet';
import { RateSheet } from './sheets/RateSheet';

const always = () => true;

function reportAcceptance(booking) {
  if (booking.state !== 'accepted') return showToast(showNextStep(booking), { tone: 'warning' });
  const message = `The first month is paid. ${showArea(booking.listing.freeAreaM2)} is still free.`;
  return showToast('Booking confirmed', { message });
}

const check = (kind) => ({
  title: ({ role }) => (role === 'tenant' ? `Check ${kind}` : `Confirm check-${kind}`),
  icon: `log-${kind}-outline`,
  movesOn: always,
  // Cellars have no signal, so the photos can be taken offline and sent later.
  worksOffline: true,
  press: ({ booking, navigation }) => navigation.navigate('Check', { bookingId: booking.id, kind }),
});

function titleOfChange({ proposal, role }) {
  if (!proposal) return 'Change booking';
  return proposal.proposedBy === role ? 'View your proposal' : 'Review proposal';
}

/**
 * The actions that have a button on a booking, most pressing first. Each opens a `Sheet` or has a
 * `press`. Sending back and answering a proposal are buttons inside what these open.
 * - `movesOn`: it may be the booking's one filled button.
 * - `isMissed`: whether anyone would look for it while it is blocked.
 */
export const ACTIONS = {
  accept: {
    title: () => 'Accept',
    icon: 'checkmark-circle-outline',
    movesOn: always,
    press: ({ send }) => send().then(reportAcceptance),
  },
  pay: {
    title: () => 'Pay now',
    icon: 'card-outline',
    movesOn: always,
    isMissed: ({ amountDue }) => amountDue > 0,
    Sheet: PaySheet,
  },
  propose: {
    title: titleOfChange,
    icon: 'swap-horizontal-outline',
    movesOn: ({ nextStep }) => nextStep.tasks.includes('answer-proposal'),
    Sheet: ChangeSheet,
  },
  'check-in': check('in'),
  'check-out': check('out'),
  notice: {
    title: ({ state }) => (state === 'ending' ? 'End earlier' : 'Give notice'),
    icon: 'calendar-outline',
    isMissed: ({ checkInAt }) => Boolean(checkInAt),
    Sheet: NoticeSheet,
  },
  rate: {
    title: () => 'Rate',
    icon: 'star-outline',
    movesOn: always,
    isMissed: (booking) => !booking[otherRole(booking)].isDeleted,
    Sheet: RateSheet,
  },
  'correct-value': {
    title: ({ checkInAt }) => `${checkInAt ? 'Raise' : 'Correct'} declared value`,
    icon: 'shield-outline',
    isMissed: () => false,
    Sheet: DeclaredValueSheet,
  },
  decline: {
    title: () => 'Decline',
    icon: 'close-circle-outline',
    tone: 'danger',
    Sheet: DeclineSheet,
  },
  cancel: {
    title: () => 'Cancel',
    icon: 'close-circle-outline',
    tone: 'danger',
    Sheet: CancelSheet,
  },
};

export const awaitsMyAnswer = ({ role, state, nextStep }) =>
  role === 'host' && state === 'requested' && nextStep.actor === 'host';

export const mainActionOf = (booking) =>
  Object.keys(ACTIONS).find(
    (action) => booking.actions.includes(action) && ACTIONS[action].movesOn?.(booking),
  );

/** The process table has a move for this state, or says in its own words why it has none. */
const belongsToState = (action, { role, state }) =>
  BOOKING_PROCESS.some(
    (move) =>
      move.action === action &&
      move.who.includes(role) &&
      (move.from.includes(state) || move.otherwise?.[state]),
  );

/** Everything beside the footer's buttons: what is `open`, and what is `blocked` but expected. */
export function otherActionsOf(booking) {
  const main = mainActionOf(booking);
  const inFooter = main === 'accept' ? [main, 'decline'] : [main];
  const others = Object.keys(ACTIONS).filter((action) => !inFooter.includes(action));
  const isExpected = (action) =>
    belongsToState(action, booking) && (ACTIONS[action].isMissed ?? always)(booking);
  return {
    open: others.filter((action) => booking.actions.includes(action)),
    blocked: others.filter((action) => booking.blockedActions[action] && isExpected(action)),
  };
}
