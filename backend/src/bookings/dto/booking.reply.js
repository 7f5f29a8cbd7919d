import {
  BOOKING_EVENT_LABELS,
  BOOKING_STATES,
  listingChecks,
  ROLES,
  SPACE_TYPES,
} from '@storage/rules';
import * as is from '../../http/replies';
import { Payment } from '../../payments/dto/payment.reply';
import { PublicUser, Rating } from '../../users/dto/user.reply';
import { agreementFields, changeFields } from './agreement.reply';

export const actor = is.oneOf([...ROLES, 'support', 'system']);

export const Coverage = is.defineReply('Coverage', {
  status: is.oneOf(['not_started', 'in_force', 'claims_only', 'closed']),
  cap: is.amount,
  limit: is.amount,
  reserved: is.amount,
  approved: is.amount,
  remaining: is.amount,
  uninsured: is.amount,
  claimDeadline: is.orNull(is.date),
  periods: is.listOf(is.shape({ from: is.date, limit: is.amount })),
});

const quoteFields = {
  monthlyPrice: is.amount,
  feeAmount: is.amount,
  hostPayout: is.amount,
  currency: is.text,
  coverage: Coverage,
};

export const Quote = is.defineReply('Quote', quoteFields);

export const CheckedItem = is.defineReply(
  'CheckedItem',
  {
    id: is.id,
    name: is.text,
    quantity: is.count,
    photoUrls: is.listOf(is.text),
    note: is.orNull(is.text),
    missing: is.flag,
  },
  {
    category: is.text,
    value: is.amount,
    deleted: { ...is.flag, description: 'Checked in, and deleted from the inventory since' },
  },
);

export const CheckEvent = is.defineReply('CheckEvent', {
  id: is.id,
  bookingId: is.id,
  kind: is.oneOf(['in', 'out']),
  actor,
  byUserId: is.orNull(is.id),
  photoUrls: is.listOf(is.text),
  note: is.orNull(is.text),
  items: is.listOf(CheckedItem),
  superseded: { ...is.flag, description: 'If so, a booking leaves out its items and photos' },
  at: is.instant,
});

const bookedListing = is.shape({
  id: is.id,
  title: is.text,
  type: is.orNull(is.oneOf(SPACE_TYPES)),
  town: is.text,
  photoUrl: is.orNull(is.text),
  freeAreaM2: is.number,
  accessHours: listingChecks.accessHours.schema,
  address: is.orNull(is.text),
  lat: is.orNull(is.number),
  lon: is.orNull(is.number),
  isPinApproximate: is.orNull(is.flag),
});

const summaryFields = {
  id: is.id,
  reference: is.text,
  listingId: is.id,
  tenantId: is.id,
  hostId: is.id,
  role: is.oneOf([...ROLES, 'support']),
  state: is.oneOf(BOOKING_STATES),
  areaM2: is.number,
  contents: is.orNull(is.text),
  hasItems: is.flag,
  holdsArea: is.flag,
  startDate: is.date,
  endDate: is.orNull(is.date),
  timeZone: is.text,
  pricePerM2Month: is.amount,
  ...quoteFields,
  declaredValue: is.amount,
  earlierLimits: is.listOf(is.shape({ lastDay: is.date, limit: is.amount })),
  claimsReserved: is.amount,
  claimsApproved: is.amount,
  paymentSubscriptionId: is.orNull(is.text),
  createdAt: is.instant,
  hostAcceptedAt: is.orNull(is.instant),
  acceptedAt: is.orNull(is.instant),
  submittedAt: is.orNull(is.instant),
  sentBackAt: is.orNull(is.instant),
  sendBacks: is.count,
  disputedAt: { ...is.orNull(is.instant), description: 'The second send-back of this check' },
  checkInAt: is.orNull(is.instant),
  checkOutAt: is.orNull(is.instant),
  listing: bookedListing,
  tenant: PublicUser,
  host: PublicUser,
  payments: is.listOf(Payment),
  flagged: is.flag,
  amountDue: is.amount,
  payBlocker: {
    ...is.orNull(is.shape({ code: is.text, message: is.text })),
    description: "Why the amount due can't be paid now",
  },
  unansweredSince: { ...is.orNull(is.instant), description: 'The oldest order with no answer' },
  nextCharge: is.orNull(is.shape({ date: is.date, amount: is.amount })),
  ratings: is.listOf(Rating),
  ...agreementFields,
  nextStep: is.shape({
    actor: is.orNull(is.oneOf(ROLES)),
    message: is.text,
    deadline: is.orNull(is.instant),
    tasks: is.listOf(is.oneOf(['answer-proposal', 'agree-visit', 'list-items'])),
    contactSupport: is.flag,
  }),
  actions: is.listOf(is.text),
  blockedActions: is.mapOf(is.Problem),
};

export const BookingSummary = is.defineReply('BookingSummary', summaryFields);

export const Booking = is.defineReply('Booking', {
  ...summaryFields,
  timeline: is.listOf(
    is.shape({
      id: is.id,
      type: is.oneOf(Object.keys(BOOKING_EVENT_LABELS)),
      label: is.text,
      actor,
      detail: is.shape(
        {},
        {
          amount: is.amount,
          from: is.date,
          ...changeFields,
          note: is.orNull(is.text),
          stars: is.count,
        },
      ),
      at: is.instant,
    }),
  ),
  checkEvents: is.listOf(CheckEvent),
});
