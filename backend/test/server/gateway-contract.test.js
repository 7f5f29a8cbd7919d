// The example module of docs/gateway.md, against a provider as strict as real ones are.
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describeFault } from '../../src/payments/gateway-fault';
import { publishListing, makeHost, signUp, supportClient } from '../support/actors';
import { Deal, dealIn, notificationTypes, skipHours } from '../support/bookings';
import { runSupport } from '../support/cli';
import { bodyOf, clientFor } from '../support/client';
import { queuedAs, saveCard } from '../support/money';
import { PROVIDER_KEY, startStrictProvider } from '../support/strict-provider';
import { auditedServer, refusalOf } from '../support/suite';

const PUBLIC_URL = 'https://storage.example';
const folder = mkdtempSync(path.join(tmpdir(), 'storage-gateway-'));
const env = {
  PAYMENT_GATEWAY: path.join(folder, 'gateway.mjs'),
  PROVIDER_KEY,
  PUBLIC_URL,
  CORS_ORIGINS: 'https://app.example',
};
let provider;

beforeAll(async () => {
  const manual = readFileSync(path.join(__dirname, '../../../docs/gateway.md'), 'utf8');
  writeFileSync(env.PAYMENT_GATEWAY, manual.match(/```js\n([^]*?)```/)[1]);
  provider = await startStrictProvider();
  env.PROVIDER_URL = provider.url;
});
const server = auditedServer({ env });
afterEach(() => (provider.outage = null));
afterAll(() => {
  provider.stop();
  rmSync(folder, { recursive: true });
});

const support = () => supportClient(server());
// The command line would look for the server at PUBLIC_URL.
const runOrders = (...args) =>
  runSupport(
    { url: server().url, env: { SUPPORT_TOKEN: server().supportToken } },
    'orders',
    ...args,
  );
const unknownOrders = async () => (await bodyOf(support().get('/support/orders'))).items;
const settle = ({ key }, finding) =>
  support().post(`/support/orders/${key}/settle`, { agent: 'Sam', ...finding });

async function acceptedDuring(outage, options) {
  const deal = await dealIn(server(), 'requested', options);
  provider.outage = outage;
  await deal.act('host', 'accept');
  return deal;
}

async function recoverADayLater() {
  await skipHours(server(), 24);
  provider.replies.clear();
  provider.outage = null;
  await skipHours(server(), 2);
}

test("the provider's page returns over HTTPS, and only ever to our own app", async () => {
  const user = await signUp(server());
  const start = (returnUrl) => user.get('/payment-setup').query({ kind: 'card', returnUrl });
  const nobody = clientFor(server());
  for (const ours of [
    `${PUBLIC_URL}/`,
    'https://app.example/',
    'storagemarketplace://',
    'exp://127.0.0.1:8081',
  ]) {
    const { url } = await bodyOf(start(ours));
    await nobody
      .get(url.replace(PUBLIC_URL, ''))
      .expect(302)
      .expect('Location', `${ours}?token=tok%2F1`);
  }
  const lookAlikes = [`${PUBLIC_URL}.other.example`, `${PUBLIC_URL}@other.example`];
  for (const foreign of [...lookAlikes, 'http://storage.example', 'otherapp://', '/done']) {
    expect(await refusalOf(start(foreign))).toEqual([400, { returnUrl: 'not_ours' }]);
    const app = Buffer.from(foreign).toString('base64url');
    await nobody.get(`/payment-setup/return/${app}?token=1`).expect(404);
  }
});

test('a payout names its charge, and a refund goes back to it', async () => {
  const [active, cancelled] = [
    await dealIn(server(), 'active'),
    await dealIn(server(), 'accepted'),
  ];
  await cancelled.act('tenant', 'cancel');
  expect(provider.ledger(active)).toEqual(['/charges 3000', '/payouts 2550']);
  expect(provider.ledger(cancelled)).toEqual(['/charges 3000', '/refunds 3000']);
});

test('a refund that is refused stays owed, and is tried after 3 days and then 6', async () => {
  const deal = await dealIn(server(), 'accepted');
  provider.hasBalance = false;
  const { nextStep } = await deal.act('tenant', 'cancel');
  await skipHours(server(), 9 * 24 - 1);
  provider.hasBalance = true;
  expect(nextStep.message).toContain('The refund of €30.00 failed');
  expect(await queuedAs(deal)).toEqual(['transfer_failed']);
  const { sums } = await bodyOf(deal.tenant.get('/me/deletion'));
  expect(sums).toMatchObject([{ kind: 'refund', amount: 3000 }]);
  const { text: statement } = await deal.host.get(deal.path('documents/statement'));
  expect(statement).toContain('Refund due');
  expect(statement).not.toContain('€25.50');
  await skipHours(server(), 1);
  expect((await notificationTypes(deal.tenant, deal.id)).slice(1)).toEqual([
    'refund_delayed',
    'refund_delayed',
    'payment_refunded',
  ]);
});

test.each([
  ['needs_3ds', 'authentication_required'],
  ['expired', 'card_expired'],
  ['stolen', null],
  ['detached', null],
])('the card "%s" fails at once with the reason %s, and holds no area', async (card, reason) => {
  const deal = await acceptedDuring(null, { card });
  expect((await deal.get()).payments).toMatchObject([{ status: 'failed', failureReason: reason }]);
  expect(await deal.freeArea()).toBe(10);
  await saveCard(deal, 'confirmed');
  expect((await deal.act('tenant', 'pay')).state).toBe('accepted');
});

test('what could never be paid is refused on entry', async () => {
  const host = await makeHost(server());
  const listing = await publishListing(host, { pricePerM2Month: 40 });
  const edit = (changes) => refusalOf(host.patch(`/listings/${listing.id}`, changes));
  const unpayable = [400, { currency: 'currency_not_payable' }];
  expect(await refusalOf(host.post('/listings', { currency: 'JPY' }))).toEqual(unpayable);
  expect(await edit({ currency: 'JPY' })).toEqual(unpayable);
  expect(await edit({ pricePerM2Month: 4 })).toEqual([400, { pricePerM2Month: 'below_minimum' }]);

  const deal = await Deal.open(server(), { host, listing });
  const tooSmall = [400, { areaM2: 'below_minimum' }];
  const request = await deal.requestBody({ areaM2: 1 });
  expect(await refusalOf(deal.tenant.post('/bookings', request))).toEqual(tooSmall);
  await deal.reach('active');
  expect(await refusalOf(host.post(deal.path('proposals'), { areaM2: 1 }))).toEqual(tooSmall);
  expect((await bodyOf(host.get('/config'))).paymentLimits.currencies).toEqual(['EUR', 'GBP']);
});

test('an order whose answer was lost is sent again while its key is remembered', async () => {
  const deal = await acceptedDuring('after');
  await skipHours(server(), 0.9);
  expect(await queuedAs(deal)).toEqual([]);
  provider.outage = null;
  await skipHours(server(), 1);
  expect((await deal.get()).state).toBe('accepted');
  expect(provider.ledger(deal)).toEqual(['/charges 3000']);

  expect(server().logs()).toContain('"message":"Too busy to serve Bearer … for …","status":503');
  expect(server().logs()).not.toContain(PROVIDER_KEY);
});

test('a charge that never arrived is not sent once its tenant is deleted', async () => {
  const deal = await acceptedDuring('before');
  await deal.act('tenant', 'cancel');
  await bodyOf(deal.tenant.delete('/me'));
  await skipHours(server(), 0.01);
  provider.outage = null;
  await skipHours(server(), 1);
  const [order] = await unknownOrders();
  await bodyOf(settle(order, { outcome: 'failed' }));
  expect([provider.ledger(deal), await queuedAs(deal)]).toEqual([[], []]);
});

test("a decline of the tenant's own try notifies them only if it comes late", async () => {
  const deal = await acceptedDuring(null, { card: 'expired' });
  await deal.act('tenant', 'pay');
  provider.outage = 'after';
  expect((await deal.act('tenant', 'pay')).payments[0].status).toBe('pending');
  expect(await notificationTypes(deal.tenant, deal.id)).toEqual(['payment_failed']);
  provider.outage = null;
  await skipHours(server(), 0.1);
  expect(await notificationTypes(deal.tenant, deal.id)).toEqual([
    'payment_failed',
    'payment_failed',
  ]);
});

test('an order whose key is forgotten is not sent again, and support settles it', async () => {
  const deal = await acceptedDuring('after');
  await recoverADayLater();
  expect(await queuedAs(deal)).toEqual(['order_unknown']);
  expect((await deal.get()).nextStep.contactSupport).toBe(true);

  const [order] = await unknownOrders();
  expect(await refusalOf(settle(order, { outcome: 'succeeded' }))).toEqual([
    400,
    { ref: 'required' },
  ]);
  expect((await runOrders('list')).output).toMatch(new RegExp(`${order.key} +charge +€30.00`));
  const finding = ['succeeded', '--ref', provider.books.at(-1).id, '--agent', 'Sam'];
  expect(await runOrders('settle', order.key, ...finding)).toMatchObject({
    code: 0,
  });
  expect(await refusalOf(settle(order, { outcome: 'failed' }))).toEqual([409, 'already_answered']);
  await deal.check('in');
  expect(provider.ledger(deal)).toEqual(['/charges 3000', '/payouts 2550']);
  expect(await queuedAs(deal)).toEqual([]);
});

test.each([
  ['not_received', 'paid', ['/charges 3000'], 7.5],
  ['failed', 'failed', [], 10],
])('an old order that support finds %s ends as %s', async (outcome, status, ledger, freeArea) => {
  const deal = await acceptedDuring('before');
  await recoverADayLater();
  const [order] = await unknownOrders();
  const send = () => bodyOf(settle(order, { outcome }).set('Idempotency-Key', outcome));
  expect([await send(), await send()]).toMatchObject([{ status }, { status }]);
  expect([provider.ledger(deal), await deal.freeArea()]).toEqual([ledger, freeArea]);
});

test.each([
  [new Error('Card 4242 4242 4242 4242 of tok is bad'), { message: 'Card … … … … of … is bad' }],
  [new TypeError('fetch failed', { cause: { code: 'ECONNRESET' } }), { code: 'ECONNRESET' }],
  [
    { code: 'sk_live_51Hx', statusCode: 429 },
    { code: undefined, status: 429 },
  ],
  ['No route to https://ana:secret@pay.example', { message: 'No route to …' }],
  [undefined, { message: 'undefined' }],
])('what is logged of the error %j has no secret', (thrown, logged) => {
  expect(describeFault(thrown, { token: 'tok' })).toMatchObject(logged);
});
