// Runs the SQL on standard input in an embedded database that no server has open, and prints the
// last statement's rows. It is a program of its own because PGlite can't load inside Jest.
const { text } = require('node:stream/consumers');
const { PGlite } = require('@electric-sql/pglite');

async function run(folder) {
  const database = await PGlite.create(folder);
  const results = await database.exec(await text(process.stdin));
  await database.close();
  console.log(JSON.stringify(results.at(-1).rows));
}

run(process.argv[2]).catch(({ message }) => {
  console.error(message);
  process.exit(1);
});
