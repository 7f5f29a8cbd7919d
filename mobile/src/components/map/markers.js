import { View } from 'react-native';
import { fonts, radii, themedStyles } from '../../theme';
import { Icon, Text, Touchable } from '../ui';

const PIN_SIZE = 40;

export function PricePill({ text, label, isChosen, onPress }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} aria-expanded={isChosen} onPress={onPress} style={styles.target}>
      <View style={[styles.pill, isChosen && styles.chosen]}>
        <Text variant="label" tone={isChosen ? 'onFill' : 'text'} style={styles.price}>
          {text}
        </Text>
      </View>
    </Touchable>
  );
}

export function CentreDot({ label }) {
  return <View accessible role="img" aria-label={label} style={useStyles().dot} />;
}

export function Pin() {
  return (
    <View accessible role="img" aria-label="Pin" style={useStyles().pin}>
      <Icon name="location-sharp" size={PIN_SIZE} tone="accent" />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  target: { justifyContent: 'center', pointerEvents: 'auto' },
  pill: {
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    boxShadow: '0 2px 6px rgba(0, 0, 0, 0.2)',
  },
  chosen: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
  price: { fontFamily: fonts.semibold },
  dot: {
    width: 18,
    height: 18,
    borderRadius: radii.round,
    borderWidth: 3,
    borderColor: colors.onFill,
    backgroundColor: colors.accentFill,
    boxShadow: `0 0 0 6px ${colors.accentTint}`,
  },
  // Markers are centred on their point, and the pin's tip belongs there.
  pin: { paddingBottom: PIN_SIZE },
}));
