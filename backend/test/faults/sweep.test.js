import { publishListing } from '../support/actors';
import { skipHours } from '../support/bookings';
import { joinLive } from '../support/chat';
import { bodyOf } from '../support/client';
import { startServer } from '../support/server';
import { CHARGE, PAYOUT, useRig } from './support/rig';
import { eventually } from './support/wait';

const rig = useRig();

const statesOf = async (deals) => {
  const ids = deals.map(({ id }) => id);
  const rows = await rig.sql('SELECT state FROM "Booking" WHERE id = ANY($1) ORDER BY id', ids);
  return rows.map(({ state }) => state);
};

/** Runs `work` while `statement` meets each update of a booking that fits `condition`. */
async function whileUpdatesMeet(condition, statement, work) {
  await rig.sql(`
    CREATE FUNCTION interfere() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN ${statement}; END $$;
    CREATE TRIGGER interfere BEFORE UPDATE ON "Booking"
      FOR EACH ROW WHEN (${condition}) EXECUTE FUNCTION interfere()`);
  await work().finally(() => rig.sql('DROP FUNCTION interfere CASCADE'));
}

test('a list applies the deadlines of its own page only', async () => {
  const deals = await rig.deals(5, 'requested');
  // Without its lease, the sweep leaves a booking alone.
  await whileUpdatesMeet('NEW.version = OLD.version', 'RETURN NULL', async () => {
    await rig.jumpHoursAndWait(49);
    const page = await bodyOf(rig.host.get('/bookings?role=host&state=expired&limit=2'));
    expect(page.items.map(({ state }) => state)).toEqual(['expired', 'expired']);
    expect(await statesOf(deals)).toEqual([...Array(3).fill('requested'), 'expired', 'expired']);
  });
});

test('a booking that throws is tried ever less often, and holds no other up', async () => {
  const deals = [await rig.deal('requested'), await rig.deal('requested')];
  const [{ id }] = deals;
  const failures = async () =>
    (await rig.sql('SELECT "failedVisits" FROM "Booking" WHERE id = $1', id))[0].failedVisits;
  await whileUpdatesMeet(
    `NEW.id = '${id}' AND NEW.version > OLD.version`,
    "RAISE 'No'",
    async () => {
      await skipHours(rig.server, 48.5);
      expect(await statesOf(deals)).toEqual(['requested', 'expired']);
      // From the reminder on: 9 tries in the first 64 minutes, and then one every 64.
      expect(await failures()).toBe(30);
      const page = await bodyOf(rig.host.get('/bookings?role=host&limit=2'));
      expect(page.items.map(({ state }) => state)).toEqual(['expired', 'requested']);
    },
  );
  await skipHours(rig.server, 2);
  expect([await statesOf(deals), await failures()]).toEqual([['expired', 'expired'], 0]);
});

test('a column can be added under a running server', async () => {
  const earlier = await rig.deal('accepted');
  for (const table of ['Booking', 'BookingEvent', 'Payment', 'Transfer', 'Notification']) {
    await rig.sql(`ALTER TABLE "${table}" ADD COLUMN later TEXT NOT NULL DEFAULT 'kept'`);
  }
  expect((await earlier.check('in')).state).toBe('active');
  await rig.deal('accepted');
  expect(await rig.sql('SELECT DISTINCT later FROM "Booking"')).toEqual([{ later: 'kept' }]);
});

test('an app on another process hears of a change, and of a gap', async () => {
  const deal = await rig.deal('requested');
  const other = await startServer({ env: rig.server.env });
  try {
    const socket = await joinLive(deal.tenant, other);
    await deal.act('host', 'decline');
    expect(await socket.next('changed')).toEqual({ topic: 'bookings' });
    await rig.sql(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
                   WHERE datname = current_database() AND query LIKE 'LISTEN%'`);
    expect(await socket.next('ready')).toEqual({});
  } finally {
    await other.stop();
  }
});

test('64 charges hang at once, and a later booking is billed meanwhile', async () => {
  const listing = await publishListing(rig.host, { totalAreaM2: 200 });
  const hanging = await rig.deals(64, 'active', { listing });
  const healthy = await rig.deal('active', { listing });
  const stalls = hanging.map(({ id }) => rig.provider.stall(id, 'charge', 'before'));
  await rig.sql(`UPDATE "Booking" SET "dueAt" = "dueAt" + '1 hour' WHERE id = $1`, healthy.id);

  await rig.jumpHours(32 * 24);
  await Promise.all(stalls.map(({ reached }) => reached));
  const twoMonths = [CHARGE, PAYOUT, CHARGE, PAYOUT];
  await eventually(() => expect(rig.provider.ledger(healthy.id)).toEqual(twoMonths));
  // None had been given up on and looked up yet.
  expect(stalls.flatMap(({ arrivals }) => arrivals)).toEqual(Array(64).fill('order'));

  stalls.forEach((stall) => stall.release());
  await skipHours(rig.server, 1);
  expect(hanging.map(({ id }) => rig.provider.ledger(id))).toEqual(Array(64).fill(twoMonths));
  await rig.expectCleanAudit();
});
