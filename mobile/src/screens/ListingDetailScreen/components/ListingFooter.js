import { AREA_STEP_M2 } from '@storage/rules';
import { useNavigation } from '@react-navigation/native';
import { PriceFooter } from '../../../components/layout';
import { PRICE_UNIT, showPrice } from '../../../components/listings/labels';
import { Button } from '../../../components/ui';

function whyNotBookable({ state, freeAreaM2 }) {
  if (state !== 'active') return 'Not taking requests now';
  if (freeAreaM2 < AREA_STEP_M2) return 'Fully booked';
}

export function ListingFooter({ listing, isOwn }) {
  const navigation = useNavigation();
  const open = (screen) => () => navigation.navigate(screen, { listingId: listing.id });
  const canEdit = isOwn && listing.state !== 'deleted';
  const reason = !canEdit && whyNotBookable(listing);
  return (
    <PriceFooter label={PRICE_UNIT} amount={showPrice(listing)} reason={reason}>
      {canEdit ? (
        <Button title="Edit listing" onPress={open('ListingWizard')} />
      ) : (
        <Button title="Request storage" disabled={Boolean(reason)} onPress={open('BookingForm')} />
      )}
    </PriceFooter>
  );
}
