import { useState } from 'react';
import { ConfirmSheet, MenuCard, MenuRow, Notice } from '../../../components/ui';
import { signOut } from '../../../services/session';
import { listUnsentWork } from '../../../stores/persistedStore';
import { DeleteAccountSheet } from './DeleteAccountSheet';

export function LeaveCard() {
  const [unsent, setUnsent] = useState([]);
  const [isDeleting, setIsDeleting] = useState(false);

  function leave() {
    const work = listUnsentWork();
    return work.length > 0 ? setUnsent(work) : signOut();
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
      {isDeleting && <DeleteAccountSheet onClose={() => setIsDeleting(false)} />}
    </>
  );
}
