import { makeHost, publishListing, signUp, updateAsSupport } from '../support/actors';
import { notificationTypes } from '../support/bookings';
import { joinLive, joinThread, startThread } from '../support/chat';
import { clientFor } from '../support/client';
import { confirmEmail, mailTo, resetTokenOf } from '../support/mail';
import { answer, propose } from '../support/proposals';
import { startServer } from '../support/server';
import { refusalOf, statusesOf } from '../support/suite';
import { CHARGE, PAYOUT, useRig } from './support/rig';
import { eventually } from './support/wait';

// All at once: a wait for each would take so long that it cut the servers' recovery too.
const CUT_CONNECTIONS = `
  SELECT pg_terminate_backend(pid) FROM pg_stat_activity
  WHERE datname = current_database() AND pid <> pg_backend_pid()`;

let second;
// Registered first so that it runs first, while the rig's database is still there.
afterAll(() => second.stop());
const rig = useRig();
beforeAll(async () => {
  second = await startServer({ env: rig.server.env });
});

/** The same user, at one process or the other by turns. */
const byTurns = (client, turn) => clientFor(turn % 2 ? second : rig.server, client.token);
const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));
const tally = (values, wanted) => values.filter((value) => value === wanted).length;

test('each due job runs once', async () => {
  const host = await makeHost(rig.server);
  const listing = await publishListing(host, { totalAreaM2: 100 });
  const running = await rig.deals(20, 'active', { host, listing });
  const requests = await rig.deals(20, 'requested', { host, listing });

  await rig.jumpHours(32 * 24);
  // Reads race the two sweeps, as each applies passed deadlines too.
  await eventually(async () => {
    const reads = [...running, ...requests].map((deal, turn) =>
      byTurns(host, turn).get(deal.path()),
    );
    const bookings = (await Promise.all(reads)).map(({ body }) => body);
    const events = bookings.flatMap(({ timeline }) => timeline.map(({ type }) => type));
    expect([tally(events, 'payout_sent'), tally(events, 'expired')]).toEqual([40, 20]);
  });

  for (const { id } of running) {
    expect(rig.provider.ledger(id)).toEqual([CHARGE, PAYOUT, CHARGE, PAYOUT]);
  }
  for (const { id } of requests) {
    expect(await notificationTypes(rig.tenant, id)).toEqual(['booking_expired']);
  }
  await rig.expectCleanAudit();
});

test('of 50 simultaneous accepts, as many succeed as there is room for', async () => {
  const listing = await publishListing(rig.host, { totalAreaM2: 26 });
  const deals = await rig.deals(50, 'requested', { listing });

  const outcomes = await Promise.all(
    deals.map((deal, turn) => refusalOf(byTurns(rig.host, turn).post(deal.path('accept')))),
  );
  expect(outcomes.filter(([status]) => status !== 200)).toEqual(times(40, () => [409, 'no_room']));
  expect(deals.map(({ id }) => rig.provider.ledger(id))).toEqual(
    outcomes.map(([status]) => (status === 200 ? [CHARGE] : [])),
  );
  expect(await deals[0].freeArea()).toBe(1);
  await rig.expectCleanAudit();
});

test('50 simultaneous accepts of proposals and requests never oversell', async () => {
  const options = { listing: await publishListing(rig.host, { totalAreaM2: 45.5 }) };
  const stays = await rig.deals(25, 'active', { ...options, request: { areaM2: 1 } });
  const requests = await rig.deals(25, 'requested', { ...options, request: { areaM2: 2 } });
  const proposals = await Promise.all(stays.map((deal) => propose(deal, 'tenant', { areaM2: 3 })));
  for (const [turn, deal] of [...stays, ...requests].entries()) deal.host = byTurns(rig.host, turn);

  const accepts = times(25, (turn) => [
    answer(stays[turn], 'host', proposals[turn], 'accept'),
    requests[turn].host.post(requests[turn].path('accept')),
  ]);
  const outcomes = await Promise.all(accepts.flat().map(refusalOf));
  expect(outcomes.filter(([status]) => status !== 200)).toEqual(times(40, () => [409, 'no_room']));
  const grown = await Promise.all(stays.map(async (deal) => (await deal.get()).areaM2 === 3));
  const charged = requests.map(({ id }) => rig.provider.ledger(id).length === 1);
  expect(times(25, (turn) => [grown[turn], charged[turn]]).flat()).toEqual(
    outcomes.map(([status]) => status === 200),
  );
  expect(await stays[0].freeArea()).toBe(0.5);
  await rig.expectCleanAudit();
});

test('one request accepted 50 times at once is charged once', async () => {
  const deal = await rig.deal('requested');
  const accepts = times(50, (turn) => byTurns(rig.host, turn).post(deal.path('accept')));
  expect(await statusesOf(accepts)).toEqual([200, ...times(49, () => 409)]);
  expect(rig.provider.ledger(deal.id)).toEqual([CHARGE]);
  expect(await deal.freeArea()).toBe(7.5);
});

test('50 simultaneous claims never pass the limit, and 50 copies of one file it once', async () => {
  const [many, one] = await rig.deals(2, 'active');
  const body = await many.claimBody({ amount: 30_000 });
  const file = (deal, turn) => byTurns(rig.tenant, turn).post(deal.path('claims'), body);

  expect(await statusesOf(times(50, (turn) => file(many, turn)))).toEqual(
    times(50, (index) => (index < 16 ? 201 : 400)),
  );
  expect((await many.get()).coverage).toMatchObject({ reserved: 480_000, remaining: 20_000 });

  const copies = times(50, (turn) => file(one, turn).set('Idempotency-Key', 'same').expect(201));
  expect(new Set((await Promise.all(copies)).map(({ body }) => body.id)).size).toBe(1);
  expect((await one.get()).coverage.reserved).toBe(30_000);
  await rig.expectCleanAudit();
});

test('a message and a suspension cross between the processes', async () => {
  const { tenant, host, thread } = await startThread(rig.server);
  const mine = await joinThread(tenant, thread.id, rig.server);
  const theirs = await joinThread(host, thread.id, second);

  const sent = await mine.say({ text: 'Hi' });
  expect(await theirs.next('message.new')).toEqual(sent);
  await updateAsSupport(host, { status: 'suspended' });
  expect(await theirs.closed).toBe(4403);
});

test('signing out at one process ends the token and the socket at the other', async () => {
  const client = await signUp(rig.server);
  const live = await joinLive(client, second);
  await client.post('/auth/logout', { refreshToken: client.refreshToken }).expect(200);
  await byTurns(client, 1).get('/me').expect(401);
  expect(await live.closed).toBe(4401);
});

test('a reset link works once and for an hour, and the news of it is mailed once', async () => {
  const client = await signUp(rig.server);
  await confirmEmail(client);
  const reset = (token, turn) =>
    byTurns(client, turn).post('/auth/password-reset/confirm', { token, password: 'purple attic' });
  const old = await resetTokenOf(client);
  await rig.sql(`UPDATE "MailedLink" SET "expiresAt" = "expiresAt" - interval '1 hour'`);
  await reset(old).expect(400);

  const token = await resetTokenOf(client);
  expect(await statusesOf(times(4, (turn) => reset(token, turn)))).toEqual([200, 400, 400, 400]);
  const boxes = await Promise.all([rig.server, second].map((at) => mailTo(at, client.user.email)));
  const subjects = boxes.map((mails) => mails.map(({ subject }) => subject));
  expect(subjects.map((each) => tally(each, 'Your password was changed'))).toEqual([1, 1]);
});

test('a user keeps their 50 newest devices', async () => {
  const client = await signUp(rig.server);
  const tokens = times(52, (turn) => `device ${100 + turn}`);
  for (const [turn, token] of tokens.entries()) {
    await byTurns(client, turn).post('/devices', { token }).expect(201);
  }
  const kept = await rig.sql('SELECT token FROM "Device" ORDER BY token');
  expect(kept.map(({ token }) => token)).toEqual(tokens.slice(2));
});

test('after losing the database, sockets are told to catch up and are fed again', async () => {
  const { tenant, host, thread } = await startThread(rig.server);
  const mine = await joinThread(tenant, thread.id, rig.server);
  const theirs = await joinThread(host, thread.id, second);

  await rig.sql(CUT_CONNECTIONS);
  await Promise.all([mine.next('ready'), theirs.next('ready')]);
  const sent = await mine.say({ text: 'Still there?' });
  expect(await theirs.next('message.new')).toEqual(sent);
});
