import { coverageGap, coverageOf, previewDeclaredValue } from '@storage/rules';
import { showToast } from '../../device/toast';
import { useCorrectDeclaredValue } from '../../hooks/bookings';
import { useNow } from '../../hooks/useNow';
import { useOfflineReason } from '../../hooks/useOnline';
import { showDate, showMoney } from '../../utils/format';
import { Notice } from '../ui';
import { describeNewValue, FROM_CONFIRMATION } from './coverageWords';

/** Warns when the stored items are worth more than the limit, and offers to raise it. */
export function CoverageGap({ booking, items }) {
  const now = useNow();
  const correction = useCorrectDeclaredValue(booking.id);
  const offlineReason = useOfflineReason();
  const { status, limit, remaining, cap } = coverageOf(booking, now);
  const { itemsValue, gap, canRaiseLimit, nextPeriod } = coverageGap(booking, items, now);
  if (gap === 0 || status === 'claims_only' || status === 'closed') return null;

  const money = (amount) => showMoney(amount, booking.currency);
  const isClosing = nextPeriod?.limit >= itemsValue && remaining > 0;

  async function declareItemsValue() {
    const changed = await correction.mutateAsync({ declaredValue: itemsValue });
    const { title, message } = describeNewValue(changed, now);
    showToast(title, { message });
  }

  function nameGap() {
    // With nothing left, a figure would suggest that the rest of the items are insured.
    if (remaining === 0) return 'Claims take up your whole limit';
    return `${money(gap)} is not insured${isClosing ? ' yet' : ''}`;
  }

  function explainRemedy() {
    if (canRaiseLimit) {
      const raised = previewDeclaredValue(booking, itemsValue, now);
      const start = raised.from ? `for incidents from ${showDate(raised.from)}` : FROM_CONFIRMATION;
      return `Declaring their value is free, and makes the limit ${money(raised.limit)} ${start}.`;
    }
    return nextPeriod && `It rises to ${money(nextPeriod.limit)} on ${showDate(nextPeriod.from)}.`;
  }

  const sentences = [
    `Your items add up to ${money(itemsValue)}, above your limit of ${money(limit)}.`,
    explainRemedy(),
    itemsValue > cap && `Insurance is capped at ${money(cap)} per booking.`,
  ];
  return (
    <Notice
      tone={isClosing ? 'info' : 'warning'}
      title={nameGap()}
      message={sentences.filter(Boolean).join(' ')}
      action={
        canRaiseLimit && {
          title: `Declare ${money(itemsValue)}`,
          guarded: true,
          disabledReason: offlineReason,
          onPress: declareItemsValue,
        }
      }
    />
  );
}
