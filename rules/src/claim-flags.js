// Flags point out what support will ask about. They never refuse a claim.
import { addDaysTo, dateInZone, isCalendarDate, toIso, toMs } from './calendar.js';
import { awaitsDecision, claimedThrough } from './claims.js';
import { limitOn } from './coverage.js';

const RECENT_RAISE_DAYS = 14;

export const CLAIM_FLAGS = {
  above_value: {
    label: 'Above the recorded value',
    help: 'Add a receipt or a quote that shows this amount',
  },
  not_listed: {
    label: 'Not in the inventory',
    help: 'Add a receipt, or a photo that shows it in the space',
  },
  already_claimed: {
    label: 'Already in another claim',
    help: 'Say in the description how this loss differs',
  },
  added_after_incident: {
    label: 'Added after the incident',
    help: 'Add a receipt, or an earlier photo that shows it in the space',
  },
  removed_before_incident: {
    label: 'Taken out before the incident',
    help: 'Check the date, or say in the description why it was still there',
  },
  after_raise: {
    label: 'Needs a recently raised limit',
    help: 'Add a dated photo, message or report that shows when it happened',
  },
};

function earliest(...instants) {
  const known = instants.filter(Boolean).map(toMs);
  return known.length > 0 ? toIso(Math.min(...known)) : null;
}

/**
 * The items that a claim can name, as they were at check-in, or when added if that was later.
 * `inventory` has the server's records of each item, deleted ones too. `checkOut` is the tenant's
 * submission, unless it was sent back.
 */
export function claimableItems({ checkInItems, inventory, checkOut }) {
  const checkedIn = new Map(checkInItems.map((item) => [item.id, item]));
  const collected = new Set(
    checkOut?.items.filter(({ photoUrls }) => photoUrls.length > 0).map(({ id }) => id),
  );
  return inventory.map((row) => {
    const { id, absences } = row;
    const removedAt = earliest(row.retrievedAt, row.deletedAt, collected.has(id) && checkOut.at);
    if (checkedIn.has(id)) return { addedAt: null, removedAt, absences, ...checkedIn.get(id) };
    const { addedAt, addedQuantity, addedValue, retrievedAt, deletedAt, ...item } = row;
    const [quantity, value] = [addedQuantity ?? item.quantity, addedValue ?? item.value];
    return { ...item, quantity, value, addedAfterCheckIn: true, addedAt, removedAt };
  });
}

/** The ids of the items that a claim names, on their own or in a line. */
export const namedItemIds = ({ itemIds, lines }) =>
  [...new Set([itemIds, lines?.map(({ itemId }) => itemId)].flat())].filter(Boolean);

const namesOf = (conditions) => Object.keys(conditions).filter((name) => conditions[name]);

/** Whether the claim would not fit, had the limit not been raised shortly before the incident. */
function needsRecentRaise({ amount, incidentDate }, { booking, claims, now }) {
  const olderLimit = limitOn(addDaysTo(incidentDate, -RECENT_RAISE_DAYS - 1), booking);
  if (olderLimit === limitOn(incidentDate, booking)) return false;
  const period = booking.earlierLimits.find(({ lastDay }) => incidentDate <= lastDay);
  const lastDay = period?.lastDay ?? dateInZone(now, booking.timeZone);
  return claimedThrough(lastDay, claims) + amount > olderLimit;
}

/**
 * The flags of a claim, even a half-typed one, by name: its own, each line's by index, and each
 * named item's by id. `context` is that of `validateClaim`.
 */
export function flagClaim(claim, { booking, items = [], claims = [], now }) {
  const { incidentDate } = claim;
  const isDated = isCalendarDate(incidentDate);
  const dayOf = (instant) => (isDated && instant ? dateInZone(instant, booking.timeZone) : NaN);
  const itemById = new Map(items.map((item) => [item.id, item]));
  const claimed = new Set();
  claims
    .filter((other) => awaitsDecision(other) || other.status === 'approved')
    .forEach(({ itemIds }) => itemIds?.forEach((id) => claimed.add(id)));

  const wasAway = ({ removedAt, absences = [] } = {}) =>
    dayOf(removedAt) < incidentDate ||
    absences.some(
      ({ leftAt, backAt }) => dayOf(leftAt) < incidentDate && dayOf(backAt) > incidentDate,
    );
  const flagItem = (id) =>
    namesOf({
      already_claimed: claimed.has(id),
      added_after_incident: dayOf(itemById.get(id)?.addedAt) > incidentDate,
      removed_before_incident: wasAway(itemById.get(id)),
    });
  const flagLine = ({ itemId, quantity, amount }) => [
    ...namesOf({
      above_value: amount > quantity * itemById.get(itemId)?.value,
      not_listed: !itemId,
    }),
    ...flagItem(itemId),
  ];
  return {
    flags: namesOf({ after_raise: isDated && needsRecentRaise(claim, { booking, claims, now }) }),
    lines: claim.lines?.map(flagLine) ?? [],
    items: Object.fromEntries(namedItemIds(claim).map((id) => [id, flagItem(id)])),
  };
}
