import { CHECK_NAMES, showNextStep } from '../../components/bookings/bookingWords';
import { EmptyState, Loading, QueryView } from '../../components/data';
import { Screen } from '../../components/layout';
import { useBooking } from '../../hooks/bookings';
import { HostCheck } from './components/HostCheck';
import { TenantCheck } from './components/TenantCheck';

export function CheckScreen({ route, navigation }) {
  const { bookingId, kind } = route.params;
  const query = useBooking(bookingId);

  if (query.data?.actions.includes(`check-${kind}`)) {
    const Check = query.data.role === 'tenant' ? TenantCheck : HostCheck;
    return <Check booking={query.data} kind={kind} />;
  }
  // The saved copy may be from before the other side's step.
  const isUnconfirmed = query.isFetching && !query.isFetchedAfterMount;
  return (
    <Screen modal title={CHECK_NAMES[kind]}>
      <QueryView query={query}>
        {(booking) =>
          isUnconfirmed ? (
            <Loading />
          ) : (
            <EmptyState
              icon="camera-outline"
              title="No photos are needed from you now"
              message={showNextStep(booking)}
              action={{ title: 'Done', onPress: () => navigation.goBack() }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
