import {
  addDaysTo,
  addMonthsTo,
  dateInZone,
  fromPickerDate,
  isCalendarDate,
  startOfDate,
  toPickerDate,
} from '../src/calendar.js';

test.each([
  ['2027-01-31', ['2027-02-28', '2027-03-31', '2027-04-30']],
  ['2028-01-31', ['2028-02-29', '2028-03-31', '2028-04-30']],
])('the months after %s are %j', (date, renewals) => {
  expect([1, 2, 3].map((months) => addMonthsTo(date, months))).toEqual(renewals);
});

test.each([
  'Europe/Berlin',
  'America/Havana',
  'America/Santiago',
  'Asia/Beirut',
  'Atlantic/Azores',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
])('in %s, every day of a year starts at its first instant', (zone) => {
  for (let date = '2027-01-01'; date < '2028-01-01'; date = addDaysTo(date, 1)) {
    const start = startOfDate(date, zone);
    expect([dateInZone(start - 1, zone), dateInZone(start, zone)]).toEqual([
      addDaysTo(date, -1),
      date,
    ]);
  }
});

test('a date picked just after midnight stays that date', () => {
  expect(fromPickerDate(new Date(2027, 7, 27, 0, 15))).toBe('2027-08-27');
  expect(fromPickerDate(toPickerDate('2027-08-27'))).toBe('2027-08-27');
});

test.each(['2027-02-29', '2027-13-01', '2027-1-1', '2027-01-01T00:00', 20270101])(
  '%j is no date',
  (value) => {
    expect(isCalendarDate(value)).toBe(false);
  },
);
