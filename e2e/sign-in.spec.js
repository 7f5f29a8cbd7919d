import { randomUUID } from 'node:crypto';
import {
  button,
  expect,
  expectAccessible,
  field,
  heading,
  makeTenant,
  openTab,
  PASSWORD,
  radio,
  reloadOffline,
  screenshot,
  signUp,
  test,
  text,
} from './support';

const tab = (page, name) => page.getByRole('tab', { name });

async function sendCredentials(page, action, email, password) {
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, action).click();
}

for (const theme of ['dark', 'light']) {
  test(`a newcomer signs up, gives a name and starts as a host (${theme})`, async ({
    server,
    openApp,
  }) => {
    const page = await openApp(server, { theme });
    await expect(text(page, 'Save up to 60%')).toBeVisible();
    await expect(page.getByRole('button', { name: /^Continue with/ })).toHaveCount(0);
    await screenshot(page, `welcome-${theme}`);
    await expectAccessible(page);

    await button(page, 'Create account').click();
    await sendCredentials(page, 'Create account', 'ana', 'short');
    await expect(page.getByRole('alert')).toHaveText([/name@example.com/, /at least 8/]);
    await screenshot(page, `sign-up-${theme}`);
    await expectAccessible(page);
    await button(page, 'I already have an account').click();
    await expect(page.getByRole('alert')).toHaveCount(0);
    await expect(field(page, 'Email')).toHaveValue('ana');
    await button(page, 'I need an account').click();
    await sendCredentials(page, 'Create account', `${randomUUID()}@example.com`, PASSWORD);

    await field(page, 'Your name').fill('Ana Souza');
    await radio(page, 'I have space').press('Space');
    await screenshot(page, `first-run-${theme}`);
    await expectAccessible(page);
    await button(page, 'Continue').click();
    await expect(tab(page, 'My Spaces')).toHaveAttribute('aria-selected', 'true');
  });
}

test('signing in ignores case and spaces, and explains a wrong password', async ({
  server,
  openApp,
}) => {
  const ana = await signUp(server, { email: 'ana@example.com' });
  await ana.patch('/me', { displayName: 'Ana', roles: ['tenant'] });
  const page = await openApp(server);

  await button(page, 'Sign in').click();
  await sendCredentials(page, 'Sign in', 'ana@example.com', 'not the password');
  await expect(page.getByRole('alert')).toContainText(/password/i);
  await sendCredentials(page, 'Sign in', ' Ana@Example.COM ', PASSWORD);
  await expect(tab(page, 'Explore')).toHaveAttribute('aria-selected', 'true');
});

test('social sign-in goes through the provider and finds the same account again', async ({
  startOwnServer,
  openApp,
}) => {
  const { OAuth2Server } = await import('oauth2-mock-server');
  const provider = new OAuth2Server();
  await provider.issuer.keys.generate('RS256');
  await provider.start(0, '127.0.0.1');
  try {
    provider.issuer.url = `http://127.0.0.1:${provider.address().port}`;
    const providers = [
      { id: 'town', name: 'Town ID', issuer: provider.issuer.url, clientId: 'app' },
    ];
    const page = await openApp(
      await startOwnServer({ env: { OIDC_PROVIDERS: JSON.stringify(providers) } }),
    );

    const abandoned = page.waitForEvent('popup');
    await page
      .context()
      .route('**/authorize?*', (route) => route.fulfill({ body: '' }), { times: 1 });
    await button(page, 'Continue with Town ID').click();
    await (await abandoned).waitForURL('**/authorize?*');
    await (await abandoned).close();
    await expect(button(page, 'Continue with Town ID')).not.toHaveAttribute('aria-busy', 'true');

    await button(page, 'Continue with Town ID').click();
    await field(page, 'Your name').fill('Jo Social');
    await button(page, 'Continue').click();
    await openTab(page, 'Profile');
    await button(page, 'Sign out').click();

    // This time the server answers only once the pop-up is open, and the provider isolates its page.
    const opening = page.waitForEvent('popup');
    await page.route('**/auth/social/start', (route) => opening.then(() => route.continue()));
    const consent = {
      headers: { 'Content-Type': 'text/html', 'Cross-Origin-Opener-Policy': 'same-origin' },
      body: '<a href="">Allow</a>',
    };
    await page.context().route('**/authorize?*', (route) => route.fulfill(consent), { times: 1 });
    // Under test, every window believes that it has the focus.
    await page.evaluate(() => void (document.hasFocus = () => false));
    await button(page, 'Continue with Town ID').click();
    const popup = await opening;
    await popup.getByRole('link', { name: 'Allow' }).click();
    await openTab(page, 'Profile');
    await expect(text(page, 'Jo Social')).toBeVisible();
    await expect.poll(() => popup.isClosed()).toBe(true);
  } finally {
    await provider.stop();
  }
});

test('a stale access token is refreshed, and a dead session leads to Welcome', async ({
  server,
  openApp,
}) => {
  const tenant = await makeTenant(server);
  const renewed = await openApp({ ...tenant, token: 'stale' });
  await expect(tab(renewed, 'Profile')).toBeVisible();

  await tenant.post('/auth/logout', { refreshToken: tenant.refreshToken });
  const ended = await openApp({ ...tenant, token: 'stale' });
  await expect(text(ended, 'Your session has ended')).toBeVisible();
  await expect(button(ended, 'Sign in')).toBeVisible();
});

test('starting offline keeps the user signed in, with saved data and a banner', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await makeTenant(server));
  await openTab(page, 'Profile');
  await reloadOffline(page);

  await openTab(page, 'Profile');
  await expect(heading(page, 'Profile')).toBeVisible();
  await expect(text(page, "You're offline. This is the saved copy.")).toBeVisible();
  await page.context().setOffline(false);
  await expect(text(page, "You're offline. Showing")).toBeHidden({ timeout: 4000 });
});
