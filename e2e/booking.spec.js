import { dealIn, notificationTypes, skipHours } from '../backend/test/support/bookings';
import {
  bodyOf,
  button,
  chooseFiles,
  expect,
  expectAccessible,
  field,
  firstLookAtNews,
  heading,
  makeHost,
  makeTenant,
  radio,
  test,
  text,
} from './support';
import {
  bookingCard,
  bookingsOf,
  fillRequest,
  group,
  nextStep,
  openBooking,
  openBookingList,
  openRequestForm,
  publishLoneSpace,
  standingAt,
} from './support/bookingSteps';

test('Acceptance check 3: Monthly price', async ({ server, openApp }) => {
  const [tenant, host] = [await makeTenant(server), await makeHost(server)];
  const listing = await publishLoneSpace(host, { pricePerM2Month: 1200 });
  const page = await openApp(tenant, standingAt(listing));
  await openRequestForm(page, listing);

  const quotes = [];
  page.on('request', (request) => request.url().includes('/quote') && quotes.push(request));
  await fillRequest(page, { area: '2,5', value: '6200' });
  await expect(group(page, 'Monthly total: €30.00')).toBeVisible();
  await expect(text(page, 'service fee of €4.50 and receives €25.50')).toBeVisible();
  await expect(text(page, '€5,000.00 is covered and €1,200.00 is not')).toBeVisible();
  await expect(text(page, 'Fits about 50 boxes')).toBeVisible();
  expect(quotes).toEqual([]);
  await expectAccessible(page);

  await button(page, 'Submit request').click();
  await expect(nextStep(page)).toContainText('Waiting for the host to accept or decline');
  expect(await bookingsOf(tenant)).toMatchObject([
    { state: 'requested', areaM2: 2.5, monthlyPrice: 3000, declaredValue: 620_000 },
  ]);

  const hostPage = await openBookingList(openApp, { host }, 'host');
  await expect(bookingCard(hostPage)).toContainText('Your monthly payout€25.50');
  await expectAccessible(hostPage);
});

test('Acceptance check 4: Area limit', async ({ server, openApp }) => {
  const listing = await publishLoneSpace(await makeHost(server), { totalAreaM2: 3 });
  const page = await openApp(await makeTenant(server), standingAt(listing));
  await openRequestForm(page, listing);

  await fillRequest(page, { area: '4' });
  await expect(page.getByRole('alert')).toContainText('Only 3 m² is free');
  await expect(button(page, 'Submit request')).toBeDisabled();

  await button(page, 'Less area').click();
  await expect(field(page, 'Area')).toHaveValue('3');
  await expect(button(page, 'More area')).toBeDisabled();
  await expect(button(page, 'Submit request')).toBeEnabled();
});

test('Acceptance check 5: Free area on accept', async ({ server, openApp }) => {
  const deal = await dealIn(server, 'requested', {
    space: { totalAreaM2: 5 },
    request: { areaM2: 2 },
  });
  const tenantPage = await openBooking(openApp, deal, 'tenant');
  await expect(text(tenantPage, 'Torstraße 1')).toHaveCount(0);
  const page = await openBookingList(openApp, deal, 'host');
  await expect(bookingCard(page)).toContainText('Free after accepting3 m²');
  await expect(bookingCard(page)).toContainText('47 h left');
  await expect(bookingCard(page)).toContainText('ID verified');

  await button(page, 'Accept').click();
  await expect(heading(page, 'Accepted')).toBeVisible();
  await expect(text(tenantPage, 'Torstraße 1, Berlin')).toBeVisible({ timeout: 5000 });
  expect(await deal.get()).toMatchObject({ state: 'accepted', payments: [{ status: 'paid' }] });
  expect(await deal.freeArea()).toBe(3);
  await expectAccessible(tenantPage);
});

test('two taps on Accept, half a second apart, charge one tenant', async ({ server, openApp }) => {
  const first = await dealIn(server, 'requested');
  const { host, listing } = first;
  const second = await dealIn(server, 'requested', { host, listing });
  const page = await openBookingList(openApp, first, 'host');
  const accept = button(page, 'Accept').first();
  await accept.click({ trial: true });
  const { x, y, width, height } = await accept.boundingBox();
  const tap = () => page.mouse.click(x + width / 2, y + height / 2);

  await tap();
  await expect(text(page, 'Accepted and paid')).toBeVisible();
  await page.waitForTimeout(500);
  await tap();
  await expect(heading(page, 'Accepted')).toBeVisible();
  expect(await first.ledger()).toHaveLength(1);
  expect(await second.ledger()).toEqual([]);

  // A live update slides a third request's button to the same spot.
  await dealIn(server, 'requested', { host, listing });
  await expect(button(page, 'Accept')).toHaveCount(2);
  await accept.click({ trial: true });
  const afterMove = page.waitForFunction(() => {
    const [only, other] = document.querySelectorAll('[aria-label="Accept"]');
    return !other && { pointerEvents: getComputedStyle(only).pointerEvents };
  });
  await second.act('tenant', 'cancel');
  expect(await (await afterMove).jsonValue()).toEqual({ pointerEvents: 'none' });
});

test('Acceptance check 6: Request expiry', async ({ startOwnServer, openApp }) => {
  const server = await startOwnServer();
  const deal = await dealIn(server, 'requested');
  await skipHours(server, 47);
  const page = await openBookingList(openApp, deal, 'tenant');
  await expect(heading(page, 'Requested')).toBeVisible();
  await firstLookAtNews(page);

  await skipHours(server, 1);
  await expect(page.getByText('Request expired', { exact: true })).toBeVisible();
  await expect(heading(page, 'Expired')).toBeVisible();
  await expect(bookingCard(page)).toContainText('Nothing was charged');
  expect(await notificationTypes(deal.tenant, deal.id)).toContain('booking_expired');
});

test('Acceptance check 7: Check-in', async ({ server, openApp }) => {
  const deal = await dealIn(server, 'accepted');
  await deal.addItem({ name: 'Bicycle' });
  const page = await openBooking(openApp, deal, 'tenant');
  await button(page, 'Check in').click();

  await button(page, 'Add an item').click();
  await field(page, 'Name').fill('Desk lamp');
  await field(page, 'Value per unit').fill('40');
  await button(page, 'Save item').click();
  await chooseFiles(button(page, 'Take photo: Bicycle'));
  await expect(text(page, 'Add a photo of Desk lamp')).toBeVisible();
  await expect(button(page, 'Send check-in photos')).toBeDisabled();
  await chooseFiles(button(page, 'Take photo: Desk lamp'));
  await expect(text(page, '2 of 2 items ready')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Send check-in photos').click();
  await expect(nextStep(page)).toContainText('Waiting for the host to confirm the check-in');

  await expect
    .poll(async () => (await bodyOf(deal.tenant.get(deal.path('items')))).items)
    .toMatchObject(Array(2).fill({ photoUrls: [expect.any(String)] }));

  const hostPage = await openBookingList(openApp, deal, 'host');
  await button(hostPage, 'Confirm check-in').click();
  await expect(button(hostPage, 'Check-in photo of Desk lamp, 1 of 1')).toBeVisible();
  await expect(button(hostPage, 'Confirm check-in')).toBeDisabled();
  await chooseFiles(button(hostPage, 'Take photo: Your photo'));
  await expectAccessible(hostPage);
  await button(hostPage, 'Confirm check-in').click();
  await expect(heading(hostPage, 'Active')).toBeVisible();

  await expect(group(page, 'Summary')).toContainText('Active', { timeout: 5000 });
  expect(await deal.get()).toMatchObject({
    state: 'active',
    checkEvents: [
      { kind: 'in', actor: 'tenant', photoUrls: [expect.any(String), expect.any(String)] },
      { kind: 'in', actor: 'host', photoUrls: [expect.any(String)] },
    ],
  });
});

test('Acceptance check 9: Rating window', async ({ server, openApp }) => {
  const deal = await dealIn(server, 'active');
  const page = await openBooking(openApp, deal, 'tenant');
  await expect(button(page, 'Rate')).toBeDisabled();
  await expect(button(page, 'Rate')).toContainText('You can rate once the booking has ended');

  await deal.act('tenant', 'notice');
  await deal.check('out');
  await expect(button(page, 'Rate')).toBeEnabled();
  await button(page, 'Rate').click();
  await expect(button(page, 'Send rating')).toBeDisabled();
  await radio(page, '4 stars').click();
  await field(page, 'Comment').fill('Dry and easy to reach.');
  await expectAccessible(page);
  await button(page, 'Send rating').click();

  await expect(button(page, 'Rate')).toContainText('You have rated this booking');
  await expect(button(page, 'Rate')).toBeDisabled();
  expect((await deal.get()).ratings).toMatchObject([
    { stars: 4, comment: 'Dry and easy to reach.' },
  ]);
});

test('nobody is asked to rate a deleted user, and the draft stays', async ({ server, openApp }) => {
  const deal = await dealIn(server, 'ended');
  const page = await openBooking(openApp, deal, 'tenant');
  await button(page, 'Rate').click();
  await field(page, 'Comment').fill('Dry and easy to reach.');
  await button(page, 'Not now').click();
  await button(page, 'Back').click();
  await bodyOf(deal.host.delete('/me'));

  await bookingCard(page, '.*').getByRole('button').first().click();
  await expect(text(page, 'Your host has deleted their account')).toBeVisible();
  await expect(button(page, 'Rate')).toHaveCount(0);
  await expect(text(page, 'Dry and easy to reach.')).toBeVisible();
});
