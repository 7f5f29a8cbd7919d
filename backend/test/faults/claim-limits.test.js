import { decideClaim } from '../support/bookings';
import { raisedDeal, supportDesk } from '../support/claims';
import { bodyOf, clientFor } from '../support/client';
import { startServer } from '../support/server';
import { statusesOf } from '../support/suite';
import { useRig } from './support/rig';

let second;
// Registered first so that it runs first, while the rig's database is still there.
afterAll(() => second?.stop());
const rig = useRig();

test('50 claims and corrections at once, over two processes, stay within both limits', async () => {
  const deal = await raisedDeal(rig.server);
  second = await startServer({ env: rig.server.env });
  const late = await deal.claimBody({ amount: 20_000 });
  const early = { ...late, incidentDate: deal.firstDay };
  const rejected = [];
  for (let count = 0; count < 20; count += 1) {
    const { id } = await deal.claim(count < 2 ? late : early);
    rejected.push(await decideClaim(rig.server, id, { status: 'rejected', reason: 'Dry' }));
  }

  // Five of the fifty are for the later limit, which is just what it adds.
  const requests = Array.from({ length: 50 }, (_, turn) => {
    const server = turn % 2 ? second : rig.server;
    return rejected[turn]
      ? supportDesk(server, rejected[turn]).decide({ status: 'approved', reason: 'Wet' })
      : clientFor(server, deal.tenant.token).post(deal.path('claims'), turn < 47 ? early : late);
  });
  const refusals = (await statusesOf(requests)).filter((status) => status >= 300);
  expect(refusals).toEqual(Array(29).fill(400));

  const { items } = await bodyOf(deal.tenant.get('/claims?limit=100'));
  const countFor = (date) =>
    items.filter(({ status, incidentDate }) => status !== 'rejected' && incidentDate === date)
      .length;
  expect([countFor(early.incidentDate), countFor(late.incidentDate)]).toEqual([16, 5]);
  expect((await deal.get()).coverage).toMatchObject({ limit: 420_000, remaining: 0 });
  await rig.expectCleanAudit();
});

test('the database itself refuses a claim beyond any limit, and a rewrite of one', async () => {
  const deal = await raisedDeal(rig.server);
  const { id, incidentDate } = await deal.claim({ amount: 1 });
  const copied = `"bookingId", "tenantId", "hostId", status, currency, description, "photoUrls", items, "createdAt"`;
  const insert = (amount, date) =>
    rig.sql(
      `INSERT INTO "Claim" (id, reference, amount, "incidentDate", ${copied})
       SELECT gen_random_uuid(), $2, $3, $4, ${copied} FROM "Claim" WHERE id = $1`,
      id,
      `BY-HAND-${amount}`,
      amount,
      date,
    );
  const refusedBy = (statement) => statement.catch((error) => error.constraint ?? error.message);
  const update = (changes) => rig.sql(`UPDATE "Claim" SET ${changes} WHERE id = $1`, id);

  expect(await refusedBy(insert(320_001, deal.firstDay))).toBe('claims_within_earlier_limits');
  expect(await refusedBy(insert(420_000, incidentDate))).toBe('booking_claims_within_limit');
  expect(await refusedBy(update('"paidAmount" = 1'))).toBe('claim_paid_within_approval');
  expect(await refusedBy(update("flags = '{after_raise}'"))).toContain('never changes');
  expect(await refusedBy(rig.sql(`UPDATE "ClaimEvent" SET note = 'x'`))).toContain('never changes');
  await insert(320_000, deal.firstDay);
  expect((await deal.get()).coverage.reserved).toBe(320_001);
});
