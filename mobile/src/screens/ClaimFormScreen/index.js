import { QueryPlaceholder } from '../../components/data';
import { Screen } from '../../components/layout';
import { useListedBooking } from '../../hooks/bookings';
import { useOnline } from '../../hooks/useOnline';
import { useHasClaimDraft } from '../../services/drafts/claimDrafts';
import { BookingChooser } from './components/BookingChooser';
import { GuidedClaim } from './components/GuidedClaim';
import { KeptDraft } from './components/KeptDraft';
import { FORM_TITLE } from './steps';

const NO_BOOKING = {
  title: "The booking hasn't loaded",
  message: 'You can go on with this claim once it has.',
};

function ClaimForBooking({ bookingId, itemId }) {
  const query = useListedBooking(bookingId);
  const hasDraft = useHasClaimDraft(bookingId);
  const isOnline = useOnline();
  if (query.data) return <GuidedClaim booking={query.data} itemId={itemId} />;
  if (hasDraft && (query.isError || !isOnline)) {
    const action = isOnline && { title: 'Try again', onPress: () => query.refetch() };
    return <KeptDraft bookingId={bookingId} obstacle={{ ...NO_BOOKING, action }} />;
  }
  return (
    <Screen modal title={FORM_TITLE}>
      <QueryPlaceholder query={query} />
    </Screen>
  );
}

export function ClaimFormScreen({ route, navigation }) {
  const { bookingId, itemId } = route.params ?? {};
  if (bookingId) return <ClaimForBooking key={bookingId} bookingId={bookingId} itemId={itemId} />;
  return <BookingChooser onChoose={({ id }) => navigation.setParams({ bookingId: id })} />;
}
