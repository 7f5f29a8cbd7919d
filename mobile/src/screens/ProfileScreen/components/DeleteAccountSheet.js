import { Card, ConfirmSheet, Notice, Text, ValueRow } from '../../../components/ui';
import { showToast } from '../../../device/toast';
import { useDeleteAccount } from '../../../hooks/account/useAccount';
import { useDeletionWarning } from '../../../hooks/account/usePayments';
import { useOfflineReason } from '../../../hooks/useOnline';
import { showCount, showMoney } from '../../../utils/format';

const SUM_LABELS = {
  rent: 'Rent that you owe',
  rent_share: 'Unpaid rent owed to you',
  payout: 'Payout owed to you',
  refund: 'Refund owed to you',
  claim: 'Approved claim owed to you',
};

function OpenSums({ sums }) {
  return (
    <Card label="Open sums">
      {sums.map(({ kind, bookingId, listingTitle, amount, currency }) => (
        <ValueRow
          key={`${kind} ${bookingId}`}
          label={SUM_LABELS[kind]}
          value={showMoney(amount, currency)}
          tone={kind === 'rent' ? 'danger' : 'text'}
          hint={listingTitle}
        />
      ))}
      <Text variant="small">
        This stays owed. Until it is settled, support keeps your name and email.
      </Text>
    </Card>
  );
}

function describeLosses(openClaims) {
  const losses =
    'Your profile, cards, inventory and listings are deleted, and your open requests are cancelled or declined.';
  if (!openClaims) return losses;
  return `${losses} You give up the decision or appeal still open on ${showCount(openClaims, 'claim')}.`;
}

export function DeleteAccountSheet({ onClose }) {
  const deletion = useDeleteAccount();
  const { data: warning, error, refetch } = useDeletionWarning();
  const offlineReason = useOfflineReason();
  const obstacle = warning ? warning.blocker?.message : 'Checking for open sums first';

  async function deleteAccount() {
    await deletion.mutateAsync();
    showToast('Your account is deleted');
  }

  return (
    <ConfirmSheet
      danger
      visible
      title="Delete your account?"
      confirmLabel="Delete my account"
      cancelLabel="Keep my account"
      disabledReason={offlineReason ?? obstacle}
      onConfirm={deleteAccount}
      onClose={onClose}
    >
      {error && (
        <Notice
          tone="danger"
          message={error.message}
          action={{ title: 'Try again', onPress: () => refetch() }}
        />
      )}
      {warning?.sums.length > 0 && <OpenSums sums={warning.sums} />}
      <Notice
        tone="warning"
        title="This can't be undone"
        message={describeLosses(warning?.openClaims)}
      />
      <Text variant="small" tone="muted">
        Payment records, approved claims, the messages and ratings that you sent, and the other
        side's evidence are kept.
      </Text>
    </ConfirmSheet>
  );
}
