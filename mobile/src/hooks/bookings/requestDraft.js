import { priceBooking, startDateRange, validateBookingRequest } from '@storage/rules';
import { randomUUID } from 'expo-crypto';
import { requestDrafts } from '../../services/drafts/bookingDrafts';
import { readAmount, readArea } from '../../utils/format';

const BLANK = { areaText: '', valueText: '', contents: '', endDate: null, counts: {} };

/** Turns what was typed into the request, its problems by field, and its price. */
export function readRequestDraft(draft, { listing, now, paymentLimits }) {
  const values = { ...BLANK, startDate: startDateRange(listing, now).first, ...draft };
  const area = readArea(values.areaText);
  const worth = readAmount(values.valueText, listing.currency);
  const request = {
    listingId: listing.id,
    areaM2: area.value,
    startDate: values.startDate,
    endDate: values.endDate ?? undefined,
    declaredValue: worth.value,
    contents: values.contents.trim() || undefined,
  };
  const problems = {
    ...validateBookingRequest(request, { listing, now, paymentLimits }),
    ...(area.problem && { areaM2: area.problem }),
    ...(worth.problem && { declaredValue: worth.problem }),
  };
  const price = problems.areaM2 ? undefined : priceBooking(area.value, listing.pricePerM2Month);
  return { values, request, problems, price };
}

export const UNTRIED = { wasTried: false, isEditedAfterTry: false };

/** An unanswered try became this booking. Later edits stay, for the booking to show. */
export const keepLaterEdits = (listingId, bookingId) =>
  requestDrafts.change(listingId, { ...UNTRIED, key: randomUUID(), missingFrom: bookingId });
