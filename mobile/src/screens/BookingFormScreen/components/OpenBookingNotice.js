import { useNavigation } from '@react-navigation/native';
import { MAX_PAGE_SIZE, OPEN_STATES } from '@storage/rules';
import { Notice } from '../../../components/ui';
import { useBookings } from '../../../hooks/bookings';
import { showArea } from '../../../utils/format';

/** A second booking of one space is allowed, but should never be an accident. */
export function OpenBookingNotice({ listingId }) {
  const navigation = useNavigation();
  const { items } = useBookings({ role: 'tenant', states: OPEN_STATES, limit: MAX_PAGE_SIZE });
  const booking = items.find((each) => each.listingId === listingId);
  if (!booking) return null;

  const verb = booking.state === 'requested' ? 'requested' : 'booked';
  return (
    <Notice
      message={`You have already ${verb} ${showArea(booking.areaM2)} here. Another request is billed on top.`}
      action={{
        title: 'View booking',
        onPress: () => navigation.navigate('BookingDetail', { bookingId: booking.id }),
      }}
    />
  );
}
