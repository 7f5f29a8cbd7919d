import { Fill, IconTile, Row, Text } from '../ui';
import { describeCoverage } from './coverageWords';

export function CoverageStatus({ booking, now }) {
  const { title, detail, tone, icon } = describeCoverage(booking, now);
  return (
    <Row gap={12} align="flex-start">
      <IconTile icon={icon} tone={tone} />
      <Fill>
        <Text variant="heading">{title}</Text>
        <Text variant="small" tone="muted">
          {detail}
        </Text>
      </Fill>
    </Row>
  );
}
