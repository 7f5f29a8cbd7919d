import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { ChipGroup } from '../../../components/form';
import { Chip, Sheet } from '../../../components/ui';
import { changeSearch, countFilters } from '../../../stores/exploreSearch';
import { useStyles } from '../ExploreScreen.styles';
import { RADIUS_OPTIONS, SORT_LABELS, SORT_OPTIONS } from '../searchOptions';
import { FilterSheet } from './FilterSheet';

export function SearchChips({ search, currency }) {
  const styles = useStyles();
  const [openSheet, setOpenSheet] = useState(null);
  const close = () => setOpenSheet(null);
  const filterCount = countFilters(search);

  function apply(changes) {
    changeSearch(changes);
    close();
  }

  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        <Chip
          icon="options-outline"
          label={filterCount ? `Filters · ${filterCount}` : 'Filters'}
          selected={filterCount > 0}
          onPress={() => setOpenSheet('filters')}
        />
        <Chip
          icon="swap-vertical"
          label={SORT_LABELS[search.sort]}
          aria-label={`Sort: ${SORT_LABELS[search.sort]}`}
          onPress={() => setOpenSheet('sort')}
        />
        <Chip
          icon="locate-outline"
          label={`${search.radiusKm} km`}
          aria-label={`Radius: ${search.radiusKm} km`}
          onPress={() => setOpenSheet('radius')}
        />
      </ScrollView>
      {openSheet === 'filters' && (
        <FilterSheet search={search} currency={currency} onApply={apply} onClose={close} />
      )}
      <Sheet visible={openSheet === 'sort'} title="Sort" onClose={close}>
        <ChipGroup
          hideLabel
          label="Sort by"
          hint="Best value weighs a low price against the distance."
          options={SORT_OPTIONS}
          value={search.sort}
          onChange={(sort) => apply({ sort })}
        />
      </Sheet>
      <Sheet visible={openSheet === 'radius'} title="Search radius" onClose={close}>
        <ChipGroup
          hideLabel
          label="Radius"
          options={RADIUS_OPTIONS}
          value={search.radiusKm}
          onChange={(radiusKm) => apply({ radiusKm })}
        />
      </Sheet>
    </View>
  );
}
