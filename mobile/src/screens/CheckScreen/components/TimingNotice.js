import { addMonthsTo, dateInZone, monthsOfStay } from '@storage/rules';
import { Notice } from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import { showCount, showDate, showMoney } from '../../../utils/format';

function describeCost({ endDate, monthlyPrice, currency }, today) {
  const renewal = `${showMoney(monthlyPrice, currency)} on ${showDate(addMonthsTo(today, 1))}`;
  if (!endDate) return `The next costs ${renewal}.`;
  if (endDate < today) return `The next costs ${renewal}, unless you check out before then.`;
  const months = monthsOfStay(today, endDate).length;
  const total = showMoney(months * monthlyPrice, currency);
  return `Until ${showDate(endDate)}, that makes ${showCount(months, 'month')}: ${total} in all.`;
}

/** Months count from check-in, so one outside the booked dates changes what the tenant pays. */
export function TimingNotice({ booking }) {
  const { startDate, endDate, timeZone } = booking;
  const today = dateInZone(useNow(), timeZone);
  const title =
    (today < startDate && `You booked from ${showDate(startDate)}`) ||
    (endDate && today > endDate && `Your end date, ${showDate(endDate)}, has passed`);
  if (!title) return null;

  const message = `If you check in today, your first month starts today. ${describeCost(booking, today)}`;
  return <Notice tone="warning" title={title} message={message} />;
}
