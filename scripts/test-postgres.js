// Runs the backend's tests, the fault tests included, on PostgreSQL. Arguments go to Jest.
const { spawn } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');
const { startPostgres } = require('../backend/test/support/postgres');

async function runJest(url) {
  const config = path.join(__dirname, '../jest.config.js');
  const args = [
    require.resolve('jest/bin/jest'),
    '--selectProjects=backend',
    '--config',
    config,
    ...process.argv.slice(2),
  ];
  const jest = spawn(process.execPath, args, {
    stdio: 'inherit',
    env: { ...process.env, TEST_DATABASE_URL: url },
  });
  // Outliving Jest on a signal is what lets the throw-away server be removed.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => jest.kill(signal));
  const [code] = await once(jest, 'exit');
  return code ?? 1;
}

async function main() {
  if (process.env.TEST_DATABASE_URL) return runJest(process.env.TEST_DATABASE_URL);
  // No test crashes this server. The one that needs a crash starts its own.
  const postgres = await startPostgres({ settings: { fsync: 'off' } });
  return runJest(postgres.url).finally(postgres.stop);
}

main().then(
  (code) => (process.exitCode = code),
  (error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
