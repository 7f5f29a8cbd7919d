import { useState } from 'react';
import { Button, ConfirmSheet } from '../../../components/ui';
import { useWithdrawClaim } from '../../../hooks/claims';
import { useOfflineReason } from '../../../hooks/useOnline';
import { showToast } from '../../../device/toast';
import { showMoney } from '../../../utils/format';

export function WithdrawClaim({ claim }) {
  const [isAsking, setIsAsking] = useState(false);
  const withdrawal = useWithdrawClaim(claim.id);
  const offlineReason = useOfflineReason();

  async function withdraw() {
    await withdrawal.mutateAsync();
    showToast('Claim withdrawn');
  }

  return (
    <>
      <Button variant="danger" title="Withdraw claim" onPress={() => setIsAsking(true)} />
      <ConfirmSheet
        danger
        visible={isAsking}
        title="Withdraw this claim?"
        message={`It won't be paid and can't be reopened. The ${showMoney(claim.amount, claim.currency)} no longer counts against your limit.`}
        confirmLabel="Withdraw"
        cancelLabel="Keep it"
        disabledReason={offlineReason}
        onConfirm={withdraw}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}
