import { makeTenant } from '../support/actors';
import { notificationTypes, skipHours } from '../support/bookings';
import { bodyOf } from '../support/client';
import { refusalOf } from '../support/suite';
import { CHARGE, PAYOUT, useRig } from './support/rig';
import { eventually } from './support/wait';

const rig = useRig({ ownProcess: true });
afterEach(() => rig.expectCleanAudit());

test('after 100 days down, the sweep catches up on each booking once', async () => {
  const open = await rig.deal('active');
  const dated = await rig.deal('active', { request: { endDate: await open.dateAhead(40) } });
  const request = await rig.deal('requested');
  const declined = await rig.deal('active', { tenant: await makeTenant(rig.server) });
  await bodyOf(declined.tenant.post('/payment-methods', { token: 'sandbox_declined' }));
  const leaving = await rig.deal('ending');
  await leaving.submit('out');

  await rig.server.kill('SIGKILL');
  await rig.jumpHours(100 * 24);
  await rig.server.start();
  // By SQL, since reading a booking through the API would do the sweep's work for it.
  await eventually(async () => {
    const [caughtUp] = await rig.sql(`
      SELECT (SELECT count(*)::int FROM "TransferResult") AS answers,
             (SELECT count(*)::int FROM "Booking" WHERE state = 'expired') AS expired`);
    expect(caughtUp).toEqual({ answers: 8 + 8 + 5 + 2, expired: 1 });
  });

  const months = (count) => [...Array(count).fill(CHARGE), ...Array(count).fill(PAYOUT)];
  const ledgers = [open, dated, declined, leaving].map(({ id }) => rig.provider.ledger(id).sort());
  expect(ledgers).toEqual([months(4), months(4), months(1), months(1)]);
  expect((await dated.get()).state).toBe('ending');
  // The downtime uses up none of the tenant's 3 days to change cards.
  expect(await declined.get()).toMatchObject({ amountDue: 9000, flagged: false });
  expect(await notificationTypes(rig.host, request.id)).toEqual([
    'booking_requested',
    'booking_expired',
  ]);
});

test('a deadline counts from when it passed, although no sweep has come', async () => {
  const [accepted, read, listed] = await rig.deals(3, 'requested');
  const leaving = await rig.deal('ending');
  const ids = [accepted, read, listed, leaving].map(({ id }) => id);
  // Hides them from the sweep, as the lease of a process that has died does for a while.
  await rig.sql(`UPDATE "Booking" SET "dueAt" = '2999-01-01' WHERE id = ANY($1)`, ids);
  await rig.jumpHoursAndWait(32 * 24);

  const accepting = rig.host.post(accepted.path('accept'));
  expect(await refusalOf(accepting)).toEqual([409, 'wrong_state']);
  expect(rig.provider.ledger(accepted.id)).toEqual([]);

  const { state, createdAt, timeline } = await read.get();
  expect(state).toBe('expired');
  expect(Date.parse(timeline.at(-1).at) - Date.parse(createdAt)).toBe(48 * 3_600_000);

  // A check-out pauses billing, but not the renewal that had fallen due before it.
  expect((await leaving.submit('out')).payments).toMatchObject([{}, { status: 'paid' }]);

  const { items } = await bodyOf(rig.tenant.get('/bookings'));
  expect(items.find(({ id }) => id === listed.id).state).toBe('expired');
  await skipHours(rig.server, 1);
});
