// Runs one real server after another, so that each finds its code loaded and compiled.
const fs = require('node:fs');
const path = require('node:path');
const passport = require('passport');
const { Client } = require('pg');
const { BearerStrategy } = require('../../dist/auth/bearer.strategy');
const { ClockService } = require('../../dist/clock/clock.service');
const { DatabaseService } = require('../../dist/database/database.service');
const { DueWorkService } = require('../../dist/jobs/due-work.service');
const { logger } = require('../../dist/logging/logger');
const { serve } = require('../../dist/serve');

const { TEST_DATABASE_URL } = process.env;

// As a replica, the session runs no trigger and checks no foreign key.
const EMPTY_TABLES = `
  DO $$ DECLARE name text; BEGIN
    SET LOCAL session_replication_role = replica;
    FOR name IN SELECT tablename FROM pg_tables
      WHERE schemaname = 'public' AND tablename NOT IN ('migrations', 'MoneyMode')
    LOOP EXECUTE format('DELETE FROM %I', name); END LOOP;
  END $$`;

/** Each is { app, env, sockets, logLevel }. */
let current, kept;

async function empty({ app, env }) {
  await app.get(DatabaseService).query(EMPTY_TABLES);
  const media = path.join(env.DATA_DIR, 'media');
  await fs.promises.rm(media, { recursive: true });
  await fs.promises.mkdir(media);
  // Behind any read of the old offset that is under way.
  await app.get(DatabaseService).prisma.sandboxClock.findFirst();
  app.get(ClockService).offsetMs = 0;
}

const ORDERS = {
  async start(env) {
    for (const name of Object.keys(process.env)) delete process.env[name];
    Object.assign(process.env, env);
    if (env.DATA_DIR === kept?.env.DATA_DIR) {
      current = kept;
      // A process has one logger and one Passport, and the servers in between have set both.
      logger.level = kept.logLevel;
      passport.use(kept.app.get(BearerStrategy));
      return process.send({ url: await kept.app.getUrl() });
    }
    serve({
      beforeListening(app) {
        const sockets = [];
        app.getHttpServer().on('connection', (socket) => sockets.push(socket));
        current = { app, env, sockets, logLevel: logger.level };
      },
    });
  },

  async stop() {
    await current.app.close();
    process.send('stopped');
  },

  async keep() {
    kept = current;
    // A chat socket or refused upload that is left open would keep Jest's worker from ending.
    for (const socket of kept.sockets.splice(0)) socket.destroy();
    await kept.app.get(DueWorkService).exclusively(() => empty(kept));
    process.send('empty');
  },
};

async function leaveNoTrace({ app, env }) {
  await app.close();
  fs.rmSync(env.TMPDIR, { recursive: true });
  if (!env.DATABASE_URL) return;
  const admin = new Client({ connectionString: TEST_DATABASE_URL });
  await admin.connect();
  await admin.query(`DROP DATABASE ${new URL(env.DATABASE_URL).pathname.slice(1)} WITH (FORCE)`);
}

process.on('message', ({ order, env }) => ORDERS[order](env));
process.on('disconnect', () => Promise.resolve(kept && leaveNoTrace(kept)).finally(process.exit));
