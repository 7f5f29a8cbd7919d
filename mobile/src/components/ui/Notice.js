import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { fonts, radii, useTheme } from '../../theme';
import { Fill, Row } from './Boxes';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const LOOKS = {
  info: { color: 'accent', icon: 'information-circle' },
  neutral: { color: 'neutral', icon: 'information-circle' },
  success: { color: 'success', icon: 'checkmark-circle' },
  warning: { color: 'warning', icon: 'warning' },
  danger: { color: 'danger', icon: 'alert-circle' },
};
LOOKS.accent = LOOKS.info;

export function Notice({ tone = 'info', icon, title, message, action, announce, style, children }) {
  const { colors } = useTheme();
  const look = LOOKS[tone];
  const isAlert = tone === 'danger';
  useAnnouncement((isAlert || announce) && [title, message].filter(Boolean).join('. '));

  return (
    <Row
      role={isAlert ? 'alert' : 'status'}
      aria-live={isAlert || announce ? undefined : 'polite'}
      align="flex-start"
      gap={10}
      style={[styles.notice, { backgroundColor: colors[`${look.color}Tint`] }, style]}
    >
      <Icon name={icon ?? look.icon} tone={look.color} />
      <Fill gap={4}>
        {Boolean(title) && (
          <Text variant="label" style={styles.title}>
            {title}
          </Text>
        )}
        {Boolean(message) && <Text variant="small">{message}</Text>}
        {children}
        {action && <Button pill variant="secondary" style={styles.action} {...action} />}
      </Fill>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: 14, borderRadius: radii.control },
  title: { fontFamily: fonts.semibold },
  action: { alignSelf: 'flex-start', marginTop: 6 },
});
