import { FieldError } from '../../../components/form';
import { ClaimedItem } from '../../../components/insurance/ClaimedItem';
import { causeLabel } from '../../../components/insurance/claimWords';
import { PhotoStrip } from '../../../components/media';
import { Button, Card, Column, Notice, Row, Text, ValueRow } from '../../../components/ui';
import { showCount, showDate, showMoney } from '../../../utils/format';
import { useStyles } from '../ClaimFormScreen.styles';
import { STEPS, stepOf } from '../steps';
import { ClaimTheMost } from './ClaimTheMost';

function Part({ field, steps, filing, fix, children }) {
  const styles = useStyles();
  const step = stepOf(field);
  const { name, fields } = STEPS[step];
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
          style={styles.editButton}
        />
      </Row>
      {children}
      {fields.map((each) => (
        <FieldError key={each} error={steps.errorOf(each)} />
      ))}
      {fix}
    </Card>
  );
}

export function ReviewStep({ form, ...controls }) {
  const { booking, coverage, draft, claim, pickedItems } = form;
  const money = (amount) => showMoney(amount, booking.currency);
  const pendingPhotos = draft.photos.length - claim.photoUrls.length - form.failedPhotos;
  const hasCoverageChanged = !draft.isUnanswered && draft.remainingSeen !== coverage.remaining;

  return (
    <Column>
      {hasCoverageChanged && (
        <Notice
          tone="warning"
          title="Your remaining coverage changed"
          message={`It was ${money(draft.remainingSeen)} and is now ${money(coverage.remaining)}. Your claim is as you left it.`}
        />
      )}
      <Part field="amount" fix={<ClaimTheMost form={form} />} {...controls}>
        {claim.amount !== undefined && <Text variant="figure">{money(claim.amount)}</Text>}
        <Text variant="small" tone="muted">
          {booking.listing.title}
        </Text>
      </Part>
      <Part field="description" {...controls}>
        {claim.incidentDate && <ValueRow label="Date" value={showDate(claim.incidentDate)} />}
        {claim.cause && <ValueRow label="Cause" value={causeLabel(claim.cause)} />}
        {claim.policeReference && (
          <ValueRow label="Police reference" value={claim.policeReference} />
        )}
        <Text>{claim.description}</Text>
      </Part>
      <Part field="itemIds" {...controls}>
        {pickedItems.map((item) => (
          <ClaimedItem key={item.id} item={item} currency={booking.currency} />
        ))}
        {pickedItems.length === 0 && <Text tone="muted">None picked</Text>}
      </Part>
      <Part field="photoUrls" {...controls}>
        <PhotoStrip sources={draft.photos} label="Photo" />
        {form.failedPhotos > 0 && (
          <FieldError
            error={`${showCount(form.failedPhotos, 'photo')} didn't upload. Filing tries again.`}
          />
        )}
        {pendingPhotos > 0 && (
          <Text variant="small" tone="muted">
            {`${showCount(pendingPhotos, 'photo')} still to upload. Filing waits for that.`}
          </Text>
        )}
      </Part>
    </Column>
  );
}
