// A clean audit only means something if a damaged database fails it.
import { INVARIANTS } from '../../src/audit/invariants';
import { brokenInvariants } from '../support/bookings';
import { runSupport } from '../support/cli';
import { useRig } from './support/rig';

const rig = useRig();

const booking = (changes) => `UPDATE "Booking" SET ${changes} WHERE id = :id`;
const update = (table, changes) => `UPDATE "${table}" SET ${changes} WHERE "bookingId" = :id`;
const repeat = (kind) => `
  WITH copy AS (
    INSERT INTO "Transfer" (id, key, "bookingId", "paymentId", "userId", kind, amount, currency, scheduled, "createdAt")
    SELECT gen_random_uuid(), gen_random_uuid(), "bookingId", "paymentId", "userId", kind, amount, currency, true, now()
    FROM "Transfer" WHERE "bookingId" = :id AND kind = '${kind}' RETURNING id)
  INSERT INTO "TransferResult" (id, succeeded, at) SELECT id, true, now() FROM copy`;

// prettier-ignore
const DAMAGE = [
  ["A listing's taken area", 'accepted', booking('"areaM2" = 5')],
  ['A request holds area only', 'requested', booking('"holdsArea" = true')],
  ["A booking's price and fee", 'requested', booking('"feeAmount" = 449')],
  ['Once the host has accepted', 'accepted', booking('"endDate" = "startDate" + 30')],
  ['Terms change only', 'ending', update('BookingTerms', '"areaM2" = version')],
  ['An open proposal is', 'proposed', booking('"dueAt" = NULL')],
  ["A payment is for its booking's price", 'accepted', update('Payment', "currency = 'JPY'")],
  ['A running or ended booking has paid', 'accepted', update('Payment', "status = 'failed'")],
  ['A period is charged once', 'accepted', repeat('charge')],
  ['A payment is pending exactly', 'accepted', update('Payment', "status = 'pending'")],
  ['A refund is whole', 'refunded', repeat('refund')],
  ['A payout is the payment less the fee', 'active', repeat('payout')],
  ['Money that is owed or unanswered', 'refunded', update('Payment', "status = 'paid'")],
  ['Unpaid rent has a try to come', 'accepted', update('Payment', "status = 'failed', period = 1")],
  ['Written-off rent', 'accepted', update('BookingEvent', "type = 'written_off'")],
  ['A name and email are kept', 'requested', `INSERT INTO "KeptContact" SELECT "tenantId", 'Tess' FROM "Booking" WHERE id = :id`],
  ['The coverage limit', 'active', booking('"coverageLimit" = "declaredValue"')],
  ["A booking's claim totals", 'active', update('Claim', 'amount = 500001')],
  ['A claim is for a day', 'active', update('Claim', `"incidentDate" = "incidentDate" - 2`)],
  ['Limits only rise', 'active', 'INSERT INTO "EarlierLimit" SELECT id, id, "startDate" + 1, 379999 FROM "Booking" WHERE id = :id'],
  ["A claim's lines", 'active', update('Claim', `lines = '[{"amount": 1}]'`)],
  ["A claim's approved and paid", 'active', update('Claim', `status = 'approved', "approvedAmount" = 1`)],
  ['A claim is appealed once', 'active', update('Claim', '"underAppeal" = true')],
];

async function findingsByInvariant() {
  const broken = await brokenInvariants(rig.server);
  return Object.fromEntries(broken.map(({ invariant, brokenBy }) => [invariant, brokenBy]));
}

const invariantCalled = (start) => Object.keys(INVARIANTS).find((name) => name.startsWith(start));

test('every invariant has its damage here', () => {
  expect(DAMAGE.map(([start]) => invariantCalled(start))).toEqual(Object.keys(INVARIANTS));
});

test.each(DAMAGE)('damage is found by "%s…"', async (start, state, statement) => {
  const deal = await rig.deal(['refunded', 'proposed'].includes(state) ? 'accepted' : state);
  if (state === 'refunded') await deal.act('tenant', 'cancel');
  if (state === 'proposed')
    await deal.act('host', 'proposals', { startDate: await deal.dateAhead(1) });
  if (state === 'active') await deal.claim();
  const count = async () => (await findingsByInvariant())[invariantCalled(start)]?.length ?? 0;
  const before = await count();
  // With triggers off, as after a bad restore or a repair by hand.
  await rig.sql(
    `SET session_replication_role = replica; ${statement.replace(':id', `'${deal.id}'`)}`,
  );
  expect(await count()).toBe(before + 1);
});

test('the command names what is broken, and fails', async () => {
  const { listing } = await rig.deal('accepted');
  await rig.sql('UPDATE "Listing" SET "takenAreaM2" = 0 WHERE id = $1', listing.id);
  const { code, output } = await runSupport(rig.server, 'audit');
  expect(output).toMatch(new RegExp(`BROKEN +A listing's taken area[^B]+${listing.id}`));
  expect(code).toBe(1);
});
