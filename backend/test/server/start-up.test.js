import path from 'node:path';
import { signUp } from '../support/actors';
import { bodyOf } from '../support/client';
import { refusalToStart, startServer } from '../support/server';

describe('settings', () => {
  test('every bad one is named, without a stack trace or its value', async () => {
    const bad = {
      PORT: 'eighty',
      DATABASE_URL: 'mysql://user:hunter2@example.invalid/db',
      JWT_SECRET: 'hunter2',
      SANDBOX: 'maybe',
      SUPPORT_EMAIL: 'help',
      SMTP_URL: 'https://user:hunter2@example.invalid',
      MAIL_FROM: 'Storage',
      TERMS_URL: 'javascript:alert(1)',
      TRUST_PROXY: 'true',
      CORS_ORIGINS: '*',
      OIDC_PROVIDERS: '[{"id":"acme"}]',
      LOG_LEVEL: 'loud',
    };
    const refusal = await refusalToStart(bad);
    for (const name of Object.keys(bad)) expect(refusal).toContain(`- ${name} `);
    expect(refusal).not.toMatch(/hunter2|\n +at /);
  });

  test('a DATA_DIR that is a file is named, without a stack trace', async () => {
    const refusal = await refusalToStart({ DATA_DIR: __filename });
    expect(refusal).toContain('DATA_DIR: ');
    expect(refusal).not.toMatch(/\n +at /);
  });

  test('production refuses the sandbox and names all that is missing', async () => {
    const refusal = await refusalToStart({
      NODE_ENV: 'production',
      DATABASE_URL: '',
      SUPPORT_TOKEN: '',
    });
    expect(refusal).toContain('SANDBOX must be off');
    for (const name of [
      'DATABASE_URL',
      'JWT_SECRET',
      'SUPPORT_TOKEN',
      'PAYMENT_GATEWAY',
      'PUBLIC_URL',
      'SUPPORT_EMAIL',
    ]) {
      expect(refusal).toContain(`${name} must be set`);
    }
  });

  test.each([
    [
      'half-gateway.mjs',
      'createGateway() must give savePayoutAccount, refund, payOut. currencies must be a list',
    ],
    ['no-gateway.mjs', 'PAYMENT_GATEWAY: there is no file at'],
  ])('what is wrong with the gateway module %s is named', async (name, explanation) => {
    const PAYMENT_GATEWAY = path.join(__dirname, '../fixtures', name);
    expect(await refusalToStart({ PAYMENT_GATEWAY })).toContain(explanation);
  });
});

describe("with an operator's gateway", () => {
  const PAYMENT_GATEWAY = path.join(__dirname, '../fixtures/instant-gateway.mjs');

  test.each([
    ['off', 'on', 'holds real payments'],
    ['on', 'off', "holds the sandbox's test payments"],
  ])('a database first used with SANDBOX %s is refused with it %s', async (first, then, reason) => {
    const server = await startServer({ env: { PAYMENT_GATEWAY, SANDBOX: first } });
    await server.kill('SIGTERM');
    const refusal = await refusalToStart({ ...server.env, SANDBOX: then }).finally(() =>
      server.stop(),
    );
    expect(refusal).toContain(reason);
  });

  test('a payout account that comes back without a reference is not ready', async () => {
    const server = await startServer({ env: { PAYMENT_GATEWAY } });
    try {
      const host = await signUp(server);
      await host.post('/payout-account', { token: 'any' }).expect(503);
      expect((await bodyOf(host.get('/me'))).payoutReady).toBe(false);
    } finally {
      await server.stop();
    }
  });
});
