import { priceBooking, startDateRange, validateBookingRequest } from '@storage/rules';
import { readAmount, readArea } from '../../utils/format';

/** Turns what was typed into the request, its problems by field, and its price. */
export function readRequestDraft(draft, listing, now) {
  const today = startDateRange(listing, now).first;
  const values = { areaText: '', valueText: '', startDate: today, endDate: null, ...draft };
  const area = readArea(values.areaText);
  const worth = readAmount(values.valueText, listing.currency);
  const request = {
    listingId: listing.id,
    areaM2: area.value,
    startDate: values.startDate,
    endDate: values.endDate ?? undefined,
    declaredValue: worth.value,
  };
  const problems = {
    ...validateBookingRequest(request, { listing, now }),
    ...(area.problem && { areaM2: area.problem }),
    ...(worth.problem && { declaredValue: worth.problem }),
  };
  const price = problems.areaM2 ? undefined : priceBooking(area.value, listing.pricePerM2Month);
  return { values, request, problems, price };
}
