import { EmptyState, PagedList } from '../../components/data';
import { TabScreen } from '../../components/layout';
import { MenuCard, MenuRow, TestModeBadge } from '../../components/ui';
import { useMe } from '../../hooks/account/useMe';
import { usePayouts } from '../../hooks/account/usePayments';
import { PayoutCard } from './components/PayoutCard';

export function EarningsScreen({ navigation }) {
  const { payoutReady } = useMe();
  const payouts = usePayouts();

  const account = (
    <MenuCard>
      <MenuRow
        icon={payoutReady ? 'checkmark-circle' : 'wallet'}
        tone={payoutReady ? 'success' : 'warning'}
        title="Payout account"
        subtitle={payoutReady ? 'Ready to receive payouts' : 'Set it up to publish a space'}
        onPress={() => navigation.navigate('PayoutAccount')}
      />
    </MenuCard>
  );

  return (
    <TabScreen title="Earnings" action={<TestModeBadge />} scroll={false}>
      <PagedList
        query={payouts}
        header={account}
        renderItem={({ item }) => (
          <PayoutCard
            payout={item}
            onPress={() => navigation.navigate('BookingDetail', { bookingId: item.bookingId })}
          />
        )}
        empty={
          <EmptyState
            icon="wallet-outline"
            title="No payouts yet"
            message="Your first one is sent when you confirm a tenant's check-in."
          />
        }
      />
    </TabScreen>
  );
}
