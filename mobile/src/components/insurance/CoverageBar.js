import { coverageCap, coverageOf } from '@storage/rules';
import { useNow } from '../../hooks/useNow';
import { showMoney } from '../../utils/format';
import { Column, Icon, Row, Text } from '../ui';
import { SegmentedMeter } from './SegmentedMeter';

function Summary({ children }) {
  return (
    <Row align="flex-start">
      <Icon name="shield-checkmark" tone="success" />
      <Text aria-live="polite" variant="small">
        {children}
      </Text>
    </Row>
  );
}

/** The covered and the uninsured part of a declared value, which may still be blank. */
export function CoverageBar({ declaredValue, currency }) {
  const now = useNow();
  const money = (amount) => showMoney(amount, currency);
  if (!(declaredValue > 0)) {
    const cap = money(coverageCap(currency));
    return <Summary>{`What you declare is insured from check-in, up to ${cap}.`}</Summary>;
  }

  const { limit, uninsured } = coverageOf({ declaredValue, currency }, now);
  const parts = [
    { label: 'Covered', amount: limit, pattern: 'solid', tone: 'success' },
    { label: 'Not insured', amount: uninsured, pattern: 'striped', tone: 'warning' },
  ];
  return (
    <Column>
      <SegmentedMeter label="Declared value" parts={parts} currency={currency} />
      <Summary>
        {uninsured > 0
          ? `${money(limit)} is covered and ${money(uninsured)} is not, as it is above the cap.`
          : `All ${money(limit)} is covered, from check-in to check-out.`}
      </Summary>
    </Column>
  );
}
