import { BookingList } from '../../components/bookings/BookingList';
import { UnsentRequests } from '../../components/bookings/UnsentDrafts';
import { EmptyState } from '../../components/data';
import { TabScreen } from '../../components/layout';
import { TestModeBadge } from '../../components/ui';
import { useBookingGroups } from '../../hooks/bookings';

export function BookingsScreen({ navigation }) {
  const { groups, query } = useBookingGroups('tenant');
  const empty = (
    <EmptyState
      icon="calendar-outline"
      title="No bookings yet"
      message="Store your things nearby, and pay only for the area you need."
      action={{ title: 'Find a space', onPress: () => navigation.navigate('Explore') }}
    />
  );
  return (
    <TabScreen title="Bookings" action={<TestModeBadge />} scroll={false}>
      <BookingList groups={groups} query={query} header={<UnsentRequests />} empty={empty} />
    </TabScreen>
  );
}
