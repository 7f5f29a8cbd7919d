// Chromium logs every refusal and lost connection, which many tests cause on purpose.
const EXPECTED_NOISE =
  /^Failed to load resource: (net::|the server responded with a status of 4)|^WebSocket connection to/;

const stored = (name, value) => ({ name: `storage.${name}`, value: JSON.stringify(value) });
const storedState = (name, state) => stored(name, { state, version: 0 });

function deviceStorage(actor, theme) {
  const preferences = storedState('preferences', { appearance: theme });
  if (!actor) return [preferences];
  return [
    preferences,
    stored('tokens', { accessToken: actor.token, refreshToken: actor.refreshToken }),
    storedState('session', { userId: actor.user.id, chosenRole: null }),
  ];
}

/** A browser context is one device. Other options are Playwright's own. */
export function newDevice(browser, { server, actor, theme = 'dark', geolocation, ...options }) {
  return browser.newContext({
    baseURL: server.url,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    // Over loopback, compressing the app for every new device would only cost time.
    extraHTTPHeaders: { 'Accept-Encoding': 'identity' },
    geolocation,
    permissions: geolocation ? ['geolocation'] : [],
    storageState: {
      cookies: [],
      origins: [{ origin: server.url, localStorage: deviceStorage(actor, theme) }],
    },
    ...options,
  });
}

export function collectErrors(page, errors) {
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    const text = message.text();
    if (message.type() === 'error' && !EXPECTED_NOISE.test(text)) errors.push(text);
  });
}
