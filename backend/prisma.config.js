const { PrismaPg } = require('@prisma/adapter-pg');

// With an adapter, Prisma's commands run on WebAssembly and download no engine.
// Only scripts/write-migration.js makes it connect, to a database of its own.
module.exports = {
  schema: 'prisma',
  experimental: { adapter: true },
  engine: 'js',
  adapter: async () => new PrismaPg(JSON.parse(process.env.SCRATCH_DATABASE ?? '{}')),
};
