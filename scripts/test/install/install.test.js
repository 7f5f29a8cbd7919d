// Installs the package as a user would, outside the checkout, and uses it.
// INSTALL_FROM names another source than a fresh tarball, such as git+file:///path/to/checkout.
import { execFileSync, fork } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { dealIn, decideClaim } from '../../../backend/test/support/bookings';
import { bodyOf, clientFor } from '../../../backend/test/support/client';
import { ROOT, run } from '../../set-up/tools';

const scratch = mkdtempSync(path.join(tmpdir(), 'storage-install-'));
const folder = path.join(scratch, 'installed');
const command = path.join(folder, 'node_modules/.bin/storage-marketplace');

const inFolder = (settings) => ({ cwd: folder, env: { PATH: process.env.PATH, ...settings } });
const outputOf = (args, settings) => execFileSync(command, args, inFolder(settings)).toString();

function pack() {
  run('npm', ['pack', '--silent', '--pack-destination', scratch], { cwd: ROOT });
  return path.join(
    scratch,
    readdirSync(scratch).find((name) => name.endsWith('.tgz')),
  );
}

/** Runs `use(server)` against the command, which must then stop cleanly on Ctrl-C. */
async function withServer(args, dataDir, use) {
  const options = inFolder({ PORT: '0', DATA_DIR: dataDir, LOG_LEVEL: 'warn' });
  const child = fork(command, args, { ...options, execArgv: [] });
  const exited = once(child, 'exit');
  try {
    const [{ url }] = await Promise.race([
      once(child, 'message'),
      exited.then(() => Promise.reject(new Error('The server did not start'))),
    ]);
    const supportToken = readFileSync(path.join(folder, dataDir, 'support-token'), 'utf8');
    await use({ url, supportToken });
  } finally {
    child.kill('SIGINT');
  }
  expect(await exited).toEqual([0, null]);
}

beforeAll(() => {
  const source = process.env.INSTALL_FROM ?? pack();
  mkdirSync(folder);
  run('npm', ['install', '--prefix', folder, source], { cwd: folder });
});
afterAll(() => rmSync(scratch, { recursive: true, force: true }));

test('brings no build tools, and explains itself', () => {
  const tools = ['expo', 'react-native', 'prisma', '@babel/core'];
  expect(tools.filter((name) => existsSync(path.join(folder, 'node_modules', name)))).toEqual([]);
  expect(outputOf(['--help'])).toContain('Usage: storage-marketplace');
});

test('with no arguments, serves the demo and takes a booking through to a decided claim', () =>
  withServer([], '.data', async (server) => {
    const visitor = clientFor(server);
    const [, bundle] = (await visitor.get('/')).text.match(/<script src="([^"]+)"/);
    expect((await visitor.get(bundle)).status).toBe(200);
    expect((await bodyOf(visitor.get('/config'))).demo.accounts).toHaveLength(2);

    const deal = await dealIn(server, 'active');
    expect((await deal.tenant.get('/geocode?q=Paris')).status).toBe(200);
    const tooMuch = await deal.claimBody({ amount: 500_001 });
    const refusal = await deal.tenant.post(deal.path('claims'), tooMuch);
    expect(refusal.body.fields).toHaveProperty('amount');
    const claim = await deal.claim({ amount: 380_000 });
    await decideClaim(server, claim.id, { status: 'approved' });
    expect((await deal.get()).coverage).toMatchObject({ approved: 380_000, remaining: 120_000 });

    const users = outputOf(['support', 'users', 'list'], { PUBLIC_URL: server.url });
    expect(users).toContain('tenant@demo.example');
  }));

test('serve has no demo data and no sandbox', () =>
  withServer(['serve'], 'plain-data', async (server) => {
    const config = await bodyOf(clientFor(server).get('/config'));
    expect(config).toMatchObject({ sandbox: false, demo: null });
  }));
