import { CLAIM_EVENT_LABELS, claimEventName } from '@storage/rules';

/** The host learns that a claim exists and how it stands, but not what it says. */
export function presentClaimSummary(claim, role) {
  const { id, reference, bookingId, tenantId, listingTitle, status, amount, currency } = claim;
  const { approvedAmount, withdrawnAt, createdAt, timeZone } = claim;
  const shared = {
    id,
    reference,
    bookingId,
    tenantId,
    listingTitle,
    status,
    amount,
    currency,
    approvedAmount,
    withdrawnAt,
    createdAt,
    timeZone,
  };
  if (role === 'host') return shared;
  const { description, photoUrls, incidentDate, cause, items, policeReference, reason } = claim;
  return {
    ...shared,
    description,
    photoUrls,
    incidentDate,
    cause,
    itemIds: items.map((item) => item.id),
    policeReference,
    reason,
  };
}

function presentTimeline(claim, role) {
  const events = claim.timeline.map(({ claimId, version, ...event }) => ({
    ...event,
    label: CLAIM_EVENT_LABELS[claimEventName(event.type, claim)],
  }));
  if (role !== 'host') return events;
  return events
    .filter(({ type }) => type !== 'evidence_added')
    .map(({ note, photoUrls, ...event }) => event);
}

export const presentClaim = (claim, role) => ({
  ...presentClaimSummary(claim, role),
  timeline: presentTimeline(claim, role),
  items: role === 'host' ? undefined : claim.items,
});
