import { checkInDate, checkOutDate, CLAIM_WINDOW_DAYS } from '@storage/rules';
import { Card, Section, Text, ValueRow } from '../../../components/ui';
import { showDate, showZone } from '../../../utils/format';

export function CoverageDates({ booking, coverage: { claimDeadline } }) {
  const began = checkInDate(booking);
  const ended = checkOutDate(booking);
  const plan =
    booking.endDate && `Planned for ${showDate(booking.endDate)}. Things left longer stay covered.`;

  return (
    <Section title="When">
      <Card>
        <ValueRow
          label={began ? 'Began' : 'Begins'}
          value={began ? showDate(began) : 'When check-in is confirmed'}
        />
        <ValueRow
          label={ended ? 'Ended' : 'Ends'}
          value={ended ? showDate(ended) : 'When check-out is confirmed'}
          hint={!ended && plan}
        />
        <ValueRow
          label="Last day to claim"
          value={
            claimDeadline ? showDate(claimDeadline) : `${CLAIM_WINDOW_DAYS} days after check-out`
          }
        />
        <Text variant="caption" tone="muted">
          {`Days follow the clock at the space (${showZone(booking.timeZone)}).`}
        </Text>
      </Card>
    </Section>
  );
}
