import { isCalendarDate } from '@storage/rules';
import { useState } from 'react';
import { View } from 'react-native';
import { FIELD_MIN_HEIGHT, fonts, useTheme } from '../../theme';
import { showDate } from '../../utils/format';
import { IconButton, Row } from '../ui';
import { Field } from './Field';
import { useFormStyles } from './form.styles';

const asDate = (text) => (isCalendarDate(text) ? text : null);

export function DatePickerField({ value, onChange, min, max, clearable, ...field }) {
  const styles = useFormStyles();
  const { colors, name: themeName } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // A year is typed through 0002, 0020 and 0202. Those stay here until they make a date.
  const [typed, setTyped] = useState('');
  const isHalfTyped = isFocused && !asDate(typed);

  function type({ target }) {
    setTyped(target.value);
    onChange(asDate(target.value));
  }

  function focus() {
    setTyped(value ?? '');
    setIsFocused(true);
  }

  const box = [styles.box, isFocused && styles.focused, Boolean(field.error) && styles.invalid];
  // The browser writes 01/06/2027 in its own order, so the date is also spelled out.
  const hint = [value && `Read as ${showDate(value)}`, field.hint].filter(Boolean).join('\n');
  return (
    <Field {...field} hint={hint}>
      <Row>
        <View style={[box, styles.grow]}>
          <input
            type="date"
            aria-label={field.label}
            aria-invalid={Boolean(field.error)}
            value={isHalfTyped ? typed : (value ?? '')}
            min={min ?? undefined}
            max={max ?? '2999-12-31'}
            onChange={type}
            onFocus={focus}
            onBlur={() => setIsFocused(false)}
            style={{
              flex: 1,
              minWidth: 0,
              height: FIELD_MIN_HEIGHT - 2,
              padding: 0,
              border: 0,
              outline: 0,
              background: 'none',
              font: `16px ${fonts.regular}`,
              color: value ? colors.text : colors.muted,
              colorScheme: themeName,
            }}
          />
        </View>
        {clearable && Boolean(value) && (
          <IconButton icon="close" label={`Clear ${field.label}`} onPress={() => onChange(null)} />
        )}
      </Row>
    </Field>
  );
}
