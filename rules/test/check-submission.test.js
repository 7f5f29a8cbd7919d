import {
  confirmationChecks,
  freezeInventory,
  sendBackChecks,
  submissionChecks,
  validateSubmission,
} from '../src/check-submission.js';
import { findProblems } from '../src/checks.js';

const item = (digit, name, fields) => ({
  id: `00000000-0000-4000-8000-00000000000${digit}`,
  name,
  category: 'other',
  quantity: 1,
  value: 100,
  ...fields,
});
const [bike, desk, lamp] = [item(1, 'Bike'), item(2, 'Desk'), item(3, 'Lamp')];
const skis = item(4, 'Skis', { retrieved: true });
const photoUrls = [`/media/${'a'.repeat(32)}.jpg`];
const photo = ({ id }) => ({ id, photoUrls });
const noted = ({ id }, note = ' Gone ') => ({ id, note });

// prettier-ignore
test.each([
  ['in', [bike, desk, skis], [photo(bike), photo(desk)]],
  ['in', [bike, desk], [photo(bike), noted(desk)], 'photo_required', 'Add a photo of Desk'],
  ['in', [skis], [], 'required', 'Add at least one item'],
  ['in', [bike], [photo(bike), photo(desk)], 'unknown_item', "Send only items from this booking's inventory"],
  ['in', [bike], [photo(bike), photo(bike)], 'repeated_item', 'Send each item once'],
  ['out', [skis], []],
  ['out', [bike, desk], [photo(bike), noted(desk)]],
  ['out', [bike, desk, lamp], [noted(bike, ' '), { id: desk.id }], 'photo_required', 'Add a photo of Bike and 2 more, or a note that it is missing'],
])('a check-%s, whose general note excuses nothing %#', (kind, inventory, items, ...[code, message]) => {
  expect(validateSubmission({ items, note: 'Thanks!' }, { kind, inventory })).toEqual(
    code ? { items: { code, message } } : {},
  );
});

test('a check-out tells apart what is there, missing and deleted', () => {
  const entries = [photo(bike), noted(desk)];
  const checkedIn = [bike, lamp, skis].map((each) => ({ ...each, photoUrls, note: 'New' }));
  expect(freezeInventory([bike, desk, skis], entries, checkedIn)).toEqual([
    { ...bike, photoUrls, note: null, missing: false },
    { ...desk, photoUrls: [], note: 'Gone', missing: true },
    { ...lamp, photoUrls: [], note: null, missing: false, deleted: true },
  ]);
});

test('a retrieved item is kept only with a photo, and so is never missing', () => {
  expect(freezeInventory([skis], [noted(skis)], [])).toEqual([]);
  expect(freezeInventory([skis], [photo(skis)], [])).toMatchObject([{ missing: false }]);
});

const elevenPhotos = [...'0123456789a'].map((digit) => `/media/${digit.repeat(32)}.jpg`);

test.each([
  [submissionChecks, { note: '' }, 'Items is required'],
  [submissionChecks, { items: ['bike'] }, 'An item must be an object'],
  [submissionChecks, { items: [{}] }, 'An item id is required'],
  [submissionChecks, { items: [{ id: bike.id, photoUrls: elevenPhotos }] }, /10/],
  [confirmationChecks, { photoUrls: [] }, /at least/],
  [confirmationChecks, { photoUrls, note: 'x'.repeat(1001) }, 'Note can have 1,000 characters'],
  [sendBackChecks, { note: ' ' }, 'Note is required'],
  [sendBackChecks, { note: 'x'.repeat(1001) }, 'Note can have 1,000 characters'],
])('bad input is named %#', (checks, input, message) => {
  expect(Object.values(findProblems(checks, input)).pop().message).toMatch(message);
});

test('a submission has at most 2,000 items', () => {
  expect(submissionChecks.items(Array(2001).fill(photo(bike))).code).toBe('too_many');
});
