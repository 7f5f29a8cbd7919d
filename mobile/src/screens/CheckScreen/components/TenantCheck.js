import { useNavigation } from '@react-navigation/native';
import { CHECK_NAMES, nameOf } from '../../../components/bookings/bookingWords';
import { FailureNotice } from '../../../components/bookings/FailureNotice';
import { SentBackNotice } from '../../../components/bookings/SentBackNotice';
import { QueryPlaceholder } from '../../../components/data';
import { TextField } from '../../../components/form';
import { RefusedEdits } from '../../../components/inventory/RefusedEdits';
import { Screen } from '../../../components/layout';
import { Button, Column, Notice, ProgressBar, Text } from '../../../components/ui';
import { submittedItemsById, useNewItems, useTenantCheck } from '../../../hooks/bookings';
import { useOnline } from '../../../hooks/useOnline';
import { showToast } from '../../../device/toast';
import { showCount } from '../../../utils/format';
import { styles } from '../CheckScreen.styles';
import { ItemList } from './ItemList';
import { NewItem } from './NewItem';
import { CheckInIntro, CheckOutIntro } from './TenantIntro';
import { TenantItemCard } from './TenantItemCard';

const INTROS = { in: CheckInIntro, out: CheckOutIntro };

function findReason({ kind, check, isLoaded, isOnline }) {
  const { rows, lacking } = check;
  if (!isOnline) return "You're offline. Your photos are kept until you reconnect.";
  if (!isLoaded) return 'Your items have not loaded yet';
  if (kind === 'in' && rows.length === 0) return 'Add at least one item';
  if (lacking.length === 0) return undefined;
  const { item, entry } = rows.find(({ id }) => id === lacking[0].id);
  const others = lacking.length > 1 ? `, then ${showCount(lacking.length - 1, 'more item')}` : '';
  return `${entry.isMissing ? 'Say what happened to' : 'Add a photo of'} ${item.name}${others}`;
}

function Progress({ check: { rows, lacking } }) {
  const ready = rows.length - lacking.length;
  const label = `${ready} of ${showCount(rows.length, 'item')} ready`;
  return (
    <Column gap={6}>
      <Text aria-live="polite" variant="label">
        {label}
      </Text>
      <ProgressBar value={ready / rows.length} label={label} tone="success" />
    </Column>
  );
}

export function TenantCheck({ booking, kind }) {
  const navigation = useNavigation();
  const isOnline = useOnline();
  const check = useTenantCheck(booking, kind);
  const adding = useNewItems(booking);
  const Intro = INTROS[kind];
  const { rows, inventory } = check;
  const host = nameOf(booking, 'host');
  const isLoaded = inventory.query.data !== undefined;
  const atCheckIn = submittedItemsById(booking, 'in');
  const lacking = new Set(check.lacking);
  const openItem = (itemId) => navigation.navigate('ItemForm', { bookingId: booking.id, itemId });

  function finish() {
    showToast('Photos sent', { message: `${host} confirms next.` });
    if (navigation.isFocused()) navigation.goBack();
  }

  if (kind === 'in' && adding.item) {
    return <NewItem adding={adding} currency={booking.currency} listed={rows.length} />;
  }

  const header = (
    <Column gap={16}>
      <SentBackNotice booking={booking} />
      <Intro booking={booking} check={check} adding={adding} />
      <RefusedEdits edits={inventory.refused} />
      {rows.length > 0 && <Progress check={check} />}
      {rows.length === 0 && !isLoaded && <QueryPlaceholder query={inventory.query} />}
      {rows.length === 0 && isLoaded && kind === 'out' && (
        <Notice tone="success" message="No item is left in storage, so none needs a photo." />
      )}
    </Column>
  );

  const below = (
    <Column gap={16}>
      {rows.some(({ entry }) => entry.isMissing) && (
        <Notice message="Reporting an item missing doesn't file a claim. You can file one from the booking, also after check-out." />
      )}
      <TextField
        multiline
        optional
        label="Note for the host"
        value={check.note}
        error={check.noteProblem}
        onChangeText={check.setNote}
        style={styles.shortNote}
      />
    </Column>
  );

  const footer = (
    <>
      <FailureNotice
        error={check.failure}
        whenUnanswered="We couldn't send this. Your photos are kept, so try again."
      />
      <Button
        title={`Send ${CHECK_NAMES[kind].toLowerCase()} photos`}
        disabled={Boolean(check.noteProblem)}
        disabledReason={findReason({ kind, check, isLoaded, isOnline })}
        onPress={() => check.submit(finish)}
      />
    </>
  );

  const renderRow = (row) => (
    <TenantItemCard
      kind={kind}
      item={row.item}
      entry={row.entry}
      atCheckIn={atCheckIn.get(row.id)}
      isDone={!lacking.has(row.item)}
      onChange={(changes) => check.changeEntry(row, changes)}
      onEdit={() => openItem(row.id)}
    />
  );

  return (
    <Screen modal scroll={false} title={CHECK_NAMES[kind]} footer={footer}>
      <ItemList rows={rows} renderRow={renderRow} header={header} footer={below} />
    </Screen>
  );
}
