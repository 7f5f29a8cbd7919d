// What the two sides have agreed, and the proposal that may change it.
import { visitReminderTime } from '@storage/rules';

/** Adds the booking's dates and area, as they now are, to its terms. Notice needs no acceptance. */
export function recordTerms(change, proposedBy, acceptedBy = null) {
  const { terms, version, startDate, endDate, areaM2 } = change.booking;
  const agreed = { startDate, endDate, areaM2, proposedBy, acceptedBy };
  change.add('BookingTerms', terms, { ...agreed, version, effectiveAt: change.at });
}

export function setVisit({ booking, now }, visitAt, note) {
  booking.visitAt = visitAt;
  booking.visitNote = visitAt && note;
  booking.visitReminderAt = visitAt && visitReminderTime(visitAt, now);
}

/** → what it proposed, for the timeline. */
export function closeProposal(change, status) {
  const { booking } = change;
  const { changes } = change.update('Proposal', booking.proposal, { status, closedAt: change.at });
  booking.proposal = null;
  return changes;
}

/** Brings an open proposal's deadline to now, so that it lapses right after this move. */
export function outdateProposal(change) {
  const { proposal } = change.booking;
  if (proposal) change.update('Proposal', proposal, { expiresAt: change.at });
}

/** A booking that closes leaves nothing to answer or to turn up for. */
export function dropPlans(change) {
  outdateProposal(change);
  setVisit(change, null);
}
