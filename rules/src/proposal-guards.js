// Guards of the process table's rows for proposals. See booking-guards.js.
import { freeArea } from './area.js';
import { problem } from './checks.js';
import { ROLES } from './enums.js';
import { changesTerms, MAX_PROPOSALS_PER_BOOKING, validateProposal } from './proposal.js';

export const PROPOSAL_CLOSED = problem('proposal_closed', 'That proposal is no longer open');

/** Why only a visit can be agreed now, if that is so. */
export function findChangeBlocker(booking, _now, who) {
  const suspended = ROLES.filter((role) => booking[role].status === 'suspended');
  if (suspended.includes(who)) {
    return problem('suspended', 'Your account is suspended, so you can agree only on a visit');
  }
  if (suspended.length > 0) {
    return problem('visits_only', `Only a visit can be agreed with this ${suspended[0]} for now`);
  }
  if (booking.state === 'ending' && booking.submittedAt) {
    return problem('visits_only', 'While the check-out waits, only a visit can be agreed');
  }
}

export function hasProposalsLeft({ proposalsMade }) {
  if (proposalsMade >= MAX_PROPOSALS_PER_BOOKING) {
    const message = `A booking can have ${MAX_PROPOSALS_PER_BOOKING} proposals`;
    return problem('too_many_proposals', message);
  }
}

export function hasOwnProposal({ proposal }, _now, who) {
  if (!proposal) return PROPOSAL_CLOSED;
  if (proposal.proposedBy !== who) {
    return problem(
      'not_your_proposal',
      "The open proposal is the other side's. You can decline it",
    );
  }
}

export function hasProposalToAnswer({ proposal }, _now, who) {
  if (!proposal) return PROPOSAL_CLOSED;
  if (proposal.proposedBy === who) {
    return problem('own_proposal', 'The open proposal is yours, so the other side answers it');
  }
}

/** Time has passed and others may have taken the room, so a proposal is checked again. */
export function proposalStillFits(booking, now, who) {
  const { changes } = booking.proposal;
  const blocker = changesTerms(changes) && findChangeBlocker(booking, now, who);
  if (blocker) return blocker;
  const freeAreaM2 = freeArea(booking.listing);
  const { areaM2, ...others } = validateProposal(changes, { booking, freeAreaM2, now });
  if (areaM2) return problem('no_room', areaM2.message);
  const [found] = Object.values(others);
  return found && problem('proposal_outdated', `This proposal no longer fits. ${found.message}`);
}
