import { signUp, supportClient, uploadPhoto } from '../support/actors';
import { dealIn, decideClaim, notificationTypes, skipDays, skipHours } from '../support/bookings';
import { supportDesk, uploadReceipt } from '../support/claims';
import { bodyOf } from '../support/client';
import { auditedServer, refusalOf } from '../support/suite';

const server = auditedServer();
const remainingOf = async (deal) => (await deal.get()).coverage.remaining;
const desk = (claim) => supportDesk(server(), claim);
const decide = (claim, body) => desk(claim).decide(body);

async function queuedAs(claim) {
  const { items } = await bodyOf(supportClient(server()).get('/support/queue?limit=100'));
  return items.filter(({ id }) => id === claim.id).map(({ kind }) => kind);
}

async function claimed(state = 'active', claim = {}) {
  const deal = await dealIn(server(), state);
  return { deal, claim: await deal.claim(claim) };
}

test('€6,200 declared, €3,800 claimed and €3,000 approved leaves €2,000', async () => {
  const { deal, claim } = await claimed();
  expect((await deal.get()).coverage).toEqual({
    status: 'in_force',
    cap: 500_000,
    limit: 500_000,
    reserved: 380_000,
    approved: 0,
    remaining: 120_000,
    uninsured: 120_000,
    claimDeadline: null,
    periods: [{ from: claim.incidentDate, limit: 500_000 }],
  });
  const { body } = await deal.tenant.post(
    deal.path('claims'),
    await deal.claimBody({ amount: 120_001 }),
  );
  expect(body.fields.amount.message).toBe('You can claim up to €1,200.00');
  const ledger = await deal.ledger();

  await decideClaim(server(), claim.id, {
    status: 'approved',
    approvedAmount: 300_000,
    reason: 'Wear',
  });
  expect(await remainingOf(deal)).toBe(200_000);
  expect(await bodyOf(deal.tenant.get(`/claims/${claim.id}`))).toMatchObject({
    amount: 380_000,
    approvedAmount: 300_000,
    reason: 'Wear',
    timeline: [
      { type: 'filed' },
      { type: 'reviewing' },
      { type: 'approved', label: 'Partly approved' },
    ],
  });
  expect((await notificationTypes(deal.tenant, deal.id)).slice(-3)).toEqual([
    'claim_filed',
    'claim_reviewing',
    'claim_partly_approved',
  ]);
  expect(await deal.ledger()).toEqual(ledger);
});

test('support reviews before deciding, and gives reasons', async () => {
  const { deal, claim } = await claimed();
  expect(await refusalOf(decide(claim, { status: 'approved' }))).toEqual([409, 'wrong_state']);
  await bodyOf(decide(claim, { status: 'reviewing' }));
  for (const unexplained of [
    { status: 'rejected' },
    { status: 'approved', approvedAmount: 379_999 },
  ]) {
    expect(await refusalOf(decide(claim, unexplained))).toEqual([400, { reason: 'required' }]);
  }
  expect(await refusalOf(decide(claim, { status: 'approved', approvedAmount: 380_001 }))).toEqual([
    400,
    { approvedAmount: 'above_claim' },
  ]);
  await bodyOf(decide(claim, { status: 'rejected', reason: 'No damage shows' }));
  expect(await remainingOf(deal)).toBe(500_000);
  await decide(claim, { status: 'rejected', reason: 'No damage shows' }).expect(409);
  await decide(claim, { status: 'reviewing' }).expect(409);
  await decide(claim, { status: 'approved' }).expect(400);
  await desk(claim).ask('Anything more?').expect(409);
  await desk(claim).pay(1).expect(409);
  await deal.tenant.post(`/claims/${claim.id}/evidence`, { note: 'But wait' }).expect(409);
});

test('the tenant adds evidence once per key, and may withdraw', async () => {
  const { deal, claim } = await claimed();
  const post = (action, body) => deal.tenant.post(`/claims/${claim.id}/${action}`, body);
  expect(await refusalOf(post('evidence', { note: ' ' }))).toEqual([400, { note: 'required' }]);
  const evidence = { note: 'The receipt', photoUrls: [await uploadPhoto(deal.tenant)] };
  const send = (key) => bodyOf(post('evidence', evidence).set('Idempotency-Key', key));
  await send('first');
  expect(await send('first')).toMatchObject({
    photoUrls: claim.photoUrls,
    timeline: [{ type: 'filed' }, evidence],
  });
  expect((await send('second')).timeline).toHaveLength(3);
  expect(await bodyOf(post('withdraw'))).toMatchObject({
    status: 'rejected',
    withdrawnAt: expect.any(String),
  });
  await post('withdraw').expect(409);
  await post('appeal', { note: 'On second thoughts' }).expect(409);
  await decide(claim, { status: 'approved', reason: 'Anyway' }).expect(409);
  expect(await remainingOf(deal)).toBe(500_000);
});

test('the host sees that a claim exists, but not what it says', async () => {
  const { deal, claim } = await claimed('active', { cause: 'theft', policeReference: 'SECRET-1' });
  await bodyOf(deal.tenant.post(`/claims/${claim.id}/evidence`, { note: 'SECRET-2' }));
  await deal.host.post(`/claims/${claim.id}/withdraw`).expect(403);
  await bodyOf(desk(claim).ask('SECRET-3'));
  await decideClaim(server(), claim.id, { status: 'rejected', reason: 'SECRET-4' });
  const documentUrls = [await uploadReceipt(deal.tenant, 'SECRET-5.pdf')];
  await bodyOf(deal.tenant.post(`/claims/${claim.id}/appeal`, { note: 'SECRET-6', documentUrls }));
  const detail = await bodyOf(deal.host.get(`/claims/${claim.id}`));
  const list = await bodyOf(deal.host.get(`/claims?bookingId=${deal.id}`));
  expect([detail.status, list.items[0].id]).toEqual(['rejected', claim.id]);
  expect(JSON.stringify([detail, list])).not.toMatch(/SECRET|roof|theft|media|appeal|question/i);
  expect(await notificationTypes(deal.host, deal.id)).toContain('claim_filed');
  await (await signUp(server())).get(`/claims/${claim.id}`).expect(404);
  await bodyOf(desk(claim).decide({ status: 'rejected', reason: 'Upheld' }));
  expect(await bodyOf(deal.host.get(`/claims/${claim.id}`))).toEqual(detail);
});

test('a claim keeps its items as they were, and support sees their later edits', async () => {
  const deal = await dealIn(server(), 'active');
  const [{ id }] = (await deal.get()).checkEvents[0].items;
  await deal.addItem({ id, value: 400_000 });
  const later = await deal.addItem({ name: 'Lamp' });
  const claim = await deal.claim({ itemIds: [id, later.id] });
  await deal.addItem({ id: later.id, name: 'Watch' });
  expect(await bodyOf(supportClient(server()).get(`/support/claims/${claim.id}`))).toMatchObject({
    items: [
      { id, value: 80_000 },
      { name: 'Lamp', addedAfterCheckIn: true },
    ],
    checkInInventory: [{ id, value: 80_000 }],
    currentInventory: [{ id, value: 400_000 }, { name: 'Watch' }],
  });
});

test('deleting an account withdraws its undecided claims and cancels its requests', async () => {
  const { deal, claim } = await claimed('ended');
  const request = await dealIn(server(), 'requested', { tenant: deal.tenant });
  await bodyOf(deal.tenant.delete('/me'));
  await skipHours(server(), 0);
  expect((await bodyOf(deal.host.get(`/claims/${claim.id}`))).withdrawnAt).not.toBeNull();
  expect((await deal.get('host')).coverage.reserved).toBe(0);
  expect((await request.get('host')).state).toBe('cancelled');
});

test('a question waits for the tenant, and for support again once answered or ignored', async () => {
  const { deal, claim } = await claimed();
  const question = 'Have you a receipt?';
  expect(await bodyOf(desk(claim).ask(question))).toMatchObject({
    status: 'open',
    question,
    nextStep: { actor: 'tenant' },
  });
  expect((await notificationTypes(deal.tenant, deal.id)).at(-1)).toBe('claim_question');
  expect(await queuedAs(claim)).toEqual([]);

  const documentUrls = [await uploadReceipt(deal.tenant)];
  const answered = await bodyOf(deal.tenant.post(`/claims/${claim.id}/evidence`, { documentUrls }));
  expect(answered).toMatchObject({ question: null, nextStep: { actor: 'support' } });
  expect(await queuedAs(claim)).toEqual(['claim_to_decide']);

  await bodyOf(desk(claim).ask('And a photo?'));
  await skipDays(server(), 14);
  expect(await queuedAs(claim)).toEqual(['claim_to_decide']);
});

test('the one appeal holds no coverage, so its answer must fit what is left', async () => {
  const { deal, claim } = await claimed();
  const appeal = (body) => deal.tenant.post(`/claims/${claim.id}/appeal`, body);
  const note = 'The photos show it';
  expect(await refusalOf(appeal({ note }))).toEqual([409, 'not_appealable']);
  await decideClaim(server(), claim.id, { status: 'rejected', reason: 'No damage shows' });
  expect(await refusalOf(appeal({}))).toEqual([400, { note: 'required' }]);
  expect(await bodyOf(appeal({ note }))).toMatchObject({ status: 'rejected', underAppeal: true });
  expect([await remainingOf(deal), await queuedAs(claim)]).toEqual([500_000, ['claim_to_decide']]);

  await deal.claim({ amount: 400_000 });
  const answer = { status: 'approved', reason: 'They do' };
  expect(await refusalOf(decide(claim, answer))).toEqual([
    400,
    { approvedAmount: 'above_coverage' },
  ]);
  const { timeline } = await bodyOf(decide(claim, { ...answer, approvedAmount: 100_000 }));
  expect(timeline.slice(2).map(({ label, note }) => [label, note])).toEqual([
    ['Rejected', 'No damage shows'],
    ['Appealed', note],
    ['Appeal answered: partly approved', 'They do'],
  ]);
  expect([await remainingOf(deal), await queuedAs(claim)]).toEqual([0, ['claim_to_pay']]);
  expect(await refusalOf(appeal({ note }))).toEqual([409, 'already_appealed']);
});

test('101 typed for 1,010 is corrected, and payments stay within the approval', async () => {
  const { deal, claim } = await claimed('active', { amount: 101_000 });
  const approval = (approvedAmount) => ({ status: 'approved', approvedAmount, reason: 'A slip' });
  await decideClaim(server(), claim.id, approval(10_100));
  const payFirst = () => bodyOf(desk(claim).pay(10_100).set('Idempotency-Key', claim.id));
  await payFirst();
  expect(await payFirst()).toMatchObject({ paidAmount: 10_100, owedAmount: 0 });
  expect(await refusalOf(decide(claim, approval(10_099)))).toEqual([
    400,
    { approvedAmount: 'below_paid' },
  ]);

  await bodyOf(decide(claim, approval(101_000)));
  expect(await refusalOf(desk(claim).pay(90_901))).toEqual([400, { amount: 'above_owed' }]);
  await bodyOf(desk(claim).pay(90_900, 'SEPA-2'));
  const { timeline, ...paid } = await bodyOf(deal.tenant.get(`/claims/${claim.id}`));
  expect(paid).toMatchObject({ paidAmount: 101_000, owedAmount: 0, nextStep: { actor: null } });
  expect(timeline.slice(2)).toMatchObject([
    { label: 'Partly approved', amount: 10_100 },
    { label: 'Payment made', amount: 10_100, reference: 'SEPA-1' },
    { label: 'Corrected: approved', amount: 101_000 },
    { label: 'Payment made', amount: 90_900, reference: 'SEPA-2' },
  ]);
  expect([await remainingOf(deal), await queuedAs(claim)]).toEqual([399_000, []]);
});

test('deleting an account withdraws an appeal, and erases all but approved claims', async () => {
  const { deal, claim: approved } = await claimed('ended', { amount: 100 });
  const documentUrls = [await uploadReceipt(deal.tenant, 'SECRET.pdf')];
  const lines = [{ name: 'SECRET', quantity: 1, loss: 'lost', amount: 200 }];
  const appealed = await deal.claim({
    amount: 200,
    lines,
    documentUrls,
    policeReference: 'SECRET',
  });
  await decideClaim(server(), approved.id, { status: 'approved' });
  await decideClaim(server(), appealed.id, { status: 'rejected', reason: 'SECRET' });
  await bodyOf(deal.tenant.post(`/claims/${appealed.id}/appeal`, { note: 'SECRET', documentUrls }));
  await bodyOf(deal.tenant.delete('/me'));

  const erased = await desk(appealed).get();
  expect(JSON.stringify(erased)).not.toMatch(/SECRET|roof/);
  expect([erased.underAppeal, erased.timeline.at(-1).type]).toEqual([false, 'appeal_withdrawn']);
  await decide(appealed, { status: 'approved', reason: 'Anyway' }).expect(409);
  const support = supportClient(server());
  for (const url of [...appealed.photoUrls, ...documentUrls]) await support.get(url).expect(404);
  await support.get(approved.photoUrls[0]).expect(200);
  expect(await desk(approved).get()).toMatchObject({
    description: approved.description,
    tenant: { displayName: 'Tess', email: deal.tenant.user.email, isDeleted: true },
  });

  await bodyOf(decide(approved, { status: 'rejected', reason: 'SECRET' }));
  expect(JSON.stringify(await desk(approved).get())).not.toMatch(/SECRET|roof/);
});
