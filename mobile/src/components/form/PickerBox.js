import { Keyboard } from 'react-native';
import { Icon, Text, Touchable } from '../ui';
import { useFormStyles } from './form.styles';

/** Looks like a field, and opens a picker. */
export function PickerBox({ label, text, placeholder, icon, isInvalid, onPress, style }) {
  const styles = useFormStyles();

  function open() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Touchable
      aria-label={`${label}: ${text ?? placeholder}`}
      onPress={open}
      style={[styles.box, isInvalid && styles.invalid, style]}
    >
      <Text tone={text ? 'text' : 'muted'} style={styles.choice}>
        {text ?? placeholder}
      </Text>
      <Icon name={icon} tone="muted" />
    </Touchable>
  );
}
