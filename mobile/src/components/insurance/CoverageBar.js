import { coverageCap, previewDeclaredValue } from '@storage/rules';
import { useNow } from '../../hooks/useNow';
import { showDate, showMoney } from '../../utils/format';
import { Column, Icon, Row, Text } from '../ui';
import { FROM_CONFIRMATION } from './coverageWords';
import { SegmentedMeter } from './Meters';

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

/** What a declared value, which may still be blank, would cover and from when. */
export function CoverageBar({ declaredValue, currency, booking = { currency, declaredValue } }) {
  const now = useNow();
  const money = (amount) => showMoney(amount, currency);
  const { from, limitBefore, limit, uninsured } = previewDeclaredValue(booking, declaredValue, now);
  const isRaise = from && limit !== limitBefore;
  const start = from ? `for incidents from ${showDate(from)}` : FROM_CONFIRMATION;
  if (!(declaredValue > 0)) {
    const cap = money(coverageCap(currency));
    return <Summary>{`What you declare is insured up to ${cap}, ${start}.`}</Summary>;
  }

  const parts = [
    { label: 'Covered', amount: limit, pattern: 'solid', tone: 'success' },
    { label: 'Not insured', amount: uninsured, pattern: 'striped', tone: 'warning' },
  ];
  const sentences = [
    uninsured > 0
      ? `${money(limit)} is covered and ${money(uninsured)} is not, as it is above the cap.`
      : `All ${money(limit)} is covered.`,
    !from && 'Coverage starts when the host confirms your check-in.',
    isRaise && `That counts ${start}. Until then the limit stays ${money(limitBefore)}.`,
  ];
  return (
    <Column>
      <SegmentedMeter label="Declared value" parts={parts} currency={currency} />
      <Summary>{sentences.filter(Boolean).join(' ')}</Summary>
    </Column>
  );
}
