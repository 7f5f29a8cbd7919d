import { QueryPlaceholder } from '../../components/data';
import { Screen } from '../../components/layout';
import { useListedBooking } from '../../hooks/bookings';
import { BookingChooser } from './components/BookingChooser';
import { GuidedClaim } from './components/GuidedClaim';
import { FORM_TITLE } from './steps';

function ClaimForBooking({ bookingId, itemId }) {
  const query = useListedBooking(bookingId);
  if (query.data) return <GuidedClaim booking={query.data} itemId={itemId} />;
  return (
    <Screen modal title={FORM_TITLE}>
      <QueryPlaceholder query={query} />
    </Screen>
  );
}

export function ClaimFormScreen({ route, navigation }) {
  const { bookingId, itemId } = route.params ?? {};
  if (bookingId) return <ClaimForBooking key={bookingId} bookingId={bookingId} itemId={itemId} />;
  return <BookingChooser onChoose={({ id }) => navigation.setParams({ bookingId: id })} />;
}
