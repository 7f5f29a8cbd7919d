import { randomUUID } from 'node:crypto';
import { makeTenant, publishListing, updateAsSupport } from '../support/actors';
import { dealIn } from '../support/bookings';
import { joinThread, startThread } from '../support/chat';
import { bodyOf } from '../support/client';
import { startServer } from '../support/server';
import { refusalOf } from '../support/suite';

let server;

beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

test('a listing and a tenant have one thread, however often it is opened', async () => {
  const { host, listing } = await startThread(server);
  const tenant = await makeTenant(server);
  const open = () => bodyOf(tenant.post('/threads', { listingId: listing.id }));
  const threads = await Promise.all([open(), open(), open()]);

  expect(new Set(threads.map(({ id }) => id)).size).toBe(1);
  expect(threads[0]).toMatchObject({
    tenantId: tenant.user.id,
    hostId: host.user.id,
    listingTitle: 'Dry garage',
    host: { displayName: 'Hugo' },
    lastMessage: null,
  });
  expect(JSON.stringify(threads[0])).not.toMatch('@example.com');
});

test('a host opens a thread only with someone who has booked', async () => {
  const { host, tenant, listing } = await dealIn(server, 'requested');
  const stranger = await makeTenant(server);
  const open = (client, tenantId) => client.post('/threads', { listingId: listing.id, tenantId });

  expect((await bodyOf(open(host, tenant.user.id))).tenantId).toBe(tenant.user.id);
  expect(await refusalOf(open(host, stranger.user.id))).toEqual([400, { tenantId: 'not_found' }]);
  expect(await refusalOf(open(stranger, tenant.user.id))).toEqual([400, { tenantId: 'not_found' }]);
  expect(await refusalOf(open(host))).toEqual([400, { listingId: 'own_listing' }]);
});

test('a paused space takes no new threads, except from its tenants', async () => {
  const { host, tenant, listing } = await dealIn(server, 'requested');
  await bodyOf(host.post(`/listings/${listing.id}/pause`));
  const stranger = await makeTenant(server);

  await tenant.post('/threads', { listingId: listing.id }).expect(201);
  for (const listingId of [listing.id, randomUUID()]) {
    const refusal = await refusalOf(stranger.post('/threads', { listingId }));
    expect(refusal).toEqual([400, { listingId: 'not_found' }]);
  }
});

test('a suspended user reads their threads but starts none', async () => {
  const { tenant, host, thread } = await startThread(server);
  const other = await publishListing(host);
  await updateAsSupport(tenant, { status: 'suspended' });

  await tenant.get(`/threads/${thread.id}/messages`).expect(200);
  const refusal = await refusalOf(tenant.post('/threads', { listingId: other.id }));
  expect(refusal).toEqual([403, 'suspended']);
});

test('a stranger sees nothing of a thread', async () => {
  const { thread } = await startThread(server);
  const stranger = await makeTenant(server);
  await stranger.get(`/threads/${thread.id}`).expect(404);
  await stranger.get(`/threads/${thread.id}/messages`).expect(404);
  expect((await bodyOf(stranger.get('/threads'))).items).toEqual([]);
});

test('threads are paged by latest activity, and history by newest message', async () => {
  const { tenant, host, thread } = await startThread(server);
  const later = await bodyOf(
    tenant.post('/threads', { listingId: (await publishListing(host)).id }),
  );
  const socket = await joinThread(tenant, thread.id);
  for (const text of ['one', 'two', 'three']) await socket.say({ text });

  const first = await bodyOf(host.get('/threads?limit=1'));
  expect(first.items).toMatchObject([{ id: thread.id, lastMessage: { text: 'three' } }]);
  const second = await bodyOf(host.get(`/threads?limit=1&cursor=${first.nextCursor}`));
  expect(second).toMatchObject({ items: [{ id: later.id }], nextCursor: null });

  const history = `/threads/${thread.id}/messages?limit=2`;
  const newest = await bodyOf(host.get(history));
  expect(newest.items).toMatchObject([{ text: 'three' }, { text: 'two' }]);
  const oldest = await bodyOf(host.get(`${history}&cursor=${newest.nextCursor}`));
  expect(oldest).toMatchObject({ items: [{ text: 'one' }], nextCursor: null });
});
