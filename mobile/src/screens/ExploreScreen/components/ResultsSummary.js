import { Linking, View } from 'react-native';
import { StaleBanner } from '../../../components/data';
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

/** Stays above the results for as long as they are the saved ones. */
export function SavedCopyBanner({ query, isSearchWaiting }) {
  const styles = useStyles();
  if (query.data === undefined) return null;
  return (
    <>
      <StaleBanner query={query} style={styles.banner} />
      {isSearchWaiting && (
        <Text aria-live="polite" variant="small" tone="neutral" style={styles.banner}>
          Your new search runs once the server can be reached.
        </Text>
      )}
    </>
  );
}
