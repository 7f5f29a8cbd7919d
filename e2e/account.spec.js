import path from 'node:path';
import sharp from 'sharp';
import { dealIn } from '../backend/test/support/bookings';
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
  openTab,
  photoFile,
  radio,
  screenshot,
  setOffline,
  test,
  text,
  updateAsSupport,
} from './support';

const row = (page, title) => page.getByRole('button', { name: new RegExp(`^${title}`) });

async function openFromProfile(page, title) {
  await openTab(page, 'Profile');
  await row(page, title).click();
}

async function inspect(page, name) {
  await screenshot(page, name);
  await expectAccessible(page);
}

test('a tenant becomes a host and sets up payouts', async ({ server, openApp }) => {
  const tenant = await makeTenant(server);
  const page = await openApp(tenant);
  await openTab(page, 'Profile');
  await radio(page, 'Host').click();
  await openTab(page, 'Earnings');
  await expect(heading(page, 'No payouts yet')).toBeVisible();

  await row(page, 'Payout account').click();
  await button(page, 'Set up payouts').click();
  await row(page.getByRole('dialog'), 'Always pays').click();
  await expect(heading(page, 'Payouts are set up')).toBeVisible();
  await inspect(page, 'payout-account');
  expect(await bodyOf(tenant.get('/me'))).toMatchObject({
    payoutReady: true,
    roles: ['tenant', 'host'],
  });

  await page.reload();
  await expect(heading(page, 'My Spaces')).toBeVisible();
});

test('the ID check goes from failed through pending to verified', async ({ server, openApp }) => {
  const tenant = await makeTenant(server);
  await updateAsSupport(tenant, { idStatus: 'none' });
  const page = await openApp(tenant);
  async function openCheck(action) {
    const popup = page.waitForEvent('popup');
    await button(page, action).click();
    return popup;
  }

  await openFromProfile(page, 'ID verification');
  await inspect(page, 'verification');
  await button(await openCheck('Start ID check'), 'Fail the check').click();
  await expect(heading(page, "We couldn't verify your ID")).toBeVisible();

  const check = await openCheck('Try again');
  await check.getByLabel(/Photo of your passport/).setInputFiles(await photoFile());
  await button(check, 'Send for review').click();
  await expect(heading(page, 'Your ID check is pending')).toBeVisible();

  await updateAsSupport(tenant, { idStatus: 'verified' });
  await expect(heading(page, 'You are verified')).toBeVisible();
});

test('a card is added and removed, but not while offline', async ({ server, openApp }) => {
  const tenant = await makeTenant(server, { card: null });
  const page = await openApp(tenant, { theme: 'light' });
  await openFromProfile(page, 'Payment methods');
  await expect(heading(page, 'No card yet')).toBeVisible();

  await setOffline(page, true);
  await expect(button(page, 'Add a card')).toBeDisabled({ timeout: 2000 });
  await inspect(page, 'cards-offline');
  await setOffline(page, false);

  await button(page, 'Add a card').click();
  await inspect(page, 'cards-sheet');
  await row(page.getByRole('dialog'), 'Always pays').click();
  await expect(text(page, 'Default')).toBeVisible();
  await inspect(page, 'cards');

  await row(page, 'Remove .* ending in').click();
  // The server has had this call before, as after a lost reply.
  await page.route('**/payment-methods/*', (route) => route.fetch().then(() => route.continue()));
  await button(page, 'Remove card').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(heading(page, 'No card yet')).toBeVisible();
  expect((await bodyOf(tenant.get('/me'))).hasCard).toBe(false);
});

test("an operator's gateway takes the card on its page, and their support shows", async ({
  startOwnServer,
  openApp,
}) => {
  const PAYMENT_GATEWAY = path.join(__dirname, '../backend/test/fixtures/instant-gateway.mjs');
  const server = await startOwnServer({
    env: { PAYMENT_GATEWAY, SUPPORT_EMAIL: 'help@example.com' },
  });
  const page = await openApp(await makeTenant(server, { card: null }));
  await openTab(page, 'Profile');
  await expect(row(page, 'Contact support')).toContainText('help@example.com');
  await row(page, 'Payment methods').click();
  await button(page, 'Add a card').click();
  await expect(text(page, /Visa.*7777/)).toBeVisible();
});

test('a new name and photo are saved, and leaving early asks first', async ({
  server,
  openApp,
}) => {
  const tenant = await makeTenant(server);
  const page = await openApp(tenant);
  await openFromProfile(page, 'Edit profile');
  await field(page, 'Your name').fill('Tess Okafor');
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();

  const library = button(page, 'Choose from library: Profile photo');
  await chooseFiles(library, {
    name: 'bad.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('no'),
  });
  await expect(page.getByRole('alert')).toContainText("couldn't be read");

  await setOffline(page, true);
  await chooseFiles(library, await photoFile({ width: 3000, height: 1500 }));
  await expect(text(page, 'Uploads when online')).toBeVisible();
  await inspect(page, 'edit-profile');
  await setOffline(page, false);
  await button(page, 'Save').click();
  await expect(heading(page, 'Profile')).toBeVisible();

  const me = await bodyOf(tenant.get('/me'));
  expect(me.displayName).toBe('Tess Okafor');
  const photo = await sharp(await bodyOf(tenant.get(me.photoUrl))).metadata();
  expect(photo).toMatchObject({ format: 'jpeg', width: 2048, height: 1024 });
});

test('a notification alerts and opens its booking, unless its topic is off', async ({
  server,
  openApp,
}) => {
  const host = await makeHost(server);
  const page = await openApp(host);
  await openTab(page, 'Profile');
  await firstLookAtNews(page);
  const deal = await dealIn(server, 'requested', { host });
  await row(page, 'New storage request').click();
  await expect(row(page, 'Accept')).toBeVisible();
  await button(page, 'Back').click();

  await row(page, 'Notification settings').click();
  await page.getByRole('switch', { name: 'Bookings' }).click();
  await expect
    .poll(async () => (await bodyOf(host.get('/me'))).notificationSettings.bookings)
    .toBe(false);
  await inspect(page, 'notification-settings');
  await button(page, 'Back').click();

  await deal.act('tenant', 'cancel');
  await expect(row(page, 'Notifications')).toContainText('2 new');
  expect(await text(page, 'Booking cancelled').count()).toBe(0);
  await row(page, 'Notifications').click();
  await expect(row(page, 'Booking cancelled')).toBeVisible();
  await button(page, 'Back').click();
  await expect(row(page, 'Notifications')).not.toContainText('new');
});

for (const theme of ['dark', 'light']) {
  test(`a host sees earnings, ratings and notifications (${theme})`, async ({
    startOwnServer,
    openApp,
  }) => {
    const deal = await dealIn(await startOwnServer(), 'ended');
    await bodyOf(
      deal.tenant.post(`/bookings/${deal.id}/ratings`, {
        stars: 4,
        comment: 'Dry and easy to reach.',
      }),
    );
    const page = await openApp(deal.host, { theme });

    await openTab(page, 'Earnings');
    await expect(row(page, 'Dry garage').first()).toContainText('Paid');
    await inspect(page, `earnings-${theme}`);
    await openTab(page, 'Profile');
    await inspect(page, `profile-${theme}`);
    await row(page, 'Ratings received').click();
    await expect(page.getByRole('img', { name: '4 out of 5 stars' })).toBeVisible();
    await inspect(page, `ratings-${theme}`);
    await button(page, 'Back').click();
    await row(page, 'Notifications').click();
    await expect(row(page, 'You have a new rating')).toBeVisible();
    await inspect(page, `notifications-${theme}`);
  });
}

test('an alert of a new address opens on it, and is then read', async ({ server, openApp }) => {
  const { tenant, host, listing } = await dealIn(server, 'active');
  await tenant.post('/notifications/read').expect(200);
  const page = await openApp(tenant);
  await openTab(page, 'Profile');
  await firstLookAtNews(page);
  await host.patch(`/listings/${listing.id}`, { address: 'Torstraße 9, Berlin' }).expect(200);

  await row(page, 'The host changed the address').click();
  await expect(text(page, 'Torstraße 9, Berlin')).toBeInViewport();
  await expect.poll(() => bodyOf(tenant.get('/notifications/unread'))).toMatchObject({ count: 0 });
  await inspect(page, 'address-changed');
});

test('notifications that were never opened can be read offline', async ({ server, openApp }) => {
  const page = await openApp(await makeHost(server));
  await openTab(page, 'Profile');
  await expect(row(page, 'Notifications')).toContainText('1 new');
  await setOffline(page, true);
  await row(page, 'Notifications').click();
  await expect(row(page, 'Your ID is verified')).toBeVisible();
});

test("signing out clears the user's data and keeps the theme", async ({ server, openApp }) => {
  const tenant = await makeTenant(server);
  const page = await openApp(tenant);
  await openTab(page, 'Profile');
  await radio(page, 'Light').click();
  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();

  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(stored).not.toMatch(new RegExp(`${tenant.user.id}|${tenant.refreshToken}`));
  expect(await stored()).toContain('light');
});

test('an account can be deleted, but not while a booking runs', async ({ server, openApp }) => {
  const deal = await dealIn(server, 'accepted');
  const page = await openApp(deal.tenant);
  await openFromProfile(page, 'Delete account');
  await expect(page.getByRole('dialog')).toContainText('End or cancel your running bookings');
  await expect(button(page, 'Delete my account')).toBeDisabled();
  await inspect(page, 'delete-account');

  await deal.act('tenant', 'cancel');
  await button(page, 'Delete my account').click();
  await expect(button(page, 'Create account')).toBeVisible();
  expect((await deal.tenant.get('/me')).status).toBe(401);
});
