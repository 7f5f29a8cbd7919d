import { expect } from '@playwright/test';
import { animationsEnded, axeOn, graveViolations, screenshot } from '../support';

export const SMALL_PHONE = { width: 320, height: 640 };
const PHONE = { width: 390, height: 844 };
const TALLEST_WINDOW = 3000;
const TOUCH_TARGET = 44;
const PAGE_COLORS = { dark: 'rgb(10, 10, 10)', light: 'rgb(245, 247, 251)' };

/** Runs in the page. axe judges the names, and this what axe leaves out. */
function findLayoutFaults(minTarget) {
  const scope = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const shown = [...scope.querySelectorAll('*')].filter((element) =>
    element.checkVisibility({ visibilityProperty: true }),
  );
  const faults = [];
  const report = (fault, element) =>
    faults.push(
      `${fault}: ${(element.ariaLabel || element.textContent || element.outerHTML).slice(0, 200)}`,
    );
  const scrolls = (element, axis) => /auto|scroll/.test(getComputedStyle(element)[axis]);
  const isInCarousel = (element) =>
    Boolean(element) &&
    ((scrolls(element, 'overflowX') && !scrolls(element, 'overflowY')) ||
      isInCarousel(element.parentElement));

  for (const element of shown) {
    // A switch is pressed through the whole row that holds it.
    const target = element.role === 'switch' ? element.parentElement.parentElement : element;
    const { width, height, left, right } = target.getBoundingClientRect();
    const isScroller = scrolls(element, 'overflowX') || scrolls(element, 'overflowY');
    const isMapCredit = element.closest('.maplibregl-ctrl-attrib');
    const isControl = element.tabIndex >= 0 && !isScroller && !isMapCredit;
    const hasText =
      element.matches('div, h1, h2') &&
      [...element.childNodes].some(({ nodeType }) => nodeType === Node.TEXT_NODE);

    if (isControl && !element.matches('[role], button, a, input, textarea')) {
      report('No role', element);
    }
    if (isControl && Math.round(Math.min(width, height)) < minTarget) {
      report(`Target of ${Math.round(width)}×${Math.round(height)}`, element);
    }
    if (!(isControl || hasText) || isInCarousel(element) || element.closest('.maplibregl-map')) {
      continue;
    }
    const frame = hasText ? element.parentElement : document.body;
    const bounds = frame.getBoundingClientRect();
    if (left < bounds.left - 1 || right > bounds.right + 1) report('Overflows', element);
  }
  return faults;
}

/** Runs in the page. */
function measureHiddenHeight() {
  const scope = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const hidden = [...scope.querySelectorAll('div')]
    .filter((element) => /auto|scroll/.test(getComputedStyle(element).overflowY))
    .filter((element) => element.checkVisibility({ visibilityProperty: true }))
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...hidden);
}

// axe can't judge the contrast of text that is scrolled out of view.
async function showWholeScreen(page) {
  const height = SMALL_PHONE.height + (await page.evaluate(measureHiddenHeight));
  await page.setViewportSize({ ...SMALL_PHONE, height: Math.min(height, TALLEST_WINDOW) });
}

async function switchTheme(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  const backdrop = page.locator(':has(> main)');
  await expect(backdrop).toHaveCSS('background-color', PAGE_COLORS[colorScheme]);
}

async function settle(page) {
  await expect(page.getByRole('progressbar', { name: /^(Loading|Searching)/ })).toHaveCount(0);
  await animationsEnded(page);
}

async function takePictures(page, name, theme) {
  const file = `tour/${name.replaceAll(/\W+/g, '-')}-${theme}`;
  const whole = page.viewportSize();
  await screenshot(page, `${file}-320`);
  await page.setViewportSize(PHONE);
  await screenshot(page, `${file}-390`);
  await page.setViewportSize(whole);
}

/** Checks what is on screen in both themes. The app must be set to follow the system's theme. */
export async function audit(page, name) {
  await settle(page);
  await showWholeScreen(page);
  const faults = await page.evaluate(findLayoutFaults, TOUCH_TARGET);

  // The themes differ only in colour, so the second needs only that rule.
  const checks = { light: axeOn(page).withRules('color-contrast'), dark: axeOn(page) };
  for (const [theme, check] of Object.entries(checks)) {
    await switchTheme(page, theme);
    faults.push(...(await graveViolations(check)).map((fault) => `${theme} ${fault}`));
    if (process.env.SCREENSHOTS) await takePictures(page, name, theme);
  }
  await page.setViewportSize(SMALL_PHONE);
  expect.soft(faults, name).toEqual([]);
}
