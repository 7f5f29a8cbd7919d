import { once } from 'node:events';
import { createServer } from 'node:net';
import { newestLink } from '../backend/test/support/mail';
import {
  button,
  expect,
  expectAccessible,
  field,
  heading,
  openTab,
  PASSWORD,
  test,
  text,
} from './support';

async function fillAndPress(page, fields, action) {
  for (const [label, words] of Object.entries(fields)) await field(page, label).fill(words);
  await button(page, action).click();
}

test('a user corrects their address, confirms it, changes their password and then forgets it', async ({
  startOwnServer,
  openApp,
}) => {
  // It hangs up, so that mail stays in the outbox to be read.
  const mailServer = createServer((socket) => socket.destroy())
    .listen(0, '127.0.0.1')
    .unref();
  await once(mailServer, 'listening');
  const server = await startOwnServer({
    env: {
      SMTP_URL: `smtp://127.0.0.1:${mailServer.address().port}`,
      MAIL_FROM: 'mail@example.com',
      SUPPORT_EMAIL: 'help@example.com',
      OPERATOR_NAME: 'Lager Süd GmbH',
      TERMS_URL: 'https://example.com/terms',
      PRIVACY_URL: 'https://example.com/privacy',
      POLICY_URL: 'https://example.com/policy',
    },
  });
  const page = await openApp(server);
  const browser = await page.context().newPage();
  const openNewestLink = async () =>
    browser.goto((await newestLink(server, 'ana@example.com')).href);

  await button(page, 'Create account').click();
  await expect(text(page, 'Operated by Lager Süd GmbH')).toBeVisible();
  await expect(page.getByRole('link')).toHaveText(['Terms', 'Privacy', 'Insurance policy']);
  await fillAndPress(page, { Email: 'anna@example.com', Password: 'password' }, 'Create account');
  await expect(page.getByRole('alert')).toContainText('too common');
  await fillAndPress(page, { Password: PASSWORD }, 'Create account');
  await fillAndPress(page, { 'Your name': 'Ana' }, 'Continue');

  await openTab(page, 'Profile');
  await expect(page.getByRole('link', { name: 'GeoNames' })).toBeVisible();
  await button(page, 'Confirm your email').click();
  await fillAndPress(page, { 'New email': 'ana@example.com', Password: PASSWORD }, 'Save email');
  await expect(field(page, 'New email')).toHaveValue('');
  await openNewestLink();
  await expect(text(page, 'Confirmed. Your news is mailed here.')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Change password').click();
  await fillAndPress(
    page,
    { 'Current password': 'a guess', 'New password': 'soon forgotten' },
    'Save password',
  );
  await expect(page.getByRole('alert')).toContainText("isn't your current password");
  await fillAndPress(page, { 'Current password': PASSWORD }, 'Save password');
  await button(page, 'Sign out').click();

  await button(page, 'Sign in').click();
  await fillAndPress(page, { Email: 'ana@example.com' }, 'Forgot password');
  await button(page, 'Send reset link').click();
  await expect(text(page, 'Check your inbox')).toBeVisible();
  await button(page, 'Close').click();

  await openNewestLink();
  await fillAndPress(browser, { 'New password': 'iloveyou' }, 'Save password');
  await expect(browser.getByRole('alert')).toContainText('too common');
  await expectAccessible(browser);
  await fillAndPress(browser, { 'New password': 'żółć & 倉庫 + more' }, 'Save password');
  await expect(heading(browser, 'Your password is changed')).toBeVisible();
  await openNewestLink();
  await expect(text(browser, 'This link was used or has expired')).toBeVisible();

  await fillAndPress(page, { Password: 'żółć & 倉庫 + more' }, 'Sign in');
  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
  mailServer.close();
});

test('with no mail server, a forgotten password leads to support', async ({ server, openApp }) => {
  const page = await openApp(server);
  await button(page, 'Sign in').click();
  await button(page, 'Forgot password').click();
  await expect(page.getByRole('dialog')).toContainText(/Ask support .*for a link/);
  await expect(button(page, 'Send reset link')).toHaveCount(0);
});
