// A booking's `terms` are all the versions of its dates and area, oldest first.
import { dateInZone } from './calendar.js';
import { priceBooking } from './pricing.js';

export const TERM_FIELDS = ['startDate', 'endDate', 'areaM2'];

/**
 * A month costs the area that was agreed when its first day began.
 * The first month has no `firstDay` until check-in, and a request has no terms until it is accepted.
 */
export function priceOfMonth(booking, firstDay) {
  const [original = booking, ...changes] = booking.terms;
  const earlier = changes.filter(
    ({ effectiveAt }) => dateInZone(effectiveAt, booking.timeZone) < firstDay,
  );
  const { areaM2 } = earlier.pop() ?? original;
  return { areaM2, ...priceBooking(areaM2, booking.pricePerM2Month) };
}
