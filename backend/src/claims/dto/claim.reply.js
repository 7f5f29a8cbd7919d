import {
  CLAIM_CAUSES,
  CLAIM_EVENT_LABELS,
  CLAIM_FLAGS,
  CLAIM_LOSSES,
  CLAIM_STATUSES,
} from '@storage/rules';
import { actor, CheckedItem, CheckEvent, Coverage } from '../../bookings/dto/booking.reply';
import * as is from '../../http/replies';
import { UserForSupport } from '../../users/dto/user.reply';

const urls = is.listOf(is.text);
const flags = is.listOf(is.oneOf(Object.keys(CLAIM_FLAGS)));
const cause = is.orNull(is.oneOf(CLAIM_CAUSES));
const instantOrNull = is.orNull(is.instant);

const outcomeFields = {
  id: is.id,
  reference: is.text,
  status: is.oneOf(CLAIM_STATUSES),
  amount: is.amount,
  approvedAmount: is.orNull(is.amount),
  withdrawnAt: instantOrNull,
};

const summaryFields = {
  ...outcomeFields,
  bookingId: is.id,
  tenantId: is.id,
  listingTitle: is.text,
  currency: is.text,
  createdAt: is.instant,
  timeZone: is.text,
  nextStep: is.shape({
    actor: is.orNull(is.oneOf(['tenant', 'support'])),
    message: is.text,
    deadline: { ...instantOrNull, description: 'The last moment to appeal' },
  }),
  actions: is.listOf(is.oneOf(['evidence', 'withdraw', 'appeal'])),
};

const hiddenFromHost = {
  description: is.text,
  photoUrls: urls,
  documentUrls: urls,
  incidentDate: is.date,
  cause,
  itemIds: is.listOf(is.id),
  policeReference: is.orNull(is.text),
  flags,
  reason: is.orNull(is.text),
  paidAmount: is.amount,
  owedAmount: is.amount,
  askedAt: { ...instantOrNull, description: 'Set while a question waits for its answer' },
  decidedAt: instantOrNull,
  appealedAt: instantOrNull,
  underAppeal: is.flag,
};

const ClaimEvent = is.defineReply(
  'ClaimEvent',
  {
    id: is.id,
    type: is.oneOf(Object.keys(CLAIM_EVENT_LABELS)),
    label: is.text,
    actor,
    amount: is.orNull(is.amount),
    at: is.instant,
  },
  { note: is.orNull(is.text), photoUrls: urls, documentUrls: urls, reference: is.orNull(is.text) },
);

const thing = { name: is.text, quantity: is.count, photoUrls: urls };
const item = { ...thing, id: is.id, category: is.text, value: is.amount };
const asItIsNow = { retrieved: is.flag, deleted: is.flag, updatedAt: is.instant };
const absences = is.listOf(is.shape({ leftAt: is.instant, backAt: is.instant }));

const CurrentItem = is.defineReply('CurrentItem', {
  ...item,
  ...asItIsNow,
  addedAt: instantOrNull,
  addedQuantity: is.orNull(is.count),
  addedValue: is.orNull(is.amount),
  retrievedAt: instantOrNull,
  deletedAt: instantOrNull,
  absences,
});

const ClaimItem = is.defineReply('ClaimItem', item, {
  ...asItIsNow,
  note: is.orNull(is.text),
  missing: is.flag,
  addedAfterCheckIn: is.flag,
  addedAt: instantOrNull,
  removedAt: instantOrNull,
  absences,
  flags,
});

const ClaimLine = is.defineReply('ClaimLine', {
  ...thing,
  itemId: is.orNull(is.id),
  loss: is.oneOf(CLAIM_LOSSES),
  amount: is.amount,
  value: { ...is.orNull(is.amount), description: "The item's recorded value per unit" },
  checkInPhotoUrls: urls,
  flags,
});

const EarlierClaim = is.defineReply('EarlierClaim', {
  ...outcomeFields,
  incidentDate: is.date,
  underAppeal: is.flag,
  itemIds: is.listOf(is.id),
  createdAt: is.instant,
});

const timeline = is.listOf(ClaimEvent);
const items = is.listOf(ClaimItem);

const contents = {
  ...hiddenFromHost,
  items,
  lines: is.listOf(ClaimLine),
  question: is.orNull(is.text),
  documentNames: is.mapOf(is.text),
};

export const ClaimFacts = is.defineReply('ClaimFacts', { items, claims: is.listOf(EarlierClaim) });
export const ClaimSummary = is.defineReply('ClaimSummary', summaryFields, hiddenFromHost);
export const Claim = is.defineReply('Claim', { ...summaryFields, timeline }, contents);

export const ClaimSummaryForSupport = is.defineReply('ClaimSummaryForSupport', {
  ...summaryFields,
  ...hiddenFromHost,
  tenant: UserForSupport,
});

export const ClaimForSupport = is.defineReply('ClaimForSupport', {
  ...summaryFields,
  ...contents,
  timeline,
  checkInInventory: is.listOf(CheckedItem),
  currentInventory: is.listOf(CurrentItem),
  tenant: UserForSupport,
  coverage: Coverage,
  declaredValue: is.amount,
  checkInAt: is.instant,
  checkOutAt: instantOrNull,
  checkEvents: is.listOf(CheckEvent),
  sendBacks: is.listOf(is.shape({ at: is.instant, note: is.text })),
  otherClaims: is.listOf(EarlierClaim),
  nearbyClaims: is.listOf(
    is.shape({ ...outcomeFields, currency: is.text, incidentDate: is.date, cause }),
  ),
});
