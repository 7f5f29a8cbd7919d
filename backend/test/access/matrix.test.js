import { updateAsSupport } from '../support/actors';
import { bodyOf } from '../support/client';
import { makeReplyCheck } from './support/reply-check';
import { listOperations, Route } from './support/route';
import { CLAIM, EVIDENCE_NOTE, ITEM, MESSAGE, PLACE, useWorld } from './support/world';

const world = useWorld();
let findUndescribed;

beforeAll(async () => {
  findUndescribed = await makeReplyCheck(world);
});

const OK = 'ok';

/** What each caller gets. `suspended` is the rightful caller, once support has suspended them. */
const signedIn = (stranger, otherParty, suspended = OK) => ({
  nobody: 401,
  deleted: 401,
  stranger,
  otherParty,
  suspended,
});
const PUBLIC = { ...signedIn(OK, OK), nobody: OK, deleted: OK };
const SUPPORT = signedIn(401, 401, 401);
const ANY_USER = signedIn(OK, OK);
const BOTH_SIDES = signedIn(404, OK);
const OWNER = signedIn(404, 404);
const LISTINGS_HOST = signedIn(403, 403);
const ONE_SIDES_MOVE = signedIn(404, 409);
const TENANT = signedIn(404, 403);

const each = (expected, ...routes) => routes.map((route) => [route, expected]);

// prettier-ignore
const EXPECTED = Object.fromEntries([
  ...each(SUPPORT,
    'POST /support/bookings/{id}/close', 'POST /support/bookings/{id}/confirm', 'GET /support/audit',
    'POST /support/bookings/{id}/write-off', 'GET /support/orders', 'POST /support/orders/{key}/settle',
    'GET /support/queue', 'GET /support/bookings', 'GET /support/bookings/{id}',
    'GET /support/bookings/{id}/check-events/{eventId}', 'POST /support/bookings/{id}/cancel',
    'POST /support/users/{id}/password-reset', 'GET /sandbox/mail',
    'GET /support/users', 'PATCH /support/users/{id}', 'GET /support/users/{id}/document',
    'GET /support/claims', 'GET /support/claims/{id}', 'PATCH /support/claims/{id}', 'GET /support/claims/{id}/document',
    'POST /support/claims/{id}/questions', 'POST /support/claims/{id}/payments',
    'GET /support/listings', 'POST /support/listings/{id}/suspend', 'POST /sandbox/clock', 'GET /sandbox/ledger'),
  ...each(PUBLIC,
    'GET /health', 'GET /config', 'GET /payment-setup/return/{app}',
    'POST /auth/register', 'POST /auth/login', 'POST /auth/social', 'POST /auth/refresh', 'POST /auth/logout',
    'POST /auth/social/start', 'GET /auth/social/{provider}/return', 'POST /auth/social/{provider}/return', 'POST /auth/social/finish',
    'POST /auth/password-reset', 'POST /auth/password-reset/confirm', 'GET /password-reset', 'POST /password-reset', 'GET /email-confirmation/{token}',
    'GET /verification/{token}', 'POST /verification/{token}', 'POST /verification/{token}/{result}'),
  ...each(ANY_USER,
    'POST /me/password', 'POST /me/email', 'POST /me/email/confirmation',
    'GET /me', 'PATCH /me', 'DELETE /me', 'GET /users/{id}/ratings', 'POST /verification/start',
    'GET /notifications', 'GET /notifications/unread', 'POST /notifications/read', 'POST /devices', 'POST /media',
    'GET /payment-setup', 'GET /payment-methods', 'POST /payment-methods', 'POST /payout-account', 'GET /payouts',
    'GET /earnings', 'GET /me/deletion',
    'GET /geocode', 'GET /geocode/network', 'GET /listings', 'GET /listings/mine', 'GET /listings/{id}', 'POST /listings',
    'GET /bookings', 'POST /bookings/quote', 'GET /claims', 'GET /items', 'GET /items/counts', 'GET /threads', 'GET /receipts'),
  ...each(BOTH_SIDES,
    'GET /bookings/{id}', 'POST /bookings/{id}/notice', 'POST /bookings/{id}/ratings',
    'GET /bookings/{id}/check-events/{eventId}', 'POST /bookings/{id}/proposals',
    'GET /bookings/{id}/documents/statement', 'GET /bookings/{id}/documents/cover', 'GET /claims/{id}/document',
    'GET /claims/{id}', 'GET /threads/{id}', 'GET /threads/{id}/messages'),
  ...each(OWNER, 'GET /media/{name}',
    'DELETE /payment-methods/{id}', 'GET /bookings/{id}/items', 'GET /bookings/{id}/items/revision', 'PATCH /items/{id}', 'DELETE /items/{id}'),
  ...each(LISTINGS_HOST, 'PATCH /listings/{id}', 'DELETE /listings/{id}', 'POST /listings/{id}/pause'),
  ...each(ONE_SIDES_MOVE,
    'PATCH /bookings/{id}', 'POST /bookings/{id}/decline', 'POST /bookings/{id}/cancel',
    'POST /bookings/{id}/proposals/{proposalId}/decline', 'POST /bookings/{id}/proposals/{proposalId}/withdraw',
    'POST /bookings/{id}/check-in', 'POST /bookings/{id}/send-back', 'POST /bookings/{id}/check-out'),
  ...each(TENANT,
    'GET /bookings/{id}/claim-facts', 'POST /bookings/{id}/claims',
    'POST /claims/{id}/evidence', 'POST /claims/{id}/appeal', 'POST /claims/{id}/withdraw'),
  // Someone else's id in a body is a bad field.
  ['PUT /items/{id}', signedIn(400, 400)],
  // Suspension blocks these, and nothing else. The payment is a first one, and the proposal is for an area.
  ['POST /listings/{id}/publish', { ...OWNER, suspended: 403 }],
  ['POST /bookings', signedIn(OK, 403, 403)],
  ...each({ ...ONE_SIDES_MOVE, suspended: 403 },
    'POST /bookings/{id}/accept', 'POST /bookings/{id}/pay', 'POST /bookings/{id}/proposals/{proposalId}/accept'),
  ['POST /threads', signedIn(OK, 400, 403)],
]);

/** [text, who may read it]. Support may read all but password hashes. */
async function listSecrets() {
  const { tenant, host, stranger, claim } = world;
  const own = async (client) => {
    const { email } = await bodyOf(client.get('/me'));
    return [email, [client]];
  };
  return [
    ...(await Promise.all([tenant, host, stranger].map(own))),
    ...each([tenant], ITEM.category, `:${ITEM.value}`),
    ...each([tenant], ...Object.values(CLAIM), ...claim.photoUrls, EVIDENCE_NOTE),
    ...each([tenant, host], ...Object.values(PLACE).map(String), ITEM.name, claim.id, MESSAGE),
  ];
}

function findLeaks(text, client, secrets) {
  const hidden = secrets.filter(([, readers]) => ![...readers, world.support].includes(client));
  return ['$2b$', 'passwordHash', ...hidden.map(([secret]) => secret)].filter((secret) =>
    text.includes(secret),
  );
}

const gatewayRefsIn = (text) => text.match(/sandbox\w*:[\w-]+/g) ?? [];

/** A caller may see the references in their own account, and those of the charges that they paid. */
async function findForeignRefs({ text, body }, client) {
  const refs = gatewayRefsIn(text ?? '');
  if (refs.length === 0) return [];
  const me = body.user ?? (await client.get('/me')).body;
  const charges = (body.items ?? [body])
    .filter(({ tenantId }) => tenantId === me.id)
    .flatMap(({ payments = [] }) => payments.map(({ providerRef }) => providerRef));
  return refs.filter(
    (ref) => ![me.paymentCustomerId, me.payoutAccountId, ...charges].includes(ref),
  );
}

const CALLERS = {
  nobody: () => world.nobody,
  deleted: () => world.deleted,
  stranger: (sample) => sample.stranger ?? world.stranger,
  otherParty: (sample) =>
    sample.otherParty ?? (sample.as === world.host ? world.tenant : world.host),
  suspended: ({ as }) => (as === world.support ? world.tenant : as),
  rightful: ({ as }) => as,
};

test('every route has an expectation', async () => {
  expect(Object.keys(EXPECTED).sort()).toEqual(Object.keys(await listOperations(world)).sort());
});

const seenByReaders = new Set();

test.each(Object.entries(EXPECTED))('%s', async (name, expected) => {
  const route = new Route(world, name);
  const secrets = await listSecrets();
  const outcomes = {};
  for (const [caller, pick] of Object.entries(CALLERS)) {
    const sample = await route.sample();
    const client = pick(sample);
    const isSuspended = caller === 'suspended';
    if (isSuspended) await updateAsSupport(client, { status: 'suspended' });
    const reply = await route.send(client, sample);
    const { ok, status, text = '' } = reply;
    if (isSuspended && name !== 'DELETE /me') await updateAsSupport(client, { status: 'active' });

    if (ok) expect(findUndescribed(route, reply)).toEqual([]);
    const leaks = [...findLeaks(text, client, secrets), ...(await findForeignRefs(reply, client))];
    outcomes[caller] = leaks.length > 0 ? { leaks } : ok ? OK : status;
    for (const [secret] of secrets) if (text.includes(secret)) seenByReaders.add(secret);
  }
  expect(outcomes).toEqual({ ...expected, rightful: OK });
});

test('each secret did reach someone who may read it, so a leak would have shown', async () => {
  const secrets = (await listSecrets()).map(([secret]) => secret);
  expect(secrets.filter((secret) => !seenByReaders.has(secret))).toEqual([]);
});
