import { signUp } from '../support/actors';
import { bodyOf, clientFor } from '../support/client';
import { startOidcProvider } from '../support/oidc';
import { startServer } from '../support/server';

let server, acme, rival, closing;

beforeAll(async () => {
  [acme, rival, closing] = await Promise.all(['acme', 'rival', 'closing'].map(startOidcProvider));
  const OIDC_PROVIDERS = JSON.stringify([acme.setting, rival.setting, closing.setting]);
  server = await startServer({ env: { OIDC_PROVIDERS } });
});
afterAll(() => Promise.all([server, acme, rival, closing].map((each) => each.stop())));

const signIn = (provider, idToken) => clientFor(server).post('/auth/social', { provider, idToken });
const userIdAt = async (provider, claims) =>
  (await bodyOf(signIn(provider.setting.id, await provider.idToken(claims)))).user.id;

test('the app learns of the providers, and its page may call them', async () => {
  const { body, headers } = await clientFor(server).get('/config').expect(200);
  expect(body).toEqual({
    sandbox: true,
    hasTestGateway: true,
    socialProviders: [acme.setting, rival.setting, closing.setting],
    supportEmail: null,
    hasMailServer: false,
    usesNominatim: false,
    operator: { name: null, termsUrl: null, privacyUrl: null, policyUrl: null },
    demo: null,
  });
  expect(headers['content-security-policy']).toContain(acme.setting.issuer);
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
