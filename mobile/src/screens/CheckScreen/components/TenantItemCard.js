import { MAX_PHOTOS_PER_ITEM, submissionChecks } from '@storage/rules';
import { showItem } from '../../../components/bookings/bookingWords';
import { MediaField, TextField } from '../../../components/form';
import { PhotoStrip } from '../../../components/media';
import { Button, Card, Column, Fill, Icon, IconButton, Row, Text } from '../../../components/ui';
import { PHOTO_SIZE, styles } from '../CheckScreen.styles';

const Caption = (props) => <Text variant="overline" tone="muted" {...props} />;

/** The item's check-in photos on the left, and `children` beside them. */
function BeforeAndNow({ name, atCheckIn, children }) {
  return (
    <Row align="flex-start" gap={12}>
      <Column gap={6} style={styles.earlier}>
        <Caption>At check-in</Caption>
        {atCheckIn ? (
          <PhotoStrip
            size={PHOTO_SIZE}
            sources={atCheckIn.photoUrls}
            label={`Check-in photo of ${name}`}
          />
        ) : (
          <Text variant="small" tone="muted">
            Added later, so no photo
          </Text>
        )}
      </Column>
      <Fill gap={6}>
        <Caption>Now</Caption>
        {children}
      </Fill>
    </Row>
  );
}

function markOf({ isMissing }, isDone) {
  if (!isDone) return { name: 'ellipse-outline', tone: 'muted' };
  return isMissing
    ? { name: 'alert-circle', tone: 'warning' }
    : { name: 'checkmark-circle', tone: 'success' };
}

export function TenantItemCard({ kind, item, entry, atCheckIn, isDone, onChange, onEdit }) {
  const { name } = item;
  const evidence = entry.isMissing ? (
    <TextField
      multiline
      hideLabel
      label={`What happened to ${name}?`}
      placeholder="What happened?"
      value={entry.note}
      maxLength={submissionChecks.note.schema.maxLength}
      onChangeText={(note) => onChange({ note })}
      style={styles.shortNote}
    />
  ) : (
    <MediaField
      hideLabel
      label={name}
      subjectId={item.id}
      value={entry.photos}
      max={MAX_PHOTOS_PER_ITEM}
      onChange={(photos) => onChange({ photos })}
    />
  );
  const missingTitle = entry.isMissing ? 'I found it' : 'Report missing';

  return (
    <Card label={name}>
      <Row>
        <Icon size={22} {...markOf(entry, isDone)} />
        <Fill>
          <Text variant="strong">{showItem(item)}</Text>
        </Fill>
        {kind === 'in' && (
          <IconButton
            icon="create-outline"
            tone="muted"
            label={`Edit ${name}`}
            onPress={onEdit}
            style={styles.inHeading}
          />
        )}
      </Row>
      {kind === 'in' ? (
        evidence
      ) : (
        <BeforeAndNow name={name} atCheckIn={atCheckIn}>
          {evidence}
        </BeforeAndNow>
      )}
      {kind === 'out' && (
        <Button
          pill
          variant="ghost"
          title={missingTitle}
          label={`${missingTitle}: ${name}`}
          onPress={() => onChange({ isMissing: !entry.isMissing })}
          style={styles.lastLink}
        />
      )}
    </Card>
  );
}
