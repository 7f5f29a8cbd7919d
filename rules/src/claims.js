// How a filed claim stands: its outcome, its share of the coverage, and who can do what next.
import { DAY_MS, formatInstant, toIso, toMs } from './calendar.js';
import { problem } from './checks.js';
import { coverageOf } from './coverage.js';
import { UNDECIDED_CLAIM_STATUSES } from './enums.js';

export const APPEAL_DAYS = 30;

export const isUndecided = (claim) => UNDECIDED_CLAIM_STATUSES.includes(claim.status);
export const awaitsDecision = (claim) => isUndecided(claim) || claim.underAppeal;

/** The status, told apart where one status has two meanings for the tenant. */
export function claimOutcome({ status, withdrawnAt, approvedAmount, amount }) {
  if (withdrawnAt) return 'withdrawn';
  return status === 'approved' && approvedAmount < amount ? 'partly_approved' : status;
}

export const describeOutcome = (claim) => claimOutcome(claim).replace('_', ' ');

/** What a claim takes from the coverage limit. An appeal takes nothing. */
export const claimShare = (claim) => ({
  reserved: isUndecided(claim) ? claim.amount : 0,
  approved: claim.approvedAmount ?? 0,
});

export const owedOnClaim = (claim) => claimShare(claim).approved - claim.paidAmount;

/** The coverage that the claims for incidents up to a day have taken. */
export const claimedThrough = (lastDay, claims) =>
  claims
    .filter(({ incidentDate }) => incidentDate <= lastDay)
    .map(claimShare)
    .reduce((sum, { reserved, approved }) => sum + reserved + approved, 0);

/** The most that can be claimed for an incident: it must fit that day's limit, and each later one. */
export const remainingFor = (incidentDate, { booking, claims = [], now }) =>
  Math.min(
    coverageOf(booking, now).remaining,
    ...(booking.earlierLimits ?? [])
      .filter(({ lastDay }) => incidentDate <= lastDay)
      .map(({ lastDay, limit }) => limit - claimedThrough(lastDay, claims)),
  );

const appealClosesAt = ({ decidedAt }) => toMs(decidedAt) + APPEAL_DAYS * DAY_MS;

function findAppealBlocker(claim, now) {
  if (!['rejected', 'partly_approved'].includes(claimOutcome(claim))) {
    return problem('not_appealable', 'Only a rejection or a partial approval can be appealed');
  }
  if (claim.appealedAt) return problem('already_appealed', 'A claim can be appealed once');
  if (toMs(now) > appealClosesAt(claim)) {
    const closed = formatInstant(appealClosesAt(claim), claim.timeZone);
    return problem('appeal_closed', `The time to appeal ended on ${closed}`);
  }
}

const onlyWhile = (isOpen) => (claim) =>
  isOpen(claim)
    ? undefined
    : problem('claim_decided', `This claim is already ${describeOutcome(claim)}`);

const TENANT_BLOCKERS = {
  evidence: onlyWhile(awaitsDecision),
  withdraw: onlyWhile(isUndecided),
  appeal: findAppealBlocker,
};

/** Why the tenant can't do this with their claim now, or undefined if they can. */
export const findClaimActionBlocker = (claim, action, now) => TENANT_BLOCKERS[action](claim, now);

export const claimActions = (claim, role, now) =>
  Object.keys(TENANT_BLOCKERS).filter(
    (action) => role === 'tenant' && !findClaimActionBlocker(claim, action, now),
  );

const step = (actor, message, deadline = null) => ({ actor, message, deadline });

/** → { actor, message, deadline }. The host learns nothing of questions, appeals or payments. */
export function claimNextStep(claim, role, now) {
  if (role === 'host') {
    return isUndecided(claim)
      ? step('support', 'Support decides this claim. You have nothing to do or pay')
      : step(null, 'You have nothing to do or pay');
  }
  if (claim.askedAt) return step('tenant', 'Support has a question. Answer it with evidence');
  if (claim.status === 'open') return step('support', 'Support will review this claim');
  if (claim.status === 'reviewing') return step('support', 'Support is reviewing this claim');
  if (claim.underAppeal) return step('support', 'Support will answer the appeal');

  const deadline = findAppealBlocker(claim, now) ? null : toIso(appealClosesAt(claim));
  if (owedOnClaim(claim) > 0) {
    return step('support', 'Support will get in touch to pay what is owed', deadline);
  }
  if (deadline) return step('tenant', 'If you disagree, you can appeal once', deadline);
  return step(null, claim.paidAmount ? 'All that was approved is paid' : 'This claim is closed');
}

export const CLAIM_EVENT_LABELS = {
  filed: 'Filed',
  evidence_added: 'Evidence added',
  reviewing: 'Under review',
  question: 'Question from support',
  approved: 'Approved',
  partly_approved: 'Partly approved',
  rejected: 'Rejected',
  withdrawn: 'Withdrawn',
  appealed: 'Appealed',
  appeal_withdrawn: 'Appeal withdrawn',
  paid: 'Payment made',
};

/** An approval is named by its own amount, since a later one may correct it. */
export const claimEventName = (event, { amount }) =>
  claimOutcome({ status: event.type, approvedAmount: event.amount, amount });

/** The timeline with labels. A later decision says whether it answers an appeal or corrects. */
export function labelClaimEvents(claim) {
  let occasion;
  return claim.timeline.map((event) => {
    let label = CLAIM_EVENT_LABELS[claimEventName(event, claim)];
    if (event.type === 'appealed') occasion = 'Appeal answered';
    if (event.type === 'approved' || event.type === 'rejected') {
      if (occasion) label = `${occasion}: ${label.toLowerCase()}`;
      occasion = 'Corrected';
    }
    return { ...event, label };
  });
}

export const CLAIM_NEWS = [
  ['claim_filed', 'Claim filed', 'neutral'],
  ['claim_evidence_added', 'Evidence added to your claim', 'neutral'],
  ['claim_reviewing', 'Claim under review', 'neutral'],
  ['claim_question', 'Support has a question about your claim', 'todo'],
  ['claim_approved', 'Claim approved', 'good'],
  ['claim_partly_approved', 'Claim partly approved', 'neutral'],
  ['claim_rejected', 'Claim rejected', 'bad'],
  ['claim_withdrawn', 'Claim withdrawn', 'neutral'],
  ['claim_appealed', 'Appeal sent', 'neutral'],
  ['claim_paid', 'Payment made on your claim', 'good'],
].map(([type, title, tone]) => ({ topic: 'insurance', type, title, tone }));
