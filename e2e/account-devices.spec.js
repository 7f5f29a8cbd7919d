import { dealIn } from '../backend/test/support/bookings';
import {
  bodyOf,
  button,
  chooseFiles,
  expect,
  field,
  fillNotificationsPage,
  heading,
  makeHost,
  makeTenant,
  openTab,
  PASSWORD,
  photoFile,
  test,
  text,
  uploadPhoto,
} from './support';

const row = (page, title) => page.getByRole('button', { name: new RegExp(`^${title}`) });

/** The server carries out the next such call on `/me`, and `finish(route, response)` ends it. */
const interceptMe = (page, method, finish) =>
  page.route('**/me', async (route) =>
    route.request().method() === method ? finish(route, await route.fetch()) : route.fallback(),
  );

test('a profile edit and a switch write only what was touched', async ({ server, openApp }) => {
  const tenant = await makeTenant(server);
  const page = await openApp(tenant);
  const written = [];
  page.on('request', (sent) => sent.method() === 'PATCH' && written.push(sent.postDataJSON()));
  async function editProfile(edit) {
    await button(page, 'Edit profile').click();
    await edit();
    await button(page, 'Save').click();
    await expect(heading(page, 'Profile')).toBeVisible();
  }

  await openTab(page, 'Profile');
  await editProfile(() => tenant.patch('/me', { displayName: 'From elsewhere' }));
  await editProfile(async () => {
    await tenant.patch('/me', { photoUrl: await uploadPhoto(tenant) });
    await field(page, 'Your name').fill('Tess Okafor');
  });
  await editProfile(async () => {
    await button(page, 'Remove photo 1').click();
    const large = await photoFile({ width: 4000, height: 3000 });
    await chooseFiles(button(page, 'Choose from library: Profile photo'), large);
  });
  await row(page, 'Notification settings').click();
  for (const name of ['Bookings', 'Messages']) await page.getByRole('switch', { name }).click();

  await expect
    .poll(() => written)
    .toEqual([
      { displayName: 'Tess Okafor' },
      { photoUrl: expect.stringContaining('/media/') },
      { notificationSettings: { bookings: false } },
      { notificationSettings: { messages: false } },
    ]);
});

test('news names the person and amount, and only what was loaded is marked as read', async ({
  server,
  openApp,
}) => {
  const host = await makeHost(server);
  await host.post('/notifications/read').expect(200);
  await fillNotificationsPage(host);
  await dealIn(server, 'requested', { host, request: { areaM2: 2.5 } });
  const page = await openApp(host);

  await openTab(page, 'Profile, 21 waiting');
  await row(page, 'Notifications').click();
  await expect(row(page, 'New storage request')).toContainText('Tess · €30.00 · Dry garage');
  await button(page, 'Back').click();
  await expect(page.getByRole('tab', { name: 'Profile, 1 waiting' })).toBeVisible();
});

test("one user's late reply does not reach the next", async ({ server, openApp }) => {
  const [first, next] = [await makeTenant(server), await makeHost(server)];
  const page = await openApp(first);
  const held = new Promise((resolve) => interceptMe(page, 'PATCH', (...call) => resolve(call)));
  await openTab(page, 'Profile');
  await row(page, 'Notification settings').click();
  // The second change waits for the reply to the first.
  for (const name of ['Bookings', 'Messages']) await page.getByRole('switch', { name }).click();
  const [route, response] = await held;
  await button(page, 'Back').click();
  await button(page, 'Sign out').click();

  await button(page, 'Sign in').click();
  await field(page, 'Email').fill(next.user.email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
  await expect(heading(page, 'My Spaces')).toBeVisible();
  await route.fulfill({ response });
  await openTab(page, 'Profile');
  await expect(text(page, next.user.email).first()).toBeVisible();
  expect((await bodyOf(next.get('/me'))).notificationSettings.messages).toBe(true);
});

test('a deleted account leaves every device though the reply is lost, and others are told that it is gone', async ({
  server,
  openApp,
}) => {
  const { tenant, host } = await dealIn(server, 'requested');
  const devices = [await openApp(tenant), await openApp(tenant)];
  for (const device of devices) await openTab(device, 'Profile');
  const hostPage = await openApp(host);
  await openTab(hostPage, 'Requests');
  await hostPage
    .getByRole('button', { name: /Dry garage/ })
    .first()
    .click();
  const ratingsCall = new Promise((resolve) => hostPage.route('**/ratings', resolve, { times: 1 }));
  await button(hostPage, 'Ratings of Tess').click();

  await interceptMe(devices[0], 'DELETE', (route) => route.abort());
  await button(devices[0], 'Delete account').click();
  await button(devices[0], 'Delete my account').click();
  for (const device of devices) {
    await expect(button(device, 'Create account')).toBeVisible();
    const stored = () => device.evaluate(() => JSON.stringify(localStorage));
    await expect.poll(stored).not.toContain(tenant.user.id);
  }
  await (await ratingsCall).continue();
  await expect(heading(hostPage, 'This account was deleted')).toBeVisible();
});
