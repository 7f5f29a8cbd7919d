import childProcess from 'node:child_process';
import { once } from 'node:events';
import { globalAgent } from 'node:http';
import path from 'node:path';
import { TEST_DATABASE_URL } from './database';

export const BACKEND = path.join(__dirname, '../..');

const withPath = (env) => ({ PATH: process.env.PATH, ...env });

/** Runs a file of the backend. It sees none of the developer's own settings. */
export const forkBackend = (file, args, env, execArgv = []) =>
  childProcess.fork(path.join(BACKEND, file), args, { execArgv, env: withPath(env), silent: true });

/** A server in a process of its own. */
export class OwnProcessServer {
  output = '';
  noteOutput = (text) => (this.output += text);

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

  launch() {
    return forkBackend(this.entry, [], this.env, this.execArgv);
  }

  /** Rejects with the server's output if it refuses to start. */
  async start() {
    this.child = this.launch();
    for (const stream of [this.child.stdout, this.child.stderr]) stream.on('data', this.noteOutput);
    this.exited = new Promise((resolve) => this.child.once('close', resolve));
    this.url = await new Promise((resolve, reject) => {
      this.child.once('message', ({ url }) => resolve(url));
      this.exited.then((code) => reject(new Error(`Server exited (${code}):\n${this.output}`)));
    });
  }

  /** Ends the server and keeps its data. Resolves to the exit code. */
  kill(signal = 'SIGKILL') {
    this.child?.kill(signal);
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

// Jest loads this file afresh for each test file, but Node's own modules only once.
const idleProcesses = (childProcess[Symbol.for('idle test servers')] ??= []);
const handlesOf = (child) => [child, child.channel, child.stdout, child.stderr];

/** A new server in the process that an earlier one has left. It starts and answers far sooner. */
export class WarmServer extends OwnProcessServer {
  launch() {
    const entry = 'test/support/reusable-main.js';
    const child =
      idleProcesses.pop() ?? forkBackend(entry, [], { TEST_DATABASE_URL }, this.execArgv);
    if (!child.connected) throw new Error("An earlier test's server crashed after it had stopped");
    handlesOf(child).forEach((handle) => handle.ref());
    child.send({ order: 'start', env: withPath(this.env) });
    return child;
  }

  /** SIGTERM shuts the server down as usual, but spares the process. */
  kill(signal) {
    return signal === 'SIGTERM' && this.child?.connected ? this.leave('stop') : super.kill(signal);
  }

  async leave(order) {
    const { child } = this;
    child.send({ order });
    await Promise.race([once(child, 'message'), this.exited]);
    if (!child.connected) throw new Error(`The server crashed:\n${this.output}`);
    for (const stream of [child.stdout, child.stderr]) stream.off('data', this.noteOutput).resume();
    handlesOf(child.removeAllListeners('close')).forEach((handle) => handle.unref());
    idleProcesses.push(child);
    Object.assign(this, { child: undefined, exited: undefined });
  }
}

/** A server with the usual settings. `stop()` only empties it, and its process keeps it. */
export class KeptServer extends WarmServer {
  /** The one that the next process keeps, if any. */
  static next() {
    const env = idleProcesses.at(-1)?.keptEnv;
    return env && new KeptServer({ env });
  }

  kill() {
    throw new Error('Other tests share this server. For a new one, give startServer() options');
  }

  stop() {
    globalAgent.destroy();
    this.child.keptEnv = this.env;
    return this.leave('keep');
  }
}
