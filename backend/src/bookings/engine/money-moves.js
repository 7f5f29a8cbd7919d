// Orders to the gateway. Each is saved with its change, and sent only afterwards.
import { hostShareOf, nextRenewal, owedTransfers, priceOfMonth, transfersOf } from '@storage/rules';
import { v5 as idFromName } from 'uuid';

const OWED_ORDERS = {
  refund: ({ tenant }, { amount, providerRef }) => ({
    userId: tenant.id,
    amount,
    target: providerRef,
  }),
  payout: ({ host }, payment) => ({
    userId: host.id,
    amount: hostShareOf(payment),
    target: host.payoutAccountId,
    chargeRef: payment.providerRef,
  }),
};

/** A server restored from an older backup arrives at the same keys, so no money moves twice. */
function keyOfNextTry(booking, kind, payment) {
  const tries = transfersOf(booking, kind, payment).length;
  return idFromName(`${kind} ${payment.period} ${tries}`, booking.id);
}

function orderTransfer(change, kind, payment, order) {
  change.add('Transfer', change.booking.transfers, {
    ...order,
    key: keyOfNextTry(change.booking, kind, payment),
    kind,
    paymentId: payment.id,
    currency: payment.currency,
    createdAt: change.at,
  });
}

export const updatePayment = (change, payment, fields) => change.update('Payment', payment, fields);

/** Without a `cardRef`, the tenant's newest card is charged. */
export function orderCharge(change, payment, { scheduled, cardRef }) {
  const { tenant } = change.booking;
  if (payment.period === 0) change.setArea({ holdsArea: true });
  updatePayment(change, payment, { status: 'pending' });
  orderTransfer(change, 'charge', payment, {
    userId: tenant.id,
    amount: payment.amount,
    target: cardRef ?? tenant.cardRef,
    scheduled,
  });
}

/** Opens the next period's payment and orders its charge. */
export function billPeriod(change, periodStart) {
  const { payments, currency } = change.booking;
  const { monthlyPrice, feeAmount } = priceOfMonth(change.booking, periodStart);
  const payment = change.add('Payment', payments, {
    period: payments.length,
    periodStart,
    amount: monthlyPrice,
    fee: feeAmount,
    currency,
    providerRef: null,
    failures: 0,
    retryAt: null,
    writtenOffAt: null,
  });
  orderCharge(change, payment, { scheduled: true });
}

/** When a wait ends, every month that began during it falls due at that one instant. */
export function renew(change) {
  const { booking } = change;
  const { dueAt } = nextRenewal(booking);
  let renewal;
  while ((renewal = nextRenewal(booking)).dueAt === dueAt) billPeriod(change, renewal.periodStart);
}

export function orderOwed(change, kind) {
  const { booking, now } = change;
  for (const { payment, dueAt } of owedTransfers(booking, kind, now)) {
    const order = { ...OWED_ORDERS[kind](booking, payment), scheduled: true };
    if (dueAt <= now) orderTransfer(change, kind, payment, order);
  }
}

export const giveUpFirstPayment = (change, note) =>
  change.move('first-payment-given-up', 'system', { note });
