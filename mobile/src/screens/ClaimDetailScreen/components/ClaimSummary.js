import { formatInstant } from '@storage/rules';
import { describeClaim } from '../../../components/insurance/claimWords';
import { ContactSupport } from '../../../components/support/ContactSupport';
import { Badge, Card, Column, Divider, Row, Text, ValueRow } from '../../../components/ui';
import { showMoney } from '../../../utils/format';

const FOR_HOST =
  'The tenant made this claim on our insurance, and you owe nothing. What they wrote and their photos are private.';
const SETTLEMENT = 'We pay the approved amount outside the app.';
const FREED = 'This claim no longer counts against your limit.';

const FOR_TENANT = {
  approved: SETTLEMENT,
  partly_approved: `${SETTLEMENT} The rest no longer counts against your limit.`,
  rejected: FREED,
  withdrawn: FREED,
};

const TURNS = { tenant: 'Your turn', support: "Support's turn" };

function Passage({ heading, tone = 'muted', children }) {
  return (
    <Column gap={4}>
      <Text variant="overline" tone={tone}>
        {heading}
      </Text>
      {children}
    </Column>
  );
}

function NextStep({ claim: { nextStep, question, timeZone } }) {
  const { actor, message, deadline } = nextStep;
  return (
    <Passage
      heading={TURNS[actor] ?? 'Nothing to do'}
      tone={actor === 'tenant' ? 'warning' : 'muted'}
    >
      <Text variant={question ? 'small' : 'body'}>{`${message}.`}</Text>
      {Boolean(question) && <Text selectable variant="strong">{`“${question}”`}</Text>}
      {Boolean(deadline) && (
        <Text variant="small" tone="muted">
          {`You can appeal until ${formatInstant(deadline, timeZone)}.`}
        </Text>
      )}
    </Passage>
  );
}

export function ClaimSummary({ claim, isTenant }) {
  const { outcome, ...badge } = describeClaim(claim);
  const money = (amount) => showMoney(amount, claim.currency);
  const meaning = isTenant ? FOR_TENANT[outcome] : FOR_HOST;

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
      {isTenant && claim.status === 'approved' && (
        <Column gap={6}>
          <ValueRow label="Paid to you" value={money(claim.paidAmount)} />
          <ValueRow label="Still owed to you" value={money(claim.owedAmount)} />
        </Column>
      )}
      {Boolean(meaning) && (
        <Text variant="small" tone="muted">
          {meaning}
        </Text>
      )}
      {Boolean(claim.reason) && (
        <Passage heading="Reason from support">
          <Text selectable>{claim.reason}</Text>
        </Passage>
      )}
      <Divider />
      <NextStep claim={claim} />
      <ContactSupport about="claim" reference={claim.reference} />
    </Card>
  );
}
