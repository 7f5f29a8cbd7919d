import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState, QueryPlaceholder, StaleBanner } from '../../components/data';
import { Screen } from '../../components/layout';
import { Column, IconButton } from '../../components/ui';
import { useMe } from '../../hooks/account/useMe';
import { useListing } from '../../hooks/listings/useListing';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { AboutCards, AreaCard, Headline, InsuranceCard } from './components/FactCards';
import { Gallery } from './components/Gallery';
import { HostCard } from './components/HostCard';
import { ListingFooter } from './components/ListingFooter';
import { useStyles } from './ListingDetailScreen.styles';

export function ListingDetailScreen({ navigation, route }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const me = useMe();
  const query = useListing(route.params.listingId);
  useRefetchOnFocus(query);
  const listing = query.data;

  if (query.error?.status === 404) {
    return (
      <Screen title="Space">
        <EmptyState
          tone="neutral"
          icon="eye-off-outline"
          title="This space is no longer listed"
          message="Its host has paused or removed it."
          action={{ title: 'Go back', onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }
  if (!listing) {
    return (
      <Screen title="Space">
        <QueryPlaceholder query={query} />
      </Screen>
    );
  }

  const isOwn = listing.hostId === me.id;
  return (
    <View style={styles.fill}>
      <Screen header={false} footer={<ListingFooter listing={listing} isOwn={isOwn} />}>
        <Gallery listing={listing} />
        <Column style={styles.body}>
          <StaleBanner query={query} />
          <Headline listing={listing} distance={route.params.distance} />
          <AreaCard listing={listing} />
          <InsuranceCard currency={listing.currency} />
          <HostCard listing={listing} isOwn={isOwn} />
          <AboutCards listing={listing} />
        </Column>
      </Screen>
      <IconButton
        icon="arrow-back"
        label="Back"
        variant="overlay"
        onPress={() => navigation.goBack()}
        style={[styles.back, { top: top + 12 }]}
      />
    </View>
  );
}
