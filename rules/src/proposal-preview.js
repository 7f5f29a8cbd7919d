import { chargesUntil, periodStartOf } from './billing.js';
import { upcomingVisit } from './booking-visits.js';
import { dateInZone, laterDate, startOfDate, toIso } from './calendar.js';
import { priceBooking } from './pricing.js';
import { changesOf, resumesStay } from './proposal.js';

const OPEN_ENDED_PAYMENTS = 3;

const sumOf = (rows, field) => rows.reduce((sum, row) => sum + row[field], 0);

/** Months count from check-in. Until then, that is taken to be the start date, or else today. */
function asCheckedIn(booking, now) {
  const { checkInAt, startDate, timeZone } = booking;
  const expected = laterDate(startDate, dateInZone(now, timeZone));
  return { ...booking, checkInAt: checkInAt ?? toIso(startOfDate(expected, timeZone)) };
}

function outlookOf(booking, now) {
  const { state, startDate, endDate, areaM2 } = booking;
  const stay = asCheckedIn(booking, now);
  const lastDay = endDate ?? periodStartOf(stay, booking.payments.length + OPEN_ENDED_PAYMENTS);
  const payments = chargesUntil(stay, lastDay);
  const { monthlyPrice, hostPayout } = priceBooking(areaM2, booking.pricePerM2Month);
  return {
    state,
    startDate,
    endDate,
    areaM2,
    visitAt: upcomingVisit(booking, now),
    monthlyPrice,
    hostPayout,
    payments,
    total: endDate && {
      amount: sumOf(payments, 'amount'),
      hostPayout: sumOf(payments, 'hostPayout'),
    },
  };
}

/** The first day of the first month that has not begun, whether or not the last is billed yet. */
function nextMonthStart(booking, now) {
  const today = dateInZone(now, booking.timeZone);
  let period = booking.payments.length;
  while (periodStartOf(booking, period) <= today) period += 1;
  return periodStartOf(booking, period);
}

/** What both sides see before they send or accept: the booking as it is, and if accepted now. */
export function previewChange(booking, draft, now) {
  const changes = changesOf(booking, draft, now);
  const changed = { ...booking, ...changes };
  const after = {
    ...changed,
    state: resumesStay(booking, changes, now) ? 'active' : booking.state,
    terms: [...booking.terms, { areaM2: changed.areaM2, effectiveAt: now }],
  };
  return {
    changed: Object.keys(changes),
    priceFrom: 'areaM2' in changes ? nextMonthStart(asCheckedIn(after, now), now) : null,
    before: outlookOf(booking, now),
    after: outlookOf(after, now),
  };
}
