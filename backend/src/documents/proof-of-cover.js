import {
  checkOutDate,
  CLAIM_WINDOW_DAYS,
  formatDate,
  formatInstant,
  formatMoney,
  totalValue,
} from '@storage/rules';
import { facts, photos, remark, section, table, typed } from './markup';

const STATUS_WORDS = {
  in_force: 'In force',
  claims_only: 'Ended. Claims are still open',
  closed: 'Ended. Claims are closed',
};

function cover(booking, money) {
  const { coverage, checkInAt, checkOutAt, timeZone } = booking;
  const { claimDeadline } = coverage;
  return facts({
    Status: STATUS_WORDS[coverage.status],
    From: formatInstant(checkInAt, timeZone),
    Until: checkOutAt ? formatInstant(checkOutAt, timeZone) : 'Check-out',
    'Last day to claim': claimDeadline
      ? formatDate(claimDeadline)
      : `${CLAIM_WINDOW_DAYS} days after check-out`,
    'Declared value': money(booking.declaredValue),
    Limit: `${money(coverage.limit)} (the cap is ${money(coverage.cap)})`,
    'Not insured': coverage.uninsured > 0 && money(coverage.uninsured),
    'Undecided claims': coverage.reserved > 0 && money(coverage.reserved),
    'Approved claims': coverage.approved > 0 && money(coverage.approved),
    Remaining: money(coverage.remaining),
  });
}

function limits(booking, money) {
  const rows = booking.coverage.periods.map(({ from, limit }, index) => {
    const lastDay = booking.earlierLimits[index]?.lastDay ?? checkOutDate(booking);
    return {
      'Incidents from': formatDate(from),
      Through: lastDay ? formatDate(lastDay) : 'Check-out',
      Limit: money(limit),
    };
  });
  return [
    table(rows, { figures: ['Limit'] }),
    remark("All claims for incidents up to a limit's last day share that limit."),
  ];
}

function checkedInItems({ checkEvents, role }, money) {
  const { items } = checkEvents.findLast(({ kind, actor }) => kind === 'in' && actor === 'tenant');
  const knowsWorth = role !== 'host';
  const rows = items.map((item) => ({
    Item: typed(item.name),
    Photo: photos(item.photoUrls.slice(0, 1), item.name),
    Quantity: item.quantity,
    ...(knowsWorth && { Each: money(item.value), Value: money(totalValue([item])) }),
  }));
  const total = knowsWorth && { Item: 'Total', Value: money(totalValue(items)) };
  return [
    table(rows, { figures: ['Quantity', 'Each', 'Value'], total }),
    remark('Things that were stored later are covered too, within the same limit.'),
  ];
}

/** `booking` is presented for its reader, and has been checked in. */
export function proofOfCover(booking) {
  const money = (amount) => formatMoney(amount, booking.currency);
  return [
    section('Cover', cover(booking, money)),
    section('Limits', limits(booking, money)),
    section('Checked-in items', checkedInItems(booking, money)),
  ];
}
