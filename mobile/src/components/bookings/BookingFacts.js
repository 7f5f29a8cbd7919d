import { checkInDate, checkOutDate, freeArea } from '@storage/rules';
import { showArea, showDate } from '../../utils/format';
import { Column, Row, Text, ValueRow } from '../ui';

function Fact({ label, value, lines }) {
  return (
    <Column accessible role="group" aria-label={`${label}: ${value}`} gap={2}>
      <Text variant="overline" tone="muted">
        {label}
      </Text>
      <Text variant="label" numberOfLines={lines}>
        {value}
      </Text>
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

export const ContentsFact = ({ booking: { contents }, lines }) =>
  contents ? <Fact label="To store" value={contents} lines={lines} /> : null;

/** For a host who has yet to answer, or has just done so. */
export function FreeAreaRow({ booking: { listing, areaM2, state, holdsArea } }) {
  const left = freeArea({ totalAreaM2: listing.freeAreaM2, takenAreaM2: areaM2 });
  const isOpen = state === 'requested' && !holdsArea;
  if (isOpen && left >= 0) return <ValueRow label="Free after accepting" value={showArea(left)} />;
  const tone = isOpen ? 'danger' : 'text';
  return <ValueRow label="Free now" value={showArea(listing.freeAreaM2)} tone={tone} />;
}
