import { CLOSED_STATES } from '@storage/rules';
import { showNextStep, showTimeLeft } from '../../../components/bookings/bookingWords';
import { SentBackNotice } from '../../../components/bookings/SentBackNotice';
import { ZoneNote } from '../../../components/bookings/ZoneNote';
import { Column, Notice } from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';

function lookOf({ nextStep, role, state, amountDue }) {
  if (nextStep.actor === role) {
    const isDebt = role === 'tenant' && amountDue > 0;
    return { tone: isDebt ? 'danger' : 'info', icon: 'hand-left', title: 'Your turn' };
  }
  if (CLOSED_STATES.includes(state)) return { tone: 'neutral' };
  return state === 'active' && !nextStep.actor
    ? { tone: 'success' }
    : { tone: 'neutral', icon: 'hourglass' };
}

function describeFlag({ flagged, role, state }) {
  if (!flagged || state !== 'active') return undefined;
  return `The charge failed twice, so ${role === 'host' ? 'you' : 'the host'} may give notice.`;
}

export function NextStep({ booking }) {
  const now = useNow();
  const { deadline } = booking.nextStep;
  const { title, ...look } = lookOf(booking);
  return (
    <Column gap={8} role="group" aria-label="Next step">
      <Notice
        {...look}
        title={title && deadline ? `${title} · ${showTimeLeft(deadline, now)}` : title}
        message={[showNextStep(booking), describeFlag(booking)].filter(Boolean).join(' ')}
      />
      <SentBackNotice booking={booking} />
      <ZoneNote timeZone={booking.timeZone} />
    </Column>
  );
}
