// Writes the empty, migrated database that each test server starts from a copy of.
require('./skip-waits');
const { appendFile, rm } = require('node:fs/promises');
const { startEmbeddedDatabase } = require('../../dist/database/embedded-database');
const { migrate } = require('../../dist/database/migrate');
const { createPool } = require('../../dist/database/pool');

// Optimising the database's WebAssembly would take longer than all the rest.
require('node:v8').setFlagsFromString('--wasm-tiering-budget=2000000000');

async function writeTemplate() {
  await rm('.test-template', { recursive: true, force: true });
  const { connection, stop } = await startEmbeddedDatabase('.test-template/database');
  const pool = createPool(connection);
  await migrate(pool);
  await pool.end();
  await stop();
  // Each start would otherwise spend its time clearing 128 MB.
  await appendFile('.test-template/database/postgresql.conf', 'shared_buffers = 16MB\n');
}

writeTemplate();
