import { Deal, dealIn } from '../backend/test/support/bookings';
import {
  bodyOf,
  button,
  chooseFiles,
  expect,
  expectAccessible,
  field,
  openTab,
  photoFile,
  reloadOffline,
  setOffline,
  test,
  text,
} from './support';
import {
  bookingCard,
  group,
  loseNextReply,
  nextStep,
  openBooking,
  openBookingList,
  sheet,
} from './support/bookingSteps';

test('check-out sets each new photo beside the old, and takes a missing item', async ({
  server,
  openApp,
}) => {
  const deal = await dealIn(server, 'accepted');
  await deal.addItem({ name: 'Bicycle' });
  await deal.addItem({ name: 'Guitar' });
  await deal.check('in');
  const page = await openBooking(openApp, deal, 'tenant');
  await expect(button(page, 'Check out')).toContainText('Check-out opens once notice is given');
  await button(page, 'Give notice').click();
  await button(page, 'Confirm notice').click();
  await expect(sheet(page)).toBeHidden();

  await button(page, 'Check out').click();
  await expect(button(page, 'Check-in photo of Bicycle, 1 of 1')).toBeVisible();
  await field(page, 'Note for the host').fill('Thanks for everything');
  await expect(button(page, 'Send check-out photos')).toBeDisabled();
  await chooseFiles(button(page, 'Take photo: Bicycle'));
  await button(page, 'Report missing: Guitar').click();
  await expect(button(page, 'Send check-out photos')).toBeDisabled();
  await field(page, 'What happened to Guitar?').fill('Not on the shelf');
  await expectAccessible(page);
  await button(page, 'Send check-out photos').click();
  await expect(nextStep(page)).toContainText('Waiting for the host to confirm the check-out');

  const hostPage = await openBookingList(openApp, deal, 'host');
  await button(hostPage, 'Confirm check-out').click();
  await expect(group(hostPage, 'Guitar')).toContainText('Reported missing“Not on the shelf”');
  const before = await button(hostPage, 'Check-in photo of Bicycle, 1 of 1').boundingBox();
  const after = await button(hostPage, 'Check-out photo of Bicycle, 1 of 1').boundingBox();
  expect(after.y).toBe(before.y);
  await chooseFiles(button(hostPage, 'Take photo: Your photo'));
  await button(hostPage, 'Confirm check-out').click();

  await expect(nextStep(page)).toContainText('Rate the host');
  expect(await deal.freeArea()).toBe(10);
});

test('15 new items are checked in with at most 35 taps', async ({ server, openApp }) => {
  test.slow();
  const deal = await dealIn(server, 'accepted');
  const page = await openBooking(openApp, deal, 'tenant');
  const photo = await photoFile({ width: 64, height: 48 });
  await page.evaluate(() => {
    window.taps = 0;
    document.addEventListener('pointerdown', () => (window.taps += 1), true);
  });

  await button(page, 'Check in').click();
  for (let number = 1; number <= 15; number += 1) {
    await chooseFiles(button(page, number === 1 ? 'Add by photo' : 'Next item'), photo);
    await expect(field(page, 'Name')).toBeFocused();
    await page.keyboard.insertText(`Box ${number}`);
    await field(page, 'Value').click();
    await page.keyboard.insertText('20');
  }
  await button(page, 'Save and finish').click();
  await expect(text(page, '15 of 15 items ready')).toBeVisible();
  await button(page, 'Send check-in photos').click();
  await expect(nextStep(page)).toContainText('Waiting for the host to confirm the check-in');
  expect(await page.evaluate(() => window.taps)).toBe(33);
  const { items } = await bodyOf(deal.tenant.get(deal.path('items')));
  expect(items.map(({ photoUrls }) => photoUrls.length)).toEqual(Array(15).fill(1));

  const hostPage = await openBookingList(openApp, deal, 'host');
  await button(hostPage, 'Confirm check-in').click();
  await expect(button(hostPage, 'Take photo: Your photo')).toBeInViewport();
  await expect(group(hostPage, 'Box 9')).toBeInViewport();
});

test('one photo checks everything out, and a deleted item shows as deleted', async ({
  server,
  openApp,
}) => {
  const deal = await dealIn(server, 'accepted');
  const { id } = await deal.addItem({ name: 'Guitar' });
  for (const name of ['Bicycle', 'Rug']) await deal.addItem({ name });
  await deal.check('in');
  await bodyOf(deal.tenant.delete(`/items/${id}`));
  await deal.act('tenant', 'notice');
  const page = await openBookingList(openApp, deal, 'tenant');
  await button(page, 'Check out').click();
  await chooseFiles(button(page, 'I collected everything'));
  await expect(text(page, '2 of 2 items ready')).toBeVisible();
  await button(page, 'Send check-out photos').click();

  const hostPage = await openBookingList(openApp, deal, 'host');
  await button(hostPage, 'Confirm check-out').click();
  await expect(button(hostPage, 'Check-out photo of Rug, 1 of 1')).toBeVisible();
  await expect(group(hostPage, 'Guitar')).toContainText('Deleted from the list');
});

test('a check-in draft outlives its booking until it is discarded', async ({ server, openApp }) => {
  const deal = await dealIn(server, 'accepted');
  await deal.addItem();
  const page = await openBooking(openApp, deal, 'tenant');
  await button(page, 'Check in').click();
  await chooseFiles(button(page, 'Take photo: Bicycle'));
  await field(page, 'Note for the host').fill('The bell is loose');
  await button(page, 'Remove photo 1').waitFor();
  await deal.act('tenant', 'cancel');
  await button(page, 'Done').click();
  await expect(text(page, 'The bell is loose')).toBeVisible();
  await expect(button(page, 'Draft photo, 1 of 1')).toBeVisible();
  await button(page, 'Discard draft').click();
  await expect(text(page, 'can no longer be sent')).toHaveCount(0);
});

test('photos that are sent back come with the reason, and are retaken', async ({
  server,
  openApp,
}) => {
  const deal = await dealIn(server, 'accepted');
  const { checkEvents } = await deal.submit('in');
  const hostPage = await openBooking(openApp, deal, 'host');
  await button(hostPage, 'Confirm check-in').click();
  await button(hostPage, 'Send back').click();
  await expect(button(hostPage, 'Send back with note')).toBeDisabled();
  await field(hostPage, 'What needs to change?').fill('The frame is too dark to see');
  await button(hostPage, 'Send back with note').click();
  await expect(nextStep(hostPage)).toContainText('Waiting for the tenant to send new check-in');

  const page = await openBooking(openApp, deal, 'tenant');
  await expect(nextStep(page)).toContainText('The frame is too dark to see');
  await button(page, 'Check in').click();
  await button(page, 'Remove photo 1').click();
  await chooseFiles(button(page, 'Take photo: Bicycle'));
  await button(page, 'Send check-in photos').click();

  await expect(nextStep(hostPage)).toContainText('Confirm the check-in');
  await button(hostPage, 'Check photos').click();
  await expect(text(group(hostPage, 'Check photos'), 'Sent back')).toHaveCount(1);
  await button(hostPage, 'Show these photos').click();
  await expect(button(hostPage, 'Check-in photo of Bicycle, 1 of 1')).toHaveCount(2);
  const [{ id }, second] = (await deal.get()).checkEvents;
  const first = await bodyOf(deal.tenant.get(deal.path(`check-events/${id}`)));
  expect({ ...first, superseded: false }).toEqual(checkEvents[0]);
  expect(second.photoUrls).toHaveLength(1);
  expect(second.photoUrls).not.toEqual(first.photoUrls);
});

test('photos taken offline survive a restart and are sent later', async ({ server, openApp }) => {
  const deal = await dealIn(server, 'accepted');
  await deal.addItem();
  const page = await openBooking(openApp, deal, 'tenant');
  await button(page, 'Check in').click();
  await expect(group(page, 'Bicycle')).toBeVisible();
  await setOffline(page, true);
  await chooseFiles(button(page, 'Take photo: Bicycle'));
  await expect(text(page, 'Uploads when online')).toBeVisible();

  await reloadOffline(page);
  await openTab(page, 'Bookings');
  await button(page, 'Check in').click();
  await expect(text(page, '1 of 1 item ready')).toBeVisible();
  await expect(text(page, 'Your photos are kept until you reconnect')).toBeVisible();
  await expect(button(page, 'Send check-in photos')).toBeDisabled();

  await setOffline(page, false);
  await button(page, 'Send check-in photos').click();
  await expect(bookingCard(page)).toContainText('Waiting for the host to confirm');
});

test('a failed upload and a lost reply keep the draft and send it once', async ({
  server,
  openApp,
}) => {
  const deal = await dealIn(server, 'accepted');
  await deal.addItem();
  const page = await openBooking(openApp, deal, 'tenant');
  await button(page, 'Check in').click();
  await page.route('**/media', (route) => route.abort());
  await chooseFiles(button(page, 'Take photo: Bicycle'));
  await expect(button(page, 'Retry upload of photo 1')).toBeVisible();
  await button(page, 'Send check-in photos').click();
  await expect(text(page, 'Your photos are kept, so try again')).toBeVisible();

  await page.unroute('**/media');
  await loseNextReply(page, deal.path('check-in'));
  await button(page, 'Send check-in photos').click();
  await expect(nextStep(page)).toContainText('Waiting for the host to confirm the check-in');
  expect((await deal.get()).checkEvents).toHaveLength(1);
});

test('check-in offers to raise a declared value that is too low', async ({ server, openApp }) => {
  const deal = await dealIn(server, 'accepted', { request: { declaredValue: 50_000 } });
  await deal.addItem({ value: 80_000 });
  const page = await openBooking(openApp, deal, 'tenant');
  await button(page, 'Check in').click();
  await button(page, 'Declare €800.00').click();
  await expect(text(page, '€300.00 is not insured')).toHaveCount(0);
  expect((await deal.get()).declaredValue).toBe(80_000);
});

test('with no signal, a booking that was never opened can still be checked in', async ({
  server,
  openApp,
}) => {
  const deal = await dealIn(server, 'accepted');
  for (const name of ['Box 10', 'Box 2', 'Box 9']) await deal.addItem({ name });
  const page = await openBookingList(openApp, deal, 'tenant');
  await expect(button(page, 'Check in')).toBeVisible();
  await page.waitForLoadState('networkidle');
  await reloadOffline(page);
  await openTab(page, 'Bookings');
  await button(page, 'Check in').click();
  await chooseFiles(button(page, 'Take photo: Box 10'));
  await expect(text(page, '1 of 3 items ready')).toBeVisible();

  await setOffline(page, false);
  await expect(text(page, 'Add a photo of Box 2, then 1 more item')).toBeVisible();
});

test("the host sees the items in the tenant's order", async ({ server, openApp }) => {
  const deal = await dealIn(server, 'accepted');
  for (const name of ['Box 10', 'Box 2']) await deal.addItem({ name });
  await deal.submit('in');
  const page = await openBookingList(openApp, deal, 'host');
  await button(page, 'Confirm check-in').click();
  await expect(text(page, /^Box \d+$/)).toHaveText(['Box 2', 'Box 10']);
});

test('an early check-in is not urged, and says what it would cost', async ({ server, openApp }) => {
  const deal = await Deal.open(server);
  await deal.reach('accepted', {
    startDate: await deal.dateAhead(40),
    endDate: await deal.dateAhead(65),
  });
  const page = await openBooking(openApp, deal, 'tenant');
  await expect(nextStep(page)).toContainText('Propose a drop-off time and list your things');
  await button(page, 'Check in').click();
  await expect(text(page, '3 months: €90.00 in all')).toBeVisible();
});

test('an item added offline lends its photo to the check-in, and keeps it', async ({
  server,
  openApp,
}) => {
  const deal = await dealIn(server, 'accepted');
  const page = await openBooking(openApp, deal, 'tenant');
  await button(page, 'Check in').click();
  await expect(text(page, 'What are you storing?')).toBeVisible();
  await setOffline(page, true);
  await button(page, 'Add an item').click();
  await field(page, 'Name').fill('Sofa');
  await field(page, 'Value per unit').fill('300');
  await chooseFiles(button(page, 'Take photo: Photos'));
  await button(page, 'Remove photo 1').waitFor();
  await button(page, 'Save item').click();
  await expect(text(page, '1 of 1 item ready')).toBeVisible();

  await button(page, 'Remove photo 1').click();
  await chooseFiles(button(page, 'Take photo: Sofa'));
  await setOffline(page, false);
  await button(page, 'Send check-in photos').click();
  await expect(nextStep(page)).toContainText('Waiting for the host to confirm');
  const { body } = await deal.tenant.get(deal.path('items'));
  expect(body.items[0].photoUrls).toHaveLength(1);
});

test('at check-out the host is alerted, and sees what was collected earlier', async ({
  server,
  openApp,
}) => {
  const deal = await dealIn(server, 'ending');
  const [{ id }] = (await deal.get()).checkEvents[0].items;
  await deal.addItem({ id, retrieved: true });
  await deal.act('tenant', 'check-out', { items: [] });
  const page = await openApp(deal.host);
  await openTab(page, 'Requests, 1 waiting');
  await button(page, 'Confirm check-out').click();
  await expect(group(page, 'Bicycle')).toContainText('Collected earlier');
});
