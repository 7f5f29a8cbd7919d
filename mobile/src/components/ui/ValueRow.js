import { Column, Row } from './Boxes';
import { Text } from './Text';

// The label wraps first. The value moves down only when it would leave the label no room.
const LABEL_STYLE = { flexGrow: 1, flexBasis: 88 };
const VALUE_STYLE = { marginLeft: 'auto', textAlign: 'right' };

export function ValueRow({ label, value, hint, strong = false, tone = 'text' }) {
  return (
    <Column
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      accessibilityHint={hint || undefined}
      gap={2}
    >
      <Row wrap align="baseline" gap={0} style={{ columnGap: 16 }}>
        <Text
          variant={strong ? 'strong' : 'small'}
          tone={strong ? 'text' : 'muted'}
          style={LABEL_STYLE}
        >
          {label}
        </Text>
        <Text variant={strong ? 'strong' : 'label'} tone={tone} style={VALUE_STYLE}>
          {value}
        </Text>
      </Row>
      {Boolean(hint) && (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
}
