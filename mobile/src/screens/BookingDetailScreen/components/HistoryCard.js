import { formatInstant } from '@storage/rules';
import { actorName } from '../../../components/bookings/bookingWords';
import { Card, Section, Stars, Timeline } from '../../../components/ui';
import { showDate, showMoney } from '../../../utils/format';
import { Latest } from './Latest';

const TONES = {
  accepted: 'success',
  checked_in: 'success',
  checked_out: 'success',
  payment_paid: 'success',
  sent_back: 'warning',
  notice_given: 'warning',
  payment_failed: 'danger',
  flagged: 'danger',
  declined: 'danger',
  cancelled: 'neutral',
  expired: 'neutral',
};

const joined = (...parts) => parts.filter(Boolean).join(' · ');

function toEntry(booking, { id, type, label, actor, detail, at }) {
  const { amount, endDate, stars, note } = detail;
  return {
    id,
    tone: TONES[type],
    title: joined(label, amount && showMoney(amount, booking.currency)),
    subtitle: joined(formatInstant(at, booking.timeZone), actorName(booking, actor)),
    content: stars ? <Stars value={stars} /> : endDate ? `Ends on ${showDate(endDate)}` : note,
  };
}

export function HistoryCard({ booking }) {
  return (
    <Section title="Timeline">
      <Card label="Timeline">
        <Latest rows={booking.timeline} count={6} noun="steps">
          {(shown) => <Timeline entries={shown.map((event) => toEntry(booking, event))} />}
        </Latest>
      </Card>
    </Section>
  );
}
