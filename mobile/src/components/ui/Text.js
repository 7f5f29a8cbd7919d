import { Text as NativeText } from 'react-native';
import { textVariants, useTheme } from '../../theme';

const HEADING_LEVELS = { title: 1, heading: 2 };

export function Text({ variant = 'body', tone = 'text', center = false, style, ...props }) {
  const { colors } = useTheme();
  const level = HEADING_LEVELS[variant];
  return (
    <NativeText
      role={level && 'heading'}
      aria-level={level}
      // On a phone, only View understands aria-live.
      accessibilityLiveRegion={props['aria-live']}
      style={[
        textVariants[variant],
        { color: colors[tone], flexShrink: 1, minWidth: 0 },
        center && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
