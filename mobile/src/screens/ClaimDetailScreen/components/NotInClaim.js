// What the tenant entered and support has not got. It stays until they send or dismiss it.
import { useState } from 'react';
import { ClaimFiles } from '../../../components/insurance/ClaimParts';
import { Badge, Button, Card, ConfirmSheet, Notice, Row, Text } from '../../../components/ui';
import { copyText } from '../../../services/documents';
import {
  claimOmissions,
  evidenceDrafts,
  isEvidenceStarted,
} from '../../../services/drafts/claimDrafts';

export function ArrivalNotice({ claim, isNew }) {
  const omissions = claimOmissions.useDraft(claim.id);
  if (!omissions) {
    return (
      isNew && claim.status === 'open' && <Notice tone="success" title="Your claim is filed" />
    );
  }
  return (
    <Notice
      tone="warning"
      title="Your claim had already arrived"
      message="It is filed as you first sent it. These later changes are not in it:"
      action={{ title: 'Dismiss', guarded: true, onPress: () => claimOmissions.discard(claim.id) }}
    >
      {omissions.changes.map((change, index) => (
        <Text key={index} selectable variant="label">
          {`• ${change}`}
        </Text>
      ))}
      {claim.actions.includes('withdraw') && (
        <Text variant="small">
          Words and files can be sent as evidence. To change anything else, withdraw the claim and
          start a new one from it.
        </Text>
      )}
    </Notice>
  );
}

export function UnsentEvidence({ claim, purpose }) {
  const [isDiscarding, setIsDiscarding] = useState(false);
  const draft = evidenceDrafts.useDraft(claim.id);
  if (!isEvidenceStarted(draft)) return null;

  const note = draft.note.trim();
  return (
    <Card label="Unsent evidence">
      <Badge
        tone="warning"
        icon="create"
        label={draft.isUnanswered ? 'No answer yet' : 'Not sent'}
      />
      <Text variant="small" tone="muted">
        {purpose
          ? `This is kept on your device. Send it with “${purpose.title}”.`
          : 'This claim takes no more evidence. Yours is kept on your device.'}
      </Text>
      {Boolean(note) && <Text selectable>{note}</Text>}
      <ClaimFiles
        photos={draft.photos}
        documents={draft.documents}
        label="Unsent photo"
        size={56}
      />
      <Row wrap>
        {Boolean(note) && (
          <Button pill variant="secondary" title="Copy text" onPress={() => copyText(note)} />
        )}
        <Button pill variant="secondary" title="Discard" onPress={() => setIsDiscarding(true)} />
      </Row>
      <ConfirmSheet
        danger
        visible={isDiscarding}
        title="Discard this evidence?"
        message="What you wrote and the files you added will be deleted."
        confirmLabel="Discard"
        cancelLabel="Keep it"
        onConfirm={() => evidenceDrafts.discard(claim.id)}
        onClose={() => setIsDiscarding(false)}
      />
    </Card>
  );
}
