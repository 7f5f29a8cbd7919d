import { findMove, nextDeadline } from '../src/booking-moves.js';
import { BOOKING_PROCESS } from '../src/booking-process.js';
import { nextStepOf } from '../src/booking-next-step.js';
import { toMs } from '../src/calendar.js';
import { BOOKING_STATES, OPEN_STATES } from '../src/enums.js';

const now = toMs('2027-03-01T12:00:00Z');
const paid = { id: 'p', period: 0, status: 'paid', amount: 3000 };

const booking = (fields) => ({
  areaM2: 2,
  timeZone: 'Europe/Berlin',
  currency: 'EUR',
  pricePerM2Month: 1500,
  monthlyPrice: 3000,
  startDate: '2027-01-10',
  endDate: '2027-06-30',
  createdAt: '2027-02-28T12:00:00Z',
  acceptedAt: '2027-01-10T12:00:00Z',
  checkInAt: '2027-01-31T12:00:00Z',
  checkOutAt: '2027-02-20T12:00:00Z',
  listing: { totalAreaM2: 5, takenAreaM2: 0 },
  tenant: { id: 't' },
  host: { id: 'h', idStatus: 'verified' },
  terms: [],
  payments: [paid],
  transfers: [],
  ratings: [],
  ...fields,
});

/** Between them, these meet the guards of every row. */
const SITUATIONS = [
  {},
  { payments: [{ ...paid, status: 'failed' }] },
  { submittedAt: '2027-02-01T12:00:00Z', endDate: '2027-02-01' },
  { proposal: { proposedBy: 'tenant', changes: { endDate: null } } },
  { proposal: { proposedBy: 'host', changes: { endDate: null } } },
];

const ACTIONS = [...new Set(BOOKING_PROCESS.map(({ action }) => action))];
const PAIRS = BOOKING_STATES.flatMap((state) =>
  ['tenant', 'host', 'support', 'system'].map((who) => [state, who]),
);

test.each(PAIRS)('%s, %s: just the moves of the table can be made', (state, who) => {
  const possible = ACTIONS.filter((action) =>
    SITUATIONS.some(
      (situation) => findMove(booking({ ...situation, state }), action, who, now).move,
    ),
  );
  const listed = BOOKING_PROCESS.filter((row) => row.from.includes(state) && row.who.includes(who));
  expect(possible.sort()).toEqual(listed.map(({ action }) => action).sort());
});

test("the state changes are the specification's, and the way back that an agreed end date opens", () => {
  const edges = BOOKING_PROCESS.flatMap(({ from, to }) =>
    from.filter((state) => to && to !== state).map((state) => `${state} ${to}`),
  );
  expect([...new Set(edges)].sort()).toEqual([
    'accepted active',
    'accepted cancelled',
    'active ending',
    'ending active',
    'ending ended',
    'requested accepted',
    'requested cancelled',
    'requested declined',
    'requested expired',
  ]);
});

test.each(OPEN_STATES)('%s has a way on that needs neither side in particular', (state) => {
  const actors = BOOKING_PROCESS.filter(
    ({ from, to }) => from.includes(state) && to && to !== state,
  ).flatMap(({ who }) => who);
  expect(new Set(actors).size).toBeGreaterThan(1);
});

test('a request that expired during downtime sends no late reminder', () => {
  const request = booking({ state: 'requested', payments: [] });
  expect(nextDeadline(request, now).move.action).toBe('remind-host');
  expect(nextDeadline(request, toMs('2027-03-09')).move.action).toBe('expire');
});

test('the next step names who must act and by when', () => {
  const request = booking({ state: 'requested', payments: [] });
  expect(nextStepOf(request, 'tenant', now)).toMatchObject({
    actor: 'host',
    message: 'Waiting for the host to accept or decline by 2 Mar 2027, 13:00.',
    deadline: '2027-03-02T12:00:00.000Z',
  });
  expect(nextStepOf(request, 'host', now).message).toBe('Accept or decline by 2 Mar 2027, 13:00.');
});

test.each([
  [{ state: 'ended', actions: [] }, 'This booking has ended.'],
  [
    { state: 'active', endDate: '2027-02-28' },
    'The end date has passed, so check-out opens tomorrow.',
  ],
  [
    {
      state: 'requested',
      payments: [{ ...paid, status: 'failed' }],
      payBlocker: { message: 'Only 1 m² is free, and this needs 2 m²' },
    },
    'The card was declined, so nothing was charged. Only 1 m² is free, and this needs 2 m².',
  ],
])('the tenant is not urged to do what is early or impossible %#', (fields, message) => {
  expect(nextStepOf(booking(fields), 'tenant', now)).toMatchObject({
    actor: null,
    message,
    deadline: null,
  });
});

test('nobody rates a deleted user', () => {
  const ended = booking({ state: 'ended', host: { status: 'deleted' } });
  expect(findMove(ended, 'rate', 'tenant', now).blocker.code).toBe('rating_closed');
});

test.each([
  [{ listing: { totalAreaM2: 5, takenAreaM2: 3.5 } }, 'no_room', 'no_room'],
  [{ listing: { suspendedAt: now } }, 'listing_unavailable', 'listing_unavailable'],
  [{ tenant: { status: 'suspended' } }, 'tenant_unavailable', 'suspended'],
  [{ host: { status: 'suspended' } }, 'suspended', 'host_unavailable'],
  [{ host: { idStatus: 'failed' } }, 'id_not_verified', 'host_unavailable'],
])('%j stops both accepting and paying', (fields, toHost, toTenant) => {
  const payments = [{ ...paid, status: 'failed' }];
  const request = booking({ state: 'requested', payments, ...fields });
  expect(findMove(request, 'accept', 'host', now).blocker.code).toBe(toHost);
  expect(findMove(request, 'pay', 'tenant', now).blocker.code).toBe(toTenant);
});
