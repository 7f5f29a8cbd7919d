import {
  changesOf,
  changesTerms,
  findChangeBlocker,
  freeArea,
  HOUR_MS,
  priceBooking,
  PROPOSAL_CLOSED,
  PROPOSAL_HOURS,
  resumesStay,
  toIso,
  toMs,
  trimmedOrNull,
  validateProposal,
} from '@storage/rules';
import { assertNoProblems } from '../../http/refusals';
import { closeProposal, recordTerms, setVisit } from '../engine/agreements';
import { refusalFor } from '../engine/booking-change';
import { NO_CHECK_UNDER_WAY } from './check-actions';

/** An answer names its proposal, so that nobody accepts one that they have not seen. */
function answer(change, { proposalId }, status) {
  if (change.booking.proposal.id !== proposalId) throw refusalFor(PROPOSAL_CLOSED);
  return closeProposal(change, status);
}

function applyTerms(change, { proposedBy, changes }, acceptedBy) {
  const { booking } = change;
  const { startDate, endDate, areaM2 } = { ...booking, ...changes };
  const { monthlyPrice, feeAmount } = priceBooking(areaM2, booking.pricePerM2Month);
  change.setArea({ areaM2 });
  Object.assign(booking, { startDate, endDate, monthlyPrice, feeAmount });
  recordTerms(change, proposedBy, acceptedBy);
  if (resumesStay(booking, changes, change.now)) {
    change.move('end-date-moved', 'system');
    Object.assign(booking, NO_CHECK_UNDER_WAY);
  }
}

export const PROPOSAL_ACTIONS = {
  propose(change, { role, body, paymentLimits }) {
    const { booking, now } = change;
    const changes = changesOf(booking, body, now);
    const blocker = changesTerms(changes) && findChangeBlocker(booking, now, role);
    if (blocker) throw refusalFor(blocker);
    assertNoProblems(
      validateProposal(body, {
        booking,
        freeAreaM2: freeArea(booking.listing),
        now,
        paymentLimits,
      }),
    );

    if (booking.proposal) closeProposal(change, 'replaced');
    const note = trimmedOrNull(body.note);
    booking.proposalsMade += 1;
    booking.proposal = change.add('Proposal', undefined, {
      proposedBy: role,
      changes,
      note,
      status: 'open',
      createdAt: change.at,
      expiresAt: toIso(toMs(now) + PROPOSAL_HOURS * HOUR_MS),
    });
    return { ...changes, note };
  },

  'accept-proposal'(change, { role, body }) {
    const { proposal } = change.booking;
    const changes = answer(change, body, 'accepted');
    if ('visitAt' in changes) setVisit(change, changes.visitAt, proposal.note);
    if (changesTerms(changes)) applyTerms(change, proposal, role);
    return changes;
  },

  'decline-proposal': (change, { body }) => answer(change, body, 'declined'),
  'withdraw-proposal': (change, { body }) => answer(change, body, 'withdrawn'),
};
