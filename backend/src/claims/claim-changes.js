// A claim only changes inside a change of its booking, whose totals it moves.
import { claimEventName, claimShare } from '@storage/rules';
import { v7 as newId } from 'uuid';
import { findUndecidedClaims } from './claim-queries';

function countClaim(booking, claim, sign) {
  const { reserved, approved } = claimShare(claim);
  booking.claimsReserved += sign * reserved;
  booking.claimsApproved += sign * approved;
}

export function recordClaimEvent(change, claim, { type, actor, note = null, photoUrls = [] }) {
  const { version } = change.booking;
  const event = {
    id: newId(),
    claimId: claim.id,
    version,
    type,
    actor,
    note,
    photoUrls,
    at: change.at,
  };
  claim.timeline.push(change.insert('ClaimEvent', event));
  const told = type === 'filed' ? ['tenant', 'host'] : ['tenant'];
  change.notify(told, `claim_${claimEventName(type, claim)}`, { claimId: claim.id });
}

export function fileClaim(change, fields) {
  const { booking } = change;
  const id = newId();
  const claim = change.insert('Claim', {
    ...fields,
    id,
    reference: `CL-${id.slice(-8).toUpperCase()}`,
    bookingId: booking.id,
    tenantId: booking.tenantId,
    hostId: booking.hostId,
    currency: booking.currency,
    status: 'open',
    approvedAmount: null,
    reason: null,
    withdrawnAt: null,
    createdAt: change.at,
  });
  Object.assign(claim, {
    listingTitle: booking.listing.title,
    timeZone: booking.timeZone,
    timeline: [],
  });
  countClaim(booking, claim, 1);
  recordClaimEvent(change, claim, { type: 'filed', actor: 'tenant' });
  return claim;
}

export function moveClaim(change, claim, fields, event) {
  countClaim(change.booking, claim, -1);
  change.update('Claim', claim, fields);
  countClaim(change.booking, claim, 1);
  recordClaimEvent(change, claim, event);
}

export const withdrawClaim = (change, claim) =>
  moveClaim(
    change,
    claim,
    { status: 'rejected', withdrawnAt: change.at },
    { type: 'withdrawn', actor: 'tenant' },
  );

export async function withdrawUndecidedClaims(change, database) {
  const claims = await findUndecidedClaims(database, change.booking.id);
  for (const claim of claims) withdrawClaim(change, claim);
  // Also ends the deadline if another process has just decided them, which the save then notices.
  change.booking.claimsReserved = 0;
}
