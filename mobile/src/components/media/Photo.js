import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useMediaSource } from '../../hooks/useMedia';
import { themedStyles } from '../../theme';
import { Icon } from '../ui';

/** `source` is an uploaded URL or an attachment id. Without a `label` it counts as decoration. */
export function Photo({ source, label, thumbnail, fit = 'cover', icon = 'image-outline', style }) {
  const styles = useStyles();
  const { uri, isVideo } = useMediaSource(source, { thumbnail });
  const access = label
    ? { accessible: true, role: 'img', 'aria-label': label }
    : { 'aria-hidden': true };

  return (
    <View {...access} style={[styles.frame, style]}>
      {fit === 'cover' && <Icon name={isVideo ? 'play-circle' : icon} size={28} tone="muted" />}
      {uri && !isVideo && (
        <Image
          source={{ uri }}
          accessibilityLabel=""
          contentFit={fit}
          recyclingKey={source}
          style={StyleSheet.absoluteFill}
        />
      )}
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
