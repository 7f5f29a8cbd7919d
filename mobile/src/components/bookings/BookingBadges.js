import { useNow } from '../../hooks/useNow';
import { Badge } from '../ui';
import { showTimeLeft, STATE_LOOKS } from './bookingWords';

export const StateBadge = ({ state }) => <Badge {...STATE_LOOKS[state]} />;

export function TimeLeftBadge({ deadline }) {
  const now = useNow();
  return <Badge icon="time" tone="warning" label={showTimeLeft(deadline, now)} />;
}

export function ArrearsBadge({ booking }) {
  if (booking.amountDue === 0) return null;
  const label = booking.flagged ? 'Rent overdue' : 'Payment failed';
  return <Badge icon="alert-circle" tone="danger" label={label} />;
}
