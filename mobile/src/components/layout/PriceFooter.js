import { StyleSheet } from 'react-native';
import { Column, Row, Text } from '../ui';

/** The amount on the left, the screen's main action on the right. */
export function PriceFooter({ label, amount, reason, children }) {
  return (
    <>
      <Row wrap gap={12}>
        <Column
          accessible
          role="group"
          aria-label={`${label}: ${amount}`}
          gap={0}
          style={styles.price}
        >
          <Text variant="figure">{amount}</Text>
          <Text variant="caption" tone="muted">
            {label}
          </Text>
        </Column>
        <Column style={styles.action}>{children}</Column>
      </Row>
      {Boolean(reason) && (
        <Text center aria-live="polite" variant="caption" tone="muted">
          {reason}
        </Text>
      )}
    </>
  );
}

// The price takes the spare width. If a long one pushes the action down, that fills its own line.
const styles = StyleSheet.create({
  price: { flexGrow: 100 },
  action: { flexGrow: 1, minWidth: 156, maxWidth: '100%' },
});
