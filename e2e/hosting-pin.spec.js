import {
  button,
  expect,
  expectAccessible,
  field,
  heading,
  makeHost,
  makeTenant,
  publishListing,
  screenshot,
  test,
  text,
} from './support';
import { standingAt } from './support/bookingSteps';
import { fillBasics, findAddress, GRAZ, next, ownListings } from './support/listingSteps';

test("the pin takes the device's position, and a draft can be dropped", async ({
  server,
  openApp,
}) => {
  const geolocation = { latitude: GRAZ.lat, longitude: GRAZ.lon };
  const page = await openApp(await makeHost(server), { geolocation });
  await fillBasics(page);
  await field(page, 'Address').fill('The barn behind the mill');
  await button(page, 'Use my position').click();
  await expect(text(page, 'The pin is set')).toBeVisible();
  await expect(text(page, '47.0707° N, 15.4395° E')).toBeVisible();
  await next(page);
  await expect(field(page, 'Total area')).toBeVisible();

  await button(page, 'Close').click();
  await button(page, 'Discard').click();
  await button(page, 'Discard listing').click();
  await expect(heading(page, 'Earn from your spare space')).toBeVisible();
});

test('an address in another town takes the pin along', async ({ server, openApp }) => {
  const page = await openApp(await makeHost(server), { viewport: { width: 320, height: 640 } });
  await fillBasics(page);
  await findAddress(page);
  await expect(button(page, 'Confirm pin')).toBeInViewport();
  await button(page, 'Confirm pin').click();

  await field(page, 'Address').fill('Hauptstr. 1, Hamburg');
  await expect(text(page, 'The address has changed')).toBeVisible();
  await expect(button(page, 'Confirm pin')).toBeHidden();
  await next(page);
  await expect(text(page, /We found only the town: Hamburg/)).toBeVisible();
  await button(page, 'Confirm pin').click();
  await expect(text(page, /Pin: 53\.\d+° N/)).toBeVisible();

  // A hamlet that the town data lacks keeps the pin, once the host confirms it.
  await field(page, 'Address').fill('Xqzzyplugh 3');
  await next(page);
  await button(page, 'Confirm pin').click();
  await next(page);
  await expect(field(page, 'Total area')).toBeVisible();
});

test('an exact pin moves only when asked, and must be at its address', async ({
  server,
  openApp,
}) => {
  const host = await makeHost(server);
  const lakeside = { lat: 52.447, lon: 13.63 };
  await publishListing(host, { ...lakeside, address: 'Bölschestraße 22, Berlin' });
  const page = await openApp(host);
  async function saveAddress(address) {
    await button(page, 'Edit').click();
    await next(page);
    await field(page, 'Address').fill(address);
    await button(page, 'Save changes').click();
  }

  await saveAddress('Bölschestraße 22a, Berlin');
  await expect(text(page, 'Changes saved')).toBeVisible();
  const edited = { ...lakeside, address: 'Bölschestraße 22a, Berlin', isPinApproximate: false };
  expect(await ownListings(host)).toMatchObject([edited]);

  await saveAddress('9 Deansgate, Manchester M3 4EN');
  await expect(text(page, "The pin isn't at this address")).toBeVisible();
  await screenshot(page, 'wizard-pin-elsewhere');
  await expectAccessible(page);
  expect(await ownListings(host)).toMatchObject([edited]);
  await button(page, 'Move pin to the town').click();
  await button(page, 'Save changes').click();
  await expect
    .poll(() => ownListings(host))
    .toMatchObject([{ town: 'Manchester', isPinApproximate: true }]);

  const [listing] = await ownListings(host);
  const tenantPage = await openApp(await makeTenant(server), standingAt(listing));
  await tenantPage.getByRole('button', { name: /^Dry garage.*approximate location/ }).click();
  await expect(text(tenantPage, 'The location is approximate')).toBeVisible();
});

test('a slow answer is dropped, the address gives the currency, and a rough fix is approximate', async ({
  server,
  openApp,
}) => {
  const geolocation = { latitude: 42.99, longitude: -81.25, accuracy: 900 };
  const page = await openApp(await makeHost(server), { geolocation, theme: 'light' });
  await fillBasics(page);
  const held = new Promise((resolve) => page.route(/geocode\?/, resolve, { times: 1 }));
  await field(page, 'Address').fill('Graz');
  await button(page, 'Find address').click();
  await field(page, 'Address').fill('5 Dundas Street, London');
  const answered = page.waitForResponse(/geocode\?/);
  await (await held).continue();
  await answered;

  await next(page);
  await expect(text(page, 'We found only the town: London, England')).toBeVisible();
  await screenshot(page, 'wizard-town-only');
  await button(page, 'Not this one?').click();
  await page.getByRole('button', { name: /^London, Ontario/ }).click();
  await button(page, 'Use my position').click();
  await expect(text(page, 'The pin is approximate')).toBeVisible();
  await next(page);
  await expect(page.getByRole('button', { name: /^Currency: CAD/ })).toBeVisible();
});
