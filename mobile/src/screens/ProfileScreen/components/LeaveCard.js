import { useState } from 'react';
import { ConfirmSheet, MenuCard, MenuRow, Notice, Text } from '../../../components/ui';
import { useDeleteAccount } from '../../../hooks/account/useAccount';
import { useOfflineReason } from '../../../hooks/useOnline';
import { signOut } from '../../../services/session';
import { showToast } from '../../../device/toast';
import { listUnsentWork } from '../../../stores/persistedStore';

export function LeaveCard() {
  const [unsent, setUnsent] = useState([]);
  const [isDeleting, setIsDeleting] = useState(false);
  const deletion = useDeleteAccount();
  const offlineReason = useOfflineReason();

  function leave() {
    const work = listUnsentWork();
    return work.length > 0 ? setUnsent(work) : signOut();
  }

  async function deleteAccount() {
    await deletion.mutateAsync();
    showToast('Your account is deleted');
  }

  return (
    <>
      <MenuCard>
        <MenuRow tone="danger" icon="log-out-outline" title="Sign out" onPress={leave} />
        <MenuRow
          tone="danger"
          icon="trash-outline"
          title="Delete account"
          onPress={() => setIsDeleting(true)}
        />
      </MenuCard>
      <ConfirmSheet
        danger
        visible={unsent.length > 0}
        title="Sign out and lose unsent work?"
        message="Signing out clears your data from this device. This hasn't reached the server yet:"
        confirmLabel="Sign out anyway"
        cancelLabel="Stay signed in"
        onConfirm={signOut}
        onClose={() => setUnsent([])}
      >
        <Notice tone="warning" message={unsent.join('\n')} />
      </ConfirmSheet>
      <ConfirmSheet
        danger
        visible={isDeleting}
        title="Delete your account?"
        confirmLabel="Delete my account"
        cancelLabel="Keep my account"
        disabledReason={offlineReason}
        onConfirm={deleteAccount}
        onClose={() => setIsDeleting(false)}
      >
        <Notice
          tone="warning"
          title="This can't be undone"
          message="Your profile, cards, inventory and listings are deleted, your open requests are cancelled or declined, and your undecided claims are withdrawn."
        />
        <Text variant="small" tone="muted">
          Payment records, the messages and ratings that you sent, and the other side's evidence are
          kept. An account can't be deleted while a booking is accepted, active or ending.
        </Text>
      </ConfirmSheet>
    </>
  );
}
