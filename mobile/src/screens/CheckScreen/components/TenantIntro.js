import { useNavigation } from '@react-navigation/native';
import { MAX_PHOTOS_PER_ITEM } from '@storage/rules';
import { nameOf } from '../../../components/bookings/bookingWords';
import { FieldError, MediaField } from '../../../components/form';
import { CoverageGap } from '../../../components/insurance/CoverageGap';
import { LeftoverOffer } from '../../../components/inventory/Leftovers';
import { Button, Card, Row, Text, Notice } from '../../../components/ui';
import { submittedItemsById } from '../../../hooks/bookings';
import { useFilePicker } from '../../../hooks/useFilePicker';
import { styles } from '../CheckScreen.styles';
import { TimingNotice } from './TimingNotice';

export function CheckInIntro({ booking, check, adding }) {
  const navigation = useNavigation();
  const isEmpty = check.rows.length === 0;
  return (
    <>
      <TimingNotice booking={booking} />
      <Card>
        <Text variant="strong">
          {isEmpty ? 'What are you storing?' : 'Anything else to store?'}
        </Text>
        <Text variant="small" tone="muted">
          {`Photograph each item where it is stored. These photos are your evidence in a claim. Insurance starts when ${nameOf(booking, 'host')} confirms.`}
        </Text>
        <Row wrap>
          <Button
            pill
            variant={isEmpty ? 'primary' : 'secondary'}
            icon="camera-outline"
            title="Add by photo"
            onPress={adding.takePhoto}
            style={styles.wide}
          />
          <Button
            pill
            variant="secondary"
            icon="add"
            title="Add an item"
            onPress={() => navigation.navigate('ItemForm', { bookingId: booking.id })}
            style={styles.narrow}
          />
        </Row>
        <FieldError error={adding.cameraProblem} />
      </Card>
      {isEmpty && <LeftoverOffer booking={booking} />}
      <CoverageGap booking={booking} items={check.inventory.items} />
    </>
  );
}

function Everything({ booking, check }) {
  const picker = useFilePicker({ key: `everything ${booking.id}`, onAdd: check.setShared });
  if (check.shared.length > 0) {
    return (
      <MediaField
        label="Everything you collected"
        hint="Counts for each item below, unless you report it missing or give it its own photo."
        value={check.shared}
        max={MAX_PHOTOS_PER_ITEM}
        onChange={check.setShared}
      />
    );
  }
  return (
    <>
      <Text variant="small" tone="muted">
        All there and unharmed? One photo of it all is enough.
      </Text>
      <Button
        pill
        variant="secondary"
        icon="camera-outline"
        title="I collected everything"
        onPress={() => void picker.pick({ source: 'camera', limit: 1 })}
      />
      <FieldError error={picker.problem} />
    </>
  );
}

export function CheckOutIntro({ booking, check }) {
  const { items, query } = check.inventory;
  const listed = new Set(items.map(({ id }) => id));
  const deleted = [...submittedItemsById(booking, 'in').values()].filter(
    ({ id }) => query.data && !listed.has(id),
  );
  return (
    <>
      <Text variant="small" tone="muted">
        {`Photograph your things as you collect them, and compare them with check-in. The booking ends when ${nameOf(booking, 'host')} confirms.`}
      </Text>
      {check.rows.length > 0 && (
        <Card>
          <Everything booking={booking} check={check} />
        </Card>
      )}
      {deleted.length > 0 && (
        <Notice
          tone="warning"
          title="The host sees these as deleted from your list"
          message={deleted.map(({ name }) => name).join(', ')}
        />
      )}
    </>
  );
}
