import { JwtService } from '@nestjs/jwt';
import { PASSWORD, signUp, updateAsSupport } from '../support/actors';
import { joinLive, joinThread, startThread } from '../support/chat';
import { bodyOf, clientFor } from '../support/client';
import { SHARED_SETTINGS, startServer } from '../support/server';

const { JWT_SECRET } = SHARED_SETTINGS;

let server;
let nobody;

beforeAll(async () => {
  server = await startServer();
  nobody = clientFor(server);
});
afterAll(() => server.stop());

const register = (email, password = PASSWORD) => nobody.post('/auth/register', { email, password });
const signIn = (email, password = PASSWORD) => nobody.post('/auth/login', { email, password });
const refresh = (refreshToken) => nobody.post('/auth/refresh', { refreshToken });

describe('email and password', () => {
  test('a new user is signed in, with no name or role yet', async () => {
    const { body } = await register('new@example.com').expect(201);
    expect(body.user).toMatchObject({ displayName: '', roles: [], idStatus: 'none' });
    expect(JSON.stringify(body)).not.toMatch(/hash|\$2b\$/i);
    await clientFor(server, body.accessToken).get('/me').expect(200, body.user);
  });

  test('" Ana@Example.COM " is the same account as "ana@example.com"', async () => {
    const { user } = await bodyOf(register('ana@example.com'));
    expect((await bodyOf(signIn(' Ana@Example.COM '))).user.id).toBe(user.id);
    await register('ANA@example.com').expect(409);
  });

  test('simultaneous registrations of one email make one account', async () => {
    const replies = await Promise.all([1, 2, 3, 4].map(() => register('twice@example.com')));
    expect(replies.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409]);
  });

  test('a wrong password and an unknown email get the same refusal', async () => {
    const { user } = await signUp(server);
    const { body } = await signIn(user.email, 'short').expect(401);
    await signIn('unknown@example.com').expect(401, body);
  });

  test('an accent matches however the keyboard encodes it', async () => {
    await register('accent@example.com', 'caf\u00e9 au lait').expect(201);
    await signIn('accent@example.com', 'cafe\u0301 au lait').expect(200);
  });

  test('every bad field is named at once', async () => {
    const { body } = await nobody
      .post('/auth/register', { email: 'ana', password: 'é'.repeat(40), status: 'active' })
      .expect(400);
    expect(body.fields).toMatchObject({
      email: { code: 'invalid' },
      password: { code: 'too_long' },
      status: { code: 'unknown_field' },
    });
  });

  test('a suspended user can sign in and a deleted one cannot', async () => {
    const client = await signUp(server);
    await updateAsSupport(client, { status: 'suspended' });
    expect((await bodyOf(signIn(client.user.email))).user.status).toBe('suspended');

    await client.delete('/me').expect(200);
    await signIn(client.user.email).expect(401);
    const { body } = await refresh(client.refreshToken).expect(401);
    expect(body.code).toBe('account_deleted');
    await client.get('/me').expect(401);
  });
});

describe('access tokens', () => {
  const jwt = new JwtService();

  test('last 15 minutes', async () => {
    const { iat, exp } = jwt.decode((await signUp(server)).token);
    expect(exp - iat).toBe(15 * 60);
  });

  test.each([
    [200, { secret: JWT_SECRET, expiresIn: 60 }],
    [401, { secret: JWT_SECRET, expiresIn: -1 }],
    [401, { secret: 'the secret of another server', expiresIn: 60 }],
  ])('get %i when signed with %j', async (status, options) => {
    const { user } = await signUp(server);
    await clientFor(server, jwt.sign({ sub: user.id }, options))
      .get('/me')
      .expect(status);
  });
});

describe('refresh tokens', () => {
  test('rotate, and work once', async () => {
    const { refreshToken: first } = await signUp(server);
    const second = await bodyOf(refresh(first));
    expect(second.refreshToken).not.toBe(first);
    await clientFor(server, second.accessToken).get('/me').expect(200);

    await refresh(first).expect(401);
    await refresh(second.refreshToken).expect(200);
  });

  test('a lost reply leaves the user signed in, and the lost token then dies', async () => {
    const { refreshToken } = await signUp(server);
    const refreshWith = (key) => refresh(refreshToken).set('Idempotency-Key', key);
    const lost = await bodyOf(refreshWith('mine'));
    await refreshWith('another').expect(401);
    await refresh(refreshToken).expect(401);
    const received = await bodyOf(refreshWith('mine'));
    await refresh(received.refreshToken).expect(200);
    await refresh(lost.refreshToken).expect(401);
    await refreshWith('mine').expect(401);
  });

  test('signing out ends that whole session and no other', async () => {
    const { user, refreshToken: first } = await signUp(server);
    const otherDevice = await bodyOf(signIn(user.email));
    const { refreshToken } = await bodyOf(refresh(first));

    await nobody.post('/auth/logout', { refreshToken }).expect(200);
    await nobody.post('/auth/logout', { refreshToken }).expect(200);
    await refresh(refreshToken).expect(401);
    await refresh(first).expect(401);
    await refresh(otherDevice.refreshToken).expect(200);
  });

  test("signing out ends that session's access token and sockets, and no others", async () => {
    const { tenant, thread } = await startThread(server);
    const otherDevice = clientFor(server, (await bodyOf(signIn(tenant.user.email))).accessToken);
    const ended = [await joinThread(tenant, thread.id), await joinLive(tenant)];
    const kept = await joinThread(otherDevice, thread.id);

    await nobody.post('/auth/logout', { refreshToken: tenant.refreshToken }).expect(200);
    await tenant.post('/payout-account', { token: 'sandbox_ok' }).expect(401);
    expect(await Promise.all(ended.map(({ closed }) => closed))).toEqual([4401, 4401]);
    expect(await kept.say({ text: 'Still here' })).toMatchObject({ text: 'Still here' });
    kept.socket.close();
  });

  test('signing out also ends an access token that names no session', async () => {
    const { user, refreshToken } = await signUp(server);
    const token = new JwtService().sign({ sub: user.id }, { secret: JWT_SECRET, expiresIn: 60 });
    await nobody.post('/auth/logout', { refreshToken }).expect(200);
    await clientFor(server, token).get('/me').expect(401);
  });

  test('neither kind of token stands in for the other', async () => {
    const { token, refreshToken } = await signUp(server);
    await refresh(token).expect(401);
    await clientFor(server, refreshToken).get('/me').expect(401);
  });
});
