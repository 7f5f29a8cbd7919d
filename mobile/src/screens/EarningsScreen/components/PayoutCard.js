import { Badge, Card, Fill, Row, Text } from '../../../components/ui';
import { showDate, showMoment, showMoney } from '../../../utils/format';

const STATUS_BADGES = {
  pending: { label: 'On its way', tone: 'warning' },
  paid: { label: 'Paid', tone: 'success' },
  failed: { label: 'Failed', tone: 'danger' },
};

export function PayoutCard({ payout, onPress }) {
  const { listingTitle, tenantName, amount, fee, currency, periodStart, status, nextTryAt } =
    payout;
  return (
    <Card onPress={onPress}>
      <Row align="flex-start" gap={12}>
        <Fill>
          <Text variant="strong">{listingTitle}</Text>
          <Text variant="small" tone="muted">
            {[tenantName, `Month from ${showDate(periodStart)}`].filter(Boolean).join(' · ')}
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
      {Boolean(nextTryAt) && <Text variant="small">{`Next try ${showMoment(nextTryAt)}`}</Text>}
    </Card>
  );
}
