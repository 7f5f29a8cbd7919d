import { View } from 'react-native';
import { radii, themedStyles } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Segmented({ label, options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isChosen && styles.chosen]}
          >
            <Text center variant="label" tone={isChosen ? 'onFill' : 'neutral'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    padding: 4,
    borderRadius: radii.card,
    backgroundColor: colors.neutralTint,
  },
  segment: { flex: 1, justifyContent: 'center', paddingHorizontal: 4, borderRadius: radii.control },
  chosen: { backgroundColor: colors.accentFill },
}));
