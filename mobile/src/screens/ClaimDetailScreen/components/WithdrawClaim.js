import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button, ConfirmSheet } from '../../../components/ui';
import { draftFromClaim, useWithdrawClaim } from '../../../hooks/claims';
import { useOfflineReason } from '../../../hooks/useOnline';
import { showToast } from '../../../device/toast';
import {
  claimDrafts,
  evidenceDrafts,
  useHasClaimDraft,
} from '../../../services/drafts/claimDrafts';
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
        message={`It won't be paid and can't be reopened. The ${showMoney(claim.amount, claim.currency)} no longer counts against your limit, and you can start a new claim from it.`}
        confirmLabel="Withdraw"
        cancelLabel="Keep it"
        disabledReason={offlineReason}
        onConfirm={withdraw}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}

/** A filed claim never changes, so this is how one is corrected. */
export function StartAnew({ claim }) {
  const { bookingId } = claim;
  const navigation = useNavigation();
  const hasDraft = useHasClaimDraft(bookingId);
  const [isAsking, setIsAsking] = useState(false);

  function start() {
    claimDrafts.discard(bookingId);
    claimDrafts.edit(bookingId, draftFromClaim(claim, evidenceDrafts.find(claim.id)));
    // A file belongs to one draft, since dropping a draft deletes its files.
    if (evidenceDrafts.find(claim.id)) evidenceDrafts.edit(claim.id, { photos: [], documents: [] });
    navigation.navigate('ClaimForm', { bookingId });
  }

  return (
    <>
      <Button
        title="Start a new claim from this one"
        onPress={hasDraft ? () => setIsAsking(true) : start}
      />
      <ConfirmSheet
        danger
        visible={isAsking}
        title="Replace your draft?"
        message="You have begun another claim for this booking. What you entered there will be deleted."
        confirmLabel="Replace it"
        cancelLabel="Keep it"
        onConfirm={start}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}
