import { formatInstant } from '@storage/rules';
import { actorName } from '../../../components/bookings/bookingWords';
import { Card, Section, Stars, Timeline } from '../../../components/ui';
import { showArea, showDate, showMoney } from '../../../utils/format';
import { Latest } from './Latest';

const TONES = {
  accepted: 'success',
  checked_in: 'success',
  checked_out: 'success',
  payment_paid: 'success',
  proposal_accepted: 'success',
  sent_back: 'warning',
  notice_given: 'warning',
  payment_failed: 'danger',
  flagged: 'danger',
  declined: 'danger',
  cancelled: 'neutral',
  expired: 'neutral',
};

const joined = (...parts) => parts.filter(Boolean).join(' · ');

const describeDetail = ({ startDate, endDate, areaM2, visitAt, note }, timeZone) =>
  joined(
    areaM2 && showArea(areaM2),
    startDate && `Starts on ${showDate(startDate)}`,
    endDate === null ? 'No end date' : endDate && `Ends on ${showDate(endDate)}`,
    visitAt === null ? 'No visit' : visitAt && `Visit on ${formatInstant(visitAt, timeZone)}`,
    note,
  );

function toEntry(booking, { id, type, label, actor, detail, at }) {
  const { amount, stars } = detail;
  return {
    id,
    tone: TONES[type],
    title: joined(label, amount && showMoney(amount, booking.currency)),
    subtitle: joined(formatInstant(at, booking.timeZone), actorName(booking, actor)),
    content: stars ? <Stars value={stars} /> : describeDetail(detail, booking.timeZone),
  };
}

export function HistoryCard({ booking }) {
  return (
    <Section title="Timeline">
      <Card label="Timeline">
        <Latest rows={booking.timeline} count={3} noun="steps">
          {(shown) => <Timeline entries={shown.map((event) => toEntry(booking, event))} />}
        </Latest>
      </Card>
    </Section>
  );
}
