import { useNavigation } from '@react-navigation/native';
import { wasNeverStored } from '@storage/rules';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { EmptyState, PagedList } from '../../../components/data';
import { TextField } from '../../../components/form';
import { CoverageGap } from '../../../components/insurance/CoverageGap';
import { LeftoverNotice, LeftoverOffer } from '../../../components/inventory/Leftovers';
import { RefusedEdits } from '../../../components/inventory/RefusedEdits';
import { useInventory } from '../../../hooks/inventory/useInventory';
import { useInventoryQueue } from '../../../stores/inventoryQueue';
import { foldForSearch } from '../../../utils/search';
import { InventorySummary } from './InventorySummary';
import { ItemRow } from './ItemRow';

function useNameSearch(items, search) {
  const wanted = foldForSearch(useDeferredValue(search));
  const names = useMemo(() => items.map(({ name }) => foldForSearch(name)), [items]);
  return useMemo(
    () => items.filter((_item, index) => names[index].includes(wanted)),
    [items, names, wanted],
  );
}

export function ItemList({ booking, bookingPicker, onAdd, onCopied }) {
  const navigation = useNavigation();
  const { items, query } = useInventory(booking.id);
  // Of every booking, so that none goes unseen behind the picker.
  const refused = useInventoryQueue((queue) => queue.refused);
  const isLeftover = wasNeverStored(booking);
  const [search, setSearch] = useState('');
  const matches = useNameSearch(items, search);
  const hasItems = items.length > 0;

  const open = useCallback(
    (item) => navigation.navigate('ItemForm', { bookingId: item.bookingId, itemId: item.id }),
    [navigation],
  );

  const header = (
    <>
      {bookingPicker}
      <RefusedEdits edits={refused} />
      {isLeftover && <LeftoverNotice booking={booking} onCopied={onCopied} />}
      {!hasItems && <LeftoverOffer booking={booking} />}
      {hasItems && (
        <>
          <InventorySummary
            title={!bookingPicker && booking.listing.title}
            items={items}
            currency={booking.currency}
          />
          {!isLeftover && <CoverageGap booking={booking} items={items} />}
          <TextField
            hideLabel
            label="Search items"
            placeholder="Search by name"
            icon="search"
            autoCorrect={false}
            returnKeyType="search"
            value={search}
            onChangeText={setSearch}
          />
        </>
      )}
    </>
  );

  const empty = hasItems ? (
    <EmptyState
      icon="search"
      title="No item has that name"
      message="Check the spelling, or search for part of the name."
      action={{ title: 'Clear search', onPress: () => setSearch('') }}
    />
  ) : (
    <EmptyState
      icon="cube-outline"
      title="No items yet"
      message={`List what you store at ${booking.listing.title}, with its value.`}
      action={{ title: 'Add your first item', onPress: onAdd }}
    />
  );

  return (
    <PagedList
      query={query}
      items={matches}
      header={header}
      empty={empty}
      gap={8}
      windowSize={7}
      renderItem={({ item }) => <ItemRow item={item} currency={booking.currency} onOpen={open} />}
    />
  );
}
