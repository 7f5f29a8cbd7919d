import { RUNNING_STATES } from '@storage/rules';
import { EmptyState, QueryPlaceholder } from '../../components/data';
import { SelectField } from '../../components/form';
import { TabScreen } from '../../components/layout';
import { Button } from '../../components/ui';
import { useInventoryBookings } from '../../hooks/inventory/useInventory';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { openTab } from '../../services/navigationRef';
import { showArea, showDate } from '../../utils/format';
import { ItemList } from './components/ItemList';

const toOption = ({ id, listing, areaM2, startDate, state }) => ({
  value: id,
  label: listing.title,
  hint: `${showArea(areaM2)} from ${showDate(startDate)} · ${state}`,
});

const currentOf = (bookings) =>
  bookings.find(({ state }) => RUNNING_STATES.includes(state)) ?? bookings[0];

function NoBooking({ query }) {
  if (!query.data) return <QueryPlaceholder query={query} />;
  return (
    <EmptyState
      icon="cube-outline"
      title="Nothing in storage yet"
      message="Book a space, then keep track of your things here."
      action={{ title: 'Find a space', onPress: () => openTab('Explore') }}
    />
  );
}

export function InventoryScreen({ navigation, route }) {
  const { query, bookings } = useInventoryBookings();
  useRefetchOnFocus(query);
  const choose = (bookingId) => navigation.setParams({ bookingId });
  const booking = bookings.find(({ id }) => id === route.params?.bookingId) ?? currentOf(bookings);

  if (!booking) {
    return (
      <TabScreen title="Inventory" onRefresh={query.refetch}>
        <NoBooking query={query} />
      </TabScreen>
    );
  }

  const addItem = () => navigation.navigate('ItemForm', { bookingId: booking.id });
  const bookingPicker = bookings.length > 1 && (
    <SelectField
      hideLabel
      label="Booking"
      options={bookings.map(toOption)}
      value={booking.id}
      onChange={choose}
    />
  );

  return (
    <TabScreen
      title="Inventory"
      scroll={false}
      action={<Button pill icon="add" title="Add item" onPress={addItem} />}
    >
      <ItemList
        key={booking.id}
        booking={booking}
        bookingPicker={bookingPicker}
        onAdd={addItem}
        onCopied={choose}
      />
    </TabScreen>
  );
}
