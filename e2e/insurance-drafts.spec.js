import { dealIn, today } from '../backend/test/support/bookings';
import {
  button,
  expect,
  field,
  heading,
  PASSWORD,
  photoFile,
  reloadOffline,
  screenshot,
  setOffline,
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
  expectAtClaim,
  fileClaim,
  fillClaim,
  goOn,
  openClaim,
  openClaimForm,
  openClaims,
  STORY,
} from './support/claimSteps';

const FILING = '**/bookings/*/claims';
const RECEIPTS = /\/receipts\?/;

async function startClaim({ server, openApp }) {
  const deal = await dealIn(server, 'active');
  const page = await openApp(deal.tenant);
  await openClaimForm(page);
  return { deal, page, date: await today(server) };
}

const dropReply = (route) => route.fetch().then(() => route.abort());

/** The claim reaches the server, but neither its answer nor its receipt comes back. */
async function loseReply(page) {
  await page.route(RECEIPTS, (route) => route.abort());
  await page.route(FILING, dropReply, { times: 2 });
  await button(page, 'File claim').click();
  await expect(text(page, 'No answer yet')).toBeVisible();
}

/** Another device claims €3,800 just before this one's request arrives. */
async function fileAfterRival(page, deal) {
  await page.route(
    FILING,
    async (route) => {
      await deal.claim({ amount: 380_000 });
      await route.continue();
    },
    { times: 1 },
  );
  await button(page, 'File claim').click();
}

/** Timed in the page, so that a slow machine can't stretch the gap. */
const doubleTap = (control) =>
  control.evaluate(async (element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    const [clientX, clientY] = [x + width / 2, y + height / 2];
    const tap = () =>
      document
        .elementFromPoint(clientX, clientY)
        .dispatchEvent(new MouseEvent('click', { bubbles: true, clientX, clientY }));
    tap();
    await new Promise((resolve) => setTimeout(resolve, 150));
    tap();
  });

const continueDraft = async (page) => {
  await openClaims(page);
  await page.getByRole('button', { name: 'Draft, not filed yet' }).click();
};

test('a draft and its files survive going back, being offline and a restart', async ({
  server,
  openApp,
}) => {
  const { deal, page, date } = await startClaim({ server, openApp });
  await field(page, 'Description').fill('Half a thought');
  await button(page, 'Close').click();
  await page.getByRole('button', { name: /Draft, not filed yet.*Dry garage/ }).click();
  await expect(field(page, 'Description')).toHaveValue('Half a thought');

  await setOffline(page, true);
  await fillClaim(page, { date, amount: '19,99' });
  await button(page, 'Edit photos').click();
  await addReceipts(page, ['Receipt.pdf']);
  await goOn(page);
  await reloadOffline(page);
  await continueDraft(page);
  await expect(group(page, 'Amount of your claim')).toContainText('€19.99');
  await expect(group(page, 'Incident of your claim')).toContainText(STORY);
  await expect(button(page, 'Photo, 1 of 1').locator('img')).toHaveJSProperty('naturalWidth', 640);
  await expect(button(page, 'File claim')).toBeDisabled();
  await screenshot(page, 'insurance-offline');

  await setOffline(page, false);
  await fileClaim(page);
  expect(await claimsOf(deal)).toMatchObject([
    { amount: 1999, photoUrls: [expect.any(String)], documentUrls: [expect.any(String)] },
  ]);
  await button(page, 'Back').click();
  await expect(page.getByRole('button', { name: /^Claim CL-/ })).toBeVisible();
  await expect(text(page, 'Draft, not filed yet')).toBeHidden();
});

test('a claim can be started offline, for a booking that was never opened', async ({
  server,
  openApp,
}) => {
  const deal = await dealIn(server, 'active');
  const page = await openApp(deal.tenant);
  await page.waitForResponse(`**/bookings/${deal.id}`);
  await setOffline(page, true);
  await openClaimForm(page);
  await fillClaim(page, { date: await today(server), amount: '40' });

  await setOffline(page, false);
  await fileClaim(page);
  expect(await claimsOf(deal)).toMatchObject([{ amount: 4000 }]);
});

test('a double tap files nothing, and sending waits for the photos just picked', async ({
  server,
  openApp,
}) => {
  const { deal, page, date } = await startClaim({ server, openApp });
  const large = await photoFile({ width: 4000, height: 3000 });
  async function expectReviewAfterDoubleTap(name) {
    await doubleTap(button(page, name));
    await expect(button(page, 'File claim')).toBeEnabled();
    expect(await claimsOf(deal)).toEqual([]);
  }

  await describeIncident(page, date);
  await field(page, 'Amount').fill('50');
  await goOn(page);
  await addPhotos(page);
  await expect(button(page, 'Remove photo 1')).toBeVisible();
  await expectReviewAfterDoubleTap('Continue');
  await button(page, 'Edit amount').click();
  await expectReviewAfterDoubleTap('Back to review');
  await doubleTap(button(page, 'Discard draft'));
  await button(page, 'Keep it').click();

  await button(page, 'Edit photos').click();
  await addPhotos(page, [large, large, large]);
  await expect(button(page, 'Remove photo 4')).toBeVisible();
  await goOn(page);
  await fileClaim(page);
  expect((await claimsOf(deal))[0].photoUrls).toHaveLength(4);

  await button(page, 'Add evidence').click();
  await addPhotos(page, [large, large]);
  await button(page, 'Send evidence').click();
  await button(page, 'Evidence photo, 2 of 2').waitFor();
  await button(page, 'Back').click();
  await expect(page.getByRole('button', { name: /^Claim CL-/ })).not.toContainText('unsent');
  await expect(text(page, 'Draft, not filed yet')).toBeHidden();
});

test('a photo that fails to upload is retried alone', async ({ server, openApp }) => {
  const { deal, page, date } = await startClaim({ server, openApp });
  await describeIncident(page, date);
  await field(page, 'Amount').fill('50');
  await goOn(page);
  let uploads = 0;
  await page.route('**/media', (route) => (++uploads === 2 ? route.abort() : route.continue()));

  await addPhotos(page, [await photoFile(), await photoFile({ color: 'navy' })]);
  const retry = page.getByRole('button', { name: /^Retry upload/ });
  await expect(retry).toHaveCount(1);
  await screenshot(page, 'insurance-upload-failed');
  await retry.click();
  await expect(retry).toBeHidden();
  await goOn(page);
  await fileClaim(page);
  expect((await claimsOf(deal))[0].photoUrls).toHaveLength(2);
  expect(uploads).toBe(3);
});

test('after a lost reply, a claim that used all the coverage is found', async ({
  server,
  openApp,
}) => {
  const { deal, page, date } = await startClaim({ server, openApp });
  await fillClaim(page, { date, amount: '5000' });
  const lowered = page.waitForResponse(
    async (reply) =>
      reply.url().endsWith(`/bookings/${deal.id}`) && (await reply.json()).coverage.remaining === 0,
  );
  await loseReply(page);
  await lowered;
  await expect(heading(page, 'Check your claim')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await screenshot(page, 'insurance-unanswered');

  await page.unroute(RECEIPTS);
  await expect(text(page, 'Your claim is filed')).toBeVisible();
  const claims = await claimsOf(deal);
  expect(claims).toHaveLength(1);
  await expectAtClaim(page, claims[0]);
});

test('after a lost reply and a restart, the claim says what is not in it until dismissed', async ({
  server,
  openApp,
}) => {
  const { deal, page, date } = await startClaim({ server, openApp });
  await fillClaim(page, { date, amount: '150' });
  await loseReply(page);
  await button(page, 'Edit amount').click();
  await field(page, 'Amount').fill('1500');
  await goOn(page);
  await button(page, 'Edit photos').click();
  await addPhotos(page);
  await expect(button(page, 'Remove photo 2')).toBeVisible();
  await goOn(page);
  await expect(text(page, 'still to upload')).toBeHidden();
  await page.goto('about:blank');
  await page.unroute(RECEIPTS);
  await page.goto('/');

  await openClaims(page);
  await expect(page.getByRole('button', { name: /^Claim CL-/ })).toBeVisible();
  await expect(text(page, 'Sent, with no answer yet')).toBeHidden();
  const claims = await claimsOf(deal);
  expect(claims).toMatchObject([{ amount: 15_000 }]);

  await page.reload();
  await openClaim(page, claims[0]);
  const notice = page.getByRole('status').filter({ hasText: 'Your claim had already arrived' });
  await expect(notice).toContainText('• The amount of €1,500.00• 1 more photo');
  await screenshot(page, 'insurance-omissions');
  await button(page, 'Dismiss').click();
  await expect(notice).toBeHidden();

  await page.route('**/evidence', dropReply);
  await button(page, 'Add evidence').click();
  await button(page, 'Send evidence').click();
  await expect(group(page, 'Unsent evidence')).toBeHidden();
  await expect(button(page, 'Evidence photo, 1 of 1')).toHaveCount(1);
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('an edit after a lost reply makes no second claim, and is kept as evidence', async ({
  server,
  openApp,
}) => {
  const { deal, page, date } = await startClaim({ server, openApp });
  await fillClaim(page, { date, amount: '100' });
  await loseReply(page);
  await button(page, 'Edit incident').click();
  await field(page, 'Description').fill(`${STORY} The rug is ruined too.`);
  await goOn(page);

  // The receipt isn't there yet, as if the first request were slow to land.
  await page.route(RECEIPTS, (route) => route.fulfill({ json: { id: null } }));
  await button(page, 'Send again').click();

  await expect(text(page, 'Your claim had already arrived')).toBeVisible();
  expect(await claimsOf(deal)).toMatchObject([{ amount: 10_000, description: STORY }]);
  await screenshot(page, 'insurance-edited-late');
  await button(page, 'Add evidence').click();
  await expect(field(page, 'Note')).toHaveValue(/The rug is ruined too/);
});

test('a request that never arrived can be edited and sent again', async ({ server, openApp }) => {
  const { deal, page, date } = await startClaim({ server, openApp });
  await fillClaim(page, { date, amount: '100' });
  await page.route(FILING, (route) => route.abort(), { times: 2 });
  await button(page, 'File claim').click();
  await expect(text(page, 'No answer yet')).toBeVisible();

  await button(page, 'Edit amount').click();
  await field(page, 'Amount').fill('150');
  await goOn(page);
  await button(page, 'Send again').click();
  await expect(text(page, 'Your claim is filed')).toBeVisible();
  expect(await claimsOf(deal)).toMatchObject([{ amount: 15_000 }]);
});

test('if the coverage changes while filing, the form keeps all and shows the new figure', async ({
  server,
  openApp,
}) => {
  const { deal, page, date } = await startClaim({ server, openApp });
  await fillClaim(page, { date, amount: '2000' });
  await fileAfterRival(page, deal);

  await expect(text(page, 'It was €5,000.00 and is now €1,200.00')).toBeVisible();
  await expect(alertSaying(page, 'You can claim up to €1,200.00')).toBeVisible();
  await expect(group(page, 'Amount of your claim')).toContainText('€2,000.00');
  await expect(button(page, 'File claim')).toBeDisabled();
  await screenshot(page, 'insurance-changed');
  await button(page, 'Claim €1,200.00 instead').click();
  await fileClaim(page);
  expect(await claimsOf(deal)).toMatchObject([
    { amount: 120_000, description: STORY },
    { amount: 380_000 },
  ]);
});

test('a refusal is forgotten once the coverage is free again', async ({ server, openApp }) => {
  const { deal, page, date } = await startClaim({ server, openApp });
  await fillClaim(page, { date, amount: '2000' });
  await fileAfterRival(page, deal);
  await expect(text(page, 'is now €1,200.00')).toBeVisible();

  const [rival] = await claimsOf(deal);
  await deal.tenant.post(`/claims/${rival.id}/withdraw`).expect(200);
  await expect(text(page, 'You can claim up to')).toHaveCount(0);
  await fileClaim(page);
});

test('a line stays when its item is deleted', async ({ server, openApp }) => {
  const deal = await dealIn(server, 'active');
  const laptop = await deal.addItem({ name: 'Laptop', value: 150_000 });
  const page = await openApp(deal.tenant);
  await openClaimForm(page);
  await field(page, 'Incident date').fill(await today(server));
  await field(page, 'Description').fill(STORY);
  await goOn(page);
  for (const name of ['Bicycle', 'Laptop']) await page.getByRole('checkbox', { name }).click();
  await goOn(page);
  await goOn(page);
  await addPhotos(page);
  await button(page, 'Remove photo 1').waitFor();
  await goOn(page);

  await deal.tenant.delete(`/items/${laptop.id}?updatedAt=2999-01-01T00:00:00Z`).expect(200);
  await page.reload();
  await continueDraft(page);
  await expect(group(page, 'Items of your claim')).toContainText('Laptop');
  await expect(group(page, 'Amount of your claim')).toContainText('€2,300.00');
});

test('a claim with the date and amount of an earlier one asks first', async ({
  server,
  openApp,
}) => {
  const { deal, page, date } = await startClaim({ server, openApp });
  await fillClaim(page, { date, amount: '250' });
  const earlier = await deal.claim({ amount: 25_000 });

  await button(page, 'File claim').click();
  await expect(page.getByRole('dialog')).toContainText(earlier.reference);
  await screenshot(page, 'insurance-similar');
  await button(page, "Don't file it").click();
  expect(await claimsOf(deal)).toHaveLength(1);

  await button(page, 'File claim').click();
  await button(page, 'File it as a new claim').click();
  await expect(text(page, 'Your claim is filed')).toBeVisible();
  expect(await claimsOf(deal)).toHaveLength(2);
  await button(page, 'Back').click();
  await expect(page.getByRole('button', { name: /^Claim CL-/ })).toHaveCount(2);
  await screenshot(page, 'insurance-claims');
});

test('signing out warns of a draft, then clears it', async ({ server, openApp }) => {
  const { deal, page, date } = await startClaim({ server, openApp });
  await fillClaim(page, { date, amount: '75' });
  await button(page, 'Close').click();
  await button(page, 'Back').click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('dialog')).toContainText('1 claim draft');
  await button(page, 'Sign out anyway').click();

  await button(page, 'Sign in').click();
  await field(page, 'Email').fill(deal.tenant.user.email);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(STORY);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
  await openClaimForm(page);
  await expect(field(page, 'Description')).toHaveValue('');
});
