// The claims' part in deleting an account. `tx` is a Prisma client or transaction.
import { isUndecided, UNDECIDED_CLAIM_STATUSES } from '@storage/rules';
import { v7 as newId } from 'uuid';

const awaitingDecision = (tenantId) => ({
  tenantId,
  OR: [{ status: { in: UNDECIDED_CLAIM_STATUSES } }, { underAppeal: true }],
});

export const countOpenClaims = (tx, tenantId) =>
  tx.claim.count({ where: awaitingDecision(tenantId) });

async function withdrawOpenClaims(tx, tenantId, at) {
  const claims = await tx.claim.findMany({
    where: awaitingDecision(tenantId),
    select: { id: true, status: true, booking: { select: { version: true } } },
  });
  for (const claim of claims) {
    const [type, fields] = isUndecided(claim)
      ? ['withdrawn', { status: 'rejected', withdrawnAt: at }]
      : ['appeal_withdrawn', { underAppeal: false }];
    const event = { id: newId(), ...claim.booking, type, actor: 'tenant', photoUrls: [], at };
    await tx.claim.update({
      where: { id: claim.id },
      data: { ...fields, askedAt: null, timeline: { create: event } },
    });
  }
}

const NO_FILES = { photoUrls: [], documentUrls: [] };
const ERASED_EVENT = { note: null, ...NO_FILES };

const erasedClaim = (erasedAt) => ({
  ...NO_FILES,
  description: '',
  policeReference: null,
  reason: null,
  items: [],
  lines: [],
  erasedAt,
});

/** Withdraws undecided claims and an open appeal, then erases what the unapproved claims said. */
export async function closeClaimsOf(tx, tenantId, now) {
  // Raising the version makes a filing or decision that is under way start again.
  await tx.booking.updateMany({
    where: { tenantId, checkInAt: { not: null } },
    data: { version: { increment: 1 } },
  });
  await withdrawOpenClaims(tx, tenantId, now);
  const unapproved = { tenantId, status: 'rejected' };
  await tx.claimEvent.updateMany({ where: { claim: unapproved }, data: ERASED_EVENT });
  await tx.claim.updateMany({ where: unapproved, data: erasedClaim(now) });
}

/** For a claim that was kept because it was approved, and that support has since rejected. */
export function eraseIfOrphaned(change, claim) {
  if (claim.status !== 'rejected' || change.booking.tenant.status !== 'deleted') return;
  change.update('Claim', claim, erasedClaim(change.at));
  for (const event of claim.timeline) change.update('ClaimEvent', event, ERASED_EVENT);
}
