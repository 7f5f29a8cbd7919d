import fc from 'fast-check';
import { supportClient } from '../support/actors';
import { skipHours } from '../support/bookings';
import { bodyOf } from '../support/client';
import { pay } from './money-steps';

const ACTIONS = [
  'accept',
  'decline',
  'cancel',
  'pay',
  'check-in',
  'check-out',
  'send-back',
  'notice',
];
const EXITS = ['decline', 'cancel', 'send-back'];

const REACHABLE = {
  requested: ['accepted', 'declined', 'cancelled', 'expired'],
  accepted: ['active', 'cancelled'],
  active: ['ending'],
  ending: ['active', 'ended'],
};

function send(deal, role, action) {
  if (action === 'pay') return pay(deal, role);
  const { photoUrls } = deal[role];
  const evidence = role === 'host' ? { photoUrls } : { items: [{ id: deal.item.id, photoUrls }] };
  const bodies = {
    'check-in': evidence,
    'check-out': evidence,
    'send-back': { note: 'Blurred' },
  };
  return deal[role].post(deal.path(action), bodies[action]);
}

async function offeredMoves(deal) {
  const views = await Promise.all([deal.get('tenant'), deal.get('host')]);
  return views.flatMap(({ role, actions }) =>
    actions.filter((action) => ACTIONS.includes(action)).map((action) => [role, action]),
  );
}

/** Takes an offered move, mostly one that leads on. A finished booking frees its slot. */
async function proceed(history, deal, { slot, pick }) {
  const offered = await offeredMoves(deal);
  const onward = offered.filter(([, action]) => !EXITS.includes(action));
  const moves = pick % 7 === 6 || onward.length === 0 ? offered : onward;
  if (moves.length === 0) history.slots[slot] = undefined;
  else await bodyOf(send(deal, ...moves[pick % moves.length]));
}

async function tryAnything(_history, deal, { role, action }) {
  const { actions } = await deal.get(role);
  expect((await send(deal, role, action)).status).toBe(actions.includes(action) ? 200 : 409);
}

/** The host sends the tenant's photos back twice, which hands the check to support. */
async function dispute(deal) {
  const check = { accepted: 'check-in', ending: 'check-out' }[deal.last.state];
  for (const round of check ? [1, 2] : []) {
    if (round === 2 || !deal.last.submittedAt) await bodyOf(send(deal, 'tenant', check));
    await bodyOf(send(deal, 'host', 'send-back'));
  }
}

async function askSupport({ server, seen }, deal, { action, pick }) {
  if (action === 'confirm' && pick % 3 > 0) await dispute(deal);
  const support = supportClient(server);
  const { actions } = await bodyOf(support.get(`/support${deal.path()}`));
  const body = { agent: 'Sam', note: 'As asked' };
  const { status } = await support.post(`/support${deal.path(action)}`, body);
  expect(status).toBe(actions.includes(action) ? 200 : 409);
  seen.add(`support ${status}`);
}

/** Leaves nothing running, or later histories would keep paying for it. Proves there is a way out. */
async function close(history, deal) {
  const { state, submittedAt, actions } = deal.last;
  if (state === 'requested' || state === 'accepted') await bodyOf(send(deal, 'tenant', 'cancel'));
  if (state === 'active' && actions.includes('notice')) {
    await bodyOf(send(deal, 'host', 'notice'));
  } else if (state === 'active') {
    // Notice is closed only when the end date is near, so the ending begins by itself tomorrow.
    await skipHours(history.server, 24);
  }
  if (state === 'active') await history.verify(history.deals);
  if (state === 'active' || state === 'ending') {
    if (!submittedAt) await bodyOf(send(deal, 'tenant', 'check-out'));
    await bodyOf(send(deal, 'host', 'check-out'));
  }
  await history.verify([deal]);
}

export const STAY = {
  steps: {
    proceed: { weight: 16, run: proceed },
    tryAnything: {
      weight: 2,
      fields: { role: fc.constantFrom('tenant', 'host'), action: fc.constantFrom(...ACTIONS) },
      run: tryAnything,
    },
    askSupport: {
      weight: 1,
      fields: { action: fc.constantFrom('confirm', 'confirm', 'cancel', 'close') },
      run: askSupport,
    },
    wait: {
      weight: 4,
      fields: { hours: fc.constantFrom(5, 24, 48, 72, 24 * 15, 24 * 31, 24 * 65) },
      run: ({ server }, _deal, { hours }) => skipHours(server, hours),
    },
  },
  check(_history, { last: before }, after) {
    expect([before.state, ...(REACHABLE[before.state] ?? [])]).toContain(after.state);
    expect(after.timeline.slice(0, before.timeline.length)).toEqual(before.timeline);
  },
  async finish(history) {
    for (const deal of history.deals) await close(history, deal);
  },
  mustSee: ['checked_out', 'expired', 'support 200'],
};
