import { useState } from 'react';
import { View } from 'react-native';
import { PagedList } from '../../components/data';
import { TabScreen } from '../../components/layout';
import { isMapAvailable } from '../../components/map';
import { Chip } from '../../components/ui';
import { useListingSearch } from '../../hooks/listings/useListingSearch';
import { useSearchPlace } from '../../hooks/listings/useSearchPlace';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { NoPlace, NoResults } from './components/EmptyExplore';
import { ResultCard } from './components/ResultCard';
import { ResultsMap } from './components/ResultsMap';
import { ResultsSummary } from './components/ResultsSummary';
import { SearchChips } from './components/SearchChips';
import { SearchPill } from './components/SearchPill';
import { useStyles } from './ExploreScreen.styles';

export function ExploreScreen({ navigation }) {
  const styles = useStyles();
  const finder = useSearchPlace();
  const { search, shown, query, currency } = useListingSearch();
  const [prefersMap, setPrefersMap] = useState(false);

  const open = ({ id, distanceKm }) =>
    navigation.navigate('ListingDetail', { listingId: id, distanceKm });
  const hasPlace = Boolean(shown.place);
  // The list explains an empty result, and offers the ways out of it.
  const isEmpty = query.data !== undefined && query.items.length === 0;
  const offersMap = isMapAvailable && hasPlace && !isEmpty;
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
        <SearchPill place={search.place} finder={finder} />
        {hasPlace && <SearchChips search={search} currency={currency} />}
      </View>
      {!hasPlace && <NoPlace finder={finder} />}
      {showsMap && (
        <ResultsMap
          query={query}
          search={shown}
          onOpen={open}
          onLeave={() => setPrefersMap(false)}
        />
      )}
      {hasPlace && !showsMap && (
        <PagedList
          key={JSON.stringify(shown)}
          query={query}
          header={<ResultsSummary query={query} search={shown} />}
          renderItem={({ item }) => <ResultCard listing={item} onPress={() => open(item)} />}
          empty={<NoResults search={shown} hasSpacesInRange={Boolean(currency)} finder={finder} />}
        />
      )}
    </TabScreen>
  );
}
