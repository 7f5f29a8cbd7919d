import { OPEN_STATES } from '@storage/rules';
import { AccessHours } from '../../../components/listings/AccessHours';
import { Button, Card, Divider, Icon, Row, Section, Text } from '../../../components/ui';
import { hasMapsApp, openInMaps } from '../../../services/mapsApp';

export function AccessCard({ booking }) {
  const { address, accessHours } = booking.listing;
  if (!OPEN_STATES.includes(booking.state)) return null;
  return (
    <Section title="Address and access">
      <Card>
        <Row align="flex-start">
          <Icon name={address ? 'location' : 'lock-closed'} tone={address ? 'accent' : 'muted'} />
          {address ? (
            <Text selectable variant="strong">
              {address}
            </Text>
          ) : (
            <Text variant="small" tone="muted">
              The address shows here once the booking is confirmed.
            </Text>
          )}
        </Row>
        {hasMapsApp && Boolean(address) && booking.role === 'tenant' && (
          <Button
            pill
            variant="secondary"
            icon="navigate-outline"
            title="Open in Maps"
            onPress={() => openInMaps(booking.listing)}
          />
        )}
        <Divider />
        <AccessHours slots={accessHours} />
      </Card>
    </Section>
  );
}
