import { RUNNING_STATES } from '@storage/rules';
import { Notice } from '../ui';
import { nameOf } from './bookingWords';

/** The host's reason, for as long as new photos are owed. */
export function SentBackNotice({ booking }) {
  const { sentBackAt, submittedAt, state, role, timeline } = booking;
  if (!sentBackAt || submittedAt || !RUNNING_STATES.includes(state)) return null;

  const { detail } = timeline.filter(({ type }) => type === 'sent_back').pop();
  const sender = role === 'host' ? 'You' : nameOf(booking, 'host');
  return (
    <Notice
      tone="warning"
      icon="arrow-undo"
      title={`${sender} sent the photos back`}
      message={`“${detail.note}”`}
    />
  );
}
