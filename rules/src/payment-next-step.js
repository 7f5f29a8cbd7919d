// The next steps that are about money. Each takes a view: see booking-step-wording.js.
import { amountDue } from './billing.js';
import { paymentRetryAt } from './booking-deadlines.js';
import { step, task } from './booking-step-wording.js';
import { formatMoney } from './money.js';

export function payArrears(view) {
  const { booking } = view;
  const due = amountDue(booking);
  if (due === 0) return undefined;
  if (booking.payBlocker) {
    return step(
      null,
      `The card was declined, so nothing was charged. ${booking.payBlocker.message}.`,
    );
  }
  const amount = formatMoney(due, booking.currency, view.locale);
  if (booking.tenant.isDeleted) return step(null, `The tenant left ${amount} unpaid.`);
  const paying = task(view, 'tenant', `pay ${amount}`, paymentRetryAt(booking));
  return { ...paying, message: `The card was declined. ${paying.message}` };
}

export function cancelled({ booking, locale }) {
  const [payment] = booking.payments;
  if (!payment || payment.status === 'failed') return step(null, 'Cancelled. Nothing was charged.');
  const outcome = payment.status === 'refunded' ? 'was refunded' : 'will be refunded';
  const amount = formatMoney(payment.amount, booking.currency, locale);
  return step(null, `Cancelled. ${amount} ${outcome}.`);
}
