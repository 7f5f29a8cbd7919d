import { dateInZone, formatDate } from './calendar.js';
import {
  choiceCheck,
  dateCheck,
  findProblems,
  idCheck,
  listCheck,
  optional,
  problem,
  textCheck,
} from './checks.js';
import { coverageOf, coveredDates } from './coverage.js';
import { CLAIM_CAUSES, CLAIM_STATUSES, UNDECIDED_CLAIM_STATUSES } from './enums.js';
import { MAX_ITEMS_PER_BOOKING } from './inventory.js';
import { photosCheck } from './media.js';
import { amountCheck, formatMoney } from './money.js';

export const CLAIM_LIMITS = { photos: 10, minText: 10, maxText: 2000, evidenceEntries: 20 };

const { photos, minText, maxText } = CLAIM_LIMITS;

export const claimChecks = {
  amount: amountCheck('Amount', { max: Number.MAX_SAFE_INTEGER }),
  description: textCheck('Description', { min: minText, max: maxText }),
  photoUrls: photosCheck({ min: 1, max: photos }),
  incidentDate: dateCheck('Incident date'),
  cause: optional(choiceCheck('Cause', CLAIM_CAUSES)),
  itemIds: optional(listCheck('Items', idCheck('An item'), { max: MAX_ITEMS_PER_BOOKING })),
  policeReference: optional(textCheck('Police reference', { min: 0, max: 80 })),
};

function findAmountProblem(amount, { booking, now, locale }) {
  const { remaining } = coverageOf(booking, now);
  if (amount > remaining) {
    const most = formatMoney(remaining, booking.currency, locale);
    return problem('above_coverage', `You can claim up to ${most}`);
  }
}

function findIncidentDateProblem(date, { booking, now }) {
  const { first, last } = coveredDates(booking, now);
  if (date > dateInZone(now, booking.timeZone)) {
    return problem('in_future', `The date is in the future. Pick ${formatDate(last)} or earlier`);
  }
  if (date < first) {
    return problem(
      'before_check_in',
      `Coverage began on ${formatDate(first)}. Pick a day from then`,
    );
  }
  if (date > last) {
    return problem(
      'after_check_out',
      `Coverage ended on ${formatDate(last)}. Pick a day up to then`,
    );
  }
}

function findItemsProblem(itemIds, { knownItemIds }) {
  const known = new Set(knownItemIds);
  if (itemIds.some((id) => !known.has(id))) {
    return problem('unknown_item', "Pick only items from this booking's inventory");
  }
}

/**
 * Every problem with a claim, by field. `context` is { booking, now, knownItemIds, locale },
 * for a booking that `findClaimBlocker` lets through.
 */
export const validateClaim = (claim, context) =>
  findProblems(claimChecks, claim, {
    amount: (amount) => findAmountProblem(amount, context),
    incidentDate: (date) => findIncidentDateProblem(date, context),
    itemIds: (itemIds) => findItemsProblem(itemIds, context),
  });

export const findSimilarClaim = ({ amount, incidentDate }, earlierClaims) =>
  earlierClaims.find((claim) => claim.amount === amount && claim.incidentDate === incidentDate);

export const isUndecided = (claim) => UNDECIDED_CLAIM_STATUSES.includes(claim.status);

/** The status, told apart where one status has two meanings for the tenant. */
export function claimOutcome({ status, withdrawnAt, approvedAmount, amount }) {
  if (withdrawnAt) return 'withdrawn';
  return status === 'approved' && approvedAmount < amount ? 'partly_approved' : status;
}

export const describeOutcome = (claim) => claimOutcome(claim).replace('_', ' ');

export const claimEventName = (type, claim) => (type === 'approved' ? claimOutcome(claim) : type);

/** What a claim takes from the coverage limit. */
export const claimShare = (claim) => ({
  reserved: isUndecided(claim) ? claim.amount : 0,
  approved: claim.approvedAmount ?? 0,
});

export const evidenceChecks = {
  photoUrls: optional(photosCheck({ max: photos })),
  note: optional(textCheck('Note', { min: 0, max: maxText })),
};

export function validateEvidence(evidence) {
  const problems = findProblems(evidenceChecks, evidence);
  const isEmpty = !problems.note && !evidence.note?.trim() && !evidence.photoUrls?.length;
  return isEmpty ? { note: problem('required', 'Add a photo or a note'), ...problems } : problems;
}

const NEXT_STATUSES = { open: ['reviewing'], reviewing: ['approved', 'rejected'] };

export const canMoveClaim = (claim, status) =>
  NEXT_STATUSES[claim.status]?.includes(status) ?? false;

export const decisionChecks = {
  status: choiceCheck('Status', CLAIM_STATUSES),
  approvedAmount: optional(amountCheck('Approved amount')),
  reason: optional(textCheck('Reason', { min: 0, max: maxText })),
};

/** Support's decision, once its fields have passed `decisionChecks`. */
export function validateDecision({ status, approvedAmount, reason }, claim) {
  const problems = {};
  const isApproval = status === 'approved';
  if (approvedAmount && !isApproval) {
    problems.approvedAmount = problem('not_allowed', 'Only an approval has an approved amount');
  } else if (approvedAmount > claim.amount) {
    const claimed = formatMoney(claim.amount, claim.currency);
    problems.approvedAmount = problem('above_claim', `You can approve up to ${claimed}`);
  }
  const paysLess =
    status === 'rejected' || (isApproval && (approvedAmount ?? Infinity) < claim.amount);
  if (paysLess && !reason?.trim()) {
    problems.reason = problem('required', 'A rejection or partial approval needs a reason');
  }
  return problems;
}

export const CLAIM_EVENT_LABELS = {
  filed: 'Filed',
  evidence_added: 'Evidence added',
  reviewing: 'Under review',
  approved: 'Approved',
  partly_approved: 'Partly approved',
  rejected: 'Rejected',
  withdrawn: 'Withdrawn',
};

export const CLAIM_NEWS = [
  ['claim_filed', 'Claim filed', 'neutral'],
  ['claim_evidence_added', 'Evidence added to your claim', 'neutral'],
  ['claim_reviewing', 'Claim under review', 'neutral'],
  ['claim_approved', 'Claim approved', 'good'],
  ['claim_partly_approved', 'Claim partly approved', 'neutral'],
  ['claim_rejected', 'Claim rejected', 'bad'],
  ['claim_withdrawn', 'Claim withdrawn', 'neutral'],
].map(([type, title, tone]) => ({ topic: 'insurance', type, title, tone }));
