import { CLAIM_FLAGS, claimableItems, flagClaim } from '../src/claim-flags.js';
import { BIKE, CHAIRS, raised, raisedTwice, UNKNOWN } from './claim-fixtures.js';

const now = '2027-05-01T00:00:00Z';
// 5 March in Tokyo runs between these two instants.
const incidentDate = '2027-03-05';
const [dayBegins, dayEnds] = ['2027-03-04T15:00:00.000Z', '2027-03-05T14:59:59.999Z'];
const [dayBefore, dayAfter] = ['2027-03-04T14:59:59.999Z', '2027-03-05T15:00:00.000Z'];

const chairs = { id: CHAIRS, quantity: 4, value: 50, addedAt: null, removedAt: null };
const line = { itemId: CHAIRS, quantity: 3, amount: 150 };

test.each([
  [{}, {}, []],
  [{ amount: 151 }, {}, ['above_value']],
  [{ itemId: undefined, name: 'Rug', amount: 151 }, {}, ['not_listed']],
  [{ amount: undefined }, {}, []],
  [{}, { addedAt: dayEnds }, []],
  [{}, { addedAt: dayAfter }, ['added_after_incident']],
  [{}, { removedAt: dayBegins }, []],
  [{ amount: 151 }, { removedAt: dayBefore }, ['above_value', 'removed_before_incident']],
  [{}, { absences: [{ leftAt: dayBefore, backAt: dayEnds }] }, []],
  [{}, { absences: [{ leftAt: dayBegins, backAt: dayAfter }] }, []],
  [
    {},
    {
      absences: [
        { leftAt: dayBefore, backAt: dayAfter },
        { leftAt: dayAfter, backAt: now },
      ],
    },
    ['removed_before_incident'],
  ],
])('3 chairs worth 50 each, with the line %j and the item %j: %j', (changes, item, flags) => {
  const claim = { incidentDate, lines: [{ ...line, ...changes }] };
  const context = { booking: raised, items: [{ ...chairs, ...item }], now };
  expect(flagClaim(claim, context).lines).toEqual([flags]);
});

test.each([
  [{ status: 'open' }, ['already_claimed']],
  [{ status: 'reviewing' }, ['already_claimed']],
  [{ status: 'approved' }, ['already_claimed']],
  [{ status: 'rejected', underAppeal: true }, ['already_claimed']],
  [{ status: 'rejected' }, []],
  [{ status: 'rejected', withdrawnAt: now }, []],
])('an item of another claim that is %j: %j', (other, flags) => {
  const claims = [{ ...other, itemIds: [CHAIRS, BIKE] }];
  const claim = { incidentDate, itemIds: [BIKE, UNKNOWN], lines: [line, { name: 'Rug' }] };
  expect(flagClaim(claim, { booking: raised, items: [chairs], claims, now })).toEqual({
    flags: [],
    lines: [flags, ['not_listed']],
    items: { [BIKE]: flags, [UNKNOWN]: [], [CHAIRS]: flags },
  });
});

test.each([undefined, ''])('with %j for a date, nothing is flagged for its date', (date) => {
  const items = [{ ...chairs, addedAt: dayAfter, removedAt: dayBefore }];
  const claim = { amount: 420_000, incidentDate: date, itemIds: [CHAIRS] };
  expect(flagClaim(claim, { booking: raised, items, now })).toEqual({
    flags: [],
    lines: [],
    items: { [CHAIRS]: [] },
  });
});

test.each([
  [320_000, '2027-03-11', null, false],
  [320_001, '2027-03-10', null, false],
  [320_001, '2027-03-11', null, true],
  [320_001, '2027-03-25', null, true],
  [320_001, '2027-03-26', null, false],
  [420_001, '2027-04-04', null, true],
  [500_000, '2027-04-05', null, false],
  [220_000, '2027-03-12', '2027-03-01', false],
  [220_001, '2027-03-12', '2027-03-01', true],
  [220_001, '2027-03-12', '2027-03-20', true],
  [220_001, '2027-03-20', '2027-03-21', false],
  [320_001, '2027-03-26', '2027-04-30', true],
])(
  '%i for %s, beside €1,000 for %s, needs a recent raise: %s',
  (amount, date, other, isFlagged) => {
    const claims = other ? [{ status: 'open', amount: 100_000, incidentDate: other }] : undefined;
    const { flags } = flagClaim(
      { amount, incidentDate: date },
      { booking: raisedTwice, claims, now },
    );
    expect(flags).toEqual(isFlagged ? ['after_raise'] : []);
  },
);

test('each flag says what would help', () => {
  expect(Object.values(CLAIM_FLAGS).map(({ label, help }) => `${label}: ${help}`)).toEqual([
    'Above the recorded value: Add a receipt or a quote that shows this amount',
    'Not in the inventory: Add a receipt, or a photo that shows it in the space',
    'Already in another claim: Say in the description how this loss differs',
    'Added after the incident: Add a receipt, or an earlier photo that shows it in the space',
    'Taken out before the incident: Check the date, or say in the description why it was still there',
    'Needs a recently raised limit: Add a dated photo, message or report that shows when it happened',
  ]);
});

describe('a claimable item', () => {
  const row = { id: CHAIRS, name: 'Thrones', quantity: 9, value: 900, addedAt: dayBefore };
  const whenAdded = { addedQuantity: 2, addedValue: 0 };
  const itemFrom = (fields, more) =>
    claimableItems({ checkInItems: [], inventory: [{ ...row, ...fields }], ...more })[0];

  test('is as it was at check-in', () => {
    const frozen = { id: CHAIRS, name: 'Chairs', quantity: 4, value: 50 };
    expect(itemFrom(whenAdded, { checkInItems: [frozen] })).toEqual({ ...chairs, name: 'Chairs' });
  });

  test('or as it was when added later, or as it is if that was not recorded', () => {
    const later = { ...row, addedAfterCheckIn: true, removedAt: null };
    expect(itemFrom(whenAdded)).toEqual({ ...later, quantity: 2, value: 0 });
    expect(itemFrom({ addedQuantity: null, addedValue: null })).toEqual(later);
  });

  test.each([
    [{ retrievedAt: dayBefore, deletedAt: dayAfter }, ['photo'], dayBefore],
    [{ deletedAt: dayAfter }, ['photo'], dayBegins],
    [{ deletedAt: dayAfter }, [], dayAfter],
    [{}, [], null],
  ])('with %j and the check-out photos %j was removed at %s', (fields, photoUrls, removedAt) => {
    const checkOut = { at: dayBegins, items: [{ id: CHAIRS, photoUrls }] };
    expect(itemFrom(fields, { checkOut }).removedAt).toBe(removedAt);
  });
});
