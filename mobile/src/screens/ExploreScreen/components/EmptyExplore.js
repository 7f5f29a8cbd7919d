import { ScrollView } from 'react-native';
import { EmptyState } from '../../../components/data';
import { Button, Chip, Column, Row, Text } from '../../../components/ui';
import { useConfig } from '../../../hooks/account/useConfig';
import { useTabBarClearance } from '../../../hooks/useTabBarClearance';
import { changeSearch, countFilters, NO_FILTERS } from '../../../stores/exploreSearch';
import { useStyles } from '../ExploreScreen.styles';
import { nameOfPlace, RADII_KM } from '../searchOptions';

function DemoCities({ finder }) {
  const styles = useStyles();
  const { demo } = useConfig();
  if (!demo) return null;
  return (
    <Column style={styles.cities}>
      <Text variant="overline" tone="muted">
        Or see the demo spaces in
      </Text>
      <Row wrap style={styles.centred}>
        {demo.cities.map((city) => (
          <Chip
            key={city.name}
            label={city.name}
            icon="location-outline"
            onPress={() => finder.goToCity(city)}
          />
        ))}
      </Row>
    </Column>
  );
}

export function NoPlace({ finder }) {
  const styles = useStyles();
  const paddingBottom = useTabBarClearance();
  const message = finder.isLocating
    ? 'Looking for your location. You can also type an address or a town above.'
    : "We don't have your location. Type an address or a town above.";
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.page, { paddingBottom }]}
    >
      <EmptyState icon="location-outline" title="Where do you need storage?" message={message}>
        <DemoCities finder={finder} />
      </EmptyState>
    </ScrollView>
  );
}

export function NoResults({ search, hasSpacesInRange, finder }) {
  const widerKm = RADII_KM.find((km) => km > search.radiusKm);
  const isFilteredOut = hasSpacesInRange && countFilters(search) > 0;
  const range = `within ${search.radiusKm} km of ${nameOfPlace(search.place)}`;
  const widen = widerKm && {
    title: `Widen radius to ${widerKm} km`,
    onPress: () => changeSearch({ radiusKm: widerKm }),
  };

  if (isFilteredOut) {
    return (
      <EmptyState
        icon="options-outline"
        title="No spaces match"
        message={`Nothing ${range} fits your filters.`}
        action={widen}
      >
        <Button
          title="Clear filters"
          variant={widen ? 'ghost' : 'primary'}
          onPress={() => changeSearch(NO_FILTERS)}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="search-outline"
      title="No spaces nearby"
      message={`Nothing is listed ${range}.${widen ? '' : ' Try another address.'}`}
      action={widen}
    >
      <DemoCities finder={finder} />
    </EmptyState>
  );
}
