import { expect } from '@playwright/test';
import { bodyOf } from '../../backend/test/support/client';
import { button, chooseFiles, field, radio, text } from './steps';

export const GRAZ = { lat: 47.0707, lon: 15.4395 };

export const next = (page) => button(page, 'Continue').click();
export const checkbox = (scope, name) => scope.getByRole('checkbox', { name, exact: true });
export const spaceCard = (page, title) => page.getByRole('group', { name: title, exact: true });
export const ownListings = async (host) => (await bodyOf(host.get('/listings/mine'))).items;

export async function fillBasics(page) {
  await button(page, 'New listing').click();
  await radio(page, 'Basement').click();
  await field(page, 'Title').fill('Brick cellar');
  await next(page);
}

export async function findAddress(page) {
  await field(page, 'Address').fill('Herrengasse 16, 8010 graz');
  await button(page, 'Find address').click();
  await expect(text(page, /We found only the town: Graz/)).toBeVisible();
}

export async function fillPrice(page) {
  await field(page, 'Total area').fill('12,5');
  await field(page, 'Price').fill('8,29');
}

export async function fillAllSteps(page) {
  await fillBasics(page);
  await findAddress(page);
  await button(page, 'Confirm pin').click();
  await next(page);
  await fillPrice(page);
  await next(page);
  await next(page);
  const uploaded = page.waitForResponse('**/media');
  await chooseFiles(button(page, 'Choose from library: Photos and videos'));
  await expect(button(page, 'Remove photo 1')).toBeVisible();
  await uploaded;
}
