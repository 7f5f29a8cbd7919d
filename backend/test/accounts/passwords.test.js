import { randomUUID } from 'node:crypto';
import { PASSWORD, signUp } from '../support/actors';
import { notificationTypes, skipDays } from '../support/bookings';
import { bodyOf, clientFor } from '../support/client';
import { confirmEmail, mailTo, newestLink, resetTokenOf } from '../support/mail';
import { startServer } from '../support/server';
import { refusalOf, statusesOf } from '../support/suite';

const NEW_PASSWORD = 'purple attic ladder';

let server, nobody;

beforeAll(async () => {
  server = await startServer();
  nobody = clientFor(server);
});
afterAll(() => server.stop());

const signIn = (email, password = PASSWORD) => nobody.post('/auth/login', { email, password });
const reset = (token, password = NEW_PASSWORD) =>
  nobody.post('/auth/password-reset/confirm', { token, password });

test.each(['password', 'Password1', '12345678', '00000000', 'abcdefgh'])(
  '"%s" is too common',
  async (password) => {
    const registration = nobody.post('/auth/register', { email: 'ana@example.com', password });
    expect(await refusalOf(registration)).toEqual([400, { password: 'too_common' }]);
  },
);

describe('a reset', () => {
  test('is answered alike for any address, and its link ignores the headers', async () => {
    const { email } = (await signUp(server)).user;
    const ask = (typed) =>
      nobody.post('/auth/password-reset', { email: typed }).set('Host', 'example.com');
    await ask('unknown@example.com').expect(200, {});
    await ask(` ${email.toUpperCase()} `).expect(200, {});
    expect(await mailTo(server, 'unknown@example.com')).toEqual([]);
    expect((await newestLink(server, email)).href).toContain(`${server.url}/password-reset?token=`);
  });

  test('works once, keeps real time, and ends every session and link', async () => {
    const client = await signUp(server);
    const [token, later] = [await resetTokenOf(client), await resetTokenOf(client)];
    await skipDays(server, 1);
    expect(await refusalOf(reset(token, 'password'))).toEqual([400, { password: 'too_common' }]);
    expect(await statusesOf([reset(token), reset(token)])).toEqual([200, 400]);
    expect(await refusalOf(reset(later))).toEqual([400, { token: 'link_expired' }]);

    await client.get('/me').expect(401);
    await nobody.post('/auth/refresh', { refreshToken: client.refreshToken }).expect(401);
    await signIn(client.user.email).expect(401);
    const { accessToken } = await bodyOf(signIn(client.user.email, NEW_PASSWORD));
    expect(await notificationTypes(clientFor(server, accessToken), null)).toEqual([
      'password_changed',
    ]);
  });

  test.each(['/password-reset', '/email-confirmation/5uYg'])(
    'a link that is cut off at %s says where to get another',
    async (path) => {
      const { text } = await nobody.get(path).accept('html');
      expect(text).toContain('Ask for a new one in the app');
    },
  );

  test("can't be made with the link that confirms an address", async () => {
    const { pathname } = await newestLink(server, (await signUp(server)).user.email);
    await reset(pathname.split('/').pop()).expect(400);
  });
});

test('a change needs the current password, ends every other session, and is always mailed', async () => {
  const client = await signUp(server);
  await confirmEmail(client);
  await client.patch('/me', { notificationSettings: { account: false } }).expect(200);
  const other = await bodyOf(signIn(client.user.email));
  const change = (currentPassword) =>
    client.post('/me/password', { currentPassword, password: NEW_PASSWORD });

  expect(await refusalOf(change('a guess'))).toEqual([400, { currentPassword: 'wrong' }]);
  await change(PASSWORD).expect(200);
  await clientFor(server, other.accessToken).get('/me').expect(401);
  await client.get('/me').expect(200);
  await signIn(client.user.email, NEW_PASSWORD).expect(200);
  expect((await mailTo(server, client.user.email))[0].subject).toBe('Your password was changed');
});

test('a corrected address starts unconfirmed, and the old one is told and loses its links', async () => {
  const [client, neighbour] = [await signUp(server), await signUp(server)];
  await confirmEmail(client);
  const [oldLink, oldToken] = [
    await newestLink(server, client.user.email),
    await resetTokenOf(client),
  ];
  const email = `${randomUUID()}@example.com`;
  const change = (fields) =>
    client.post('/me/email', { email, currentPassword: PASSWORD, ...fields });

  expect(await refusalOf(change({ currentPassword: null }))).toEqual([
    400,
    { currentPassword: 'wrong' },
  ]);
  expect(await refusalOf(change({ email: neighbour.user.email }))).toEqual([409, 'email_taken']);
  expect(await bodyOf(change())).toMatchObject({ email, emailConfirmed: false });
  expect((await mailTo(server, client.user.email))[0].subject).toBe(
    'Your email address was changed',
  );
  await nobody.get(oldLink.pathname).expect(400);
  await reset(oldToken).expect(400);
  await confirmEmail(client, email);
  expect((await bodyOf(signIn(email))).user.emailConfirmed).toBe(true);
});

describe('with limits on', () => {
  beforeAll(async () => {
    await server.stop();
    server = await startServer({ env: { RATE_LIMITS: 'on', TRUST_PROXY: 'loopback' } });
    nobody = clientFor(server);
  });

  async function statusFrom(network, email, password) {
    return (await signIn(email, password).set('X-Forwarded-For', `192.0.2.${network}`)).status;
  }

  test('a network gets 10 wrong tries on an account, known or not, and the owner is not kept out', async () => {
    const { email } = (await signUp(server)).user;
    for (const [network, tried] of [
      [201, email],
      [202, 'unknown@example.com'],
    ]) {
      for (let count = 1; count <= 10; count++) {
        expect(await statusFrom(network, tried, 'a guess')).toBe(count < 10 ? 401 : 429);
      }
    }
    expect(await statusFrom(201, email, PASSWORD)).toBe(429);
    expect(await statusFrom(203, email, PASSWORD)).toBe(200);
  });

  test('100 wrong tries close an account to strange networks, until a reset from one', async () => {
    const client = await signUp(server);
    const { email } = client.user;
    for (let network = 1; network <= 100; network++) await statusFrom(network, email, 'a guess');
    expect(await statusFrom(101, email, PASSWORD)).toBe(429);
    await signIn(email).expect(200);
    await reset(await resetTokenOf(client))
      .set('X-Forwarded-For', '192.0.2.101')
      .expect(200);
    expect(await statusFrom(101, email, NEW_PASSWORD)).toBe(200);
  });

  test('an address gets five reset links an hour', async () => {
    const client = await signUp(server);
    const tokens = new Set();
    for (let count = 0; count < 7; count++) tokens.add(await resetTokenOf(client));
    expect(tokens.size).toBe(5);
  });
});
