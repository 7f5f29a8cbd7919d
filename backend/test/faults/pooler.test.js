import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { dealIn } from '../support/bookings';
import { createDatabase, runSql } from '../support/database';
import { findFreePort } from '../support/postgres';
import { startServer } from '../support/server';
import { eventually } from './support/wait';

const MODES = ['transaction', 'session'];
let database, folder, pooler, port;

const through = (mode) => `postgresql://postgres@127.0.0.1:${port}/${mode}`;

beforeAll(async () => {
  [database, port] = await Promise.all([createDatabase(), findFreePort()]);
  const url = new URL(database.url);
  const target = `host=${url.hostname} port=${url.port || 5432} dbname=${url.pathname.slice(1)} user=${url.username} password=${url.password}`;
  const settings = [
    '[databases]',
    ...MODES.map((mode) => `${mode} = ${target} pool_mode=${mode}`),
    '[pgbouncer]',
    'listen_addr = 127.0.0.1',
    `listen_port = ${port}`,
    'unix_socket_dir =',
    'auth_type = any',
    ...(process.getuid() === 0 ? ['user = postgres'] : []),
  ];
  folder = await mkdtemp(path.join(tmpdir(), 'storage-pooler-'));
  await writeFile(path.join(folder, 'pgbouncer.ini'), settings.join('\n'));
  const env = { PATH: `${process.env.PATH}:/usr/sbin` };
  pooler = spawn('pgbouncer', ['pgbouncer.ini'], { cwd: folder, env, stdio: 'ignore' });
  await eventually(() => runSql(through('session'), 'SELECT'));
});

afterAll(async () => {
  pooler.kill('SIGKILL');
  await once(pooler, 'exit');
  await Promise.all([database.drop(), rm(folder, { recursive: true })]);
});

test('PgBouncer in transaction mode is named as the reason for not starting', () =>
  expect(
    startServer({ env: { DATABASE_URL: through('transaction') }, ownProcess: true }),
  ).rejects.toThrow(/transaction mode.*needs a session/));

test('PgBouncer in session mode works', async () => {
  const server = await startServer({ env: { DATABASE_URL: through('session') } });
  const booking = dealIn(server, 'accepted').then((deal) => deal.get());
  expect((await booking.finally(() => server.stop())).state).toBe('accepted');
});
