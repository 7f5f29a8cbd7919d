import { describeOutcome, formatMoney } from '@storage/rules';
import { printFields, printLine, printTable } from './terminal';

export const describeClaim = (claim) => ({
  Reference: claim.reference,
  Status: describeOutcome(claim),
  Claimed: formatMoney(claim.amount, claim.currency),
  Approved: claim.approvedAmount && formatMoney(claim.approvedAmount, claim.currency),
  Incident: claim.incidentDate,
  Filed: claim.createdAt,
  Space: claim.listingTitle,
});

function compareItems(claim, links) {
  const { itemIds, checkInInventory, currentInventory, currency } = claim;
  const [before, claimed, after] = [checkInInventory, claim.items, currentInventory].map(
    (items) => new Map(items.map((item) => [item.id, item])),
  );
  const describe = ({ name, quantity, value }) =>
    `${name}, ${quantity} × ${formatMoney(value, currency)}`;
  const describeEdit = (frozen, item) => {
    const edited = !frozen || describe(item) !== describe(frozen);
    const changes = [
      edited && describe(item),
      item.retrieved && 'retrieved',
      item.deleted && 'deleted',
    ];
    return changes.some(Boolean) ? changes.filter(Boolean).join('; ') : 'unchanged';
  };
  const frozenOf = (id) => claimed.get(id) ?? before.get(id);
  // A claim that names no item is set beside the whole inventory.
  const ids = itemIds.length > 0 ? itemIds : [...new Set([...before.keys(), ...after.keys()])];
  return ids.map((id) => ({
    'At check-in': before.has(id) ? describe(before.get(id)) : 'not there',
    'As claimed': claimed.has(id) ? describe(claimed.get(id)) : null,
    Now: after.has(id) ? describeEdit(frozenOf(id), after.get(id)) : 'deleted',
    'Last edit': after.get(id)?.updatedAt,
    Photos: links(frozenOf(id)?.photoUrls ?? []),
  }));
}

export function printClaim(claim, serverUrl) {
  const money = (amount) => formatMoney(amount, claim.currency);
  const links = (urls) => urls.map((url) => serverUrl + url).join(' ') || null;
  const printSection = (title, rows) => {
    printLine();
    printLine(title);
    printTable(rows, 'None.');
  };
  const { limit, reserved, approved, remaining } = claim.coverage;

  printFields({
    ...describeClaim(claim),
    Tenant: `${claim.tenant.displayName} (${claim.tenantId})`,
    Email: claim.tenant.email,
    Booking: claim.bookingId,
    Stored: `${claim.checkInAt} to ${claim.checkOutAt ?? 'now'}`,
    Declared: money(claim.declaredValue),
    Coverage: `${money(limit)}: ${money(approved)} approved, ${money(reserved)} pending, ${money(remaining)} left`,
    Cause: claim.cause,
    'Police reference': claim.policeReference,
    Description: claim.description,
    Photos: links(claim.photoUrls),
  });
  printSection(
    claim.itemIds.length > 0 ? 'Items claimed' : 'Whole inventory',
    compareItems(claim, links),
  );
  const describeEvent = (what, { at, actor, note, photoUrls }) => ({
    At: at,
    What: what,
    By: actor,
    Note: note,
    Photos: links(photoUrls),
  });
  printSection(
    'Checks',
    claim.checkEvents.map((event) => describeEvent(`check-${event.kind}`, event)),
  );
  printSection(
    'Timeline',
    claim.timeline.map((event) => describeEvent(event.label, event)),
  );
}
