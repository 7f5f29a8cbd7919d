import { dealIn, decideClaim, skipDays } from '../backend/test/support/bookings';
import { leave, saveCard, writeOff } from '../backend/test/support/money';
import { button, expect, expectAccessible, heading, openTab, test } from './support';
import {
  bookingCard,
  fillRequest,
  group,
  nextStep,
  openBooking,
  openBookingList,
  openRequestForm,
  sheet,
  standingAt,
} from './support/bookingSteps';

test('overdue rent shows to both sides until it is paid or written off', async ({
  startOwnServer,
  openApp,
}) => {
  const server = await startOwnServer({ env: { SUPPORT_EMAIL: 'help@example.com' } });
  const deal = await dealIn(server, 'active');
  await decideClaim(server, (await deal.claim()).id, { status: 'approved' });
  await saveCard(deal, 'sandbox_needs_confirmation');
  await skipDays(server, 36);
  const hostPage = await openBookingList(openApp, deal, 'host');
  await expect(bookingCard(hostPage)).toContainText('Rent overdue');

  const page = await openBookingList(openApp, deal, 'tenant', standingAt(deal.listing));
  await expect(heading(page, 'Needs you')).toBeVisible();
  await openTab(page, 'Explore');
  await openRequestForm(page, deal.listing);
  await fillRequest(page);
  await expect(button(page, 'Submit request')).toBeDisabled();
  await button(page, /^Pay your overdue rent/).click();
  await page.evaluate(() => {
    window.open = (url) => void (window.openedUrl = url);
  });
  await button(nextStep(page), 'Contact support').click();
  await expect
    .poll(() => page.evaluate(() => window.openedUrl))
    .toBe(`mailto:help@example.com?subject=About%20booking%20${(await deal.get()).reference}`);

  await page.reload();
  await openTab(page, 'Bookings');
  await button(page, 'Pay now').click();
  await expect(sheet(page)).toContainText('The bank wants this card confirmed');
  await expect(button(page, 'Save the card again')).toBeVisible();
  await page.getByRole('radio', { name: /4242/ }).click();
  await expect(sheet(page)).toContainText('Later months are still charged to Test card •••• 3184');
  await expectAccessible(page);
  await button(page, 'Pay €30.00').click();
  await expect(heading(page, 'Active')).toBeVisible();
  await expect(bookingCard(hostPage)).not.toContainText('Rent overdue');

  await skipDays(server, 31);
  await leave(deal);
  await openTab(page, 'Profile');
  await button(page, /^Delete account/).click();
  await expect(group(page, 'Rent that you owe: €30.00')).toBeVisible();
  await expect(group(page, 'Approved claim owed to you: €3,800.00')).toBeVisible();
  await expect(button(page, 'Delete my account')).toBeEnabled();
  await expectAccessible(page);

  await writeOff(deal).expect(200);
  await expect(group(page, 'Rent that you owe: €30.00')).toBeHidden();
  await bookingCard(hostPage).getByRole('button').first().click();
  await expect(group(hostPage, 'Payments')).toContainText('Written off');
});

test('a failed payout shows its remedy and next try, until a new account gets it', async ({
  server,
  openApp,
}) => {
  const deal = await dealIn(server, 'active', { payout: 'sandbox_declined' });
  const page = await openBooking(openApp, deal, 'host', { theme: 'light' });
  await expect(nextStep(page)).toContainText('€25.50 could not be paid out');
  await expect(group(page, 'Payments')).toContainText(/Payout failed.*Next try/);
  await expectAccessible(page);
  await button(page, 'Fix payout account').click();
  await expect(heading(page, 'Payouts are failing')).toBeVisible();
  await expectAccessible(page);

  await page.reload();
  await openTab(page, 'Earnings');
  await expect(button(page, /^Dry garage/)).toContainText(/Tess.*Failed.*Next try/);
  await expect(group(page, 'Next payouts')).toContainText(/€25\.50.*Tess/);
  await expectAccessible(page);
  await button(page, /^Payout account/).click();
  await button(page, 'Change account').click();
  await button(page, /^Always pays/).click();
  await button(page, 'Done').click();
  await expect(group(page, 'Received so far: €25.50')).toBeVisible();
  await expect(button(page, /^Payout account/)).toContainText('Ready');
});
