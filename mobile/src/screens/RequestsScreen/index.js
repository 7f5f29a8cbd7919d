import { REQUEST_HOURS } from '@storage/rules';
import { BookingList } from '../../components/bookings/BookingList';
import { EmptyState } from '../../components/data';
import { TabScreen } from '../../components/layout';
import { TestModeBadge, Text } from '../../components/ui';
import { useBookingGroups } from '../../hooks/bookings';

export function RequestsScreen({ navigation }) {
  const { groups, query } = useBookingGroups('host');
  const hasOnlyBookings =
    groups.length > 0 &&
    groups.every(({ bookings }) => bookings.every(({ state }) => state !== 'requested'));

  const header = hasOnlyBookings && (
    <Text variant="small" tone="muted">
      No new requests. Your bookings are below.
    </Text>
  );
  const empty = (
    <EmptyState
      icon="file-tray-outline"
      title="No requests yet"
      message={`When someone asks to store with you, you have ${REQUEST_HOURS} hours to answer.`}
      action={{ title: 'Go to my spaces', onPress: () => navigation.navigate('MySpaces') }}
    />
  );
  return (
    <TabScreen title="Requests" action={<TestModeBadge />} scroll={false}>
      <BookingList groups={groups} query={query} header={header} empty={empty} />
    </TabScreen>
  );
}
