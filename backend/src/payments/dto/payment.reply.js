import * as is from '../../http/replies';

export const Card = is.defineReply('Card', {
  id: is.id,
  brand: is.text,
  last4: is.text,
  isDefault: is.flag,
});

export const PayoutAccount = is.shape({ payoutAccountId: is.text, payoutReady: is.flag });

const periodFields = {
  id: is.id,
  bookingId: is.id,
  amount: is.amount,
  fee: is.amount,
  currency: is.text,
  periodStart: is.orNull(is.date),
};

export const Payment = is.defineReply('Payment', {
  ...periodFields,
  period: is.count,
  status: is.oneOf(['pending', 'paid', 'failed', 'refunded']),
  providerRef: is.orNull(is.text),
  retryAt: is.orNull(is.instant),
});

export const Payout = is.defineReply('Payout', {
  ...periodFields,
  listingTitle: is.text,
  status: is.oneOf(['pending', 'paid', 'failed']),
  createdAt: is.instant,
});
