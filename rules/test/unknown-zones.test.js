import { dateInZone, DAY_MS, formatInstant, OLDER_ZONES, toMs } from '../src/calendar.js';

const { DateTimeFormat } = Intl;
const UNKNOWN = [...Object.keys(OLDER_ZONES), 'Atlantic/Atlantis'];

beforeAll(() => {
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (UNKNOWN.includes(options.timeZone)) throw new RangeError('Invalid timezone name!');
    return new DateTimeFormat(locale, options);
  });
});

test.each(Object.keys(OLDER_ZONES))('a phone that lacks %s shows its time all year', (timeZone) => {
  const clock = new DateTimeFormat('en-GB', { timeStyle: 'short', timeZone });
  for (let week = 0; week < 53; week += 1) {
    const instant = toMs('2027-01-04T22:30:00Z') + week * 7 * DAY_MS;
    expect(formatInstant(instant, timeZone).slice(-5)).toBe(clock.format(instant));
  }
});

test("any other unknown zone is an error on the server, and the phone's own on a phone", () => {
  const instant = '2027-03-01T12:00:00Z';
  expect(() => dateInZone(instant, 'Atlantic/Atlantis')).toThrow(RangeError);
  globalThis.HermesInternal = {};
  expect(formatInstant(instant, 'Atlantic/Atlantis')).toBe(formatInstant(instant));
});
