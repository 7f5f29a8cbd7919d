import {
  CLAIM_NEWS,
  claimActions,
  claimNextStep,
  claimShare,
  describeOutcome,
  findClaimActionBlocker,
  labelClaimEvents,
  remainingFor,
} from '../src/claims.js';
import { raised, raisedTwice } from './claim-fixtures.js';

const now = '2027-03-31T12:00:00.000Z';

test.each([
  [{ status: 'open' }, 900, 0],
  [{ status: 'reviewing' }, 900, 0],
  [{ status: 'approved', approvedAmount: 400 }, 0, 400],
  [{ status: 'rejected', approvedAmount: null }, 0, 0],
])('a claim of 900 that is %j reserves %i and uses %i', (claim, reserved, approved) => {
  expect(claimShare({ amount: 900, ...claim })).toEqual({ reserved, approved });
});

test.each([
  [{ status: 'approved', approvedAmount: 100 }, 'approved'],
  [{ status: 'approved', approvedAmount: 99 }, 'partly approved'],
  [{ status: 'rejected', approvedAmount: null }, 'rejected'],
  [{ status: 'rejected', withdrawnAt: '2027-03-01T12:00:00Z' }, 'withdrawn'],
])('a claim of 100 with %j is %s', (fields, outcome) => {
  expect(describeOutcome({ amount: 100, ...fields })).toBe(outcome);
});

test.each([
  [null, '2027-03-08', 320_000],
  [null, '2027-03-10', 320_000],
  [null, '2027-03-11', 420_000],
  ['2027-03-12', '2027-03-08', 270_000],
  ['2027-03-11', '2027-03-10', 270_000],
  ['2027-03-10', '2027-03-08', 170_000],
  ['2027-03-10', '2027-03-12', 270_000],
])(
  '€3,200 then €4,200, with €1,500 claimed for %s, leaves %s with %i',
  (other, date, remaining) => {
    const claims = other ? [{ status: 'open', amount: 150_000, incidentDate: other }] : undefined;
    const booking = { ...raised, claimsReserved: other ? 150_000 : 0 };
    expect(remainingFor(date, { booking, claims, now })).toBe(remaining);
  },
);

test('the middle one of three limits can be the one that binds', () => {
  const claims = [
    { status: 'approved', amount: 400_000, approvedAmount: 300_000, incidentDate: '2027-03-15' },
    { status: 'reviewing', amount: 50_000, incidentDate: '2027-03-16' },
    { status: 'rejected', amount: 70_000, incidentDate: '2027-03-01', underAppeal: true },
  ];
  const booking = { ...raisedTwice, claimsApproved: 300_000, claimsReserved: 50_000 };
  expect(remainingFor('2027-03-01', { booking, claims, now })).toBe(70_000);
});

// Decided exactly 30 days before `now`.
const claimThatIs = (status, fields) => ({
  status,
  amount: 100,
  paidAmount: 0,
  decidedAt: '2027-03-01T12:00:00Z',
  timeZone: 'Asia/Tokyo',
  ...fields,
});
const partly = (fields) => claimThatIs('approved', { approvedAmount: 60, ...fields });
const APPEALED = { appealedAt: now, underAppeal: true };

// prettier-ignore
test.each([
  [claimThatIs('open'), ['evidence', 'withdraw'], 'support', 'Support will review this claim', null],
  [claimThatIs('reviewing'), ['evidence', 'withdraw'], 'support', 'Support is reviewing this claim', null],
  [claimThatIs('open', { askedAt: now }), ['evidence', 'withdraw'], 'tenant', 'Support has a question. Answer it with evidence', null],
  [claimThatIs('rejected'), ['appeal'], 'tenant', 'If you disagree, you can appeal once', now],
  [claimThatIs('rejected', APPEALED), ['evidence'], 'support', 'Support will answer the appeal', null],
  [claimThatIs('rejected', { appealedAt: now }), [], null, 'This claim is closed', null],
  [claimThatIs('rejected', { withdrawnAt: now }), [], null, 'This claim is closed', null],
  [partly({ paidAmount: 59 }), ['appeal'], 'support', 'Support will get in touch to pay what is owed', now],
  [partly({ paidAmount: 60 }), ['appeal'], 'tenant', 'If you disagree, you can appeal once', now],
  [partly({ approvedAmount: 100 }), [], 'support', 'Support will get in touch to pay what is owed', null],
  [partly({ approvedAmount: 100, paidAmount: 100 }), [], null, 'All that was approved is paid', null],
])('claim %# offers the tenant its actions and says who is next', (claim, actions, actor, message, deadline) => {
  expect(claimActions(claim, 'tenant', now)).toEqual(actions);
  expect(claimActions(claim, 'host', now)).toEqual([]);
  expect(claimNextStep(claim, 'tenant', now)).toEqual({ actor, message, deadline });
});

test('the host learns nothing of a question or an appeal', () => {
  expect(claimNextStep(claimThatIs('open', { askedAt: now }), 'host', now)).toMatchObject({
    actor: 'support',
    message: 'Support decides this claim. You have nothing to do or pay',
  });
  expect(claimNextStep(partly(APPEALED), 'host', now)).toMatchObject({
    actor: null,
    message: 'You have nothing to do or pay',
  });
});

// prettier-ignore
test.each([
  ['appeal', claimThatIs('reviewing'), 'not_appealable', 'Only a rejection or a partial approval can be appealed'],
  ['appeal', partly(APPEALED), 'already_appealed', 'A claim can be appealed once'],
  ['appeal', partly({ decidedAt: '2027-03-01T11:59:59.999Z' }), 'appeal_closed', 'The time to appeal ended on 31 Mar 2027, 20:59'],
  ['withdraw', partly(APPEALED), 'claim_decided', 'This claim is already partly approved'],
])('a refused %s says why: %#', (action, claim, code, message) => {
  expect(findClaimActionBlocker(claim, action, now)).toEqual({ code, message });
});

test.each([
  [
    ['filed', 100, 'Filed'],
    ['reviewing', null, 'Under review'],
    ['question', null, 'Question from support'],
    ['evidence_added', null, 'Evidence added'],
    ['approved', 10, 'Partly approved'],
    ['rejected', null, 'Corrected: rejected'],
    ['appealed', null, 'Appealed'],
    ['question', null, 'Question from support'],
    ['approved', 99, 'Appeal answered: partly approved'],
    ['paid', 50, 'Payment made'],
    ['approved', 100, 'Corrected: approved'],
  ],
  [['withdrawn', null, 'Withdrawn']],
  [['appeal_withdrawn', null, 'Appeal withdrawn']],
])('each step of timeline %# keeps the label that it had at the time', (...steps) => {
  const timeline = steps.map(([type, amount]) => ({ type, amount }));
  expect(labelClaimEvents({ amount: 100, timeline }).map(Object.values)).toEqual(steps);
});

test('each piece of news about a claim says what happened', () => {
  expect(CLAIM_NEWS.map((news) => Object.values(news).join(' | '))).toEqual([
    'insurance | claim_filed | Claim filed | neutral',
    'insurance | claim_evidence_added | Evidence added to your claim | neutral',
    'insurance | claim_reviewing | Claim under review | neutral',
    'insurance | claim_question | Support has a question about your claim | todo',
    'insurance | claim_approved | Claim approved | good',
    'insurance | claim_partly_approved | Claim partly approved | neutral',
    'insurance | claim_rejected | Claim rejected | bad',
    'insurance | claim_withdrawn | Claim withdrawn | neutral',
    'insurance | claim_appealed | Appeal sent | neutral',
    'insurance | claim_paid | Payment made on your claim | good',
  ]);
});
