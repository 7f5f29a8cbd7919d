import { useNavigation } from '@react-navigation/native';
import { nameOf, otherRole } from '../../../components/bookings/bookingWords';
import { PersonSummary } from '../../../components/bookings/PersonSummary';
import { Button, Card, Fill, Row, Text } from '../../../components/ui';

export function PersonCard({ booking }) {
  const navigation = useNavigation();
  const role = otherRole(booking);
  const { listingId, tenantId } = booking;
  const thread = role === 'tenant' ? { listingId, tenantId } : { listingId };

  if (booking[role].isDeleted) {
    return (
      <Card label={`Your ${role}`}>
        <Text variant="small" tone="muted">{`Your ${role} has deleted their account.`}</Text>
      </Card>
    );
  }
  return (
    <Card label={`Your ${role}`}>
      <PersonSummary booking={booking} />
      <Row>
        <Fill>
          <Button
            pill
            variant="secondary"
            icon="chatbubble-outline"
            title="Message"
            onPress={() => navigation.navigate('Conversation', thread)}
          />
        </Fill>
        <Fill>
          <Button
            pill
            variant="secondary"
            icon="star-outline"
            title="Ratings"
            label={`Ratings of ${nameOf(booking, role)}`}
            onPress={() => navigation.navigate('Ratings', { userId: booking[role].id })}
          />
        </Fill>
      </Row>
    </Card>
  );
}
