import { MAX_PHOTOS_PER_ITEM, submissionChecks } from '@storage/rules';
import { showItem } from '../../../components/bookings/bookingWords';
import { MediaField, TextField } from '../../../components/form';
import { Button, Card, Fill, Icon, IconButton, Row, Text } from '../../../components/ui';
import { styles } from '../CheckScreen.styles';
import { BeforeAndNow } from './BeforeAndNow';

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
