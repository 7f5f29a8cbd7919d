import { useState } from 'react';
import { EmptyState, QueryPlaceholder } from '../../components/data';
import { Screen } from '../../components/layout';
import { useListedBooking } from '../../hooks/bookings';
import { useInventory } from '../../hooks/inventory/useInventory';
import { ItemEditor } from './components/ItemEditor';

export function ItemFormScreen({ route: { params } }) {
  const { bookingId, itemId } = params;
  const bookingQuery = useListedBooking(bookingId);
  const booking = bookingQuery.data;
  const { items, refused, query } = useInventory(bookingId);

  // The form keeps the item as it was opened, whatever another device does meanwhile.
  const [opened, setOpened] = useState();
  const toCorrect = refused.filter(({ lostTo }) => !lostTo);
  const found = [...toCorrect, ...items].find(({ id, deleted }) => id === itemId && !deleted);
  if (found && !opened) setOpened(found);

  if (booking && (opened || !itemId)) return <ItemEditor booking={booking} item={opened} />;
  return (
    <Screen modal title={itemId ? 'Edit item' : 'Add item'}>
      {booking && query.data && !query.isFetching ? (
        <EmptyState icon="trash-outline" title="Item not found" message="It has been deleted." />
      ) : (
        <QueryPlaceholder query={booking ? query : bookingQuery} />
      )}
    </Screen>
  );
}
