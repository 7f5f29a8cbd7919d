// Calendar dates are 'YYYY-MM-DD' strings, which compare with < and >.
// An instant is a Date, an ISO string or epoch milliseconds.
import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;
// Every zone is a whole number of quarter hours from UTC, and less than 16 hours.
const QUARTER_HOUR_MS = HOUR_MS / 4;

const DAY_PARTS = { day: 'numeric', month: 'short', year: 'numeric' };
const TIME_PARTS = { hour: '2-digit', minute: '2-digit' };
const STYLES = {
  digits: ['en-US', { year: 'numeric', month: '2-digit', day: '2-digit' }],
  time: ['en-GB', TIME_PARTS],
  date: ['en-GB', DAY_PARTS],
  instant: ['en-GB', { ...DAY_PARTS, ...TIME_PARTS }],
};
const formatters = new Map();

/** Names that are too new for some phones, each with an older zone that keeps the same time. */
export const OLDER_ZONES = {
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'America/Cayenne',
  'America/Nuuk': 'America/Godthab',
  'America/Punta_Arenas': 'America/Cayenne',
  'Asia/Atyrau': 'Asia/Aqtau',
  'Asia/Famagusta': 'Asia/Nicosia',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Asia/Qostanay': 'Asia/Aqtobe',
  'Asia/Yangon': 'Asia/Rangoon',
  'Europe/Kyiv': 'Europe/Kiev',
  'Europe/Saratov': 'Europe/Samara',
  'Pacific/Kanton': 'Pacific/Enderbury',
};

/** Hermes throws on a zone that the phone doesn't know. The last resort is the phone's own. */
function formatterFor(style, timeZone) {
  const [locale, options] = STYLES[style];
  try {
    return new Intl.DateTimeFormat(locale, { ...options, timeZone });
  } catch (error) {
    // The server's dates decide about money, so it never guesses.
    if (!timeZone || !(OLDER_ZONES[timeZone] || globalThis.HermesInternal)) throw error;
    return formatterFor(style, OLDER_ZONES[timeZone]);
  }
}

// Building a formatter costs about fifty times as much as using one.
function format(style, instant, timeZone) {
  const key = `${style} ${timeZone}`;
  if (!formatters.has(key)) formatters.set(key, formatterFor(style, timeZone));
  return formatters.get(key).format(new Date(instant));
}

export const toMs = (instant) => new Date(instant).getTime();
export const toIso = (instant) => new Date(instant).toISOString();

export const addDaysTo = (date, days) => toIso(toMs(date) + days * DAY_MS).slice(0, 10);

export const laterDate = (one, other) => (one > other ? one : other);

export const isCalendarDate = (value) =>
  typeof value === 'string' &&
  /^[12]\d{3}-\d\d-\d\d$/.test(value) &&
  !Number.isNaN(toMs(value)) &&
  addDaysTo(value, 0) === value;

/** The date that a picker's Date shows on this device. `toISOString` would shift it. */
export const fromPickerDate = (picked) => lightFormat(picked, 'yyyy-MM-dd');
export const toPickerDate = (date) => new Date(`${date}T12:00:00`);

const MAX_REMEMBERED = 5000;

/** One booking asks for the same few dates dozens of times, and Intl is slow. */
function remembering(compute) {
  const answers = new Map();
  return (first, second) => {
    const key = `${first} ${second}`;
    if (answers.size >= MAX_REMEMBERED) answers.clear();
    if (!answers.has(key)) answers.set(key, compute(first, second));
    return answers.get(key);
  };
}

/** A day that the month lacks becomes its last day: 31 Jan + 1 is 28 Feb. */
export const addMonthsTo = remembering((date, months) =>
  fromPickerDate(addMonths(toPickerDate(date), months)),
);

const dateOfQuarterHour = remembering((quarter, timeZone) => {
  const [month, day, year] = format('digits', quarter * QUARTER_HOUR_MS, timeZone).match(/\d+/g);
  return `${year}-${month}-${day}`;
});

export const dateInZone = (instant, timeZone) =>
  dateOfQuarterHour(Math.floor(toMs(instant) / QUARTER_HOUR_MS), timeZone);

/**
 * The first instant of a date in a zone, in epoch milliseconds. Found by halving, because the
 * zone libraries read offsets through parts of Intl that Hermes lacks.
 */
export const startOfDate = remembering((date, timeZone) => {
  let step = 16 * HOUR_MS;
  let lastBefore = toMs(date) - step;
  for (; step >= QUARTER_HOUR_MS; step /= 2) {
    if (dateInZone(lastBefore + step, timeZone) < date) lastBefore += step;
  }
  return lastBefore + QUARTER_HOUR_MS;
});

/** 'HH:MM' on the zone's clocks. */
export const timeInZone = (instant, timeZone) => format('time', instant, timeZone);

/** When the zone's clocks show a date and 'HH:MM', in epoch milliseconds. */
export function instantInZone(date, time, timeZone) {
  const wanted = toMs(`${date}T${time}Z`);
  const offsetAt = (instant) =>
    toMs(`${dateInZone(instant, timeZone)}T${timeInZone(instant, timeZone)}Z`) - instant;
  // Twice, since the clocks may change between the first guess and the answer.
  return wanted - offsetAt(wanted - offsetAt(wanted));
}

export const formatDate = (date) => format('date', date, 'UTC');

/** Without a zone, the device's own is used. */
export const formatInstant = (instant, timeZone) => format('instant', instant, timeZone);
