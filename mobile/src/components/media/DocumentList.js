import { useGuardedPress } from '../../hooks/useGuardedPress';
import { useAttachment, useUploadStatus } from '../../hooks/useMedia';
import { useOnline } from '../../hooks/useOnline';
import { openDocument, startUpload } from '../../services/media';
import { radii, themedStyles } from '../../theme';
import { Column, Fill, IconButton, IconTile, Row, Text, Touchable } from '../ui';

const STATUS_WORDS = { done: 'PDF', preparing: 'Preparing…', unusable: 'Not available' };

function describeStatus({ status, progress }, isOnline) {
  if (status === 'uploading') return `Uploading ${Math.round(progress * 100)}%`;
  return STATUS_WORDS[status] ?? (isOnline ? 'Not uploaded' : 'Uploads when online');
}

/** A tap opens the share sheet on a phone, and downloads the file in a browser. */
export function DocumentRow({ source, number, name: givenName, onRemove }) {
  const styles = useStyles();
  const isOnline = useOnline();
  const upload = useUploadStatus(source);
  const name = useAttachment(source)?.name ?? givenName ?? `Document ${number}`;
  const [open, isOpening] = useGuardedPress(() => openDocument(source, name));
  const canRetry = isOnline && ['failed', 'waiting'].includes(upload.status);

  return (
    <Row gap={0} style={styles.row}>
      <Touchable
        aria-label={`Open ${name}`}
        disabled={upload.status === 'unusable'}
        onPress={open}
        style={styles.opener}
      >
        <IconTile icon="document-text-outline" size={36} />
        <Fill gap={0}>
          <Text variant="label" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="caption" tone={canRetry ? 'danger' : 'muted'}>
            {isOpening ? 'Opening…' : describeStatus(upload, isOnline)}
          </Text>
        </Fill>
      </Touchable>
      {canRetry && (
        <IconButton
          icon="refresh"
          label={`Retry upload of ${name}`}
          onPress={() => startUpload(source)}
        />
      )}
      {onRemove && (
        <IconButton guarded icon="close" tone="muted" label={`Remove ${name}`} onPress={onRemove} />
      )}
    </Row>
  );
}

/** `sources` are PDFs' URLs or attachment ids. `names` maps a URL to its file name. */
export function DocumentList({ sources, names = {}, label = 'Documents' }) {
  if (sources.length === 0) return null;
  return (
    <Column role="group" aria-label={label} gap={8}>
      {sources.map((source, index) => (
        <DocumentRow key={source} source={source} name={names[source]} number={index + 1} />
      ))}
    </Column>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: {
    paddingRight: 4,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  opener: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, padding: 10 },
}));
