// What support weighs a claim against, as text for the command line and for its claim file.
import {
  CLAIM_FLAGS,
  describeOutcome,
  formatDate,
  formatInstant,
  formatMoney,
  NEARBY_CLAIM_DAYS,
} from '@storage/rules';

function listFlags({ flags, lines, items }) {
  const lined = new Set(lines.map(({ itemId }) => itemId));
  const subjects = [
    { name: 'The claim', flags },
    ...lines,
    ...items.filter(({ id }) => !lined.has(id)),
  ];
  return subjects.flatMap((subject) =>
    subject.flags.map((flag) => ({ On: subject.name, Flag: CLAIM_FLAGS[flag].label })),
  );
}

function compareItems(claim, money) {
  const { itemIds, checkInInventory, currentInventory } = claim;
  const [before, claimed, after] = [checkInInventory, claim.items, currentInventory].map(
    (items) => new Map(items.map((item) => [item.id, item])),
  );
  const describe = (item) => item && `${item.name}, ${item.quantity} × ${money(item.value)}`;
  const describeEdit = (frozen, item) => {
    const edit = describe(item) !== describe(frozen) && describe(item);
    const changes = [edit, item.retrieved && 'retrieved', item.deleted && 'deleted'];
    return changes.filter(Boolean).join('; ') || 'unchanged';
  };
  // A claim that says nothing of what was lost is set beside the whole inventory.
  const isSpecific = itemIds.length + claim.lines.length > 0;
  const ids = isSpecific ? itemIds : [...new Set([...before.keys(), ...after.keys()])];
  return ids.map((id) => ({
    'At check-in': describe(before.get(id)) ?? 'not there',
    'As claimed': describe(claimed.get(id)),
    Now: after.has(id) ? describeEdit(claimed.get(id) ?? before.get(id), after.get(id)) : 'deleted',
  }));
}

function listCheckNotes({ checkEvents, sendBacks, timeZone }) {
  const checks = checkEvents.flatMap(({ kind, actor, at, note, items }) => {
    const itemNotes = items.filter((item) => item.note).map((item) => `${item.name}: ${item.note}`);
    return [note, ...itemNotes].map((text) => ({ at, what: `check-${kind}`, actor, note: text }));
  });
  return [...checks, ...sendBacks.map((each) => ({ ...each, what: 'sent back', actor: 'host' }))]
    .sort((one, other) => one.at.localeCompare(other.at))
    .map(({ at, what, actor, note }) => ({
      When: formatInstant(at, timeZone),
      What: what,
      By: actor,
      Note: note,
    }));
}

function listMissingItems({ checkEvents }) {
  const checkOut = checkEvents.findLast(({ kind, actor }) => kind === 'out' && actor === 'tenant');
  return (checkOut?.items ?? [])
    .filter(({ missing }) => missing)
    .map(({ name, quantity, note }) => ({ Item: `${quantity} × ${name}`, Note: note }));
}

const describeOther = (other, currency) => ({
  Reference: other.reference,
  Status: describeOutcome(other),
  Claimed: formatMoney(other.amount, currency),
  Approved: other.approvedAmount && formatMoney(other.approvedAmount, currency),
  Incident: formatDate(other.incidentDate),
});

/** → `background` as { label: text }, and `tables` as { heading: rows }, from support's reply. */
export function listFindings(claim) {
  const { tenant, coverage, checkInAt, checkOutAt, currency, timeZone } = claim;
  const money = (amount) => formatMoney(amount, currency);
  const until = checkOutAt ? formatInstant(checkOutAt, timeZone) : 'now';
  const limits = coverage.periods.map(
    ({ from, limit }) => `${money(limit)} from ${formatDate(from)}`,
  );
  return {
    background: {
      Tenant: `${tenant.displayName} (${tenant.id})`,
      Email: tenant.email,
      Booking: claim.bookingId,
      Stored: `${formatInstant(checkInAt, timeZone)} to ${until}`,
      Declared: money(claim.declaredValue),
      Limits: limits.join('; '),
      Coverage: `${money(coverage.approved)} approved, ${money(coverage.reserved)} pending, ${money(coverage.remaining)} left`,
    },
    tables: {
      Flags: listFlags(claim),
      'Items since check-in': compareItems(claim, money),
      'Check-in and check-out notes': listCheckNotes(claim),
      'Missing at check-out': listMissingItems(claim),
      'Other claims on this booking': claim.otherClaims.map((other) =>
        describeOther(other, currency),
      ),
      [`Other claims at this space within ${NEARBY_CLAIM_DAYS} days`]: claim.nearbyClaims.map(
        (other) => ({ ...describeOther(other, other.currency), Cause: other.cause }),
      ),
    },
  };
}
