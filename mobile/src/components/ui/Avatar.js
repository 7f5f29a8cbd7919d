import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useMediaSource } from '../../hooks/useMedia';
import { fonts, radii, themedStyles } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const initialsOf = (name = '') =>
  name
    .trim()
    .split(/\s+/, 2)
    .map(([first = '']) => first.toUpperCase())
    .filter((initial) => !/[([]/.test(initial))
    .join('');

export function Avatar({ user, size = 44 }) {
  const styles = useStyles();
  const { uri } = useMediaSource(user.photoUrl, { thumbnail: true, isPublic: true });
  const lettering = { fontFamily: fonts.semibold, fontSize: size * 0.36, lineHeight: size * 0.5 };

  return (
    <View style={{ width: size, height: size }}>
      <View aria-hidden style={styles.face}>
        <Text tone="accent" allowFontScaling={false} style={lettering}>
          {initialsOf(user.displayName)}
        </Text>
        {uri && <Image source={{ uri }} accessibilityLabel="" style={StyleSheet.absoluteFill} />}
      </View>
      {user.idStatus === 'verified' && (
        <View accessible role="img" aria-label="ID verified" style={styles.tick}>
          <Icon name="checkmark-circle" size={Math.max(14, size * 0.28)} tone="success" />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.accentTint,
  },
  tick: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    borderRadius: radii.round,
    backgroundColor: colors.card,
  },
}));
