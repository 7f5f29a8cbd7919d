import { addMonthsTo, formatDate } from '@storage/rules';
import { Deal, dealIn } from '../backend/test/support/bookings';
import { button, expect, expectAccessible, field, heading, radio, test, text } from './support';
import { group, nextStep, openBooking, sheet } from './support/bookingSteps';

const beforeAndAfter = (page) => group(page, 'Before and after');

test('more room for longer: proposed, countered and accepted', async ({ server, openApp }) => {
  const deal = await Deal.open(server);
  const today = await deal.dateAhead(0);
  const inMonths = (months) => addMonthsTo(today, months);
  await deal.reach('active', { areaM2: 4, endDate: inMonths(3) });
  const page = await openBooking(openApp, deal, 'tenant');
  await button(page, 'Change booking').click();
  await expect(button(page, 'Send proposal')).toBeDisabled();
  await field(page, 'End date').fill(inMonths(4));
  await radio(page, 'Area').click();
  await field(page, 'Area').fill('11');
  await expect(button(page, 'Send proposal')).toBeDisabled();
  await field(page, 'Area').fill('6');
  await expect(group(page, 'Payments to come: from €96.00 to €216.00')).toBeVisible();
  await expect(beforeAndAfter(page)).toContainText(`counts from ${formatDate(inMonths(1))}`);
  await expectAccessible(page);
  await button(page, 'Send proposal').click();
  await expect(nextStep(page)).toContainText('Waiting for the host to answer');

  const hostPage = await openBooking(openApp, deal, 'host', { theme: 'light' });
  await button(hostPage, 'Review proposal').click();
  await expect(group(hostPage, 'Payouts to come: from €81.60 to €183.60')).toBeVisible();
  await button(hostPage, 'Suggest another').click();
  await field(hostPage, 'Area').fill('5');
  await button(hostPage, 'Send proposal').click();

  await button(page, 'Review proposal').click();
  await expect(group(page, 'Per month: from €48.00 to €60.00')).toBeVisible();
  await button(page, 'Accept proposal').click();
  await expect(group(page, 'Area: 5 m²')).toBeVisible();
  expect(await deal.get()).toMatchObject({ areaM2: 5, endDate: inMonths(4), proposal: null });

  await button(page, 'Change booking').click();
  await button(page, 'End sooner, by notice').click();
  await field(page, 'End date').fill(await deal.dateAhead(70));
  await expect(group(page, 'Still to pay: €120.00')).toBeVisible();
  await expect(sheet(page)).toContainText(
    `Check out by ${formatDate(inMonths(2))} and you save the last month: €60.00`,
  );
});

test('a drop-off is withdrawn, replaced, declined and agreed', async ({ server, openApp }) => {
  const deal = await dealIn(server, 'accepted');
  const hostProposes = async (days) =>
    deal.act('host', 'proposals', { visitAt: `${await deal.dateAhead(days)}T09:00:00Z` });
  const page = await openBooking(openApp, deal, 'tenant', { theme: 'light' });
  await expect(text(page, (await deal.get()).reference)).toBeVisible();
  await button(page, 'Agree a drop-off time').click();
  await page
    .getByRole('radio', { name: /\d\d:\d\d$/ })
    .first()
    .click();
  await expect(beforeAndAfter(page)).toContainText('The dates and the rent stay as they are');
  await button(page, 'Send proposal').click();
  await button(page, 'View your proposal').click();
  await button(page, 'Withdraw').click();
  await expect(sheet(page)).toBeHidden();

  await hostProposes(2);
  await button(page, 'Review proposal').click();
  await hostProposes(3);
  await expect(sheet(page)).toContainText('A new proposal has replaced this one');
  await expect(button(page, 'Accept proposal')).toHaveCount(0);
  await button(page, 'Show it').click();
  await button(page, 'Decline').click();
  await expect(sheet(page)).toBeHidden();

  await hostProposes(4);
  await button(page, 'Review proposal').click();
  await button(page, 'Accept proposal').click();
  const day = formatDate(await deal.dateAhead(4));
  await expect(nextStep(page)).toContainText(`The drop-off is agreed for ${day}`);
  await button(page, 'List your things').click();
  await expect(heading(page, 'No items yet')).toBeVisible();
});
