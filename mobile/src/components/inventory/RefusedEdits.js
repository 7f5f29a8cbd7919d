import { useNavigation } from '@react-navigation/native';
import { useListedBooking } from '../../hooks/bookings';
import { applyAgain, dismissRefusedEdit } from '../../services/inventory';
import { showCount, showMoney } from '../../utils/format';
import { Button, Notice, Row } from '../ui';

const FIELD_WORDS = {
  name: (name) => `the name “${name}”`,
  category: (category) => `the category “${category}”`,
  quantity: (quantity) => `a quantity of ${quantity}`,
  value: (value, currency) => (currency ? `a value of ${showMoney(value, currency)}` : 'the value'),
  photoUrls: (photos) => showCount(photos.length, 'photo'),
  retrieved: (retrieved) => (retrieved ? 'retrieved' : 'still in storage'),
};

/** Why the edit failed, and the title of the button that sends it again as it is. */
function explain(edit, currency) {
  if (!edit.lostTo) return [edit.problem];
  if (edit.lostTo === 'deletion') return ['It was deleted on another device.', 'Restore it'];
  if (edit.deleted) return ['It was changed on another device afterwards.', 'Delete it anyway'];
  const lost = edit.changed.map((field) => FIELD_WORDS[field](edit[field], currency)).join(', ');
  return [`A later edit on another device won over yours: ${lost}.`, 'Apply mine again'];
}

function RefusedEdit({ edit }) {
  const navigation = useNavigation();
  const { id: itemId, bookingId, name, deleted } = edit;
  const [message, again] = explain(edit, useListedBooking(bookingId).data?.currency);
  const choices = [
    again && [again, () => void applyAgain(edit)],
    !again &&
      !deleted && ['Correct it', () => navigation.navigate('ItemForm', { bookingId, itemId })],
    ['Discard change', () => dismissRefusedEdit(itemId)],
  ];
  return (
    <Notice
      tone={again ? 'warning' : 'danger'}
      title={`“${name}” wasn't ${deleted ? 'deleted' : 'saved'}`}
      message={message}
    >
      <Row wrap style={{ marginTop: 6 }}>
        {choices.filter(Boolean).map(([title, onPress]) => (
          <Button key={title} pill guarded variant="secondary" title={title} onPress={onPress} />
        ))}
      </Row>
    </Notice>
  );
}

export const RefusedEdits = ({ edits }) =>
  edits.map((edit) => <RefusedEdit key={edit.id} edit={edit} />);
