import { Badge, Card, Fill, Row, Text } from '../../../components/ui';
import { showDate, showMoney } from '../../../utils/format';

const STATUS_BADGES = {
  pending: { label: 'On its way', tone: 'warning' },
  paid: { label: 'Paid', tone: 'success' },
  failed: { label: 'Failed', tone: 'danger' },
};

export function PayoutCard({ payout, onPress }) {
  const { listingTitle, amount, fee, currency, periodStart, status } = payout;
  return (
    <Card onPress={onPress}>
      <Row align="flex-start" gap={12}>
        <Fill>
          <Text variant="strong">{listingTitle}</Text>
          <Text variant="small" tone="muted">
            Month from {showDate(periodStart)}
          </Text>
        </Fill>
        <Badge {...STATUS_BADGES[status]} />
      </Row>
      <Row wrap align="baseline">
        <Text variant="figure">{showMoney(amount, currency)}</Text>
        <Text variant="small" tone="muted">
          after a {showMoney(fee, currency)} fee
        </Text>
      </Row>
    </Card>
  );
}
