import { formatDate } from '@storage/rules';
import { dealIn, skipDays } from '../backend/test/support/bookings';
import {
  button,
  expect,
  expectAccessible,
  field,
  heading,
  openTab,
  reloadOffline,
  setOffline,
  test,
  text,
} from './support';
import {
  bookingCard,
  group,
  loseNextReply,
  nextStep,
  openBooking,
  openBookingList,
  sheet,
} from './support/bookingSteps';

test('cancelling shows the refund first, then makes it', async ({ server, openApp }) => {
  const deal = await dealIn(server, 'accepted');
  const page = await openBooking(openApp, deal, 'tenant');
  await button(page, 'Cancel').click();
  await expect(group(page, 'Refund to your card: €30.00')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Keep booking').click();
  expect((await deal.get()).state).toBe('accepted');

  await button(page, 'Cancel').click();
  await button(page, 'Cancel booking').click();
  await expect(nextStep(page)).toContainText('Cancelled. €30.00 was refunded.');
  await expect(group(page, 'First month: €30.00, Refunded')).toBeVisible();
  expect(await deal.ledger()).toMatchObject([
    { kind: 'charge', amount: 3000 },
    { kind: 'refund', amount: 3000 },
  ]);
  await button(page, 'Back').click();
  await expect(heading(page, 'Cancelled')).toBeVisible();
});

test('a declined first payment is made with another card', async ({ server, openApp }) => {
  const deal = await dealIn(server, 'requested', { card: 'sandbox_declined' });
  const hostPage = await openBookingList(openApp, deal, 'host');
  await button(hostPage, 'Accept').click();
  await expect(bookingCard(hostPage)).toContainText('Waiting for the tenant to pay €30.00');

  const page = await openBooking(openApp, deal, 'tenant');
  await button(page, 'Pay now').click();
  await button(page, 'Pay €30.00').click();
  await expect(sheet(page).getByRole('alert')).toContainText('The card was declined');
  await button(page, 'Add a card').click();
  await page.getByRole('button', { name: /Always pays/ }).click();
  await expect(page.getByRole('radio', { name: /4242/ })).toBeChecked();
  await expect(sheet(page)).toContainText('The card is saved, and you can pay');
  await button(page, 'Pay €30.00').click();

  await expect(group(page, 'First month: €30.00, Paid')).toBeVisible();
  await expect(button(page, 'Check in')).toBeEnabled();
  expect(await deal.ledger()).toMatchObject([{ kind: 'charge', amount: 3000 }]);
});

test('notice shows what is still to pay for the chosen date', async ({ server, openApp }) => {
  const deal = await dealIn(server, 'active');
  const page = await openBooking(openApp, deal, 'tenant');
  await expect(button(page, 'Cancel')).toContainText('After check-in, give notice instead');
  await button(page, 'Give notice').click();
  await expect(field(page, 'End date')).toHaveValue(await deal.dateAhead(14));
  await expect(group(page, 'Still to pay: €0.00')).toBeVisible();

  await field(page, 'End date').fill(await deal.dateAhead(13));
  await expect(sheet(page).getByRole('alert')).toContainText('Notice takes at least 14 days');
  await expect(button(page, 'Confirm notice')).toBeDisabled();

  const endDate = await deal.dateAhead(70);
  await field(page, 'End date').fill(endDate);
  await expect(group(page, 'Still to pay: €60.00')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Confirm notice').click();
  await expect(nextStep(page)).toContainText(`Storage runs until ${formatDate(endDate)}`);
  expect(await deal.get()).toMatchObject({ state: 'ending', endDate });
});

test('a request that no longer fits says why, and can be declined', async ({ server, openApp }) => {
  const options = { space: { totalAreaM2: 5 }, request: { areaM2: 3 } };
  const deal = await dealIn(server, 'requested', options);
  await dealIn(server, 'accepted', { ...options, host: deal.host, listing: deal.listing });
  const page = await openBookingList(openApp, deal, 'host');
  await expect(button(page, 'Accept')).toBeDisabled();
  await expect(text(page, 'Only 2 m² is free, and this needs 3 m²')).toBeVisible();

  await button(page, 'Decline').click();
  await button(page, 'Decline request').click();
  await expect(heading(page, 'Declined')).toBeVisible();
  expect(await deal.ledger()).toEqual([]);
});

test('an accept whose reply is lost shows the booking, charged once', async ({
  server,
  openApp,
}) => {
  const deal = await dealIn(server, 'requested');
  const page = await openBookingList(openApp, deal, 'host');
  await loseNextReply(page, deal.path('accept'));
  await button(page, 'Accept').click();
  await expect(heading(page, 'Accepted')).toBeVisible();
  await expect(text(page, "couldn't reach the server")).toHaveCount(0);
  expect(await deal.ledger()).toMatchObject([{ kind: 'charge', amount: 3000 }]);
});

test('an action that has already happened just shows the booking', async ({ server, openApp }) => {
  const deal = await dealIn(server, 'accepted');
  const page = await openBooking(openApp, deal, 'tenant');
  await page.route(`**${deal.path('cancel')}`, async (route) => {
    await deal.act('tenant', 'cancel');
    await route.continue();
  });
  await button(page, 'Cancel').click();
  const refusal = page.waitForResponse((response) => response.status() === 409);
  await button(page, 'Cancel booking').click();
  await refusal;
  await expect(nextStep(page)).toContainText('Cancelled. €30.00 was refunded.');
  await expect(text(page, 'Not possible now')).toHaveCount(0);
});

test('offline, a saved booking shows and its actions say why they wait', async ({
  server,
  openApp,
}) => {
  const deal = await dealIn(server, 'requested');
  const page = await openBooking(openApp, deal, 'host');
  await reloadOffline(page);
  await openTab(page, 'Requests');
  await expect(button(page, 'Accept')).toBeDisabled();
  await bookingCard(page).getByRole('button').first().click();
  await expect(nextStep(page)).toContainText('Accept or decline by');
  await expect(button(page, 'Decline')).toBeDisabled();
  await expect(text(page, 'Reconnect to continue')).toBeVisible();

  await setOffline(page, false);
  await expect(button(page, 'Accept')).toBeEnabled();
});

test('the declared value can be corrected before check-in', async ({ server, openApp }) => {
  const deal = await dealIn(server, 'accepted');
  const page = await openBooking(openApp, deal, 'tenant');
  await button(page, 'Correct declared value').click();
  await field(page, 'What your things are worth').fill('0');
  await expect(button(page, 'Save value')).toBeDisabled();
  await field(page, 'What your things are worth').fill('1.234,50');
  await expect(sheet(page)).toContainText('All €1,234.50 is covered');
  await button(page, 'Save value').click();
  await expect(group(page, 'Covered once the host confirms: €1,234.50')).toBeVisible();
  expect((await deal.get()).declaredValue).toBe(123_450);
});

test('the host can cancel only once the tenant has failed to come', async ({
  startOwnServer,
  openApp,
}) => {
  const server = await startOwnServer();
  const deal = await dealIn(server, 'accepted');
  const page = await openBooking(openApp, deal, 'host');
  await expect(button(page, 'Cancel')).toContainText("If the tenant doesn't check in");
  await expect(button(page, 'Cancel')).toBeDisabled();

  await skipDays(server, 8);
  await button(page, 'Cancel').click();
  await expect(group(page, 'Refund to the tenant: €30.00')).toBeVisible();
  await button(page, 'Cancel booking').click();
  await expect(nextStep(page)).toContainText('€30.00 was refunded');
  expect(await deal.freeArea()).toBe(10);
});

test('a cancel sheet stops promising a refund once check-in is confirmed', async ({
  server,
  openApp,
}) => {
  const deal = await dealIn(server, 'accepted');
  const page = await openBooking(openApp, deal, 'tenant');
  await button(page, 'Cancel').click();
  await expect(sheet(page)).toContainText('€30.00');

  await deal.check('in');
  await expect(sheet(page)).toContainText('After check-in, give notice instead');
  await expect(sheet(page)).not.toContainText('€30.00');
  await expect(button(page, 'Cancel booking')).toBeDisabled();
});

test('around check-out, the next charge says what stops it', async ({ server, openApp }) => {
  const deal = await dealIn(server, 'ending');
  const payments = group(await openBooking(openApp, deal, 'tenant'), 'Payments');
  await expect(payments).toContainText('unless the check-out photos are sent before then');
  await deal.submit('out');
  await expect(payments).toContainText('Paused for check-out');
  await deal.act('host', 'send-back', { note: 'The bicycle is still here' });
  await expect(payments).toContainText('unless the check-out photos are sent before then');
});
