import { expect } from '@playwright/test';

const MOST_TABS = 40;

export async function tabTo(control) {
  await expect(control).toBeVisible();
  const hasFocus = () => control.evaluate((element) => element === document.activeElement);
  for (let presses = 0; presses < MOST_TABS && !(await hasFocus()); presses += 1) {
    await control.page().keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
}

export async function press(control, key = 'Enter') {
  await tabTo(control);
  await control.page().keyboard.press(key);
}
