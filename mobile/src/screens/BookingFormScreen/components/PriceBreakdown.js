import { FEE_PERCENT, monthsOfStay } from '@storage/rules';
import { Card, Divider, Section, TestModeBadge, Text, ValueRow } from '../../../components/ui';
import { showArea, showCount, showDate, showMoney } from '../../../utils/format';

export function PriceBreakdown({ listing, form: { request, problems, price } }) {
  const money = (amount) => showMoney(amount, listing.currency);
  const { areaM2, startDate, endDate } = request;
  const hasStay = Boolean(endDate) && !problems.startDate && !problems.endDate;
  const months = hasStay ? monthsOfStay(startDate, endDate).length : 0;
  return (
    <Section title="What you pay" action={<TestModeBadge />}>
      <Card label="What you pay">
        {price ? (
          <>
            <ValueRow
              label={`${showArea(areaM2)} × ${money(listing.pricePerM2Month)}`}
              value={money(price.monthlyPrice)}
            />
            <ValueRow label="Insurance" value="Included" />
            <Divider />
            <ValueRow
              strong
              tone="accent"
              label="Monthly total"
              value={money(price.monthlyPrice)}
            />
            {hasStay && (
              <ValueRow
                label={`Whole stay, ${showCount(months, 'month')}`}
                value={money(months * price.monthlyPrice)}
                hint={`If you check in on ${showDate(startDate)} and out on ${showDate(endDate)}.`}
              />
            )}
            <Text variant="small" tone="muted">
              {`The host pays the ${FEE_PERCENT}% service fee of ${money(price.feeAmount)} and receives ${money(price.hostPayout)}. Nothing is added for you.`}
            </Text>
          </>
        ) : (
          <Text variant="small" tone="muted">
            Choose an area to see your monthly total.
          </Text>
        )}
      </Card>
    </Section>
  );
}
