// What a slow or lost reply, a second tap or a second device could cost the user.
import { dealIn, today } from '../backend/test/support/bookings';
import {
  bodyOf,
  button,
  chooseFiles,
  expect,
  field,
  makeHost,
  makeTenant,
  openTab,
  PASSWORD,
  radio,
  screenshot,
  setOffline,
  test,
  text,
  updateAsSupport,
  uploadPhoto,
} from './support';
import {
  bookingCard,
  fillRequest,
  loseNextReply,
  nextStep,
  openBooking,
  openRequestForm,
  publishLoneSpace,
  sheet,
  standingAt,
} from './support/bookingSteps';
import { goOn, openClaimForm, STORY } from './support/claimSteps';

// The server reads a time ahead as its own present.
const LATEST = '2999-01-01T00:00:00Z';

const row = (page, name) => page.getByRole('button', { name }).filter({ visible: true });

/** Keeps the next such call waiting. `next` resolves to its route. */
async function hold(page, url) {
  let arrive;
  const next = new Promise((resolve) => (arrive = resolve));
  await page.route(url, (route) => arrive(route), { times: 1 });
  return { next };
}

test('a request answered after its form was closed replaces no screen', async ({
  server,
  openApp,
}) => {
  const listing = await publishLoneSpace(await makeHost(server));
  const page = await openApp(await makeTenant(server), standingAt(listing));
  await openRequestForm(page, listing);
  await fillRequest(page);
  const call = await hold(page, '**/bookings');
  await button(page, 'Submit request').click();
  await button(page, 'Close').click();
  await button(page, 'Back').click();
  await (await call.next).continue();
  await expect(text(page, 'Request sent')).toBeVisible();
  await openTab(page, 'Bookings');
  await expect(bookingCard(page)).toBeVisible();
});

test('a check takes what is entered while it waits, and a draft that arrived unanswered goes', async ({
  server,
  openApp,
}) => {
  const deal = await dealIn(server, 'accepted');
  await deal.addItem();
  await deal.addItem({ name: 'Rug', photoUrls: [await uploadPhoto(deal.tenant)] });
  const page = await openBooking(openApp, deal, 'tenant');
  await button(page, 'Check in').click();
  const upload = await hold(page, '**/media');
  await chooseFiles(button(page, 'Take photo: Bicycle'));
  await upload.next;
  await button(page, 'Send check-in photos').click();
  await chooseFiles(button(page, 'Take photo: Rug'));
  await field(page, 'Note for the host').fill('The rug is rolled up.');
  await expect(button(page, 'Remove photo 2')).toBeVisible();
  await (await upload.next).continue();
  await expect(nextStep(page)).toContainText('Waiting for the host to confirm');
  const [{ note, items }] = (await deal.get()).checkEvents;
  expect(note).toBe('The rug is rolled up.');
  expect(items.find(({ name }) => name === 'Rug').photoUrls).toHaveLength(2);

  await deal.confirm('in');
  const notice = await hold(page, '**/notice');
  await button(page, 'Give notice').click();
  await button(page, 'Confirm notice').click();
  await expect(button(page, 'Not now')).toBeDisabled();
  await button(sheet(page), 'Close').click();
  await (await notice.next).fulfill({ status: 429, json: { message: 'Too fast' } });
  await expect(text(page, 'Too fast')).toBeVisible();

  await deal.act('tenant', 'notice');
  await deal.check('out');
  await button(page, 'Rate').click();
  await radio(page, '4 stars').click();
  const rating = await hold(page, /\/ratings?$/);
  await button(page, 'Send rating').click();
  await (await rating.next).fetch();
  await page.reload();
  await openTab(page, 'Bookings');
  await bookingCard(page).getByRole('button').first().click();
  await expect(text(page, 'Your rating got through')).toBeVisible();
  await expect(text(page, 'can no longer be sent')).toBeHidden();
});

test('two devices each add a photo, and a double tap discards one lost edit', async ({
  server,
  openApp,
}) => {
  const deal = await dealIn(server, 'accepted');
  const [old, theirs] = [await uploadPhoto(deal.tenant), await uploadPhoto(deal.tenant)];
  const bicycle = await deal.addItem({ photoUrls: [old] });
  const others = [await deal.addItem({ name: 'Rug' }), await deal.addItem({ name: 'Tent' })];
  const elsewhere = ({ id }, changes) =>
    bodyOf(deal.tenant.patch(`/items/${id}`, { ...changes, updatedAt: LATEST }));
  const page = await openApp(deal.tenant);
  await openTab(page, 'Inventory');
  await row(page, 'Bicycle').click();
  await setOffline(page, true);
  await elsewhere(bicycle, { photoUrls: [old, theirs] });
  await button(page, 'Remove photo 1').click();
  await chooseFiles(button(page, 'Take photo: Photos'));
  await button(page, 'Remove photo 1').waitFor();
  await button(page, 'Save item').click();
  for (const item of others) {
    await row(page, item.name).click();
    await field(page, 'Quantity').fill('2');
    await button(page, 'Save item').click();
    await expect(row(page, item.name)).toContainText('Not synced');
    await elsewhere(item, { quantity: 3 });
  }

  await setOffline(page, false);
  const discard = button(page, 'Discard change');
  await expect(discard).toHaveCount(2);
  const { items } = await bodyOf(deal.tenant.get(deal.path('items')));
  const { photoUrls } = items.find(({ id }) => id === bicycle.id);
  expect(photoUrls).toEqual([theirs, expect.not.stringContaining(old)]);

  await discard.first().dblclick();
  await expect(discard).toHaveCount(1);
  await expect(discard).toBeEnabled();
});

test('a claim line that is unpicked and picked again keeps its amount', async ({
  server,
  openApp,
}) => {
  const page = await openApp((await dealIn(server, 'active')).tenant);
  const bicycle = page.getByRole('checkbox', { name: 'Bicycle' });
  await openClaimForm(page);
  await field(page, 'Incident date').fill(await today(server));
  await field(page, 'Description').fill(STORY);
  await goOn(page);
  await bicycle.click();
  await goOn(page);
  await field(page, 'Amount: Bicycle').fill('123');
  await button(page, 'Previous').click();
  await bicycle.dblclick();
  await goOn(page);
  await expect(field(page, 'Amount: Bicycle')).toHaveValue('123');
});

test('an unanswered password, a typed message and an offline sign-out are all accounted for', async ({
  server,
  openApp,
}) => {
  const deal = await dealIn(server, 'requested');
  const page = await openBooking(openApp, deal, 'tenant');
  await page.getByRole('button', { name: /^Message/ }).click();
  await field(page, 'Write a message').fill('Is Friday fine?');
  await updateAsSupport(deal.tenant, { status: 'suspended' });
  await expect(field(page, 'Write a message')).toBeHidden();
  await expect(text(page, 'Is Friday fine?')).toBeVisible();
  await screenshot(page, 'chat-kept-draft');
  await updateAsSupport(deal.tenant, { status: 'active' });

  await page.reload();
  await openTab(page, 'Profile');
  await row(page, /password/i).click();
  await field(page, 'Current password').fill(PASSWORD);
  await field(page, 'New password').fill('a rather different phrase');
  await loseNextReply(page, '/me/password');
  await button(page, 'Save password').click();
  await expect(text(page, 'It may have been changed already')).toBeVisible();
  await screenshot(page, 'password-unanswered');
  await button(page, 'Close').click();

  await setOffline(page, true);
  await button(page, 'Sign out').click();
  await expect(sheet(page)).toContainText('1 unsent message');
  const refused = page.waitForEvent('requestfailed', (call) => call.url().endsWith('/logout'));
  await button(page, 'Sign out anyway').click();
  await refused;
  await setOffline(page, false);
  await expect.poll(async () => (await deal.tenant.get('/me')).status).toBe(401);
});
