// Orders to the gateway, and what each of its answers does to the booking.
import {
  CLOSED_STATES,
  MAX_SCHEDULED_FAILURES,
  owedTransfers,
  retryTimeAfter,
  toIso,
  transfersOf,
} from '@storage/rules';
import { v5 as idFromName } from 'uuid';

const ORDERS = {
  charge: ({ tenant }, { amount }) => ({ userId: tenant.id, amount, target: tenant.cardRef }),
  refund: ({ tenant }, { amount, providerRef }) => ({
    userId: tenant.id,
    amount,
    target: providerRef,
  }),
  payout: ({ host }, { amount, fee }) => ({
    userId: host.id,
    amount: amount - fee,
    target: host.payoutAccountId,
  }),
};

/** A server restored from an older backup arrives at the same keys, so no money moves twice. */
function keyOfNextTry(booking, kind, payment) {
  const tries = transfersOf(booking, kind, payment).length;
  return idFromName(`${kind} ${payment.period} ${tries}`, booking.id);
}

function orderTransfer(change, kind, payment, scheduled) {
  change.add('Transfer', change.booking.transfers, {
    ...ORDERS[kind](change.booking, payment),
    key: keyOfNextTry(change.booking, kind, payment),
    kind,
    scheduled,
    paymentId: payment.id,
    currency: payment.currency,
    createdAt: change.at,
  });
}

export const updatePayment = (change, payment, fields) => change.update('Payment', payment, fields);

export function orderCharge(change, payment, { scheduled }) {
  if (payment.period === 0) change.setArea({ holdsArea: true });
  updatePayment(change, payment, { status: 'pending' });
  orderTransfer(change, 'charge', payment, scheduled);
}

/** Opens the next period's payment and orders its charge. */
export function billPeriod(change, periodStart) {
  const { payments, monthlyPrice, feeAmount, currency } = change.booking;
  const payment = change.add('Payment', payments, {
    period: payments.length,
    periodStart,
    amount: monthlyPrice,
    fee: feeAmount,
    currency,
    providerRef: null,
    failures: 0,
    retryAt: null,
  });
  orderCharge(change, payment, { scheduled: true });
}

export function orderOwed(change, kind) {
  for (const { payment, dueAt } of owedTransfers(change.booking, kind, change.now)) {
    if (dueAt <= change.now) orderTransfer(change, kind, payment, true);
  }
}

export const giveUpFirstPayment = (change, note) =>
  change.move('first-payment-given-up', 'system', { note });

function chargeSucceeded(change, { payment, amount, providerRef }) {
  updatePayment(change, payment, { status: 'paid', providerRef, retryAt: null });
  change.move('charge-paid', 'system', { amount });
  if (change.booking.state !== 'requested') return;
  change.move('first-payment-made', 'system');
  change.booking.acceptedAt = change.at;
}

function chargeFailed(change, { payment, amount, scheduled }) {
  const isFirstPayment = payment.period === 0;
  updatePayment(change, payment, { status: 'failed' });
  change.move('charge-failed', 'system', { amount });
  if (isFirstPayment) change.setArea({ holdsArea: false });
  if (!scheduled || (isFirstPayment && CLOSED_STATES.includes(change.booking.state))) return;

  const failures = payment.failures + 1;
  const willRetry = failures < MAX_SCHEDULED_FAILURES;
  const retryAt = willRetry ? toIso(retryTimeAfter(change.now)) : null;
  updatePayment(change, payment, { failures, retryAt });
  if (willRetry) change.move('await-retry', 'system', { amount });
  else if (isFirstPayment) giveUpFirstPayment(change, 'The first payment failed twice');
  else change.move('flag', 'system', { amount });
}

const moveBy =
  (action) =>
  (change, { amount }) =>
    change.move(action, 'system', { amount });

// A failed refund or payout stays owed, so the process table orders it again.
const OUTCOMES = {
  charge: { succeeded: chargeSucceeded, failed: chargeFailed },
  refund: {
    succeeded(change, { payment, amount }) {
      updatePayment(change, payment, { status: 'refunded' });
      change.move('refund-made', 'system', { amount });
    },
    failed: moveBy('refund-failed'),
  },
  payout: { succeeded: moveBy('payout-made'), failed: moveBy('payout-failed') },
};

/** Records the gateway's answer. A second answer to the same order changes nothing. */
export function recordAnswer(change, transferId, { succeeded, ref: providerRef = null }) {
  const { transfers, payments } = change.booking;
  const transfer = transfers.find(({ id }) => id === transferId);
  if (transfer.result) return;
  transfer.result = change.insert('TransferResult', {
    id: transferId,
    succeeded,
    providerRef,
    at: change.at,
  });
  const payment = payments.find(({ id }) => id === transfer.paymentId);
  const apply = OUTCOMES[transfer.kind][succeeded ? 'succeeded' : 'failed'];
  apply(change, { ...transfer, payment, providerRef });
}
