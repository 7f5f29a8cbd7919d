import { useState } from 'react';
import { View } from 'react-native';
import { PagedList } from '../../components/data';
import { TabScreen } from '../../components/layout';
import { isMapAvailable } from '../../components/map';
import { Chip, Column } from '../../components/ui';
import { useListingSearch } from '../../hooks/listings/useListingSearch';
import { useSearchPlace } from '../../hooks/listings/useSearchPlace';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { NoPlace, NoResults } from './components/EmptyExplore';
import { PlaceHelp } from './components/PlaceHelp';
import { ResultCard } from './components/ResultCard';
import { ResultsMap } from './components/ResultsMap';
import { ResultsSummary, SavedCopyBanner } from './components/ResultsSummary';
import { SearchChips } from './components/SearchChips';
import { SearchPill } from './components/SearchPill';
import { useStyles } from './ExploreScreen.styles';
import { showHowFar } from './searchOptions';

export function ExploreScreen({ navigation }) {
  const styles = useStyles();
  const finder = useSearchPlace();
  const { shown, isSearchWaiting, query, currency } = useListingSearch();
  const [prefersMap, setPrefersMap] = useState(false);

  const open = (listing) =>
    navigation.navigate('ListingDetail', {
      listingId: listing.id,
      distance: showHowFar(listing, shown.place),
    });
  const hasPlace = Boolean(shown.place);
  const offersMap = isMapAvailable && hasPlace;
  const showsMap = offersMap && prefersMap;
  useAndroidBack(showsMap && (() => setPrefersMap(false)));

  const viewSwitch = offersMap && (
    <Chip
      icon={showsMap ? 'list' : 'map-outline'}
      label={showsMap ? 'List' : 'Map'}
      onPress={() => setPrefersMap(!showsMap)}
    />
  );

  return (
    <TabScreen title="Explore" action={viewSwitch} scroll={false}>
      <View style={styles.controls}>
        <SearchPill place={shown.place} finder={finder} />
        {hasPlace && <SearchChips search={shown} currency={currency} />}
        <SavedCopyBanner query={query} isSearchWaiting={isSearchWaiting} />
      </View>
      {!hasPlace && <NoPlace finder={finder} />}
      {showsMap && (
        <ResultsMap
          query={query}
          search={shown}
          onOpen={open}
          onSearchAt={finder.goToPoint}
          onLeave={() => setPrefersMap(false)}
        />
      )}
      {hasPlace && !showsMap && (
        <PagedList
          key={JSON.stringify(shown)}
          query={query}
          hasBanner={false}
          header={
            <Column gap={8}>
              <PlaceHelp search={shown} finder={finder} onOpenMap={() => setPrefersMap(true)} />
              <ResultsSummary query={query} search={shown} />
            </Column>
          }
          renderItem={({ item }) => (
            <ResultCard listing={item} place={shown.place} onPress={() => open(item)} />
          )}
          empty={<NoResults search={shown} hasSpacesInRange={Boolean(currency)} finder={finder} />}
        />
      )}
    </TabScreen>
  );
}
