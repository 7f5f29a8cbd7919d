import { useState } from 'react';
import { Button, Card, ConfirmSheet, Row, StepProgress, Text, Badge } from '../../../components/ui';
import { STEP_NAMES } from '../../../hooks/listings/listingDraft';
import { dropListingDraft, NEW_LISTING } from '../../../services/drafts/listingDrafts';
import { useStyles } from '../MySpacesScreen.styles';

export function UnfinishedCard({ draft, onContinue }) {
  const styles = useStyles();
  const [isDiscarding, setIsDiscarding] = useState(false);
  return (
    <Card label="Unfinished listing">
      <Badge label="Unfinished" tone="accent" />
      <Text variant="strong">{draft.title?.trim() || 'New listing'}</Text>
      <StepProgress steps={STEP_NAMES} current={draft.step ?? 0} />
      <Row>
        <Button
          pill
          variant="secondary"
          title="Discard"
          onPress={() => setIsDiscarding(true)}
          style={styles.grow}
        />
        <Button pill title="Continue" onPress={onContinue} style={styles.grow} />
      </Row>
      <ConfirmSheet
        danger
        visible={isDiscarding}
        title="Discard this listing?"
        message="What you have entered so far will be lost."
        confirmLabel="Discard listing"
        onConfirm={() => dropListingDraft(NEW_LISTING)}
        onClose={() => setIsDiscarding(false)}
      />
    </Card>
  );
}
