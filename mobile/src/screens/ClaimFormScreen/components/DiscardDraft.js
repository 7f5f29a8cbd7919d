import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmSheet, IconButton } from '../../../components/ui';
import { claimDrafts } from '../../../services/drafts/claimDrafts';

export function DiscardDraft({ form: { booking, draft } }) {
  const navigation = useNavigation();
  const [isAsking, setIsAsking] = useState(false);

  function discard() {
    navigation.goBack();
    claimDrafts.discard(booking.id);
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        label="Discard draft"
        tone="muted"
        onPress={() => setIsAsking(true)}
      />
      <ConfirmSheet
        danger
        visible={isAsking}
        title="Discard this draft?"
        message={
          draft.isUnanswered
            ? 'You sent it, but no answer came. If it arrived, it stays filed and you will find it under Claims.'
            : 'What you wrote and the photos you added will be deleted.'
        }
        confirmLabel="Discard"
        cancelLabel="Keep it"
        onConfirm={discard}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}
