import { Pressable, StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../../theme';

export function Touchable({ role = 'button', onPress, disabled, style, ...props }) {
  // In a browser, Pressable answers the space bar for buttons only.
  function pressOnSpace(event) {
    if (event.key !== ' ' || role === 'button' || disabled) return;
    event.preventDefault();
    onPress();
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      onKeyDown={pressOnSpace}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.65 },
});
