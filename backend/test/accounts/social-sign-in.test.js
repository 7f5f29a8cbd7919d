import { signUp } from '../support/actors';
import { bodyOf, clientFor } from '../support/client';
import { startOidcProvider, VERIFIER } from '../support/oidc';
import { startServer } from '../support/server';

let server, acme, rival, secretless, closing;

beforeAll(async () => {
  acme = await startOidcProvider('acme', { secretIn: 'form', postsAnswer: true });
  rival = await startOidcProvider('rival', { secretIn: 'header' });
  secretless = await startOidcProvider('secretless');
  closing = await startOidcProvider('closing');
  const OIDC_PROVIDERS = JSON.stringify([
    acme.setting,
    rival.setting,
    secretless.setting,
    closing.setting,
  ]);
  server = await startServer({ env: { OIDC_PROVIDERS } });
});
afterAll(() => Promise.all([server, acme, rival, secretless, closing].map((each) => each.stop())));

const signIn = (provider, idToken) => clientFor(server).post('/auth/social', { provider, idToken });
const userIdAt = async (provider, claims) =>
  (await bodyOf(signIn(provider.setting.id, await provider.idToken(claims)))).user.id;

test('the app learns of the providers, but of no secret', async () => {
  const { body } = await clientFor(server).get('/config').expect(200);
  expect(body).toEqual({
    sandbox: true,
    hasTestGateway: true,
    socialProviders: [acme, rival, secretless, closing].map(
      ({ setting: { clientSecret, ...shown } }) => shown,
    ),
    paymentLimits: {},
    supportEmail: null,
    hasMailServer: false,
    usesNominatim: false,
    operator: { name: null, termsUrl: null, privacyUrl: null, policyUrl: null },
    demo: null,
  });
});

test('the first sign-in makes the account and later ones find it', async () => {
  const first = await bodyOf(signIn('acme', await acme.idToken()));
  await clientFor(server, first.accessToken).get('/me').expect(200, first.user);
  expect(await userIdAt(acme)).toBe(first.user.id);
});

test('neither an email nor a subject at another issuer leads into an account', async () => {
  const { user } = await signUp(server);
  const claims = { sub: 'bo', email: user.email, email_verified: true };
  const ids = [user.id, await userIdAt(acme, claims), await userIdAt(rival, claims)];
  expect(new Set(ids).size).toBe(3);
});

test.each([
  ['for another app', () => acme.idToken({ aud: 'another-app' })],
  ['that has expired', () => acme.idToken({ exp: 1 })],
  ['that names another issuer', () => acme.idToken({ iss: rival.setting.issuer })],
  ["signed with another issuer's key", () => rival.idToken({ iss: acme.setting.issuer })],
  ['that is no token', async () => 'hello'],
])('an ID token %s is refused', async (_name, makeToken) => {
  const { body } = await signIn('acme', await makeToken()).expect(401);
  expect(body.code).toBe('bad_id_token');
});

describe('through the server', () => {
  const finish = (code, verifier = VERIFIER) =>
    clientFor(server).post('/auth/social/finish', { code, verifier });

  async function returnToApp(provider, answer) {
    const { headers } = await provider.deliver(server, answer).expect(303);
    expect(headers.location).toMatch(/^storagemarketplace:\/\/\?\w+=[\w-]+$/);
    return Object.fromEntries(new URL(headers.location).searchParams);
  }

  test('with a secret in the form, in a header or with none, each step works once', async () => {
    for (const provider of [acme, rival, secretless]) {
      const answer = await provider.authorize(server);
      const { code } = await returnToApp(provider, answer);
      await provider.deliver(server, answer).expect(401);
      expect((await bodyOf(finish(code))).user.id).toBe(await userIdAt(provider));
      await finish(code).expect(401);
    }
  });

  test('only the app that began it can finish it, and only after the provider has answered', async () => {
    const { code } = await returnToApp(acme, await acme.authorize(server));
    await finish(code, 'the verifier of some other app on this phone').expect(401);
    await finish((await acme.authorize(server)).state).expect(401);
    await rival.deliver(server, await acme.authorize(server)).expect(401);
  });

  test.each([
    ['a token with another nonce', { nonce: 'replayed' }, {}, 'failed'],
    ['a code that the provider refuses', {}, { code: 'made-up' }, 'failed'],
    ['backing out', {}, { code: undefined, error: 'user_cancelled_authorize' }, 'cancelled'],
  ])('%s leads back to the app with an error', async (_name, claims, change, error) => {
    const answer = await acme.authorize(server, claims);
    expect(await returnToApp(acme, { ...answer, ...change })).toEqual({ error });
    expect(server.logs()).not.toContain(acme.setting.clientSecret);
  });

  test('a return address that is not ours is a bad field', async () => {
    const flow = { provider: 'acme', returnUrl: 'https://example.com/', challenge: 'a'.repeat(64) };
    const { body } = await clientFor(server).post('/auth/social/start', flow).expect(400);
    expect(Object.keys(body.fields)).toEqual(['returnUrl']);
  });
});

test('an unknown provider is a bad field', async () => {
  const { body } = await signIn('other', await acme.idToken()).expect(400);
  expect(body.fields).toHaveProperty('provider');
});

test('a provider that is down is reported as that', async () => {
  const idToken = await closing.idToken();
  await closing.stop();
  const { body } = await signIn('closing', idToken).expect(503);
  expect(body.message).toContain('closing ID is not answering');
});
