import { Badge, Card, Fill, IconButton, IconTile, Row, Text } from '../../../components/ui';

export const describeCard = ({ brand, last4 }) => `${brand} ending in ${last4}`;

export function SavedCard({ card, onRemove }) {
  return (
    <Card>
      <Row gap={12}>
        <IconTile icon="card" />
        <Fill gap={4}>
          <Text variant="strong">{describeCard(card)}</Text>
          {card.isDefault && <Badge label="Default" tone="accent" />}
        </Fill>
        <IconButton
          icon="trash-outline"
          tone="muted"
          label={`Remove ${describeCard(card)}`}
          onPress={onRemove}
        />
      </Row>
    </Card>
  );
}
