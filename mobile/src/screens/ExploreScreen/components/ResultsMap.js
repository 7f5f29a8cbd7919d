import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { EmptyState, QueryPlaceholder } from '../../../components/data';
import { PRICE_UNIT, showPrice } from '../../../components/listings/labels';
import { CentreDot, Pin, PlaceMap, PricePill } from '../../../components/map';
import { Button, Column, Notice, Text } from '../../../components/ui';
import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';
import { useTabBarClearance } from '../../../hooks/useTabBarClearance';
import { CONTROLS_HEIGHT, useStyles } from '../ExploreScreen.styles';
import { nameOfPlace } from '../searchOptions';
import { ResultPreview } from './ResultCard';
import { NetworkCredit } from './ResultsSummary';

const MIN_VIEW_KM = 0.5;
// Half a price pill, so that the outermost ones aren't cut off.
const SIDE_INSET = 36;

/** Points are snapped to a grid, so neighbours can share one. They share its pill too. */
function groupByPoint(listings) {
  const groups = new Map();
  for (const listing of listings) {
    const key = `${listing.lat} ${listing.lon}`;
    groups.set(key, [...(groups.get(key) ?? []), listing]);
  }
  return groups;
}

export function ResultsMap({ query, search: { place, radiusKm }, onOpen, onSearchAt, onLeave }) {
  const styles = useStyles();
  const clearance = useTabBarClearance();
  const [chosenKey, setChosenKey] = useState(null);
  // Where the user has moved or tapped the map, until they search there.
  const [spot, setSpot] = useState(null);
  useRefetchOnFocus(query);
  if (query.data === undefined) return <QueryPlaceholder query={query} />;

  const groups = groupByPoint(query.items);
  const chosen = groups.get(chosenKey);
  const pills = [...groups].map(([key, [first, ...others]]) => {
    const more = others.length > 0 ? ` +${others.length}` : '';
    const content = (
      <PricePill
        text={showPrice(first) + more}
        label={`${showPrice(first)} ${PRICE_UNIT}, ${first.title}${more}`}
        isChosen={key === chosenKey}
        onPress={() => setChosenKey(key)}
      />
    );
    return { id: key, point: first, isRaised: key === chosenKey, content };
  });
  const centre = {
    id: 'centre',
    point: place,
    content: <CentreDot label={`Centre of the search: ${nameOfPlace(place)}`} />,
  };

  const spotPin = spot ? [{ id: 'spot', point: spot, isRaised: true, content: <Pin /> }] : [];
  const distances = query.items.map(({ distanceKm }) => distanceKm);
  const isEmpty = distances.length === 0;

  function searchHere() {
    setSpot(null);
    onSearchAt(spot);
  }

  return (
    <View style={styles.mapArea}>
      <PlaceMap
        label="Map of spaces"
        centre={place}
        radiusKm={radiusKm}
        viewKm={isEmpty ? radiusKm : Math.max(MIN_VIEW_KM, ...distances)}
        insets={{ top: CONTROLS_HEIGHT, bottom: clearance, side: SIDE_INSET }}
        markers={[centre, ...pills, ...spotPin]}
        onPress={(point) => (chosen ? setChosenKey(null) : setSpot(point))}
        onMove={setSpot}
        style={styles.map}
        fallback={
          <EmptyState
            tone="warning"
            icon="map-outline"
            title="The map can't be shown"
            message="Every space is in the list."
            action={{ title: 'Show the list', onPress: onLeave }}
          />
        }
      />
      <View style={[styles.overMap, { paddingBottom: clearance }]}>
        <Column style={styles.passThrough}>
          {spot ? (
            <Button
              pill
              icon="search"
              title="Search here"
              onPress={searchHere}
              style={styles.more}
            />
          ) : (
            <Text variant="caption" tone="muted" style={styles.mapHint}>
              Move or tap the map to search elsewhere.
            </Text>
          )}
          {isEmpty && !spot && (
            <Notice
              tone="neutral"
              message={`No spaces found within ${radiusKm} km.`}
              action={{ title: 'See what to try', onPress: onLeave }}
            />
          )}
          <NetworkCredit place={place} />
          {query.hasNextPage && (
            <Button
              pill
              variant="secondary"
              title="Show more spaces"
              busy={query.isFetchingNextPage}
              onPress={() => void query.fetchNextPage()}
              style={styles.more}
            />
          )}
        </Column>
        {chosen && (
          <ScrollView style={styles.previews} contentContainerStyle={styles.previewList}>
            {chosen.map((listing) => (
              <ResultPreview
                key={listing.id}
                listing={listing}
                place={place}
                onPress={() => onOpen(listing)}
              />
            ))}
          </ScrollView>
        )}
      </View>
    </View>
  );
}
