// A request's booking, as the reader would give it once it is stored.
import { toIso, trimmedOrNull } from '@storage/rules';
import { v7 as newId } from 'uuid';
import { NO_CHECK_UNDER_WAY } from './actions/check-actions';

export const newBooking = ({ request, parties, quote, now }) => ({
  id: newId(),
  listingId: parties.listing.id,
  tenantId: parties.tenant.id,
  hostId: parties.host.id,
  state: 'requested',
  areaM2: request.areaM2,
  contents: trimmedOrNull(request.contents),
  holdsArea: false,
  startDate: request.startDate,
  endDate: request.endDate ?? null,
  timeZone: parties.listing.timeZone,
  currency: quote.currency,
  pricePerM2Month: parties.listing.pricePerM2Month,
  monthlyPrice: quote.monthlyPrice,
  feeAmount: quote.feeAmount,
  declaredValue: request.declaredValue,
  coverageLimit: quote.coverage.limit,
  claimsReserved: 0,
  claimsApproved: 0,
  hostAcceptedAt: null,
  acceptedAt: null,
  ...NO_CHECK_UNDER_WAY,
  visitAt: null,
  visitNote: null,
  checkInAt: null,
  checkOutAt: null,
  createdAt: toIso(now),
  version: 0,
});

export const noHistory = () => ({
  terms: [],
  proposal: null,
  hasItems: false,
  payments: [],
  transfers: [],
  ratings: [],
  earlierLimits: [],
  timeline: [],
  checkEvents: [],
});
