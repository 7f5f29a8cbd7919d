import {
  changeableFields,
  changesOf,
  changesTerms,
  proposalRanges,
  resumesStay,
  validateProposal,
} from '../src/proposal.js';
import { accepted, active, now } from './stays.js';

const problemsOf = (booking, draft) => validateProposal(draft, { booking, freeAreaM2: 1.2, now });
const refusal = (field, code, message) => (code ? { [field]: { code, message } } : {});
const NOTICE = ['endDate', 'needs_notice', 'To end the stay sooner, give notice'];
const SAME = ['no_change', 'This is what you have agreed already. Change something'];

// prettier-ignore
test.each([
  [{ endDate: '2027-06-17' }],
  [{ endDate: null }],
  [{ endDate: '2037-02-28' }],
  [{ endDate: '2037-03-01' }, 'endDate', 'too_late', 'End date can be 28 Feb 2037 at the latest'],
  [{ endDate: '2027-06-15' }, ...NOTICE],
  [{ startDate: '2027-03-10' }, 'startDate', 'fixed', "The start date can't change after check-in"],
  [{ startDate: '2027-01-16', endDate: '2027-06-16', areaM2: 5 }],
  [{ areaM2: 0.5 }],
  [{ areaM2: 5.5 }, 'areaM2', 'above_free_area', 'Only 1.2 m² more is free'],
  [{ areaM2: 4.2 }, 'areaM2', 'not_a_step', 'Area goes in steps of 0.5 m²'],
  [{ areaM2: 0 }, 'areaM2', 'too_small', 'Area must be at least 0.5'],
  [{ visitAt: '2027-03-03T12:00:00.001Z', note: '' }],
  [{ visitAt: '2027-03-03T13:00+01:00' }, 'visitAt', 'in_past', 'That time has passed. Pick a later one'],
  [{ visitAt: '2037-02-28T23:00:00Z' }, 'visitAt', 'too_late', 'A visit can be 28 Feb 2037 at the latest'],
  [{ visitAt: 'noon' }, 'visitAt', 'invalid', 'Visit must be a time in ISO 8601, such as 2027-01-31T09:00:00Z'],
  [{ areaM2: 5, note: 'x'.repeat(501) }, 'note', 'too_long', 'Note can have 500 characters. Remove 1'],
  [{ note: 'Hello' }, 'endDate', ...SAME],
  [{ areaM2: 4 }, 'areaM2', ...SAME],
  [{ startDate: null, visitAt: null }, 'visitAt', ...SAME],
])('after check-in %#', (draft, ...expected) => {
  expect(problemsOf(active(), draft)).toStrictEqual(refusal(...expected));
});

// prettier-ignore
test.each([
  [{ startDate: '2027-03-03' }],
  [{ startDate: '2027-03-02' }, 'startDate', 'in_past', 'Start date has passed. Pick 3 Mar 2027 or later'],
  [{ startDate: '2027-06-02' }],
  [{ startDate: '2027-06-03' }, 'startDate', 'too_late', 'That is less than 14 days before the end date. Move that too'],
  [{ startDate: '2027-08-30', endDate: null }],
  [{ startDate: '2027-08-31', endDate: null }, 'startDate', 'too_late', 'Start date can be 30 Aug 2027 at the latest'],
  [{ endDate: '2027-03-24' }],
  [{ startDate: '2027-03-11', endDate: '2027-03-24' }, 'endDate', 'too_early', 'End date must be at least 14 days after the start. Pick 25 Mar 2027 or later'],
  [{ areaM2: 5 }, 'areaM2', 'fixed', 'The area can change after check-in'],
])('before check-in %#', (draft, ...expected) => {
  expect(problemsOf(accepted(), draft)).toStrictEqual(refusal(...expected));
});

test('only notice ends an open-ended stay', () => {
  const draft = { endDate: '2028-01-01' };
  expect(problemsOf(active({ endDate: null }), draft)).toEqual(
    refusal('endDate', 'needs_notice', 'To set an end date, give notice'),
  );
  expect(problemsOf(accepted({ endDate: null }), draft)).toEqual({});
  expect(problemsOf(accepted({ endDate: null }), { startDate: '2027-08-01' })).toEqual({});
});

test('an end date that has passed moves to today or later', () => {
  const overstay = active({ state: 'ending', endDate: '2027-02-20' });
  expect(problemsOf(overstay, { endDate: '2027-03-03' })).toEqual({});
  expect(problemsOf(overstay, { endDate: '2027-03-02' })).toEqual(
    refusal('endDate', 'in_past', 'That end date has passed'),
  );
  expect(proposalRanges(overstay, {}, now).endDate.first).toBe('2027-03-03');
});

test('a proposal keeps just what it changes', () => {
  const booking = active({ visitAt: '2027-03-05T09:00:00.000Z' });
  const draft = { areaM2: 4, endDate: null, visitAt: '2027-03-05T10:00+01:00', note: 'Hi' };
  expect(changesOf(booking, draft, now)).toStrictEqual({ endDate: null });
  expect(changesOf(booking, { areaM2: null, visitAt: null }, now)).toStrictEqual({ visitAt: null });
  expect([{ endDate: null }, { visitAt: null }].map(changesTerms)).toEqual([true, false]);
});

test('the form offers the fields and dates that would pass', () => {
  expect(changeableFields(accepted())).toEqual(['startDate', 'endDate', 'visitAt']);
  expect(changeableFields(active())).toEqual(['endDate', 'areaM2', 'visitAt']);
  expect(proposalRanges(accepted(), { startDate: '2027-04-01' }, now)).toEqual({
    startDate: { first: '2027-03-03', last: '2027-08-30' },
    endDate: { first: '2027-04-15', last: '2037-03-29' },
    visitDate: { first: '2027-03-03', last: '2037-02-28' },
  });
  const endsOf = (booking) => proposalRanges(booking, {}, now).endDate;
  expect(endsOf(active())).toEqual({ first: '2027-06-17', last: '2037-02-28' });
  expect(endsOf(active({ endDate: null }))).toBeNull();
});

test.each([
  ['ending', { endDate: '2027-03-17' }, false],
  ['ending', { endDate: '2027-03-18' }, true],
  ['ending', { endDate: null }, true],
  ['ending', { areaM2: 5 }, false],
  ['accepted', { endDate: null }, false],
])('%s with %j is active again: %s', (state, changes, expected) => {
  expect(resumesStay(active({ state }), changes, now)).toBe(expected);
});
