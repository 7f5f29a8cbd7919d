import { brokenInvariants, decideClaim, today } from '../backend/test/support/bookings';
import {
  bodyOf,
  button,
  chooseFiles,
  expect,
  expectAccessible,
  field,
  heading,
  openTab,
  PASSWORD,
  radio,
  supportClient,
  test,
  text,
} from './support';
import { bookingCard, fillRequest, group, nextStep, sheet } from './support/bookingSteps';
import {
  addPhotos,
  alertSaying,
  describeIncident,
  fileClaim,
  goOn,
  openClaims,
  picture,
} from './support/claimSteps';

const SPACE = 'Brick cellar';
const IN_GRAZ = { geolocation: { latitude: 47.0707, longitude: 15.4395 } };

const row = (scope, title) => scope.getByRole('button', { name: new RegExp(`^${title}`) });

async function sendCredentials(page, action, email) {
  await button(page, action).click();
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, action).click();
}

async function join(page, name, role) {
  await expect(text(page, 'Save up to 60%')).toBeVisible();
  await sendCredentials(page, 'Create account', `${name}@example.com`);
  await field(page, 'Your name').fill(name);
  await radio(page, role).click();
  await button(page, 'Continue').click();
}

async function passIdCheck(page) {
  const popup = page.waitForEvent('popup');
  await button(page, 'Start ID check').click();
  const check = await popup;
  await expect(button(check, 'Pass the check')).toBeVisible();
  await expectAccessible(check);
  await button(check, 'Pass the check').click();
  await expect(heading(page, 'You are verified')).toBeVisible();
  await button(page, 'Back').click();
}

async function prepareToHost(page) {
  await openTab(page, 'Profile');
  await row(page, 'ID verification').click();
  await passIdCheck(page);
  await openTab(page, 'Earnings');
  await row(page, 'Payout account').click();
  await button(page, 'Set up payouts').click();
  await row(sheet(page), 'Always pays').click();
  await expect(heading(page, 'Payouts are set up')).toBeVisible();
  await button(page, 'Back').click();
}

async function publishSpace(page) {
  const next = () => button(page, 'Continue').click();
  await openTab(page, 'My Spaces');
  await button(page, 'New listing').click();
  await radio(page, 'Basement').click();
  await field(page, 'Title').fill(SPACE);
  await next();
  await field(page, 'Address').fill('Herrengasse 16, Graz');
  await button(page, 'Find address').click();
  await button(page, 'Confirm pin').click();
  await next();
  await field(page, 'Total area').fill('10');
  await field(page, 'Price').fill('12');
  await next();
  await next();
  await chooseFiles(button(page, 'Choose from library: Photos and videos'));
  await expect(button(page, 'Remove photo 1')).toBeVisible();
  await button(page, 'Publish').click();
  await expect(group(page, SPACE)).toContainText('Active');
}

async function requestStorage(page) {
  await row(page, SPACE).click();
  await expect(group(page, 'Host')).toContainText('Hosted by Hugo');
  await button(page, 'Request storage').click();
  await fillRequest(page, { area: '2.5', value: '6200' });
  await expect(button(page, 'Submit request')).toBeDisabled();

  await row(page, 'Verify your ID').click();
  await passIdCheck(page);
  await row(page, 'Save a card').click();
  await button(page, 'Add a card').click();
  await row(sheet(page), 'Always pays').click();
  await expect(text(page, 'Default')).toBeVisible();
  await button(page, 'Back').click();

  await expect(group(page, 'Monthly total: €30.00')).toBeVisible();
  await button(page, 'Submit request').click();
  await expect(nextStep(page)).toContainText('Waiting for the host to accept');
}

async function checkIn(tenant, host) {
  await button(tenant, 'Check in').click();
  await button(tenant, 'Add an item').click();
  await field(tenant, 'Name').fill('Piano');
  await field(tenant, 'Value per unit').fill('6200');
  await button(tenant, 'Save item').click();
  await chooseFiles(button(tenant, 'Take photo: Piano'));
  await button(tenant, 'Send check-in photos').click();
  await expect(heading(tenant, 'Not insured yet')).toBeVisible();

  await button(host, 'Confirm check-in').click();
  await chooseFiles(button(host, 'Take photo: Your photo'));
  await button(host, 'Confirm check-in').click();
  await expect(heading(host, 'Active')).toBeVisible();
}

async function claim(page, date) {
  await button(page, 'File a claim').click();
  await describeIncident(page, date);
  await field(page, 'Amount').fill('5000.01');
  await goOn(page);
  await expect(alertSaying(page, 'You can claim up to €5,000.00')).toBeVisible();

  await field(page, 'Amount').fill('3800');
  await goOn(page);
  await addPhotos(page);
  await expect(button(page, 'Remove photo 1')).toBeVisible();
  await goOn(page);
  await fileClaim(page);
}

async function expectPayout(host) {
  await openTab(host, 'Earnings');
  await expect(row(host, SPACE)).toContainText(/Paid.*€25\.50.*€4\.50 fee/);
}

const expectApproval = (tenant) =>
  expect(group(tenant, 'Summary')).toContainText('€3,000.00approved, of €3,800.00 claimed');

test('two newcomers go from sign-up to a payout and a decided claim, which outlive a restart', async ({
  startOwnServer,
  openApp,
}) => {
  test.slow();
  // On the embedded database, as `npm start` has it.
  const server = await startOwnServer({ env: { DATABASE_URL: undefined } });
  const host = await openApp(server, { theme: 'light' });
  const tenant = await openApp(server, IN_GRAZ);

  await test.step('the host publishes a space', async () => {
    await join(host, 'Hugo', 'I have space');
    await prepareToHost(host);
    await publishSpace(host);
  });

  await test.step('the tenant requests it, and pays when the host accepts', async () => {
    await join(tenant, 'Tess', 'I need storage');
    await requestStorage(tenant);
    await openTab(host, 'Requests');
    await button(bookingCard(host, SPACE), 'Accept').click();
    await expect(group(tenant, 'First month: €30.00, Paid')).toBeVisible();
  });

  await test.step('check-in starts the coverage and pays the host', async () => {
    await checkIn(tenant, host);
    await expect(heading(tenant, 'Insured up to €5,000.00')).toBeVisible();
    await expectPayout(host);
  });

  await test.step('a claim within the coverage is filed and decided', async () => {
    await claim(tenant, await today(server, 'Europe/Vienna'));
    const { items } = await bodyOf(supportClient(server).get('/support/claims'));
    expect(items).toMatchObject([{ amount: 380_000 }]);
    const decision = { status: 'approved', approvedAmount: 300_000, reason: 'It can be repaired.' };
    await decideClaim(server, items[0].id, decision);
    await expectApproval(tenant);
  });

  await test.step('all of it is there after a restart', async () => {
    await server.restart({ env: { PORT: new URL(server.url).port } });
    await host.reload();
    await expectPayout(host);

    // A new device has no cache, so what it shows comes from the server.
    const newDevice = await openApp(server);
    await sendCredentials(newDevice, 'Sign in', 'tess@example.com');
    await openClaims(newDevice);
    await newDevice.getByRole('button', { name: /Partly approved/ }).click();
    await expectApproval(newDevice);
    const photo = newDevice.getByRole('button', { name: /hoto, 1 of/ }).first();
    await photo.scrollIntoViewIfNeeded();
    await expect(photo.locator('img[src^="blob:"]')).not.toHaveJSProperty('naturalWidth', 0);
    await newDevice.getByRole('button', { name: 'View coverage' }).click();
    await expect(picture(newDevice, 'Remaining: €2,000.00')).toBeVisible();
    expect(await brokenInvariants(server)).toEqual([]);
  });
});
