import { Pressable, StyleSheet } from 'react-native';
import { noteTap, useSecondTapGuard } from '../../hooks/useGuardedPress';
import { TOUCH_TARGET } from '../../theme';

/** Set `guarded` where a press can't be undone, so that a stray second tap never reaches it. */
export function Touchable({ role = 'button', onPress, disabled, guarded, style, ...props }) {
  const meaning = props['aria-label'];
  const { ref, isHeld } = useSecondTapGuard({ meaning, enabled: guarded });
  const isDisabled = isHeld || disabled;

  function press(event) {
    noteTap(ref, meaning, event);
    return onPress();
  }

  // In a browser, Pressable answers the space bar for buttons only.
  function pressOnSpace(event) {
    if (event.key !== ' ' || role === 'button' || isDisabled) return;
    event.preventDefault();
    press();
  }

  return (
    <Pressable
      ref={ref}
      role={role}
      disabled={isDisabled}
      onPress={press}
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
