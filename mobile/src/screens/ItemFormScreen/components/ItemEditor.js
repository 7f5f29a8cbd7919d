import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Screen } from '../../../components/layout';
import { Button, ConfirmSheet, MenuCard, MenuRow, Notice } from '../../../components/ui';
import { deleteItem } from '../../../services/inventory';
import { discardAttachments } from '../../../services/media';
import { useItemForm } from '../useItemForm';
import { ItemFields } from './ItemFields';

export function ItemEditor({ booking, item }) {
  const navigation = useNavigation();
  const form = useItemForm(item, booking);
  const [question, setQuestion] = useState(null);
  const isLeaving = useRef(false);

  usePreventRemove(form.isChanged, ({ data }) =>
    isLeaving.current ? navigation.dispatch(data.action) : setQuestion('discard'),
  );

  /** Runs once, so that a double tap never adds two items. */
  function leaveAfter(change) {
    if (isLeaving.current) return;
    isLeaving.current = true;
    change();
    navigation.goBack();
  }

  const dropAddedPhotos = () => discardAttachments(form.addedPhotos);
  const save = () => form.submit(async () => leaveAfter(form.save));
  const remove = () =>
    leaveAfter(() => {
      dropAddedPhotos();
      deleteItem(item);
    });
  const fileClaim = () =>
    navigation.navigate('ClaimForm', { bookingId: booking.id, itemId: item.id });

  return (
    <Screen
      modal
      title={item ? 'Edit item' : 'Add item'}
      footer={<Button title="Save item" onPress={save} />}
    >
      {item?.problem && <Notice tone="danger" title="Not saved" message={item.problem} />}
      <ItemFields form={form} currency={booking.currency} isNew={!item} />
      {item && (
        <MenuCard>
          <MenuRow icon="shield-outline" title="File a claim" onPress={fileClaim} />
          <MenuRow
            icon="trash-outline"
            tone="danger"
            title="Delete item"
            onPress={() => setQuestion('delete')}
          />
        </MenuCard>
      )}
      <ConfirmSheet
        danger
        visible={question === 'delete'}
        title="Delete this item?"
        message="It leaves your inventory. The copy made at check-in stays as it is."
        confirmLabel="Delete"
        onConfirm={remove}
        onClose={() => setQuestion(null)}
      />
      <ConfirmSheet
        danger
        visible={question === 'discard'}
        title="Discard your changes?"
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={() => leaveAfter(dropAddedPhotos)}
        onClose={() => setQuestion(null)}
      />
    </Screen>
  );
}
