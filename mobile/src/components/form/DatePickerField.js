import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fromPickerDate, toPickerDate } from '@storage/rules';
import { clamp } from 'date-fns/clamp';
import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { useState } from 'react';
import { Platform } from 'react-native';
import { serverNow } from '../../stores/serverClock';
import { useTheme } from '../../theme';
import { showDate } from '../../utils/format';
import { Button, IconButton, Row, Sheet } from '../ui';
import { Field } from './Field';
import { PickerBox } from './PickerBox';

export function DatePickerField({ value, onChange, min, max, clearable, ...field }) {
  const { colors, name: themeName } = useTheme();
  const [pending, setPending] = useState(null);
  const limits = {
    minimumDate: min ? startOfDay(toPickerDate(min)) : undefined,
    maximumDate: max ? endOfDay(toPickerDate(max)) : undefined,
  };

  function choose(picked) {
    setPending(null);
    onChange(fromPickerDate(picked));
  }

  function open() {
    const wanted = value ? toPickerDate(value) : serverNow();
    const first = clamp(wanted, {
      start: limits.minimumDate ?? wanted,
      end: limits.maximumDate ?? 8.64e15,
    });
    // Android has its own dialog. iOS only has a view, which goes in our sheet.
    if (Platform.OS !== 'android') return setPending(first);
    DateTimePickerAndroid.open({
      mode: 'date',
      value: first,
      onValueChange: (_event, picked) => choose(picked),
      ...limits,
    });
  }

  return (
    <Field {...field}>
      <Row>
        <PickerBox
          label={field.label}
          text={value ? showDate(value) : undefined}
          placeholder="Choose a date"
          icon="calendar-outline"
          isInvalid={Boolean(field.error)}
          onPress={open}
          style={{ flex: 1 }}
        />
        {clearable && Boolean(value) && (
          <IconButton icon="close" label={`Clear ${field.label}`} onPress={() => onChange(null)} />
        )}
      </Row>
      {pending && (
        <Sheet
          visible
          title={field.label}
          onClose={() => setPending(null)}
          footer={<Button title="Done" onPress={() => choose(pending)} />}
        >
          <DateTimePicker
            mode="date"
            display="inline"
            value={pending}
            themeVariant={themeName}
            accentColor={colors.accent}
            onValueChange={(_event, picked) => setPending(picked)}
            style={{ alignSelf: 'center' }}
            {...limits}
          />
        </Sheet>
      )}
    </Field>
  );
}
