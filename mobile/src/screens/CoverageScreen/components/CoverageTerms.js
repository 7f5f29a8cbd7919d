import { checkInDate, checkOutDate, CLAIM_WINDOW_DAYS } from '@storage/rules';
import { Card, Fill, IconTile, Row, Section, Text, ValueRow } from '../../../components/ui';
import { showDate, showZone } from '../../../utils/format';

export function CoverageDates({ booking, coverage: { claimDeadline } }) {
  const began = checkInDate(booking);
  const ended = checkOutDate(booking);
  const confirms = booking.role === 'host' ? 'When you confirm it.' : 'When the host confirms it.';
  const plan =
    booking.endDate && `Planned for ${showDate(booking.endDate)}. Things left longer stay covered.`;

  return (
    <Section title="When">
      <Card>
        <ValueRow
          label={began ? 'Began' : 'Begins'}
          value={began ? showDate(began) : 'At check-in'}
          hint={!began && confirms}
        />
        <ValueRow
          label={ended ? 'Ended' : 'Ends'}
          value={ended ? showDate(ended) : 'At check-out'}
          hint={!ended && [confirms, plan].filter(Boolean).join(' ')}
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

const SCOPE = [
  {
    icon: 'cube-outline',
    title: 'Things brought later are covered too',
    detail:
      'They share the same limit. List each in the inventory, with a photo, on the day it comes in.',
  },
  {
    icon: 'pricetag-outline',
    title: 'A value is what the thing is worth today',
    detail: 'That is its second-hand price, and not what it cost new.',
  },
];

export function CoverageScope() {
  return (
    <Section title="What">
      <Card>
        {SCOPE.map(({ icon, title, detail }) => (
          <Row key={icon} gap={12} align="flex-start">
            <IconTile icon={icon} size={36} />
            <Fill>
              <Text variant="label">{title}</Text>
              <Text variant="small" tone="muted">
                {detail}
              </Text>
            </Fill>
          </Row>
        ))}
      </Card>
    </Section>
  );
}
