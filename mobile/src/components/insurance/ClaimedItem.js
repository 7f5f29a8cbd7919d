import { totalValue } from '@storage/rules';
import { StyleSheet } from 'react-native';
import { radii } from '../../theme';
import { showMoney } from '../../utils/format';
import { Photo } from '../media';
import { Fill, Row, Text } from '../ui';

export function describeItemWorth(item, currency) {
  const total = showMoney(totalValue([item]), currency);
  return item.quantity > 1
    ? `${item.quantity} × ${showMoney(item.value, currency)} = ${total}`
    : total;
}

/** An item with its check-in photo and worth. `children` go at the end of the row. */
export function ClaimedItem({ item, currency, children }) {
  const remarks = [item.addedAfterCheckIn && 'Added after check-in', item.retrieved && 'Retrieved'];
  return (
    <Row gap={12}>
      <Photo thumbnail source={item.photoUrls?.[0]} icon="cube-outline" style={styles.photo} />
      <Fill>
        <Text variant="strong">{item.name}</Text>
        <Text variant="small" tone="neutral">
          {describeItemWorth(item, currency)}
        </Text>
        {remarks.some(Boolean) && (
          <Text variant="caption" tone="warning">
            {remarks.filter(Boolean).join(' · ')}
          </Text>
        )}
      </Fill>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ photo: { width: 56, height: 56, borderRadius: radii.control } });
