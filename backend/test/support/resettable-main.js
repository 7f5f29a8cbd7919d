// The real server, which on a message from its parent forgets all that a test has done.
const fs = require('node:fs');
const path = require('node:path');
const { Client } = require('pg');
const { ClockService } = require('../../dist/clock/clock.service');
const { DatabaseService } = require('../../dist/database/database.service');
const { DueWorkService } = require('../../dist/jobs/due-work.service');
const { serve } = require('../../dist/serve');

const { DATA_DIR, DATABASE_URL, TEST_DATABASE_URL } = process.env;

// As a replica, the session runs no trigger and checks no foreign key.
const EMPTY_TABLES = `
  DO $$ DECLARE name text; BEGIN
    SET LOCAL session_replication_role = replica;
    FOR name IN SELECT tablename FROM pg_tables
      WHERE schemaname = 'public' AND tablename NOT IN ('migrations', 'MoneyMode')
    LOOP EXECUTE format('DELETE FROM %I', name); END LOOP;
  END $$`;

async function reset(app) {
  await app.get(DatabaseService).query(EMPTY_TABLES);
  const media = path.join(DATA_DIR, 'media');
  await fs.promises.rm(media, { recursive: true });
  await fs.promises.mkdir(media);
  // Behind any read of the old offset that is under way.
  await app.get(DatabaseService).prisma.sandboxClock.findFirst();
  app.get(ClockService).offsetMs = 0;
}

async function leaveNoTrace(app) {
  await app.close();
  if (DATABASE_URL) {
    const admin = new Client({ connectionString: TEST_DATABASE_URL });
    await admin.connect();
    await admin.query(`DROP DATABASE ${new URL(DATABASE_URL).pathname.slice(1)} WITH (FORCE)`);
  }
}

serve({
  beforeListening(app) {
    // A chat socket or refused upload that is left open would keep Jest's worker from ending.
    const sockets = [];
    app.getHttpServer().on('connection', (socket) => sockets.push(socket));
    process.on('message', async () => {
      for (const socket of sockets.splice(0)) socket.destroy();
      await app.get(DueWorkService).exclusively(() => reset(app));
      process.send('empty');
    });
    process.on('disconnect', () => {
      process.on('exit', () => fs.rmSync(path.dirname(DATA_DIR), { recursive: true }));
      leaveNoTrace(app).finally(() => process.exit());
    });
  },
});
