// For each route, how to make a request that succeeds: real ids, in the state that it needs.
// A sample is { as, params, query, headers, body, file }. `as` is its rightful caller.
import { randomUUID } from 'node:crypto';
import { HOUR_MS, toIso } from '@storage/rules';
import { makePhoto, PASSWORD } from '../../support/actors';
import { serverNow } from '../../support/bookings';
import { bodyOf } from '../../support/client';
import { ACCOUNT_SAMPLES, withNewPeople } from './account-samples';
import { BOOKING_SAMPLES, SUPPORT_BOOKING_SAMPLES } from './booking-samples';
import { CLAIM_SAMPLES } from './claim-samples';
import { MONEY_SAMPLES, SUPPORT_MONEY_SAMPLES } from './money-samples';
import { ITEM, PLACE } from './world';

const PAGE = { limit: 100 };
const agent = 'Sam';

const by = (role, request) => (world) => ({ as: world[role], ...request });
const about = (role, thing, request) => (world) => ({
  as: world[role],
  params: { id: world[thing].id },
  ...request,
});
const onNewListing = (role, body) => async (world) => ({
  as: world[role],
  params: { id: (await world.newListing()).id },
  body,
});
const fromNewUser = (makeBody) => async (world) => ({
  as: world.tenant,
  body: makeBody(await world.newUser()),
});

async function idCheckLink(world) {
  const owner = await world.newUser();
  const { url } = await bodyOf(owner.post('/verification/start'));
  return { as: world.tenant, owner, params: { token: url.split('/').pop(), result: 'pass' } };
}

async function onNewItem(world) {
  const { id, updatedAt } = await world.running.addItem(ITEM);
  return { as: world.tenant, params: { id }, updatedAt };
}

const LISTING = {
  ...PLACE,
  title: 'Loft',
  type: 'other',
  totalAreaM2: 8,
  pricePerM2Month: 900,
  currency: 'EUR',
  accessHours: [{ weekday: 1, from: '08:00', to: '20:00' }],
};

// prettier-ignore
export const SAMPLES = {
  // First, because they move the clock, which takes longer the more bookings there are.
  ...SUPPORT_BOOKING_SAMPLES,
  ...SUPPORT_MONEY_SAMPLES,
  'POST /sandbox/clock': async (world) => ({ as: world.support, body: { now: toIso((await serverNow(world.server)) + HOUR_MS) } }),
  'GET /sandbox/ledger': by('support', { query: PAGE }),
  'GET /support/audit': by('support'),
  'GET /support/users': by('support', { query: PAGE }),
  'PATCH /support/users/{id}': async (world) => ({ as: world.support, params: { id: (await world.newUser()).user.id }, body: { agent, status: 'suspended' } }),
  'GET /support/users/{id}/document': async (world) => {
    const { owner, params } = await idCheckLink(world);
    await bodyOf(world.nobody.post(`/verification/${params.token}`).attach('file', await makePhoto(), 'id.jpg'));
    return { as: world.support, params: { id: owner.user.id } };
  },
  'GET /support/listings': by('support', { query: PAGE }),
  'POST /support/listings/{id}/suspend': onNewListing('support', { agent }),

  'GET /health': by('tenant'),
  'GET /config': by('tenant'),
  'POST /auth/register': (world) => ({ as: world.tenant, body: { email: `${randomUUID()}@example.com`, password: PASSWORD } }),
  'POST /auth/login': fromNewUser(({ user }) => ({ email: user.email, password: PASSWORD })),
  'POST /auth/social': async ({ tenant, oidc }) => ({ as: tenant, body: { provider: oidc.setting.id, idToken: await oidc.idToken() } }),
  'POST /auth/refresh': fromNewUser(({ refreshToken }) => ({ refreshToken })),
  'POST /auth/logout': fromNewUser(({ refreshToken }) => ({ refreshToken })),
  ...ACCOUNT_SAMPLES,
  'POST /verification/start': withNewPeople,
  'GET /verification/{token}': idCheckLink,
  'POST /verification/{token}': async (world) => ({ ...(await idCheckLink(world)), file: await makePhoto() }),
  'POST /verification/{token}/{result}': idCheckLink,

  'GET /me': by('tenant'),
  'PATCH /me': by('tenant', { body: { displayName: 'Tess' } }),
  'DELETE /me': withNewPeople,
  'GET /users/{id}/ratings': ({ tenant, host }) => ({ as: tenant, params: { id: host.user.id } }),
  'GET /notifications': by('tenant', { query: PAGE }),
  'GET /notifications/unread': by('tenant'),
  'POST /notifications/read': by('tenant'),
  'POST /devices': by('tenant', { body: { token: 'phone' } }),
  'POST /media': async ({ tenant }) => ({ as: tenant, file: await makePhoto() }),
  'GET /media/{name}': ({ tenant, claim }) => ({ as: tenant, params: { name: claim.photoUrls[0].split('/').pop() } }),

  ...MONEY_SAMPLES,

  'GET /geocode': by('tenant', { query: { q: 'Berlin' } }),
  'GET /geocode/network': by('tenant', { headers: { 'X-Forwarded-For': '81.2.69.142' } }),
  'GET /listings': by('tenant', { query: { lat: 52.5, lon: 13.4, ...PAGE } }),
  'GET /listings/mine': async ({ host }) => {
    await bodyOf(host.post('/listings', {}));
    return { as: host, query: PAGE };
  },
  'POST /listings': by('host', { body: { ...LISTING, address: 'Another Street 1', lat: 52.4, lon: 13.3 } }),
  'GET /listings/{id}': about('host', 'listing'),
  'PATCH /listings/{id}': onNewListing('host', LISTING),
  'DELETE /listings/{id}': onNewListing('host'),
  'POST /listings/{id}/pause': onNewListing('host'),
  'POST /listings/{id}/publish': async (world) => {
    const sample = await onNewListing('host')(world);
    await bodyOf(world.host.post(`/listings/${sample.params.id}/pause`));
    return sample;
  },

  'GET /items': by('tenant', { query: PAGE }),
  'GET /items/counts': by('tenant'),
  'GET /bookings/{id}/items': about('tenant', 'running', { query: PAGE }),
  'GET /bookings/{id}/items/revision': about('tenant', 'running'),
  'PUT /items/{id}': async (world) => {
    const { updatedAt, ...sample } = await onNewItem(world);
    return { ...sample, body: { ...ITEM, bookingId: world.running.id, updatedAt: toIso((await serverNow(world.server)) + 1) } };
  },
  'PATCH /items/{id}': async (world) => {
    const { updatedAt, ...sample } = await onNewItem(world);
    return { ...sample, body: { quantity: 2, updatedAt } };
  },
  'DELETE /items/{id}': async (world) => {
    const { updatedAt, ...sample } = await onNewItem(world);
    return { ...sample, query: { updatedAt } };
  },

  'POST /threads': async (world) => ({ as: world.tenant, body: { listingId: (await world.newListing()).id } }),
  'GET /threads': by('tenant', { query: PAGE }),
  'GET /threads/{id}': about('tenant', 'thread'),
  'GET /threads/{id}/messages': about('tenant', 'thread', { query: PAGE }),

  'GET /bookings': by('tenant', { query: PAGE }),
  'GET /bookings/{id}': about('tenant', 'running'),
  ...BOOKING_SAMPLES,
  ...CLAIM_SAMPLES,
};
