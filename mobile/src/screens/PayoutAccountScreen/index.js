import { FEE_PERCENT } from '@storage/rules';
import { GatewaySetupButton } from '../../components/account/GatewaySetupButton';
import { EmptyState } from '../../components/data';
import { Screen } from '../../components/layout';
import { Button, Notice, TestModeBadge } from '../../components/ui';
import { useMe } from '../../hooks/account/useMe';
import { useSavePayoutAccount } from '../../hooks/account/usePayments';
import { showToast } from '../../device/toast';

const READY = {
  tone: 'success',
  icon: 'checkmark-circle',
  title: 'Payouts are set up',
  message: 'Your share of each payment goes to this account.',
};
const MISSING = {
  icon: 'wallet-outline',
  title: 'Where should your rent go?',
  message: 'You need a payout account before you can publish a space.',
};

export function PayoutAccountScreen({ navigation }) {
  const { payoutReady } = useMe();
  const saving = useSavePayoutAccount();

  async function save(token) {
    await saving.mutateAsync(token);
    if (payoutReady) showToast('Payout account changed');
  }

  const footer = (
    <>
      {payoutReady && <Button title="Done" onPress={() => navigation.goBack()} />}
      <GatewaySetupButton
        kind="payout"
        title={payoutReady ? 'Change account' : 'Set up payouts'}
        variant={payoutReady ? 'secondary' : 'primary'}
        onToken={save}
      />
    </>
  );

  return (
    <Screen title="Payout account" footer={footer}>
      <TestModeBadge />
      <EmptyState {...(payoutReady ? READY : MISSING)} />
      <Notice
        message={`You receive the rent less a ${FEE_PERCENT}% fee: first at check-in, then each month.`}
      />
    </Screen>
  );
}
