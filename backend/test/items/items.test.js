import { randomUUID } from 'node:crypto';
import { uploadPhoto } from '../support/actors';
import { dealIn, notificationTypes, serverNow } from '../support/bookings';
import { bodyOf } from '../support/client';
import { startServer } from '../support/server';
import { refusalOf, statusesOf } from '../support/suite';

let server;
let deal;
let id;

beforeAll(async () => {
  server = await startServer();
});
beforeEach(async () => {
  deal = await dealIn(server, 'requested');
  id = randomUUID();
});
afterAll(() => server.stop());

const at = (minute) => new Date(Date.UTC(2020, 0, 1, 9, minute)).toISOString();
const item = (changes) => ({
  bookingId: deal.id,
  name: 'Sofa',
  category: 'furniture',
  quantity: 1,
  value: 40_000,
  updatedAt: at(0),
  ...changes,
});
const put = (changes, itemId = id) => deal.tenant.put(`/items/${itemId}`, item(changes));
const patch = (minute, changes) =>
  deal.tenant.patch(`/items/${id}`, { ...changes, updatedAt: at(minute) });
const remove = (updatedAt) => deal.tenant.delete(`/items/${id}`).query({ updatedAt });
const stored = async () => (await bodyOf(deal.tenant.get(deal.path('items')))).items;

test('an item is sent, the reply is lost, it is sent again: it exists once', async () => {
  const photoUrls = [await uploadPhoto(deal.tenant)];
  expect(await statusesOf([put({ photoUrls }), put({ photoUrls })])).toEqual([200, 200]);
  const expected = { id, ownerId: deal.tenant.user.id, retrieved: false };
  expect(await stored()).toMatchObject([item({ ...expected, photoUrls })]);
  expect((await bodyOf(deal.tenant.get('/items'))).items).toEqual(await stored());
});

test('an item that was read can be sent back without its id and owner', async () => {
  const { id: itemId, ownerId, ...fields } = await bodyOf(put());
  const changed = { ...fields, retrieved: true, updatedAt: at(1) };
  expect(await bodyOf(put(changed))).toEqual({ id: itemId, ownerId, ...changed });
});

test('the last write wins, and an older one is answered with what stands', async () => {
  await Promise.all([3, 9, 1, 7].map((quantity) => put({ quantity, updatedAt: at(quantity) })));
  expect((await put({ updatedAt: at(8) }).expect(200)).body.quantity).toBe(9);
  expect((await remove(at(8)).expect(200)).body.quantity).toBe(9);
  expect(await stored()).toMatchObject([{ quantity: 9, updatedAt: at(9) }]);
});

test("a future time is clamped to the server's, so later edits still win", async () => {
  const { updatedAt } = await bodyOf(put({ updatedAt: '2999-01-01T00:00:00Z' }));
  const now = await serverNow(server);
  expect(Date.parse(updatedAt)).toBeLessThanOrEqual(now);
  await put({ name: 'Couch', updatedAt: new Date(now).toISOString() });
  expect(await stored()).toMatchObject([{ name: 'Couch' }]);
});

test.each([
  ['after the item', () => put()],
  ['before the item', () => undefined],
])('a deletion that arrives %s is undone only by a later edit', async (_order, arrange) => {
  await arrange();
  await remove(at(5)).expect(200);
  for (const updatedAt of [at(4), at(5)]) {
    expect(await bodyOf(put({ updatedAt }))).toEqual({ id, deleted: true, updatedAt: at(5) });
  }
  expect(await stored()).toEqual([]);

  await put({ updatedAt: at(6) });
  expect(await stored()).toMatchObject([{ id }]);
});

test('a change writes only its own fields, in whatever order the changes arrive', async () => {
  const photoUrls = [await uploadPhoto(deal.tenant)];
  await put();
  await patch(9, { name: ' Couch ' });
  const standing = await bodyOf(patch(5, { name: 'Settee', value: 150_000, photoUrls }));
  expect(standing).toMatchObject({ name: 'Couch', value: 150_000, photoUrls, updatedAt: at(9) });
  expect(await bodyOf(patch(4, { value: 1 }))).toEqual(standing);
  expect(await bodyOf(patch(20, {}))).toEqual(standing);
  expect(await bodyOf(deal.tenant.get('/items/counts'))).toEqual({ counts: { [deal.id]: 1 } });
});

test('a change neither makes an item, revives one nor empties a field', async () => {
  await patch(1, { name: 'Couch' }).expect(404);
  await put();
  expect(await refusalOf(patch(1, { name: null, retrieved: null }))).toEqual([
    400,
    { name: 'required', retrieved: 'invalid' },
  ]);
  await remove(at(2));
  expect(await bodyOf(patch(3, { name: 'Couch' }))).toEqual({
    id,
    deleted: true,
    updatedAt: at(2),
  });
});

test('during the stay, the host is told once of all that is added or retrieved', async () => {
  const timesTold = async () =>
    (await notificationTypes(deal.host, deal.id)).filter((type) => type === 'inventory_changed')
      .length;
  await put();
  await deal.act('host', 'accept');
  await deal.check('in');
  await patch(1, { name: 'Couch' });
  expect(await timesTold()).toBe(0);

  await Promise.all([deal.addItem(), deal.addItem(), deal.addItem()]);
  expect(await timesTold()).toBe(1);
  await bodyOf(deal.host.post('/notifications/read'));
  await patch(2, { retrieved: true });
  expect(await timesTold()).toBe(2);
});

test('every bad field is named at once', async () => {
  const photoUrls = [await uploadPhoto(deal.host)];
  const bad = { bookingId: randomUUID(), name: ' ', quantity: 0, value: 1.5, updatedAt: 'today' };
  expect(await refusalOf(put({ ...bad, photoUrls }))).toEqual([
    400,
    {
      bookingId: 'not_found',
      name: 'required',
      quantity: 'too_small',
      value: 'invalid',
      updatedAt: 'invalid',
      photoUrls: 'not_uploaded',
    },
  ]);
  expect(await refusalOf(remove('today'))).toEqual([400, { updatedAt: 'invalid' }]);
});

test("only the booking's tenant reads or writes its inventory", async () => {
  await put();
  const other = await dealIn(server, 'requested');
  for (const client of [deal.host, other.tenant]) {
    await client.get(deal.path('items')).expect(404);
    await client.get(deal.path('items/revision')).expect(404);
    await client.put(`/items/${randomUUID()}`, item()).expect(400);
    await client.delete(`/items/${id}`).expect(404);
    expect((await bodyOf(client.get('/items'))).items).toEqual([]);
  }
  await other.tenant.put(`/items/${id}`, item({ bookingId: other.id })).expect(404);
  expect(await stored()).toHaveLength(1);
});

test('an item stays with its booking', async () => {
  await put();
  const second = await dealIn(server, 'requested', { tenant: deal.tenant });
  expect(await refusalOf(put({ bookingId: second.id }))).toEqual([400, { bookingId: 'fixed' }]);
});

test('the revision changes when, and only when, the inventory does', async () => {
  const revision = async () =>
    (await bodyOf(deal.tenant.get(deal.path('items/revision')))).revision;
  const seen = [await revision()];
  for (const change of [() => put(), () => put({ name: 'Couch' }), () => remove(at(1))]) {
    await change();
    expect(await revision()).not.toBe(seen.at(-1));
    seen.push(await revision());
  }
  await put();
  expect(await revision()).toBe(seen.at(-1));
});
