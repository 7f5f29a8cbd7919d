import { CLAIM_LIMITS, hasProblems, validateAppeal, validateEvidence } from '@storage/rules';
import { useState } from 'react';
import { DocumentField, MediaField, TextField } from '../../../components/form';
import { Button, ConfirmSheet } from '../../../components/ui';
import { showToast } from '../../../device/toast';
import { useSendEvidence } from '../../../hooks/claims';
import { usePlannedUrls } from '../../../hooks/useMedia';
import { useOfflineReason } from '../../../hooks/useOnline';
import {
  BLANK_EVIDENCE_DRAFT,
  evidenceDrafts,
  isEvidenceStarted,
} from '../../../services/drafts/claimDrafts';

const EVIDENCE = {
  action: 'evidence',
  validate: validateEvidence,
  title: 'Add evidence',
  icon: 'attach',
  placeholder: 'A repair quote, a police reference, something you found later',
  confirmLabel: 'Send evidence',
  done: 'Evidence added',
};
const ANSWER = {
  ...EVIDENCE,
  title: 'Answer support',
  icon: 'chatbubble-ellipses-outline',
  placeholder: 'Your answer',
  confirmLabel: 'Send answer',
  done: 'Answer sent',
};
const APPEAL = {
  action: 'appeal',
  validate: validateAppeal,
  title: 'Appeal the decision',
  variant: 'secondary',
  message:
    'You can appeal once. Support then decides again, and gives a reason. An appeal holds no coverage, so a new claim can leave less for it.',
  placeholder: 'What do you think support has missed?',
  confirmLabel: 'Send appeal',
  done: 'Appeal sent',
};

/** How the tenant can write to support about this claim now, if at all. */
export function purposeOf({ actions, question }) {
  if (actions.includes('appeal')) return APPEAL;
  if (actions.includes('evidence')) return question ? { ...ANSWER, message: question } : EVIDENCE;
}

/** One draft serves each purpose, so evidence that a decision overtook can go into an appeal. */
export function SendEvidence({ claim, purpose }) {
  const [isOpen, setIsOpen] = useState(false);
  const draft = evidenceDrafts.useDraft(claim.id) ?? BLANK_EVIDENCE_DRAFT;
  const sendEvidence = useSendEvidence(claim.id, purpose.action);
  const offlineReason = useOfflineReason();
  const edit = (changes) => evidenceDrafts.edit(claim.id, changes);

  const problems = purpose.validate({
    note: draft.note,
    photoUrls: usePlannedUrls(draft.photos),
    documentUrls: usePlannedUrls(draft.documents),
  });
  const isUnfinished = problems.note?.code === 'required';

  async function send() {
    await sendEvidence();
    const warning = { tone: 'warning', message: 'What you added since is not sent yet.' };
    showToast(purpose.done, isEvidenceStarted(evidenceDrafts.find(claim.id)) ? warning : {});
  }

  const { title, icon, variant, message, confirmLabel, placeholder } = purpose;
  return (
    <>
      <Button title={title} icon={icon} variant={variant} onPress={() => setIsOpen(true)} />
      <ConfirmSheet
        visible={isOpen}
        title={title}
        message={message}
        confirmLabel={confirmLabel}
        disabled={hasProblems(problems)}
        disabledReason={offlineReason ?? (isUnfinished && problems.note.message)}
        onConfirm={send}
        onClose={() => setIsOpen(false)}
      >
        <TextField
          multiline
          label="Note"
          placeholder={placeholder}
          value={draft.note}
          error={!isUnfinished && problems.note}
          onChangeText={(note) => edit({ note })}
        />
        <MediaField
          label="Photos"
          max={CLAIM_LIMITS.photos}
          value={draft.photos}
          error={problems.photoUrls}
          onChange={(photos) => edit({ photos })}
        />
        <DocumentField
          label="Receipts and quotes"
          max={CLAIM_LIMITS.documents}
          value={draft.documents}
          error={problems.documentUrls}
          onChange={(documents) => edit({ documents })}
        />
      </ConfirmSheet>
    </>
  );
}
