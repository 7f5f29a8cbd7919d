import { setTimeout as sleep } from 'node:timers/promises';
import { publishListing } from '../support/actors';
import { skipHours } from '../support/bookings';
import { bodyOf } from '../support/client';
import { startPostgres } from '../support/postgres';
import { CHARGE, REFUND, Rig } from './support/rig';
import { eventually } from './support/wait';

const CLIENTS = 8;
const MAX_ROUNDS = 1000;
const MAX_TRIES = 600;

const rig = new Rig();
let postgres;

beforeAll(async () => {
  postgres = await startPostgres();
  await rig.start({ DATABASE_URL: postgres.url });
});
afterAll(() => rig.stop().finally(postgres.stop));

/** Clients that book, accept, claim and cancel, and send again whatever gets a 503. */
class Load {
  rounds = [];
  outages = 0;
  isStopping = false;

  async send(makeRequest, status) {
    for (let tries = 0; tries < MAX_TRIES; tries += 1) {
      const reply = await makeRequest();
      if (reply.status !== 503) {
        // A 409 on a second try means that the first one landed after all.
        const expected = tries > 0 && status === 200 ? [200, 409] : [status];
        expect(expected).toContain(reply.status);
        return reply.body;
      }
      this.outages += 1;
      await sleep(100);
    }
    throw new Error('The server never recovered');
  }

  async run(insured, listing) {
    const request = await insured.requestBody({ listingId: listing.id });
    const claim = await insured.claimBody({ amount: 100 });
    for (let round = 0; round < MAX_ROUNDS && !this.isStopping; round += 1) {
      const create = (path, body) =>
        this.send(
          () => rig.tenant.post(path, body).set('Idempotency-Key', `${insured.id} ${round}`),
          201,
        );
      const { id } = await create('/bookings', request);
      await this.send(() => rig.host.post(`/bookings/${id}/accept`), 200);
      const { id: claimId } = await create(insured.path('claims'), claim);
      const isCancelled = round % 2 === 0;
      if (isCancelled) await this.send(() => rig.tenant.post(`/bookings/${id}/cancel`), 200);
      this.rounds.push({ id, claimId, isCancelled });
    }
  }

  progress() {
    const wanted = this.rounds.length + 2 * CLIENTS;
    return eventually(() => expect(this.rounds.length).toBeGreaterThan(wanted));
  }
}

test('restarts and crashes of the database under load lose nothing and double nothing', async () => {
  const listing = await publishListing(rig.host, { totalAreaM2: 10_000 });
  const load = new Load();
  const clients = (await rig.deals(CLIENTS, 'active')).map((deal) => load.run(deal, listing));
  async function disturb() {
    for (const mode of ['immediate', 'fast', 'immediate']) {
      await load.progress();
      await postgres.restart({ mode });
    }
    await load.progress();
  }
  await Promise.all([...clients, disturb().finally(() => (load.isStopping = true))]);
  await skipHours(rig.server, 1);
  expect(load.outages).toBeGreaterThan(0);

  const rounds = load.rounds.sort((a, b) => a.id.localeCompare(b.id));
  const stored = await rig.sql(
    'SELECT id, state FROM "Booking" WHERE "listingId" = $1 ORDER BY id',
    listing.id,
  );
  expect(stored.map((row) => ({ ...row, ledger: rig.provider.ledger(row.id) }))).toEqual(
    rounds.map(({ id, isCancelled }) => ({
      id,
      state: isCancelled ? 'cancelled' : 'accepted',
      ledger: isCancelled ? [CHARGE, REFUND] : [CHARGE],
    })),
  );
  const claims = await rig.sql('SELECT id FROM "Claim" ORDER BY id');
  expect(claims.map(({ id }) => id)).toEqual(rounds.map(({ claimId }) => claimId).sort());

  const running = rounds.filter(({ isCancelled }) => !isCancelled).length;
  const { freeAreaM2 } = await bodyOf(rig.host.get(`/listings/${listing.id}`));
  expect(freeAreaM2).toBe(10_000 - running * 2.5);
  await rig.expectCleanAudit();
}, 300_000);
