import { makeTenant } from '../support/actors';
import { dealIn, notificationTypes, skipDays, skipHours } from '../support/bookings';
import { bodyOf } from '../support/client';
import { startServer } from '../support/server';
import { refusalOf } from '../support/suite';
import { CHARGE, PAYOUT, REFUND, useRig } from './support/rig';

const rig = useRig();
afterEach(() => rig.expectCleanAudit());

test("a production server takes a booking to its payout through the operator's module", async () => {
  const production = {
    NODE_ENV: 'production',
    SANDBOX: 'off',
    PUBLIC_URL: 'https://storage.example.com',
    SUPPORT_EMAIL: 'support@example.com',
    JWT_SECRET: 'a secret for this test',
  };
  const server = await startServer({ env: { ...rig.provider.env, ...production } });
  try {
    const deal = await dealIn(server, 'active');
    expect(rig.provider.ledger(deal.id)).toEqual([CHARGE, PAYOUT]);
    // The module's setupUrl is not async.
    const { url } = await bodyOf(
      deal.tenant.get('/payment-setup?kind=card&returnUrl=storagemarketplace://'),
    );
    expect(url).toBe(`${rig.provider.env.PROVIDER_URL}/setup/card`);
  } finally {
    await server.stop();
  }
});

describe('while the first charge is stalled', () => {
  async function stalledAccept(when, options) {
    const deal = await rig.deal('requested', options);
    const stall = rig.provider.stall(deal.id, 'charge', when);
    const reply = deal.act('host', 'accept');
    await stall.reached;
    async function finish() {
      stall.release();
      await reply;
      await skipHours(rig.server, 1);
    }
    return { deal, finish };
  }

  test('the area is held, and a cancel frees it at once and ends in a refund', async () => {
    for (const when of ['before', 'after']) {
      const { deal, finish } = await stalledAccept(when);
      expect(await deal.freeArea()).toBe(7.5);
      const declining = deal.host.post(deal.path('decline'));
      expect(await refusalOf(declining)).toEqual([409, 'charge_under_way']);

      await deal.act('tenant', 'cancel');
      expect(await deal.freeArea()).toBe(10);
      await finish();
      expect(await deal.get()).toMatchObject({
        state: 'cancelled',
        payments: [{ status: 'refunded' }],
      });
      expect(rig.provider.ledger(deal.id)).toEqual([CHARGE, REFUND]);
    }
  });

  test('a cancel before the card is declined moves no money, then or later', async () => {
    const tenant = await makeTenant(rig.server, { card: 'sandbox_declined' });
    const { deal, finish } = await stalledAccept('after', { tenant });
    await deal.act('tenant', 'cancel');
    await finish();
    await bodyOf(tenant.post('/payment-methods', { token: 'sandbox_ok' }));
    await skipDays(rig.server, 4);
    expect(await deal.get()).toMatchObject({ state: 'cancelled', amountDue: 0 });
    expect(rig.provider.ledger(deal.id)).toEqual([]);
  });
});

test('while the gateway is down nothing counts as failed, and afterwards all is done once', async () => {
  const renewing = await rig.deal('active');
  await skipDays(rig.server, 27);
  const accepting = await rig.deal('requested');
  const [cancelling, checkingIn] = await rig.deals(2, 'accepted');

  rig.provider.failWith = 503;
  const savingCard = rig.tenant.post('/payment-methods', { token: 'sandbox_ok' });
  expect(await refusalOf(savingCard)).toEqual([503, 'gateway_silent']);
  await accepting.act('host', 'accept');
  await cancelling.act('tenant', 'cancel');
  await checkingIn.check('in');
  await rig.jumpHoursAndWait(5 * 24);
  await skipHours(rig.server, 6);
  await renewing.claim();
  const waiting = [await accepting.get(), await renewing.get()];
  rig.provider.failWith = null;
  expect(waiting).toMatchObject([
    { state: 'requested', payments: [{ status: 'pending' }] },
    { state: 'active', payments: [{ status: 'paid' }, { status: 'pending' }] },
  ]);

  await skipHours(rig.server, 2);
  expect((await accepting.get()).state).toBe('accepted');
  const deals = [accepting, cancelling, checkingIn, renewing];
  expect(deals.map(({ id }) => rig.provider.ledger(id))).toEqual([
    [CHARGE],
    [CHARGE, REFUND],
    [CHARGE, PAYOUT],
    [CHARGE, PAYOUT, CHARGE, PAYOUT],
  ]);
  expect(await notificationTypes(rig.tenant, renewing.id)).not.toContain('payment_failed');
});

test('an answer that is no clear yes or no is looked up, not believed', async () => {
  for (const reply of [null, { status: 'paid' }, { succeeded: 'no' }, { succeeded: true }]) {
    const deal = await rig.deal('requested');
    rig.provider.garble(deal.id, reply);
    expect((await deal.act('host', 'accept')).state).toBe('accepted');
    await deal.act('tenant', 'cancel');
    expect(rig.provider.ledger(deal.id)).toEqual([CHARGE, REFUND]);
  }
});

test('a gateway that hangs costs one wait, however many orders there are', async () => {
  const tenant = await makeTenant(rig.server);
  const deal = await rig.deal('active', { tenant });
  await bodyOf(tenant.post('/payment-methods', { token: 'sandbox_declined' }));
  await skipDays(rig.server, 97);
  await bodyOf(tenant.post('/payment-methods', { token: 'sandbox_ok' }));

  const stall = rig.provider.stall(deal.id, 'charge', 'after');
  const { payments } = await deal.act('tenant', 'pay');
  stall.release();
  expect(stall.arrivals.slice(0, 3)).toEqual(['order', 'order', 'order']);
  expect(payments.map(({ status }) => status)).toEqual(['paid', 'pending', 'pending', 'pending']);

  await skipHours(rig.server, 1);
  expect(await deal.get()).toMatchObject({ amountDue: 0, flagged: false });
  expect(rig.provider.ledger(deal.id).filter((entry) => entry === CHARGE)).toHaveLength(4);
});
