import { EmptyState, PagedList } from '../../components/data';
import { ClaimCard } from '../../components/insurance/ClaimCard';
import { Screen } from '../../components/layout';
import { Button } from '../../components/ui';
import { useActiveRole } from '../../hooks/account/useMe';
import { useBooking } from '../../hooks/bookings';
import { useClaims } from '../../hooks/claims';
import { DraftCards } from './components/DraftCards';

const EMPTY_MESSAGES = {
  tenant: 'If something you store is lost or damaged, file a claim and follow it here.',
  host: 'If a tenant files a claim for one of your spaces, you can follow it here.',
};

export function ClaimsScreen({ route, navigation }) {
  const bookingId = route.params?.bookingId;
  const activeRole = useActiveRole();
  const role = useBooking(bookingId).data?.role ?? activeRole;
  const query = useClaims({ bookingId, role });
  const isTenant = role === 'tenant';
  const footer = isTenant && (
    <Button title="File a claim" onPress={() => navigation.navigate('ClaimForm', { bookingId })} />
  );

  return (
    <Screen title="Claims" scroll={false} footer={footer}>
      <PagedList
        query={query}
        header={isTenant && <DraftCards bookingId={bookingId} />}
        renderItem={({ item }) => <ClaimCard claim={item} />}
        empty={
          <EmptyState
            icon="shield-checkmark-outline"
            title="No claims filed"
            message={EMPTY_MESSAGES[role]}
          />
        }
      />
    </Screen>
  );
}
