import { expect } from '@playwright/test';
import { bodyOf } from '../../backend/test/support/client';
import { group } from './bookingSteps';
import { button, chooseFiles, field, heading, openTab } from './steps';

export const STORY = 'Water came in through the roof.';

export const picture = (scope, name) => scope.getByRole('img', { name });
export const alertSaying = (scope, words) => scope.getByRole('alert').filter({ hasText: words });
export const goOn = (page) =>
  page.getByRole('button', { name: /^(Continue|Back to review)$/ }).click();
export const addPhotos = (scope, files) =>
  chooseFiles(button(scope, 'Choose from library: Photos'), files);

export async function addReceipts(scope, names) {
  const buffer = Buffer.from('%PDF-1.4\n1 0 obj\n<< /Type /Catalog >>\nendobj\n%%EOF\n');
  const files = names.map((name) => ({ name, mimeType: 'application/pdf', buffer }));
  await chooseFiles(button(scope, 'Add PDF: Receipts and quotes'), files);
  await expect(button(scope, `Remove ${names.at(-1)}`)).toBeVisible();
}

export const claimsOf = async (deal) =>
  (await bodyOf(deal.tenant.get(`/claims?bookingId=${deal.id}`))).items;

export async function openClaims(page) {
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'Insurance claims' }).click();
}

export async function openClaim(page, { reference }) {
  await openClaims(page);
  await page.getByRole('button', { name: reference }).click();
}

export async function openChooser(page) {
  await openClaims(page);
  await button(page, 'File a claim').click();
  await expect(heading(page, 'Which booking is it for?')).toBeVisible();
}

export async function openClaimForm(page) {
  await openChooser(page);
  await page.getByRole('button', { name: /You can claim up to/ }).click();
}

export async function openBooking(page, tab = 'Bookings') {
  await openTab(page, tab);
  await page
    .getByRole('button', { name: /Dry garage/ })
    .first()
    .click();
}

/** From the first step to the amount field. */
export async function describeIncident(page, date) {
  await field(page, 'Incident date').fill(date);
  await field(page, 'Description').fill(STORY);
  await goOn(page);
  await goOn(page);
}

/** From the first step to the review, with the required fields only. */
export async function fillClaim(page, { date, amount }) {
  await describeIncident(page, date);
  await field(page, 'Amount').fill(amount);
  await goOn(page);
  await addPhotos(page);
  await expect(button(page, 'Remove photo 1')).toBeVisible();
  await goOn(page);
  await expect(heading(page, 'Check your claim')).toBeVisible();
}

export const expectAtClaim = (page, { reference }) =>
  expect(group(page, 'Summary')).toContainText(reference);

export async function fileClaim(page) {
  await button(page, 'File claim').click();
  // Filing waits for large photos to be converted and sent.
  await expect(group(page, 'Summary')).toContainText(/CL-[0-9A-F]{8}/, { timeout: 60_000 });
}
