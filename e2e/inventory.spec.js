import { dealIn } from '../backend/test/support/bookings';
import {
  bodyOf,
  button,
  chooseFiles,
  expect,
  expectAccessible,
  field,
  heading,
  makeTenant,
  openTab,
  reloadOffline,
  screenshot,
  setOffline,
  test,
  text,
  uploadPhoto,
} from './support';

// The server reads a time ahead as its own present.
const LATEST = '2999-01-01T00:00:00Z';

const row = (page, name) => page.getByRole('button', { name }).filter({ visible: true });
const savedItems = async (deal) => (await bodyOf(deal.tenant.get(deal.path('items')))).items;

async function openInventory(openApp, tenant, options) {
  const page = await openApp(tenant, options);
  await openTab(page, 'Inventory');
  await expect(text(page, /No items yet|Nothing in storage yet|^\d+ items?/)).toBeVisible();
  return page;
}

async function fillNewItem(page, name, value) {
  await button(page, 'Add item').click();
  await field(page, 'Name').fill(name);
  await field(page, 'Value per unit').fill(value);
}

test('Acceptance check 8: Offline inventory', async ({ server, openApp }) => {
  const deal = await dealIn(server, 'accepted');
  const phone = await openInventory(openApp, deal.tenant);
  const tablet = await openInventory(openApp, deal.tenant);

  await setOffline(phone, true);
  await fillNewItem(phone, 'Skis', '250');
  await chooseFiles(button(phone, 'Choose from library: Photos'));
  await expect(button(phone, 'Remove photo 1')).toBeVisible();
  await button(phone, 'Save item').click();
  await expect(row(phone, 'Skis')).toContainText('Not synced');

  await reloadOffline(phone);
  await openTab(phone, 'Inventory');
  await expect(row(phone, 'Skis')).toContainText('Not synced');
  await screenshot(phone, 'inventory-offline');
  expect(await savedItems(deal)).toEqual([]);

  await setOffline(phone, false);
  await expect(row(tablet, 'Skis')).toContainText('€250.00', { timeout: 10_000 });
  await expect(row(phone, 'Skis')).not.toContainText('Not synced');
  expect(await savedItems(deal)).toMatchObject([{ photoUrls: [expect.stringMatching(/\.jpg$/)] }]);
});

for (const theme of ['dark', 'light']) {
  test(`items are found, edited, retrieved and deleted (${theme})`, async ({ server, openApp }) => {
    const deal = await dealIn(server, 'active', { request: { declaredValue: 100_000 } });
    const photoUrls = [await uploadPhoto(deal.tenant)];
    await deal.addItem({ name: 'Café chairs', category: 'furniture', quantity: 4, value: 4500 });
    await deal.addItem({ name: 'Record player', category: 'hi-fi', value: 32_000, photoUrls });
    const page = await openInventory(openApp, deal.tenant, { theme });
    await expect(text(page, '€300.00 is not insured')).toBeVisible();
    await screenshot(page, `inventory-${theme}`);
    await expectAccessible(page);

    await field(page, 'Search items').fill(' CAFE');
    await expect(row(page, 'Bicycle')).toBeHidden();
    await row(page, 'Café chairs').click();
    await field(page, 'Quantity').fill('0');
    await button(page, 'Save item').click();
    await expect(text(page, 'Quantity must be at least 1')).toBeVisible();
    await field(page, 'Quantity').fill('6');
    await field(page, 'Value per unit').fill('12,50');
    await expect(text(page, 'All 6 together: €75.00')).toBeVisible();
    await page.getByRole('switch', { name: 'Retrieved' }).click();
    await screenshot(page, `item-form-${theme}`);
    await expectAccessible(page);
    await button(page, 'Save item').click();
    await expect(row(page, 'Café chairs')).toContainText('Retrieved');

    await field(page, 'Search items').fill('');
    await row(page, 'Record player').click();
    await row(page, 'Delete item').click();
    await button(page.getByRole('dialog'), 'Delete').click();
    await expect(text(page, '1 item · 1 retrieved')).toBeVisible();
    await expect
      .poll(() => savedItems(deal))
      .toEqual(expect.arrayContaining([expect.objectContaining({ value: 1250, retrieved: true })]));
    await expect.poll(() => savedItems(deal)).toHaveLength(2);
  });
}

test('a refused edit is shown and blocks no other', async ({ server, openApp }) => {
  const deal = await dealIn(server, 'accepted');
  const page = await openInventory(openApp, deal.tenant);
  const refusal = { status: 409, json: { code: 'too_many_items', message: 'No more room' } };
  await page.route(/\/items\/[\da-f-]{36}$/, (route) => route.fulfill(refusal), { times: 1 });

  await setOffline(page, true);
  for (const name of ['Lamp', 'Rug']) {
    await fillNewItem(page, name, '10');
    await button(page, 'Save item').click();
  }
  await setOffline(page, false);
  await expect(text(page, "“Lamp” wasn't saved")).toBeVisible();
  await expect.poll(() => savedItems(deal)).toMatchObject([{ name: 'Rug' }]);
  await screenshot(page, 'inventory-refused');

  await button(page, 'Correct it').click();
  await button(page, 'Save item').click();
  await expect.poll(() => savedItems(deal)).toHaveLength(2);
});

test('two devices edit one item: each writes only what it touched', async ({ server, openApp }) => {
  const deal = await dealIn(server, 'accepted');
  const [bicycle, rug] = [await deal.addItem(), await deal.addItem({ name: 'Rug' })];
  const elsewhere = (changes) =>
    bodyOf(deal.tenant.patch(`/items/${bicycle.id}`, { ...changes, updatedAt: LATEST }));
  const page = await openInventory(openApp, deal.tenant);
  await row(page, 'Rug').waitFor();
  await setOffline(page, true);
  const photoUrls = [await uploadPhoto(deal.tenant)];
  await elsewhere({ value: 150_000, photoUrls });
  await bodyOf(deal.tenant.delete(`/items/${rug.id}`));

  await row(page, 'Rug').click();
  await button(page, 'Save item').click();
  await expect(row(page, 'Rug')).not.toContainText('Not synced');
  await row(page, 'Bicycle').click();
  await field(page, 'Name').fill('Tandem');
  await field(page, 'Quantity').fill('2');
  await button(page, 'Save item').click();
  await expect(row(page, 'Tandem')).toContainText('Not synced');
  await elsewhere({ quantity: 3 });

  await setOffline(page, false);
  await expect(text(page, 'won over yours: a quantity of 2')).toBeVisible();
  await button(page, 'Apply mine again').click();
  await expect
    .poll(() => savedItems(deal))
    .toMatchObject([{ name: 'Tandem', quantity: 2, value: 150_000, photoUrls }]);
});

test("a declined request's items stay, and are copied to the next", async ({ server, openApp }) => {
  const deal = await dealIn(server, 'requested');
  await deal.addItem();
  const page = await openInventory(openApp, deal.tenant);
  await deal.act('host', 'decline');
  await expect(text(page, 'This request was declined')).toBeVisible();
  await expect(row(page, 'Bicycle')).toBeVisible();

  const space = { title: 'Warm attic' };
  const next = await dealIn(server, 'requested', { tenant: deal.tenant, space });
  await expect(text(page, 'You made a list for Dry garage')).toBeVisible();
  await button(page, 'Copy 1 item').click();
  await expect.poll(() => savedItems(next)).toMatchObject([{ name: 'Bicycle', value: 80_000 }]);
});

test('closing the form asks before it drops what was typed', async ({ server, openApp }) => {
  const page = await openInventory(openApp, (await dealIn(server, 'requested')).tenant);
  await fillNewItem(page, 'Lamp', '10');
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Name')).toHaveValue('Lamp');
  await button(page, 'Close').click();
  await button(page, 'Discard').click();
  await expect(text(page, 'No items yet')).toBeVisible();
});

test('each booking has its own items, and an item leads to a claim', async ({
  server,
  openApp,
}) => {
  const { tenant } = await dealIn(server, 'active');
  await dealIn(server, 'accepted', { tenant, space: { title: 'Warm attic' } });
  const page = await openInventory(openApp, tenant);

  await button(page, 'Booking: Warm attic').click();
  await page.getByRole('radio', { name: 'Dry garage' }).click();
  await row(page, 'Bicycle').click();
  await row(page, 'File a claim').click();
  await expect(heading(page, 'File a claim')).toBeVisible();
});

test('with no booking, the inventory points to Explore', async ({ server, openApp }) => {
  const page = await openInventory(openApp, await makeTenant(server));
  await button(page, 'Find a space').click();
  await expect(page.getByRole('tab', { name: 'Explore' })).toHaveAttribute('aria-selected', 'true');
});
