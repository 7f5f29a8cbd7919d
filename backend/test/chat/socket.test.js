import { CHAT_LIMITS } from '@storage/rules';
import { fillNotificationsPage, makeTenant, updateAsSupport, uploadPhoto } from '../support/actors';
import { joinThread, openSocket, startThread } from '../support/chat';
import { bodyOf } from '../support/client';
import { startServer } from '../support/server';

let server;
let tenant;
let host;
let thread;
let silent;

beforeAll(async () => {
  server = await startServer();
  // Its time runs out during the other tests.
  silent = await openSocket(server, (await startThread(server)).thread.id);
});
beforeEach(async () => {
  ({ tenant, host, thread } = await startThread(server));
});
afterAll(() => server.stop());

const history = async () =>
  (await bodyOf(host.get(`/threads/${thread.id}/messages?limit=100`))).items.reverse();

test('text and media reach the other side', async () => {
  const [mine, theirs] = [await joinThread(tenant, thread.id), await joinThread(host, thread.id)];
  const text = '😀'.repeat(CHAT_LIMITS.textCharacters);
  const mediaUrl = await uploadPhoto(tenant);

  const sent = await mine.say({ clientId: 'a', text });
  expect(sent).toMatchObject({ clientId: 'a', text, senderId: tenant.user.id, mediaUrl: null });
  expect(await theirs.next('message.new')).toEqual(sent);
  await mine.say({ mediaUrl });
  expect(await theirs.next('message.new')).toMatchObject({ mediaUrl, text: null });
});

test('frames sent without waiting, right behind the token, keep their order', async () => {
  const socket = await openSocket(server, thread.id);
  const texts = Array.from({ length: 40 }, (_, index) => `Message ${index}`);
  socket.emit('auth', { token: tenant.token });
  texts.forEach((text) => socket.emit('message.send', { clientId: text, text }));

  for (const text of texts) expect((await socket.next('message.ack')).text).toBe(text);
  for (const text of texts) expect((await socket.next('message.new')).text).toBe(text);
  expect((await history()).map(({ text }) => text)).toEqual(texts);
});

test('a message is sent, the reply is lost, it is sent again: it exists once', async () => {
  const sockets = [await joinThread(tenant, thread.id), await joinThread(tenant, thread.id)];
  const theirs = await joinThread(host, thread.id);
  const acks = await Promise.all(sockets.map((each) => each.say({ clientId: 'a', text: 'Hi' })));
  expect(acks[1]).toEqual(acks[0]);

  await theirs.say({ clientId: 'a', text: 'Hello' });
  expect((await theirs.next('message.new')).text).toBe('Hi');
  expect((await theirs.next('message.new')).text).toBe('Hello');
  expect(await history()).toHaveLength(2);
});

test('a bad message is refused by field, and the socket carries on', async () => {
  const socket = await joinThread(tenant, thread.id);
  const refusals = [
    [{}, { text: { code: 'required' } }],
    [{ text: 'a\0b' }, { text: { code: 'invalid' } }],
    [{ text: 'x'.repeat(2001) }, { text: { code: 'too_long' } }],
    [{ mediaUrl: await uploadPhoto(host) }, { mediaUrl: { code: 'not_uploaded' } }],
    [{ text: 'Hi', senderId: host.user.id }, { senderId: { code: 'unknown_field' } }],
  ];
  for (const [message, fields] of refusals) {
    expect(await socket.say({ clientId: 'a', ...message })).toMatchObject({
      clientId: 'a',
      fields,
    });
  }
  for (const frame of ['{', 'null', '{"event":"typing"}']) {
    socket.socket.send(frame);
    expect((await socket.next('error')).code).toBe('unknown_event');
  }
  expect((await socket.say({ text: 'Hi' })).text).toBe('Hi');
  expect(await history()).toHaveLength(1);
});

test('only the two sides get in, and only with a token first', async () => {
  const stranger = await makeTenant(server);
  const attempts = [
    [thread.id, 'auth', { token: 'wrong' }, 4401],
    [thread.id, 'auth', null, 4401],
    [thread.id, 'message.send', { clientId: 'a', text: 'Hi', token: tenant.token }, 4401],
    [thread.id, 'auth', { token: stranger.token }, 4404],
    ['nonsense', 'auth', { token: tenant.token }, 4404],
  ];
  for (const [threadId, event, data, code] of attempts) {
    const socket = await openSocket(server, threadId);
    socket.emit(event, data);
    expect(await socket.closed).toBe(code);
  }
});

test('a frame over the size limit closes the socket', async () => {
  const socket = await joinThread(tenant, thread.id);
  socket.emit('message.send', { clientId: 'a', text: 'x'.repeat(CHAT_LIMITS.frameBytes) });
  expect(await socket.closed).toBe(1009);
});

test("a socket beyond a user's limit is closed", async () => {
  const joins = Array.from({ length: CHAT_LIMITS.socketsPerUser }, () =>
    joinThread(tenant, thread.id),
  );
  await Promise.all(joins);
  const extra = await openSocket(server, thread.id);
  extra.emit('auth', { token: tenant.token });
  expect(await extra.closed).toBe(4429);
});

test('many messages make one notification, and none stays unread while reading', async () => {
  const unread = async () =>
    (await bodyOf(host.get('/notifications'))).items.filter((it) => it.threadId && !it.readAt);
  const mine = await joinThread(tenant, thread.id);
  for (const text of ['one', 'two', 'three']) await mine.say({ text });
  expect(await unread()).toMatchObject([{ type: 'message_received', threadId: thread.id }]);

  const theirs = await joinThread(host, thread.id);
  expect(await unread()).toEqual([]);
  const { id } = await mine.say({ text: 'four' });
  while ((await theirs.next('message.new')).id !== id);
  expect(await unread()).toEqual([]);
});

test('an unread conversation counts behind a page of newer notifications', async () => {
  await host.post('/notifications/read').expect(200);
  await (await joinThread(tenant, thread.id)).say({ text: 'Hello' });
  await fillNotificationsPage(host);
  await host.get('/notifications/unread').expect(200, { count: 21, threadIds: [thread.id] });

  await host.post('/notifications/read').expect(200);
  await host.get('/notifications/unread').expect(200, { count: 1, threadIds: [thread.id] });
  expect((await bodyOf(tenant.get('/notifications/unread'))).threadIds).toEqual([]);

  await joinThread(host, thread.id);
  await host.get('/notifications/unread').expect(200, { count: 0, threadIds: [] });
});

test('a socket that only sends leaves earlier and new messages unread', async () => {
  const unreadThreads = async () => (await bodyOf(host.get('/notifications/unread'))).threadIds;
  const writer = await joinThread(tenant, thread.id);
  await writer.say({ text: 'Before' });
  await writer.next('message.new');
  const sender = await openSocket(server, thread.id);
  sender.emit('auth', { token: host.token, sendOnly: true });
  await sender.next('ready');
  expect(await unreadThreads()).toEqual([thread.id]);

  await writer.say({ text: 'During' });
  await sender.next('message.new');
  expect(await unreadThreads()).toEqual([thread.id]);
});

test('one notification is marked as read by its id, and only by its owner', async () => {
  await (await joinThread(tenant, thread.id)).say({ text: 'Hello' });
  const [{ id }] = (await bodyOf(host.get('/notifications'))).items;
  const { count } = await bodyOf(host.get('/notifications/unread'));
  await tenant.post('/notifications/read', { id }).expect(200, { count: 0 });
  await host.post('/notifications/read', { id }).expect(200, { count: 1 });
  await host.get('/notifications/unread').expect(200, { count: count - 1, threadIds: [] });
});

test('a suspension is told to open sockets and closes them', async () => {
  const socket = await joinThread(tenant, thread.id);
  await updateAsSupport(tenant, { status: 'suspended' });
  expect((await socket.next('error')).code).toBe('suspended');
  expect(await socket.closed).toBe(4403);

  const again = await openSocket(server, thread.id);
  again.emit('auth', { token: tenant.token });
  again.emit('message.send', { clientId: 'a', text: 'Hi' });
  expect(await again.closed).toBe(4403);
  expect(await history()).toEqual([]);
});

test('a suspended user clears an unread thread by opening it', async () => {
  await updateAsSupport(tenant, { status: 'suspended' });
  await (await joinThread(host, thread.id)).say({ text: 'Are you there?' });
  const unreadIds = async () => (await bodyOf(tenant.get('/notifications/unread'))).threadIds;
  expect(await unreadIds()).toEqual([thread.id]);

  const socket = await openSocket(server, thread.id);
  socket.emit('auth', { token: tenant.token });
  expect(await socket.closed).toBe(4403);
  expect(await unreadIds()).toEqual([]);
});

test('deleting an account closes its sockets, and the other side is told on sending', async () => {
  const [mine, theirs] = [await joinThread(tenant, thread.id), await joinThread(host, thread.id)];
  await bodyOf(tenant.delete('/me'));
  expect(await mine.closed).toBe(4401);
  expect((await theirs.say({ text: 'Hello?' })).code).toBe('recipient_gone');
});

test('a socket that sends no token is closed', async () => {
  expect(await silent.closed).toBe(4401);
});
