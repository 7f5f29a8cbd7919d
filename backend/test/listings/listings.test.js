import { makeHost, publishListing, signUp, supportClient, uploadPhoto } from '../support/actors';
import { bodyOf } from '../support/client';
import { startServer } from '../support/server';

let server;
let host;
let stranger;

beforeAll(async () => {
  server = await startServer();
  [host, stranger] = await Promise.all([makeHost(server), signUp(server)]);
});
afterAll(() => server.stop());

const pathOf = ({ id }) => `/listings/${id}`;
const badFieldsOf = async (request) => Object.keys((await request.expect(400)).body.fields).sort();

test('a listing that is sent again with its key exists once, until it is deleted', async () => {
  const owner = await signUp(server);
  const send = (to = '12:00') =>
    owner
      .post('/listings', { title: 'Loft', accessHours: [{ weekday: 1, from: '09:00', to }] })
      .set('Idempotency-Key', 'loft');
  const [first, second] = await Promise.all([bodyOf(send()), bodyOf(send())]);
  expect(second).toEqual(first);
  await send('13:00').expect(409);
  expect((await bodyOf(owner.get('/listings/mine'))).items).toHaveLength(1);

  await owner.delete(pathOf(first)).expect(200);
  expect((await bodyOf(send())).id).not.toBe(first.id);
});

test('a draft is filled in step by step, and says what it still lacks', async () => {
  const { body: draft } = await host.post('/listings', { title: ' Cellar ' }).expect(201);
  expect(draft).toMatchObject({ title: 'Cellar', state: 'draft', freeAreaM2: null });
  await stranger.get(pathOf(draft)).expect(404);

  const edited = await bodyOf(
    host.patch(pathOf(draft), {
      type: 'basement',
      address: 'Rua Augusta 1',
      lat: 38.7101,
      lon: -9.1366,
      totalAreaM2: 8.29,
      pricePerM2Month: 900,
      currency: 'EUR',
      facilities: ['dry', 'dry'],
    }),
  );
  expect(edited).toMatchObject({
    town: 'Lisbon',
    timeZone: 'Europe/Lisbon',
    freeAreaM2: 8.29,
    facilities: ['dry'],
  });
  expect(edited.missing.map(({ field }) => field)).toEqual(['accessHours', 'mediaUrls']);
  const refused = await host.post(`${pathOf(draft)}/publish`).expect(409);
  expect(refused.body.message).toMatch(/access slot.*photo/);
  await host.post(`${pathOf(draft)}/pause`).expect(409);

  const accessHours = [{ weekday: 0, from: '00:00', to: '24:00' }];
  await host.patch(pathOf(draft), { accessHours, mediaUrls: [await uploadPhoto(host)] });
  const published = await bodyOf(host.post(`${pathOf(draft)}/publish`));
  expect(published).toMatchObject({ state: 'active', missing: [], accessHours });
  expect(await bodyOf(host.get(pathOf(draft)))).toEqual(published);
});

test.each([
  [{ lat: 52.43, lon: 13.25 }, 'Berlin', 'Europe/Berlin'],
  [{ lat: 52.39, lon: 13.06 }, 'Potsdam', 'Europe/Berlin'],
  [{ lat: 35.68, lon: 139.76 }, 'Tokyo', 'Asia/Tokyo'],
  [{ lat: 78.3, lon: 15.9 }, 'Longyearbyen', 'Arctic/Longyearbyen'],
])('the point %j lies in %s', async (point, town, timeZone) => {
  expect(await bodyOf(host.post('/listings', point))).toMatchObject({ town, timeZone });
});

test('publishing needs a verified ID and a payout account', async () => {
  await expect(publishListing(stranger)).rejects.toThrow(/403.*id_not_verified/);
  const unpaid = await makeHost(server, { payout: null });
  await expect(publishListing(unpaid)).rejects.toThrow(/403.*payout_not_ready/);
});

test("every bad field is named at once, and so is someone else's photo", async () => {
  const mediaUrls = [await uploadPhoto(stranger)];
  const fields = { title: '', lat: 91, totalAreaM2: 1.234, currency: 'eur', mediaUrls };
  expect(await badFieldsOf(host.post('/listings', fields))).toEqual(
    [...Object.keys(fields), 'lon'].sort(),
  );
});

test.each(['id', 'hostId', 'freeAreaM2', 'state', 'ratingAvg', 'createdAt', 'takenAreaM2'])(
  '%s is not for the host to write',
  async (field) => {
    expect(await badFieldsOf(host.post('/listings', { [field]: 1 }))).toEqual([field]);
  },
);

test('a published listing cannot be edited into an incomplete one', async () => {
  const listing = await publishListing(host);
  const changes = { accessHours: [], mediaUrls: [], title: null };
  expect(await badFieldsOf(host.patch(pathOf(listing), changes))).toEqual(Object.keys(changes));
  expect(await bodyOf(host.get(pathOf(listing)))).toEqual(listing);
});

test('only its host changes a listing', async () => {
  const path = pathOf(await publishListing(host));
  await stranger.patch(path, { title: 'Mine' }).expect(403);
  await stranger.post(`${path}/pause`).expect(403);
  await stranger.delete(path).expect(403);
  await host.post(`${path}/pause`).expect(200);
  await stranger.post(`${path}/publish`).expect(404);
  expect((await host.get(path)).body).toMatchObject({ title: 'Dry garage', state: 'paused' });
});

test('My Spaces pages through the own listings, and a deleted one is gone', async () => {
  const owner = await makeHost(server);
  const listings = [];
  for (const title of ['a', 'b', 'c', 'd']) listings.push(await publishListing(owner, { title }));
  await owner.delete(pathOf(listings[2])).expect(200);
  await owner.get(pathOf(listings[2])).expect(404);
  await owner.post(`${pathOf(listings[2])}/publish`).expect(404);

  const first = await bodyOf(owner.get('/listings/mine?limit=2'));
  const second = await bodyOf(owner.get(`/listings/mine?limit=2&cursor=${first.nextCursor}`));
  expect([...first.items, ...second.items].map(({ title }) => title)).toEqual(['d', 'b', 'a']);
  expect(second.nextCursor).toBeNull();
});

test('a listing that support suspended cannot be published again, and its host is told once', async () => {
  const owner = await makeHost(server);
  const path = pathOf(await publishListing(owner));
  await owner.post(`/support${path}/suspend`, { agent: 'Sam' }).expect(401);
  const suspend = () => supportClient(server).post(`/support${path}/suspend`, { agent: 'Sam' });
  await suspend().expect(200);
  await suspend().expect(200);

  await stranger.get(path).expect(404);
  expect((await owner.get(path)).body).toMatchObject({ state: 'paused', suspended: true });
  expect((await owner.post(`${path}/publish`).expect(403)).body.code).toBe('listing_suspended');
  const { items } = await bodyOf(owner.get('/notifications'));
  expect(items.filter(({ type }) => type === 'listing_suspended')).toHaveLength(1);
});
