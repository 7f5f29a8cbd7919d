import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { ApiError } from '../src/api/ApiError';
import { http, renewAccessToken } from '../src/api/client';
import { queryClient } from '../src/api/queryClient';
import {
  dropMessage,
  queueMessage,
  retryMessage,
  runChatConnections,
  standInIdOf,
  watchThread,
} from '../src/services/chat';
import { messagesKey } from '../src/services/chat/history';
import { ensureUploaded } from '../src/services/media';
import { useChatOutbox } from '../src/stores/chatOutbox';
import { emptyUserStores, listUnsentWork } from '../src/stores/persistedStore';
import { installFakeSocket } from './support/fakeSocket';

jest.mock('../src/api/client', () => ({
  ...jest.requireActual('../src/api/client'),
  http: { post: jest.fn() },
  renewAccessToken: jest.fn(async () => 'fresh'),
}));
jest.mock('../src/services/media', () => ({
  ensureUploaded: jest.fn(),
  discardAttachments: jest.fn(),
}));

let server;
let stop;

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
  server = installFakeSocket();
  stop = runChatConnections();
});

afterEach(() => {
  stop();
  emptyUserStores();
  queryClient.clear();
});

const pass = (ms = 100) => jest.advanceTimersByTimeAsync(ms);
const write = (...texts) => texts.forEach((text) => queueMessage('t1', { text }));
const contents = (messages) => messages.map(({ text, mediaUrl }) => text ?? mediaUrl);
const outbox = () => useChatOutbox.getState().messages;
const openSockets = () => server.sockets.filter(({ isOpen }) => isOpen);

function answerOnce(answer) {
  const usual = server.answer;
  server.answer = (...frame) => {
    server.answer = usual;
    answer(...frame);
  };
}

test('messages written offline survive a restart and go out in order', async () => {
  onlineManager.setOnline(false);
  write('one', 'two', 'three');
  await pass();
  expect(server.sockets).toEqual([]);
  expect(listUnsentWork()).toEqual(['3 unsent messages']);

  const onDisk = await AsyncStorage.getItem('storage.chatOutbox');
  emptyUserStores();
  await AsyncStorage.setItem('storage.chatOutbox', onDisk);
  await useChatOutbox.persist.rehydrate();
  onlineManager.setOnline(true);
  await pass();

  expect(contents(server.received)).toEqual(['one', 'two', 'three']);
  expect(outbox()).toEqual([]);
  expect(openSockets()).toEqual([]);
});

test('a message is sent, the reply is lost, it is sent again, and the queue moves on', async () => {
  answerOnce(() => {});
  write('one', 'two');
  await pass(20_000);
  expect(contents(server.received)).toEqual(['one', 'one', 'two']);
  expect(contents(server.messages)).toEqual(['one', 'two']);
  expect(outbox()).toEqual([]);
});

test('the waits between tries grow, up to half a minute', async () => {
  server.isUp = false;
  write('one');
  await pass(180_000);
  const times = server.sockets.map(({ createdAt }) => createdAt);
  const waits = times.slice(1).map((time, index) => time - times[index]);
  waits.slice(1, 6).forEach((wait, index) => expect(wait).toBeGreaterThan(waits[index]));
  expect(Math.max(...waits)).toBeLessThan(30_100);

  server.isUp = true;
  await pass(31_000);
  expect(contents(server.messages)).toEqual(['one']);
});

test('a refused message is kept with its reason, and holds up no other', async () => {
  answerOnce((socket, { clientId }) => socket.deliver('error', { clientId, message: 'No' }));
  write('one', 'two');
  await pass();
  expect(outbox()).toMatchObject([{ text: 'one', problem: 'No' }]);

  retryMessage(outbox()[0].clientId);
  await pass();
  expect(contents(server.received)).toEqual(['one', 'two', 'one']);
  expect(outbox()).toEqual([]);
});

test('text waits behind a photo whose upload has to be tried again', async () => {
  ensureUploaded
    .mockRejectedValueOnce(new ApiError({ status: 503 }))
    .mockResolvedValueOnce('/media/a.jpg');
  queueMessage('t1', { attachmentId: 'a' });
  write('Here it is');
  await pass(1000);
  expect(contents(server.received)).toEqual(['/media/a.jpg', 'Here it is']);
});

test('a file cancelled while it uploads is not sent', async () => {
  ensureUploaded.mockReturnValueOnce(new Promise((done) => setTimeout(done, 500, '/media/a.mp4')));
  queueMessage('t1', { attachmentId: 'a' });
  write('Never mind');
  await pass();
  dropMessage(outbox()[0].clientId);
  await pass(1000);
  expect(contents(server.received)).toEqual(['Never mind']);
});

test('a thread first written to offline is started, and then gets its messages', async () => {
  onlineManager.setOnline(false);
  const standIn = { listingId: 'garage', tenantId: 'tess' };
  for (const text of ['one', 'two']) queueMessage(standInIdOf(standIn), { text, standIn });
  http.post
    .mockRejectedValueOnce(new ApiError({ status: 503 }))
    .mockRejectedValueOnce(new ApiError({ status: 403, message: 'Suspended' }))
    .mockResolvedValueOnce({ id: 't1' });
  onlineManager.setOnline(true);
  await pass(60_000);
  expect(outbox().map(({ problem }) => problem)).toEqual(['Suspended', 'Suspended']);

  outbox().forEach(({ clientId }) => retryMessage(clientId));
  await pass();
  expect(server.messages).toMatchObject([{ text: 'one' }, { text: 'two' }]);
  expect(server.sockets).toHaveLength(1);
  expect(outbox()).toEqual([]);
});

test('an expired token is renewed, and sending carries on', async () => {
  answerOnce((socket) => socket.close(4401));
  write('one');
  await pass(1000);
  expect(renewAccessToken).toHaveBeenCalledTimes(1);
  expect(outbox()).toEqual([]);
});

test('a suspension marks what is unsent and stops the tries, until the user asks', async () => {
  const leave = watchThread('t1');
  answerOnce((socket) => {
    socket.deliver('error', { code: 'suspended', message: 'Suspended' });
    socket.close(4403);
  });
  write('one', 'two');
  await pass(60_000);
  expect(outbox().map(({ problem }) => problem)).toEqual(['Suspended', 'Suspended']);
  expect(server.sockets).toHaveLength(1);

  retryMessage(outbox()[1].clientId);
  await pass();
  expect(outbox()).toMatchObject([{ text: 'one' }]);
  leave();
});

test('a thread on screen takes each message once, and catches up after a reconnect', async () => {
  const key = messagesKey('t1');
  queryClient.setQueryData(key, { pages: [{ items: [] }], pageParams: [null] });
  const leave = watchThread('t1');
  await pass();
  for (const id of ['2', '1', '2'])
    server.sockets[0].deliver('message.new', { id, threadId: 't1' });
  expect(queryClient.getQueryData(key).pages[0].items).toMatchObject([{ id: '2' }, { id: '1' }]);
  expect(queryClient.getQueryState(key).isInvalidated).toBe(false);

  server.sockets[0].close(1006);
  await pass(1000);
  expect(queryClient.getQueryState(key).isInvalidated).toBe(true);
  leave();
  expect(openSockets()).toEqual([]);
});
