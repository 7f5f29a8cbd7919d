import { Chip, Row } from '../ui';
import { Field } from './Field';

/** With `multiple`, `value` is a list. With `clearable`, a second tap gives null. */
export function ChipGroup({ options, value, onChange, multiple, clearable, ...field }) {
  const isChosen = (choice) => (multiple ? value.includes(choice) : value === choice);

  function toggle(choice) {
    if (!multiple) return onChange(clearable && isChosen(choice) ? null : choice);
    onChange(isChosen(choice) ? value.filter((each) => each !== choice) : [...value, choice]);
  }

  return (
    <Field {...field}>
      <Row wrap role={multiple ? 'group' : 'radiogroup'} aria-label={field.label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role={multiple ? 'checkbox' : 'radio'}
            label={option.label}
            icon={option.icon}
            selected={isChosen(option.value)}
            onPress={() => toggle(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}
