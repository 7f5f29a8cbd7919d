import { describeClaim } from '../../../components/insurance/claimWords';
import { Badge, Card, Column, Divider, Row, Text } from '../../../components/ui';
import { showMoney } from '../../../utils/format';

const FOR_HOST =
  'The tenant made this claim on our insurance, and you owe nothing. What they wrote and their photos are private.';
const SETTLEMENT = 'We pay you the approved amount outside the app, and support will be in touch.';
const FREED = 'This claim no longer counts against your limit.';

const FOR_TENANT = {
  open: "Support reviews it next, and we'll tell you at each step.",
  reviewing: "Support is reviewing it. We'll tell you when it is decided.",
  approved: SETTLEMENT,
  partly_approved: `${SETTLEMENT} The rest no longer counts against your limit.`,
  rejected: FREED,
  withdrawn: FREED,
};

export function ClaimSummary({ claim, isTenant }) {
  const { outcome, ...badge } = describeClaim(claim);
  const money = (amount) => showMoney(amount, claim.currency);

  return (
    <Card label="Summary">
      <Row wrap spread>
        <Badge {...badge} />
        <Text selectable variant="label" tone="muted">
          {claim.reference}
        </Text>
      </Row>
      <Column accessible gap={2}>
        <Text role={undefined} aria-level={undefined} variant="title">
          {money(claim.approvedAmount ?? claim.amount)}
        </Text>
        <Text variant="small" tone="muted">
          {claim.approvedAmount ? `approved, of ${money(claim.amount)} claimed` : 'claimed'}
        </Text>
      </Column>
      {Boolean(claim.reason) && (
        <Column gap={4}>
          <Text variant="overline" tone="muted">
            Reason from support
          </Text>
          <Text>{claim.reason}</Text>
        </Column>
      )}
      <Divider />
      <Text variant="small" tone="muted">
        {isTenant ? FOR_TENANT[outcome] : FOR_HOST}
      </Text>
    </Card>
  );
}
