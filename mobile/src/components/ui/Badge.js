import { StyleSheet } from 'react-native';
import { useConfig } from '../../hooks/account/useConfig';
import { radii, useTheme } from '../../theme';
import { Row } from './Boxes';
import { Icon } from './Icon';
import { Text } from './Text';

export function Badge({ label, tone = 'neutral', icon }) {
  const { colors } = useTheme();
  // The outer row keeps the badge from stretching in a column.
  return (
    <Row>
      <Row gap={4} style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }]}>
        {icon && <Icon name={icon} size={12} tone={tone} />}
        <Text variant="overline" tone={tone}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

export function TestModeBadge() {
  const { sandbox } = useConfig();
  return sandbox ? <Badge label="Test mode" tone="warning" icon="flask" /> : null;
}

export function VerifiedBadge({ user }) {
  if (user.idStatus !== 'verified') return null;
  return <Badge label="ID verified" tone="success" icon="shield-checkmark" />;
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1, paddingHorizontal: 8, paddingVertical: 4, borderRadius: radii.small },
});
