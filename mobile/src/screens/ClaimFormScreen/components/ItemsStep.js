import { dateInZone } from '@storage/rules';
import { useState } from 'react';
import { FieldError, TextField } from '../../../components/form';
import { ClaimFlags, describeItemWorth, ThingRow } from '../../../components/insurance/ClaimParts';
import { Button, Card, Column, Icon, IconButton, Text } from '../../../components/ui';
import { foldForSearch } from '../../../utils/search';
import { useStyles } from '../ClaimFormScreen.styles';

const SEARCH_ABOVE = 8;
const BATCH = 25;

function ItemChoice({ item, form: { booking, lines, addLine, removeLine } }) {
  const styles = useStyles();
  const line = lines.find(({ itemId }) => itemId === item.id);
  const worth = describeItemWorth(item, booking.currency);
  const remarks = [item.addedAfterCheckIn && 'Added after check-in', item.removedAt && 'Taken out'];
  return (
    <Card
      role="checkbox"
      aria-checked={Boolean(line)}
      label={`${item.name}, ${worth}`}
      onPress={() => (line ? removeLine(line.id) : addLine(item))}
      style={[styles.item, line && styles.pickedItem]}
    >
      <ThingRow
        photo={item.photoUrls?.[0]}
        name={item.name}
        detail={worth}
        remark={remarks.filter(Boolean).join(' · ')}
      >
        <Icon
          name={line ? 'checkbox' : 'square-outline'}
          tone={line ? 'accent' : 'muted'}
          size={24}
        />
      </ThingRow>
      <ClaimFlags flags={line?.flags} />
    </Card>
  );
}

function UnlistedThings({ form: { lines, addLine, editLine, removeLine }, errors }) {
  const styles = useStyles();
  return (
    <>
      {lines
        .filter(({ itemId }) => !itemId)
        .map(({ id, name, path }, index) => (
          <TextField
            key={id}
            label={`Unlisted thing ${index + 1}`}
            placeholder="What is it?"
            autoFocus={!name}
            value={name}
            error={errors[`${path}.name`]}
            onChangeText={(typed) => editLine(id, { name: typed })}
            suffix={
              <IconButton
                guarded
                icon="close"
                tone="muted"
                label={`Remove unlisted thing ${index + 1}`}
                onPress={() => removeLine(id)}
                style={styles.edgeButton}
              />
            }
          />
        ))}
      <Button
        variant="secondary"
        icon="add"
        title="Add something unlisted"
        onPress={() => addLine()}
      />
    </>
  );
}

export function ItemsStep({ form, steps: { errors } }) {
  const [search, setSearch] = useState('');
  const [shownCount, setShownCount] = useState(BATCH);
  const isPicked = ({ id }) => form.lines.some(({ itemId }) => itemId === id);
  // What was ruined is often deleted from the inventory before it is claimed.
  const wasListed = ({ deleted, removedAt }) =>
    !deleted ||
    (removedAt && dateInZone(removedAt, form.booking.timeZone) >= form.claim.incidentDate);
  const items = form.items.filter((item) => wasListed(item) || isPicked(item));
  const matches = items.filter(({ name }) => foldForSearch(name).includes(foldForSearch(search)));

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
      <FieldError error={errors.itemIds ?? errors.lines} />
      {matches.slice(0, shownCount).map((item) => (
        <ItemChoice key={item.id} item={item} form={form} />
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
      <UnlistedThings form={form} errors={errors} />
    </Column>
  );
}
