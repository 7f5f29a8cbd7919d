import { forkBackend } from './server-process';

/** Runs a file of the backend to its end. Resolves to its exit code and all that it printed. */
export function runBackend(file, args, env) {
  const child = forkBackend(file, args, env);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  return new Promise((resolve) => child.once('close', (code) => resolve({ code, output })));
}

/** Runs the support command line with the server's own settings. */
export const runSupport = (server, ...args) =>
  runBackend('dist/support/cli/index.js', args, {
    ...server.env,
    PORT: new URL(server.url).port,
  });
