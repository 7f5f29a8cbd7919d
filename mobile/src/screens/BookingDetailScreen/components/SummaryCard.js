import { awaitsMyAnswer } from '../../../components/bookings/actions';
import { ArrearsBadge, StateBadge } from '../../../components/bookings/BookingBadges';
import { BookingFacts, ContentsFact, FreeAreaRow } from '../../../components/bookings/BookingFacts';
import { SPACE_TYPE_LOOKS } from '../../../components/listings/labels';
import { Photo } from '../../../components/media';
import { Card, Divider, Fill, Row, Text } from '../../../components/ui';
import { styles } from '../BookingDetailScreen.styles';

export function SummaryCard({ booking }) {
  const { title, type, town, photoUrl } = booking.listing;
  const { label, icon } = SPACE_TYPE_LOOKS[type];
  return (
    <Card label="Summary">
      <Row gap={12} align="flex-start">
        <Photo thumbnail source={photoUrl} icon={icon} style={styles.photo} />
        <Fill gap={4}>
          <Text variant="strong" role="heading" aria-level={2}>
            {title}
          </Text>
          <Text variant="small" tone="muted">
            {[label, town].filter(Boolean).join(' · ')}
          </Text>
          <Row wrap gap={4}>
            <StateBadge state={booking.state} />
            <ArrearsBadge booking={booking} />
          </Row>
        </Fill>
      </Row>
      <Divider />
      <BookingFacts booking={booking} />
      {!booking.checkInAt && <ContentsFact booking={booking} />}
      {awaitsMyAnswer(booking) && <FreeAreaRow booking={booking} />}
    </Card>
  );
}
