import { useState } from 'react';
import { Button, Fill, Row } from '../../../components/ui';
import { WIZARD_STEPS } from '../../../hooks/listings/listingDraft';
import { useOfflineReason } from '../../../hooks/useOnline';
import { useStyles } from '../ListingWizardScreen.styles';

export function WizardFooter({ wizard, listing, onSave, onPublish, onDiscard }) {
  const styles = useStyles();
  const offlineReason = useOfflineReason();
  // Save and Publish both create the listing, so only one may run at a time.
  const [isSending, setIsSending] = useState(false);
  const isLast = wizard.step === WIZARD_STEPS.length - 1;
  const isDraft = !listing || listing.state === 'draft';

  const sending = (send) => ({
    disabled: isSending || Boolean(offlineReason),
    onPress() {
      setIsSending(true);
      return send().finally(() => setIsSending(false));
    },
  });

  const save = { title: isDraft ? 'Save as draft' : 'Save changes', ...sending(onSave) };
  const finish = isDraft ? { title: 'Publish', ...sending(onPublish) } : save;
  // An edit can end on any step.
  const hasEdits = Boolean(listing) && wizard.hasChanges;
  const offersSave = isLast ? isDraft : hasEdits;

  return (
    <>
      <Row align="flex-start">
        {wizard.step > 0 && (
          <Button
            title="Previous"
            variant="secondary"
            disabled={isSending}
            onPress={() => wizard.goTo(wizard.step - 1)}
          />
        )}
        <Fill>
          {isLast ? (
            <Button {...finish} disabledReason={offlineReason} />
          ) : (
            <Button title="Continue" onPress={wizard.next} />
          )}
        </Fill>
      </Row>
      {(offersSave || hasEdits) && (
        <Row gap={0}>
          {hasEdits && (
            <Button
              variant="ghost"
              title="Discard"
              label="Discard changes"
              disabled={isSending}
              onPress={onDiscard}
              style={styles.grow}
            />
          )}
          {offersSave && (
            <Button
              guarded
              variant="ghost"
              {...save}
              disabledReason={!isLast && offlineReason}
              style={styles.grow}
            />
          )}
        </Row>
      )}
    </>
  );
}
