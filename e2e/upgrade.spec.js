import { startServer } from '../backend/test/support/server';
import { bodyOf, button, expect, field, openTab, setOffline, test, text } from './support';
import { bookingCard, group } from './support/bookingSteps';
import { fileClaim, openClaims } from './support/claimSteps';
import { upgradeOffline, writeReleasedServer } from './support/firstRelease';
import { WEB_DIR } from './support/webBuild';

let server;

test.beforeAll(async () => {
  const DATA_DIR = test.info().outputPath('data');
  await writeReleasedServer(DATA_DIR);
  server = await startServer({ env: { DATA_DIR, WEB_DIR, DATABASE_URL: undefined } });
});
test.afterAll(() => server.stop());

const press = (page, name) =>
  page.getByRole('button', { name }).filter({ visible: true }).last().click();
const listOf = async (client, route) => (await bodyOf(client.get(route))).items;

test("a tenant's queues are sent and their drafts open after an upgrade", async ({ openApp }) => {
  const { page, client } = await upgradeOffline(openApp, server, 'tenant');

  await press(page, /^Spare room/);
  await press(page, 'Request storage');
  await expect(field(page, 'Area')).toHaveValue('3.5');
  await expect(field(page, 'Declared value')).toHaveValue('900');
  await page.reload();
  await openClaims(page);
  await press(page, 'Mice got into the boxes.');
  await expect(text(page, 'Mice got into the boxes.')).toBeVisible();
  await page.reload();
  await openTab(page, 'Chat');
  await press(page, /Hugo.*Brick cellar/);
  await expect(field(page, 'Write a message')).toHaveValue('And one more thing');
  await expect(text(page, 'Sends when you reconnect')).toHaveCount(2);

  // Chromium opens no local socket from a page that the test served, so load the real one.
  await page.unrouteAll();
  await setOffline(page, false);
  await page.reload();
  const [thread] = await listOf(client, '/threads');
  const messages = async () =>
    (await listOf(client, `/threads/${thread.id}/messages`)).map(({ text }) => text ?? 'A photo');
  await expect.poll(messages).toEqual(['A photo', 'I am at the door', 'Hello!']);
  const cellar = (await listOf(client, '/bookings')).find(({ state }) => state === 'accepted');
  const items = async () =>
    (await listOf(client, `/bookings/${cellar.id}/items`))
      .map(({ name, photoUrls }) => `${name}: ${photoUrls.length}`)
      .sort();
  await expect.poll(items).toEqual(['Oak desk: 0', 'Skis: 1', 'Sofa: 0']);

  async function open(title, action) {
    await page.reload();
    await openTab(page, 'Bookings');
    await bookingCard(page, title).getByRole('button').first().click();
    await press(page, new RegExp(`^${action}`));
  }
  await open('Brick cellar', 'Check in');
  await expect(text(page, /Lamp.* saved/)).toBeVisible();
  await expect(group(page, 'Sofa').locator('img')).toHaveJSProperty('naturalWidth', 64);
  await expect(field(page, 'Note for the host')).toHaveValue('By the back wall');
  await open('Garden shed', 'Check out');
  await expect(field(page, 'What happened to Bicycle?')).toHaveValue('Not on its hook');
  await expect(field(page, 'Note for the host')).toHaveValue('Key is under the mat');
  await open('Old barn', 'Rate');
  await expect(field(page, 'Comment')).toHaveValue('Dry and friendly');
  await expect(page.getByRole('radio', { name: /^4/ })).toBeChecked();

  await page.reload();
  await openClaims(page);
  await expect(page.getByRole('button', { name: /^Claim CL-/ })).toHaveCount(2);
  await expect(text(page, 'Sent, with no answer yet')).toBeHidden();
  await press(page, /^Claim CL-.*€200/);
  await press(page, 'Add evidence');
  await expect(field(page, 'Note')).toHaveValue('The repair quote came today');
  await expect(button(page, 'Remove photo 1')).toBeVisible();
  await page.reload();
  await openClaims(page);
  await press(page, 'Mice got into the boxes.');
  await fileClaim(page);
  const claims = (await listOf(client, '/claims')).sort((a, b) => a.amount - b.amount);
  expect(claims).toMatchObject([
    { amount: 15_000 },
    { amount: 20_000 },
    { amount: 42_000, itemIds: [expect.any(String)], photoUrls: [expect.any(String)] },
  ]);
});

test("a host's drafts open, and their unanswered listing exists once", async ({ openApp }) => {
  const { page, client } = await upgradeOffline(openApp, server, 'host');
  await expect(group(page, 'Unfinished listing')).toContainText('Loft with no answer');
  await button(group(page, 'Spare room'), 'Edit').click();
  await expect(field(page, 'Title')).toHaveValue('Sunny spare room');
  await button(page, 'Close').click();
  const atTownCentre = (await listOf(client, '/listings/mine')).filter(
    (each) => each.isPinApproximate,
  );
  expect(atTownCentre).toMatchObject([{ title: 'Loft with no answer' }]);

  await setOffline(page, false);
  await button(group(page, 'Loft with no answer'), 'Finish editing').click();
  await button(page, 'Publish').click();
  await expect(text(page, 'Your space is published')).toBeVisible();
  await expect(group(page, 'Unfinished listing')).toBeHidden();
  const lofts = (await listOf(client, '/listings/mine')).filter(({ title }) => /^Loft/.test(title));
  expect(lofts).toMatchObject([{ state: 'active', pricePerM2Month: 829, isPinApproximate: true }]);

  await openTab(page, 'Requests');
  await press(page, /^Confirm check-in/);
  await expect(field(page, 'Note')).toHaveValue('All as described');
  await expect(button(page, 'Remove photo 1')).toBeVisible();
});

test('a draft that a refused video had wrecked opens, and can be published', async ({
  openApp,
}) => {
  const { page, client } = await upgradeOffline(openApp, server, 'stuck-host');
  await expect(group(page, 'Unfinished listing')).toContainText('Step 5 of 5');
  await button(page, 'Continue').click();
  await press(page, /^Remove video/);
  await setOffline(page, false);
  await button(page, 'Publish').click();
  await expect(text(page, 'Your space is published')).toBeVisible();
  expect(await listOf(client, '/listings/mine')).toMatchObject([
    { title: 'Stuck cellar', totalAreaM2: 12.5, mediaUrls: [expect.stringMatching(/\.jpg$/)] },
  ]);
});
