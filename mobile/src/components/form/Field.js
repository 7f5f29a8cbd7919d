import { Platform } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Column, Fill, Icon, Row, Text } from '../ui';

/** `error` is a message, or a problem from the rules or the server. */
export function FieldError({ error }) {
  const message = error?.message ?? error;
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row role="alert" aria-live={Platform.select({ web: 'polite' })} align="flex-start" gap={6}>
      <Icon name="alert-circle" size={16} tone="danger" style={{ marginTop: 2 }} />
      <Text variant="small" tone="danger">
        {message}
      </Text>
    </Row>
  );
}

export function Field({ label, hideLabel, optional, counter, hint, error, children }) {
  const aside = counter ?? (optional && 'Optional');
  return (
    <Column gap={8}>
      {!hideLabel && (
        <Row>
          <Fill>
            <Text variant="label">{label}</Text>
          </Fill>
          {Boolean(aside) && (
            <Text variant="caption" tone="muted">
              {aside}
            </Text>
          )}
        </Row>
      )}
      {children}
      <FieldError error={error} />
      {Boolean(hint) && (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
}
