import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ClaimFiles, IncidentFacts } from '../../../components/insurance/ClaimParts';
import { causeLabel } from '../../../components/insurance/claimWords';
import { Screen } from '../../../components/layout';
import { Button, Card, ConfirmSheet, IconButton, Notice, Text } from '../../../components/ui';
import { describeLine, readDraft, useClaimFacts } from '../../../hooks/claims';
import { copyText } from '../../../services/documents';
import { BLANK_CLAIM_DRAFT, claimDrafts } from '../../../services/drafts/claimDrafts';
import { showDate, showMoney } from '../../../utils/format';

export function DiscardDraft({ bookingId, draft }) {
  const navigation = useNavigation();
  const [isAsking, setIsAsking] = useState(false);

  function discard() {
    navigation.goBack();
    claimDrafts.discard(bookingId);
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
            : 'What you wrote and the files you added will be deleted.'
        }
        confirmLabel="Discard"
        cancelLabel="Keep it"
        onConfirm={discard}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}

const joinLines = (lines) => lines.filter(Boolean).join('\n');

function describeAmounts(draft, items, currency) {
  // A draft from the first release doesn't know its currency.
  if (!currency) return draft.amountText && `Amount: ${draft.amountText}`;
  const { claim, lines, isItemised } = readDraft(draft, { items, currency });
  const amount = claim.amount ? showMoney(claim.amount, currency) : draft.amountText;
  return joinLines([
    ...lines.map((line) => (isItemised ? describeLine(line, currency) : line.name)),
    amount && `Amount: ${amount}`,
  ]);
}

/** A draft that can't be filed now, to read, copy or discard. */
export function KeptDraft({ bookingId, currency, obstacle }) {
  const draft = claimDrafts.useDraft(bookingId) ?? BLANK_CLAIM_DRAFT;
  const { items } = useClaimFacts(bookingId);
  const amounts = describeAmounts(draft, items, currency ?? draft.currency);
  const wholeText = joinLines([
    draft.listingTitle,
    draft.incidentDate && `Date: ${showDate(draft.incidentDate)}`,
    draft.cause && `Cause: ${causeLabel(draft.cause)}`,
    draft.policeReference && `Police reference: ${draft.policeReference}`,
    draft.description.trim(),
    amounts,
  ]);

  return (
    <Screen
      modal
      title="Your draft"
      action={<DiscardDraft bookingId={bookingId} draft={draft} />}
      footer={<Button title="Copy text" icon="copy-outline" onPress={() => copyText(wholeText)} />}
    >
      <Notice
        tone="warning"
        {...obstacle}
        message={`${obstacle.message} Your draft is kept on this device.`}
      />
      <Card label="Draft">
        {Boolean(draft.listingTitle) && (
          <Text variant="overline" tone="muted">
            {draft.listingTitle}
          </Text>
        )}
        <IncidentFacts claim={draft} />
        {Boolean(amounts) && (
          <Text selectable variant="label">
            {amounts}
          </Text>
        )}
        <ClaimFiles
          photos={draft.photos}
          documents={draft.documents}
          names={draft.documentNames}
          label="Photo"
        />
      </Card>
    </Screen>
  );
}
