import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { useTheme } from '../../theme';
import { Icon, Text } from '../ui';
import { Field } from './Field';
import { useFormStyles } from './form.styles';

export function TextField({
  label,
  hideLabel,
  optional,
  counter,
  hint,
  error,
  icon,
  suffix,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const styles = useFormStyles();
  const { colors, name: themeName } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  const trackFocus = (hasFocus, listener) => (event) => {
    setIsFocused(hasFocus);
    listener?.(event);
  };

  return (
    <Field {...{ label, hideLabel, optional, counter, hint, error }}>
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && <Icon name={icon} tone="muted" />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error?.message ?? (error || undefined)}
          // iOS keeps the cursor above the keyboard only if the page scrolls, and not the field.
          scrollEnabled={!inputProps.multiline}
          placeholderTextColor={colors.muted}
          keyboardAppearance={themeName}
          onFocus={trackFocus(true, onFocus)}
          onBlur={trackFocus(false, onBlur)}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
          {...inputProps}
        />
        {typeof suffix === 'string' ? (
          <Text variant="label" tone="muted" style={{ flexShrink: 0 }}>
            {suffix}
          </Text>
        ) : (
          suffix
        )}
      </View>
    </Field>
  );
}
