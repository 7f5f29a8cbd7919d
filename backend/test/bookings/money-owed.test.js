import { randomUUID } from 'node:crypto';
import { DAY_MS, toMs } from '@storage/rules';
import { supportClient } from '../support/actors';
import { dealIn, decideClaim, notificationTypes, skipDays, skipHours } from '../support/bookings';
import { bodyOf } from '../support/client';
import { leave, queuedAs, saveCard, writeOff } from '../support/money';
import { auditedServer, refusalOf } from '../support/suite';

const server = auditedServer();
const support = () => supportClient(server());
const statusesOf = async (deal) => (await deal.get('host')).payments.map(({ status }) => status);
const countOf = async (deal, kind) =>
  (await deal.ledger()).filter((row) => row.kind === kind).length;
const sumsOf = async (client) =>
  (await bodyOf(client.get('/me/deletion'))).sums.map(({ kind, amount }) => [kind, amount]);
const emailForSupport = async (deal, role) =>
  (await bodyOf(support().get(`/support${deal.path()}`)))[role].email;

/** Each of that many renewals has failed twice. */
async function behindBy(months) {
  const deal = await dealIn(server(), 'active');
  await saveCard(deal, 'sandbox_declined');
  await skipDays(server(), months * 31 + 3);
  return deal;
}

test('two months behind, saving a card has both charged 3 days later, also after check-out', async () => {
  const deal = await behindBy(2);
  await leave(deal);
  expect(await queuedAs(deal)).toEqual(['arrears']);
  await saveCard(deal, 'sandbox_ok');
  await skipHours(server(), 71.9);
  // A second card puts nothing off.
  await saveCard(deal, 'sandbox_lost_reply');
  expect(await statusesOf(deal)).toEqual(['paid', 'failed', 'failed']);
  await skipHours(server(), 0.1);
  expect(await deal.get()).toMatchObject({ amountDue: 0, flagged: false });
  await skipDays(server(), 10);
  expect([await countOf(deal, 'charge'), await countOf(deal, 'payout')]).toEqual([3, 3]);
  expect(await queuedAs(deal)).toEqual([]);
});

test('a bad card gets one more try, and a renewal that succeeds collects the rest', async () => {
  const deal = await behindBy(2);
  await saveCard(deal, 'sandbox_needs_confirmation');
  await skipDays(server(), 15);
  const { timeline, payments, nextStep } = await deal.get();
  const countOfEvent = (name) => timeline.filter(({ type }) => type === name).length;
  expect(['payment_failed', 'flagged'].map(countOfEvent)).toEqual([6, 2]);
  expect(payments[1]).toMatchObject({ retryAt: null, failureReason: 'authentication_required' });
  expect(nextStep.message).toContain('The bank wants this card confirmed. Pay €60.00');
  expect(JSON.stringify(await deal.get('host'))).not.toMatch(/authentication_required|bank/);

  const { items: cards } = await bodyOf(deal.tenant.get('/payment-methods'));
  for (const { id } of cards.slice(0, 2))
    await bodyOf(deal.tenant.delete(`/payment-methods/${id}`));
  await skipDays(server(), 15);
  expect(await statusesOf(deal)).toEqual(['paid', 'paid', 'paid', 'paid']);
  expect(await countOf(deal, 'charge')).toBe(4);
  await leave(deal);
});

test('a tenant has 10 failed tries a day, and can pay with an older card', async () => {
  const deal = await behindBy(2);
  await leave(deal);
  const [, good] = (await bodyOf(deal.tenant.get('/payment-methods'))).items;
  const payWith = (cardId) => deal.tenant.post(deal.path('pay'), { cardId });
  expect(await refusalOf(payWith(randomUUID()))).toEqual([400, { cardId: 'unknown_card' }]);
  for (let tries = 0; tries < 10; tries += 1) await deal.act('tenant', 'pay');
  expect(await refusalOf(payWith(good.id))).toEqual([429, 'too_many_tries']);
  await skipHours(server(), 24);
  expect(await bodyOf(payWith(good.id))).toMatchObject({ amountDue: 0, flagged: false });
});

test('the last card stays until the debt is written off, which is never tried again', async () => {
  const deal = await behindBy(2);
  await leave(deal);
  const [bad, last] = (await bodyOf(deal.tenant.get('/payment-methods'))).items;
  const remove = ({ id }) => deal.tenant.delete(`/payment-methods/${id}`);
  await remove(bad).expect(204);
  expect((await remove(last).expect(409)).body.message).toContain('You owe €60.00');

  await remove(await saveCard(deal, 'sandbox_ok')).expect(204);
  const writtenOff = { status: 'failed', writtenOffAt: expect.any(String), retryAt: null };
  const booking = await bodyOf(writeOff(deal));
  expect(booking).toMatchObject({
    amountDue: 0,
    flagged: false,
    payments: [{}, writtenOff, writtenOff],
  });
  expect(booking.timeline.at(-1)).toMatchObject({ actor: 'support', detail: { amount: 6000 } });
  expect(await notificationTypes(deal.host, deal.id)).toContain('rent_written_off');
  expect(await refusalOf(writeOff(deal))).toEqual([409, 'nothing_due']);
  await skipDays(server(), 4);
  expect([await countOf(deal, 'charge'), await queuedAs(deal)]).toEqual([1, []]);
  await remove(last).expect(204);
});

test('a failed payout shows as failed and backs off, until a new account gets all at once', async () => {
  const deal = await dealIn(server(), 'active', { payout: 'sandbox_declined' });
  const { host } = deal;
  const earnings = () => bodyOf(host.get('/earnings'));
  const { payments, checkInAt, nextStep } = await deal.get('host');
  const { nextTryAt } = payments[0].payout;
  expect((toMs(nextTryAt) - toMs(checkInAt)) / DAY_MS).toBeCloseTo(3);
  expect(nextStep).toMatchObject({ actor: 'host', contactSupport: true });
  expect((await deal.get()).payments[0].payout).toBeNull();
  expect((await bodyOf(host.get('/payouts'))).items).toMatchObject([
    { status: 'failed', tenantName: 'Tess', nextTryAt },
  ]);
  expect((await earnings()).failure).toEqual({ failureReason: 'declined', nextTryAt });

  await skipDays(server(), 80);
  const rounds = async () =>
    (await notificationTypes(host, deal.id)).filter((type) => type === 'payout_failed').length;
  // On days 0, 3, 9, 21, 45 and 75.
  expect([await rounds(), await queuedAs(deal)]).toEqual([6, ['transfer_failed']]);
  for (const token of ['sandbox_declined', 'sandbox_lost_reply']) {
    await bodyOf(host.post('/payout-account', { token }));
    await skipHours(server(), 0.01);
    expect(await rounds()).toBe(7);
  }
  expect([await countOf(deal, 'payout'), await queuedAs(deal)]).toEqual([3, []]);
  expect(await notificationTypes(host, null)).toEqual([
    'id_verified',
    'payout_account_changed',
    'payout_account_changed',
  ]);
  expect(await earnings()).toMatchObject({ totals: [{ paid: 7650, waiting: 0 }], failure: null });
  await leave(deal);
});

test('earnings have a total for each currency, and the next payouts in order', async () => {
  const euros = await dealIn(server(), 'active');
  const { host } = euros;
  await dealIn(server(), 'ended', { host, space: { currency: 'JPY', pricePerM2Month: 800 } });
  const coming = await dealIn(server(), 'accepted', { host, request: { areaM2: 1 } });
  expect(await bodyOf(host.get('/earnings'))).toMatchObject({
    totals: [
      { currency: 'EUR', paid: 2550, waiting: 0 },
      { currency: 'JPY', paid: 1700, waiting: 0 },
    ],
    next: [
      { bookingId: coming.id, tenantName: 'Tess', date: null, amount: 1020 },
      { bookingId: euros.id, date: (await euros.get()).nextCharge.date, amount: 2550 },
    ],
  });
  await leave(euros);
});

test('a deleted user is known to support alone, until each sum is settled', async () => {
  const deal = await dealIn(server(), 'active');
  const { tenant, host } = deal;
  const claim = await deal.claim();
  await decideClaim(server(), claim.id, { status: 'approved' });
  await saveCard(deal, 'sandbox_declined');
  await skipDays(server(), 34);
  await deal.claim({ amount: 100 });
  expect((await bodyOf(tenant.get('/me/deletion'))).blocker.code).toBe('bookings_running');
  await leave(deal);
  await saveCard(deal, 'sandbox_ok');
  expect(await bodyOf(tenant.get('/me/deletion'))).toMatchObject({ blocker: null, openClaims: 1 });
  expect(await sumsOf(tenant)).toEqual([
    ['claim', 380_000],
    ['rent', 3000],
  ]);
  expect(await sumsOf(host)).toEqual([['rent_share', 2550]]);

  const { timeline } = await deal.get('host');
  await bodyOf(tenant.delete('/me'));
  await skipDays(server(), 4);
  const hostsView = await deal.get('host');
  expect(hostsView).toMatchObject({ amountDue: 3000, timeline });
  expect(JSON.stringify([hostsView, await bodyOf(host.get('/payouts'))])).not.toMatch(/Tess|@/);
  await bodyOf(host.delete('/me'));
  const emails = () => Promise.all(['tenant', 'host'].map((role) => emailForSupport(deal, role)));
  expect(await emails()).toEqual([tenant.user.email, host.user.email]);
  const found = await bodyOf(support().get('/support/users').query({ email: tenant.user.email }));
  expect(found.items).toMatchObject([{ status: 'deleted', displayName: 'Tess' }]);

  await bodyOf(writeOff(deal));
  expect(await emails()).toEqual([tenant.user.email, null]);
  const payment = { agent: 'Sam', amount: 380_000, reference: 'Transfer 17' };
  await bodyOf(support().post(`/support/claims/${claim.id}/payments`, payment));
  expect(await emails()).toEqual([null, null]);
});
