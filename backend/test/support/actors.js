import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { bodyOf, clientFor } from './client';

export const PASSWORD = 'correct horse battery';

export const supportClient = (server) => clientFor(server, server.supportToken);

/** A client for a new user, with `.user` and `.refreshToken`. */
export async function signUp(server, { email = `${randomUUID()}@example.com` } = {}) {
  const { accessToken, refreshToken, user } = await bodyOf(
    clientFor(server).post('/auth/register', { email, password: PASSWORD }),
  );
  return { ...clientFor(server, accessToken), user, refreshToken };
}

export const updateAsSupport = (client, changes) =>
  bodyOf(
    supportClient(client.server).patch(`/support/users/${client.user.id}`, {
      agent: 'Sam',
      ...changes,
    }),
  );

/** Adds 20 unread notifications, which is a whole page of the list. */
export async function fillNotificationsPage(client) {
  for (let round = 0; round < 10; round++) {
    for (const idStatus of ['failed', 'verified']) await updateAsSupport(client, { idStatus });
  }
}

async function makeVerified(server, profile, paymentRoute, token) {
  const client = await signUp(server);
  await updateAsSupport(client, { idStatus: 'verified' });
  if (token) await bodyOf(client.post(paymentRoute, { token }));
  return { ...client, user: await bodyOf(client.patch('/me', profile)) };
}

/** A verified tenant with a saved card, or with none for `card: null`. */
export const makeTenant = (server, { card = 'sandbox_ok' } = {}) =>
  makeVerified(server, { displayName: 'Tess', roles: ['tenant'] }, '/payment-methods', card);

/** A verified host with a payout account, or with none for `payout: null`. */
export const makeHost = (server, { payout = 'sandbox_ok' } = {}) =>
  makeVerified(server, { displayName: 'Hugo', roles: ['host'] }, '/payout-account', payout);

export const makePhoto = () =>
  sharp({ create: { width: 64, height: 48, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();

export async function uploadPhoto(client) {
  const photo = await makePhoto();
  const { url } = await bodyOf(client.post('/media').attach('file', photo, 'photo.jpg'));
  return url;
}

/** An active garage in Berlin: 10 m² at €12 each. */
export async function publishListing(host, overrides = {}) {
  const draft = await bodyOf(
    host.post('/listings', {
      title: 'Dry garage',
      description: 'Level access from the street.',
      type: 'garage',
      address: 'Torstraße 1, Berlin',
      lat: 52.52,
      lon: 13.405,
      totalAreaM2: 10,
      pricePerM2Month: 1200,
      currency: 'EUR',
      facilities: ['lock', 'dry'],
      accessHours: [{ weekday: 1, from: '08:00', to: '20:00' }],
      mediaUrls: overrides.mediaUrls ?? [await uploadPhoto(host)],
      ...overrides,
    }),
  );
  return bodyOf(host.post(`/listings/${draft.id}/publish`));
}

export const moveClock = (server, instant) =>
  bodyOf(supportClient(server).post('/sandbox/clock', { now: new Date(instant).toISOString() }));
