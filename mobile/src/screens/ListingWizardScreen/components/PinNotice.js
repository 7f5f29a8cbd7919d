import { distanceKm } from '@storage/rules';
import { showDistance } from '../../../components/listings/labels';
import { OtherPlaces } from '../../../components/listings/PlaceChoice';
import { hasStreetMap } from '../../../components/map';
import { Button, Notice, Row } from '../../../components/ui';
import { choosePlace, isSameSpot, pinAtPlace, placeOf } from '../../../hooks/listings/draftPin';
import { useStyles } from '../ListingWizardScreen.styles';

const WAY_TO_EXACT = hasStreetMap
  ? 'For an exact pin, tap the map, or use your position at the space.'
  : 'For an exact pin, use your position at the space.';
const APPROXIMATE = `Tenants will see that the location is approximate. ${WAY_TO_EXACT}`;

const showPoint = ({ lat, lon }) =>
  `Pin: ${Math.abs(lat).toFixed(4)}° ${lat < 0 ? 'S' : 'N'}, ${Math.abs(lon).toFixed(4)}° ${lon < 0 ? 'W' : 'E'}`;

function wordsFor(status, draft, place) {
  const { pin, isPinApproximate, isPinConfirmed } = draft;
  const gap = place && `It is ${showDistance(distanceKm(pin, place))} from ${place.address}.`;
  if (status === 'elsewhere') {
    const message = `${gap} Move the pin, or correct the address.`;
    return { tone: 'danger', title: "The pin isn't at this address", message };
  }
  if (status === 'unchecked' && !isPinConfirmed) {
    return { title: 'The address has changed', message: 'Find it to check the pin.' };
  }
  if (status === 'unconfirmed') {
    return isSameSpot(pin, place)
      ? { title: `We found only the ${place.precision}: ${place.address}`, message: APPROXIMATE }
      : { title: 'Is the pin still right?', message: gap ?? showPoint(pin) };
  }
  return isPinApproximate
    ? {
        tone: 'info',
        title: 'The pin is approximate',
        message: `${APPROXIMATE}\n${showPoint(pin)}`,
      }
    : {
        tone: status === 'set' ? 'success' : 'info',
        title: 'The pin is set',
        message: showPoint(pin),
      };
}

export function PinNotice({ status, draft, error, change }) {
  const styles = useStyles();
  const place = placeOf(draft);
  const places = place ? draft.lookup.places : [];
  const { tone = error ? 'danger' : 'warning', ...words } = wordsFor(status, draft, place);
  const mayBeBetter = status !== 'set' || draft.isPinApproximate || place?.precision === 'address';
  const offersMove = place && mayBeBetter && !isSameSpot(draft.pin, place);
  const others = mayBeBetter ? places.filter((each) => each !== place) : [];
  const needsConfirming = status === 'unconfirmed';

  return (
    <Notice tone={tone} {...words} {...(needsConfirming && error && { message: error.message })}>
      {(needsConfirming || offersMove || others.length > 0) && (
        <Row wrap style={styles.pinActions}>
          {needsConfirming && (
            <Button
              pill
              variant="secondary"
              title="Confirm pin"
              onPress={() => change({ isPinConfirmed: true })}
            />
          )}
          {offersMove && (
            <Button
              pill
              variant="secondary"
              title={`Move pin to the ${place.precision}`}
              onPress={() => change({ ...pinAtPlace(place), isPinConfirmed: true })}
            />
          )}
          <OtherPlaces
            places={others}
            onChoose={(chosen) => change(choosePlace(draft, places, places.indexOf(chosen)))}
          />
        </Row>
      )}
    </Notice>
  );
}
