import { StyleSheet } from 'react-native';
import { NEEDS_YOU } from '../../hooks/bookings/groupBookings';
import { PagedList } from '../data';
import { Text } from '../ui';
import { BookingCard } from './BookingCard';
import { STATE_LOOKS } from './bookingWords';

const titleOf = (key) => (key === NEEDS_YOU ? 'Needs you' : STATE_LOOKS[key].label);

const renderRow = ({ item }) =>
  item.heading ? (
    <Text variant="heading" style={styles.heading}>
      {item.heading}
    </Text>
  ) : (
    <BookingCard booking={item} />
  );

export function BookingList({ groups, ...list }) {
  const rows = groups.flatMap(({ key, bookings }) => [
    { id: key, heading: titleOf(key) },
    ...bookings,
  ]);
  return <PagedList items={rows} renderItem={renderRow} {...list} />;
}

const styles = StyleSheet.create({ heading: { marginTop: 4 } });
