import { updateAsSupport } from '../support/actors';
import { dealIn, notificationTypes, skipHours } from '../support/bookings';
import { bodyOf } from '../support/client';
import { auditedServer, refusalOf, statusesOf } from '../support/suite';

const server = auditedServer();
const eur = (kind, amount) => ({ kind, amount, currency: 'EUR' });
const rivalOf = ({ host, listing }, options) =>
  dealIn(server(), 'requested', { host, listing, ...options });

async function declinedDeal(options) {
  const deal = await dealIn(server(), 'requested', { card: 'sandbox_declined', ...options });
  await deal.act('host', 'accept');
  return deal;
}

test('accepting takes the area and charges; cancelling gives both back', async () => {
  const deal = await dealIn(server(), 'accepted', {
    space: { totalAreaM2: 5 },
    request: { areaM2: 2 },
  });
  expect(await deal.freeArea()).toBe(3);
  const cancelled = await deal.act('tenant', 'cancel');
  expect(cancelled).toMatchObject({ state: 'cancelled', payments: [{ status: 'refunded' }] });
  expect(await deal.freeArea()).toBe(5);
  expect(await deal.ledger()).toEqual([eur('charge', 2400), eur('refund', 2400)]);
});

test('of two 3 m² requests for 5 m², one is accepted and the other never charged', async () => {
  const request = { areaM2: 3 };
  const first = await dealIn(server(), 'requested', { space: { totalAreaM2: 5 }, request });
  const deals = [first, await rivalOf(first, { request })];
  expect(await statusesOf(deals.map((deal) => deal.host.post(deal.path('accept'))))).toEqual([
    200, 409,
  ]);
  expect((await Promise.all(deals.map((deal) => deal.ledger()))).flat()).toEqual([
    eur('charge', 3600),
  ]);
  expect(await first.freeArea()).toBe(2);
});

test('a request accepted twice at once is charged once', async () => {
  const deal = await dealIn(server(), 'requested');
  expect(await statusesOf([1, 2].map(() => deal.host.post(deal.path('accept'))))).toEqual([
    200, 409,
  ]);
  expect(await deal.ledger()).toEqual([eur('charge', 3000)]);
  expect(await deal.freeArea()).toBe(7.5);
});

test('a cancel that races the charge leaves the tenant with all their money', async () => {
  for (let round = 0; round < 5; round += 1) {
    const deal = await dealIn(server(), 'requested');
    await Promise.all([deal.host.post(deal.path('accept')), deal.act('tenant', 'cancel')]);
    expect([[], [eur('charge', 3000), eur('refund', 3000)]]).toContainEqual(await deal.ledger());
    expect(await deal.freeArea()).toBe(10);
  }
});

test('a lost reply is looked up, not charged again', async () => {
  const deal = await dealIn(server(), 'accepted', { card: 'sandbox_lost_reply' });
  expect((await deal.act('tenant', 'cancel')).payments[0].status).toBe('refunded');
  expect(await deal.ledger()).toEqual([eur('charge', 3000), eur('refund', 3000)]);
});

test('a price of ¥80 charges 80', async () => {
  const space = { currency: 'JPY', pricePerM2Month: 80 };
  const deal = await dealIn(server(), 'accepted', { space, request: { areaM2: 1 } });
  expect(await deal.ledger()).toEqual([{ kind: 'charge', amount: 80, currency: 'JPY' }]);
});

test('after a declined card the request holds no area, and another card pays at once', async () => {
  const deal = await declinedDeal();
  await skipHours(server(), 60);
  expect(await deal.get()).toMatchObject({
    state: 'requested',
    hostAcceptedAt: expect.any(String),
    amountDue: 3000,
    payments: [{ status: 'failed' }],
  });
  expect(await deal.freeArea()).toBe(10);
  expect((await deal.act('tenant', 'pay')).state).toBe('requested');
  await bodyOf(deal.tenant.post('/payment-methods', { token: 'sandbox_ok' }));
  expect(await deal.act('tenant', 'pay')).toMatchObject({
    state: 'accepted',
    payments: [{ status: 'paid' }],
  });
  await skipHours(server(), 24);
  expect(await deal.ledger()).toEqual([eur('charge', 3000)]);
});

test('the retry after 3 days accepts, or expires if the card fails or the room is gone', async () => {
  const [fixed, unfixed] = [await declinedDeal(), await declinedDeal()];
  const crowded = await declinedDeal({ space: { totalAreaM2: 3 } });
  await (await rivalOf(crowded)).act('host', 'accept');
  for (const { tenant } of [fixed, crowded]) {
    await bodyOf(tenant.post('/payment-methods', { token: 'sandbox_ok' }));
  }
  expect(await refusalOf(crowded.tenant.post(crowded.path('pay')))).toEqual([409, 'no_room']);
  const states = () =>
    Promise.all([fixed, unfixed, crowded].map(async (deal) => (await deal.get()).state));
  await skipHours(server(), 71.9);
  expect(await states()).toEqual(['requested', 'requested', 'requested']);
  await skipHours(server(), 0.1);
  expect(await states()).toEqual(['accepted', 'expired', 'expired']);
  expect(await crowded.ledger()).toEqual([]);
  expect(await notificationTypes(unfixed.tenant, unfixed.id)).toEqual([
    'payment_failed',
    'booking_expired',
  ]);
});

test('a suspended host cannot accept, but can decline', async () => {
  const deal = await dealIn(server(), 'requested');
  await updateAsSupport(deal.host, { status: 'suspended' });
  expect(await refusalOf(deal.host.post(deal.path('accept')))).toEqual([403, 'suspended']);
  expect((await deal.act('host', 'decline')).state).toBe('declined');
});

test('each side reads in its own words why a first payment cannot be made', async () => {
  const deal = await dealIn(server(), 'requested', { card: 'sandbox_declined' });
  await deal.act('host', 'accept');
  const reasons = () =>
    Promise.all(['tenant', 'host'].map(async (role) => (await deal.get(role)).payBlocker?.code));
  expect(await reasons()).toEqual([undefined, undefined]);
  await updateAsSupport(deal.host, { idStatus: 'failed' });
  expect(await reasons()).toEqual(['host_unavailable', 'id_not_verified']);
  await updateAsSupport(deal.tenant, { status: 'suspended' });
  expect(await reasons()).toEqual(['suspended', 'tenant_unavailable']);
});

test('the newest card is the default, and the last one stays while a booking needs it', async () => {
  const { tenant } = await dealIn(server(), 'requested');
  expect(await refusalOf(tenant.post('/payment-methods', { token: '4242' }))).toEqual([
    400,
    { token: 'not_accepted' },
  ]);
  await bodyOf(tenant.post('/payment-methods', { token: 'sandbox_declined' }));
  const { items } = await bodyOf(tenant.get('/payment-methods'));
  expect(items).toMatchObject([
    { last4: '0002', isDefault: true },
    { last4: '4242', isDefault: false },
  ]);
  await tenant.delete(`/payment-methods/${items[0].id}`).expect(204);
  expect(await refusalOf(tenant.delete(`/payment-methods/${items[1].id}`))).toEqual([
    409,
    'card_in_use',
  ]);
});
