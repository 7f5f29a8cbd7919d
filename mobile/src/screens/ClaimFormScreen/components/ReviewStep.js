import { FieldError } from '../../../components/form';
import {
  ClaimFiles,
  ClaimFlags,
  ClaimLines,
  IncidentFacts,
} from '../../../components/insurance/ClaimParts';
import { Button, Card, Column, Notice, Row, Text } from '../../../components/ui';
import { useAttachments } from '../../../stores/attachments';
import { showCount, showMoney } from '../../../utils/format';
import { useStyles } from '../ClaimFormScreen.styles';
import { STEPS, stepOf } from '../steps';
import { FitToCoverage } from './FitToCoverage';

/** Each once, and with the name of its line. */
function errorsOfStep(step, errors, lines) {
  const messages = Object.entries(errors)
    .filter(([path]) => stepOf(path) === step)
    .map(([path, { message }]) => {
      const name = lines.find((line) => path.startsWith(`${line.path}.`))?.name;
      return name ? `${name}: ${message}` : message;
    });
  return [...new Set(messages)];
}

function Part({ field, form, steps, filing, fix, children }) {
  const styles = useStyles();
  const step = stepOf(field);
  const { name } = STEPS[step];
  return (
    <Card label={`${name} of your claim`} style={styles.reviewCard}>
      <Row spread>
        <Text variant="overline" tone="muted">
          {name}
        </Text>
        <Button
          pill
          variant="ghost"
          title="Edit"
          label={`Edit ${name.toLowerCase()}`}
          disabled={filing.isSending}
          onPress={() => steps.goTo(step)}
          style={styles.edgeButton}
        />
      </Row>
      {children}
      {errorsOfStep(step, steps.errors, form.lines).map((message) => (
        <FieldError key={message} error={message} />
      ))}
      {fix}
    </Card>
  );
}

function UploadState({ files }) {
  const byId = useAttachments((attachments) => attachments.byId);
  const unsent = files.map((id) => byId[id]).filter((file) => file && !file.url);
  const failedCount = unsent.filter(({ error }) => error).length;
  const pendingCount = unsent.length - failedCount;
  return (
    <>
      {failedCount > 0 && (
        <FieldError
          error={`${showCount(failedCount, 'file')} didn't upload. Filing tries again.`}
        />
      )}
      {pendingCount > 0 && (
        <Text variant="small" tone="muted">
          {`${showCount(pendingCount, 'file')} still to upload. Filing waits for that.`}
        </Text>
      )}
    </>
  );
}

export function ReviewStep(props) {
  const { form } = props;
  const { booking, available, draft, claim, lines, isItemised } = form;
  const { photos, documents, remainingSeen } = draft;
  const money = (amount) => showMoney(amount, booking.currency);
  const isFlagged = [form, ...lines].some(({ flags }) => flags.length > 0);

  return (
    <Column>
      {!draft.isUnanswered && remainingSeen !== available && (
        <Notice
          tone="warning"
          title="Your remaining coverage changed"
          message={`It was ${money(remainingSeen)} and is now ${money(available)}. Your claim is as you left it.`}
        />
      )}
      <Part field="amount" fix={<FitToCoverage form={form} />} {...props}>
        {claim.amount !== undefined && <Text variant="figure">{money(claim.amount)}</Text>}
        <Text variant="small" tone="muted">
          {booking.listing.title}
        </Text>
        <ClaimFlags flags={form.flags} />
      </Part>
      <Part field="description" {...props}>
        <IncidentFacts claim={claim} />
      </Part>
      <Part field="itemIds" {...props}>
        <ClaimLines lines={lines} isItemised={isItemised} currency={booking.currency} />
        {lines.length === 0 && <Text tone="muted">None picked</Text>}
      </Part>
      <Part field="photoUrls" {...props}>
        <ClaimFiles
          photos={photos}
          documents={documents}
          names={draft.documentNames}
          label="Photo"
        />
        <UploadState files={[...photos, ...documents]} />
      </Part>
      {isFlagged && (
        <Notice
          icon="flag"
          message="A flag doesn't stop your claim. Support sees the same ones, and may ask about them."
        />
      )}
    </Column>
  );
}
