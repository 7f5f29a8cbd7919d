import { useGuardedPress } from '../../hooks/useGuardedPress';
import { radii, themedStyles, TOUCH_TARGET } from '../../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const TONES = { plain: 'text', filled: 'text', overlay: 'onFill', primary: 'onFill' };

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  tone,
  disabled,
  guarded,
  style,
}) {
  const styles = useStyles();
  const [press] = useGuardedPress(onPress);
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      guarded={guarded}
      onPress={press}
      style={[styles.button, styles[variant], disabled && styles.unavailable, style]}
    >
      <Icon name={icon} size={22} tone={tone ?? TONES[variant]} />
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  filled: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  overlay: { backgroundColor: colors.scrim },
  primary: { backgroundColor: colors.accentFill },
  unavailable: { opacity: 0.4 },
}));
