import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { signUp } from '../support/actors';
import { runBackend } from '../support/cli';
import { bodyOf } from '../support/client';
import { startServer } from '../support/server';

const refusalOf = (env) =>
  startServer({ env }).then(
    (server) => server.stop().then(() => 'It started'),
    (error) => error.message,
  );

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
    const refusal = await refusalOf(bad);
    for (const name of Object.keys(bad)) expect(refusal).toContain(`- ${name} `);
    expect(refusal).not.toMatch(/hunter2|\n +at /);
  });

  test('a DATA_DIR that is a file is named, without a stack trace', async () => {
    const refusal = await refusalOf({ DATA_DIR: __filename });
    expect(refusal).toContain('DATA_DIR: ');
    expect(refusal).not.toMatch(/\n +at /);
  });

  test('production refuses the sandbox and names all that is missing', async () => {
    const refusal = await refusalOf({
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
    expect(await refusalOf({ PAYMENT_GATEWAY })).toContain(explanation);
  });
});

describe("with an operator's gateway", () => {
  const PAYMENT_GATEWAY = path.join(__dirname, '../fixtures/instant-gateway.mjs');

  test.each([
    ['off', 'on', 'holds real payments'],
    ['on', 'off', "holds the sandbox's test payments"],
  ])('a database first used with SANDBOX %s is refused with it %s', async (first, then, reason) => {
    const server = await startServer({ env: { PAYMENT_GATEWAY, SANDBOX: first } });
    const restart = server.restart({ env: { SANDBOX: then } }).finally(() => server.stop());
    await expect(restart).rejects.toThrow(reason);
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

describe('the embedded database', () => {
  let parent, server, client;

  beforeAll(async () => {
    parent = await mkdtemp(path.join(tmpdir(), 'storage-test-'));
    // Longer than a socket's path may be.
    const DATA_DIR = path.join(parent, 'a deep folder '.repeat(10), 'data');
    const env = { DATA_DIR, DATABASE_URL: undefined, SUPPORT_TOKEN: undefined };
    server = await startServer({ env, asShipped: true });
    client = await signUp(server);
  });
  afterAll(async () => {
    await server.stop();
    await rm(parent, { recursive: true });
  });

  test('its folder and the generated secrets are for their owner only', async () => {
    const modeOf = async (name) => (await stat(path.join(server.dataDir, name))).mode & 0o777;
    expect(await modeOf('database')).toBe(0o700);
    for (const name of ['jwt-secret', 'support-token']) {
      expect(await modeOf(name)).toBe(0o600);
      expect(await readFile(path.join(server.dataDir, name), 'utf8')).toMatch(/^\w{64}$/);
    }
  });

  test('each commit is synced to disk', async () => {
    const env = { DATA_DIR: path.join(parent, 'synced') };
    const { output } = await runBackend('test/support/count-fsyncs.js', [], env);
    expect(Number(output)).toBeGreaterThanOrEqual(3);
  });

  test('a second server on the folder is refused, and the first carries on', async () => {
    expect(await refusalOf(server.env)).toMatch(/Another server is already using .* DATA_DIR/);
    await client.get('/me').expect(200);
  });

  test('a server that is only paused keeps its folder', async () => {
    server.child.kill('SIGSTOP');
    const refusal = await refusalOf(server.env).finally(() => server.child.kill('SIGCONT'));
    expect(refusal).toContain('Another server is already using');
    await client.patch('/me', { displayName: 'Awake' }).expect(200);
  });

  test('a port that is taken is explained', async () => {
    const { port } = new URL(server.url);
    expect(await refusalOf({ PORT: port })).toContain(`Can't listen on 127.0.0.1:${port}`);
  });

  test('a client that keeps its connection busy does not hold up a shutdown', async () => {
    const askUntilRefused = async (url) => {
      for (let tries = 0; tries < 10_000; tries++) {
        const answer = await fetch(`${url}/health`).then(
          (reply) => reply.text(),
          () => null,
        );
        if (answer === null) return 'refused';
      }
    };
    const clients = Array.from({ length: 8 }, () => askUntilRefused(server.url));
    await client.get('/me').expect(200);
    expect(await server.kill('SIGTERM')).toBe(0);
    expect(await Promise.all(clients)).toEqual(Array(8).fill('refused'));
    await server.start();
  });

  test.each(['SIGTERM', 'SIGKILL'])('data and sessions outlive a %s', async (signal) => {
    await bodyOf(client.patch('/me', { displayName: signal }));
    await server.restart({ signal });
    expect((await bodyOf(client.get('/me'))).displayName).toBe(signal);
  });
});
