import { numberCheck, objectCheck, problem, required } from './checks.js';

const TIME = /^(([01]\d|2[0-3]):[0-5]\d|24:00)$/;

const timeCheck = (label) =>
  required(label, { type: 'string', pattern: TIME.source, example: '09:00' }, (value) =>
    typeof value === 'string' && TIME.test(value)
      ? undefined
      : problem('invalid', `${label} must be a time as HH:MM, such as 09:00`),
  );

// People write the midnight that ends a day as 00:00 too.
const closingTime = (time) => (time === '00:00' ? '24:00' : time);

/** The same hours by weekday and time, with slots that overlap or touch made into one. */
export function mergeAccessHours(slots) {
  const merged = [];
  const sorted = [...slots].sort((a, b) => a.weekday - b.weekday || (a.from < b.from ? -1 : 1));
  for (const { weekday, from, to } of sorted) {
    const last = merged[merged.length - 1];
    const slot = { weekday, from, to: closingTime(to) };
    if (last?.weekday !== weekday || last.to < from) merged.push(slot);
    else if (last.to < slot.to) last.to = slot.to;
  }
  return merged;
}

const CLOSES_TOO_EARLY = problem(
  'invalid',
  'Closing time must be later than opening time. Hours after midnight go on the next day',
);

const slotShapeCheck = objectCheck('An access slot', {
  weekday: numberCheck('Weekday', { min: 0, max: 6, whole: true }),
  from: timeCheck('Opening time'),
  to: timeCheck('Closing time'),
});

/** Weekday 0 is Sunday, as in JavaScript. */
export const accessSlotCheck = required(
  'An access slot',
  slotShapeCheck.schema,
  (slot) =>
    slotShapeCheck(slot) ?? (slot.from < closingTime(slot.to) ? undefined : CLOSES_TOO_EARLY),
);
