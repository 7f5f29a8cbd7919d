import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { cpSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { globalAgent } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createDatabase, TEST_DATABASE_URL } from './database';

const BACKEND = path.join(__dirname, '../..');
const TEMPLATE = path.join(BACKEND, '.test-template');

// Some files need these and the others don't mind them, so all can share a server.
export const SHARED_SETTINGS = {
  JWT_SECRET: 'a secret that only the tests know',
  TRUST_PROXY: 'loopback',
};

const quickStart = (isLongLived) => [
  ...['--require', path.join(__dirname, 'skip-waits.js')],
  // Optimising the database's WebAssembly costs more than a short-lived server gains from it.
  `--wasm-tiering-budget=${isLongLived ? 2e8 : 2e9}`,
  '--initial-old-space-size=256',
];

/** Runs a file of the backend. It sees none of the developer's own settings. */
export const forkBackend = (file, args, env, execArgv = []) =>
  fork(path.join(BACKEND, file), args, {
    execArgv,
    env: { PATH: process.env.PATH, ...env },
    silent: true,
  });

class TestServer {
  output = '';

  constructor({ entry, env, execArgv, cleanUp }) {
    this.execArgv = execArgv;
    this.entry = entry;
    this.env = env;
    this.cleanUp = cleanUp;
    this.supportToken = env.SUPPORT_TOKEN;
    this.dataDir = env.DATA_DIR;
  }

  get pid() {
    return this.child.pid;
  }

  /** All that the server has printed, across restarts. */
  logs() {
    return this.output;
  }

  /** Rejects with the server's output if it refuses to start. */
  async start() {
    this.child = forkBackend(this.entry, [], this.env, this.execArgv);
    for (const stream of [this.child.stdout, this.child.stderr]) {
      stream.on('data', (text) => (this.output += text));
    }
    this.exited = new Promise((resolve) => this.child.once('close', resolve));
    this.url = await new Promise((resolve, reject) => {
      this.child.once('message', ({ url }) => resolve(url));
      this.exited.then((code) => reject(new Error(`Server exited (${code}):\n${this.output}`)));
    });
  }

  /** Ends the process and keeps its data. Resolves to the exit code. */
  kill(signal = 'SIGKILL') {
    this.child.kill(signal);
    return this.exited;
  }

  /** Starts again on the same data, at a new `url`. Clients follow it. */
  async restart({ signal = 'SIGTERM', env } = {}) {
    await this.kill(signal);
    Object.assign(this.env, env);
    await this.start();
  }

  async stop() {
    await this.kill('SIGTERM');
    await this.cleanUp();
  }
}

/**
 * Starts the real server in the sandbox, on an empty database.
 * `asShipped` takes no shortcut: the server makes its own database, and syncs and hashes in full.
 * `isLongLived` is for a server that will answer thousands of requests.
 * `env: other.env` starts a second process on another server's data.
 */
export async function startServer(options) {
  if (!options && globalThis.borrowWorkersServer) {
    return globalThis.borrowWorkersServer(SHARED_SETTINGS);
  }
  const {
    env = {},
    asShipped = false,
    isLongLived = false,
    entry = 'dist/main.js',
  } = options ?? {};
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
  const server = new TestServer({
    entry,
    env: { ...defaults, ...env, TMPDIR: folder },
    execArgv: asShipped ? [] : quickStart(isLongLived),
    async cleanUp() {
      await database?.drop();
      await rm(folder, { recursive: true, force: true });
    },
  });
  if (!asShipped && !server.env.DATABASE_URL && !env.DATA_DIR) {
    cpSync(TEMPLATE, server.dataDir, { recursive: true });
  }
  try {
    await server.start();
  } catch (error) {
    await server.cleanUp();
    throw error;
  }
  return server;
}

const spares = new Map();
const handlesOf = ({ child }) => [child, child.channel, child.stdout, child.stderr];
const setUpOf = ({ entry, env }) => JSON.stringify([entry, env]);

/**
 * As `startServer({ env })`, but `stop()` empties the server and keeps it for the next caller in
 * this process. That spares a start, and a server that has warmed up answers several times sooner.
 */
export async function borrowServer(env = {}) {
  const key = JSON.stringify(env);
  const spare = spares.get(key);
  spares.delete(key);
  const entry = 'test/support/resettable-main.js';
  const server =
    spare ?? (await startServer({ entry, env: { ...env, TEST_DATABASE_URL }, isLongLived: true }));
  const asLent = setUpOf(server);
  handlesOf(server).forEach((handle) => handle.ref());

  server.stop = async () => {
    delete server.stop;
    const { child } = server;
    const isReusable = !child.killed && child.connected && setUpOf(server) === asLent;
    if (!isReusable || spares.has(key)) return server.stop();
    globalAgent.destroy();
    child.send('reset');
    await once(child, 'message');
    handlesOf(server).forEach((handle) => handle.unref());
    spares.set(key, Object.assign(server, { output: '' }));
  };
  return server;
}
