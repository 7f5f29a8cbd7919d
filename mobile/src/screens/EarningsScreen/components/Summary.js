import { Card, Section, ValueRow } from '../../../components/ui';
import { showDate, showMoney } from '../../../utils/format';

export function Totals({ totals }) {
  if (totals.length === 0) return null;
  return (
    <Card label="Totals">
      {totals.map(({ currency, paid, waiting }) => (
        <ValueRow
          strong
          key={currency}
          label={totals.length > 1 ? `Received in ${currency}` : 'Received so far'}
          value={showMoney(paid, currency)}
          hint={waiting > 0 && `Another ${showMoney(waiting, currency)} has not reached you yet.`}
        />
      ))}
    </Card>
  );
}

export function NextPayouts({ payouts }) {
  if (payouts.length === 0) return null;
  return (
    <Section title="Next payouts">
      <Card label="Next payouts">
        {payouts.map(({ bookingId, date, amount, currency, tenantName, listingTitle }) => (
          <ValueRow
            key={bookingId}
            label={date ? showDate(date) : 'At check-in'}
            value={showMoney(amount, currency)}
            hint={[tenantName, listingTitle].filter(Boolean).join(' · ')}
          />
        ))}
      </Card>
    </Section>
  );
}
