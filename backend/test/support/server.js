import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createDatabase, TEST_DATABASE_URL } from './database';

const BACKEND = path.join(__dirname, '../..');

/** Runs a file of the backend, from source unless it is in dist/. It sees none of the developer's own settings. */
export const forkFromSource = (file, args, env) =>
  fork(path.join(BACKEND, file), args, {
    execArgv: file.startsWith('dist/')
      ? []
      : ['--require', path.join(BACKEND, 'scripts/from-source.js')],
    env: { PATH: process.env.PATH, ...env },
    silent: true,
  });

class TestServer {
  output = '';

  constructor(entry, env, cleanUp) {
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
    this.child = forkFromSource(this.entry, [], this.env);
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
 * `durable` keeps the embedded database on disk, so that it outlives a restart.
 * `env: other.env` starts a second process on another server's data.
 */
export async function startServer({ env = {}, durable = false, entry = 'src/main.js' } = {}) {
  const folder = await mkdtemp(path.join(tmpdir(), 'storage-test-'));
  const database = TEST_DATABASE_URL && !('DATABASE_URL' in env) ? await createDatabase() : null;
  const defaults = {
    PORT: '0',
    SANDBOX: '1',
    RATE_LIMITS: 'off',
    SUPPORT_TOKEN: randomUUID(),
    DATA_DIR: path.join(folder, 'data'),
    DATABASE_URL: database?.url,
    DATABASE_IN_MEMORY: durable ? 'off' : 'on',
  };
  const server = new TestServer(entry, { ...defaults, ...env, TMPDIR: folder }, async () => {
    await database?.drop();
    await rm(folder, { recursive: true, force: true });
  });
  try {
    await server.start();
  } catch (error) {
    await server.cleanUp();
    throw error;
  }
  return server;
}
