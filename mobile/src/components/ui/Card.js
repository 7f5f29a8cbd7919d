import { View } from 'react-native';
import { radii, themedStyles } from '../../theme';
import { Touchable } from './Touchable';

export function Card({ onPress, label, flush = false, style, ...props }) {
  const styles = useStyles();
  const look = [styles.card, flush ? styles.flush : styles.padded, style];
  return onPress ? (
    <Touchable aria-label={label} onPress={onPress} style={look} {...props} />
  ) : (
    <View role={label && 'group'} aria-label={label} style={look} {...props} />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  padded: { padding: 16, gap: 12 },
  flush: { overflow: 'hidden' },
}));
