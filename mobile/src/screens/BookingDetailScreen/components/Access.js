import { AccessHours } from '../../../components/listings/AccessHours';
import { Button, Divider, Text } from '../../../components/ui';
import { hasMapsApp, openInMaps } from '../../../services/mapsApp';
import { Fold } from './Fold';

export function Access({ booking, isWanted }) {
  const { address, accessHours } = booking.listing;
  return (
    <Fold icon="location-outline" title="Address and access" isWanted={isWanted}>
      {address ? (
        <Text selectable variant="strong">
          {address}
        </Text>
      ) : (
        <Text variant="small" tone="muted">
          The address shows here once the booking is confirmed.
        </Text>
      )}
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
    </Fold>
  );
}
