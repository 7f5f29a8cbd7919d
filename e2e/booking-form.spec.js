import { addDaysTo } from '@storage/rules';
import { dealIn } from '../backend/test/support/bookings';
import {
  bodyOf,
  button,
  expect,
  field,
  makeHost,
  makeTenant,
  moveClock,
  openTab,
  setOffline,
  test,
  text,
  updateAsSupport,
} from './support';
import {
  bookingCard,
  bookingsOf,
  fillRequest,
  group,
  loseNextReply,
  nextStep,
  openBookingList,
  openRequestForm,
  publishLoneSpace,
  sheet,
  standingAt,
} from './support/bookingSteps';
import { press, tabTo } from './support/keyboardSteps';

async function openForm({ server, openApp }, { card, space, device } = {}) {
  const [tenant, host] = [await makeTenant(server, { card }), await makeHost(server)];
  const listing = await publishLoneSpace(host, space);
  const page = await openApp(tenant, { ...standingAt(listing), ...device });
  await openRequestForm(page, listing);
  return { tenant, host, listing, page };
}

test('names the cause of each bad entry', async ({ server, openApp }) => {
  const { page } = await openForm({ server, openApp });
  await expect(text(page, 'Enter the area to continue')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);

  await fillRequest(page, { area: '1.2', value: '0' });
  await field(page, 'End date').fill(await field(page, 'Start date').inputValue());
  await expect(page.getByRole('alert')).toContainText([
    'Area goes in steps of 0.5 m²',
    'Declared value must be above zero',
    'End date must be at least 14 days after the start',
  ]);
  await expect(button(page, 'Submit request')).toBeDisabled();

  await button(page, 'More area').click();
  await expect(group(page, 'Per month: €18.00')).toBeVisible();
});

test('shows what the whole stay costs, and when too many requests are open', async ({
  server,
  openApp,
}) => {
  const { page, ...parties } = await openForm({ server, openApp });
  await fillRequest(page);
  await field(page, 'End date').fill(addDaysTo(await field(page, 'Start date').inputValue(), 32));
  await expect(group(page, 'What you pay')).toContainText(/Whole stay, 2 months.*€60\.00/);

  for (let count = 0; count < 3; count += 1) await dealIn(server, 'requested', parties);
  await expect(button(page, 'Submit request')).toBeDisabled();
  await button(page, /^Too many open requests/).click();
  await expect(bookingCard(page)).toHaveCount(3);
  await expect(button(page, 'Continue request')).toBeVisible();
});

test('counting things fills in the area, and the host reads them', async ({ server, openApp }) => {
  const { page, host } = await openForm({ server, openApp });
  await field(page, 'What you will store').fill('A guitar');
  await button(page, 'How much room do I need?').click();
  await button(page, 'More moving boxes').click({ clickCount: 10 });
  await button(page, 'More bikes').click();
  await button(page, 'More sofas').click();
  await expect(page.getByRole('img', { name: 'Your things from above' })).toBeVisible();
  await button(page, 'Use 4 m²').click();
  await expect(field(page, 'Area')).toHaveValue('4');
  await field(page, 'Declared value').fill('900');
  await button(page, 'Submit request').click();
  await nextStep(page).waitFor();

  const card = bookingCard(await openBookingList(openApp, { host }, 'host'));
  await expect(card).toContainText('A guitar 10 moving boxes, 1 bike, 1 sofa');
});

test('a space paused under its form says so, and the draft stays', async ({ server, openApp }) => {
  const { page, host, listing } = await openForm({ server, openApp });
  await fillRequest(page);
  await field(page, 'What you will store').fill('A guitar');
  await bodyOf(host.post(`/listings/${listing.id}/pause`));
  await button(page, 'Submit request').click();
  await expect(text(page, 'This space is no longer on offer')).toBeVisible();
  await expect(text(page, 'A guitar')).toBeVisible();

  await button(page, 'Find another space').click();
  await openTab(page, 'Bookings');
  await expect(text(page, 'Unsent request for Dry garage')).toBeVisible();
  await button(page, 'Discard draft').click();
  await expect(text(page, 'A guitar')).toHaveCount(0);
});

test('shows a changed price before any booking is made', async ({ server, openApp }) => {
  const { page, tenant, host, listing } = await openForm({ server, openApp });
  await fillRequest(page);
  await expect(group(page, 'Per month: €30.00')).toBeVisible();
  await bodyOf(host.patch(`/listings/${listing.id}`, { pricePerM2Month: 1400 }));

  await button(page, 'Submit request').click();
  await expect(text(page, 'It was €12.00 per m² and is now €14.00')).toBeVisible();
  await expect(group(page, 'Per month: €35.00')).toBeVisible();
  expect(await bookingsOf(tenant)).toEqual([]);

  await button(page, 'Submit request').click();
  await expect(nextStep(page)).toBeVisible();
  expect(await bookingsOf(tenant)).toMatchObject([{ monthlyPrice: 3500 }]);
});

test('keeps the draft through the ID check, the card and a restart', async ({
  server,
  openApp,
}) => {
  const tenant = await makeTenant(server, { card: null });
  await updateAsSupport(tenant, { idStatus: 'none' });
  const listing = await publishLoneSpace(await makeHost(server));
  const page = await openApp(tenant, standingAt(listing));
  await openRequestForm(page, listing);
  await fillRequest(page, { area: '3', value: '750' });
  await expect(text(page, 'Verify your ID first')).toBeVisible();
  await expect(button(page, 'Submit request')).toBeDisabled();

  await page.getByRole('button', { name: 'Verify your ID' }).click();
  const idPage = page.context().waitForEvent('page');
  await button(page, 'Start ID check').click();
  await button(await idPage, 'Pass the check').click();
  await expect.poll(async () => (await bodyOf(tenant.get('/me'))).idStatus).toBe('verified');
  await button(page, 'Back').click();
  await expect(text(page, 'Save a card first')).toBeVisible();
  await expect(field(page, 'Area')).toHaveValue('3');

  await page.reload();
  await openRequestForm(page, listing);
  await page.getByRole('button', { name: 'Save a card' }).click();
  await button(page, 'Add a card').click();
  await sheet(page)
    .getByRole('button', { name: /Always pays/ })
    .click();
  await expect(sheet(page)).toBeHidden();
  await button(page, 'Back').click();

  await button(page, 'Submit request').click();
  await expect(nextStep(page)).toBeVisible();
  expect(await bookingsOf(tenant)).toMatchObject([{ areaM2: 3, declaredValue: 75_000 }]);
});

test('a lost reply and a double tap make one booking', async ({ server, openApp }) => {
  const { page, tenant } = await openForm({ server, openApp });
  await fillRequest(page);
  await loseNextReply(page, '/bookings', { times: 2 });
  await button(page, 'Submit request').click();
  await expect(text(page, "you won't be booked twice")).toBeVisible();

  await button(page, 'Submit request').dblclick();
  await expect(nextStep(page)).toBeVisible();
  expect(await bookingsOf(tenant)).toHaveLength(1);
});

test('an edit after a lost reply shows the first request, and makes no second', async ({
  server,
  openApp,
}) => {
  const { page, tenant } = await openForm({ server, openApp });
  await fillRequest(page, { area: '2' });
  await loseNextReply(page, '/bookings', { times: 2 });
  await button(page, 'Submit request').click();
  await expect(text(page, 'We got no answer')).toBeVisible();

  await button(page, 'More area').click();
  await button(page, 'Submit request').click();
  await expect(text(page, 'Your first try got through')).toBeVisible();
  await expect(text(page, 'These later edits are not in this request')).toBeVisible();
  await expect(text(page, 'Area: 2.5 m²')).toBeVisible();
  await expect(group(page, 'Area: 2 m²')).toBeVisible();
  expect(await bookingsOf(tenant)).toMatchObject([{ areaM2: 2 }]);
});

test('once an unanswered request is cancelled, its draft makes a new one', async ({
  server,
  openApp,
}) => {
  const { page, tenant } = await openForm({ server, openApp });
  await fillRequest(page, { area: '2' });
  await loseNextReply(page, '/bookings', { times: 2 });
  await button(page, 'Submit request').click();
  await expect(text(page, 'We got no answer')).toBeVisible();
  const [first] = await bookingsOf(tenant);
  await bodyOf(tenant.post(`/bookings/${first.id}/cancel`));

  await button(page, 'More area').click();
  await button(page, 'Submit request').click();
  await expect(nextStep(page)).toContainText('Waiting for the host to accept');
  expect(await bookingsOf(tenant)).toMatchObject([
    { areaM2: 2.5, state: 'requested' },
    { areaM2: 2, state: 'cancelled' },
  ]);
});

test('offline, the price still updates and Submit says why it is disabled', async ({
  server,
  openApp,
}) => {
  const { page } = await openForm({ server, openApp });
  await setOffline(page, true);
  await fillRequest(page);
  await expect(group(page, 'Per month: €30.00')).toBeVisible();
  await expect(text(page, 'Reconnect to continue')).toBeVisible();
  await expect(button(page, 'Submit request')).toBeDisabled();

  await setOffline(page, false);
  await expect(button(page, 'Submit request')).toBeEnabled();
});

test('books by keyboard alone', async ({ server, openApp }) => {
  const tenant = await makeTenant(server);
  const listing = await publishLoneSpace(await makeHost(server));
  const page = await openApp(tenant, standingAt(listing));

  await press(page.getByRole('button', { name: /^Dry garage/ }));
  await press(button(page, 'Request storage'));
  await press(button(page, 'More area'));
  await page.keyboard.press('Space');
  await tabTo(field(page, 'Declared value'));
  await page.keyboard.type('400');
  await press(button(page, 'Submit request'));

  await expect(nextStep(page)).toBeVisible();
  expect(await bookingsOf(tenant)).toMatchObject([{ areaM2: 1, declaredValue: 40_000 }]);
});

test('27 August, picked at 00:15 on a phone at UTC+1, is stored as 27 August', async ({
  startOwnServer,
  openApp,
}) => {
  const server = await startOwnServer();
  const year = new Date().getFullYear() + 1;
  await moveClock(server, `${year}-08-27T00:15:00+01:00`);
  const { page, tenant } = await openForm(
    { server, openApp },
    { space: { lat: 51.507, lon: -0.128 }, device: { timezoneId: 'Europe/London' } },
  );
  await expect(field(page, 'Start date')).toHaveValue(`${year}-08-27`);
  await expect(text(page, 'as at the space')).toHaveCount(0);

  await field(page, 'Start date').fill(`${year}-08-26`);
  await expect(page.getByRole('alert')).toContainText('Start date has passed');
  await field(page, 'Start date').fill(`${year}-08-27`);
  await fillRequest(page);
  await button(page, 'Submit request').click();
  await expect(group(page, `From: 27 Aug ${year}`)).toBeVisible();
  expect(await bookingsOf(tenant)).toMatchObject([{ startDate: `${year}-08-27` }]);
});

test("says so when the phone's time zone differs from the space's", async ({ server, openApp }) => {
  const { page } = await openForm({ server, openApp }, { device: { timezoneId: 'Asia/Tokyo' } });
  await expect(text(page, 'Times are in Europe/Berlin')).toBeVisible();
});
