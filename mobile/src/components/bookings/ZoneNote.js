import { formatInstant } from '@storage/rules';
import { useNow } from '../../hooks/useNow';
import { showZone } from '../../utils/format';
import { Icon, Row, Text } from '../ui';

/** Draws only when the phone's clock differs from the one at the space. */
export function ZoneNote({ timeZone }) {
  const now = useNow();
  if (formatInstant(now, timeZone) === formatInstant(now)) return null;

  return (
    <Row align="flex-start" gap={6}>
      <Icon name="globe-outline" size={16} tone="muted" />
      <Text variant="caption" tone="muted">
        {`Times are in ${showZone(timeZone)}, as at the space.`}
      </Text>
    </Row>
  );
}
