import { button, openTab } from '../support';
import { bookingCard, nextStep, sheet } from '../support/bookingSteps';

/** A string is a button's whole name, and a pattern a part of it. */
export const press = (name) => (page) =>
  page.getByRole('button', { name, exact: true }).first().click();

export const tab = (name) => (page) => openTab(page, name);

export const type = (label, words) => (page) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(words);

export const choose = (role, name) => (page) => page.getByRole(role, { name }).first().click();

export const back = press('Back');
export const close = press('Close');
export const closeSheet = (page) => button(sheet(page), 'Close').click();

export const booking = (stage) => async (page) => {
  await bookingCard(page, `${stage}:.*`).getByRole('button').first().click();
  await nextStep(page).waitFor();
};
