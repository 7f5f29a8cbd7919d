import { randomUUID } from 'node:crypto';
import { PASSWORD } from '../../support/actors';
import { newestLink, resetTokenOf } from '../../support/mail';
import { VERIFIER } from '../../support/oidc';

/** For routes that would change the world's own people for good. */
export async function withNewPeople(world, body) {
  const [as, stranger, otherParty] = await Promise.all([1, 2, 3].map(() => world.newUser()));
  return { as, stranger, otherParty, body };
}

const withResetToken = (place, fields) => async (world) => ({
  as: world.tenant,
  [place]: { token: await resetTokenOf(await world.newUser()), ...fields },
});

const withProviderAnswer =
  (place) =>
  async ({ tenant, oidc, server }) => ({
    as: tenant,
    params: { provider: oidc.setting.id },
    [place]: await oidc.authorize(server),
  });

// prettier-ignore
export const ACCOUNT_SAMPLES = {
  'POST /auth/password-reset': ({ tenant }) => ({ as: tenant, body: { email: tenant.user.email } }),
  'POST /auth/password-reset/confirm': withResetToken('body', { password: PASSWORD }),
  'GET /password-reset': withResetToken('query'),
  'POST /password-reset': withResetToken('body', { password: PASSWORD }),
  'POST /support/users/{id}/password-reset': ({ support, tenant }) => ({ as: support, params: { id: tenant.user.id }, body: { agent: 'Sam' } }),
  'POST /me/password': (world) => withNewPeople(world, { currentPassword: PASSWORD, password: PASSWORD }),
  'POST /me/email': (world) => withNewPeople(world, { email: `${randomUUID()}@example.com`, currentPassword: PASSWORD }),
  'POST /me/email/confirmation': ({ tenant }) => ({ as: tenant }),
  'GET /email-confirmation/{token}': async (world) => {
    const { pathname } = await newestLink(world.server, (await world.newUser()).user.email);
    return { as: world.tenant, params: { token: pathname.split('/').pop() } };
  },
  'GET /sandbox/mail': ({ support, tenant }) => ({ as: support, query: { to: tenant.user.email } }),

  'POST /auth/social/start': ({ tenant, oidc }) => ({ as: tenant, body: oidc.flow }),
  'GET /auth/social/{provider}/return': withProviderAnswer('query'),
  'POST /auth/social/{provider}/return': withProviderAnswer('body'),
  'POST /auth/social/finish': async ({ tenant, oidc, server }) => {
    const { headers } = await oidc.deliver(server, await oidc.authorize(server));
    return { as: tenant, body: { code: new URL(headers.location).searchParams.get('code'), verifier: VERIFIER } };
  },
};
