import { describeClaim } from '../../../components/insurance/claimWords';
import { Badge, Button, Card, Row, Sheet, Text } from '../../../components/ui';
import { showDate, showMoney } from '../../../utils/format';

export function SimilarClaimSheet({ similar, onConfirm, onClose }) {
  const { label, tone } = describeClaim(similar);
  const amount = showMoney(similar.amount, similar.currency);
  const footer = (
    <>
      <Button title="File it as a new claim" onPress={onConfirm} />
      <Button title="Don't file it" variant="secondary" onPress={onClose} />
    </>
  );
  return (
    <Sheet visible title="Is this a separate claim?" footer={footer} onClose={onClose}>
      <Text tone="neutral">
        {`You have already claimed ${amount} for ${showDate(similar.incidentDate)}.`}
      </Text>
      <Card>
        <Row wrap spread>
          <Badge label={label} tone={tone} />
          <Text variant="label" tone="muted">
            {similar.reference}
          </Text>
        </Row>
        <Text variant="small" numberOfLines={4}>
          {similar.description}
        </Text>
      </Card>
    </Sheet>
  );
}
