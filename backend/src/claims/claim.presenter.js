import { claimActions, claimNextStep, labelClaimEvents, owedOnClaim } from '@storage/rules';

const STATUS_EVENTS = ['filed', 'reviewing', 'approved', 'rejected', 'withdrawn'];

/** The host learns that a claim exists and how it stands, but not what it says. */
export function presentClaimSummary(claim, role, now) {
  const shared = {
    id: claim.id,
    reference: claim.reference,
    bookingId: claim.bookingId,
    tenantId: claim.tenantId,
    listingTitle: claim.listingTitle,
    status: claim.status,
    amount: claim.amount,
    currency: claim.currency,
    approvedAmount: claim.approvedAmount,
    withdrawnAt: claim.withdrawnAt,
    createdAt: claim.createdAt,
    timeZone: claim.timeZone,
    nextStep: claimNextStep(claim, role, now),
    actions: claimActions(claim, role, now),
  };
  if (role === 'host') return shared;
  return Object.assign(shared, {
    description: claim.description,
    photoUrls: claim.photoUrls,
    documentUrls: claim.documentUrls,
    incidentDate: claim.incidentDate,
    cause: claim.cause,
    itemIds: claim.items.map(({ id }) => id),
    policeReference: claim.policeReference,
    flags: claim.flags,
    reason: claim.reason,
    paidAmount: claim.paidAmount,
    owedAmount: owedOnClaim(claim),
    askedAt: claim.askedAt,
    decidedAt: claim.decidedAt,
    appealedAt: claim.appealedAt,
    underAppeal: claim.underAppeal,
  });
}

/** A decision that was upheld, or only given another reason, changed nothing that the host sees. */
const isNews = ({ type, amount }, index, events) =>
  type !== events[index - 1]?.type || amount !== events[index - 1].amount;

function presentHostTimeline(claim) {
  const timeline = claim.timeline
    .filter(({ type }) => STATUS_EVENTS.includes(type))
    .filter(isNews)
    .map(({ id, type, actor, amount, at }) => ({ id, type, actor, amount, at }));
  return labelClaimEvents({ ...claim, timeline });
}

function presentLines({ lines, items }) {
  const itemById = new Map(items.map((item) => [item.id, item]));
  return lines.map((line) => {
    const item = itemById.get(line.itemId);
    return { value: item?.value ?? null, checkInPhotoUrls: item?.photoUrls ?? [], ...line };
  });
}

export function presentClaim(claim, role, now) {
  const summary = presentClaimSummary(claim, role, now);
  if (role === 'host') return { ...summary, timeline: presentHostTimeline(claim) };
  return Object.assign(summary, {
    timeline: labelClaimEvents(claim).map(({ claimId, version, ...event }) => event),
    question: claim.askedAt && claim.timeline.findLast(({ type }) => type === 'question').note,
    // A claim that was filed before there were flags has none.
    items: claim.items.map((item) => ({ flags: [], ...item })),
    lines: presentLines(claim),
    documentNames: claim.documentNames,
  });
}
