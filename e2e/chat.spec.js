import path from 'node:path';
import { dealIn } from '../backend/test/support/bookings';
import { joinThread, startThread } from '../backend/test/support/chat';
import {
  bodyOf,
  button,
  chooseFiles,
  expect,
  expectAccessible,
  field,
  firstLookAtNews,
  fillNotificationsPage,
  openTab,
  publishListing,
  reloadOffline,
  screenshot,
  setOffline,
  test,
  text,
  updateAsSupport,
} from './support';
import { openBooking } from './support/bookingSteps';

const fixture = (name) => path.join(__dirname, '../backend/test/fixtures', name);
const messages = (page) => page.getByRole('log', { name: 'Messages' });
const attach = (page, file) => chooseFiles(button(page, 'Send a photo or video'), file);

async function startChat(server) {
  const chat = await startThread(server);
  const socket = await joinThread(chat.tenant, chat.thread.id);
  await socket.say({ text: 'Hello! Would a sofa and two bicycles fit?' });
  socket.socket.close();
  const history = async () =>
    (await bodyOf(chat.host.get(`/threads/${chat.thread.id}/messages`))).items.reverse();
  return { ...chat, history };
}

async function enterConversation(page) {
  await openTab(page, 'Chat');
  await page.getByRole('button', { name: /(Hugo|Tess).*Dry garage/ }).click();
  await expect(messages(page)).toBeVisible();
  return page;
}

async function goOfflineInConversation(page) {
  await enterConversation(page);
  await setOffline(page, true);
  await expect(text(page, "You're offline")).toBeVisible();
  return page;
}

async function write(page, words) {
  await field(page, 'Write a message').fill(words);
  await button(page, 'Send').click();
}

test('Acceptance check 10: Chat video limit', async ({ server, openApp }) => {
  const { tenant, history } = await startChat(server);
  const page = await enterConversation(await openApp(tenant));

  await attach(page, fixture('90-seconds.webm'));
  const limit = 'A video can be up to 60 seconds long. This one is 90 seconds';
  await expect(page.getByRole('alert').filter({ hasText: limit })).toBeVisible();
  await screenshot(page, 'chat-video-limit');
  await expect(button(page, 'Video from you')).toBeHidden();
  expect(await history()).toHaveLength(1);
});

test('an unread conversation is marked until it is opened', async ({ server, openApp }) => {
  const { host } = await startChat(server);
  await fillNotificationsPage(host);
  const page = await openApp(host);
  await openTab(page, 'Chat, 1 waiting');
  await expect(text(page, /^New$/)).toBeVisible();
  await enterConversation(page);
  await expect(page.locator('[aria-label="Chat, 1 waiting"]')).toHaveCount(0);
  await button(page, 'Back').click();
  await expect(text(page, /^New$/)).toBeHidden();
});

test('text, a photo and a video reach the other side', async ({ server, openApp }) => {
  const { tenant, host } = await startChat(server);
  const mine = await enterConversation(await openApp(tenant));
  const theirs = await enterConversation(await openApp(host, { theme: 'light' }));

  await write(theirs, 'Yes, <b>easily</b>. Can you send a picture?');
  await expect(text(messages(mine), 'Yes, <b>easily</b>.')).toBeVisible();
  await attach(mine);
  await expect(button(theirs, 'Photo from Tess')).toBeVisible();
  await attach(mine, fixture('with-location.webm'));
  await expect(button(theirs, 'Video from Tess')).toBeVisible();
  for (const [theme, page] of Object.entries({ dark: mine, light: theirs })) {
    await screenshot(page, `conversation-${theme}`);
    await expectAccessible(page);
  }

  await button(theirs, 'Video from Tess').click();
  await expect
    .poll(() => theirs.locator('video').evaluate((video) => video.duration))
    .toBeCloseTo(2, 0);
  await button(theirs, 'Close').click();
  for (const [theme, page] of Object.entries({ dark: mine, light: theirs })) {
    await button(page, 'Back').click();
    await expect(text(page, /^(You: )?Video$/)).toBeVisible();
    await screenshot(page, `chat-list-${theme}`);
    await expectAccessible(page);
  }
});

test('after a reconnect, queued messages go and missed ones come', async ({ server, openApp }) => {
  const { tenant, host, thread, history } = await startChat(server);
  const page = await goOfflineInConversation(await openApp(tenant));
  await write(page, 'First');
  await write(page, 'Second');
  await expect(text(page, 'Sends when you reconnect')).toHaveCount(2);
  await screenshot(page, 'conversation-offline');
  await (await joinThread(host, thread.id)).say({ text: 'While you were away' });

  await setOffline(page, false);
  await expect(text(messages(page), 'While you were away')).toBeVisible();
  await expect
    .poll(async () => (await history()).slice(1).map((message) => message.text))
    .toEqual(['While you were away', 'First', 'Second']);
  await expect(text(messages(page), 'Second')).toHaveCount(1);
});

test('sending a queued message leaves an unseen reply unread', async ({ server, openApp }) => {
  const { tenant, host, thread, history } = await startChat(server);
  const page = await goOfflineInConversation(await openApp(tenant));
  await write(page, 'I am at the door');
  await button(page, 'Back').click();
  await (await joinThread(host, thread.id)).say({ text: 'The gate code changed' });

  await setOffline(page, false);
  await expect.poll(history).toHaveLength(3);
  expect((await bodyOf(tenant.get('/notifications/unread'))).threadIds).toEqual([thread.id]);
  await expect(text(page, /^New$/)).toBeVisible();
});

test('a conversation read on another device loses its mark', async ({ server, openApp }) => {
  const { host, thread } = await startChat(server);
  const page = await openApp(host);
  await openTab(page, 'Chat, 1 waiting');
  await openTab(page, 'Earnings');
  await joinThread(host, thread.id);
  await openTab(page, 'Chat');
  await expect(page.locator('[aria-label="Chat, 1 waiting"]')).toHaveCount(0);
});

test('an unsent message and a draft survive a restart', async ({ server, openApp }) => {
  const { tenant, history } = await startChat(server);
  const page = await goOfflineInConversation(await openApp(tenant));
  await write(page, 'From the cellar');
  await field(page, 'Write a message').fill('Half a thought');

  await reloadOffline(page);
  await enterConversation(page);
  await expect(text(messages(page), 'From the cellar')).toBeVisible();
  await expect(field(page, 'Write a message')).toHaveValue('Half a thought');

  // Chromium opens no local socket from a page that the test served, so load the real one.
  await page.unrouteAll();
  await setOffline(page, false);
  await page.reload();
  await expect.poll(history).toMatchObject([{}, { text: 'From the cellar' }]);
});

test("a booking's chat is first written to offline, and lets other chats alert", async ({
  server,
  openApp,
}) => {
  const deal = await dealIn(server, 'accepted');
  const { tenant, host } = deal;
  const page = await openBooking(openApp, deal, 'tenant');
  await setOffline(page, true);
  await button(page, 'Message').click();
  await expect(text(page, 'You can still write')).toBeVisible();
  await write(page, 'Wrong door');
  await button(page, 'Cancel').click();
  await write(page, 'I am at the gate');
  await field(page, 'Write a message').fill('And');
  await screenshot(page, 'conversation-unstarted');

  await setOffline(page, false);
  const threads = async () => (await bodyOf(host.get('/threads'))).items;
  await expect.poll(threads).toMatchObject([{ lastMessage: { text: 'I am at the gate' } }]);
  const [{ id }] = await threads();
  expect((await bodyOf(host.get(`/threads/${id}/messages`))).items).toHaveLength(1);
  await expect(text(messages(page), 'I am at the gate')).toBeVisible();
  await expect(field(page, 'Write a message')).toHaveValue('And');

  await firstLookAtNews(page);
  const attic = await publishListing(host, { title: 'Attic' });
  const other = await bodyOf(tenant.post('/threads', { listingId: attic.id }));
  await (await joinThread(host, other.id)).say({ text: 'The attic is free too' });
  await expect(text(page, 'New message')).toBeVisible();
});

test('scrolling up loads older messages', async ({ server, openApp }) => {
  const { tenant, host, thread } = await startChat(server);
  const socket = await joinThread(host, thread.id);
  for (let count = 1; count <= 60; count += 1) await socket.say({ text: `Message ${count}` });
  const page = await enterConversation(await openApp(tenant));
  await expect(text(messages(page), 'Message 60')).toBeInViewport();

  await messages(page).hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(text(messages(page), 'Would a sofa')).toBeInViewport({ timeout: 300 });
  }).toPass({ timeout: 30_000 });
});

test('a suspension takes the message box away at once', async ({ server, openApp }) => {
  const { tenant, history } = await startChat(server);
  const page = await enterConversation(await openApp(tenant));
  await write(page, 'Before');
  await expect.poll(history).toHaveLength(2);

  await updateAsSupport(tenant, { status: 'suspended' });
  await expect(text(page, "You can't send messages")).toBeVisible();
  await expect(field(page, 'Write a message')).toBeHidden();
});
