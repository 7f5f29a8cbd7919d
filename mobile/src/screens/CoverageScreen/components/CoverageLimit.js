import { Card, Divider, Section, Text, ValueRow } from '../../../components/ui';
import { showMoney } from '../../../utils/format';

export function CoverageLimit({ booking, coverage: { cap, limit, uninsured } }) {
  const money = (amount) => showMoney(amount, booking.currency);
  const whoPays =
    booking.role === 'host'
      ? 'Approved claims are paid by us, never by you.'
      : 'There is no deductible and no premium.';

  return (
    <Section title="How much">
      <Card>
        <ValueRow label="Declared value" value={money(booking.declaredValue)} />
        <ValueRow label="Cap per booking" value={money(cap)} />
        <Divider />
        <ValueRow strong label="Limit" value={money(limit)} />
        {uninsured > 0 && <ValueRow label="Not insured" value={money(uninsured)} tone="warning" />}
        <Text variant="caption" tone="muted">
          {`The limit is the lower of the two, and all claims on this booking share it. ${whoPays}`}
        </Text>
      </Card>
    </Section>
  );
}
