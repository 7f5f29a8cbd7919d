import { coverageGap, coverageOf } from '@storage/rules';
import { useCorrectDeclaredValue } from '../../hooks/bookings';
import { useNow } from '../../hooks/useNow';
import { useOfflineReason } from '../../hooks/useOnline';
import { showToast } from '../../device/toast';
import { showMoney } from '../../utils/format';
import { Notice } from '../ui';

/** Warns when the stored items are worth more than the limit. Draws nothing otherwise. */
export function CoverageGap({ booking, items }) {
  const now = useNow();
  const correction = useCorrectDeclaredValue(booking.id);
  const offlineReason = useOfflineReason();
  const { status, limit, cap } = coverageOf(booking, now);
  const { itemsValue, gap, canRaiseLimit } = coverageGap(booking, items, now);
  if (gap === 0 || status === 'claims_only' || status === 'closed') return null;

  const money = (amount) => showMoney(amount, booking.currency);

  async function declareItemsValue() {
    const { coverage } = await correction.mutateAsync({ declaredValue: itemsValue });
    const message = `Insured up to ${money(coverage.limit)} from check-in.`;
    showToast('Declared value corrected', { message });
  }

  function explainLimit() {
    if (limit === cap) return `Insurance is capped at ${money(cap)} per booking.`;
    if (!canRaiseLimit) return `The ${money(limit)} you declared was fixed at check-in.`;
    const capNote = itemsValue > cap ? `, up to the cap of ${money(cap)}` : '';
    return `You declared ${money(limit)}. Raising it is free until check-in${capNote}.`;
  }

  return (
    <Notice
      tone="warning"
      title={`${money(gap)} is not insured`}
      message={`Your items add up to ${money(itemsValue)}. ${explainLimit()}`}
      action={
        canRaiseLimit && {
          title: `Declare ${money(itemsValue)}`,
          disabledReason: offlineReason,
          onPress: declareItemsValue,
        }
      }
    />
  );
}
