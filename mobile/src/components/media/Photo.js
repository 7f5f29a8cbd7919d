import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useMediaKind, useMediaSource } from '../../hooks/useMedia';
import { themedStyles } from '../../theme';
import { Icon } from '../ui';

/** Fills its parent. A file that is on the device needs no second copy in the disk cache. */
export const Picture = ({ uri, ...props }) => (
  <Image
    source={{ uri }}
    accessibilityLabel=""
    cachePolicy={uri.startsWith('file:') ? 'memory' : 'disk'}
    style={StyleSheet.absoluteFill}
    {...props}
  />
);

/**
 * `source` is an uploaded URL or an attachment id. Without a `label` it counts as decoration.
 * `isPublic` lets a listing's photo load straight from its URL, which is quicker.
 */
export function Photo({ source, label, thumbnail, isPublic, icon = 'image-outline', style }) {
  const styles = useStyles();
  const isVideo = useMediaKind(source) === 'video';
  const { uri } = useMediaSource(isVideo ? undefined : source, { thumbnail, isPublic });
  const access = label
    ? { accessible: true, role: 'img', 'aria-label': label }
    : { 'aria-hidden': true };

  return (
    <View {...access} style={[styles.frame, style]}>
      <Icon name={isVideo ? 'play-circle' : icon} size={28} tone="muted" />
      {uri && <Picture uri={uri} recyclingKey={source} />}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.neutralTint,
  },
}));
