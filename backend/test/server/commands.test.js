// What every command has in common: a receipt, and word to the apps that it concerns.
import { makeHost, signUp, supportClient, updateAsSupport } from '../support/actors';
import { dealIn } from '../support/bookings';
import { joinLive, openSocketAt } from '../support/chat';
import { bodyOf } from '../support/client';
import { auditedServer } from '../support/suite';

const server = auditedServer();

const named = (key, request) => request.set('Idempotency-Key', key);
const reused = (id) => ({ status: 409, body: { code: 'idempotency_key_reused', id } });

describe('an Idempotency-Key', () => {
  test('makes an action happen once, also when it is sent five times at once', async () => {
    const deal = await dealIn(server(), 'requested');
    const accept = () => bodyOf(named('a', deal.host.post(deal.path('accept'))));
    const replies = await Promise.all(Array.from({ length: 5 }, accept));
    expect(replies.map(({ state }) => state)).toEqual(Array(5).fill('accepted'));
    expect(await accept()).toEqual(await deal.get('host'));
    expect(await deal.ledger()).toEqual([{ kind: 'charge', amount: 3000, currency: 'EUR' }]);
    expect(await named('a', deal.host.post(deal.path('decline')))).toMatchObject(reused(deal.id));
  });

  test('keeps a late repeat from undoing a newer command', async () => {
    const deal = await dealIn(server(), 'requested');
    const declare = (key, declaredValue) =>
      bodyOf(named(key, deal.tenant.patch(deal.path(), { declaredValue })));
    await declare('first', 1000);
    await declare('second', 2000);
    expect((await declare('first', 1000)).declaredValue).toBe(2000);
  });

  test('is not used up by a refusal, and shows its receipt to its sender only', async () => {
    const deal = await dealIn(server(), 'active');
    const file = async (amount) =>
      named('c', deal.tenant.post(deal.path('claims'), await deal.claimBody({ amount })));
    const receiptFor = (client) => bodyOf(client.get('/receipts?kind=claim&key=c'));
    expect((await file(0)).status).toBe(400);
    expect(await receiptFor(deal.tenant)).toEqual({ id: null });

    const { id } = (await file(100)).body;
    expect(await receiptFor(deal.tenant)).toEqual({ id });
    expect(await receiptFor(deal.host)).toEqual({ id: null });
    expect(await file(200)).toMatchObject(reused(id));
  });

  test("serves support's commands too", async () => {
    const { id } = await (await dealIn(server(), 'active')).claim();
    const body = { agent: 'Sam', status: 'reviewing' };
    const review = () =>
      bodyOf(named('s', supportClient(server()).patch(`/support/claims/${id}`, body)));
    await review();
    expect((await review()).timeline.map(({ type }) => type)).toEqual(['filed', 'reviewing']);
  });

  test('sees a difference at any depth, and none in the order of fields', async () => {
    const host = await makeHost(server());
    const create = (slot) => named('l', host.post('/listings', { accessHours: [slot] }));
    const { id } = await bodyOf(create({ weekday: 1, from: '08:00', to: '20:00' }));
    expect((await bodyOf(create({ to: '20:00', from: '08:00', weekday: 1 }))).id).toBe(id);
    expect(await create({ weekday: 1, from: '08:00', to: '21:00' })).toMatchObject(reused(id));
    const notUploaded = { mediaUrls: [`/media/${'0'.repeat(32)}.jpg`] };
    expect(await named('l', host.post('/listings', notUploaded))).toMatchObject(reused(id));
  });
});

describe('the live socket', () => {
  test('names what changed to those whom it concerns, and to nobody else', async () => {
    const deal = await dealIn(server(), 'accepted');
    const stranger = await signUp(server());
    const [ofHost, ofStranger] = await Promise.all([joinLive(deal.host), joinLive(stranger)]);
    await deal.addItem();
    await deal.act('tenant', 'cancel');
    expect(await ofHost.next('changed')).toEqual({ topic: 'bookings' });

    await updateAsSupport(stranger, { status: 'suspended' });
    expect(await ofStranger.next('changed')).toEqual({ topic: 'account' });
  });

  test('needs a token', async () => {
    const socket = await openSocketAt(server(), '/live');
    socket.emit('auth', { token: 'wrong' });
    expect(await socket.closed).toBe(4401);
  });
});
