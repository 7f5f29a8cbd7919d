// What can be sent about a filed claim: evidence, an appeal, a question, a decision, a payment.
import {
  choiceCheck,
  findProblems,
  optional,
  problem,
  textCheck,
  trimmedOrNull,
} from './checks.js';
import { CLAIM_LIMITS, claimChecks } from './claim-entry.js';
import { describeOutcome, isUndecided, owedOnClaim, remainingFor } from './claims.js';
import { CLAIM_STATUSES } from './enums.js';
import { photosCheck } from './media.js';
import { amountCheck, formatMoney } from './money.js';

/** After this long without an answer to its question, a claim is back in support's queue. */
export const ANSWER_DAYS = 14;

/** Claims at one space for incidents this close together may be about the same one. */
export const NEARBY_CLAIM_DAYS = 3;

const { photos, maxText } = CLAIM_LIMITS;

export const evidenceChecks = {
  photoUrls: optional(photosCheck({ max: photos })),
  documentUrls: claimChecks.documentUrls,
  note: optional(textCheck('Note', { min: 0, max: maxText })),
};

export function validateEvidence(evidence) {
  const problems = findProblems(evidenceChecks, evidence);
  const { note, photoUrls, documentUrls } = evidence;
  const isEmpty = !problems.note && !note?.trim() && !photoUrls?.length && !documentUrls?.length;
  if (isEmpty) problems.note = problem('required', 'Add a photo, a document or a note');
  return problems;
}

export const questionChecks = { note: textCheck('Note', { max: maxText }) };
export const appealChecks = { ...evidenceChecks, ...questionChecks };

export const validateAppeal = (appeal) => findProblems(appealChecks, appeal);

const DECISIONS = ['approved', 'rejected'];

/** A decided claim can be decided again, to answer an appeal or to correct a slip. */
export const canMoveClaim = (claim, status) =>
  claim.status === 'open'
    ? status === 'reviewing'
    : DECISIONS.includes(status) && !claim.withdrawnAt;

export const decisionChecks = {
  status: choiceCheck('Status', CLAIM_STATUSES),
  approvedAmount: optional(amountCheck('Approved amount')),
  reason: optional(textCheck('Reason', { min: 0, max: maxText })),
};

/** The fields that a decision gives the claim. With no amount, an approval is for all of it. */
export const decidedFields = ({ status, approvedAmount, reason }, claim) => ({
  status,
  approvedAmount: status === 'approved' ? (approvedAmount ?? claim.amount) : null,
  reason: trimmedOrNull(reason),
});

export function findDecisionBlocker(decision, claim) {
  if (!canMoveClaim(claim, decision.status)) {
    const order = claim.withdrawnAt
      ? 'It stays so'
      : 'It goes from open to reviewing, then to approved or rejected';
    return problem('wrong_state', `This claim is ${describeOutcome(claim)}. ${order}`);
  }
  if (claim.erasedAt) return problem('claim_erased', "This claim went with its tenant's account");
  const fields = Object.entries(decidedFields(decision, claim));
  if (!claim.underAppeal && fields.every(([name, value]) => claim[name] === value)) {
    return problem('already_decided', 'That is the decision already');
  }
}

function findApprovalProblem(approvedAmount, claim, context) {
  const inWords = (amount) => formatMoney(amount, claim.currency);
  if (approvedAmount > claim.amount) {
    return problem('above_claim', `You can approve up to ${inWords(claim.amount)}`);
  }
  if (approvedAmount < claim.paidAmount) {
    return problem('below_paid', `${inWords(claim.paidAmount)} is paid, so approve at least that`);
  }
  // An undecided claim holds its whole amount. What a decision gave back may be in use again.
  if (isUndecided(claim)) return undefined;
  const most = claim.approvedAmount + remainingFor(claim.incidentDate, context);
  if (approvedAmount > most) {
    return problem('above_coverage', `The coverage leaves ${inWords(most)} for this claim`);
  }
}

/** Support's decision, once past `decisionChecks`. `context` is { booking, claims, now }. */
export function validateDecision(decision, claim, context) {
  const { status, approvedAmount, reason } = decidedFields(decision, claim);
  const problems = {};
  const found = findApprovalProblem(approvedAmount ?? 0, claim, context);
  if (found) problems[approvedAmount ? 'approvedAmount' : 'status'] = found;
  if (decision.approvedAmount && !approvedAmount) {
    problems.approvedAmount = problem('not_allowed', 'Only an approval has an approved amount');
  }
  if (reason) return problems;
  if (!isUndecided(claim)) {
    problems.reason = problem('required', 'Deciding again needs a reason');
  } else if (DECISIONS.includes(status) && approvedAmount < claim.amount) {
    problems.reason = problem('required', 'A rejection or partial approval needs a reason');
  }
  return problems;
}

export const claimPaymentChecks = {
  amount: amountCheck('Amount'),
  reference: textCheck('Reference', { max: 140 }),
};

/** A payment on an approved claim, once past `claimPaymentChecks`. */
export function validateClaimPayment({ amount }, claim) {
  if (amount <= owedOnClaim(claim)) return {};
  const owed = formatMoney(owedOnClaim(claim), claim.currency);
  return { amount: problem('above_owed', `Only ${owed} is still owed on this claim`) };
}
