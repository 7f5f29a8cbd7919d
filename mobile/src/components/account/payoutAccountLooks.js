import { explainPayoutFailure } from '@storage/rules';
import { useMe } from '../../hooks/account/useMe';
import { useEarnings } from '../../hooks/account/usePayments';
import { showMoment } from '../../utils/format';

const MISSING = {
  label: 'Not set up',
  icon: 'wallet',
  summary: 'Set it up to publish a space',
  title: 'Where should your rent go?',
  message: 'You need a payout account before you can publish a space.',
};

const READY = {
  label: 'Ready',
  tone: 'success',
  icon: 'checkmark-circle',
  summary: 'Ready to receive payouts',
  title: 'Payouts are set up',
  message: 'Your share of each payment goes to this account.',
};

function failing({ failureReason, nextTryAt }) {
  const { cause, remedy } = explainPayoutFailure(failureReason);
  return {
    label: 'Failing',
    tone: 'danger',
    icon: 'alert-circle',
    summary: `${cause}. ${remedy}.`,
    title: 'Payouts are failing',
    message: `${cause}. ${remedy}, and all that you are owed is sent at once. Otherwise we try again on ${showMoment(nextTryAt)}.`,
  };
}

export function usePayoutAccountLook() {
  const { payoutReady } = useMe();
  const failure = useEarnings({ enabled: payoutReady }).data?.failure;
  if (!payoutReady) return MISSING;
  return failure ? failing(failure) : READY;
}
