import { mergeAccessHours } from '@storage/rules';
import { Column, ValueRow } from '../ui';
import { WEEK } from './labels';

const CLOSED = 'No access';

const showSlot = ({ from, to }) =>
  from === '00:00' && to === '24:00' ? 'All day' : `${from}–${to}`;

function hoursOn(weekday, slots) {
  const ofDay = slots.filter((slot) => slot.weekday === weekday);
  return ofDay.map(showSlot).join(', ') || CLOSED;
}

/** Joins days in a row that have the same hours. */
function runsOf(slots) {
  const runs = [];
  for (const day of WEEK) {
    const hours = hoursOn(day.weekday, slots);
    const last = runs[runs.length - 1];
    if (last?.hours === hours) last.days.push(day);
    else runs.push({ hours, days: [day] });
  }
  return runs;
}

function showDays(days) {
  if (days.length === WEEK.length) return 'Every day';
  return days.length === 1 ? days[0].name : `${days[0].name} to ${days[days.length - 1].name}`;
}

export function AccessHours({ slots }) {
  return (
    <Column gap={8}>
      {runsOf(mergeAccessHours(slots)).map(({ days, hours }) => (
        <ValueRow
          key={days[0].weekday}
          label={showDays(days)}
          value={hours}
          tone={hours === CLOSED ? 'muted' : 'text'}
        />
      ))}
    </Column>
  );
}
