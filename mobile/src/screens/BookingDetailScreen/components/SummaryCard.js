import { awaitsMyAnswer } from '../../../components/bookings/actionLooks';
import { ArrearsBadge, StateBadge } from '../../../components/bookings/BookingBadges';
import { BookingFacts } from '../../../components/bookings/BookingFacts';
import { FreeAreaRow } from '../../../components/bookings/FreeAreaRow';
import { SPACE_TYPE_LOOKS } from '../../../components/listings/labels';
import { Photo } from '../../../components/media';
import { Card, Column, Divider, Row, Text } from '../../../components/ui';
import { styles } from '../BookingDetailScreen.styles';

export function SummaryCard({ booking }) {
  const { title, type, town, photoUrl } = booking.listing;
  const { label, icon } = SPACE_TYPE_LOOKS[type];
  return (
    <Card flush label="Summary">
      <Photo source={photoUrl} icon={icon} style={styles.hero} />
      <Column style={styles.summary}>
        <Column gap={4}>
          <Row wrap spread>
            <Text variant="overline" tone="muted">
              {[label, town].filter(Boolean).join(' · ')}
            </Text>
            <Row wrap>
              <ArrearsBadge booking={booking} />
              <StateBadge state={booking.state} />
            </Row>
          </Row>
          <Text variant="heading">{title}</Text>
        </Column>
        <Divider />
        <BookingFacts booking={booking} />
        {awaitsMyAnswer(booking) && <FreeAreaRow booking={booking} />}
      </Column>
    </Card>
  );
}
