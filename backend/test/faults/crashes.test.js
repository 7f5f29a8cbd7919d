// Each kind of change is stalled at every one of its steps at once, one booking a step.
// Then the server gets kill -9, and a new one has to finish the work.
import { supportClient, uploadPhoto } from '../support/actors';
import { skipHours } from '../support/bookings';
import { bodyOf } from '../support/client';
import { CHARGE, PAYOUT, REFUND, useRig } from './support/rig';
import { allowStalledSaves, stallSave } from './support/stalled-save';

const rig = useRig({ ownProcess: true });
beforeAll(() => allowStalledSaves(rig));

const MONEY_STEPS = {
  'while the order is being saved': (id) => stallSave(rig, 'Transfer', id),
  'before the gateway gets the order': (id, kind) => rig.provider.stall(id, kind, 'before'),
  'after the money has moved': (id, kind) => rig.provider.stall(id, kind, 'after'),
  'while the answer is being saved': (id) => stallSave(rig, 'TransferResult', id),
};
const [UNSAVED_STEP] = Object.keys(MONEY_STEPS);

const post = (role, action) => (deal) => deal[role].post(deal.path(action));

// The renewal comes first: its jump in time would renew the later bookings too.
const MONEY_CHANGES = [
  {
    name: 'a renewal',
    kind: 'charge',
    from: 'active',
    state: 'active',
    ledger: [CHARGE, PAYOUT, CHARGE, PAYOUT],
    freeArea: 7.5,
  },
  {
    name: 'a first charge',
    kind: 'charge',
    from: 'requested',
    act: post('host', 'accept'),
    state: 'accepted',
    ledger: [CHARGE],
    freeArea: 7.5,
  },
  {
    name: 'a refund',
    kind: 'refund',
    from: 'accepted',
    act: post('tenant', 'cancel'),
    state: 'cancelled',
    ledger: [CHARGE, REFUND],
    freeArea: 10,
  },
  {
    name: 'a payout',
    kind: 'payout',
    from: 'accepted',
    prepare: (deal) => deal.submit('in'),
    act: async (deal) =>
      post('host', 'check-in')(deal).send({ photoUrls: [await uploadPhoto(deal.host)] }),
    state: 'active',
    ledger: [CHARGE, PAYOUT],
    freeArea: 7.5,
  },
];

const neverAnswered = (request) => request.catch(() => {});

describe.each(MONEY_CHANGES)('kill -9 during $name', ({ kind, from, prepare, act, ...end }) => {
  const deals = {};

  beforeAll(async () => {
    const stalls = [];
    for (const [step, stall] of Object.entries(MONEY_STEPS)) {
      deals[step] = await rig.deal(from);
      await prepare?.(deals[step]);
      stalls.push(await stall(deals[step].id, kind));
    }
    if (act) Object.values(deals).forEach((deal) => neverAnswered(act(deal)));
    else await rig.jumpHours(32 * 24);
    await Promise.all(stalls.map(({ reached }) => reached));

    await rig.server.kill('SIGKILL');
    await Promise.all(stalls.map((stall) => stall.drop()));
    await rig.server.start();
    await skipHours(rig.server, 1);
  });

  test.each(Object.keys(MONEY_STEPS))('%s', async (step) => {
    const deal = deals[step];
    // The user got no reply, and so tries again.
    if (act) expect((await act(deal)).status).toBe(step === UNSAVED_STEP ? 200 : 409);

    const { state, payments } = await deal.get();
    expect(state).toBe(end.state);
    expect(payments.at(-1).status).toBe(kind === 'refund' ? 'refunded' : 'paid');
    expect(rig.provider.ledger(deal.id)).toEqual(end.ledger);
    expect(rig.provider.resent(deal.id)).toEqual([]);
    expect(await deal.freeArea()).toBe(end.freeArea);
  });

  test('the audit is clean', () => rig.expectCleanAudit());
});

describe('kill -9 during a claim', () => {
  const CASES = [
    ['the save is rolled back', 'drop', 0],
    ['the save lands but is never answered', 'release', 1],
    ['it was answered', undefined, 1],
  ];
  const filings = {};
  const decisions = {};

  const file = ({ deal, body }) =>
    deal.tenant.post(deal.path('claims'), body).set('Idempotency-Key', deal.id);
  const move = ({ claim }, body) =>
    supportClient(rig.server).patch(`/support/claims/${claim.id}`, { agent: 'Sam', ...body });
  const approve = (decision) =>
    move(decision, { status: 'approved', approvedAmount: 300_000, reason: 'Wear and tear' });
  const claimsOf = async ({ deal }) =>
    (await bodyOf(deal.tenant.get('/claims').query({ bookingId: deal.id }))).items;

  beforeAll(async () => {
    const endings = [];
    async function interrupt({ deal }, request, ending) {
      if (!ending) return bodyOf(request);
      const stall = await stallSave(rig, 'Claim', deal.id);
      neverAnswered(request);
      await stall.reached;
      endings.push(stall[ending]);
    }
    for (const [name, ending] of CASES) {
      const [unclaimed, claimed] = await rig.deals(2, 'active');
      filings[name] = { deal: unclaimed, body: await unclaimed.claimBody() };
      decisions[name] = { deal: claimed, claim: await claimed.claim() };
      await bodyOf(move(decisions[name], { status: 'reviewing' }));
      await interrupt(decisions[name], approve(decisions[name]), ending);
      await interrupt(filings[name], file(filings[name]), ending);
    }
    await rig.server.kill('SIGKILL');
    await Promise.all(endings.map((end) => end()));
    await rig.server.start();
  });

  test.each(CASES)('filing, where %s', async (name, _ending, saved) => {
    const filing = filings[name];
    expect(await claimsOf(filing)).toHaveLength(saved);
    expect((await filing.deal.get()).coverage.reserved).toBe(saved * 380_000);

    const { id, timeline } = await bodyOf(file(filing));
    expect(timeline).toMatchObject([{ type: 'filed' }]);
    expect(await claimsOf(filing)).toMatchObject([{ id }]);
    expect((await filing.deal.get()).coverage.remaining).toBe(120_000);
  });

  test.each(CASES)('deciding, where %s', async (name, _ending, saved) => {
    const decision = decisions[name];
    await approve(decision).expect(saved ? 409 : 200);
    expect(await claimsOf(decision)).toMatchObject([{ approvedAmount: 300_000 }]);
    expect((await decision.deal.get()).coverage).toMatchObject({ reserved: 0, approved: 300_000 });
  });

  test('the audit is clean', () => rig.expectCleanAudit());
});
