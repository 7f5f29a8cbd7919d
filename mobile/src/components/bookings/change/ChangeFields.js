import { mergeAccessHours, suggestVisitTimes } from '@storage/rules';
import { visitOf } from '../../../hooks/bookings';
import { useNow } from '../../../hooks/useNow';
import { showArea, showDate } from '../../../utils/format';
import { ChipGroup, DatePickerField, SelectField } from '../../form';
import { WEEK } from '../../listings/labels';
import { Button, Text } from '../../ui';
import { AreaStepper } from '../AreaStepper';

const HALF_HOURS = Array.from(
  { length: 48 },
  (_, index) => `${String(Math.floor(index / 2)).padStart(2, '0')}:${index % 2 ? '30' : '00'}`,
);

const weekdayOf = (date) => new Date(date).getUTCDay();

export function DateFields({ booking, form: { values, problems, ranges, change }, onSwitch }) {
  const propsOf = (field) => ({
    value: values[field],
    min: ranges[field].first,
    max: ranges[field].last,
    error: problems[field],
    onChange: (date) => change({ [field]: date }),
  });
  const notice = { pill: true, icon: 'calendar-outline', onPress: () => onSwitch('notice') };
  if (!ranges.endDate) {
    return (
      <>
        <Text tone="neutral">
          This stay has no end date. Notice sets one, and needs no agreement.
        </Text>
        <Button {...notice} variant="secondary" title="Set an end date" />
      </>
    );
  }
  const mayEndSooner = booking.actions.includes('notice') && values.endDate <= booking.endDate;
  return (
    <>
      {!booking.checkInAt && <DatePickerField label="Start date" {...propsOf('startDate')} />}
      <DatePickerField
        clearable
        label="End date"
        hint="With none, the stay goes on month to month."
        {...propsOf('endDate')}
      />
      {mayEndSooner && <Button {...notice} variant="ghost" title="End sooner, by notice" />}
    </>
  );
}

export function AreaField({ booking: { areaM2, listing }, form: { values, problems, change } }) {
  return (
    <AreaStepper
      label="New area"
      counter={`${showArea(listing.freeAreaM2)} more is free`}
      text={values.areaText}
      mostM2={areaM2 + listing.freeAreaM2}
      error={problems.areaM2}
      onChange={(areaText) => change({ areaText })}
    />
  );
}

function toSuggestion({ date, time }) {
  const day = WEEK.find(({ weekday }) => weekday === weekdayOf(date)).short;
  const withoutYear = showDate(date).replace(/ \d+$/, '');
  return { value: `${date} ${time}`, label: `${day} ${withoutYear}, ${time}` };
}

export function VisitFields({ booking, form: { values, problems, ranges, change } }) {
  const { visit } = values;
  const suggestions = suggestVisitTimes(booking, useNow()).map((instant) =>
    toSuggestion(visitOf(instant, booking.timeZone)),
  );
  const isWithinHours = mergeAccessHours(booking.listing.accessHours).some(
    ({ weekday, from, to }) =>
      weekday === weekdayOf(visit.date) && from <= visit.time && visit.time < to,
  );

  function choose(suggestion) {
    const [date, time] = suggestion.split(' ');
    change({ visit: { date, time } });
  }

  return (
    <>
      {suggestions.length > 0 && (
        <ChipGroup
          label="Within the access hours"
          options={suggestions}
          value={`${visit.date} ${visit.time}`}
          onChange={choose}
        />
      )}
      <DatePickerField
        clearable
        label="Day"
        value={visit.date ?? null}
        min={ranges.visitDate.first}
        max={ranges.visitDate.last}
        onChange={(date) => change({ visit: { ...visit, date } })}
      />
      {Boolean(visit.date) && (
        <SelectField
          label="Time"
          options={[...new Set([...HALF_HOURS, visit.time ?? HALF_HOURS[0]])]
            .sort()
            .map((time) => ({ value: time, label: time }))}
          value={visit.time}
          error={problems.visitAt}
          hint={visit.time && !isWithinHours && 'That is outside the access hours.'}
          onChange={(time) => change({ visit: { ...visit, time } })}
        />
      )}
    </>
  );
}
