import { existsSync } from 'node:fs';
import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import sharp from 'sharp';
import { WEB_DIR } from './webBuild';

const SCREENSHOTS = path.join(__dirname, '../screenshots');
// The app writes its query cache at most every 300 ms.
const CACHE_WRITE_MS = 700;

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });
export const heading = (scope, name) => scope.getByRole('heading', { name, exact: true });
export const radio = (scope, name) => scope.getByRole('radio', { name, exact: true });

// Screens under the top one stay in the page, hidden.
export const field = (scope, label) =>
  scope.getByLabel(label, { exact: true }).filter({ visible: true });
export const text = (scope, words) => scope.getByText(words).filter({ visible: true });

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** Only what comes after the app's first look at the list is news. */
export const firstLookAtNews = (page) =>
  expect
    .poll(() => page.evaluate(() => String(localStorage['storage.push'])))
    .toContain('"newestId":"');

export async function photoFile({ width = 640, height = 480, color = 'peru' } = {}) {
  const image = sharp({ create: { width, height, channels: 3, background: color } });
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await image.jpeg().toBuffer() };
}

/** Presses a control that opens the picker or the camera, and answers with `files`. */
export async function chooseFiles(control, files) {
  const chooser = control.page().waitForEvent('filechooser');
  await control.click();
  await (await chooser).setFiles(files ?? (await photoFile()));
}

export const setOffline = (page, isOffline) => page.context().setOffline(isOffline);

/** A restart with no connection. The app's own files load, as they would on a phone. */
export async function reloadOffline(page) {
  const fileOf = ({ pathname }) =>
    path.join(WEB_DIR, pathname === '/' ? 'index.html' : decodeURIComponent(pathname));
  await page.route(
    (url) => existsSync(fileOf(url)),
    (route) => route.fulfill({ path: fileOf(new URL(route.request().url())) }),
  );
  await page.waitForTimeout(CACHE_WRITE_MS);
  await setOffline(page, true);
  await page.reload();
}

export async function screenshot(page, name) {
  if (!process.env.SCREENSHOTS) return;
  await page.screenshot({ path: path.join(SCREENSHOTS, `${name}.png`), animations: 'disabled' });
}

// The default mode opens a second page for each check, to support frames.
export const axeOn = (page) => new AxeBuilder({ page }).setLegacyMode();

export async function graveViolations(axe) {
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

/** React Native for Web gives a sheet its dialog role only once it has faded in. */
export const animationsEnded = (page) =>
  page.waitForFunction(
    () =>
      !document.querySelector('[aria-modal]:not([role])') &&
      document.getAnimations().every(({ effect }) => effect.getTiming().iterations === Infinity),
  );

export async function expectAccessible(page) {
  await animationsEnded(page);
  expect(await graveViolations(axeOn(page))).toEqual([]);
}
