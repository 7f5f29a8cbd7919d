import { Deal, dealIn, decideClaim, today } from '../backend/test/support/bookings';
import {
  bodyOf,
  button,
  expect,
  expectAccessible,
  field,
  heading,
  openTab,
  photoFile,
  radio,
  reloadOffline,
  screenshot,
  test,
  text,
} from './support';
import { group } from './support/bookingSteps';
import {
  addPhotos,
  alertSaying,
  claimsOf,
  describeIncident,
  fileClaim,
  goOn,
  openBooking,
  openClaim,
  picture,
  STORY,
} from './support/claimSteps';
import { press, tabTo } from './support/keyboardSteps';

const SYDNEY = { lat: -33.87, lon: 151.21, address: 'George Street 1, Sydney' };

async function requestWithDeclaredValue(page, deal, check) {
  await page
    .getByRole('button', { name: /Dry garage/ })
    .first()
    .click();
  await expect(text(page, /€5,000/)).toBeVisible();
  await button(page, 'Request storage').click();
  await field(page, 'Area').fill('2.5');
  await field(page, 'Declared value').fill('6200');
  await check();
  await button(page, 'Submit request').click();
  await expect(heading(page, 'Not insured yet')).toBeVisible();
  deal.id = (await bodyOf(deal.tenant.get('/bookings'))).items[0].id;
}

for (const theme of ['dark', 'light']) {
  test(`€6,200 declared, €3,800 claimed and €3,000 approved leave €2,000 (${theme})`, async ({
    startOwnServer,
    openApp,
  }) => {
    test.slow();
    const server = await startOwnServer();
    const deal = await Deal.open(server);
    const page = await openApp(deal.tenant, {
      theme,
      geolocation: { latitude: 52.52, longitude: 13.405 },
    });
    const look = async (name) => {
      await expectAccessible(page);
      await screenshot(page, `insurance-${name}-${theme}`);
    };

    await requestWithDeclaredValue(page, deal, async () => {
      await expect(picture(page, 'Covered: €5,000.00. Not insured: €1,200.00')).toBeVisible();
      const summary = text(page, '€5,000.00 is covered and €1,200.00 is not');
      await expect(summary).toContainText('starts when the host confirms');
      await summary.scrollIntoViewIfNeeded();
      await look('booking-form');
    });

    await deal.act('host', 'accept');
    await deal.addItem({ name: 'Oak table', value: 300_000 });
    await deal.addItem({ name: 'Chair', quantity: 4, value: 20_000 });
    await deal.addItem({ name: 'Bicycle' });
    await deal.submit('in');
    await expect(
      text(page, 'You have checked in. Coverage starts when the host confirms it.'),
    ).toBeVisible();
    await deal.confirm('in');
    await expect(heading(page, 'Insured up to €5,000.00')).toBeVisible();

    await button(page, 'File a claim').click();
    await radio(page, 'Water').click();
    await field(page, 'Incident date').fill(await today(server));
    await field(page, 'Description').fill(STORY);
    await look('incident');
    await goOn(page);
    await page.getByRole('checkbox', { name: 'Oak table' }).click();
    await page.getByRole('checkbox', { name: 'Chair, 4 × €200.00 = €800.00' }).click();
    await look('items');
    await goOn(page);
    await expect(group(page, 'Total of 2 items: €3,800.00')).toBeVisible();
    await expect(group(page, 'Left after this claim: €1,200.00')).toBeVisible();
    await look('amount');
    await goOn(page);
    await addPhotos(page);
    await expect(button(page, 'Remove photo 1')).toBeVisible();
    await look('photos');
    await goOn(page);
    await look('review');
    await fileClaim(page);
    await look('filed');
    const [claim] = await claimsOf(deal);
    expect(claim).toMatchObject({ amount: 380_000, cause: 'water', description: STORY });
    expect(claim.itemIds).toHaveLength(2);

    await page.getByRole('button', { name: 'View coverage' }).click();
    await expect(picture(page, 'Remaining: €1,200.00. Pending: €3,800.00')).toBeVisible();
    await button(page, 'File a claim').click();
    await describeIncident(page, await today(server));
    await field(page, 'Amount').fill('1200.01');
    await expect(alertSaying(page, 'You can claim up to €1,200.00')).toBeVisible();
    await look('refused');
    await button(page, 'Discard draft').click();
    await button(page, 'Discard').click();

    const reason = 'The chairs can be repaired.';
    await decideClaim(server, claim.id, { status: 'approved', approvedAmount: 300_000, reason });
    await expect(
      picture(page, 'Remaining: €2,000.00. Pending: €0.00. Approved: €3,000.00'),
    ).toBeVisible();
    const decided = page.getByRole('button', { name: `${claim.reference}, Partly approved` });
    await expect(decided).toBeVisible();
    await look('coverage');
    await decided.click();
    await expect(group(page, 'Summary')).toContainText('€3,000.00approved, of €3,800.00 claimed');
    await expect(group(page, 'Summary')).toContainText(reason);
    await expect(button(page, 'Add evidence')).toBeHidden();
    await look('approved');
  });
}

test('says "Not insured yet" and why, also after a restart offline', async ({
  server,
  openApp,
}) => {
  const deal = await dealIn(server, 'accepted', { space: SYDNEY });
  const page = await openApp(deal.tenant);
  await openBooking(page);
  await expect(heading(page, 'Not insured yet')).toBeVisible();

  await reloadOffline(page);
  await openBooking(page);
  await button(page, 'View coverage').click();
  await expect(heading(page, 'Not insured yet')).toBeVisible();
  await expect(button(page, 'File a claim')).toBeDisabled();
  await expect(text(page, /the host confirms it\. You can claim from then/)).toBeVisible();
  await expect(group(page, 'Limit: €5,000.00')).toBeVisible();
  await expect(text(page, 'Australia/Sydney')).toBeVisible();
  await screenshot(page, 'insurance-not-started');
});

test('one tap closes a gap before check-in, and after it', async ({ server, openApp }) => {
  const deal = await dealIn(server, 'accepted', { request: { declaredValue: 100_000 } });
  await deal.addItem({ quantity: 2, value: 80_000 });
  const page = await openApp(deal.tenant);
  await openTab(page, 'Inventory');
  await expect(text(page, '€600.00 is not insured')).toBeVisible();
  await screenshot(page, 'insurance-gap');
  await button(page, 'Declare €1,600.00').click();
  await expect(text(page, '€600.00 is not insured')).toBeHidden();
  expect((await deal.get()).declaredValue).toBe(160_000);

  await deal.check('in');
  await deal.addItem({ name: 'Lamp', value: 1 });
  await page.reload();
  await openTab(page, 'Inventory');
  await expect(text(page, '€0.01 is not insured')).toBeVisible();
  await button(page, 'Declare €1,600.01').click();
  await expect(text(page, '€0.01 is not insured yet')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Declare/ })).toBeHidden();
});

test('a claim opened from an item has it picked, at its check-in value', async ({
  server,
  openApp,
}) => {
  const deal = await dealIn(server, 'accepted');
  const { id } = await deal.addItem();
  await deal.check('in');
  await deal.addItem({ id, value: 200_000 });
  await deal.addItem({ name: 'Lamp', value: 4000 });
  const page = await openApp(deal.tenant);
  await openTab(page, 'Inventory');
  await page.getByRole('button', { name: /^Bicycle/ }).click();
  await page.getByRole('button', { name: /claim/i }).click();

  await field(page, 'Incident date').fill(await today(server));
  await field(page, 'Description').fill(STORY);
  await goOn(page);
  await expect(page.getByRole('checkbox', { name: 'Bicycle, €800.00' })).toBeChecked();
  await expect(page.getByRole('checkbox', { name: 'Lamp' })).toContainText('Added after check-in');
  await goOn(page);
  await expect(field(page, 'Amount: Bicycle')).toHaveValue('800.00');
});

test('the tenant adds evidence and withdraws, and the host sees only how it stands', async ({
  server,
  openApp,
}) => {
  const deal = await dealIn(server, 'active');
  const claim = await deal.claim();
  const [page, hostPage] = [await openApp(deal.tenant), await openApp(deal.host)];
  for (const each of [page, hostPage]) await openClaim(each, claim);

  await button(page, 'Add evidence').click();
  const sheet = page.getByRole('dialog');
  await expect(button(sheet, 'Send evidence')).toBeDisabled();
  await field(sheet, 'Note').fill('Repair quote: €3,650');
  await addPhotos(sheet);
  await expect(button(sheet, 'Remove photo 1')).toBeVisible();
  await screenshot(page, 'insurance-evidence');
  await button(sheet, 'Send evidence').click();
  await expect(sheet).toBeHidden();
  await expect(text(page, 'Repair quote: €3,650')).toBeVisible();
  await expect(button(page, 'Evidence photo, 1 of 1')).toBeVisible();

  await expect(group(hostPage, 'Summary')).toContainText('you owe nothing');
  await expect(button(hostPage, 'Withdraw claim')).toBeHidden();
  await button(page, 'Withdraw claim').click();
  await button(sheet, 'Withdraw').click();
  await expect(group(page, 'Summary')).toContainText('Withdrawn');
  await expect(group(hostPage, 'Summary')).toContainText('Withdrawn');
  await expect(hostPage.locator('body')).not.toContainText(/Repair quote|through the roof/);
  await screenshot(hostPage, 'insurance-host');

  await hostPage.getByRole('button', { name: 'View coverage' }).click();
  await expect(picture(hostPage, 'Remaining: €5,000.00. Pending: €0.00')).toBeVisible();
  await expect(button(hostPage, 'File a claim')).toBeHidden();
});

test('a claim can be filed with the keyboard alone', async ({ server, openApp }) => {
  const deal = await dealIn(server, 'active');
  const page = await openApp(deal.tenant);
  const { keyboard } = page;

  await press(page.getByRole('tab', { name: 'Profile' }));
  await press(page.getByRole('button', { name: 'Insurance claims' }));
  await press(button(page, 'File a claim'));
  await press(page.getByRole('button', { name: /You can claim up to/ }));
  await press(radio(page, 'Theft'), 'Space');
  await tabTo(field(page, 'Police reference'));
  await keyboard.type('B-2027/114');
  // Only today is covered, so stepping each part of the date finds it, in whatever order they come.
  const incidentDate = await today(server);
  await tabTo(field(page, 'Incident date'));
  for (const key of ['ArrowUp', 'ArrowRight', 'ArrowUp', 'ArrowRight', 'ArrowUp']) {
    await keyboard.press(key);
  }
  await expect(field(page, 'Incident date')).toHaveValue(incidentDate);
  await tabTo(field(page, 'Description'));
  await keyboard.type('The bicycle is gone.');
  await press(button(page, 'Continue'));
  await press(page.getByRole('checkbox', { name: 'Bicycle' }), 'Space');
  await press(button(page, 'Continue'));
  await tabTo(field(page, 'Amount: Bicycle'));
  await press(button(page, 'Continue'));
  const chooser = page.waitForEvent('filechooser');
  await press(button(page, 'Choose from library: Photos'));
  await (await chooser).setFiles(await photoFile());
  await expect(button(page, 'Remove photo 1')).toBeVisible();
  await press(button(page, 'Continue'));
  await expect(button(page, 'File claim')).toBeEnabled();
  await press(button(page, 'File claim'));

  await expect(text(page, 'Your claim is filed')).toBeVisible();
  expect(await claimsOf(deal)).toMatchObject([
    { amount: 80_000, cause: 'theft', policeReference: 'B-2027/114', incidentDate },
  ]);
});

test('a limit that approved claims have used up no longer reads as insured', async ({
  server,
  openApp,
}) => {
  const deal = await dealIn(server, 'active');
  const claim = await deal.claim({ amount: 500_000 });
  const page = await openApp(deal.tenant);
  await openBooking(page);
  await expect(group(page, 'Insurance')).toContainText('€0.00 of coverage left');

  await decideClaim(server, claim.id, { status: 'approved' });
  await expect(heading(page, 'Coverage is used up')).toBeVisible();
  await expect(group(page, 'Insurance')).not.toContainText('Insured up to');

  await deal.addItem({ name: 'Piano', value: 500_000 });
  await button(page, 'View coverage').click();
  await expect(text(page, 'Claims take up your whole limit')).toBeVisible();
  await expect(text(page, /not insured/i)).toHaveCount(0);
});
