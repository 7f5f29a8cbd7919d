// What each answer of the gateway does to the booking.
import {
  leadsPayoutRound,
  MAX_SCHEDULED_FAILURES,
  olderMonthsToTry,
  retryTimeAfter,
  toIso,
  wasNeverStored,
} from '@storage/rules';
import { logger } from '../../logging/logger';
import { giveUpFirstPayment, orderCharge, updatePayment } from './money-moves';

const isTenantGone = ({ booking }) => booking.tenant.status === 'deleted';

function chargeSucceeded(change, { payment, amount, providerRef, scheduled, createdAt }) {
  const { booking } = change;
  updatePayment(change, payment, { status: 'paid', providerRef, retryAt: null });
  change.move('charge-paid', 'system', { amount });
  if (booking.state === 'requested') {
    change.move('first-payment-made', 'system');
    booking.acceptedAt = change.at;
  }
  if (!scheduled || isTenantGone(change)) return;
  for (const older of olderMonthsToTry(booking, payment, createdAt)) {
    orderCharge(change, older, { scheduled: true });
  }
}

function countFailure(change, payment) {
  const failures = payment.failures + 1;
  const willRetry = failures < MAX_SCHEDULED_FAILURES && !isTenantGone(change);
  const retryAt = willRetry ? toIso(retryTimeAfter(change.now)) : null;
  updatePayment(change, payment, { failures, retryAt });
  const detail = { amount: payment.amount };
  if (failures !== MAX_SCHEDULED_FAILURES) change.move('report-decline', 'system', detail);
  else if (payment.period === 0) giveUpFirstPayment(change, 'The first payment failed twice');
  else change.move('flag', 'system', detail);
}

function chargeFailed(change, { payment, amount, scheduled, isLate }) {
  updatePayment(change, payment, { status: 'failed' });
  change.move('charge-failed', 'system', { amount });
  if (payment.period === 0) change.setArea({ holdsArea: false });
  if (wasNeverStored(change.booking)) return;
  if (scheduled) countFailure(change, payment);
  // Otherwise the tenant sees it in the reply to their own try.
  else if (isLate) change.move('report-decline', 'system', { amount });
}

// A failed refund or payout stays owed, so the process table orders it again.
const OUTCOMES = {
  charge: { succeeded: chargeSucceeded, failed: chargeFailed },
  refund: {
    succeeded(change, { payment, amount }) {
      updatePayment(change, payment, { status: 'refunded' });
      change.move('refund-made', 'system', { amount });
    },
    failed: (change, { amount }) => change.move('refund-failed', 'system', { amount }),
  },
  payout: {
    succeeded: (change, { amount }) => change.move('payout-made', 'system', { amount }),
    failed(change, { payment, amount }) {
      if (!leadsPayoutRound(change.booking, payment, change.now)) return;
      change.move('payout-failed', 'system', { amount });
    },
  },
};

/**
 * Records the gateway's answer. A second answer to the same order changes nothing.
 * It `isLate` if it comes after the request that made the order.
 */
export function recordAnswer(change, transferId, answer) {
  const { succeeded, ref: providerRef = null, reason = null, isLate } = answer;
  const { transfers, payments } = change.booking;
  const transfer = transfers.find(({ id }) => id === transferId);
  if (transfer.result) {
    if (transfer.result.succeeded === succeeded) return;
    return logger.error({ key: transfer.key, succeeded }, 'An order was answered both ways');
  }
  const result = { id: transferId, succeeded, providerRef, reason, at: change.at };
  transfer.result = change.insert('TransferResult', result);
  const payment = payments.find(({ id }) => id === transfer.paymentId);
  const apply = OUTCOMES[transfer.kind][succeeded ? 'succeeded' : 'failed'];
  apply(change, { ...transfer, payment, providerRef, isLate });
}
