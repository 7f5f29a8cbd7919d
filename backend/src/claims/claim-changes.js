// A claim is written inside a change of its booking, so that two can't take the same coverage.
import { claimEventName, flagClaim, trimmedOrNull } from '@storage/rules';
import { v7 as newId } from 'uuid';

const BLANK_EVENT = { note: null, photoUrls: [], documentUrls: [], amount: null, reference: null };

const UNTOUCHED = {
  status: 'open',
  approvedAmount: null,
  paidAmount: 0,
  reason: null,
  askedAt: null,
  decidedAt: null,
  appealedAt: null,
  underAppeal: false,
  withdrawnAt: null,
};

function recordEvent(change, claim, fields, told) {
  const event = change.insert('ClaimEvent', {
    id: newId(),
    claimId: claim.id,
    version: change.booking.version,
    at: change.at,
    ...BLANK_EVENT,
    ...fields,
  });
  claim.timeline.push(event);
  const news = { claimId: claim.id, amount: event.amount ?? undefined };
  change.notify(told, `claim_${claimEventName(event, claim)}`, news);
}

/** The claim's own copy of its lines and items, with the flags as they are at filing. */
function freezeContents(body, context) {
  const flagged = flagClaim(body, context);
  const itemById = new Map(context.items.map((item) => [item.id, item]));
  return {
    flags: flagged.flags,
    items: Object.entries(flagged.items).map(([id, flags]) => ({ flags, ...itemById.get(id) })),
    lines: (body.lines ?? []).map((line, index) => ({
      itemId: line.itemId ?? null,
      name: line.name?.trim() ?? itemById.get(line.itemId).name,
      quantity: line.quantity,
      loss: line.loss,
      amount: line.amount,
      photoUrls: line.photoUrls ?? [],
      flags: flagged.lines[index],
    })),
  };
}

export function fileClaim(change, body, context) {
  const { booking } = change;
  const id = newId();
  const claim = change.insert('Claim', {
    id,
    reference: `CL-${id.slice(-8).toUpperCase()}`,
    bookingId: booking.id,
    tenantId: booking.tenantId,
    hostId: booking.hostId,
    currency: booking.currency,
    amount: body.amount,
    description: body.description.trim(),
    photoUrls: body.photoUrls,
    documentUrls: body.documentUrls ?? [],
    incidentDate: body.incidentDate,
    cause: body.cause ?? null,
    policeReference: trimmedOrNull(body.policeReference),
    createdAt: change.at,
    ...freezeContents(body, context),
    ...UNTOUCHED,
  });
  Object.assign(claim, {
    listingTitle: booking.listing.title,
    timeZone: booking.timeZone,
    timeline: [],
  });
  const event = { type: 'filed', actor: 'tenant', amount: claim.amount };
  recordEvent(change, claim, event, ['tenant', 'host']);
  return claim;
}

export function moveClaim(change, claim, fields, event) {
  change.update('Claim', claim, fields);
  recordEvent(change, claim, event, ['tenant']);
}
