import fc from 'fast-check';
import { findProblems } from '../src/checks.js';
import {
  canMoveClaim,
  CLAIM_EVENT_LABELS,
  claimEventName,
  claimShare,
  describeOutcome,
  coveredDates,
  decisionChecks,
  findSimilarClaim,
  validateClaim,
  validateDecision,
  validateEvidence,
} from '../src/claims.js';
import { CLAIM_STATUSES } from '../src/enums.js';

const ITEM = '11111111-1111-4111-8111-111111111111';
const OTHER_ITEM = '22222222-2222-4222-8222-222222222222';
const photos = (count) => Array(count).fill('/media/0123456789abcdef0123.jpg');

// In Tokyo, check-in is on 1 February and now is 1 March. In UTC, both are a day earlier.
const now = '2027-02-28T15:00:00Z';
const active = {
  state: 'active',
  currency: 'EUR',
  declaredValue: 620_000,
  claimsReserved: 380_000,
  timeZone: 'Asia/Tokyo',
  checkInAt: '2027-01-31T15:00:00Z',
};
const ended = { ...active, state: 'ended', checkOutAt: '2027-02-09T15:00:00Z' };
const valid = {
  amount: 100,
  description: 'The roof leaked',
  photoUrls: photos(1),
  incidentDate: '2027-02-05',
};

const problemsOf = (changes, context) =>
  validateClaim(
    { ...valid, ...changes },
    { booking: active, now, knownItemIds: [ITEM], ...context },
  );

test.each([
  { amount: 1 },
  { amount: 120_000 },
  { description: ' 0123456789 ' },
  { description: '🌊'.repeat(2000) },
  { description: '屋根から水が漏れました' },
  { photoUrls: photos(10) },
  { incidentDate: '2027-02-01' },
  { incidentDate: '2027-03-01' },
  { cause: 'theft', itemIds: [ITEM], policeReference: '' },
  { cause: null, itemIds: null },
])('accepts claim %#', (changes) => {
  expect(problemsOf(changes)).toEqual({});
});

test.each([
  ['amount', undefined, 'required', 'Amount is required'],
  ['amount', 0, 'too_small', 'Amount must be above zero'],
  ['amount', 120_001, 'above_coverage', 'You can claim up to €1,200.00'],
  ['amount', 1e14, 'above_coverage', 'You can claim up to €1,200.00'],
  [
    'description',
    '   012345678   ',
    'too_short',
    'Description needs at least 10 characters. Add 1',
  ],
  ['description', '🌊'.repeat(9), 'too_short', 'Description needs at least 10 characters. Add 1'],
  ['description', '🌊'.repeat(2001), 'too_long', 'Description can have 2,000 characters. Remove 1'],
  [
    'description',
    'The roof\0 leaked',
    'invalid',
    "Description has a character that can't be stored",
  ],
  ['photoUrls', [], 'required', 'Add at least one photo'],
  ['photoUrls', photos(11), 'too_many', 'Photos: at most 10 are allowed'],
  ['incidentDate', '2027-02-30', 'invalid', 'Incident date must be a date as YYYY-MM-DD'],
  [
    'incidentDate',
    '2027-01-31',
    'before_check_in',
    'Coverage began on 1 Feb 2027. Pick a day from then',
  ],
  [
    'incidentDate',
    '2027-03-02',
    'in_future',
    'The date is in the future. Pick 1 Mar 2027 or earlier',
  ],
  ['cause', 'moths', 'invalid', 'Cause must be one of: theft, water, fire, damage, other'],
  ['itemIds', [ITEM, OTHER_ITEM], 'unknown_item', "Pick only items from this booking's inventory"],
  ['itemIds', ['bike'], 'invalid', 'An item must be a UUID', 'itemIds.0'],
  ['itemIds', Array(2001).fill(ITEM), 'too_many', 'Items: at most 2000 are allowed'],
  [
    'policeReference',
    'x'.repeat(81),
    'too_long',
    'Police reference can have 80 characters. Remove 1',
  ],
])('refuses case %#, on %s', (field, value, code, message, path = field) => {
  const found = { code, message };
  expect(problemsOf({ [field]: value })).toEqual({ [field]: found, [path]: found });
});

test('after check-out, the last covered day is the check-out date', () => {
  expect(coveredDates(ended, now)).toEqual({ first: '2027-02-01', last: '2027-02-10' });
  expect(problemsOf({ incidentDate: '2027-02-10' }, { booking: ended })).toEqual({});
  expect(problemsOf({ incidentDate: '2027-02-11' }, { booking: ended }).incidentDate).toEqual({
    code: 'after_check_out',
    message: 'Coverage ended on 10 Feb 2027. Pick a day up to then',
  });
});

test("the most that can be claimed is given in the user's locale", () => {
  expect(problemsOf({ amount: 120_001 }, { locale: 'de' }).amount.message).toBe(
    'You can claim up to 1.200,00\u00a0€',
  );
});

test('a claim is similar if both date and amount match', () => {
  const earlier = [
    { ...valid, amount: 101 },
    { ...valid, incidentDate: '2027-02-06' },
  ];
  expect(findSimilarClaim(valid, earlier)).toBeUndefined();
  expect(findSimilarClaim(valid, [...earlier, valid])).toBe(valid);
});

const NEEDS_CONTENT = { note: { code: 'required', message: 'Add a photo or a note' } };

test.each([
  [{ note: 'Receipt' }, {}],
  [{ photoUrls: photos(1), note: '' }, {}],
  [{}, NEEDS_CONTENT],
  [{ note: ' ', photoUrls: [] }, NEEDS_CONTENT],
  [{ note: 5 }, { note: { code: 'invalid', message: 'Note must be text' } }],
  [{ photoUrls: photos(11) }, { photoUrls: expect.objectContaining({ code: 'too_many' }) }],
])('evidence %#', (evidence, problems) => {
  expect(validateEvidence(evidence)).toEqual(problems);
});

test('a claim goes from open to reviewing, and then to a decision', () => {
  const moves = CLAIM_STATUSES.flatMap((status) =>
    CLAIM_STATUSES.filter((to) => canMoveClaim({ status }, to)).map((to) => [
      status,
      CLAIM_EVENT_LABELS[to],
    ]),
  );
  expect(moves).toEqual([
    ['open', 'Under review'],
    ['reviewing', 'Approved'],
    ['reviewing', 'Rejected'],
  ]);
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
  expect(validateDecision(decision, { amount: 1000, currency: 'EUR' })).toEqual(problems);
});

test("a decision's bad fields are named", () => {
  const problems = findProblems(decisionChecks, { approvedAmount: 0, reason: 'x'.repeat(2001) });
  expect(Object.values(problems).map(({ message }) => message)).toEqual([
    'Status is required',
    'Approved amount must be above zero',
    'Reason can have 2,000 characters. Remove 1',
  ]);
});

test.each([
  [{ status: 'open' }, 900, 0],
  [{ status: 'reviewing' }, 900, 0],
  [{ status: 'approved', approvedAmount: 400 }, 0, 400],
  [{ status: 'rejected', approvedAmount: null }, 0, 0],
])('a claim of 900 that is %j reserves %i and uses %i', (claim, reserved, approved) => {
  expect(claimShare({ amount: 900, ...claim })).toEqual({ reserved, approved });
});

test('pending plus approved never exceeds the limit', () => {
  const step = fc.record({
    amount: fc.integer({ min: -1, max: 6000 }),
    decision: fc.record({
      status: fc.constantFrom(...CLAIM_STATUSES),
      approvedAmount: fc.option(fc.integer({ min: 1, max: 6000 })),
    }),
  });
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 9000 }),
      fc.array(step, { size: 'medium' }),
      (declaredValue, steps) => {
        const booking = {
          ...active,
          currency: 'JPY',
          declaredValue,
          claimsReserved: 0,
          claimsApproved: 0,
        };
        for (const { amount, decision } of steps) {
          if (problemsOf({ amount }, { booking }).amount) continue;
          const claim = { amount, currency: 'JPY', status: 'open' };
          const isDecided = !validateDecision(decision, claim).approvedAmount;
          const { reserved, approved } = claimShare(isDecided ? { ...claim, ...decision } : claim);
          booking.claimsReserved += reserved;
          booking.claimsApproved += approved;
          expect(booking.claimsReserved + booking.claimsApproved).toBeLessThanOrEqual(
            Math.min(declaredValue, 5000),
          );
        }
      },
    ),
  );
});

test.each([
  [{ status: 'approved', approvedAmount: 100 }, 'approved'],
  [{ status: 'approved', approvedAmount: 99 }, 'partly approved'],
  [{ status: 'rejected', approvedAmount: null }, 'rejected'],
  [{ status: 'rejected', withdrawnAt: '2027-03-01T12:00:00Z' }, 'withdrawn'],
])('a claim of 100 with %j is %s', (fields, outcome) => {
  expect(describeOutcome({ amount: 100, ...fields })).toBe(outcome);
});

test("a partial approval renames the approval's event, and no other", () => {
  const partly = { status: 'approved', amount: 100, approvedAmount: 99 };
  const names = ['filed', 'approved'].map((type) => claimEventName(type, partly));
  expect(names).toEqual(['filed', 'partly_approved']);
});
