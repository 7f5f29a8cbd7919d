// These reach into the database, which only a PostgreSQL server allows beside the running server.
import { randomUUID } from 'node:crypto';
import { MAX_ITEMS_PER_BOOKING } from '@storage/rules';
import { makeTenant, PASSWORD, signUp, updateAsSupport } from '../support/actors';
import { dealIn } from '../support/bookings';
import { bodyOf, clientFor } from '../support/client';
import { runSql, TEST_DATABASE_URL } from '../support/database';
import { startServer } from '../support/server';
import { statusesOf } from '../support/suite';

const COPY_ITEM = `
  INSERT INTO "Item" (id, "bookingId", "ownerId", name, category, quantity, value, "updatedAt")
  SELECT gen_random_uuid(), "bookingId", "ownerId", name, category, quantity, value, "updatedAt"
  FROM "Item", generate_series(1, $2) WHERE id = $1`;

let server;

beforeAll(async () => (server = await startServer()));
afterAll(() => server.stop());

const sql = (text, ...values) => runSql(server.env.DATABASE_URL, text, values);
const rowsOf = (table, { user }) => sql(`SELECT * FROM "${table}" WHERE "userId" = $1`, user.id);

test('passwords, refresh tokens and ID links are stored hashed', async () => {
  const client = await signUp(server);
  const { url } = await bodyOf(client.post('/verification/start'));
  const tables = ['User', 'RefreshToken', 'IdCheck'];
  const stored = JSON.stringify(await Promise.all(tables.map((name) => sql(`TABLE "${name}"`))));
  expect(stored).toContain(client.user.email);
  for (const secret of [PASSWORD, client.refreshToken, url.split('/').pop()]) {
    expect(stored).not.toContain(secret);
  }
});

test('refresh tokens and ID links expire', async () => {
  const client = await signUp(server);
  const { url } = await bodyOf(client.post('/verification/start'));
  await sql(`UPDATE "IdCheck" SET "linkExpiresAt" = "linkExpiresAt" - interval '31 minutes'`);
  await sql(`UPDATE "RefreshToken" SET "expiresAt" = "expiresAt" - interval '61 days'`);
  await client.get(new URL(url).pathname).expect(404);
  await client.post('/auth/refresh', { refreshToken: client.refreshToken }).expect(401);
});

test("support's changes are logged with their agent", async () => {
  const client = await signUp(server);
  await updateAsSupport(client, { status: 'suspended' });
  expect(
    await sql('SELECT * FROM "SupportAction" WHERE "subjectId" = $1', client.user.id),
  ).toMatchObject([{ agent: 'Sam', action: 'user_updated', detail: { status: 'suspended' } }]);
});

test('a deleted account leaves no personal row', async () => {
  const client = await makeTenant(server);
  await bodyOf(client.post('/devices', { token: 'phone' }));
  const tables = ['Card', 'Device', 'Notification'];
  const counts = () => Promise.all(tables.map(async (name) => (await rowsOf(name, client)).length));
  expect(await counts()).not.toContain(0);

  await client.delete('/me').expect(200);
  expect(await counts()).toEqual([0, 0, 0]);
  // A token's hash stays only to tell the user's other devices.
  const { body } = await client
    .post('/auth/refresh', { refreshToken: client.refreshToken })
    .expect(401);
  expect(body.code).toBe('account_deleted');
  const row = await sql('SELECT * FROM "User" WHERE id = $1', client.user.id);
  expect(JSON.stringify(row)).not.toMatch(/Tess|@|\$2b\$/);
});

test('while the database is away requests get 503, and then work again', async () => {
  const client = await signUp(server);
  const name = new URL(server.env.DATABASE_URL).pathname.slice(1);
  const allow = (isAllowed) =>
    runSql(TEST_DATABASE_URL, `ALTER DATABASE ${name} ALLOW_CONNECTIONS ${isAllowed}`);
  const signIn = () =>
    clientFor(server).post('/auth/login', { email: client.user.email, password: PASSWORD });

  await allow(false);
  await runSql(
    TEST_DATABASE_URL,
    'SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1',
    [name],
  );
  const statuses = [(await client.get('/me')).status, (await signIn()).status];
  await allow(true);

  expect(statuses).toEqual([503, 503]);
  await client.get('/me').expect(200);
  await signIn().expect(200);
});

test('a full booking takes no new item, but its items can be edited', async () => {
  const deal = await dealIn(server, 'requested');
  const { id, bookingId, name, category, quantity, value, updatedAt } = await deal.addItem();
  const item = { bookingId, name, category, quantity, value, updatedAt };
  await sql(COPY_ITEM, id, MAX_ITEMS_PER_BOOKING - 2);
  const putNew = () => deal.tenant.put(`/items/${randomUUID()}`, item);
  expect(await statusesOf([putNew(), putNew()])).toEqual([200, 409]);
  expect(await deal.addItem({ id, retrieved: true })).toMatchObject({ retrieved: true });
});

test('a request whose reference is taken gets another', async () => {
  const deal = await dealIn(server, 'requested');
  const [{ reference }, twin] = [await deal.get(), randomUUID().slice(0, -8) + deal.id.slice(-8)];
  await sql('CREATE SEQUENCE tries');
  await sql(`CREATE FUNCTION collide() RETURNS trigger LANGUAGE plpgsql
             AS $$ BEGIN NEW.id = '${twin}'; RETURN NEW; END $$`);
  await sql(`CREATE TRIGGER collide_once BEFORE INSERT ON "Booking" FOR EACH ROW
             WHEN (nextval('tries') = 1) EXECUTE FUNCTION collide()`);
  expect((await deal.request()).reference).not.toBe(reference);
  expect(await sql('SELECT last_value::int AS tries FROM tries')).toEqual([{ tries: 2 }]);
});
