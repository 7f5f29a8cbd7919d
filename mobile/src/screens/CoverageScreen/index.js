import { coverageOf, wasNeverStored } from '@storage/rules';
import { OperatorLinks } from '../../components/account/OperatorLinks';
import { QueryView } from '../../components/data';
import { CoverageStatus } from '../../components/insurance/CoverageCard';
import { CoverageGap } from '../../components/insurance/CoverageGap';
import { explainNoClaim, nameClaimEntry } from '../../components/insurance/coverageWords';
import { BookingDocuments } from '../../components/insurance/Documents';
import { CoverageMeter } from '../../components/insurance/Meters';
import { Screen } from '../../components/layout';
import { Button, Card, Section, Text } from '../../components/ui';
import { useListedBooking } from '../../hooks/bookings';
import { useInventory } from '../../hooks/inventory/useInventory';
import { useNow } from '../../hooks/useNow';
import { useHasClaimDraft } from '../../services/drafts/claimDrafts';
import { BookingClaims } from './components/BookingClaims';
import { CoverageLimit, LimitOverTime } from './components/CoverageLimit';
import { CoverageDates, CoverageScope } from './components/CoverageTerms';

function InventoryGap({ booking }) {
  const { items } = useInventory(booking.id);
  return <CoverageGap booking={booking} items={items} />;
}

function ClaimButton({ booking, now, onPress }) {
  const hasDraft = useHasClaimDraft(booking.id);
  const obstacle = explainNoClaim(booking, now);
  return (
    <Button
      title={nameClaimEntry({ hasDraft, obstacle })}
      disabledReason={!hasDraft && obstacle?.message}
      onPress={onPress}
    />
  );
}

function CoverageDetails({ booking, now }) {
  const coverage = coverageOf(booking, now);
  const hasBegun = Boolean(booking.checkInAt);
  return (
    <>
      <Card>
        <Text variant="overline" tone="muted">
          {booking.listing.title}
        </Text>
        <CoverageStatus booking={booking} now={now} />
        {hasBegun && <CoverageMeter coverage={coverage} currency={booking.currency} />}
      </Card>
      {booking.role === 'tenant' && <InventoryGap booking={booking} />}
      {hasBegun && <BookingClaims bookingId={booking.id} />}
      {!wasNeverStored(booking) && (
        <>
          <CoverageLimit booking={booking} coverage={coverage} />
          {coverage.periods.length > 1 && (
            <LimitOverTime booking={booking} coverage={coverage} now={now} />
          )}
          <CoverageDates booking={booking} coverage={coverage} />
          {booking.role === 'tenant' && !booking.checkOutAt && <CoverageScope />}
        </>
      )}
      {hasBegun && (
        <Section title="Documents">
          <BookingDocuments booking={booking} />
        </Section>
      )}
      <OperatorLinks />
    </>
  );
}

export function CoverageScreen({ route, navigation }) {
  const { bookingId } = route.params;
  const query = useListedBooking(bookingId);
  const now = useNow();
  const footer = query.data?.role === 'tenant' && (
    <ClaimButton
      booking={query.data}
      now={now}
      onPress={() => navigation.navigate('ClaimForm', { bookingId })}
    />
  );

  return (
    <Screen title="Coverage" footer={footer} onRefresh={query.refetch}>
      <QueryView query={query}>
        {(booking) => <CoverageDetails booking={booking} now={now} />}
      </QueryView>
    </Screen>
  );
}
