import { randomUUID } from 'node:crypto';
import { makeTenant, signUp, updateAsSupport } from '../support/actors';
import { Deal, dealIn, notificationTypes, skipHours } from '../support/bookings';
import { bodyOf } from '../support/client';
import { auditedServer, refusalOf } from '../support/suite';

const server = auditedServer();

test.each([
  [1200, { monthlyPrice: 3000, feeAmount: 450, hostPayout: 2550 }],
  [1201, { monthlyPrice: 3003, feeAmount: 450, hostPayout: 2553 }],
])('2.5 m² at %i is quoted and booked at one price', async (pricePerM2Month, price) => {
  const deal = await Deal.open(server(), { space: { pricePerM2Month } });
  const quote = await bodyOf(deal.tenant.post('/bookings/quote', await deal.requestBody()));
  const booking = await deal.request({ contents: ' 12 boxes\n' });
  expect((await deal.get('host')).contents).toBe('12 boxes');
  expect(quote).toEqual({ ...price, currency: 'EUR', coverage: booking.coverage });
  expect(booking).toMatchObject({
    ...price,
    state: 'requested',
    actions: ['cancel', 'correct-value'],
  });
  expect(await deal.get()).toEqual(booking);
  expect(await notificationTypes(deal.host, deal.id)).toEqual(['booking_requested']);
});

test('names every bad field at once', async () => {
  const deal = await Deal.open(server());
  const body = await deal.requestBody({
    areaM2: 10.5,
    startDate: await deal.dateAhead(-1),
    endDate: await deal.dateAhead(12),
    declaredValue: 0,
    contents: 'x'.repeat(501),
  });
  expect(await refusalOf(deal.tenant.post('/bookings', body))).toEqual([
    400,
    {
      areaM2: 'above_free_area',
      startDate: 'in_past',
      endDate: 'too_early',
      declaredValue: 'too_small',
      contents: 'too_long',
    },
  ]);
});

test("needs a verified ID, a card, and someone else's active listing", async () => {
  const deal = await Deal.open(server());
  const body = await deal.requestBody();
  const tryAs = (client, changes) => refusalOf(client.post('/bookings', { ...body, ...changes }));
  expect(await tryAs(await signUp(server()))).toEqual([403, 'id_not_verified']);
  expect(await tryAs(await makeTenant(server(), { card: null }))).toEqual([403, 'card_required']);
  expect(await tryAs(deal.host)).toEqual([403, 'own_listing']);
  expect(await tryAs(deal.tenant, { listingId: randomUUID() })).toEqual([
    400,
    { listingId: 'unknown_listing' },
  ]);
  await updateAsSupport(deal.host, { status: 'suspended' });
  expect(await tryAs(deal.tenant)).toEqual([409, 'listing_unavailable']);
  await updateAsSupport(deal.host, { status: 'active' });
  await bodyOf(deal.host.post(`/listings/${deal.listing.id}/pause`));
  expect(await tryAs(deal.tenant)).toEqual([409, 'listing_unavailable']);
  await updateAsSupport(deal.tenant, { status: 'suspended' });
  expect(await tryAs(deal.tenant)).toEqual([403, 'suspended']);
});

test('a booking keeps its price, and a changed price makes no booking', async () => {
  const deal = await dealIn(server(), 'requested');
  await bodyOf(deal.host.patch(`/listings/${deal.listing.id}`, { pricePerM2Month: 1400 }));
  const stale = await deal.requestBody({ expectedMonthlyPrice: 3000, expectedCurrency: 'EUR' });
  expect(await refusalOf(deal.tenant.post('/bookings', stale))).toEqual([409, 'price_changed']);
  await deal.act('host', 'accept');
  expect(await deal.ledger()).toEqual([{ kind: 'charge', amount: 3000, currency: 'EUR' }]);
});

test('a request that is sent again exists once', async () => {
  const deal = await Deal.open(server());
  const body = await deal.requestBody();
  const send = (changes) =>
    deal.tenant.post('/bookings', { ...body, ...changes }).set('Idempotency-Key', 'k');
  const replies = await Promise.all([send(), send(), send()].map(bodyOf));
  expect(new Set(replies.map(({ id }) => id)).size).toBe(1);
  expect(await refusalOf(send({ areaM2: 3 }))).toEqual([409, 'idempotency_key_reused']);
  expect((await bodyOf(deal.tenant.get('/bookings'))).items).toHaveLength(1);
});

test('the host is reminded at 24 h, and the request expires at 48 h', async () => {
  const deal = await dealIn(server(), 'requested');
  await skipHours(server(), 23.9);
  expect(await notificationTypes(deal.host, deal.id)).toEqual(['booking_requested']);
  await skipHours(server(), 24);
  expect(await notificationTypes(deal.host, deal.id)).toEqual([
    'booking_requested',
    'booking_reminder',
  ]);
  expect((await deal.get()).state).toBe('requested');
  await skipHours(server(), 0.1);
  expect(await notificationTypes(deal.tenant, deal.id)).toEqual(['booking_expired']);
  expect((await deal.get()).state).toBe('expired');
  expect(await deal.freeArea()).toBe(10);
});

test('deleting a listing declines its requests and leaves running bookings alone', async () => {
  const running = await dealIn(server(), 'accepted');
  const requested = await dealIn(server(), 'requested', {
    host: running.host,
    listing: running.listing,
  });
  await bodyOf(running.host.delete(`/listings/${running.listing.id}`));
  expect((await requested.get()).state).toBe('declined');
  expect((await running.check('in')).state).toBe('active');
});

test('the address shows only while the booking runs, and strangers see nothing', async () => {
  const deal = await dealIn(server(), 'requested');
  expect((await deal.get()).listing).toMatchObject({ address: null, lat: null });
  await deal.act('host', 'accept');
  expect((await deal.get()).listing).toMatchObject({ address: 'Torstraße 1, Berlin', lat: 52.52 });
  expect((await deal.act('tenant', 'cancel')).listing.address).toBeNull();
  await (await signUp(server())).get(deal.path()).expect(404);
});

test('lists by role and state, in pages', async () => {
  const first = await dealIn(server(), 'cancelled');
  const { tenant, host, listing } = first;
  const second = await dealIn(server(), 'requested', { tenant, host, listing });
  const idsOf = async (client, query) =>
    (await bodyOf(client.get(`/bookings?${query}`))).items.map(({ id }) => id);
  const page = await bodyOf(tenant.get('/bookings?limit=1'));
  expect(page.items[0].id).toBe(second.id);
  expect(await idsOf(tenant, `cursor=${page.nextCursor}`)).toEqual([first.id]);
  expect(await idsOf(host, 'role=host&state=cancelled,ended')).toEqual([first.id]);
  expect(await idsOf(host, 'role=tenant')).toEqual([]);
});

test("a first payment's retry passes the guards that accepting did", async () => {
  const deal = await dealIn(server(), 'accepted', { card: 'sandbox_declined' });
  await bodyOf(deal.tenant.post('/payment-methods', { token: 'sandbox_ok' }));
  await updateAsSupport(deal.host, { idStatus: 'failed' });
  await skipHours(server(), 72);
  expect([(await deal.get()).state, await deal.ledger()]).toEqual(['expired', []]);
});
