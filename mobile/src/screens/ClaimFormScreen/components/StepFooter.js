import { hasProblems } from '@storage/rules';
import { Button, Notice, Row, Text, ValueRow } from '../../../components/ui';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import { useOnline } from '../../../hooks/useOnline';
import { showCount, showMoney } from '../../../utils/format';
import { useStyles } from '../ClaimFormScreen.styles';
import { nameOf, stepOf } from '../steps';
import { canBeFitted, FitToCoverage } from './FitToCoverage';

/** Stays in view while the lines scroll. */
function RunningTotal({ form: { booking, claim, lines, available } }) {
  const money = (amount) => showMoney(amount, booking.currency);
  const excess = claim.amount - available;
  const limit = `the ${money(available)} you can claim`;
  return (
    <ValueRow
      strong
      label={`Total of ${showCount(lines.length, 'item')}`}
      value={money(claim.amount)}
      tone={excess > 0 ? 'danger' : 'text'}
      hint={excess > 0 ? `${money(excess)} above ${limit}` : `Within ${limit}`}
    />
  );
}

function FilingNotice({ filing: { isUnanswered, failure }, steps }) {
  if (isUnanswered) {
    return (
      <Notice
        tone="warning"
        title="No answer yet"
        message="It may have arrived, and we'll tell you if so. Sending again won't file it twice."
      />
    );
  }
  const problem = hasProblems(failure?.fields ?? {}) ? steps.refusal : failure;
  if (!problem) return null;
  return <Notice tone="danger" title="Your claim wasn't filed" message={problem.message} />;
}

/** A bad field may be scrolled out of sight, so the footer names it. */
function whyWaiting({ isReview, blockingPaths }, isOnline) {
  if (blockingPaths.length > 0) {
    return `Check the ${[...new Set(blockingPaths.map(nameOf))].join(' and the ')}.`;
  }
  if (isReview && !isOnline) return "You're offline. Your draft is saved until you reconnect.";
}

export function StepFooter({ form, steps, filing }) {
  const styles = useStyles();
  const reason = whyWaiting(steps, useOnline());
  const previous = () => steps.goTo(steps.step - 1);
  useAndroidBack(steps.step > 0 && !filing.isSending && previous);
  const mustTrim = form.isItemised && steps.step === stepOf('lines') && canBeFitted(form);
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
      {form.isItemised && [stepOf('itemIds'), stepOf('lines')].includes(steps.step) && (
        <RunningTotal form={form} />
      )}
      <Row gap={12}>
        {steps.step > 0 && (
          <Button
            variant="secondary"
            title="Previous"
            disabled={filing.isSending}
            onPress={previous}
          />
        )}
        {mustTrim ? (
          <FitToCoverage isMainAction form={form} />
        ) : (
          <Button {...action} style={styles.mainAction} />
        )}
      </Row>
      {Boolean(reason) && (
        <Text center variant="caption" tone="muted">
          {reason}
        </Text>
      )}
    </>
  );
}
