import { HOUR_MS } from '@storage/rules';
import { showTimeLeft } from '../src/components/bookings/bookingWords';
import { groupBookings } from '../src/hooks/bookings/groupBookings';

const booking = (id, state, actor = null, deadline = null) => ({
  id,
  state,
  role: 'tenant',
  nextStep: { actor, deadline },
});

test('what needs the user comes first, overdue before soonest, and the rest by state', () => {
  const groups = groupBookings([
    booking('to rate', 'ended', 'tenant', '2027-02-05T00:00:00.000Z'),
    booking('cancelled', 'cancelled'),
    booking('to check in', 'accepted', 'tenant', '2027-01-12T00:00:00.000Z'),
    booking('stored', 'active'),
    booking('in arrears', 'active', 'tenant'),
    booking('unanswered', 'requested', 'host', '2027-01-08T00:00:00.000Z'),
  ]);
  expect(groups.map(({ key, bookings }) => [key, ...bookings.map(({ id }) => id)])).toEqual([
    ['needs-you', 'in arrears', 'to check in', 'to rate'],
    ['requested', 'unanswered'],
    ['active', 'stored'],
    ['cancelled', 'cancelled'],
  ]);
});

test("a host's unpaid rent comes before everything else", () => {
  const owed = { ...booking('owed', 'active', 'tenant'), checkInAt: '2027-01-01', amountDue: 3000 };
  const asHost = (each) => ({ ...each, role: 'host' });
  const groups = groupBookings([booking('new', 'requested', 'host'), owed].map(asHost));
  expect(groups.map(({ key }) => key)).toEqual(['overdue', 'needs-you']);
});

test.each([
  [-1, 'Time is up'],
  [0.001, '1 min left'],
  [0.5, '30 min left'],
  [47.9, '47 h left'],
  [95, '3 days left'],
])('%d hours before a deadline reads "%s"', (hours, words) => {
  expect(showTimeLeft(hours * HOUR_MS, 0)).toBe(words);
});
