import { ActivityIndicator, View } from 'react-native';
import { useGuardedPress } from '../../hooks/useGuardedPress';
import { fonts, radii, themedStyles, TOUCH_TARGET, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONES = { primary: 'onFill', secondary: 'text', danger: 'danger', ghost: 'accent' };

export function Button({
  title,
  label = title,
  icon,
  onPress,
  variant = 'primary',
  pill = false,
  busy = false,
  disabled = false,
  disabledReason,
  guarded = variant === 'primary' || variant === 'danger',
  style,
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [press, isRunning] = useGuardedPress(onPress);
  const isBusy = busy || isRunning;
  const isUnavailable = disabled || Boolean(disabledReason);
  const tone = isUnavailable ? 'muted' : TONES[variant];

  return (
    <View style={[styles.frame, style]}>
      <Touchable
        aria-label={label}
        aria-busy={isBusy}
        accessibilityHint={disabledReason || undefined}
        disabled={isUnavailable || isBusy}
        guarded={guarded}
        onPress={press}
        style={[
          styles.button,
          styles[variant],
          pill && styles.pill,
          isUnavailable && variant !== 'ghost' && styles.unavailable,
        ]}
      >
        {isBusy && <ActivityIndicator aria-hidden size={18} color={colors[tone]} />}
        {!isBusy && icon && <Icon name={icon} size={18} tone={tone} />}
        <Text center variant={pill ? 'label' : 'strong'} tone={tone} style={styles.title}>
          {title}
        </Text>
      </Touchable>
      {Boolean(disabledReason) && (
        <Text center variant="caption" tone="muted">
          {disabledReason}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: { gap: 6, maxWidth: '100%' },
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  primary: { backgroundColor: colors.accentFill },
  secondary: { backgroundColor: colors.card, borderColor: colors.outline },
  danger: { backgroundColor: colors.dangerTint },
  ghost: { minHeight: TOUCH_TARGET },
  pill: { minHeight: TOUCH_TARGET, paddingHorizontal: 14, gap: 6, borderRadius: radii.round },
  unavailable: { backgroundColor: colors.neutralTint, borderColor: 'transparent' },
  title: { fontFamily: fonts.semibold },
}));
