import { amountDue, unpaidPayments } from '@storage/rules';
import { orderCharge, updatePayment } from '../engine/money-moves';

export const MONEY_ACTIONS = {
  async pay(change, { body: { cardId }, paymentMethods }) {
    const { booking } = change;
    const cardRef = cardId ? await paymentMethods.cardRefOf(booking.tenantId, cardId) : undefined;
    await paymentMethods.assertMayTry(booking.tenantId, change.now);
    for (const payment of unpaidPayments(booking)) {
      orderCharge(change, payment, { scheduled: false, cardRef });
    }
  },

  'write-off'(change, { body }) {
    const amount = amountDue(change.booking);
    for (const payment of unpaidPayments(change.booking)) {
      updatePayment(change, payment, { writtenOffAt: change.at, retryAt: null });
    }
    return { amount, note: body.note.trim() };
  },
};
