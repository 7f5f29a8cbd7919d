import { Deal, dealIn } from '../backend/test/support/bookings';
import {
  button,
  chooseFiles,
  expect,
  expectAccessible,
  field,
  openTab,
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
  await expect(text(group(hostPage, 'Check photos'), 'Sent back')).toHaveCount(1);
  const [first, second] = (await deal.get()).checkEvents;
  expect(first).toEqual(checkEvents[0]);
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
  await expect(nextStep(page)).toContainText('Nothing to do until check-in');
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
