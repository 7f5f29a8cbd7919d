import { CLAIM_CAUSES, CLAIM_EVENT_LABELS, CLAIM_STATUSES } from '@storage/rules';
import { actor, CheckedItem, CheckEvent, Coverage } from '../../bookings/dto/booking.reply';
import * as is from '../../http/replies';
import { itemFields } from '../../items/dto/item.reply';
import { UserForSupport } from '../../users/dto/user.reply';

const summaryFields = {
  id: is.id,
  reference: is.text,
  bookingId: is.id,
  tenantId: is.id,
  listingTitle: is.text,
  status: is.oneOf(CLAIM_STATUSES),
  amount: is.amount,
  currency: is.text,
  approvedAmount: is.orNull(is.amount),
  withdrawnAt: is.orNull(is.instant),
  createdAt: is.instant,
  timeZone: is.text,
};

const hiddenFromHost = {
  description: is.text,
  photoUrls: is.listOf(is.text),
  incidentDate: is.date,
  cause: is.orNull(is.oneOf(CLAIM_CAUSES)),
  itemIds: is.listOf(is.id),
  policeReference: is.orNull(is.text),
  reason: is.orNull(is.text),
};

const ClaimEvent = is.defineReply(
  'ClaimEvent',
  {
    id: is.id,
    type: is.oneOf(Object.keys(CLAIM_EVENT_LABELS)),
    label: is.text,
    actor,
    at: is.instant,
  },
  { note: is.orNull(is.text), photoUrls: is.listOf(is.text) },
);

const CurrentItem = is.defineReply(
  'CurrentItem',
  { ...itemFields, deleted: is.flag },
  { addedAfterCheckIn: is.flag },
);

const timeline = is.listOf(ClaimEvent);
const items = is.listOf({ oneOf: [CheckedItem, CurrentItem] });

export const ClaimSummary = is.defineReply('ClaimSummary', summaryFields, hiddenFromHost);

export const Claim = is.defineReply(
  'Claim',
  { ...summaryFields, timeline },
  { ...hiddenFromHost, items },
);

export const ClaimForSupport = is.defineReply('ClaimForSupport', {
  ...summaryFields,
  ...hiddenFromHost,
  timeline,
  items,
  checkInInventory: is.listOf(CheckedItem),
  currentInventory: is.listOf(CurrentItem),
  tenant: UserForSupport,
  coverage: Coverage,
  declaredValue: is.amount,
  checkInAt: is.instant,
  checkOutAt: is.orNull(is.instant),
  checkEvents: is.listOf(CheckEvent),
});
