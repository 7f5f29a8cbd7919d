import { RETRY_DAYS } from '@storage/rules';
import { useState } from 'react';
import { GatewaySetupButton } from '../../components/account/GatewaySetupButton';
import { EmptyState, PagedList } from '../../components/data';
import { Screen } from '../../components/layout';
import { ConfirmSheet, TestModeBadge, Text } from '../../components/ui';
import { useCards, useRemoveCard, useSaveCard } from '../../hooks/account/usePayments';
import { useOfflineReason } from '../../hooks/useOnline';
import { describeCard, SavedCard } from './components/SavedCard';

export function PaymentMethodsScreen() {
  const cards = useCards();
  const saving = useSaveCard();
  const removal = useRemoveCard();
  const offlineReason = useOfflineReason();
  const [cardToRemove, setCardToRemove] = useState(null);

  const header = (
    <>
      <TestModeBadge />
      {cards.items.length > 0 && (
        <Text variant="small" tone="muted">
          {`Rent is charged to your newest card. Any overdue rent is tried on a new card within ${RETRY_DAYS} days.`}
        </Text>
      )}
    </>
  );

  return (
    <Screen
      title="Payment methods"
      scroll={false}
      footer={
        <GatewaySetupButton
          kind="card"
          icon="add"
          title="Add a card"
          onToken={saving.mutateAsync}
        />
      }
    >
      <PagedList
        query={cards}
        header={header}
        renderItem={({ item }) => <SavedCard card={item} onRemove={() => setCardToRemove(item)} />}
        empty={
          <EmptyState
            icon="card-outline"
            title="No card yet"
            message="You need one to request storage. Nothing is charged until a host accepts."
          />
        }
      />
      {cardToRemove && (
        <ConfirmSheet
          danger
          visible
          title="Remove this card?"
          message={`${describeCard(cardToRemove)} won't be charged again.`}
          confirmLabel="Remove card"
          cancelLabel="Keep it"
          disabledReason={offlineReason}
          onConfirm={() => removal.mutateAsync(cardToRemove.id)}
          onClose={() => setCardToRemove(null)}
        />
      )}
    </Screen>
  );
}
