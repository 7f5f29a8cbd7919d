import { Children, Fragment } from 'react';
import { Pressable, StyleSheet, Switch } from 'react-native';
import { useGuardedPress } from '../../hooks/useGuardedPress';
import { fonts, useTheme } from '../../theme';
import { Divider, Fill, Row } from './Boxes';
import { Card } from './Card';
import { Icon, IconTile } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function MenuCard({ children }) {
  return (
    <Card flush>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

function RowLead({ icon, title, subtitle, tone }) {
  return (
    <>
      {icon && <IconTile icon={icon} tone={tone} size={36} />}
      <Fill>
        <Text tone={tone === 'danger' ? 'danger' : 'text'} style={styles.title}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="small" tone="muted">
            {subtitle}
          </Text>
        )}
      </Fill>
    </>
  );
}

export function MenuRow({ value, onPress, ...lead }) {
  const [press] = useGuardedPress(onPress);
  return (
    <Touchable guarded={lead.tone === 'danger'} onPress={press} style={styles.row}>
      <RowLead {...lead} />
      {Boolean(value) && (
        <Text variant="small" tone="muted">
          {value}
        </Text>
      )}
      {lead.tone !== 'danger' && <Icon name="chevron-forward" size={18} tone="muted" />}
    </Touchable>
  );
}

export function SwitchRow({ value, onChange, ...lead }) {
  const { colors } = useTheme();
  return (
    <Row gap={0} style={styles.switchRow}>
      {/* Like a label: the whole row takes a tap, and only the switch takes the focus. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={[styles.row, styles.switchLabel]}
      >
        <RowLead {...lead} />
      </Pressable>
      <Switch
        accessibilityLabel={lead.title}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: colors.outline, true: colors.accentFill }}
        thumbColor={colors.onFill}
        activeThumbColor={colors.onFill}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  switchRow: { paddingRight: 16 },
  switchLabel: { flex: 1 },
  title: { fontFamily: fonts.medium },
});
