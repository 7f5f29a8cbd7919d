// Prints how often the embedded database in DATA_DIR syncs to disk during three commits.
const fs = require('node:fs');
const { startEmbeddedDatabase } = require('../../dist/database/embedded-database');
const { createPool } = require('../../dist/database/pool');

// Optimising the database's WebAssembly would take longer than all the rest.
require('node:v8').setFlagsFromString('--wasm-tiering-budget=2000000000');

async function count() {
  const { connection, stop } = await startEmbeddedDatabase(process.env.DATA_DIR);
  const pool = createPool(connection);
  const { fsyncSync } = fs;
  let syncs = 0;
  fs.fsyncSync = (descriptor) => {
    syncs += 1;
    fsyncSync(descriptor);
  };
  for (const name of ['a', 'b', 'c']) await pool.query(`CREATE TABLE ${name} ()`);
  process.stdout.write(String(syncs));
  await pool.end();
  await stop();
}

count();
