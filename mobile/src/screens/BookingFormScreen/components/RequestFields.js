import { endDateRange, startDateRange } from '@storage/rules';
import { useState } from 'react';
import { AreaStepper } from '../../../components/bookings/AreaStepper';
import { ZoneNote } from '../../../components/bookings/ZoneNote';
import { DatePickerField, TextField } from '../../../components/form';
import { Button } from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import { showArea } from '../../../utils/format';
import { useStyles } from '../BookingFormScreen.styles';
import { RoomSheet } from './RoomSheet';

export function AreaFields({ listing: { freeAreaM2 }, values, errors, onChange }) {
  const styles = useStyles();
  const [isCounting, setIsCounting] = useState(false);
  return (
    <>
      <AreaStepper
        label="Area you need"
        counter={`${showArea(freeAreaM2)} free`}
        text={values.areaText}
        mostM2={freeAreaM2}
        error={values.areaText.trim() && errors.areaM2}
        onChange={(areaText) => onChange({ areaText })}
      />
      <Button
        pill
        variant="secondary"
        icon="calculator-outline"
        title="How much room do I need?"
        onPress={() => setIsCounting(true)}
      />
      <TextField
        multiline
        optional
        label="What you will store"
        placeholder="The host sees this on your request"
        value={values.contents}
        error={errors.contents}
        onChangeText={(contents) => onChange({ contents })}
        style={styles.contents}
      />
      {isCounting && (
        <RoomSheet {...{ values, freeAreaM2, onChange }} onClose={() => setIsCounting(false)} />
      )}
    </>
  );
}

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
