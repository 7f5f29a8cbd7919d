import { addDaysTo, formatDate } from '@storage/rules';
import { dealIn, goToDate, today } from '../backend/test/support/bookings';
import { supportDesk } from '../backend/test/support/claims';
import {
  bodyOf,
  button,
  chooseFiles,
  expect,
  expectAccessible,
  field,
  heading,
  openTab,
  radio,
  screenshot,
  test,
  text,
} from './support';
import { group } from './support/bookingSteps';
import {
  addPhotos,
  addReceipts,
  alertSaying,
  claimsOf,
  describeIncident,
  fileClaim,
  goOn,
  openBooking,
  openClaim,
  openClaimForm,
  picture,
  STORY,
} from './support/claimSteps';

const CELLAR = [
  { name: 'Armchair', value: 30_000 },
  { name: 'Bicycle', value: 80_000 },
  { name: 'Books', quantity: 40, value: 500 },
  { name: 'Guitar', value: 45_000 },
  { name: 'Oak table', value: 90_000 },
  { name: 'Rug', value: 25_000 },
  { name: 'Tent', value: 15_000 },
];

async function floodCellar({ server, openApp }, options) {
  const deal = await dealIn(server, 'accepted', options);
  for (const item of CELLAR) await deal.addItem(item);
  await deal.check('in');
  return { deal, page: await openApp(deal.tenant), date: await today(server) };
}

async function tapAndType(input, words) {
  await input.click({ position: { x: 8, y: 20 } });
  await input.fill(words);
}

const pick = (page, name) => page.getByRole('checkbox', { name }).click();
const detailOf = async (deal) => bodyOf(deal.tenant.get(`/claims/${(await claimsOf(deal))[0].id}`));

/** The text of the page that pressing `entry` sends to the printer. */
async function printedBy(entry) {
  const page = entry.page();
  await page.evaluate(() => {
    window.printed = undefined;
    const spyOn = ({ target: { contentWindow: frame } }) => {
      if (frame) frame.print = () => (window.printed = frame.document.body.textContent);
    };
    document.addEventListener('load', spyOn, { capture: true });
  });
  await entry.click();
  return (await page.waitForFunction(() => window.printed)).jsonValue();
}

test('seven lines, two changed, with their photos and two receipts take at most 35 taps', async ({
  server,
  openApp,
}) => {
  const { deal, page, date } = await floodCellar({ server, openApp });
  await page.getByRole('tab', { name: 'Bookings' }).waitFor();
  await page.evaluate(() => {
    window.taps = 0;
    document.addEventListener('pointerdown', () => (window.taps += 1), { capture: true });
  });

  await openBooking(page);
  await button(page, 'File a claim').click();
  await radio(page, 'Water').click();
  await tapAndType(field(page, 'Incident date'), date);
  await tapAndType(field(page, 'Description'), STORY);
  await goOn(page);
  for (const { name } of CELLAR) await pick(page, name);
  await expect(group(page, 'Total of 7 items: €3,050.00')).toBeVisible();
  await goOn(page);
  await tapAndType(field(page, 'How many: Books'), '12');
  await expect(field(page, 'Amount: Books')).toHaveValue('60.00');
  await radio(group(page, 'Bicycle'), 'Repairable').click();
  await tapAndType(field(page, 'Repair cost: Bicycle'), '120,50');
  await expect(group(page, 'Total of 7 items: €2,230.50')).toBeVisible();
  await screenshot(page, 'insurance-lines');
  await goOn(page);
  for (const { name } of CELLAR) {
    await expect(button(page, `${name} before, 1 of 1`)).toBeVisible();
    await chooseFiles(button(page, `Take photo: ${name}`));
    await expect(button(page, `${name} now, 1 of 1`)).toBeVisible();
  }
  await addReceipts(page, ['Quote.pdf', 'Receipt.pdf']);
  await goOn(page);
  await fileClaim(page);

  const taps = await page.evaluate(() => window.taps);
  test.info().annotations.push({ type: 'taps', description: String(taps) });
  expect(taps).toBeLessThanOrEqual(35);
  const claim = await detailOf(deal);
  expect(claim.amount).toBe(223_050);
  expect(claim.lines.slice(1, 3)).toMatchObject([
    { name: 'Bicycle', quantity: 1, loss: 'repair', amount: 12_050, flags: [] },
    { name: 'Books', quantity: 12, loss: 'lost', amount: 6000, flags: [] },
  ]);
  expect(claim.lines.flatMap(({ photoUrls }) => photoUrls)).toEqual(claim.photoUrls);
  expect(claim.photoUrls).toHaveLength(7);
  expect(Object.values(claim.documentNames).sort()).toEqual(['Quote.pdf', 'Receipt.pdf']);
  expect(await printedBy(page.getByRole('button', { name: 'Claim file' }))).toContain('Guitar');
});

test('lines are flagged while typed, trimmed only on request, and carried into a new claim', async ({
  server,
  openApp,
}) => {
  const request = { declaredValue: 200_000 };
  const { deal, page, date } = await floodCellar({ server, openApp }, { request });
  const thrownAway = await deal.addItem({ name: 'Laptop' });
  await bodyOf(deal.tenant.delete(`/items/${thrownAway.id}`));
  await openClaimForm(page);
  await field(page, 'Incident date').fill(date);
  await field(page, 'Description').fill(STORY);
  await goOn(page);
  await expect(page.getByRole('checkbox', { name: 'Laptop' })).toContainText('Taken out');
  for (const name of ['Books', 'Oak table']) await pick(page, name);
  await button(page, 'Add something unlisted').click();
  await goOn(page);
  await expect(alertSaying(page, 'Name is required')).toBeVisible();
  await field(page, 'Unlisted thing 1').fill('Sleigh');
  await goOn(page);

  await expect(group(page, 'Sleigh')).toContainText('Not in the inventoryAdd a receipt');
  await field(page, 'How many: Books').fill('41');
  await expect(alertSaying(page, 'You stored only 40')).toBeVisible();
  await field(page, 'How many: Books').fill('40');
  await field(page, 'Amount: Oak table').fill('1800');
  await expect(group(page, 'Oak table')).toContainText('Above the recorded value');
  await field(page, 'Amount: Sleigh').fill('500');
  await expect(button(page, 'Continue')).toBeHidden();
  await expect(group(page, 'Total of 3 items: €2,500.00')).toContainText('€500.00 above');
  await screenshot(page, 'insurance-above');
  await button(page, 'Trim to €2,000.00').click();
  await expect(group(page, 'Books: €200.00 → €160.00')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'insurance-trim');
  await radio(page, 'Oak table').click();
  await button(page, 'Use these amounts').click();
  await expect(field(page, 'Amount: Oak table')).toHaveValue('1300.00');
  await field(page, 'Amount: Sleigh').fill('400');
  await goOn(page);
  await screenshot(page, 'insurance-matching');
  await addPhotos(page);
  await addReceipts(page, ['Table.pdf']);
  await goOn(page);
  await fileClaim(page);
  const first = await detailOf(deal);
  expect(first.lines.map(({ flags }) => flags)).toEqual([[], ['above_value'], ['not_listed']]);

  await test.step('an item in an open claim is flagged, and no longer once that is withdrawn', async () => {
    await page.getByRole('button', { name: 'View coverage' }).click();
    await button(page, 'File a claim').click();
    await field(page, 'Incident date').fill(date);
    await field(page, 'Description').fill('More books were wet.');
    await goOn(page);
    await pick(page, 'Books');
    await expect(text(page, 'Already in another claim')).toBeVisible();
    await button(page, 'Close').click();
    await button(page, 'Back').click();

    await button(page, 'Withdraw claim').click();
    await button(page, 'Withdraw').click();
    await button(page, 'Start a new claim from this one').click();
    await button(page, 'Replace it').click();
    await expect(field(page, 'Description')).toHaveValue(STORY);
    for (let step = 0; step < 4; step += 1) await goOn(page);
    await expect(text(page, 'Already in another claim')).toBeHidden();
    await fileClaim(page);
  });
  const { id, lines, photoUrls, documentUrls } = await detailOf(deal);
  expect(id).not.toBe(first.id);
  expect(first).toMatchObject({ lines, photoUrls, documentUrls });
});

test('a raise counts from the next day, on Coverage and in the claim form', async ({
  startOwnServer,
  openApp,
}) => {
  const server = await startOwnServer();
  const deal = await dealIn(server, 'active', { request: { declaredValue: 100_000 } });
  await deal.addItem({ name: 'Laptop', value: 150_000 });
  const firstDay = await today(server);
  const nextDay = addDaysTo(firstDay, 1);
  const page = await openApp(deal.tenant, { theme: 'light' });
  await openTab(page, 'Inventory');
  await expect(text(page, `€2,300.00 for incidents from ${formatDate(nextDay)}`)).toBeVisible();
  await button(page, 'Declare €2,300.00').click();
  await expect(text(page, '€1,300.00 is not insured yet')).toBeVisible();

  await openBooking(page);
  await button(page, 'View coverage').click();
  await expect(picture(page, 'Limit: €1,000.00. Remaining: €1,000.00')).toBeVisible();
  await button(page, 'Raise declared value').click();
  const value = field(page, 'What your things are worth');
  await value.fill('900');
  await expect(text(page, 'can only rise from €2,300.00')).toBeVisible();
  await value.fill('6000');
  await expect(text(page, '€5,000.00 is covered and €1,000.00 is not')).toContainText(
    `from ${formatDate(nextDay)}. Until then the limit stays €1,000.00`,
  );
  await screenshot(page, 'insurance-raise');
  await button(page, 'Raise value').click();
  await expect(group(page, 'Limits')).toContainText(
    `Up to €1,000.00For incidents on ${formatDate(firstDay)}Up to €5,000.00`,
  );
  const proof = page.getByRole('button', { name: 'Proof of cover' });
  expect(await printedBy(proof)).toContain('5,000.00');

  await goToDate(server, nextDay);
  await expect(heading(page, 'Insured up to €5,000.00')).toBeVisible();
  await button(page, 'File a claim').click();
  await describeIncident(page, firstDay);
  await field(page, 'Amount').fill('1500');
  await expect(alertSaying(page, 'You can claim up to €1,000.00')).toBeVisible();
  await button(page, 'Previous').click();
  await button(page, 'Previous').click();
  await describeIncident(page, nextDay);
  await expect(page.getByRole('alert')).toHaveCount(0);
  await expect(text(page, 'Needs a recently raised limit')).toBeVisible();
});

test('a question, unsent evidence, an appeal, a correction and a payment all show', async ({
  server,
  openApp,
}) => {
  const deal = await dealIn(server, 'active');
  const claim = await deal.claim({ amount: 101_000 });
  const desk = supportDesk(server, claim);
  const page = await openApp(deal.tenant, { permissions: ['clipboard-read', 'clipboard-write'] });
  const [summary, unsent] = [group(page, 'Summary'), group(page, 'Unsent evidence')];
  await openClaim(page, claim);
  await expect(summary).toContainText("Support's turn");

  await bodyOf(desk.decide({ status: 'reviewing' }));
  await bodyOf(desk.ask('Do you have the receipt?'));
  await expect(summary).toContainText(/Your turn.*Do you have the receipt\?/);
  await screenshot(page, 'insurance-question');
  await button(page, 'Answer support').click();
  await addReceipts(page, ['Receipt.pdf']);
  await button(page, 'Send answer').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(button(group(page, 'Timeline'), 'Open Receipt.pdf')).toBeVisible();

  await button(page, 'Add evidence').click();
  await field(page, 'Note').fill('The receipt says €1,010.');
  await bodyOf(desk.decide({ status: 'approved', approvedAmount: 10_100, reason: 'As billed.' }));
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(unsent).toContainText('The receipt says €1,010.');
  await button(page, 'Appeal the decision').click();
  await button(page, 'Send appeal').click();
  await expect(summary).toContainText('Under appeal');
  await expect(unsent).toBeHidden();

  await button(page, 'Add evidence').click();
  await field(page, 'Note').fill('One more thought.');
  await bodyOf(desk.decide({ status: 'approved', reason: 'We misread it.' }));
  await bodyOf(desk.pay(60_000, 'SEPA 4711'));
  await expect(group(page, 'Still owed to you: €410.00')).toBeVisible();
  await expect(group(page, 'Timeline')).toContainText(
    /Partly approved · €101\.00.*Appeal answered: approved · €1,010\.00.*SEPA 4711/,
  );
  await button(unsent, 'Copy text').click();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('One more thought.');
});
