import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { dealIn, skipDays, today } from '../backend/test/support/bookings';
import { joinThread, startThread } from '../backend/test/support/chat';
import {
  bodyOf,
  button,
  chooseFiles,
  expect,
  expectAccessible,
  field,
  makeHost,
  openTab,
  photoFile,
  radio,
  reloadOffline,
  screenshot,
  test,
  text,
  uploadPhoto,
} from './support';
import { group } from './support/bookingSteps';
import {
  addPhotos,
  addReceipts,
  claimsOf,
  describeIncident,
  fileClaim,
  goOn,
  openClaimForm,
} from './support/claimSteps';

const photos = (count) => Promise.all(Array.from({ length: count }, () => photoFile()));
const expectLoaded = (tile) =>
  expect.poll(() => tile.locator('img').evaluate((img) => img.naturalWidth)).toBeGreaterThan(0);

/** Runs `steps` while no picked photo can finish being converted. */
async function whilePreparing(page, steps) {
  const resume = await page.evaluateHandle(() => {
    const { toBlob } = HTMLCanvasElement.prototype;
    const held = [];
    HTMLCanvasElement.prototype.toBlob = function hold(...call) {
      held.push(() => toBlob.apply(this, call));
    };
    return () => {
      HTMLCanvasElement.prototype.toBlob = toBlob;
      held.forEach((run) => run());
    };
  });
  await steps();
  await resume.evaluate((run) => run());
}

async function pick(page, control, count) {
  await chooseFiles(button(page, control), await photos(count));
  await expect(text(page, 'Preparing…')).toHaveCount(count);
}

async function openPhotosStep(page, server) {
  await openClaimForm(page);
  await describeIncident(page, await today(server));
  await field(page, 'Amount').fill('150');
  await goOn(page);
}

async function openChat(page) {
  await openTab(page, 'Chat');
  await page.getByRole('button', { name: /(Hugo|Tess).*Dry garage/ }).click();
}

test('a claim, evidence, an item and a profile wait for photos', async ({ server, openApp }) => {
  const deal = await dealIn(server, 'active');
  const read = (route) => () => bodyOf(deal.tenant.get(route));
  const urls = (count) => Array(count).fill(expect.stringMatching(/\.jpg$/));
  const page = await openApp(deal.tenant);

  await openPhotosStep(page, server);
  await whilePreparing(page, async () => {
    await pick(page, 'Choose from library: Photos', 4);
    await screenshot(page, 'photos-preparing');
    await button(page, 'Remove photo 1').click();
    await goOn(page);
    await button(page, 'File claim').click();
  });
  await expect(group(page, 'Summary')).toContainText('CL-');
  const [claim] = await claimsOf(deal);
  expect(claim.photoUrls).toEqual(urls(3));

  await button(page, 'Add evidence').click();
  await whilePreparing(page, async () => {
    await pick(page, 'Choose from library: Photos', 3);
    await button(page, 'Send evidence').click();
    await button(page, 'Remove photo 2').click();
  });
  await expect(button(page, 'Send evidence')).toBeHidden();
  expect((await read(`/claims/${claim.id}`)()).timeline.at(-1).photoUrls).toEqual(urls(2));

  await page.reload();
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'Edit profile' }).click();
  await whilePreparing(page, async () => {
    await pick(page, 'Choose from library: Profile photo', 1);
    await button(page, 'Save').click();
  });
  await expect.poll(read('/me')).toMatchObject({ photoUrl: urls(1)[0] });

  await openTab(page, 'Inventory');
  await button(page, 'Add item').click();
  await field(page, 'Name').fill('Skis');
  await field(page, 'Value per unit').fill('250');
  await whilePreparing(page, async () => {
    await pick(page, 'Choose from library: Photos', 2);
    await button(page, 'Save item').click();
  });
  await expect.poll(read(deal.path('items'))).toMatchObject({
    items: expect.arrayContaining([expect.objectContaining({ photoUrls: urls(2) })]),
  });
});

test('publishing waits for photos', async ({ server, openApp }) => {
  const host = await makeHost(server);
  const page = await openApp(host);
  await button(page, 'New listing').click();
  await radio(page, 'Basement').click();
  await field(page, 'Title').fill('Brick cellar');
  await goOn(page);
  await field(page, 'Address').fill('Linz');
  await button(page, 'Find address').click();
  await button(page, 'Confirm pin').click();
  await goOn(page);
  await field(page, 'Total area').fill('12');
  await field(page, 'Price').fill('8');
  await goOn(page);
  await goOn(page);

  await whilePreparing(page, async () => {
    await pick(page, 'Choose from library: Photos and videos', 2);
    await button(page, 'Publish').click();
  });
  await expect
    .poll(async () => (await bodyOf(host.get('/listings/mine'))).items)
    .toMatchObject([{ state: 'active', mediaUrls: [expect.any(String), expect.any(String)] }]);
});

test('a draft that outlasts its uploads sends pages and a PDF again', async ({
  startOwnServer,
  openApp,
}) => {
  const server = await startOwnServer();
  const deal = await dealIn(server, 'active');
  const page = await openApp(deal.tenant, { theme: 'light' });
  const uploaded = [];
  page.on('response', (reply) => reply.url().endsWith('/media') && uploaded.push(reply));

  await openPhotosStep(page, server);
  await addPhotos(page, await photoFile({ width: 1080, height: 8000 }));
  await addReceipts(page, ['Paragon żółć.pdf']);
  await expect.poll(() => uploaded.length, { timeout: 60_000 }).toBe(5);
  await screenshot(page, 'photos-and-receipt');
  await button(page, 'View photo 4').click();
  await button(page, 'Zoom in').click();
  await expect
    .poll(async () => (await page.getByRole('dialog').locator('img').boundingBox()).width)
    .toBe(2 * page.viewportSize().width);
  await expectAccessible(page);
  await screenshot(page, 'viewer-zoomed');
  await button(page.getByRole('dialog'), 'Close').click();
  await goOn(page);

  await skipDays(server, 8);
  await fileClaim(page);
  expect(uploaded).toHaveLength(10);
  const [{ photoUrls, documentUrls }] = await claimsOf(deal);
  expect(photoUrls).toHaveLength(4);
  const lastPage = sharp(await bodyOf(deal.tenant.get(photoUrls[3])));
  expect(await lastPage.metadata()).toMatchObject({ width: 1080, height: 2048 });

  const saving = page.waitForEvent('download');
  await button(page, 'Open Paragon żółć.pdf').click();
  const saved = await saving;
  expect(await readFile(await saved.path())).toEqual(
    await bodyOf(deal.tenant.get(documentUrls[0])),
  );
});

test('private files show after a token refresh and offline, until sign-out', async ({
  server,
  openApp,
}) => {
  const { tenant, host, thread } = await startThread(server);
  const clip = path.join(__dirname, '../backend/test/fixtures/with-location.webm');
  const chat = await joinThread(host, thread.id);
  await chat.say({ mediaUrl: await uploadPhoto(host) });
  await chat.say({ mediaUrl: (await bodyOf(host.post('/media').attach('file', clip))).url });

  const page = await openApp(tenant);
  let isRefreshed = false;
  page.on('request', (request) => (isRefreshed ||= request.url().endsWith('/auth/refresh')));
  await page.route('/media/*', (route) =>
    isRefreshed ? route.fallback() : route.fulfill({ status: 401 }),
  );

  async function seeBoth() {
    await openChat(page);
    await expectLoaded(button(page, 'Photo from Hugo'));
    await button(page, 'Video from Hugo').click();
    await expect
      .poll(() => page.locator('video').evaluate(({ duration }) => duration))
      .toBeCloseTo(2, 0);
    await button(page, 'Close').click();
    await button(page, 'Back').click();
  }
  const savedFiles = async () => {
    const [{ indexedDB }] = (await page.context().storageState({ indexedDB: true })).origins;
    return indexedDB.find(({ name }) => name === 'storage.seen').stores[0].records;
  };

  await seeBoth();
  await reloadOffline(page);
  await seeBoth();
  expect(await savedFiles()).toHaveLength(2);

  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect.poll(savedFiles).toEqual([]);
});

test('in a chat, a photo shows at once and keeps its place', async ({ server, openApp }) => {
  const { tenant, host, thread } = await startThread(server);
  const chat = await joinThread(host, thread.id);
  await chat.say({ text: 'Can you send a picture?' });
  await chat.next('message.new');
  const page = await openApp(tenant);
  await openChat(page);

  await whilePreparing(page, async () => {
    await pick(page, 'Send a photo or video', 1);
    await field(page, 'Write a message').fill('Here it is');
    await button(page, 'Send').click();
    await screenshot(page, 'conversation-preparing');
  });
  expect((await chat.next('message.new')).mediaUrl).toMatch(/\.jpg$/);
  expect((await chat.next('message.new')).text).toBe('Here it is');
});
