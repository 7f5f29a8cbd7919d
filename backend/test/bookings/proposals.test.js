import { randomUUID } from 'node:crypto';
import { HOUR_MS, toIso } from '@storage/rules';
import { updateAsSupport } from '../support/actors';
import { dealIn, goToDate, notificationTypes, serverNow, skipHours } from '../support/bookings';
import { bodyOf } from '../support/client';
import { agree, answer, propose } from '../support/proposals';
import { auditedServer, refusalOf } from '../support/suite';

const server = auditedServer();
const inHours = async (hours) => toIso((await serverNow(server())) + hours * HOUR_MS);
const tryToPropose = (deal, role, body) => refusalOf(deal[role].post(deal.path('proposals'), body));

test('4 m² from 16 Jan, with 5 m² and a month more agreed on 3 Mar, costs €336', async () => {
  await goToDate(server(), '2101-01-16');
  const deal = await dealIn(server(), 'active', { request: { areaM2: 4, endDate: '2101-06-16' } });
  await goToDate(server(), '2101-03-03');
  const proposal = await propose(deal, 'tenant', { areaM2: 5, endDate: '2101-07-16' });
  expect(proposal.preview).toMatchObject({
    priceFrom: '2101-03-16',
    before: { areaM2: 4, total: { amount: 14_400 } },
    after: { areaM2: 5, total: { amount: 24_000, hostPayout: 20_400 } },
  });
  expect(await deal.get('host')).toMatchObject({ areaM2: 4, endDate: '2101-06-16', proposal });
  expect(await deal.freeArea()).toBe(6);

  const agreed = await bodyOf(answer(deal, 'host', proposal, 'accept'));
  expect(agreed).toEqual(await deal.get('host'));
  expect(agreed).toMatchObject({ areaM2: 5, monthlyPrice: 6000, proposal: null });
  expect(agreed.terms).toMatchObject([
    { areaM2: 4, endDate: '2101-06-16', effectiveAt: agreed.hostAcceptedAt },
    { areaM2: 5, endDate: '2101-07-16', proposedBy: 'tenant', acceptedBy: 'host' },
  ]);
  expect(await deal.freeArea()).toBe(5);

  await goToDate(server(), '2101-07-01');
  expect((await deal.get()).state).toBe('active');
  await goToDate(server(), '2101-07-16');
  await deal.check('out');
  const charges = (await deal.ledger()).filter(({ kind }) => kind === 'charge');
  expect(charges.map(({ amount }) => amount)).toEqual([4800, 4800, 6000, 6000, 6000, 6000]);
  expect(await deal.freeArea()).toBe(10);
});

test('a new proposal replaces the open one, and only the open one can be answered', async () => {
  const deal = await dealIn(server(), 'accepted');
  const [soon, later] = [await deal.dateAhead(5), await deal.dateAhead(9)];
  const first = await propose(deal, 'tenant', { startDate: soon });
  const second = await propose(deal, 'tenant', { startDate: later, note: ' The van is late ' });
  const refusal = (...call) => refusalOf(answer(deal, ...call));
  expect(second).toMatchObject({ proposedBy: 'tenant', note: 'The van is late' });
  expect(await refusal('host', first, 'accept')).toEqual([409, 'proposal_closed']);
  expect(await refusal('host', { id: randomUUID() }, 'decline')).toEqual([409, 'proposal_closed']);
  expect(await refusal('tenant', second, 'accept')).toEqual([409, 'own_proposal']);
  expect(await refusal('host', second, 'withdraw')).toEqual([409, 'not_your_proposal']);
  await bodyOf(answer(deal, 'host', second, 'decline'));
  await bodyOf(answer(deal, 'host', await propose(deal, 'host', { startDate: later }), 'withdraw'));
  expect((await deal.get()).terms).toHaveLength(1);

  await propose(deal, 'tenant', { startDate: later });
  const counter = await propose(deal, 'host', { startDate: soon });
  const accept = () => answer(deal, 'tenant', counter, 'accept').set('Idempotency-Key', 'k');
  await bodyOf(accept());
  const { state, startDate, terms } = await bodyOf(accept());
  expect([state, startDate, terms.length]).toEqual(['accepted', soon, 2]);
  expect((await notificationTypes(deal.host, deal.id)).slice(-2)).toEqual([
    'proposal_received',
    'proposal_accepted',
  ]);
  expect(await tryToPropose(deal, 'host', { areaM2: 3, endDate: later, visitAt: 'noon' })).toEqual([
    400,
    { areaM2: 'fixed', endDate: 'too_early', visitAt: 'invalid' },
  ]);
});

test('a proposal holds no area, and is refused once the room is gone', async () => {
  const deal = await dealIn(server(), 'active', { space: { totalAreaM2: 5 } });
  const proposal = await propose(deal, 'tenant', { areaM2: 5 });
  await dealIn(server(), 'accepted', { ...deal, request: { areaM2: 0.5 } });
  expect(await refusalOf(answer(deal, 'host', proposal, 'accept'))).toEqual([409, 'no_room']);
  await agree(deal, { areaM2: 1 });
  expect(await deal.freeArea()).toBe(3.5);
});

test('an ending booking is active again once its end is over 14 days off, or gone', async () => {
  const deal = await dealIn(server(), 'ending');
  await skipHours(server(), 24);
  const stateAfter = async (changes) => (await agree(deal, changes)).state;
  expect(await stateAfter({ endDate: await deal.dateAhead(14) })).toBe('ending');
  expect(await stateAfter({ endDate: await deal.dateAhead(15) })).toBe('active');
  await skipHours(server(), 24);
  await deal.submit('out');
  await deal.act('host', 'send-back', { note: 'Half of it is still here' });
  expect(await agree(deal, { endDate: null })).toMatchObject({
    state: 'active',
    endDate: null,
    sendBacks: 0,
    sentBackAt: null,
  });
  await deal.act('host', 'notice', { endDate: await deal.dateAhead(200) });
  expect(await stateAfter({ areaM2: 3 })).toBe('ending');
});

test('a proposal lapses after 48 h, and on check-in, notice, a check-out submission and closing', async () => {
  const deal = await dealIn(server(), 'accepted');
  async function lapsesOn(move) {
    await propose(deal, 'tenant', { visitAt: await inHours(100) });
    await move();
    const { proposal, timeline } = await deal.get();
    const last = timeline.findLast(({ type }) => type.startsWith('propos'));
    expect(last.type).toBe(proposal ? 'proposed' : 'proposal_lapsed');
    return !proposal;
  }
  expect(await lapsesOn(() => skipHours(server(), 47.9))).toBe(false);
  expect(await lapsesOn(() => skipHours(server(), 48))).toBe(true);
  expect(await lapsesOn(() => deal.submit('in'))).toBe(false);
  expect(await lapsesOn(() => deal.confirm('in'))).toBe(true);
  expect(await lapsesOn(() => deal.act('host', 'notice'))).toBe(true);
  expect(await lapsesOn(() => deal.submit('out'))).toBe(true);
  expect(await tryToPropose(deal, 'host', { endDate: null })).toEqual([409, 'visits_only']);
  expect(await lapsesOn(() => deal.confirm('out'))).toBe(true);
  await deal.reach('accepted');
  expect(await lapsesOn(() => deal.act('tenant', 'cancel'))).toBe(true);
});

test('with one side suspended only a visit is agreed, and both are reminded 24 h before', async () => {
  const deal = await dealIn(server(), 'active');
  const earlier = await propose(deal, 'tenant', { areaM2: 3 });
  await updateAsSupport(deal.tenant, { status: 'suspended' });
  expect(await refusalOf(answer(deal, 'host', earlier, 'accept'))).toEqual([409, 'visits_only']);
  expect(await tryToPropose(deal, 'tenant', { areaM2: 4 })).toEqual([403, 'suspended']);

  const { state, terms, payments } = await deal.get('host');
  await agree(deal, { visitAt: await inHours(30) });
  const visit = { visitAt: await inHours(50), note: 'My sister is coming' };
  expect(await agree(deal, visit)).toMatchObject({
    state,
    terms,
    payments,
    visitAt: visit.visitAt,
  });
  const reminders = async (role) =>
    (await notificationTypes(deal[role], deal.id)).filter((type) => type === 'visit_reminder')
      .length;
  await skipHours(server(), 25.9);
  expect(await reminders('tenant')).toBe(0);
  await skipHours(server(), 0.1);
  expect([await reminders('tenant'), await reminders('host')]).toEqual([1, 1]);
  expect((await deal.get()).visitNote).toBe(visit.note);
  expect(await agree(deal, { visitAt: null })).toMatchObject({ visitAt: null, visitNote: null });
});
