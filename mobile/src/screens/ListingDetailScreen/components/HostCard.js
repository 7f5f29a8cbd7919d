import { useNavigation } from '@react-navigation/native';
import {
  Avatar,
  Button,
  Card,
  Fill,
  Icon,
  RatingSummary,
  Row,
  Text,
  Touchable,
  VerifiedBadge,
} from '../../../components/ui';
import { useStyles } from '../ListingDetailScreen.styles';

export function HostCard({ listing: { id, host }, isOwn }) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Card label="Host">
      <Touchable
        accessibilityHint="Shows the host's ratings"
        onPress={() => navigation.navigate('Ratings', { userId: host.id })}
        style={styles.hostLink}
      >
        <Avatar user={host} />
        <Fill gap={4}>
          <Text variant="strong">{`Hosted by ${host.displayName}`}</Text>
          <Row wrap>
            <RatingSummary average={host.ratingAvg} count={host.ratingCount} />
            <VerifiedBadge user={host} />
          </Row>
        </Fill>
        <Icon name="chevron-forward" size={18} tone="muted" />
      </Touchable>
      {!isOwn && (
        <Button
          pill
          variant="secondary"
          icon="chatbubble-outline"
          title="Message"
          onPress={() => navigation.navigate('Conversation', { listingId: id })}
        />
      )}
    </Card>
  );
}
