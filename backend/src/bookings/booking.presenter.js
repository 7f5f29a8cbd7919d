import {
  BOOKING_EVENT_LABELS,
  bookingReference,
  coverageOf,
  findChangeBlocker,
  freeArea,
  isPhotoUrl,
  listActions,
  nextStepOf,
  previewChange,
  RUNNING_STATES,
} from '@storage/rules';
import { presentMoney } from '../payments/payment.presenter';
import { presentPublicUser } from '../users/user.presenter';

function presentListing({ listing, state }, role) {
  const knowsAddress = role !== 'tenant' || RUNNING_STATES.includes(state);
  return {
    id: listing.id,
    title: listing.title,
    type: listing.type,
    town: listing.town,
    photoUrl: listing.mediaUrls.find(isPhotoUrl) ?? null,
    freeAreaM2: freeArea(listing),
    accessHours: listing.accessHours,
    address: knowsAddress ? listing.address : null,
    lat: knowsAddress ? listing.lat : null,
    lon: knowsAddress ? listing.lon : null,
    isPinApproximate: listing.isPinApproximate,
  };
}

function presentProposal(booking, now) {
  const { id, proposedBy, changes, note, createdAt, expiresAt } = booking.proposal;
  const preview = previewChange(booking, changes, now);
  return { id, proposedBy, ...changes, note, createdAt, expiresAt, preview };
}

/** The part of a booking's reply that says what is agreed, and what is proposed. */
const presentAgreement = (booking, role, now) => ({
  terms: booking.terms.map(({ bookingId, version, ...shown }) => shown),
  proposal: booking.proposal && presentProposal(booking, now),
  changeBlocker:
    (RUNNING_STATES.includes(booking.state) && findChangeBlocker(booking, now, role)) || null,
  visitAt: booking.visitAt,
  visitNote: booking.visitNote,
});

const presentEvent = ({ id, type, actor, detail, at }) => ({
  id,
  type,
  label: BOOKING_EVENT_LABELS[type],
  actor,
  detail,
  at,
});

/** The host needs to recognise each item, not to know what it is worth. */
const hideWorth = (event) => ({
  ...event,
  items: event.items.map(({ value, category, ...item }) => item),
});

export const presentCheckEvent = (event, role) => (role === 'host' ? hideWorth(event) : event);

export function presentBookingSummary(booking, role, now) {
  const summary = {
    id: booking.id,
    reference: bookingReference(booking.id),
    listingId: booking.listingId,
    tenantId: booking.tenantId,
    hostId: booking.hostId,
    role,
    state: booking.state,
    areaM2: booking.areaM2,
    contents: booking.contents,
    hasItems: booking.hasItems,
    holdsArea: booking.holdsArea,
    startDate: booking.startDate,
    endDate: booking.endDate,
    timeZone: booking.timeZone,
    currency: booking.currency,
    pricePerM2Month: booking.pricePerM2Month,
    monthlyPrice: booking.monthlyPrice,
    feeAmount: booking.feeAmount,
    hostPayout: booking.monthlyPrice - booking.feeAmount,
    declaredValue: booking.declaredValue,
    earlierLimits: booking.earlierLimits,
    claimsReserved: booking.claimsReserved,
    claimsApproved: booking.claimsApproved,
    // Renewals are billed by this server, so the gateway holds no subscription.
    paymentSubscriptionId: null,
    createdAt: booking.createdAt,
    hostAcceptedAt: booking.hostAcceptedAt,
    acceptedAt: booking.acceptedAt,
    submittedAt: booking.submittedAt,
    sentBackAt: booking.sentBackAt,
    sendBacks: booking.sendBacks,
    disputedAt: booking.disputedAt,
    checkInAt: booking.checkInAt,
    checkOutAt: booking.checkOutAt,
    listing: presentListing(booking, role),
    tenant: presentPublicUser(booking.tenant),
    host: presentPublicUser(booking.host),
    coverage: coverageOf(booking, now),
    ...presentMoney(booking, role, now),
    ratings: booking.ratings,
    ...presentAgreement(booking, role, now),
    ...listActions(booking, role, now),
  };
  return Object.assign(summary, { nextStep: nextStepOf(summary, role, now) });
}

export function presentBooking(booking, role, now) {
  return Object.assign(presentBookingSummary(booking, role, now), {
    timeline: booking.timeline.map(presentEvent),
    checkEvents: booking.checkEvents.map((event) => presentCheckEvent(event, role)),
  });
}
