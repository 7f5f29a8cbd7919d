import { usePayoutAccountLook } from '../../components/account/payoutAccountLooks';
import { EmptyState, PagedList } from '../../components/data';
import { TabScreen } from '../../components/layout';
import { MenuCard, MenuRow, TestModeBadge, Text } from '../../components/ui';
import { refetchEarnings, useEarnings, usePayouts } from '../../hooks/account/usePayments';
import { PayoutCard } from './components/PayoutCard';
import { NextPayouts, Totals } from './components/Summary';

export function EarningsScreen({ navigation }) {
  const { icon, tone, summary } = usePayoutAccountLook();
  const payouts = usePayouts();
  const earnings = useEarnings();

  const header = (
    <>
      <MenuCard>
        <MenuRow
          icon={icon}
          tone={tone === 'success' ? tone : 'warning'}
          title="Payout account"
          subtitle={summary}
          onPress={() => navigation.navigate('PayoutAccount')}
        />
      </MenuCard>
      {earnings.data && <Totals totals={earnings.data.totals} />}
      {earnings.data && <NextPayouts payouts={earnings.data.next} />}
      {payouts.items.length > 0 && <Text variant="heading">Payouts</Text>}
    </>
  );

  return (
    <TabScreen title="Earnings" action={<TestModeBadge />} scroll={false}>
      <PagedList
        query={{
          ...payouts,
          isError: payouts.isError || earnings.isError,
          refetch: refetchEarnings,
        }}
        header={header}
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
