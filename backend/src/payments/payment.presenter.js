import {
  amountDue,
  findMove,
  isFlagged,
  nextCharge,
  toIso,
  transfersOf,
  transferStatus,
  unpaidPayments,
} from '@storage/rules';

const HIDDEN_KIND = { tenant: 'payout', host: 'refund' };

export function presentTransfer(booking, kind, payment, now) {
  const found = transferStatus(booking, kind, payment, now);
  if (!found) return null;
  const { status, amount, reason = null, nextTryAt } = found;
  return { status, amount, failureReason: reason, nextTryAt: nextTryAt ? toIso(nextTryAt) : null };
}

/** Why a card or an account failed is for its owner and support to know. */
function presentPayments(booking, role, now) {
  const unpaid = unpaidPayments(booking);
  return booking.payments.map((payment) => {
    const { failures, providerRef, retryAt, ...shown } = payment;
    const isUnpaid = unpaid.includes(payment);
    const lastCharge = transfersOf(booking, 'charge', payment).at(-1);
    const transferOf = (kind) =>
      kind === HIDDEN_KIND[role] ? null : presentTransfer(booking, kind, payment, now);
    return {
      ...shown,
      providerRef: role === 'tenant' ? providerRef : null,
      retryAt: isUnpaid ? retryAt : null,
      failureReason: isUnpaid && role !== 'host' ? lastCharge.result.reason : null,
      payout: transferOf('payout'),
      refund: transferOf('refund'),
    };
  });
}

/** A first payment passes the guards of accepting, and each side reads them in its own words. */
function findPayBlocker(booking, role, now) {
  return role === 'host' && booking.state === 'requested'
    ? findMove({ ...booking, hostAcceptedAt: null }, 'accept', 'host', now).blocker
    : findMove(booking, 'pay', 'tenant', now).blocker;
}

/** A booking's fields about its payments. */
export function presentMoney(booking, role, now) {
  const due = amountDue(booking);
  const unanswered = booking.transfers.find(
    ({ kind, result }) => !result && kind !== HIDDEN_KIND[role],
  );
  return {
    payments: presentPayments(booking, role, now),
    flagged: isFlagged(booking),
    amountDue: due,
    payBlocker: (due > 0 && findPayBlocker(booking, role, now)) || null,
    unansweredSince: unanswered?.createdAt ?? null,
    nextCharge: nextCharge(booking, now),
  };
}
