import { totalValue } from '@storage/rules';
import { memo } from 'react';
import { categoryLook } from '../../../components/inventory/categories';
import { Photo } from '../../../components/media';
import { Badge, Card, Fill, Row, Text } from '../../../components/ui';
import { showMoney } from '../../../utils/format';
import { useStyles } from '../InventoryScreen.styles';

export const ItemRow = memo(function ItemRow({ item, currency, onOpen }) {
  const styles = useStyles();
  const { label, icon } = categoryLook(item.category);
  const units = item.quantity > 1 && ` · ${item.quantity} × ${showMoney(item.value, currency)}`;

  return (
    <Card onPress={() => onOpen(item)} style={styles.row}>
      <Photo thumbnail source={item.photoUrls[0]} icon={icon} style={styles.photo} />
      <Fill gap={4}>
        <Row wrap spread style={styles.headline}>
          <Text variant="strong" numberOfLines={2} style={styles.name}>
            {item.name}
          </Text>
          <Text variant="strong" tone={item.retrieved ? 'muted' : 'text'}>
            {showMoney(totalValue([item]), currency)}
          </Text>
        </Row>
        <Text variant="small" tone="muted">
          {label}
          {units}
        </Text>
        {(item.retrieved || item.isQueued) && (
          <Row wrap gap={4}>
            {item.retrieved && <Badge label="Retrieved" />}
            {item.isQueued && <Badge label="Not synced" tone="warning" icon="cloud-upload" />}
          </Row>
        )}
      </Fill>
    </Card>
  );
});
