import { checkInDate, checkOutDate } from '@storage/rules';
import { showArea, showDate } from '../../utils/format';
import { Column, Row, Text } from '../ui';

function Fact({ label, value }) {
  return (
    <Column accessible role="group" aria-label={`${label}: ${value}`} gap={2}>
      <Text variant="overline" tone="muted">
        {label}
      </Text>
      <Text variant="label">{value}</Text>
    </Column>
  );
}

/** The real dates replace the planned ones as soon as they are known. */
export function BookingFacts({ booking }) {
  const lastDay = checkOutDate(booking) ?? booking.endDate;
  return (
    <Row wrap spread align="flex-start" gap={12}>
      <Fact label="From" value={showDate(checkInDate(booking) ?? booking.startDate)} />
      <Fact label="Until" value={lastDay ? showDate(lastDay) : 'No end date'} />
      <Fact label="Area" value={showArea(booking.areaM2)} />
    </Row>
  );
}
