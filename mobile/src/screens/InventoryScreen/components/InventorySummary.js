import { inventoryValue, itemsInStorage } from '@storage/rules';
import { Card, Row, Text } from '../../../components/ui';
import { showCount, showMoney } from '../../../utils/format';

export function InventorySummary({ title, items, currency }) {
  const stored = itemsInStorage(items).length;
  const retrieved = items.length - stored;
  return (
    <Card style={{ gap: 4 }}>
      {Boolean(title) && <Text variant="strong">{title}</Text>}
      <Row wrap spread>
        <Text tone="muted">
          {showCount(stored, 'item')}
          {retrieved > 0 && ` · ${retrieved} retrieved`}
        </Text>
        <Text variant="figure" tone="accent">
          {showMoney(inventoryValue(items), currency)}
        </Text>
      </Row>
    </Card>
  );
}
