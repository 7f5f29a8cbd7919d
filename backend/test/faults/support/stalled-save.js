import { Client } from 'pg';
import { eventually } from './wait';

// Makes a write wait for an advisory lock that is named after its table and booking.
const WAIT_FOR_TEST = `
  CREATE OR REPLACE FUNCTION wait_for_test() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    PERFORM pg_advisory_xact_lock_shared(hashtext(TG_TABLE_NAME || coalesce(
      to_jsonb(NEW) ->> 'bookingId', (SELECT "bookingId"::text FROM "Transfer" WHERE id = NEW.id))));
    RETURN NEW;
  END $$;
  CREATE TRIGGER wait_for_test BEFORE INSERT ON "Transfer" FOR EACH ROW EXECUTE FUNCTION wait_for_test();
  CREATE TRIGGER wait_for_test BEFORE INSERT ON "TransferResult" FOR EACH ROW EXECUTE FUNCTION wait_for_test();
  CREATE TRIGGER wait_for_test BEFORE INSERT OR UPDATE ON "Claim" FOR EACH ROW EXECUTE FUNCTION wait_for_test()`;

const WAITING = `
  SELECT pid FROM pg_locks
  WHERE locktype = 'advisory' AND NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))`;

export const allowStalledSaves = (rig) => rig.sql(WAIT_FOR_TEST);

/** Stops the booking's next save halfway: its own row is written, and `table`'s is not. */
export async function stallSave(rig, table, bookingId) {
  const client = new Client({ connectionString: rig.server.env.DATABASE_URL });
  await client.connect();
  const lock = (how) => client.query(`SELECT ${how}(hashtext($1))`, [table + bookingId]);
  await lock('pg_advisory_lock');
  return {
    get reached() {
      return eventually(async () => expect((await client.query(WAITING)).rowCount).not.toBe(0));
    },
    /** Lets the save commit, and waits until it has. */
    async release() {
      await lock('pg_advisory_unlock');
      await lock('pg_advisory_lock');
      await client.end();
    },
    /** Rolls the save back, as PostgreSQL does once it notices that its client has died. */
    async drop() {
      await client.query(`SELECT pg_terminate_backend(pid, 30000) FROM (${WAITING}) waiting`);
      await client.end();
    },
  };
}
