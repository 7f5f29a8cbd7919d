import { OPEN_STATES, wasNeverStored } from '@storage/rules';
import { BookingActions } from '../../components/bookings/ActionButtons';
import { mainActionOf } from '../../components/bookings/actions';
import { SpentDrafts } from '../../components/bookings/UnsentDrafts';
import { QueryView } from '../../components/data';
import { CoverageCard } from '../../components/insurance/CoverageCard';
import { BookingDocuments } from '../../components/insurance/Documents';
import { Screen } from '../../components/layout';
import { ContactSupport } from '../../components/support/ContactSupport';
import { MenuCard, Row, Text } from '../../components/ui';
import { useBooking } from '../../hooks/bookings';
import { Access } from './components/Access';
import { ActionList } from './components/ActionList';
import { CheckPhotos } from './components/CheckPhotos';
import { DetailFooter } from './components/DetailFooter';
import { Fold } from './components/Fold';
import { HistoryCard } from './components/HistoryCard';
import { NextStep } from './components/NextStep';
import { PaymentsCard } from './components/PaymentsCard';
import { PersonCard } from './components/PersonCard';
import { SummaryCard } from './components/SummaryCard';

/** What is rarely needed, a row for each. */
function Records({ booking, hasAccess }) {
  const hasChecks = booking.checkEvents.length > 0;
  return (
    <MenuCard>
      {hasAccess && <Access booking={booking} />}
      {hasChecks && <CheckPhotos booking={booking} />}
      <Fold icon="document-text-outline" title="Documents">
        <BookingDocuments booking={booking} />
      </Fold>
    </MenuCard>
  );
}

function BookingDetail({ booking, accessFirst }) {
  const { role, state, reference } = booking;
  const needsWay = accessFirst || (role === 'tenant' && state === 'accepted');
  const coverage = !wasNeverStored(booking) && <CoverageCard booking={booking} />;
  return (
    <>
      <SummaryCard booking={booking} />
      <NextStep booking={booking} />
      <SpentDrafts booking={booking} />
      {needsWay && (
        <MenuCard>
          <Access isWanted booking={booking} />
        </MenuCard>
      )}
      {role === 'tenant' && coverage}
      <PersonCard booking={booking} />
      <ActionList booking={booking} />
      <PaymentsCard booking={booking} />
      {role === 'host' && coverage}
      <Records booking={booking} hasAccess={!needsWay && OPEN_STATES.includes(state)} />
      <HistoryCard booking={booking} />
      <Row wrap spread>
        <Text selectable variant="small" tone="muted">{`Reference ${reference}`}</Text>
        {!booking.nextStep.contactSupport && <ContactSupport reference={reference} />}
      </Row>
    </>
  );
}

export function BookingDetailScreen({ route }) {
  const { bookingId, accessFirst } = route.params;
  const query = useBooking(bookingId);
  const action = query.data && mainActionOf(query.data);
  return (
    <BookingActions key={bookingId} booking={query.data}>
      <Screen
        title="Booking"
        onRefresh={query.refetch}
        footer={action && <DetailFooter booking={query.data} action={action} />}
      >
        <QueryView query={query}>
          {(booking) => <BookingDetail booking={booking} accessFirst={accessFirst} />}
        </QueryView>
      </Screen>
    </BookingActions>
  );
}
