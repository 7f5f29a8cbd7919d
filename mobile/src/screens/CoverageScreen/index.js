import { coverageOf, wasNeverStored } from '@storage/rules';
import { QueryView } from '../../components/data';
import { CoverageMeter } from '../../components/insurance/CoverageMeter';
import { CoverageStatus } from '../../components/insurance/CoverageStatus';
import { explainNoClaim } from '../../components/insurance/coverageWords';
import { Screen } from '../../components/layout';
import { Button, Card, Text } from '../../components/ui';
import { useListedBooking } from '../../hooks/bookings';
import { useNow } from '../../hooks/useNow';
import { useHasClaimDraft } from '../../services/drafts/claimDrafts';
import { BookingClaims } from './components/BookingClaims';
import { CoverageDates } from './components/CoverageDates';
import { CoverageLimit } from './components/CoverageLimit';
import { InventoryGap } from './components/InventoryGap';

function ClaimButton({ booking, now, onPress }) {
  const hasDraft = useHasClaimDraft(booking.id);
  return (
    <Button
      title={hasDraft ? 'Continue claim' : 'File a claim'}
      disabledReason={!hasDraft && explainNoClaim(booking, now)?.message}
      onPress={onPress}
    />
  );
}

function CoverageDetails({ booking, now }) {
  const coverage = coverageOf(booking, now);
  const hasBegun = Boolean(booking.checkInAt);
  const wasNeverInsured = wasNeverStored(booking);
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
      {!wasNeverInsured && <CoverageLimit booking={booking} coverage={coverage} />}
      {!wasNeverInsured && <CoverageDates booking={booking} coverage={coverage} />}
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
