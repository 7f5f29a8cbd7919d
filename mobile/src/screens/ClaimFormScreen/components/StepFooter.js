import { hasProblems } from '@storage/rules';
import { Button, Notice, Row, Text } from '../../../components/ui';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import { useOnline } from '../../../hooks/useOnline';
import { useStyles } from '../ClaimFormScreen.styles';

const FIELD_NAMES = {
  cause: 'cause',
  policeReference: 'police reference',
  incidentDate: 'date',
  description: 'description',
  itemIds: 'items',
  amount: 'amount',
  photoUrls: 'photos',
};

function FilingNotice({ filing: { isUnanswered, failure }, steps }) {
  if (isUnanswered) {
    return (
      <Notice
        tone="warning"
        title="No answer yet"
        message="It may have arrived, so we keep checking. Sending again won't file it twice."
      />
    );
  }
  const problem = hasProblems(failure?.fields ?? {}) ? steps.refusal : failure;
  if (!problem) return null;
  return <Notice tone="danger" title="Your claim wasn't filed" message={problem.message} />;
}

/** A bad field may be scrolled out of sight, so the footer names it. */
function whyWaiting({ isReview, blockingFields }, isOnline) {
  if (blockingFields.length > 0) {
    return `Check the ${blockingFields.map((field) => FIELD_NAMES[field]).join(' and the ')}.`;
  }
  if (isReview && !isOnline) return "You're offline. Your draft is saved until you reconnect.";
}

export function StepFooter({ form, steps, filing }) {
  const styles = useStyles();
  const reason = whyWaiting(steps, useOnline());
  const previous = () => steps.goTo(steps.step - 1);
  useAndroidBack(steps.step > 0 && !filing.isSending && previous);
  const action = steps.isReview
    ? {
        title: filing.isUnanswered ? 'Send again' : 'File claim',
        busy: filing.isSending,
        disabled: Boolean(reason),
        onPress: () => steps.send(),
      }
    : { title: form.draft.hasReviewed ? 'Back to review' : 'Continue', onPress: steps.next };

  return (
    <>
      {steps.isReview && <FilingNotice filing={filing} steps={steps} />}
      <Row gap={12}>
        {steps.step > 0 && (
          <Button
            variant="secondary"
            title="Previous"
            disabled={filing.isSending}
            onPress={previous}
          />
        )}
        <Button {...action} style={styles.mainAction} />
      </Row>
      {Boolean(reason) && (
        <Text center variant="caption" tone="muted">
          {reason}
        </Text>
      )}
    </>
  );
}
