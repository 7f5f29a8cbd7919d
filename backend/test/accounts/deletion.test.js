import { makeTenant, PASSWORD, signUp, uploadPhoto } from '../support/actors';
import { Deal, skipHours } from '../support/bookings';
import { bodyOf, clientFor } from '../support/client';
import { startServer } from '../support/server';

let server;

beforeAll(async () => (server = await startServer()));
afterAll(() => server.stop());

test('deleting an account removes its photo and frees its email', async () => {
  const client = await makeTenant(server);
  const photoUrl = await uploadPhoto(client);
  await bodyOf(client.patch('/me', { photoUrl }));
  await client.delete('/me').expect(200);

  await clientFor(server).get(photoUrl).expect(404);
  const credentials = { email: client.user.email, password: PASSWORD };
  const { user } = await bodyOf(clientFor(server).post('/auth/register', credentials));
  expect(user).toMatchObject({ displayName: '', hasCard: false, idStatus: 'none' });
  expect(user.id).not.toBe(client.user.id);
});

test.each(['accepted', 'active', 'ending'])('neither side can while %s', async (state) => {
  const deal = await Deal.open(server);
  await deal.reach(state);
  for (const client of [deal.tenant, deal.host]) {
    const { body } = await client.delete('/me').expect(409);
    expect(body.code).toBe('bookings_running');
    await client.get('/me').expect(200, client.user);
  }
});

test.each([
  ['tenant', 'host', 'cancelled', 200],
  ['host', 'tenant', 'declined', 404],
])("a %s who leaves has the %s's open request %s", async (leaver, other, state, listingStatus) => {
  const deal = await Deal.open(server);
  await deal.request();
  await deal[leaver].delete('/me').expect(200);
  await skipHours(server, 1);

  expect((await deal.get(other)).state).toBe(state);
  await (await signUp(server)).get(`/listings/${deal.listing.id}`).expect(listingStatus);
});

test('the other side keeps payments, evidence and ratings, and learns of no name', async () => {
  const deal = await Deal.open(server);
  const { tenant, host } = deal;
  await deal.reach('ended');
  await deal.act('tenant', 'ratings', { stars: 4, comment: 'Dry and tidy' });
  const ratings = () => bodyOf(host.get(`/users/${host.user.id}/ratings`));
  expect((await ratings()).items).toMatchObject([{ stars: 4, from: { displayName: 'Tess' } }]);
  const before = await deal.get('host');

  await tenant.delete('/me').expect(200);

  const after = await deal.get('host');
  expect(after.payments).toEqual(before.payments);
  expect(after.checkEvents).toEqual(before.checkEvents);
  await host.get(after.checkEvents[0].items[0].photoUrls[0]).expect(200);
  expect(JSON.stringify(after)).not.toContain('Tess');
  expect((await ratings()).items).toMatchObject([{ from: { displayName: 'Deleted user' } }]);
  await host.get(`/users/${tenant.user.id}/ratings`).expect(404);
});
