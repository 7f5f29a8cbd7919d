import path from 'node:path';
import {
  bodyOf,
  button,
  chooseFiles,
  expect,
  expectAccessible,
  field,
  heading,
  makeHost,
  photoFile,
  publishListing,
  radio,
  screenshot,
  setOffline,
  signUp,
  test,
  text,
} from './support';
import { loseNextReply } from './support/bookingSteps';
import {
  checkbox,
  fillAllSteps,
  fillPrice,
  findAddress,
  GRAZ,
  next,
  ownListings,
  spaceCard,
} from './support/listingSteps';

test('Acceptance check 2: Publish without verification', async ({ server, openApp }) => {
  const host = await signUp(server);
  const { idStatus } = await bodyOf(host.patch('/me', { displayName: 'Nora', roles: ['host'] }));
  expect(idStatus).toBe('none');
  const page = await openApp(host);
  await fillAllSteps(page);
  await button(page, 'Publish').click();

  const prompt = page.getByRole('dialog');
  await expect(heading(prompt, 'Not ready to publish')).toBeVisible();
  await expect(text(prompt, 'Set up your payout account')).toBeVisible();
  await expectAccessible(page);
  await prompt.getByRole('button', { name: /Verify your ID/ }).click();
  await expect(button(page, 'Start ID check')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Publish').click();
  await expect(text(prompt, 'Verify your ID')).toBeVisible();
  expect(await ownListings(host)).toMatchObject([{ title: 'Brick cellar', state: 'draft' }]);
});

test('the wizard checks each step and publishes the space', async ({ server, openApp }) => {
  const host = await makeHost(server);
  const page = await openApp(host);
  await button(page, 'New listing').click();
  await next(page);
  await expect(text(page, 'Choose the type of space')).toBeVisible();
  await expect(text(page, 'Add a title')).toBeVisible();
  await radio(page, 'Basement').click();
  await field(page, 'Title').fill('x'.repeat(61));
  await expect(text(page, 'Title can have 60 characters')).toBeVisible();
  await field(page, 'Title').fill('Brick cellar');
  await expectAccessible(page);
  await next(page);

  await field(page, 'Address').fill('Xqzzyplugh');
  await next(page);
  await expect(text(page, "We can't find that place")).toBeVisible();
  await findAddress(page);
  await next(page);
  await expect(text(page, 'or confirm that it is right')).toBeVisible();
  await field(page, 'Map. Press it to move the pin').click({ position: { x: 240, y: 50 } });
  await expect(text(page, 'The pin is approximate')).toBeVisible();
  await expectAccessible(page);
  await next(page);

  await fillPrice(page);
  await expect(field(page, 'You get each month: €88.09')).toBeVisible();
  await next(page);

  await checkbox(page, 'Dry').click();
  await button(page, 'Add other hours').click();
  const weekend = field(page, 'Access hours 2');
  await next(page);
  await expect(text(weekend, 'Choose at least one day, or remove these hours')).toBeVisible();
  await checkbox(weekend, 'Sat').click();
  await button(weekend, 'Until: 16:00').click();
  await radio(page, '08:00').click();
  await expect(text(page, 'Closing time must be later than opening time')).toBeVisible();
  await button(weekend, 'From: 10:00').click();
  await radio(page, '06:30').click();
  await button(page, 'Add other hours').click();
  const lateFriday = field(page, 'Access hours 3');
  await checkbox(lateFriday, 'Fri').click();
  await button(lateFriday, 'Until: 16:00').click();
  await radio(page, '00:00').click();
  await field(page, 'Friday: 09:00–24:00').scrollIntoViewIfNeeded();
  await screenshot(page, 'wizard-hours');
  await expectAccessible(page);
  await next(page);

  await button(page, 'Publish').click();
  await page.getByRole('button', { name: /Add at least one photo/ }).click();
  await chooseFiles(button(page, 'Choose from library: Photos and videos'));
  await expect(button(page, 'Remove photo 1')).toBeVisible();
  await button(page, 'Publish').click();
  await expect(spaceCard(page, 'Brick cellar')).toContainText('Active');

  const [listing, ...others] = await ownListings(host);
  const town = await bodyOf(host.get('/geocode?q=Graz'));
  expect(others).toEqual([]);
  expect(listing).toMatchObject({
    state: 'active',
    type: 'basement',
    address: 'Herrengasse 16, 8010 graz',
    totalAreaM2: 12.5,
    pricePerM2Month: 829,
    currency: 'EUR',
    facilities: ['dry'],
  });
  expect(listing.lat).toBeGreaterThan(town.lat);
  expect(listing.lon).toBeGreaterThan(town.lon);
  expect(listing.mediaUrls).toHaveLength(1);
  expect(listing.accessHours).toHaveLength(6);
  expect(listing.accessHours).toContainEqual({ weekday: 6, from: '06:30', to: '08:00' });
});

test('an edit after a lost reply publishes one listing, with the edit', async ({
  server,
  openApp,
}) => {
  const host = await makeHost(server);
  const page = await openApp(host);
  await fillAllSteps(page);
  await loseNextReply(page, '/listings', { times: 2 });
  await button(page, 'Publish').click();
  await expect(text(page, "We couldn't reach the server")).toBeVisible();
  expect(await ownListings(host)).toHaveLength(1);

  await button(page, 'Previous').click();
  await checkbox(page, 'Heated').click();
  await next(page);
  await button(page, 'Publish').click();
  await expect(text(page, 'Your space is published')).toBeVisible();
  expect(await ownListings(host)).toMatchObject([{ state: 'active', facilities: ['heated'] }]);
});

test('a refused video is named, and Publish waits for the photos', async ({ server, openApp }) => {
  const host = await makeHost(server);
  const page = await openApp(host);
  const add = (file) => chooseFiles(button(page, 'Choose from library: Photos and videos'), file);
  await fillAllSteps(page);
  await add(path.join(__dirname, '../backend/test/fixtures/sound-only.mp4'));
  await expect(button(page, 'Remove video 2')).toBeVisible();
  await button(page, 'Publish').click();
  await expect(text(page, "This video is damaged or can't be played")).toBeVisible();
  await expect(button(page, 'Publish')).toBeEnabled();
  await expect(text(page, 'Step 5 of 5')).toBeVisible();
  await button(page, 'Remove video 2').click();

  const held = new Promise((resolve) => page.route('**/media', resolve, { times: 1 }));
  await add(await photoFile({ color: 'navy' }));
  await expect(button(page, 'Remove photo 2')).toBeVisible();
  await button(page, 'Publish').click();
  await (await held).continue();
  await expect(text(page, 'Your space is published')).toBeVisible();
  expect((await ownListings(host))[0].mediaUrls).toHaveLength(2);
});

test('a draft survives a restart, and waits for a connection', async ({ server, openApp }) => {
  const host = await makeHost(server);
  const page = await openApp(host);
  await fillAllSteps(page);
  await page.reload();

  await expect(spaceCard(page, 'Unfinished listing')).toContainText('Brick cellar');
  await button(page, 'Continue').click();
  await expect(button(page, 'Remove photo 1')).toBeVisible();
  await setOffline(page, true);
  await expect(button(page, 'Publish')).toBeDisabled();
  await setOffline(page, false);
  await button(page, 'Save as draft').click();

  await expect(spaceCard(page, 'Brick cellar')).toContainText('Draft');
  await expect(spaceCard(page, 'Unfinished listing')).toBeHidden();
  await button(page, 'Publish').click();
  await expect(spaceCard(page, 'Brick cellar')).toContainText('Active');
  expect(await ownListings(host)).toMatchObject([{ totalAreaM2: 12.5, pricePerM2Month: 829 }]);
});

test('a blocked draft leads to the step that it lacks', async ({ server, openApp }) => {
  const host = await makeHost(server);
  await bodyOf(host.post('/listings', { title: 'Half done' }));
  const page = await openApp(host);
  await button(page, 'Publish').click();
  await page.getByRole('button', { name: /Set a price/ }).click();
  await expect(field(page, 'Price')).toBeVisible();
});

test('an edit writes only what was touched, and an untouched form nothing', async ({
  server,
  openApp,
}) => {
  const host = await makeHost(server);
  const { id } = await publishListing(host, GRAZ);
  const page = await openApp(host);
  const written = [];
  page.on('request', (request) => {
    if (request.method() === 'PATCH') written.push(request.postDataJSON());
  });
  await button(spaceCard(page, 'Dry garage'), 'Edit').click();
  for (let step = 1; step < 5; step += 1) await next(page);
  await button(page, 'Save changes').click();

  await button(spaceCard(page, 'Dry garage'), 'Edit').click();
  await field(page, 'Title').fill('Very dry garage');
  const elsewhere = {
    description: 'Mind the step.',
    address: 'Annenstraße 9, Graz',
    accessHours: [{ weekday: 6, from: '07:00', to: '08:00' }],
  };
  await host.patch(`/listings/${id}`, elsewhere).expect(200);

  await button(page, 'Save changes').click();
  await expect
    .poll(() => ownListings(host))
    .toMatchObject([{ title: 'Very dry garage', ...elsewhere }]);
  expect(written).toEqual([{ title: 'Very dry garage' }]);
});

test('a host edits, pauses and deletes a space', async ({ server, openApp }) => {
  const host = await makeHost(server);
  const before = await publishListing(host, GRAZ);
  const page = await openApp(host);
  const space = spaceCard(page, 'Dry garage');

  await button(space, 'Edit').click();
  await field(page, 'Title').fill('Second thoughts');
  await button(page, 'Close').click();
  await expect(space).toContainText('Unsaved edits');
  await button(space, 'Edit').click();
  await button(page, 'Discard changes').click();
  await button(page, 'Discard').click();

  await button(space, 'Edit').click();
  await next(page);
  await next(page);
  await expect(field(page, 'Price')).toHaveValue('12.00');
  await field(page, 'Price').fill('14');
  await button(page, 'Save changes').click();
  await expect(space).toContainText('€14.00');
  expect(await ownListings(host)).toEqual([{ ...before, pricePerM2Month: 1400 }]);
  await expectAccessible(page);

  await button(space, 'Pause').click();
  await expect(space).toContainText('Paused');
  expect(await ownListings(host)).toMatchObject([{ state: 'paused' }]);

  await button(space, 'Delete').click();
  await page.route(`**/listings/${before.id}`, async (route) => {
    const response = await route.fetch();
    const isFirstDelete = route.request().method() === 'DELETE' && response.ok();
    await (isFirstDelete ? route.abort() : route.fulfill({ response }));
  });
  await button(page, 'Delete listing').click();
  await expect(text(page, 'Listing deleted')).toBeVisible();
  await expect(heading(page, 'Earn from your spare space')).toBeVisible();
  expect(await ownListings(host)).toEqual([]);
});
