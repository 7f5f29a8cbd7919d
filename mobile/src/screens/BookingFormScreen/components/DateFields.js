import { endDateRange, startDateRange } from '@storage/rules';
import { ZoneNote } from '../../../components/bookings/ZoneNote';
import { DatePickerField } from '../../../components/form';
import { useNow } from '../../../hooks/useNow';

export function DateFields({ listing, values, errors, onChange }) {
  const starts = startDateRange(listing, useNow());
  const ends = endDateRange(values.startDate ?? starts.first);
  return (
    <>
      <DatePickerField
        label="Start date"
        value={values.startDate}
        min={starts.first}
        max={starts.last}
        error={errors.startDate}
        onChange={(startDate) => onChange({ startDate })}
      />
      <DatePickerField
        optional
        clearable
        label="End date"
        value={values.endDate}
        min={ends.first}
        max={ends.last}
        error={errors.endDate}
        hint={!values.endDate && 'Leave it empty to stay month to month.'}
        onChange={(endDate) => onChange({ endDate })}
      />
      <ZoneNote timeZone={listing.timeZone} />
    </>
  );
}
