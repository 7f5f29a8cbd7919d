import { StyleSheet, View } from 'react-native';
import { radii, useTheme } from '../../theme';
import { showMoney } from '../../utils/format';
import { Column, Fill, Row, Text } from '../ui';

const STRIPE_PITCH = 7;
const BAR_STRIPES = 72;
const SWATCH_STRIPES = 4;

/** Solid, striped or hollow, so that parts can be told apart without their colour. */
function Pattern({ pattern, tone, stripes, style }) {
  const { colors } = useTheme();
  const color = colors[tone];
  const backgroundColor = pattern === 'solid' ? color : colors[`${tone}Tint`];
  return (
    <View style={[styles.pattern, { borderColor: color, backgroundColor }, style]}>
      {pattern === 'striped' &&
        Array.from({ length: stripes }, (_, index) => (
          <View
            key={index}
            style={[styles.stripe, { left: index * STRIPE_PITCH, backgroundColor: color }]}
          />
        ))}
    </View>
  );
}

/** `parts` are `{ label, amount, pattern, tone }`, drawn in proportion and listed below. */
export function SegmentedMeter({ label, parts, currency }) {
  const inWords = (part) => `${part.label}: ${showMoney(part.amount, currency)}`;
  const total = parts.reduce((sum, part) => sum + part.amount, 0);

  return (
    <Column accessible role="img" aria-label={[label, ...parts.map(inWords)].join('. ')}>
      <Row gap={3}>
        {parts
          .filter((part) => part.amount > 0)
          .map((part) => (
            <Pattern
              key={part.label}
              {...part}
              stripes={BAR_STRIPES}
              style={[styles.segment, { flexGrow: (100 * part.amount) / total }]}
            />
          ))}
      </Row>
      <Column gap={6}>
        {parts.map((part) => (
          <Row key={part.label}>
            <Pattern {...part} stripes={SWATCH_STRIPES} style={styles.swatch} />
            <Fill>
              <Text variant="small" tone="muted">
                {part.label}
              </Text>
            </Fill>
            <Text variant="label">{showMoney(part.amount, currency)}</Text>
          </Row>
        ))}
      </Column>
    </Column>
  );
}

/** A gauge of a booking's limit: full at first, and emptied by claims. */
export function CoverageMeter({ coverage, currency }) {
  const { status, limit, approved, reserved, remaining } = coverage;
  const isClosed = status === 'closed';
  const parts = [
    {
      label: isClosed ? 'Not claimed' : 'Remaining',
      amount: remaining,
      pattern: 'solid',
      tone: isClosed ? 'neutral' : 'success',
    },
    { label: 'Pending', amount: reserved, pattern: 'striped', tone: 'warning' },
    { label: 'Approved', amount: approved, pattern: 'hollow', tone: 'neutral' },
  ];
  const label = `Limit: ${showMoney(limit, currency)}`;
  return <SegmentedMeter label={label} parts={parts} currency={currency} />;
}

const styles = StyleSheet.create({
  pattern: { overflow: 'hidden', borderWidth: 1.5, borderRadius: radii.small / 2 },
  segment: { height: 14, minWidth: 8, flexBasis: 0 },
  swatch: { width: 22, height: 10 },
  stripe: { position: 'absolute', top: -4, bottom: -4, width: 2, transform: [{ rotate: '35deg' }] },
});
