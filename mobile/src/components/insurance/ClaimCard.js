import { useNavigation } from '@react-navigation/native';
import { dateInZone } from '@storage/rules';
import { showDate, showMoney } from '../../utils/format';
import { Badge, Card, Fill, IconTile, Row, Text } from '../ui';
import { describeClaim } from './claimWords';

export function ClaimCard({ claim }) {
  const navigation = useNavigation();
  const { outcome, label, tone, icon } = describeClaim(claim);
  const amount = showMoney(claim.approvedAmount ?? claim.amount, claim.currency);
  const outOf =
    outcome === 'partly_approved' ? `of ${showMoney(claim.amount, claim.currency)}` : '';
  const filedOn = showDate(dateInZone(claim.createdAt, claim.timeZone));

  return (
    <Card
      label={`Claim ${claim.reference}, ${label}, ${`${amount} ${outOf}`.trim()}, ${claim.listingTitle}, Filed ${filedOn}`}
      onPress={() => navigation.navigate('ClaimDetail', { claimId: claim.id })}
    >
      <Row gap={12}>
        <IconTile icon={icon} tone={tone} />
        <Fill>
          <Row wrap gap={6} align="baseline">
            <Text variant="strong">{amount}</Text>
            {Boolean(outOf) && (
              <Text variant="small" tone="muted">
                {outOf}
              </Text>
            )}
          </Row>
          <Text variant="small" tone="muted" numberOfLines={1}>
            {claim.listingTitle}
          </Text>
        </Fill>
      </Row>
      <Row wrap spread>
        <Badge label={label} tone={tone} />
        <Text variant="caption" tone="muted">
          {`${claim.reference} · ${filedOn}`}
        </Text>
      </Row>
    </Card>
  );
}
