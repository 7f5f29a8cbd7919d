import { publishListing } from '../../backend/test/support/actors';
import { bodyOf } from '../../backend/test/support/client';
import { button, field, openTab } from './steps';

export const group = (scope, name) => scope.getByRole('group', { name, exact: true });
export const nextStep = (page) => group(page, 'Next step');
export const sheet = (page) => page.getByRole('dialog');

export const bookingsOf = async (client) => (await bodyOf(client.get('/bookings'))).items;

let spacesPlaced = 0;

/** A space of its own on the map, so that tests on one server never see each other's. */
export function publishLoneSpace(host, overrides) {
  spacesPlaced += 1;
  const place = {
    lat: 48.5 + (spacesPlaced % 20) * 0.25,
    lon: 9.5 + Math.floor(spacesPlaced / 20),
  };
  return publishListing(host, { ...place, ...overrides });
}

export const standingAt = ({ lat, lon }) => ({ geolocation: { latitude: lat, longitude: lon } });

/** From Explore, with the device at the listing. */
export async function openRequestForm(page, listing) {
  await page.getByRole('button', { name: new RegExp(`^${listing.title}`) }).click();
  await button(page, 'Request storage').click();
}

export async function fillRequest(page, { area = '2.5', value = '900' } = {}) {
  await field(page, 'Area').fill(area);
  await field(page, 'Declared value').fill(value);
}

export const bookingCard = (page, title = 'Dry garage') =>
  page.getByRole('group', { name: new RegExp(`^${title}, `) });

/** Opens the app for one side of a deal, on its list of bookings. */
export async function openBookingList(openApp, deal, role, options) {
  const page = await openApp(deal[role], options);
  await openTab(page, role === 'tenant' ? 'Bookings' : 'Requests');
  return page;
}

export async function openBooking(openApp, deal, role, options) {
  const page = await openBookingList(openApp, deal, role, options);
  await bookingCard(page, deal.listing.title).getByRole('button').first().click();
  await nextStep(page).waitFor();
  return page;
}

/** The server carries out the next matching POSTs, but their replies never arrive. */
export async function loseNextReply(page, path, { times = 1 } = {}) {
  let lost = 0;
  await page.route(
    (url) => url.pathname === path,
    async (route) => {
      if (lost === times || route.request().method() !== 'POST') return route.fallback();
      lost += 1;
      await route.fetch();
      return route.abort();
    },
  );
}
