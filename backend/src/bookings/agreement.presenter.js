import { findChangeBlocker, previewChange, RUNNING_STATES } from '@storage/rules';

function presentProposal(booking, now) {
  const { id, proposedBy, changes, note, createdAt, expiresAt } = booking.proposal;
  const preview = previewChange(booking, changes, now);
  return { id, proposedBy, ...changes, note, createdAt, expiresAt, preview };
}

/** The part of a booking's reply that says what is agreed, and what is proposed. */
export const presentAgreement = (booking, role, now) => ({
  terms: booking.terms.map(({ bookingId, version, ...shown }) => shown),
  proposal: booking.proposal && presentProposal(booking, now),
  changeBlocker:
    (RUNNING_STATES.includes(booking.state) && findChangeBlocker(booking, now, role)) || null,
  visitAt: booking.visitAt,
  visitNote: booking.visitNote,
});
