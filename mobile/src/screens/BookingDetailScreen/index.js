import { wasNeverStored } from '@storage/rules';
import { mainActionOf, otherActionsOf } from '../../components/bookings/actionLooks';
import { QueryView } from '../../components/data';
import { CoverageCard } from '../../components/insurance/CoverageCard';
import { Screen } from '../../components/layout';
import { useBooking, useSpentDraftCleanup } from '../../hooks/bookings';
import { AccessCard } from './components/AccessCard';
import { ActionList } from './components/ActionList';
import { CheckPhotos } from './components/CheckPhotos';
import { DetailFooter } from './components/DetailFooter';
import { HistoryCard } from './components/HistoryCard';
import { NextStep } from './components/NextStep';
import { PaymentsCard } from './components/PaymentsCard';
import { PersonCard } from './components/PersonCard';
import { SummaryCard } from './components/SummaryCard';

function BookingDetail({ booking, accessFirst }) {
  useSpentDraftCleanup(booking);
  const isOnTheWay = booking.role === 'tenant' && booking.state === 'accepted';
  const coverage = !wasNeverStored(booking) && <CoverageCard booking={booking} />;
  const access = !accessFirst && <AccessCard booking={booking} />;
  return (
    <>
      <SummaryCard booking={booking} />
      {accessFirst && <AccessCard booking={booking} />}
      <NextStep booking={booking} />
      {booking.role === 'tenant' && coverage}
      {isOnTheWay && access}
      <PersonCard booking={booking} />
      <PaymentsCard booking={booking} />
      {booking.role === 'host' && coverage}
      {!isOnTheWay && access}
      <ActionList booking={booking} actions={otherActionsOf(booking)} />
      <CheckPhotos booking={booking} />
      <HistoryCard booking={booking} />
    </>
  );
}

export function BookingDetailScreen({ route }) {
  const { bookingId, accessFirst } = route.params;
  const query = useBooking(bookingId);
  const action = query.data && mainActionOf(query.data);
  return (
    <Screen
      title="Booking"
      onRefresh={query.refetch}
      footer={action && <DetailFooter booking={query.data} action={action} />}
    >
      <QueryView query={query}>
        {(booking) => <BookingDetail booking={booking} accessFirst={accessFirst} />}
      </QueryView>
    </Screen>
  );
}
