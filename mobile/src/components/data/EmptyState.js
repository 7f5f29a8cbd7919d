import { StyleSheet } from 'react-native';
import { Button, Column, IconTile, Text } from '../ui';

export function EmptyState({ icon, tone = 'accent', title, message, action, children }) {
  return (
    <Column gap={16} style={styles.frame}>
      <IconTile round icon={icon} tone={tone} size={80} />
      <Column gap={6} style={styles.words}>
        <Text center variant="heading">
          {title}
        </Text>
        {Boolean(message) && (
          <Text center variant="small" tone="muted">
            {message}
          </Text>
        )}
      </Column>
      {action && <Button {...action} />}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: 32 },
  words: { maxWidth: 280 },
});
