import { View } from 'react-native';
import { useTheme } from '../../theme';
import { Text } from './Text';

export function Row({ gap = 8, align = 'center', wrap = false, spread = false, style, ...props }) {
  const layout = {
    flexDirection: 'row',
    alignItems: align,
    flexWrap: wrap ? 'wrap' : 'nowrap',
    justifyContent: spread ? 'space-between' : 'flex-start',
    gap,
  };
  return <View style={[layout, style]} {...props} />;
}

export function Column({ gap = 12, style, ...props }) {
  return <View style={[{ gap }, style]} {...props} />;
}

/** Takes the rest of a Row. */
export function Fill({ gap = 2, style, ...props }) {
  return <View style={[{ flex: 1, gap }, style]} {...props} />;
}

export function Divider() {
  const { colors } = useTheme();
  return <View style={{ height: 1, backgroundColor: colors.border }} />;
}

export function Section({ title, action, children }) {
  return (
    <Column>
      <Row spread>
        <Text variant="heading">{title}</Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}
