import { findListingProblems, publishBlockers } from '../src/listings.js';
import { mergeAccessHours } from '../src/access-hours.js';
import { commonestCurrency, CURRENCY_SAMPLE } from '../src/search.js';

const media = (count, extension) =>
  Array.from({ length: count }, (_, index) => `/media/0123456789abcdef${index}.${extension}`);
const slot = (from, to, weekday = 1) => [{ weekday, from, to }];

const readyHost = { idStatus: 'verified', payoutReady: true };
const complete = {
  title: 'Dry cellar',
  type: 'basement',
  address: 'Rua Augusta 1',
  lat: 0,
  lon: 0,
  totalAreaM2: 8.29,
  pricePerM2Month: 1_000_000_000,
  currency: 'EUR',
  accessHours: slot('00:00', '24:00'),
  mediaUrls: [...media(20, 'jpg'), ...media(5, 'mp4')],
};

test('a complete listing at every limit passes, and so does an empty draft', () => {
  expect(findListingProblems(complete)).toEqual({});
  expect(findListingProblems({})).toEqual({});
  expect(publishBlockers(complete, readyHost)).toEqual([]);
});

test.each([
  ['title', 'x'.repeat(61), 'too_long'],
  ['title', null, 'required'],
  ['totalAreaM2', 0.49, 'too_small'],
  ['totalAreaM2', 10_000.01, 'too_large'],
  ['totalAreaM2', 2.555, 'too_precise'],
  ['pricePerM2Month', 0, 'too_small'],
  ['pricePerM2Month', 1_000_000_001, 'too_large'],
  ['facilities', ['pool'], 'invalid', 'facilities.0'],
  ['accessHours', slot('9:00', '17:00'), 'invalid', 'accessHours.0.from'],
  ['accessHours', slot('17:00', '17:00'), 'invalid', 'accessHours.0'],
  ['accessHours', slot('09:00', '17:00', 7), 'too_large', 'accessHours.0.weekday'],
  ['mediaUrls', media(21, 'jpg'), 'too_many'],
  ['mediaUrls', media(6, 'mp4'), 'too_many'],
])('%s: refuses case %#', (field, value, code, path = field) => {
  const found = { code, message: expect.any(String) };
  expect(findListingProblems({ [field]: value })).toEqual({ [field]: found, [path]: found });
});

test('half a point is refused', () => {
  expect(Object.keys(findListingProblems({ lat: 1 }, complete))).toEqual(['lon']);
});

test('the total can go down to what is taken, and no further', () => {
  expect(findListingProblems({ totalAreaM2: 3 }, { takenAreaM2: 3 })).toEqual({});
  const { totalAreaM2 } = findListingProblems({ totalAreaM2: 2.99 }, { takenAreaM2: 3 });
  expect(totalAreaM2.code).toBe('below_taken');
});

test('only a published listing has to stay complete', () => {
  const changes = { mediaUrls: media(1, 'mp4'), accessHours: [] };
  expect(findListingProblems(changes, { ...complete, state: 'draft' })).toEqual({});
  const problems = findListingProblems(changes, { ...complete, state: 'active' });
  expect(Object.keys(problems)).toEqual(['accessHours', 'mediaUrls']);
});

test('a paused listing may lose its photos, but keeps an access slot', () => {
  const paused = { ...complete, state: 'paused' };
  expect(findListingProblems({ mediaUrls: [] }, paused)).toEqual({});
  expect(findListingProblems({ accessHours: complete.accessHours }, paused)).toEqual({});
  expect(findListingProblems({ accessHours: [] }, paused)).toEqual({
    accessHours: { code: 'required', message: expect.stringContaining('reach their things') },
  });
});

test('an address needs something that can be seen', () => {
  expect(findListingProblems({ address: ' \u200b\u2060' }).address.code).toBe('required');
  expect(findListingProblems({ address: '\u200bTorstraße 1\u200b' })).toEqual({});
});

test('blockers name what the host and the listing lack', () => {
  const listing = { ...complete, lat: null, mediaUrls: media(1, 'mp4') };
  const blockers = publishBlockers(listing, { idStatus: 'pending', payoutReady: false });
  expect(blockers.map(({ code }) => code)).toEqual([
    'id_not_verified',
    'payout_not_ready',
    'no_point',
    'no_photo',
  ]);
});

test('hours may end at 00:00, and those that overlap or touch become one slot', () => {
  const typed = [
    ...slot('20:00', '00:00'),
    ...slot('10:00', '12:00', 2),
    ...slot('09:00', '18:00'),
    ...slot('10:00', '16:00'),
    ...slot('18:00', '19:00'),
  ];
  expect(findListingProblems({ accessHours: typed })).toEqual({});
  expect(mergeAccessHours(typed)).toEqual([
    ...slot('09:00', '19:00'),
    ...slot('20:00', '24:00'),
    ...slot('10:00', '12:00', 2),
  ]);
});

test.each([
  [[], null],
  [['EUR', 'GBP', 'GBP'], 'GBP'],
  [['EUR', 'GBP', 'GBP', 'EUR'], 'EUR'],
  [[...Array(CURRENCY_SAMPLE).fill('CHF'), ...Array(50).fill('EUR')], 'CHF'],
])("a search's currency is the commonest among the nearest spaces (%#)", (codes, currency) => {
  expect(commonestCurrency(codes.map((code) => ({ currency: code })))).toBe(currency);
});

test('a listing that the gateway could never charge for is refused by field', () => {
  const limits = { currencies: ['EUR'], minimumCharge: { EUR: 50 } };
  const fieldsOf = (changes) => Object.keys(findListingProblems(changes, complete, limits));
  expect(fieldsOf({ currency: 'GBP' })).toEqual(['currency']);
  expect(fieldsOf({ pricePerM2Month: 6 })).toEqual(['pricePerM2Month']);
  expect(fieldsOf({ pricePerM2Month: 7 })).toEqual([]);
});
