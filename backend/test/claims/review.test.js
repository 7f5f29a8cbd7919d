import { signUp, supportClient, uploadPhoto } from '../support/actors';
import { dealIn, decideClaim, notificationTypes, skipHours } from '../support/bookings';
import { bodyOf } from '../support/client';
import { auditedServer, refusalOf } from '../support/suite';

const server = auditedServer();
const remainingOf = async (deal) => (await deal.get()).coverage.remaining;
const decide = ({ id }, body) =>
  supportClient(server()).patch(`/support/claims/${id}`, { agent: 'Sam', ...body });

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

test('support reviews before deciding, gives reasons, and decides once', async () => {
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
  await decide(claim, { status: 'approved' }).expect(409);
  await deal.tenant.post(`/claims/${claim.id}/evidence`, { note: 'But wait' }).expect(409);
});

test('the tenant adds evidence once per send, and may withdraw', async () => {
  const { deal, claim } = await claimed();
  const post = (action, body) => deal.tenant.post(`/claims/${claim.id}/${action}`, body);
  expect(await refusalOf(post('evidence', { note: ' ' }))).toEqual([400, { note: 'required' }]);
  const evidence = { note: 'The receipt', photoUrls: [await uploadPhoto(deal.tenant)] };
  await bodyOf(post('evidence', evidence));
  expect(await bodyOf(post('evidence', evidence))).toMatchObject({
    photoUrls: claim.photoUrls,
    timeline: [{ type: 'filed' }, evidence],
  });
  expect(await bodyOf(post('withdraw'))).toMatchObject({
    status: 'rejected',
    withdrawnAt: expect.any(String),
  });
  await post('withdraw').expect(409);
  expect(await remainingOf(deal)).toBe(500_000);
});

test('the host sees that a claim exists, but not what it says', async () => {
  const { deal, claim } = await claimed('active', { cause: 'theft', policeReference: 'SECRET-1' });
  await bodyOf(deal.tenant.post(`/claims/${claim.id}/evidence`, { note: 'SECRET-2' }));
  await deal.host.post(`/claims/${claim.id}/withdraw`).expect(403);
  await decideClaim(server(), claim.id, { status: 'rejected', reason: 'SECRET-3' });
  const detail = await bodyOf(deal.host.get(`/claims/${claim.id}`));
  const list = await bodyOf(deal.host.get(`/claims?bookingId=${deal.id}`));
  expect([detail.status, list.items[0].id]).toEqual(['rejected', claim.id]);
  expect(JSON.stringify([detail, list])).not.toMatch(/SECRET|roof|theft|media/);
  expect(await notificationTypes(deal.host, deal.id)).toContain('claim_filed');
  await (await signUp(server())).get(`/claims/${claim.id}`).expect(404);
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
