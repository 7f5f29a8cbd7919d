import { formatInstant } from '@storage/rules';
import { nameOf } from '../../../components/bookings/bookingWords';
import { ZoneNote } from '../../../components/bookings/ZoneNote';
import { Column, Notice, Text } from '../../../components/ui';
import { showCount } from '../../../utils/format';

const ADVICE = {
  in: 'Check them against what you see.',
  out: 'Each pair shows check-in on the left and now on the right.',
};

export function SubmissionIntro({ booking, submission: { kind, items, note, at } }) {
  const tenant = nameOf(booking, 'tenant');
  const [missing, deleted] = ['missing', 'deleted'].map(
    (flag) => items.filter((item) => item[flag]).length,
  );
  const warnings = [
    missing > 0 && `${tenant} reports ${showCount(missing, 'item')} missing.`,
    deleted > 0 && `${tenant} deleted ${showCount(deleted, 'checked-in item')} from the list.`,
  ].filter(Boolean);

  return (
    <Column>
      <Column gap={4}>
        <Text variant="heading">{`${tenant}'s photos`}</Text>
        <Text variant="small" tone="muted">
          {`${showCount(items.length, 'item')}, sent ${formatInstant(at, booking.timeZone)}. ${ADVICE[kind]}`}
        </Text>
      </Column>
      <ZoneNote timeZone={booking.timeZone} />
      {warnings.length > 0 && <Notice tone="warning" message={warnings.join(' ')} />}
      {Boolean(note) && <Notice tone="neutral" icon="chatbubble" message={`“${note}”`} />}
    </Column>
  );
}
