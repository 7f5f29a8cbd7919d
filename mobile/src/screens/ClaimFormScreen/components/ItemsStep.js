import { useState } from 'react';
import { FieldError, TextField } from '../../../components/form';
import { ClaimedItem, describeItemWorth } from '../../../components/insurance/ClaimedItem';
import { Button, Card, Column, Icon, Text, ValueRow } from '../../../components/ui';
import { showCount, showMoney } from '../../../utils/format';
import { foldForSearch } from '../../../utils/search';
import { useStyles } from '../ClaimFormScreen.styles';

const SEARCH_ABOVE = 6;
const BATCH = 25;

function ItemChoice({ item, currency, isPicked, onToggle }) {
  const styles = useStyles();
  return (
    <Card
      role="checkbox"
      aria-checked={isPicked}
      label={`${item.name}, ${describeItemWorth(item, currency)}`}
      onPress={onToggle}
      style={[styles.item, isPicked && styles.pickedItem]}
    >
      <ClaimedItem item={item} currency={currency}>
        <Icon
          name={isPicked ? 'checkbox' : 'square-outline'}
          tone={isPicked ? 'accent' : 'muted'}
          size={24}
        />
      </ClaimedItem>
    </Card>
  );
}

export function ItemsStep({ form: { booking, items, itemsValue, claim, edit }, steps }) {
  const [search, setSearch] = useState('');
  const [shownCount, setShownCount] = useState(BATCH);
  const { itemIds } = claim;
  const matches = items.filter(({ name }) => foldForSearch(name).includes(foldForSearch(search)));

  const toggle = (id) =>
    edit({
      itemIds: itemIds.includes(id) ? itemIds.filter((each) => each !== id) : [...itemIds, id],
      ...(claim.amount === itemsValue && { amountText: null }),
    });

  return (
    <Column>
      {items.length > SEARCH_ABOVE && (
        <TextField
          hideLabel
          label="Search items"
          placeholder="Search items"
          icon="search"
          value={search}
          onChangeText={setSearch}
        />
      )}
      <FieldError error={steps.errorOf('itemIds')} />
      {matches.slice(0, shownCount).map((item) => (
        <ItemChoice
          key={item.id}
          item={item}
          currency={booking.currency}
          isPicked={itemIds.includes(item.id)}
          onToggle={() => toggle(item.id)}
        />
      ))}
      {matches.length === 0 && (
        <Text tone="muted">
          {items.length > 0
            ? 'No item matches that search.'
            : "Your items haven't loaded yet. You can go on without them."}
        </Text>
      )}
      {matches.length > shownCount && (
        <Button
          variant="ghost"
          title="Show more"
          onPress={() => setShownCount(shownCount + BATCH)}
        />
      )}
      {itemIds.length > 0 && (
        <ValueRow
          strong
          label={`${showCount(itemIds.length, 'item')} picked`}
          value={showMoney(itemsValue, booking.currency)}
        />
      )}
    </Column>
  );
}
