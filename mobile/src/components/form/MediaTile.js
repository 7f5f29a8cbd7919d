import { StyleSheet, View } from 'react-native';
import { useMediaKind, useUploadStatus } from '../../hooks/useMedia';
import { useOnline } from '../../hooks/useOnline';
import { startUpload } from '../../services/media';
import { radii, themedStyles } from '../../theme';
import { Photo } from '../media';
import { Icon, ProgressBar, Text, Touchable } from '../ui';

const TILE_SIZE = 100;
const STATUS_WORDS = { preparing: 'Preparing…', unusable: 'Not available' };

function UploadState({ reference, name }) {
  const styles = useStyles();
  const isOnline = useOnline();
  const { status, progress } = useUploadStatus(reference);

  if (status === 'done') return null;
  if (status === 'uploading') {
    return (
      <View style={[styles.strip, styles.passive]}>
        <ProgressBar value={progress} label={`Uploading ${name}`} />
      </View>
    );
  }
  if (STATUS_WORDS[status] || !isOnline) {
    return (
      <View style={[styles.strip, styles.passive]}>
        <Text center variant="caption" tone="onFill">
          {STATUS_WORDS[status] ?? 'Uploads when online'}
        </Text>
      </View>
    );
  }
  return (
    <Touchable
      aria-label={`Retry upload of ${name}`}
      onPress={() => startUpload(reference)}
      style={[styles.strip, styles.retry]}
    >
      <Icon name="refresh" size={16} tone="onFill" />
      <Text variant="label" tone="onFill">
        Retry
      </Text>
    </Touchable>
  );
}

export function MediaTile({ reference, number, onOpen, onRemove }) {
  const styles = useStyles();
  const name = `${useMediaKind(reference)} ${number}`;
  return (
    <View style={styles.tile}>
      <Touchable aria-label={`View ${name}`} onPress={onOpen} style={StyleSheet.absoluteFill}>
        <Photo thumbnail source={reference} style={StyleSheet.absoluteFill} />
      </Touchable>
      <UploadState reference={reference} name={name} />
      <Touchable guarded aria-label={`Remove ${name}`} onPress={onRemove} style={styles.remove}>
        <View style={styles.removeMark}>
          <Icon name="close" size={16} tone="onFill" />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  tile: { width: TILE_SIZE, height: TILE_SIZE, overflow: 'hidden', borderRadius: radii.control },
  strip: { position: 'absolute', left: 0, right: 0, bottom: 0, padding: 8 },
  passive: { pointerEvents: 'none', backgroundColor: colors.scrim },
  retry: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    backgroundColor: colors.dangerFill,
  },
  remove: { position: 'absolute', top: 0, right: 0, alignItems: 'flex-end', padding: 6 },
  removeMark: { padding: 4, borderRadius: radii.round, backgroundColor: colors.scrim },
}));
