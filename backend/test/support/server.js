import { randomUUID } from 'node:crypto';
import { cpSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createDatabase, TEST_DATABASE_URL } from './database';
import { BACKEND, KeptServer, OwnProcessServer, WarmServer } from './server-process';

// Some tests need these and the others don't mind them, so all can share a server.
export const SHARED_SETTINGS = {
  JWT_SECRET: 'a secret that only the tests know',
  TRUST_PROXY: 'loopback',
  WEB_DIR: process.env.WEB_DIR,
};

export const copyEmptyDatabase = (dataDir) =>
  cpSync(path.join(BACKEND, '.test-template'), dataDir, { recursive: true });

const quickStart = (isShortLived) => [
  ...['--require', path.join(__dirname, 'skip-waits.js')],
  // Optimising the database's WebAssembly costs more than a short-lived process gains from it.
  `--wasm-tiering-budget=${isShortLived ? 2e9 : 2e7}`,
  '--initial-old-space-size=256',
  // The other cores are busy too, so helper threads would only add their own cost.
  '--single-threaded-gc',
];

async function prepare(Server, { env = {}, entry = 'dist/main.js', asShipped = false } = {}) {
  const folder = await mkdtemp(path.join(tmpdir(), 'storage-test-'));
  const database = TEST_DATABASE_URL && !('DATABASE_URL' in env) ? await createDatabase() : null;
  const defaults = {
    PORT: '0',
    SANDBOX: '1',
    RATE_LIMITS: 'off',
    SUPPORT_TOKEN: randomUUID(),
    DATA_DIR: path.join(folder, 'data'),
    DATABASE_URL: database?.url,
  };
  const server = new Server({
    entry,
    env: { ...defaults, ...env, TMPDIR: folder },
    execArgv: asShipped ? [] : quickStart(Server === OwnProcessServer),
    async cleanUp() {
      await database?.drop();
      await rm(folder, { recursive: true, force: true });
    },
  });
  if (!asShipped && !server.env.DATABASE_URL && !env.DATA_DIR) copyEmptyDatabase(server.dataDir);
  return server;
}

function serverFor(options) {
  if (!options) return KeptServer.next() ?? prepare(KeptServer, { env: SHARED_SETTINGS });
  const { ownProcess, asShipped, entry, env } = options;
  const needsOwnProcess = ownProcess || asShipped || entry || env?.NODE_OPTIONS;
  return prepare(needsOwnProcess ? OwnProcessServer : WarmServer, options);
}

/**
 * Starts the real server in the sandbox, on an empty database. Only one with options can restart.
 * `ownProcess` is for a test that kills the server, or expects it to exit.
 * `asShipped` takes no shortcut: the server makes its own database, and syncs and hashes in full.
 * `env: other.env` starts a second process on another server's data.
 */
export async function startServer(options) {
  const server = await serverFor(options);
  try {
    await server.start();
  } catch (error) {
    await server.cleanUp?.();
    throw error;
  }
  return server;
}

/** What a server with these settings prints before it exits. */
export const refusalToStart = (env) =>
  startServer({ env, ownProcess: true }).then(
    (server) => server.stop().then(() => 'It started'),
    (error) => error.message,
  );
