// Runs the very commands that docs/operations.md gives.
import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { dealIn, skipDays } from '../support/bookings';
import { runSupport } from '../support/cli';
import { bodyOf } from '../support/client';
import { runSql } from '../support/database';
import { startPostgres } from '../support/postgres';
import { startServer } from '../support/server';
import { startProvider } from './support/provider';
import { CHARGE, PAYOUT } from './support/rig';

const GUIDE = path.join(__dirname, '../../../docs/operations.md');

let postgres, provider, folder, server;

beforeAll(
  async () => ([postgres, provider] = await Promise.all([startPostgres(), startProvider()])),
);
afterAll(() => Promise.all([postgres.stop(), provider.stop()]));
beforeEach(async () => (folder = await mkdtemp(path.join(tmpdir(), 'storage-backup-'))));
afterEach(async () => {
  await server.stop();
  await rm(folder, { recursive: true });
});

/** Runs the guide's block that starts with this comment. */
async function follow(title, env) {
  const [commands] = (await readFile(GUIDE, 'utf8')).match(new RegExp(`# ${title}[^\`]+`));
  await promisify(execFile)('sh', ['-ec', commands], {
    cwd: folder,
    env: { ...env, PATH: `${postgres.bin}:${process.env.PATH}` },
  });
}

async function fill(env) {
  // With no secret given, the server generates both and keeps them in its data folder.
  server = await startServer({ env: { SUPPORT_TOKEN: undefined, ...env }, ownProcess: true });
  server.supportToken = await readFile(path.join(server.dataDir, 'support-token'), 'utf8');
  const deal = await dealIn(server, 'active');
  const { id, photoUrls } = await deal.claim();
  const read = () =>
    Promise.all(
      [deal.path(), `/claims/${id}`, ...photoUrls].map((url) => bodyOf(deal.tenant.get(url))),
    );
  return { deal, read, before: await read() };
}

async function expectRestored({ deal, read, before }) {
  expect(await read()).toEqual(before);
  expect((await stat(path.join(server.env.DATA_DIR, 'jwt-secret'))).mode & 0o077).toBe(0);
  await skipDays(server, 32);
  expect((await deal.get()).payments).toMatchObject([{ status: 'paid' }, { status: 'paid' }]);
  await deal.act('tenant', 'notice');
  await deal.check('out');
  expect(await deal.freeArea()).toBe(10);
  expect((await runSupport(server, 'audit')).code).toBe(0);
}

test('PostgreSQL: a backup of a running server restores data, media and sign-ins', async () => {
  const data = await fill({ DATABASE_URL: postgres.url, ...provider.env });
  await follow('Back up PostgreSQL', server.env);
  // A renewal that the gateway knows and the backup doesn't.
  await skipDays(server, 32);
  await server.kill();
  await rm(server.dataDir, { recursive: true });

  await runSql(postgres.url, 'CREATE DATABASE restored');
  const env = {
    DATABASE_URL: postgres.url.replace(/postgres$/, 'restored'),
    DATA_DIR: path.join(folder, 'restored'),
  };
  await follow('Restore PostgreSQL', env);
  await server.restart({ env });
  await expectRestored(data);
  expect(provider.ledger(data.deal.id)).toEqual([CHARGE, PAYOUT, CHARGE, PAYOUT]);
});

test('embedded: a backup of a stopped server restores data, media and sign-ins', async () => {
  const data = await fill({ DATABASE_URL: undefined });
  await server.kill('SIGTERM');
  await follow('Back up the embedded database', server.env);
  await rm(server.dataDir, { recursive: true });

  const env = { DATA_DIR: path.join(folder, 'restored') };
  await follow('Restore the embedded database', env);
  await server.restart({ env });
  await expectRestored(data);
});
