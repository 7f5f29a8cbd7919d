import { showMoney } from '../../utils/format';
import { SegmentedMeter } from './SegmentedMeter';

/** How claims have used a booking's limit. */
export function CoverageMeter({ coverage, currency }) {
  const { status, limit, approved, reserved, remaining } = coverage;
  const isClosed = status === 'closed';
  const parts = [
    { label: 'Approved', amount: approved, pattern: 'solid', tone: 'accent' },
    { label: 'Pending', amount: reserved, pattern: 'striped', tone: 'warning' },
    {
      label: isClosed ? 'Not claimed' : 'Remaining',
      amount: remaining,
      pattern: 'hollow',
      tone: isClosed ? 'neutral' : 'success',
    },
  ];
  const label = `Limit: ${showMoney(limit, currency)}`;
  return <SegmentedMeter label={label} parts={parts} currency={currency} />;
}
