import { Linking, View } from 'react-native';
import { Text, Touchable } from '../../../components/ui';
import { showCount } from '../../../utils/format';
import { useStyles } from '../ExploreScreen.styles';
import { nameOfPlace } from '../searchOptions';

/** DB-IP's licence asks for this link wherever its data shows. */
export function NetworkCredit({ place }) {
  const styles = useStyles();
  if (place.source !== 'network') return null;
  return (
    <Touchable
      role="link"
      onPress={() => Linking.openURL('https://db-ip.com')}
      style={styles.credit}
    >
      <Text variant="caption" tone="muted">
        {'A rough location from your network. '}
        <Text variant="caption" tone="accent">
          IP geolocation by DB-IP
        </Text>
      </Text>
    </Touchable>
  );
}

export function ResultsSummary({ query: { items, hasNextPage }, search: { place, radiusKm } }) {
  const count = hasNextPage ? `${items.length}+ spaces` : showCount(items.length, 'space');
  return (
    <View>
      {items.length > 0 && (
        <Text aria-live="polite" variant="label" tone="muted">
          {`${count} within ${radiusKm} km of ${nameOfPlace(place)}`}
        </Text>
      )}
      <NetworkCredit place={place} />
    </View>
  );
}
