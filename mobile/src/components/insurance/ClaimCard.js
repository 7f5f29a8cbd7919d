import { useNavigation } from '@react-navigation/native';
import { dateInZone } from '@storage/rules';
import {
  claimOmissions,
  evidenceDrafts,
  isEvidenceStarted,
} from '../../services/drafts/claimDrafts';
import { showDate, showMoney } from '../../utils/format';
import { Badge, Card, Fill, IconTile, Row, Text } from '../ui';
import { describeClaim } from './claimWords';

/** What the tenant should know before opening the claim, as `{ words, tone }`. */
function useRemark({ id, askedAt, owedAmount, paidAmount, currency }) {
  const omissions = claimOmissions.useDraft(id);
  const evidence = evidenceDrafts.useDraft(id);
  const tone = 'warning';
  if (askedAt) return { words: 'Support has a question for you', tone };
  if (omissions) return { words: 'Your later changes are not in it', tone };
  if (isEvidenceStarted(evidence)) return { words: 'You have unsent evidence', tone };
  if (owedAmount > 0) return { words: `${showMoney(owedAmount, currency)} still owed to you` };
  if (paidAmount > 0) return { words: 'Paid', tone: 'success' };
}

export function ClaimCard({ claim }) {
  const navigation = useNavigation();
  const { outcome, label, tone, icon } = describeClaim(claim);
  const amount = showMoney(claim.approvedAmount ?? claim.amount, claim.currency);
  const outOf =
    outcome === 'partly_approved' ? `of ${showMoney(claim.amount, claim.currency)}` : '';
  const remark = useRemark(claim);
  const filedOn = showDate(dateInZone(claim.createdAt, claim.timeZone));

  return (
    <Card
      label={`Claim ${claim.reference}, ${label}, ${`${amount} ${outOf}`.trim()}, ${claim.listingTitle}, Filed ${filedOn}`}
      accessibilityHint={remark?.words}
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
          {remark && (
            <Text variant="label" tone={remark.tone}>
              {remark.words}
            </Text>
          )}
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
