import { addDaysTo, formatDate } from '@storage/rules';
import { dealIn, goToDate, today } from '../backend/test/support/bookings';
import {
  button,
  expect,
  expectAccessible,
  field,
  heading,
  photoFile,
  radio,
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
  fillClaim,
  goOn,
  openChooser,
  openClaimForm,
} from './support/claimSteps';

test('an incident is refused for each rule, with all errors at once', async ({
  server,
  openApp,
}) => {
  const deal = await dealIn(server, 'active');
  const date = await today(server);
  const page = await openApp(deal.tenant);
  await openClaimForm(page);
  await expect(field(page, 'Incident date')).toHaveAttribute('min', date);
  await expect(field(page, 'Incident date')).toHaveAttribute('max', date);
  await expect(page.getByRole('alert')).toHaveCount(0);
  await expect(field(page, 'Police reference')).toBeHidden();

  await radio(page, 'Theft').click();
  await field(page, 'Police reference').fill('7'.repeat(81));
  await goOn(page);
  await expect(page.getByRole('alert')).toContainText([
    'Police reference can have 80 characters. Remove 1',
    'Incident date is required',
    'Description is required',
  ]);
  await screenshot(page, 'insurance-errors');
  await field(page, 'Police reference').fill('7'.repeat(80));

  await field(page, 'Incident date').fill(addDaysTo(date, 1));
  await expect(
    alertSaying(page, `in the future. Pick ${formatDate(date)} or earlier`),
  ).toBeVisible();
  await field(page, 'Incident date').fill(addDaysTo(date, -1));
  await expect(alertSaying(page, `Coverage began on ${formatDate(date)}`)).toBeVisible();
  await field(page, 'Incident date').fill(date);

  await field(page, 'Description').fill(`  ${'💧'.repeat(9)}  `);
  await expect(alertSaying(page, 'at least 10 characters. Add 1')).toBeVisible();
  await field(page, 'Description').fill('水'.repeat(2001));
  await expect(alertSaying(page, 'can have 2,000 characters. Remove 1')).toBeVisible();
  await field(page, 'Description').fill('💧'.repeat(2000));
  await expect(page.getByRole('alert')).toHaveCount(0);
  await goOn(page);
  await goOn(page);
  await field(page, 'Amount').fill('1');
  await goOn(page);

  await goOn(page);
  await expect(alertSaying(page, 'Add at least one photo')).toBeVisible();
  await addPhotos(page, Array(31).fill(await photoFile({ width: 64, height: 48 })));
  await expect(alertSaying(page, 'There was room for only 30 more')).toBeVisible();
  await goOn(page);
  await fileClaim(page);
  const [claim] = await claimsOf(deal);
  expect(claim.description).toBe('💧'.repeat(2000));
  expect(claim.photoUrls).toHaveLength(30);
});

test('an amount is read as typed, or refused with its cause', async ({ server, openApp }) => {
  const deal = await dealIn(server, 'active');
  const page = await openApp(deal.tenant);
  await openClaimForm(page);
  await describeIncident(page, await today(server));

  const refusals = {
    '': 'Amount is required',
    0: 'Amount must be above zero',
    '-5': "can't be negative",
    '1e3': 'Use digits only',
    '1,2,3': 'A separator is misplaced',
    5000.01: 'You can claim up to €5,000.00',
  };
  for (const [typed, message] of Object.entries(refusals)) {
    await field(page, 'Amount').fill(typed);
    await goOn(page);
    await expect(alertSaying(page, message)).toBeVisible();
    await expect(field(page, 'Amount')).toHaveValue(typed);
  }
  const readings = {
    '1.234,50': '€1,234.50',
    ' €120 ': '€120.00',
    8.29: '€8.29',
    5000: '€5,000.00',
  };
  for (const [typed, reading] of Object.entries(readings)) {
    await field(page, 'Amount').fill(typed);
    await expect(text(page, `Read as ${reading}`)).toBeVisible();
    await expect(page.getByRole('alert')).toHaveCount(0);
  }
});

const CURRENCY_CASES = [
  {
    currency: 'JPY',
    locale: 'en-US',
    cap: 5000,
    shown: '¥5,000',
    above: '5001',
    bad: ['10.5', 'Use no decimals in JPY'],
  },
  {
    currency: 'KWD',
    locale: 'de-DE',
    cap: 5_000_000,
    shown: '5.000,000 KWD',
    above: '5000,001',
    bad: ['12.345', 'can be read two ways'],
  },
];

for (const { currency, locale, cap, shown, above, bad } of CURRENCY_CASES) {
  test(`the cap is ${shown}, and one tap claims all of it`, async ({ server, openApp }) => {
    const deal = await dealIn(server, 'active', {
      space: { currency },
      request: { declaredValue: cap + 1 },
    });
    const page = await openApp(deal.tenant, { locale });
    await openClaimForm(page);
    await fillClaim(page, { date: await today(server), amount: '1' });

    await button(page, 'Edit amount').click();
    await field(page, 'Amount').fill(bad[0]);
    await expect(alertSaying(page, bad[1])).toBeVisible();
    await field(page, 'Amount').fill(above);
    await expect(alertSaying(page, `You can claim up to ${shown}`)).toBeVisible();
    await button(page, `Claim ${shown} instead`).click();
    await goOn(page);
    await fileClaim(page);
    expect(await claimsOf(deal)).toMatchObject([{ amount: cap, currency }]);
  });
}

test('each booking that allows no claim says why', async ({ server, openApp }) => {
  const { tenant, host } = await dealIn(server, 'requested', { space: { title: 'Attic' } });
  const open = (state, title) => dealIn(server, state, { tenant, host, space: { title } });
  await open('cancelled', 'Shed');
  await open('active', 'Garage');
  await (await open('active', 'Cellar')).claim({ amount: 500_000 });
  const page = await openApp(tenant);
  await openChooser(page);

  await expect(group(page, 'Attic: Not insured yet')).toContainText('You can claim from then');
  await expect(group(page, 'Shed: Never insured')).toContainText('cancelled before check-in');
  await expect(group(page, 'Cellar: Nothing left to claim')).toContainText(
    'whole limit of €5,000.00',
  );
  await expect(page.getByRole('button', { name: /You can claim/ })).toHaveText(/Garage/);
  await screenshot(page, 'insurance-chooser');
});

test("days end at midnight in the listing's zone, with the phone in another", async ({
  startOwnServer,
  openApp,
}) => {
  const server = await startOwnServer({ env: { SUPPORT_EMAIL: 'help@example.com' } });
  const day = addDaysTo(await today(server), 2);
  const nextDay = addDaysTo(day, 1);
  const lastDay = addDaysTo(nextDay, 30);
  const justBeforeMidnight = { hour: 23.95 };
  const justAfterMidnight = { hour: 0.001 };
  await goToDate(server, day, justBeforeMidnight);
  const deal = await dealIn(server, 'ending');
  const page = await openApp(deal.tenant, {
    timezoneId: 'America/Los_Angeles',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await openClaimForm(page);

  await field(page, 'Incident date').fill(nextDay);
  await expect(alertSaying(page, 'The date is in the future')).toBeVisible();
  await goToDate(server, nextDay, justAfterMidnight);
  await expect(field(page, 'Incident date')).toHaveAttribute('max', nextDay);
  await expect(page.getByRole('alert')).toHaveCount(0);

  const filedAtNight = await deal.claim({ amount: 100 });
  await deal.check('out');
  await goToDate(server, lastDay, justBeforeMidnight);
  await field(page, 'Incident date').fill(addDaysTo(nextDay, 1));
  await expect(alertSaying(page, `Coverage ended on ${formatDate(nextDay)}`)).toBeVisible();
  await fillClaim(page, { date: nextDay, amount: '100' });
  await fileClaim(page);
  expect(await claimsOf(deal)).toMatchObject([{ incidentDate: nextDay }, {}]);

  await page.getByRole('button', { name: 'View coverage' }).click();
  await expect(heading(page, `Claims open until ${formatDate(lastDay)}`)).toBeVisible();
  await screenshot(page, 'insurance-claims-only');
  await button(page, 'File a claim').click();
  await field(page, 'Description').fill('One more thing was wet.');
  await goToDate(server, addDaysTo(lastDay, 1), justAfterMidnight);
  await expect(text(page, 'Coverage has ended')).toBeVisible();
  await expect(
    text(page, `The last day to claim was ${formatDate(lastDay)}. Your draft is kept`),
  ).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'insurance-closed');
  await button(page, 'Close').click();
  await button(page, 'Read your draft').click();
  await expect(group(page, 'Draft')).toContainText('One more thing was wet.');
  await button(page, 'Copy text').click();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain('One more thing');

  await button(page, 'Close').click();
  const card = page.getByRole('button', { name: filedAtNight.reference });
  await expect(card).toContainText(formatDate(nextDay));
  await card.click();
  await expect(group(page, 'Timeline')).toContainText(formatDate(nextDay));
  await expect(button(page, 'Contact support')).toBeVisible();
});
