import { addDaysTo, HOUR_MS } from '@storage/rules';
import { decideClaim, serverNow, today } from '../support/bookings';
import { declare, supportDesk } from '../support/claims';
import { bodyOf } from '../support/client';

export const CAP_BY_CURRENCY = { EUR: 500_000, JPY: 5000, KWD: 5_000_000 };

const totalOf = (claims, field) => claims.reduce((total, claim) => total + claim[field], 0);
const usedBy = (claims) => totalOf(claims, 'reserved') + totalOf(claims, 'approved');
const limitOn = (date, { limits }) => limits.findLast(({ from }) => from <= date).limit;

/** On every day from the incident on, all that is claimed up to it must fit that day's limit. */
function roomFor(date, deal) {
  const rooms = [];
  for (let day = date; day <= deal.lastCoveredDay; day = addDaysTo(day, 1)) {
    rooms.push(limitOn(day, deal) - usedBy(deal.claims.filter((claim) => claim.date <= day)));
  }
  return Math.min(...rooms);
}

/** All that is allowed, one more, or about half. */
const around = (most, pick) => Math.max(1, [most, most + 1, Math.floor(most / 2)][pick % 3]);

const verdictOf = (approvedAmount) =>
  approvedAmount ? { status: 'approved', approvedAmount } : { status: 'rejected' };

async function declareValue({ server }, deal, { pick }) {
  const { declaredValue, currency, coverage } = deal.last;
  const value = Math.ceil(declaredValue * [0.5, 1.25, 2][pick % 3]);
  const statuses = { not_started: 200, in_force: value < declaredValue ? 400 : 200 };
  const { status } = await declare(deal, value).expect(statuses[coverage.status] ?? 409);
  if (status !== 200) return;
  const from = coverage.status === 'in_force' ? addDaysTo(await today(server), 1) : '';
  deal.limits.push({ from, limit: Math.min(value, CAP_BY_CURRENCY[currency]) });
}

async function fileClaim({ seen }, deal, { pick }) {
  const { coverage, payments } = deal.last;
  const send = async (fields) => {
    const body = await deal.claimBody({ photoUrls: deal.tenant.photoUrls, ...fields });
    return deal.tenant.post(deal.path('claims'), body);
  };
  if (!['in_force', 'claims_only'].includes(coverage.status)) {
    return expect((await send()).status).toBe(409);
  }
  const date = pick % 2 ? payments[0].periodStart : deal.lastCoveredDay;
  const amount = around(roomFor(date, deal), pick);
  const lines = [{ itemId: deal.item.id, quantity: 1, loss: 'lost', amount }];
  const { status, body } = await send({ amount, incidentDate: date, lines });
  expect(status).toBe(amount > roomFor(date, deal) ? 400 : 201);
  seen.add(`claim ${status}`);
  if (status !== 201) return undefined;

  const isClaimed = deal.claims.some((other) => usedBy([other]) > 0 || other.isAppealed);
  const flags = [amount > deal.item.value && 'above_value', isClaimed && 'already_claimed'];
  expect(body.lines[0].flags.filter((flag) => flag !== 'removed_before_incident')).toEqual(
    flags.filter(Boolean),
  );
  deal.claims.push({ id: body.id, date, amount, reserved: amount, approved: 0, paid: 0 });
}

async function settleClaim({ server, seen }, deal, { pick }) {
  const claim = deal.claims.find(({ reserved }) => reserved > 0);
  if (!claim) return;
  if (pick % 4 === 0) {
    await bodyOf(deal.tenant.post(`/claims/${claim.id}/withdraw`));
  } else {
    claim.approved = pick % 4 === 1 ? 0 : Math.ceil((claim.amount * pick) / 999);
    await decideClaim(server, claim.id, { ...verdictOf(claim.approved), reason: 'Assessed' });
    claim.decidedAt = await serverNow(server);
  }
  claim.reserved = 0;
  seen.add('claim settled');
}

async function appeal({ server }, deal, claim) {
  const hours = Math.round(((await serverNow(server)) - claim.decidedAt) / HOUR_MS);
  const isOpen = claim.approved < claim.amount && !claim.hasAppealed && hours < 30 * 24;
  await deal.tenant
    .post(`/claims/${claim.id}/appeal`, { note: 'Unfair' })
    .expect(isOpen ? 200 : 409);
  if (isOpen) Object.assign(claim, { hasAppealed: true, isAppealed: true });
}

async function correct({ server, seen }, deal, claim, pick) {
  const most = Math.min(claim.amount, claim.approved + roomFor(claim.date, deal));
  const approved = pick % 5 === 0 ? 0 : around(most, pick);
  const fits = approved <= most && approved >= claim.paid;
  const decision = { ...verdictOf(approved), reason: `After ${claim.decidedAt}` };
  await supportDesk(server, claim)
    .decide(decision)
    .expect(fits ? 200 : 400);
  if (!fits) return;
  Object.assign(claim, { approved, isAppealed: false, decidedAt: await serverNow(server) });
  seen.add('claim corrected');
}

async function pay({ server }, claim, pick) {
  const amount = around(claim.approved - claim.paid, pick);
  const { status, body } = await supportDesk(server, claim).pay(amount);
  expect(status).toBe(!claim.approved ? 409 : claim.paid + amount > claim.approved ? 400 : 200);
  if (status === 200) expect(body.paidAmount).toBe((claim.paid += amount));
}

async function revisitClaim(history, deal, { pick }) {
  if (deal.claims.length === 0) await fileClaim(history, deal, { pick: pick * 3 + 2 });
  await settleClaim(history, deal, { pick: pick | 1 });
  const decided = deal.claims.filter(({ decidedAt }) => decidedAt);
  const claim = decided[pick % decided.length];
  if (!claim) return;
  if (pick % 7 < 4) await appeal(history, deal, claim);
  if (pick % 7 > 0) await correct(history, deal, claim, pick);
  await pay(history, claim, pick >> 2);
}

export const CLAIMS = {
  steps: {
    declareValue: { weight: 2, run: declareValue },
    claim: { weight: 4, run: fileClaim },
    settleClaim: { weight: 1, run: settleClaim },
    revisitClaim: { weight: 3, run: revisitClaim },
  },
  begin(deal) {
    const limit = Math.min(deal.last.declaredValue, CAP_BY_CURRENCY[deal.last.currency]);
    Object.assign(deal, { limits: [{ from: '', limit }], claims: [] });
  },
  check(_history, deal, { coverage }, date) {
    if (deal.last.state !== 'ended') deal.lastCoveredDay = date;
    const limit = limitOn(deal.lastCoveredDay, deal);
    const [reserved, approved] = ['reserved', 'approved'].map((sum) => totalOf(deal.claims, sum));
    const remaining = limit - reserved - approved;
    expect(coverage).toMatchObject({ limit, reserved, approved, remaining });
    for (const each of deal.claims) expect(roomFor(each.date, deal)).toBeGreaterThanOrEqual(0);
  },
  mustSee: ['claim 201', 'claim 400', 'claim settled', 'claim corrected', 'declared_value_raised'],
};
