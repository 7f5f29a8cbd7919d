// What the system does at each deadline of the process table.
import { findMove, nextRenewal, ROLES, toIso, toMs, unpaidPayments } from '@storage/rules';
import { withdrawUndecidedClaims } from '../../claims/claim-changes';
import { billPeriod, giveUpFirstPayment, orderCharge, orderOwed } from './money-moves';

function retryDuePayments(change) {
  for (const payment of unpaidPayments(change.booking)) {
    if (payment.retryAt && toMs(payment.retryAt) <= change.now) {
      orderCharge(change, payment, { scheduled: true });
    }
  }
}

/** action → (change, { dueAt, database }). The state has already moved. */
export const DEADLINE_MOVES = {
  'listing-deleted'(change) {
    change.record('declined', 'system', { note: 'The space is no longer listed' });
    change.notify(['tenant'], 'booking_declined');
  },
  'tenant-deleted'(change) {
    change.record('cancelled', 'system', { note: 'The tenant deleted their account' });
    change.notify(['host'], 'booking_cancelled');
  },
  'remind-host'(change) {
    change.booking.hostRemindedAt = change.at;
    change.notify(['host'], 'booking_reminder');
  },
  expire(change, { dueAt }) {
    change.record('expired', 'system', { note: 'The host did not answer' }, toIso(dueAt));
    change.notify(ROLES, 'booking_expired');
  },
  'retry-first-payment'(change) {
    const { blocker } = findMove(change.booking, 'pay', 'tenant', change.now);
    if (blocker) giveUpFirstPayment(change, blocker.message);
    else retryDuePayments(change);
  },
  'end-date-near'(change, { dueAt }) {
    change.record('ending', 'system', { endDate: change.booking.endDate }, toIso(dueAt));
    change.notify(ROLES, 'booking_ending');
  },
  renew: (change) => billPeriod(change, nextRenewal(change.booking).periodStart),
  'retry-renewal': retryDuePayments,
  'pay-out': (change) => orderOwed(change, 'payout'),
  refund: (change) => orderOwed(change, 'refund'),
  'remind-claims'(change) {
    change.booking.claimsRemindedAt = change.at;
    change.notify(['tenant'], 'claims_closing');
  },
  'withdraw-claims': (change, { database }) => withdrawUndecidedClaims(change, database),
};
