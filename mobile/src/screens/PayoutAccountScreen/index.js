import { FEE_PERCENT } from '@storage/rules';
import { GatewaySetupButton } from '../../components/account/GatewaySetupButton';
import { usePayoutAccountLook } from '../../components/account/payoutAccountLooks';
import { EmptyState } from '../../components/data';
import { Screen } from '../../components/layout';
import { Button, Notice, TestModeBadge } from '../../components/ui';
import { useMe } from '../../hooks/account/useMe';
import { useSavePayoutAccount } from '../../hooks/account/usePayments';
import { showToast } from '../../device/toast';

export function PayoutAccountScreen({ navigation }) {
  const { payoutReady } = useMe();
  const { tone, icon, title, message } = usePayoutAccountLook();
  const isWorking = tone === 'success';
  const saving = useSavePayoutAccount();

  async function save(token) {
    await saving.mutateAsync(token);
    if (payoutReady) showToast('Payout account changed');
  }

  const footer = (
    <>
      {isWorking && <Button title="Done" onPress={() => navigation.goBack()} />}
      <GatewaySetupButton
        kind="payout"
        title={payoutReady ? 'Change account' : 'Set up payouts'}
        variant={isWorking ? 'secondary' : 'primary'}
        onToken={save}
      />
    </>
  );

  return (
    <Screen title="Payout account" footer={footer}>
      <TestModeBadge />
      <EmptyState tone={tone} icon={icon} title={title} message={message} />
      <Notice
        message={`You receive the rent less a ${FEE_PERCENT}% fee: first at check-in, then each month.`}
      />
    </Screen>
  );
}
