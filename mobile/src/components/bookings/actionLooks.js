const ICONS = {
  accept: 'checkmark-circle-outline',
  decline: 'close-circle-outline',
  cancel: 'close-circle-outline',
  pay: 'card-outline',
  'correct-value': 'shield-outline',
  'check-in': 'log-in-outline',
  'check-out': 'log-out-outline',
  notice: 'calendar-outline',
  rate: 'star-outline',
};

const TITLES = {
  accept: () => 'Accept',
  decline: () => 'Decline',
  cancel: () => 'Cancel',
  pay: () => 'Pay now',
  'correct-value': () => 'Correct declared value',
  'check-in': ({ role }) => (role === 'tenant' ? 'Check in' : 'Confirm check-in'),
  'check-out': ({ role }) => (role === 'tenant' ? 'Check out' : 'Confirm check-out'),
  notice: ({ state }) => (state === 'ending' ? 'End earlier' : 'Give notice'),
  rate: () => 'Rate',
};

export const actionLook = (booking, action) => ({
  title: TITLES[action](booking),
  icon: ICONS[action],
  isDestructive: action === 'cancel' || action === 'decline',
});

export const awaitsMyAnswer = ({ role, state, nextStep }) =>
  role === 'host' && state === 'requested' && nextStep.actor === 'host';

/** The action that moves the booking on, most pressing first. */
export const mainActionOf = ({ actions }) =>
  ['accept', 'pay', 'check-in', 'check-out', 'rate'].find((action) => actions.includes(action));

// What people look for in each state. Any of these that is blocked shows with its reason.
const EXPECTED = {
  tenant: {
    requested: ['check-in', 'correct-value', 'cancel'],
    accepted: ['check-in', 'correct-value', 'notice', 'cancel'],
    active: ['notice', 'check-out', 'rate', 'cancel'],
    ending: ['check-out', 'notice', 'rate'],
    ended: ['rate'],
  },
  host: {
    requested: ['accept', 'decline'],
    accepted: ['check-in', 'notice', 'cancel'],
    active: ['notice', 'check-out', 'rate'],
    ending: ['check-out', 'notice', 'rate'],
    ended: ['rate'],
  },
};

/** Everything beside the main action. Send-back is offered beside the photos. */
export function otherActionsOf(booking) {
  const { role, state, actions, amountDue } = booking;
  const payment = role === 'tenant' && amountDue > 0 ? ['pay'] : [];
  const wanted = new Set([...payment, ...(EXPECTED[role][state] ?? []), ...actions]);
  const main = mainActionOf(booking);
  const inFooter = main === 'accept' ? [main, 'decline'] : [main];
  return [...wanted].filter((action) => action in TITLES && !inFooter.includes(action));
}
