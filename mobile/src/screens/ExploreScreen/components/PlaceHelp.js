import { MAX_RADIUS_KM } from '@storage/rules';
import { OtherPlaces, PlaceChoice } from '../../../components/listings/PlaceChoice';
import { isMapAvailable } from '../../../components/map';
import { Chip, Column, Row, Text } from '../../../components/ui';
import { changeSearch } from '../../../stores/exploreSearch';
import { RADII_KM } from '../searchOptions';

/** Says when a typed address was only roughly found, and offers the ways to get nearer. */
export function PlaceHelp({ search: { place, radiusKm }, finder, onOpenMap }) {
  const { name, precision, alternatives = [], districts = [] } = place;
  const isTownOnly = precision === 'town';
  if (!isTownOnly && alternatives.length + districts.length === 0) return null;
  const wholeTownKm = RADII_KM.find((km) => km >= place.radiusKm) ?? MAX_RADIUS_KM;

  function swapFor(chosen) {
    const others = alternatives.filter((each) => each !== chosen);
    finder.goTo({ ...chosen, alternatives: [{ ...place, alternatives: [] }, ...others] });
  }

  return (
    <Column gap={8}>
      {isTownOnly && (
        <Text variant="small" tone="neutral">
          We found only the town, so distances are from its centre.
        </Text>
      )}
      <Row wrap>
        {isTownOnly && radiusKm < Math.min(place.radiusKm, MAX_RADIUS_KM) && (
          <Chip
            icon="expand-outline"
            label={`All of ${name}`}
            onPress={() => changeSearch({ radiusKm: wholeTownKm })}
          />
        )}
        <PlaceChoice
          label="Districts"
          title="Search around a district"
          icon="business-outline"
          places={districts}
          nameOf={(district) => district.name}
          onChoose={(district) => finder.goTo({ ...district, districts })}
        />
        {isTownOnly && isMapAvailable && (
          <Chip icon="location-outline" label="Pick on map" onPress={onOpenMap} />
        )}
        <OtherPlaces places={alternatives} onChoose={swapFor} />
      </Row>
    </Column>
  );
}
