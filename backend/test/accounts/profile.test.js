import { randomUUID } from 'node:crypto';
import { makeTenant, signUp, supportClient, updateAsSupport, uploadPhoto } from '../support/actors';
import { bodyOf } from '../support/client';
import { startServer } from '../support/server';

let server;

beforeAll(async () => (server = await startServer()));
afterAll(() => server.stop());

describe('/me', () => {
  test('changes only the fields that are sent', async () => {
    const client = await signUp(server);
    await client.patch('/me', { displayName: '  Zoë 李 ', roles: ['host', 'host'] }).expect(200);
    await Promise.all([
      client.patch('/me', { notificationSettings: { messages: false } }).expect(200),
      client.patch('/me', { notificationSettings: { payments: false } }).expect(200),
    ]);
    expect(await bodyOf(client.patch('/me', {}))).toMatchObject({
      displayName: 'Zoë 李',
      roles: ['host'],
      notificationSettings: { bookings: true, payments: false, insurance: true, messages: false },
    });
  });

  test('refuses bad values and fields that are not for the user to write', async () => {
    const client = await signUp(server);
    const changes = { displayName: null, roles: [], idStatus: 'verified', payoutReady: true };
    const { body } = await client.patch('/me', changes).expect(400);
    expect(Object.keys(body.fields).sort()).toEqual(Object.keys(changes).sort());
    await client.get('/me').expect(200, client.user);
  });

  test("takes the user's own photo, or none", async () => {
    const [client, stranger] = await Promise.all([signUp(server), signUp(server)]);
    const photoUrl = await uploadPhoto(client);
    expect((await stranger.patch('/me', { photoUrl })).body.fields).toHaveProperty('photoUrl');
    expect(await bodyOf(client.patch('/me', { photoUrl }))).toMatchObject({ photoUrl });
    expect(await bodyOf(client.patch('/me', { photoUrl: null }))).toMatchObject({ photoUrl: null });
  });

  test('says whether a card is saved', async () => {
    expect((await makeTenant(server, { card: null })).user.hasCard).toBe(false);
    expect((await makeTenant(server)).user.hasCard).toBe(true);
  });
});

describe('notifications', () => {
  test('are listed newest first, in pages, until read, to their owner only', async () => {
    const [client, stranger] = await Promise.all([signUp(server), signUp(server)]);
    for (const idStatus of ['failed', 'verified', 'verified']) {
      await updateAsSupport(client, { idStatus });
    }
    await stranger.get('/notifications').expect(200, { items: [], nextCursor: null });
    await stranger.post('/notifications/read').expect(200, { count: 0 });

    const { items, nextCursor } = await bodyOf(client.get('/notifications?limit=1'));
    expect(items).toMatchObject([
      { type: 'id_verified', topic: 'account', title: 'Your ID is verified', readAt: null },
    ]);
    await client.post('/notifications/read').expect(200, { count: 2 });
    expect(await bodyOf(client.get(`/notifications?limit=1&cursor=${nextCursor}`))).toMatchObject({
      items: [{ type: 'id_failed', readAt: expect.any(String) }],
      nextCursor: null,
    });
  });

  test('a device can be registered again, also by its next user', async () => {
    const [first, next] = await Promise.all([signUp(server), signUp(server)]);
    const device = { token: 'device-1', platform: 'ios' };
    for (const client of [first, first, next]) {
      await client.post('/devices', device).expect(201, device);
    }
  });
});

describe('support', () => {
  test('finds a user by email as typed', async () => {
    const { user } = await signUp(server, { email: 'findme@example.com' });
    const found = await bodyOf(
      supportClient(server).get('/support/users?email=FindMe@example.com'),
    );
    expect(found.items).toMatchObject([{ id: user.id }]);
  });

  test('must name the agent and a change, of an account that exists', async () => {
    const client = await signUp(server);
    const decide = (id, body) => supportClient(server).patch(`/support/users/${id}`, body);
    const { body } = await decide(client.user.id, { status: 'deleted' }).expect(400);
    expect(Object.keys(body.fields)).toEqual(['agent', 'status']);
    await decide(client.user.id, { agent: 'Sam' }).expect(400);
    await decide(randomUUID(), { agent: 'Sam', status: 'active' }).expect(404);

    await client.delete('/me').expect(200);
    await decide(client.user.id, { agent: 'Sam', status: 'active' }).expect(409);
  });
});
