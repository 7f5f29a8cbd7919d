// Runs a command with TEST_DATABASE_URL, so that its test servers use PostgreSQL.
const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { startPostgres } = require('../backend/test/support/postgres');

async function runCommand(url) {
  const [program, ...args] = process.argv.slice(2);
  const child = spawn(program, args, {
    stdio: 'inherit',
    env: { ...process.env, TEST_DATABASE_URL: url },
  });
  // Outliving the command on a signal is what lets the throw-away server be removed.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => child.kill(signal));
  const [code] = await once(child, 'exit');
  return code ?? 1;
}

async function main() {
  if (process.env.TEST_DATABASE_URL) return runCommand(process.env.TEST_DATABASE_URL);
  // No test crashes this server. The one that needs a crash starts its own.
  const postgres = await startPostgres({ settings: { fsync: 'off' } });
  return runCommand(postgres.url).finally(postgres.stop);
}

main().then(
  (code) => (process.exitCode = code),
  (error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
