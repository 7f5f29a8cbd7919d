// Writes the next migration: what the Prisma schema has gained since the last commit.
const { execFile } = require('node:child_process');
const { mkdtemp, readdir, rm, writeFile } = require('node:fs/promises');
const { tmpdir } = require('node:os');
const path = require('node:path');
const { promisify } = require('node:util');
const { startEmbeddedDatabase } = require('../dist/database/embedded-database');

const run = async (...command) => (await promisify(execFile)(...command)).stdout;

async function readCommittedSchema() {
  const files = await run('git', ['ls-tree', '--name-only', 'HEAD', 'prisma/']);
  return run('git', ['show', ...files.match(/.*\.prisma$/gm).map((file) => `HEAD:./${file}`)]);
}

async function writeMigration(name = 'schema') {
  // The numbers have gaps, and a migration that sorts before an applied one stops the server.
  const numbers = (await readdir('prisma/migrations')).map((each) => parseInt(each, 10) || 0);
  const number = String(Math.max(...numbers) + 1).padStart(4, '0');
  const file = `prisma/migrations/${number}_${name}.sql`;
  const committed = path.join(await mkdtemp(path.join(tmpdir(), 'schema-')), 'schema.prisma');
  await writeFile(committed, await readCommittedSchema());

  // `prisma migrate diff` insists on a connection even between two schemas.
  const { connection, stop } = await startEmbeddedDatabase();
  const schemas = ['--from-schema-datamodel', committed, '--to-schema-datamodel', 'prisma'];
  await run('prisma', ['migrate', 'diff', ...schemas, '--script', '--output', file], {
    env: { ...process.env, SCRATCH_DATABASE: JSON.stringify(connection) },
  }).finally(() => Promise.all([stop(), rm(path.dirname(committed), { recursive: true })]));
  console.log(`Wrote backend/${file}`);
}

writeMigration(process.argv[2]);
