import { findSimilarClaim, validateClaim } from '../src/claim-entry.js';
import { linesTotal } from '../src/claim-lines.js';
import { coveredDates } from '../src/coverage.js';
import { BIKE, CHAIRS, documents, photos, raised, UNKNOWN } from './claim-fixtures.js';

const items = [
  { id: BIKE, name: 'Bike', quantity: 1 },
  { id: CHAIRS, name: 'Chairs', quantity: 4 },
];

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
  validateClaim({ ...valid, ...changes }, { booking: active, now, items, ...context });

test.each([
  { amount: 1 },
  { amount: 120_000 },
  { description: ' 0123456789 ' },
  { description: '🌊'.repeat(2000) },
  { description: '屋根から水が漏れました' },
  { photoUrls: photos(30), documentUrls: documents(10), lines: [] },
  { incidentDate: '2027-02-01' },
  { incidentDate: '2027-03-01' },
  { cause: 'theft', itemIds: [BIKE], policeReference: '' },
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
  ['photoUrls', photos(31), 'too_many', 'Photos: at most 30 are allowed'],
  ['documentUrls', documents(11), 'too_many', 'Documents: at most 10 are allowed'],
  ['lines', 'a bike', 'invalid', 'Lines must be a list'],
  ['lines', Array(201).fill({}), 'too_many', 'Lines: at most 200 are allowed'],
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
  ['itemIds', [BIKE, UNKNOWN], 'unknown_item', "Pick only items from this booking's inventory"],
  ['itemIds', ['bike'], 'invalid', 'An item must be a UUID', 'itemIds.0'],
  ['itemIds', Array(2001).fill(BIKE), 'too_many', 'Items: at most 2000 are allowed'],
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

test('a claim is similar if both date and amount match, and it is not withdrawn', () => {
  const earlier = [
    { ...valid, amount: 101 },
    { ...valid, withdrawnAt: now },
    { ...valid, incidentDate: '2027-02-06' },
  ];
  expect(findSimilarClaim(valid, earlier)).toBeUndefined();
  expect(findSimilarClaim(valid, [...earlier, valid])).toBe(valid);
});

test('a claim that names no item needs no inventory to be checked', () => {
  expect(problemsOf({}, { items: undefined })).toEqual({});
});

test.each([
  ['2027-03-10', 'You can claim up to €3,200.00'],
  ['2027-03-11', 'You can claim up to €4,200.00'],
  ['', 'You can claim up to €4,200.00'],
])('an incident on "%s" is held against its own limit', (incidentDate, message) => {
  const context = { booking: raised, now: '2027-03-15T00:00:00Z' };
  expect(problemsOf({ amount: 420_001, incidentDate }, context).amount.message).toBe(message);
});

describe('lines', () => {
  const bike = { itemId: BIKE, quantity: 1, loss: 'lost', amount: 60 };
  const chairs = { itemId: CHAIRS, quantity: 4, loss: 'repair', amount: 40 };
  const rug = { name: 'Rug', quantity: 9000, loss: 'lost', amount: 1 };

  test.each([
    [100, [bike, { ...chairs, name: null, photoUrls: photos(1) }]],
    [61, [{ ...rug, itemId: null }, bike]],
    [200, Array(200).fill(rug)],
  ])('that add up to %i are accepted', (amount, lines) => {
    expect(problemsOf({ amount, lines })).toEqual({});
  });

  // prettier-ignore
  test.each([
    [{ itemId: BIKE, quantity: 1 }, 'itemId', 'repeated_item', 'Bike has a line already'],
    [{ itemId: UNKNOWN }, 'itemId', 'unknown_item', "Pick an item from this booking's inventory"],
    [{ itemId: 'chairs' }, 'itemId', 'invalid', 'An item must be a UUID'],
    [{ itemId: null }, 'name', 'required', 'Pick an item, or name the thing'],
    [{ name: 'Stools' }, 'name', 'not_allowed', 'A line has an item or a name, not both'],
    [{ quantity: 5 }, 'quantity', 'above_stored', 'You stored only 4'],
    [{ quantity: 0 }, 'quantity', 'too_small', 'Quantity must be at least 1'],
    [{ quantity: { valueOf: 1, toString: 1 } }, 'quantity', 'invalid', 'Quantity must be a whole number'],
    [{ loss: 'wet' }, 'loss', 'invalid', 'Loss must be one of: lost, repair'],
    [{ amount: undefined }, 'amount', 'required', 'Amount is required'],
    [{ photoUrls: [...photos(1), '/media/ffffffffffffffff.jpg'] }, 'photoUrls', 'not_in_claim', "A line's photos must be among the claim's photos"],
    [{ photoUrls: photos(31) }, 'photoUrls', 'too_many', 'Photos: at most 30 are allowed'],
    [{ photoUrls: 7 }, 'photoUrls', 'invalid', 'Photos must be a list'],
  ])('refuses case %#, by its path', (changes, field, code, message) => {
    const lines = [bike, rug, { ...chairs, ...changes }];
    expect(problemsOf({ amount: 101, lines })).toEqual({
      lines: { code, message },
      [`lines.2.${field}`]: { code, message },
    });
  });

  test.each([99, 101])('of 100 refuse an amount of %i', (amount) => {
    expect(problemsOf({ amount, lines: [bike, chairs] })).toEqual({
      amount: { code: 'wrong_sum', message: 'The amount must be the sum of the lines' },
    });
  });

  test('a malformed one hides no problem of another', () => {
    const problems = problemsOf({ lines: [null, { ...chairs, quantity: 5, loss: 'wet' }] });
    expect(problems).toMatchObject({
      'lines.0': { message: 'A line is required' },
      'lines.1.quantity': { code: 'above_stored' },
      'lines.1.loss': { code: 'invalid' },
    });
  });

  test('add up while one is still empty', () => {
    expect(linesTotal([bike, {}, chairs])).toBe(100);
  });
});

test('the last of 200 lines is still held against the inventory', () => {
  const line = { quantity: 1, loss: 'lost', amount: 1 };
  const lines = [...Array(199).fill({ ...line, name: 'Box' }), { ...line, itemId: UNKNOWN }];
  expect(Object.keys(problemsOf({ amount: 200, lines }))).toEqual(['lines', 'lines.199.itemId']);
});

test('a line that is no object has just that problem', () => {
  expect(Object.keys(problemsOf({ lines: [7] }))).toEqual(['lines', 'lines.0']);
});
