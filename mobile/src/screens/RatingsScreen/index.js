import { EmptyState, PagedList } from '../../components/data';
import { Screen } from '../../components/layout';
import { Avatar, Card, Fill, Row, Stars, Text } from '../../components/ui';
import { useRatings } from '../../hooks/account/useRatings';
import { showDay } from '../../utils/format';

function RatingCard({ rating: { from, stars, comment, createdAt } }) {
  return (
    <Card>
      <Row gap={12}>
        <Avatar user={from} size={40} />
        <Fill gap={4}>
          <Text variant="strong">{from.displayName}</Text>
          <Row wrap>
            <Stars value={stars} />
            <Text variant="caption" tone="muted">
              {showDay(createdAt)}
            </Text>
          </Row>
        </Fill>
      </Row>
      {Boolean(comment) && <Text tone="neutral">{comment}</Text>}
    </Card>
  );
}

export function RatingsScreen({ route }) {
  const ratings = useRatings(route.params.userId);
  return (
    <Screen title="Ratings" scroll={false}>
      <PagedList
        query={ratings}
        renderItem={({ item }) => <RatingCard rating={item} />}
        gone={{ title: 'This account was deleted', message: 'Its ratings went with it.' }}
        empty={
          <EmptyState
            icon="star-outline"
            title="No ratings yet"
            message="Hosts and tenants rate each other after check-out."
          />
        }
      />
    </Screen>
  );
}
