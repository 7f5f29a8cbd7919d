import { View } from 'react-native';
import { radii, themedStyles, useTheme } from '../../theme';
import { Fill, Row } from './Boxes';
import { Text } from './Text';

export function Timeline({ entries }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View role="list">
      {entries.map(({ id, title, subtitle, tone = 'accent', content }, index) => {
        const isLast = index === entries.length - 1;
        return (
          <Row key={id} role="listitem" align="stretch" gap={12}>
            <View style={styles.rail}>
              <View style={[styles.dot, { backgroundColor: colors[tone] }]} />
              {!isLast && <View style={styles.line} />}
            </View>
            <Fill style={!isLast && styles.spaced}>
              <Text variant="label">{title}</Text>
              {Boolean(subtitle) && (
                <Text variant="caption" tone="muted">
                  {subtitle}
                </Text>
              )}
              {Boolean(content) && (
                <View style={styles.content}>
                  {typeof content === 'string' ? <Text variant="small">{content}</Text> : content}
                </View>
              )}
            </Fill>
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  rail: { alignItems: 'center', paddingTop: 5, gap: 5 },
  dot: { width: 10, height: 10, borderRadius: radii.round },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  spaced: { paddingBottom: 16 },
  content: { marginTop: 4, gap: 8 },
}));
