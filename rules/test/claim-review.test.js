import fc from 'fast-check';
import { findProblems, hasProblems } from '../src/checks.js';
import { validateClaim } from '../src/claim-entry.js';
import {
  canMoveClaim,
  claimPaymentChecks,
  decidedFields,
  decisionChecks,
  findDecisionBlocker,
  validateAppeal,
  validateClaimPayment,
  validateDecision,
  validateEvidence,
} from '../src/claim-review.js';
import { CLAIM_STATUSES } from '../src/enums.js';
import { documents, photos, raised, raisedTwice } from './claim-fixtures.js';

const now = '2027-04-01T00:00:00Z';

const NEEDS_CONTENT = { note: { code: 'required', message: 'Add a photo, a document or a note' } };

test.each([
  [{ note: 'Receipt' }, {}],
  [{ photoUrls: photos(1), note: '' }, {}],
  [{ documentUrls: documents(1) }, {}],
  [{}, NEEDS_CONTENT],
  [{ note: ' ', photoUrls: [] }, NEEDS_CONTENT],
  [{ note: 5 }, { note: { code: 'invalid', message: 'Note must be text' } }],
  [{ photoUrls: photos(31) }, { photoUrls: expect.objectContaining({ code: 'too_many' }) }],
])('evidence %#', (evidence, problems) => {
  expect(validateEvidence(evidence)).toEqual(problems);
});

test.each([
  [{ note: 'It was new', documentUrls: documents(1) }, undefined],
  [{ photoUrls: photos(1) }, 'Note is required'],
  [{ note: 'x'.repeat(2001) }, 'Note can have 2,000 characters. Remove 1'],
])('an appeal needs its note: %#', (appeal, message) => {
  expect(validateAppeal(appeal).note?.message).toBe(message);
});

test('a claim goes from open to reviewing, then to a decision, which can be made again', () => {
  const movesFrom = (status) => CLAIM_STATUSES.filter((to) => canMoveClaim({ status }, to));
  expect(Object.fromEntries(CLAIM_STATUSES.map((status) => [status, movesFrom(status)]))).toEqual({
    open: ['reviewing'],
    reviewing: ['approved', 'rejected'],
    approved: ['approved', 'rejected'],
    rejected: ['approved', 'rejected'],
  });
});

// prettier-ignore
test.each([
  [{ status: 'open' }, 'wrong_state', 'This claim is open. It goes from open to reviewing, then to approved or rejected'],
  [{ withdrawnAt: now }, 'wrong_state', 'This claim is withdrawn. It stays so'],
  [{ erasedAt: now }, 'claim_erased', "This claim went with its tenant's account"],
  [{}, 'already_decided', 'That is the decision already'],
  [{ underAppeal: true }, null, null],
  [{ reason: 'Not wet' }, null, null],
])('rejecting once more a rejected claim with %j', (fields, code, message) => {
  const claim = { status: 'rejected', approvedAmount: null, reason: 'Dry', ...fields };
  const blocker = findDecisionBlocker({ status: 'rejected', reason: ' Dry ' }, claim);
  expect(blocker).toEqual(code ? { code, message } : undefined);
});

const NEEDS_REASON = {
  reason: { code: 'required', message: 'A rejection or partial approval needs a reason' },
};

test.each([
  [{ status: 'reviewing' }, {}],
  [{ status: 'approved' }, {}],
  [{ status: 'approved', approvedAmount: null }, {}],
  [{ status: 'approved', approvedAmount: 1000 }, {}],
  [{ status: 'approved', approvedAmount: 999, reason: 'Wear' }, {}],
  [{ status: 'approved', approvedAmount: 999 }, NEEDS_REASON],
  [{ status: 'rejected', reason: ' ' }, NEEDS_REASON],
  [
    { status: 'approved', approvedAmount: 1001 },
    { approvedAmount: { code: 'above_claim', message: 'You can approve up to €10.00' } },
  ],
  [
    { status: 'reviewing', approvedAmount: 5 },
    { approvedAmount: { code: 'not_allowed', message: 'Only an approval has an approved amount' } },
  ],
])('the decision %j on a claim of 1,000', (decision, problems) => {
  expect(
    validateDecision(decision, {
      status: 'reviewing',
      amount: 1000,
      paidAmount: 0,
      currency: 'EUR',
    }),
  ).toEqual(problems);
});

test("a decision's bad fields are named", () => {
  const problems = findProblems(decisionChecks, { approvedAmount: 0, reason: 'x'.repeat(2001) });
  expect(Object.values(problems).map(({ message }) => message)).toEqual([
    'Status is required',
    'Approved amount must be above zero',
    'Reason can have 2,000 characters. Remove 1',
  ]);
});

// prettier-ignore
test.each([
  [{ approvedAmount: 100_000 }, {}],
  [{ approvedAmount: 220_000 }, {}],
  [{ approvedAmount: 220_001 }, { approvedAmount: ['above_coverage', 'The coverage leaves €2,200.00 for this claim'] }],
  [{}, { approvedAmount: ['above_coverage', 'The coverage leaves €2,200.00 for this claim'] }],
  [{ approvedAmount: 99_999 }, { approvedAmount: ['below_paid', '€1,000.00 is paid, so approve at least that'] }],
  [{ status: 'rejected' }, { status: ['below_paid', '€1,000.00 is paid, so approve at least that'] }],
  [{ approvedAmount: 200_000, reason: ' ' }, { reason: ['required', 'Deciding again needs a reason'] }],
])('the correction %j, with €1,500 approved, €1,000 paid and €700 left that day', (fields, expected) => {
  const incidentDate = '2027-03-08';
  const claim = { status: 'approved', amount: 300_000, approvedAmount: 150_000, paidAmount: 100_000, currency: 'EUR', incidentDate };
  const claims = [claim, { status: 'open', amount: 100_000, incidentDate }];
  const booking = { ...raised, claimsApproved: 150_000, claimsReserved: 100_000 };
  const problems = validateDecision({ status: 'approved', reason: 'A slip', ...fields }, claim, { booking, claims, now });
  expect(Object.entries(problems).map(([field, { code, message }]) => [field, [code, message]])).toEqual(Object.entries(expected));
});

test('payments go up to what is still owed', () => {
  const claim = { approvedAmount: 1000, paidAmount: 300, currency: 'EUR' };
  expect(validateClaimPayment({ amount: 700 }, claim)).toEqual({});
  expect(validateClaimPayment({ amount: 701 }, claim)).toEqual({
    amount: { code: 'above_owed', message: 'Only €7.00 is still owed on this claim' },
  });
  const problems = findProblems(claimPaymentChecks, { amount: 0, reference: 'x'.repeat(141) });
  expect(Object.values(problems).map(({ message }) => message)).toEqual([
    'Amount must be above zero',
    'Reference can have 140 characters. Remove 1',
  ]);
});

test('whatever is claimed, decided and corrected, the claims stay within each limit', () => {
  const amount = fc.integer({ min: 1, max: 300_000 });
  const incidentDate = fc.constantFrom('2027-03-10', '2027-03-11', '2027-03-20', '2027-03-21');
  const step = fc.record({ amount, incidentDate, pick: fc.nat(), approves: fc.option(amount) });
  const sum = (claims, field) => claims.reduce((total, claim) => total + (claim[field] ?? 0), 0);
  const totalsOf = (claims) => ({
    claimsReserved: sum(
      claims.filter(({ status }) => status === 'reviewing'),
      'amount',
    ),
    claimsApproved: sum(claims, 'approvedAmount'),
  });
  const limits = { '2027-03-10': 320_000, '2027-03-20': 420_000, '2027-04-01': 500_000 };

  const property = fc.property(fc.array(step, { size: 'medium' }), (steps) => {
    const claims = [];
    const context = () => ({ booking: { ...raisedTwice, ...totalsOf(claims) }, claims, now });
    for (const { pick, approves, ...filed } of steps) {
      if (!validateClaim(filed, context()).amount) {
        claims.push({ ...filed, status: 'reviewing', currency: 'EUR', approvedAmount: null });
      }
      const claim = claims[pick % claims.length];
      const decision = {
        status: approves ? 'approved' : 'rejected',
        approvedAmount: approves,
        reason: 'So',
      };
      if (!hasProblems(validateDecision(decision, claim, context()))) {
        Object.assign(claim, decidedFields(decision, claim));
      }
      for (const [lastDay, limit] of Object.entries(limits)) {
        const totals = totalsOf(claims.filter((each) => each.incidentDate <= lastDay));
        if (totals.claimsReserved + totals.claimsApproved > limit) return false;
      }
    }
  });
  expect(fc.check(property).counterexample).toBeNull();
});
