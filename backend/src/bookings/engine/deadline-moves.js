// What the system does at each deadline of the process table.
import { findMove, toMs, unpaidPayments } from '@storage/rules';
import { closeProposal } from './agreements';
import { giveUpFirstPayment, orderCharge, orderOwed, renew } from './money-moves';

function retryDuePayments(change) {
  for (const payment of unpaidPayments(change.booking)) {
    if (payment.retryAt && toMs(payment.retryAt) <= change.now) {
      orderCharge(change, payment, { scheduled: true });
    }
  }
}

/** action → (change) => the event's detail. Each must settle all that is due at its deadline. */
export const DEADLINE_MOVES = {
  'listing-deleted': () => ({ note: 'The space is no longer listed' }),
  'tenant-deleted': () => ({ note: 'The tenant deleted their account' }),
  'remind-host'(change) {
    change.booking.hostRemindedAt = change.at;
  },
  expire: () => ({ note: 'The host did not answer' }),
  'retry-first-payment'(change) {
    const { blocker } = findMove(change.booking, 'pay', 'tenant', change.now);
    if (blocker) giveUpFirstPayment(change, blocker.message);
    else retryDuePayments(change);
  },
  'end-date-near': ({ booking }) => ({ endDate: booking.endDate }),
  'lapse-proposal': (change) => closeProposal(change, 'lapsed'),
  'remind-visit'({ booking }) {
    booking.visitReminderAt = null;
  },
  renew,
  'retry-renewal': retryDuePayments,
  'pay-out': (change) => orderOwed(change, 'payout'),
  refund: (change) => orderOwed(change, 'refund'),
  'remind-claims'(change) {
    change.booking.claimsRemindedAt = change.at;
  },
};
