// Samples for the routes that change a booking or a claim. See samples.js.
import { skipDays } from '../../support/bookings';
import { bodyOf } from '../../support/client';
import { propose } from '../../support/proposals';
import { ITEM } from './world';

const SUPPORT_NOTE = { agent: 'Sam', note: 'No answer' };

/** `prepare(deal, world)` takes a new booking on from `state`, and returns the body if any. */
const onBooking = (role, state, prepare) => async (world) => {
  const deal = await world.deal(state);
  return { as: world[role], params: { id: deal.id }, body: await prepare?.(deal, world) };
};

const onProposal = (role) => async (world) => {
  const deal = await world.deal('active');
  const { id: proposalId } = await propose(deal, 'tenant', { areaM2: 3 });
  return { as: world[role], params: { id: deal.id, proposalId } };
};

const onCheckEvent = (role) => async (world) => {
  const { id, checkEvents } = await world.running.get();
  return { as: world[role], params: { id, eventId: checkEvents[0].id } };
};

const newRequest = async ({ tenant, running }) => ({
  as: tenant,
  body: await running.requestBody({ endDate: await running.dateAhead(60) }),
});

export const SUPPORT_BOOKING_SAMPLES = {
  'POST /support/bookings/{id}/close': onBooking('support', 'ending', async ({ server }) => {
    await skipDays(server, 29);
    return SUPPORT_NOTE;
  }),
  'POST /support/bookings/{id}/confirm': onBooking('support', 'accepted', async (deal) => {
    await deal.submit('in');
    await skipDays(deal.server, 3);
    return SUPPORT_NOTE;
  }),
};

export const BOOKING_SAMPLES = {
  'GET /support/queue': ({ support }) => ({ as: support }),
  'GET /support/bookings': ({ support }) => ({ as: support }),
  'GET /support/bookings/{id}': onCheckEvent('support'),
  'GET /support/bookings/{id}/check-events/{eventId}': onCheckEvent('support'),
  'POST /support/bookings/{id}/cancel': onBooking('support', 'accepted', () => SUPPORT_NOTE),
  'GET /bookings/{id}/check-events/{eventId}': onCheckEvent('tenant'),
  'POST /bookings/{id}/proposals': async ({ tenant, running }) => ({
    as: tenant,
    params: { id: running.id },
    body: { visitAt: `${await running.dateAhead(2)}T10:00:00Z`, note: 'With a van' },
  }),
  'POST /bookings/{id}/proposals/{proposalId}/accept': onProposal('host'),
  'POST /bookings/{id}/proposals/{proposalId}/decline': onProposal('host'),
  'POST /bookings/{id}/proposals/{proposalId}/withdraw': onProposal('tenant'),
  'GET /receipts': ({ tenant }) => ({ as: tenant, query: { kind: 'claim', key: 'unknown' } }),
  'POST /bookings/quote': newRequest,
  'POST /bookings': newRequest,
  'PATCH /bookings/{id}': onBooking('tenant', 'accepted', () => ({ declaredValue: 1000 })),
  'POST /bookings/{id}/accept': onBooking('host', 'requested'),
  'POST /bookings/{id}/decline': onBooking('host', 'requested'),
  'POST /bookings/{id}/cancel': onBooking('tenant', 'accepted'),
  'POST /bookings/{id}/pay': onBooking('tenant', 'requested', async (deal) => {
    await bodyOf(deal.tenant.post('/payment-methods', { token: 'sandbox_declined' }));
    await deal.act('host', 'accept');
    await bodyOf(deal.tenant.post('/payment-methods', { token: 'sandbox_ok' }));
  }),
  'POST /bookings/{id}/check-in': onBooking('tenant', 'accepted', async (deal) => ({
    items: [{ id: (await deal.addItem(ITEM)).id, photoUrls: deal.tenant.photoUrls }],
  })),
  'POST /bookings/{id}/send-back': onBooking('host', 'accepted', async (deal) => {
    await deal.addItem(ITEM);
    await deal.submit('in');
    return { note: 'Too dark' };
  }),
  'POST /bookings/{id}/notice': onBooking('tenant', 'active', async (deal) => ({
    endDate: await deal.dateAhead(20),
  })),
  'POST /bookings/{id}/check-out': onBooking('host', 'ending', async (deal) => {
    await deal.submit('out');
    return { photoUrls: deal.host.photoUrls };
  }),
  'POST /bookings/{id}/ratings': onBooking('tenant', 'ended', () => ({ stars: 5 })),
};
