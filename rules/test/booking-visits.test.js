import { visitReminderAt } from '../src/booking-deadlines.js';
import { suggestVisitTimes, upcomingVisit, visitReminderTime } from '../src/booking-visits.js';
import { formatInstant, instantInZone, timeInZone, toIso } from '../src/calendar.js';
import { accepted, active, now } from './stays.js';

const slot = (weekday, from, to) => ({ weekday, from, to });
const WEDNESDAYS = [slot(3, '16:00', '18:00')];

const suggestionsFor = (booking, accessHours) =>
  suggestVisitTimes({ ...booking, listing: { accessHours } }, now).map((instant) =>
    formatInstant(instant, booking.timeZone).replace(' 2027,', ''),
  );

test.each([
  [accepted(), ['10 Mar 16:00', '17 Mar 16:00']],
  [accepted({ startDate: '2027-02-20' }), ['3 Mar 16:00', '10 Mar 16:00']],
  [active({ startDate: '2027-03-10' }), ['3 Mar 16:00', '10 Mar 16:00']],
  [active({ state: 'ending' }), ['9 Jun 16:00', '16 Jun 16:00']],
  [active({ state: 'ending', endDate: '2027-03-09' }), ['3 Mar 16:00']],
  [active({ state: 'ending', endDate: '2027-03-03' }), ['3 Mar 16:00', '10 Mar 16:00']],
])('suggestions are near the start date, the end date or today %#', (booking, expected) => {
  expect(suggestionsFor(booking, WEDNESDAYS)).toEqual(expected);
});

test('suggestions are the six nearest usual times within the access hours', () => {
  const hours = [
    slot(3, '18:00', '24:00'),
    slot(3, '08:00', '20:00'),
    slot(6, '10:00', '19:00'),
    slot(0, '07:30', '10:00'),
  ];
  expect(suggestionsFor(accepted(), hours)).toEqual([
    '10 Mar 10:00',
    '10 Mar 18:00',
    '13 Mar 10:00',
    '13 Mar 18:00',
    '14 Mar 07:30',
    '17 Mar 10:00',
  ]);
});

test('with no time left to answer before the end date, they come after it', () => {
  const ending = active({ state: 'ending', endDate: '2027-03-09' });
  expect(suggestionsFor(ending, [slot(3, '15:59', '17:00')])).toEqual(['10 Mar 15:59']);
});

test('a visit is reminded 24 h before, unless it was agreed later or has passed', () => {
  expect(visitReminderTime('2027-03-04T12:01:00Z', now)).toBe('2027-03-03T12:01:00.000Z');
  expect(visitReminderTime('2027-03-04T12:00:00Z', now)).toBeNull();
  const booking = { visitAt: '2027-03-03T12:00:00Z', visitReminderAt: '2027-03-02T12:00:00.000Z' };
  expect(toIso(visitReminderAt(booking, now - 1))).toBe(booking.visitReminderAt);
  expect(visitReminderAt(booking, now)).toBeUndefined();
  expect(upcomingVisit(booking, now)).toBeNull();
});

test.each([
  ['Europe/Berlin', '2027-03-28', '01:30', '2027-03-28T00:30:00.000Z'],
  ['Europe/Berlin', '2027-03-28', '10:00', '2027-03-28T08:00:00.000Z'],
  ['America/Los_Angeles', '2027-03-14', '08:00', '2027-03-14T15:00:00.000Z'],
  ['Asia/Kathmandu', '2027-01-01', '00:00', '2026-12-31T18:15:00.000Z'],
])('in %s, %s at %s is %s', (timeZone, date, time, instant) => {
  expect(toIso(instantInZone(date, time, timeZone))).toBe(instant);
  expect(timeInZone(instant, timeZone)).toBe(time);
});
