import { supportClient } from '../support/actors';
import { bodyOf } from '../support/client';

export const CAP_BY_CURRENCY = { EUR: 500_000, JPY: 5000, KWD: 5_000_000 };

const totalOf = (claims, field) => claims.reduce((total, claim) => total + claim[field], 0);

async function claim({ seen }, deal, { pick }) {
  const { coverage, payments } = deal.last;
  const amount = Math.max(
    1,
    coverage.remaining + [0, 1, -Math.ceil(coverage.remaining / 2)][pick % 3],
  );
  const claim = await deal.claimBody({ amount, photoUrls: deal.tenant.photoUrls });
  const incidentDate = payments[0]?.periodStart ?? claim.incidentDate;
  const { status, body } = await deal.tenant.post(deal.path('claims'), {
    ...claim,
    incidentDate,
  });
  const isCovered = ['in_force', 'claims_only'].includes(coverage.status);
  expect(status).toBe(!isCovered ? 409 : amount > coverage.remaining ? 400 : 201);
  if (status === 201) deal.claims.push({ id: body.id, reserved: amount, approved: 0 });
  seen.add(`claim ${status}`);
}

async function settleClaim({ server, seen }, deal, { pick }) {
  const claim = deal.claims.find(({ reserved }) => reserved > 0);
  if (!claim) return;
  const move = (body) =>
    bodyOf(supportClient(server).patch(`/support/claims/${claim.id}`, { agent: 'Sam', ...body }));
  if (pick % 3 === 0) {
    await bodyOf(deal.tenant.post(`/claims/${claim.id}/withdraw`));
  } else {
    await move({ status: 'reviewing' });
    claim.approved = pick % 3 === 1 ? Math.ceil((claim.reserved * pick) / 999) : 0;
    const verdict = claim.approved
      ? { status: 'approved', approvedAmount: claim.approved }
      : { status: 'rejected' };
    await move({ ...verdict, reason: 'Assessed' });
  }
  claim.reserved = 0;
  seen.add('claim settled');
}

export const CLAIMS = {
  steps: {
    claim: { weight: 4, run: claim },
    settleClaim: { weight: 3, run: settleClaim },
  },
  begin(deal) {
    const { declaredValue, currency } = deal.last;
    Object.assign(deal, { limit: Math.min(declaredValue, CAP_BY_CURRENCY[currency]), claims: [] });
  },
  check(_history, { limit, claims }, { coverage }) {
    const [reserved, approved] = [totalOf(claims, 'reserved'), totalOf(claims, 'approved')];
    expect(coverage).toMatchObject({
      limit,
      reserved,
      approved,
      remaining: limit - reserved - approved,
    });
    expect(reserved + approved).toBeLessThanOrEqual(limit);
  },
  mustSee: ['claim 201', 'claim 400', 'claim settled'],
};
