import { FAILURE_REASONS } from '@storage/rules';
import * as is from '../../http/replies';

export const Card = is.defineReply('Card', {
  id: is.id,
  brand: is.text,
  last4: is.text,
  isDefault: is.flag,
});

export const PayoutAccount = is.shape({ payoutAccountId: is.text, payoutReady: is.flag });

export const PaymentLimits = is.shape(
  {},
  {
    currencies: is.listOf(is.text),
    minimumCharge: is.mapOf(is.amount),
    minimumPayout: is.mapOf(is.amount),
  },
);

export const periodFields = {
  id: is.id,
  bookingId: is.id,
  amount: is.amount,
  fee: is.amount,
  currency: is.text,
  periodStart: is.orNull(is.date),
};

const failureReason = is.orNull(is.oneOf(FAILURE_REASONS));

export const failureFields = { failureReason, nextTryAt: is.orNull(is.instant) };

export const transferFields = {
  status: is.oneOf(['pending', 'paid', 'failed']),
  amount: is.amount,
  ...failureFields,
};

export const Payment = is.defineReply('Payment', {
  ...periodFields,
  period: is.count,
  status: is.oneOf(['pending', 'paid', 'failed', 'refunded']),
  providerRef: is.orNull(is.text),
  retryAt: is.orNull(is.instant),
  writtenOffAt: is.orNull(is.instant),
  failureReason,
  payout: { ...is.orNull(is.shape(transferFields)), description: 'Not shown to the tenant' },
  refund: { ...is.orNull(is.shape(transferFields)), description: 'Not shown to the host' },
});
