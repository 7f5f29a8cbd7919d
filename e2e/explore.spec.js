import path from 'node:path';
import {
  bodyOf,
  button,
  expect,
  expectAccessible,
  field,
  heading,
  makeHost,
  makeTenant,
  publishListing,
  radio,
  reloadOffline,
  screenshot,
  setOffline,
  test,
  text,
  uploadPhoto,
} from './support';

// The server is shared, so each test has a town of its own.
const TOWNS = {
  reykjavik: { lat: 64.1466, lon: -21.9426 },
  dusseldorf: { lat: 51.2217, lon: 6.7762 },
  lisbon: { lat: 38.7223, lon: -9.1393 },
  madrid: { lat: 40.4168, lon: -3.7038 },
  vienna: { lat: 48.2082, lon: 16.3738 },
  dublin: { lat: 53.3498, lon: -6.2603 },
  osaka: { lat: 34.6937, lon: 135.5023 },
  rome: { lat: 41.9028, lon: 12.4964 },
  london: { lat: 51.5072, lon: -0.1276 },
};

const northOf = ({ lat, lon }, km) => ({ lat: lat + km / 111.2, lon });
const at = ({ lat, lon }) => ({ geolocation: { latitude: lat, longitude: lon } });

const cards = (page) => page.getByRole('button', { name: / (away|from the centre), / });
const card = (page, title) => page.getByRole('button', { name: new RegExp(`^${title},`) });
const startsWith = (titles) => titles.map((title) => new RegExp(`^\\W*${title}`));
const expectCards = (page, titles) => expect(cards(page)).toHaveText(startsWith(titles));

async function publishAll(server, spaces) {
  const host = await makeHost(server);
  const mediaUrls = [await uploadPhoto(host)];
  const listings = [];
  for (const space of spaces) listings.push(await publishListing(host, { mediaUrls, ...space }));
  return { host, listings };
}

async function searchFor(page, address) {
  await field(page, 'Address or town').fill(address);
  await field(page, 'Address or town').press('Enter');
}

test('Acceptance check 1: Empty Explore', async ({ server, openApp }) => {
  await publishAll(server, [{ title: 'Far barn', ...northOf(TOWNS.reykjavik, 40) }]);
  const page = await openApp(await makeTenant(server), at(TOWNS.reykjavik));

  await expect(heading(page, 'No spaces nearby')).toBeVisible();
  await expect(text(page, 'within 10 km of your location')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Widen radius to 25 km').click();
  await button(page, 'Widen radius to 50 km').click();
  await expectCards(page, ['Far barn']);
});

test('Acceptance check 11: Location denied', async ({ server, openApp }) => {
  await publishAll(server, [{ title: 'Lake cellar', ...northOf(TOWNS.dusseldorf, 1) }]);
  const page = await openApp(await makeTenant(server));

  await expect(text(page, "We don't have your location")).toBeVisible();
  await button(page, 'Use my location').click();
  await expect(text(page, 'Location is turned off for this app')).toBeVisible();
  await searchFor(page, 'Xqzzyplugh');
  await expect(text(page, "We can't find that place")).toBeVisible();

  await searchFor(page, 'bahnstrasse 1, 40212 DUSSELDORF');
  await expectCards(page, ['Lake cellar']);
  await expect(field(page, 'Address or town')).toHaveValue(/^D[uü]sseldorf.*Germany/);

  await page.reload();
  await expectCards(page, ['Lake cellar']);
});

test('a town alone says so, and offers ways to get nearer', async ({ server, openApp }) => {
  await publishAll(server, [
    { title: 'Altona cellar', lat: 53.55, lon: 9.94 },
    { title: 'Bergedorf barn', lat: 53.485, lon: 10.23 },
  ]);
  const page = await openApp(await makeTenant(server));
  await searchFor(page, '22765');
  await expect(text(page, 'Add the town')).toBeVisible();

  await searchFor(page, 'Hamburg');
  await expect(text(page, 'We found only the town')).toBeVisible();
  await expect(text(page, '1 space within 10 km of the centre of Hamburg')).toBeVisible();
  await expect(card(page, 'Altona cellar')).toContainText('km from the centre');
  await screenshot(page, 'explore-town-only');
  await expectAccessible(page);
  await button(page, 'All of Hamburg').click();
  await expectCards(page, ['Altona cellar', 'Bergedorf barn']);

  await button(page, 'Not this one?').click();
  await page.getByRole('button', { name: /^Hamburg, New York/ }).click();
  await expect(heading(page, 'No spaces nearby')).toBeVisible();
  await button(page, 'Not this one?').click();
  await page.getByRole('button', { name: /^Hamburg, Germany/ }).click();
  await button(page, 'Districts').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Altona/ })
    .click();
  await expect(card(page, 'Altona cellar')).toContainText(/\d m from the centre/);

  await button(page, 'Map').click();
  await field(page, 'Map of spaces').click({ position: { x: 200, y: 520 } });
  await screenshot(page, 'explore-search-here');
  await button(page, 'Search here').click();
  await expect(field(page, 'Address or town')).toHaveValue('Point on the map');
  await field(page, 'Map of spaces').hover({ position: { x: 60, y: 520 } });
  await page.mouse.down();
  await page.mouse.move(120, 500, { steps: 4 });
  await page.mouse.up();
  await expect(button(page, 'Search here')).toBeVisible();
  await button(page, 'List').click();
  await expect(text(page, 'within 25 km of the point on the map')).toBeVisible();
});

test('without a location, starts from the network and credits its source', async ({
  startOwnServer,
  openApp,
}) => {
  const server = await startOwnServer({ env: { TRUST_PROXY: 'loopback' } });
  await publishAll(server, [{ title: 'Mews loft', ...TOWNS.london }]);
  // Loopback is in no town. This address is only looked up in the bundled file.
  const extraHTTPHeaders = { 'X-Forwarded-For': '81.2.69.160' };
  const page = await openApp(await makeTenant(server), { extraHTTPHeaders });

  await expectCards(page, ['Mews loft']);
  await expect(text(page, '1 space within 10 km of London')).toBeVisible();
  await expect(page.getByRole('link', { name: /DB-IP/ })).toBeVisible();
});

test('sorts and filters the results', async ({ server, openApp }) => {
  const spot = (km) => northOf(TOWNS.lisbon, km);
  await publishAll(server, [
    { title: 'Near', ...spot(0.5), pricePerM2Month: 2000, type: 'office', totalAreaM2: 30 },
    { title: 'Fair', ...spot(2), pricePerM2Month: 1100, facilities: ['lock', 'heated'] },
    { title: 'Cheap', ...spot(9), pricePerM2Month: 1000, totalAreaM2: 2 },
  ]);
  const page = await openApp(await makeTenant(server), at(TOWNS.lisbon));
  const sheet = page.getByRole('dialog');

  async function sortBy(name) {
    await page.getByRole('button', { name: /^Sort:/ }).click();
    await radio(sheet, name).click();
  }
  async function filter(choose) {
    await page.getByRole('button', { name: /^Filters/ }).click();
    await button(sheet, 'Clear all').click();
    await button(page, 'Filters').click();
    await choose();
    await button(sheet, 'Show spaces').click();
  }

  await expectCards(page, ['Near', 'Fair', 'Cheap']);
  await expect(card(page, 'Fair')).toHaveAccessibleName(
    /€11\.00 per m².* km away.*Lockable, Heated/,
  );
  await expectAccessible(page);
  await sortBy('Cheapest');
  await expectCards(page, ['Cheap', 'Fair', 'Near']);
  await sortBy('Best value');
  await expectCards(page, ['Fair', 'Cheap', 'Near']);

  await filter(async () => {
    await field(sheet, 'Max price').fill('-5');
    await expect(button(sheet, 'Show spaces')).toBeDisabled();
    await field(sheet, 'Max price').fill('10,50');
  });
  await expectCards(page, ['Cheap']);
  await filter(() => field(sheet, 'Min free area').fill('2,5'));
  await expectCards(page, ['Fair', 'Near']);
  await filter(() => radio(sheet, 'Office').click());
  await expectCards(page, ['Near']);
  await filter(() => sheet.getByRole('checkbox', { name: 'Heated' }).click());
  await expectCards(page, ['Fair']);

  await filter(() => radio(sheet, 'Warehouse').click());
  await expect(heading(page, 'No spaces match')).toBeVisible();
  await button(page, 'Clear filters').click();
  await button(page, 'Radius: 10 km').click();
  await radio(sheet, '5 km').click();
  await expectCards(page, ['Fair', 'Near']);
});

test('drops a max price that was set in another currency', async ({ server, openApp }) => {
  await publishAll(server, [
    { title: 'Roman vault', ...TOWNS.rome, pricePerM2Month: 400 },
    { title: 'Osaka loft', ...TOWNS.osaka, currency: 'JPY', pricePerM2Month: 1200 },
  ]);
  const page = await openApp(await makeTenant(server), { ...at(TOWNS.rome), locale: 'en-US' });
  await expectCards(page, ['Roman vault']);
  await button(page, 'Filters').click();
  await field(page, 'Max price').fill('5');
  await button(page, 'Show spaces').click();
  await searchFor(page, 'Osaka');

  await expect(text(page, 'Spaces here are priced in JPY')).toBeVisible();
  await card(page, 'Osaka loft').click();
  await expect(text(page, 'Insured up to ¥5,000')).toBeVisible();
});

test('loads the next page at the end of the list', async ({ server, openApp }) => {
  const spaces = Array.from({ length: 23 }, (_, index) => ({
    title: `Unit ${index + 1}`,
    ...northOf(TOWNS.madrid, index * 0.4),
  }));
  await publishAll(server, spaces);
  const page = await openApp(await makeTenant(server), at(TOWNS.madrid));

  await expect(text(page, '20+ spaces within 10 km')).toBeVisible();
  await cards(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(card(page, 'Unit 23')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await expect(text(page, '23 spaces within 10 km')).toHaveCount(1);
});

test('shows price pins on a map that asks no other host', async ({ server, openApp }) => {
  await publishAll(server, [
    { title: 'North garage', ...northOf(TOWNS.vienna, 3), pricePerM2Month: 900 },
    { title: 'South attic', ...northOf(TOWNS.vienna, -2), pricePerM2Month: 1500 },
    { title: 'South cellar', ...northOf(TOWNS.vienna, -2), pricePerM2Month: 1500 },
  ]);
  const page = await openApp(await makeTenant(server), at(TOWNS.vienna));
  await expect(cards(page)).toHaveCount(3);
  expect(await page.locator('script[src*="BrowserMap"]').count()).toBe(0);
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));

  await button(page, 'Map').click();
  const north = page.getByRole('button', { name: /^€9\.00/ });
  const south = page.getByRole('button', { name: /^€15\.00/ });
  await expect(north).toBeInViewport();
  await expect(south).toHaveText('€15.00 +1');
  expect((await north.boundingBox()).y).toBeLessThan((await south.boundingBox()).y);
  await expectAccessible(page);

  await south.click();
  await expect(cards(page)).toHaveCount(2);
  await north.click();
  await card(page, 'North garage').click();
  await expect(heading(page, 'North garage')).toBeVisible();
  expect([...origins]).toEqual([server.url]);
});

test('shows the last results with a banner when offline', async ({ server, openApp }) => {
  await publishAll(server, [{ title: 'Liffey lock-up', ...TOWNS.dublin }]);
  const page = await openApp(await makeTenant(server), at(TOWNS.dublin));
  await expectCards(page, ['Liffey lock-up']);

  // The tenant has moved since, so the search is not the one that was saved.
  await page.context().setGeolocation(at(northOf(TOWNS.dublin, 30)).geolocation);
  await reloadOffline(page);
  await expect(text(page, "You're offline. This is the saved copy.")).toBeVisible();
  await button(page, 'Filters').click();
  await radio(page, 'Office').click();
  await button(page, 'Show spaces').click();
  await expect(button(page, 'Filters')).toBeVisible();
  await expect(text(page, 'Your new search runs once')).toBeVisible();
  await screenshot(page, 'explore-offline');
  await page.setViewportSize({ width: 390, height: 560 });
  await text(page, 'Hugo').scrollIntoViewIfNeeded();
  await expect(text(page, "You're offline. This is the saved copy.")).toBeInViewport();
  await card(page, 'Liffey lock-up').click();
  await expect(text(page, 'Level access from the street.')).toBeVisible();
  await button(page, 'Back').click();

  await setOffline(page, false);
  await expect(heading(page, 'No spaces nearby')).toBeVisible();
});

test('a listing shows its facts and cover, and leads on', async ({ server, openApp }) => {
  const place = northOf(TOWNS.rome, 60);
  const host = await makeHost(server);
  const listing = await publishListing(host, {
    ...place,
    title: 'Hill garage',
    mediaUrls: [await uploadPhoto(host), await uploadPhoto(host)],
    accessHours: [1, 2, 3].map((weekday) => ({ weekday, from: '08:00', to: '20:00' })),
  });
  const page = await openApp(await makeTenant(server), at(place));
  await card(page, 'Hill garage').click();

  await expect(text(page, 'Insured up to €5,000.00')).toBeVisible();
  await expect(text(page, '10 m² free of 10 m²')).toBeVisible();
  await expect(field(page, 'Monday to Wednesday: 08:00–20:00')).toBeVisible();
  await expect(field(page, 'Facilities')).toContainText(/Lockable.*Dry/);
  await expect(field(page, 'Host')).toContainText('ID verified');
  await expect(page.getByText('Torstraße')).toHaveCount(0);
  await expectAccessible(page);

  await button(page, 'Photo 1 of 2').click();
  await button(page, 'Next').click();
  await expect(field(page, 'Hill garage, 2 of 2')).toBeVisible();
  await button(page, 'Close').click();

  for (const name of [/Hosted by Hugo/, 'Message', 'Request storage']) {
    await page.getByRole('button', { name }).click();
    await expect(heading(page, 'About this space')).toBeHidden();
    await page.getByRole('button', { name: /^(Back|Close)$/ }).click();
  }

  await button(page, 'Back').click();
  await expectCards(page, ['Hill garage']);
  await bodyOf(host.post(`/listings/${listing.id}/pause`));
  await card(page, 'Hill garage').click();
  await expect(heading(page, 'This space is no longer listed')).toBeVisible();
});

test("plays a listing's video", async ({ server, openApp }) => {
  const place = northOf(TOWNS.madrid, 80);
  const host = await makeHost(server);
  const file = path.join(__dirname, '../backend/test/fixtures/with-location.webm');
  const video = await bodyOf(host.post('/media').attach('file', file));
  await publishListing(host, { ...place, mediaUrls: [video.url, await uploadPhoto(host)] });
  const page = await openApp(await makeTenant(server), at(place));

  await card(page, 'Dry garage').click();
  await button(page, 'Watch video').click();
  const player = page.locator('video');
  await expect.poll(() => player.evaluate(({ duration }) => duration)).toBeGreaterThan(0);
});
