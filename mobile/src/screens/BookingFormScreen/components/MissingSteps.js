import { useNavigation } from '@react-navigation/native';
import { Column, MenuCard, MenuRow, Text } from '../../../components/ui';
import { useMe } from '../../../hooks/account/useMe';
import { openTab } from '../../../services/navigationRef';

const ID_STEPS = {
  none: { title: 'Verify your ID', subtitle: 'So the host knows who is coming' },
  pending: { title: 'Your ID is being checked', subtitle: 'You can submit once it has passed' },
  failed: { title: 'Verify your ID again', subtitle: "The last check didn't pass" },
};

/** The blockers that the tenant can clear from here. */
export function MissingSteps({ blockers, overdue }) {
  const navigation = useNavigation();
  const { idStatus } = useMe();
  const lacks = (code) => blockers.some((blocker) => blocker.code === code);
  const tooMany = blockers.find(({ code }) => code === 'too_many_open_requests');
  if (!lacks('id_not_verified') && !lacks('card_required') && !overdue && !tooMany) return null;

  return (
    <Column gap={8}>
      <Text variant="label">Before you submit</Text>
      <MenuCard>
        {lacks('id_not_verified') && (
          <MenuRow
            icon="id-card-outline"
            tone="warning"
            onPress={() => navigation.navigate('Verification')}
            {...ID_STEPS[idStatus]}
          />
        )}
        {lacks('card_required') && (
          <MenuRow
            icon="card-outline"
            tone="warning"
            title="Save a card"
            subtitle="Charged only if the host accepts"
            onPress={() => navigation.navigate('PaymentMethods')}
          />
        )}
        {overdue && (
          <MenuRow
            icon="alert-circle-outline"
            tone="warning"
            title="Pay your overdue rent"
            subtitle={overdue.listing.title}
            onPress={() => navigation.navigate('BookingDetail', { bookingId: overdue.id })}
          />
        )}
        {tooMany && (
          <MenuRow
            icon="hourglass-outline"
            tone="warning"
            title="Too many open requests"
            subtitle={tooMany.message}
            onPress={() => openTab('Bookings')}
          />
        )}
      </MenuCard>
      <Text variant="small" tone="muted">
        Your entries are kept while you do this.
      </Text>
    </Column>
  );
}
