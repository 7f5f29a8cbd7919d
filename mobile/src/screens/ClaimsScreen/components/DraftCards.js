import { useNavigation } from '@react-navigation/native';
import { Card, Fill, Icon, IconTile, Row, Text } from '../../../components/ui';
import { useListedBooking } from '../../../hooks/bookings';
import { isDraftStarted, useClaimDrafts } from '../../../services/drafts/claimDrafts';

function DraftCard({ bookingId, draft }) {
  const navigation = useNavigation();
  const booking = useListedBooking(bookingId).data;
  const place = booking ? `${booking.listing.title} · ${booking.reference}` : draft.listingTitle;
  const title = draft.isUnanswered ? 'Sent, with no answer yet' : 'Draft, not filed yet';
  return (
    <Card onPress={() => navigation.navigate('ClaimForm', { bookingId })}>
      <Row gap={12}>
        <IconTile icon="create" tone="neutral" />
        <Fill>
          <Text variant="strong">{title}</Text>
          {Boolean(place) && <Text variant="label">{place}</Text>}
          <Text variant="small" tone="muted" numberOfLines={1}>
            {draft.description.trim() || 'Pick up where you left off'}
          </Text>
        </Fill>
        <Icon name="chevron-forward" size={18} tone="muted" />
      </Row>
    </Card>
  );
}

/** The drafts of one booking, or of all without `bookingId`. */
export function DraftCards({ bookingId }) {
  const drafts = useClaimDrafts(({ claims }) => claims);
  return Object.entries(drafts)
    .filter(([id, draft]) => isDraftStarted(draft) && id === (bookingId ?? id))
    .map(([id, draft]) => <DraftCard key={id} bookingId={id} draft={draft} />);
}
