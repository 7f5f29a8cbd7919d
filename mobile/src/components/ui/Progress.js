import { View } from 'react-native';
import { radii, themedStyles, useTheme } from '../../theme';
import { Column, Row } from './Boxes';
import { Text } from './Text';

export function ProgressBar({ value, label, tone = 'accent' }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(Math.min(Math.max(value, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={{ flex: 1, width: `${percent}%`, backgroundColor: colors[tone] }} />
    </View>
  );
}

export function StepProgress({ steps, current }) {
  const styles = useStyles();
  return (
    <Column gap={8}>
      <Row aria-hidden gap={4}>
        {steps.map((step, index) => (
          <View key={step} style={[styles.track, styles.step, index <= current && styles.done]} />
        ))}
      </Row>
      <Text aria-live="polite" variant="label" tone="muted">
        {`Step ${current + 1} of ${steps.length} · ${steps[current]}`}
      </Text>
    </Column>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.neutralTint,
  },
  step: { flex: 1, height: 4 },
  done: { backgroundColor: colors.accent },
}));
