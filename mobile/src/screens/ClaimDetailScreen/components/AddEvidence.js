import { CLAIM_LIMITS, validateEvidence } from '@storage/rules';
import { useState } from 'react';
import { MediaField, TextField } from '../../../components/form';
import { Button, ConfirmSheet } from '../../../components/ui';
import { useAddEvidence } from '../../../hooks/claims';
import { useOfflineReason } from '../../../hooks/useOnline';
import { showToast } from '../../../device/toast';
import {
  BLANK_EVIDENCE_DRAFT,
  evidenceDrafts,
  useClaimDrafts,
} from '../../../services/drafts/claimDrafts';

export function AddEvidence({ claimId }) {
  const [isOpen, setIsOpen] = useState(false);
  const draft = useClaimDrafts(({ evidence }) => evidence[claimId]) ?? BLANK_EVIDENCE_DRAFT;
  const adding = useAddEvidence(claimId);
  const offlineReason = useOfflineReason();
  const edit = (changes) => evidenceDrafts.edit(claimId, changes);

  // Photos have no URL to check until they are uploaded, but they do count as evidence.
  const { note: noteProblem } = validateEvidence({ note: draft.note });
  const isNoteBlank = noteProblem?.code === 'required';
  const isEmpty = isNoteBlank && draft.photos.length === 0;
  const noteError = isNoteBlank ? undefined : noteProblem;

  async function send() {
    await adding.mutateAsync(draft);
    showToast('Evidence added');
  }

  return (
    <>
      <Button title="Add evidence" icon="attach" onPress={() => setIsOpen(true)} />
      <ConfirmSheet
        visible={isOpen}
        title="Add evidence"
        confirmLabel="Send evidence"
        disabled={Boolean(noteError)}
        disabledReason={offlineReason ?? (isEmpty && noteProblem.message)}
        onConfirm={send}
        onClose={() => setIsOpen(false)}
      >
        <TextField
          multiline
          label="Note"
          placeholder="A repair quote, a police reference, something you found later"
          value={draft.note}
          error={noteError}
          onChangeText={(note) => edit({ note })}
        />
        <MediaField
          label="Photos"
          max={CLAIM_LIMITS.photos}
          value={draft.photos}
          onChange={(photos) => edit({ photos })}
        />
      </ConfirmSheet>
    </>
  );
}
