import { MAX_PAGE_SIZE, RUNNING_STATES } from '@storage/rules';
import { useState } from 'react';
import { EmptyState, QueryPlaceholder } from '../../components/data';
import { SelectField } from '../../components/form';
import { TabScreen } from '../../components/layout';
import { Button } from '../../components/ui';
import { useBookings } from '../../hooks/bookings';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { openTab } from '../../services/navigationRef';
import { showArea, showDate } from '../../utils/format';
import { ItemList } from './components/ItemList';

const STATES_WITH_ITEMS = [...RUNNING_STATES, 'requested', 'ended'];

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

export function InventoryScreen({ navigation }) {
  const bookings = useBookings({ role: 'tenant', states: STATES_WITH_ITEMS, limit: MAX_PAGE_SIZE });
  useRefetchOnFocus(bookings);
  const [chosenId, setChosenId] = useState(null);
  const booking = bookings.items.find(({ id }) => id === chosenId) ?? currentOf(bookings.items);

  if (!booking) {
    return (
      <TabScreen title="Inventory" onRefresh={bookings.refetch}>
        <NoBooking query={bookings} />
      </TabScreen>
    );
  }

  const addItem = () => navigation.navigate('ItemForm', { bookingId: booking.id });
  const bookingPicker = bookings.items.length > 1 && (
    <SelectField
      hideLabel
      label="Booking"
      options={bookings.items.map(toOption)}
      value={booking.id}
      onChange={setChosenId}
    />
  );

  return (
    <TabScreen
      title="Inventory"
      scroll={false}
      action={<Button pill icon="add" title="Add item" onPress={addItem} />}
    >
      <ItemList key={booking.id} booking={booking} bookingPicker={bookingPicker} onAdd={addItem} />
    </TabScreen>
  );
}
