import { useMemo } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../theme';
import { ErrorBoundary } from '../layout/ErrorBoundary';
import { showDistance } from '../listings/labels';
import { Text } from '../ui';
import { offsetPoint } from './geometry';
import { MAPBOX_TOKEN } from './mapbox';
import { isMapAvailable, MapSurface } from './MapSurface';

const GUIDE_RINGS_KM = [0.5, 1, 2, 5, 10, 25];

export const hasStreetMap = isMapAvailable && Boolean(MAPBOX_TOKEN);

/** With no streets to go by, labelled rings show how far things are from the centre. */
function ringsFor(radiusKm, viewKm) {
  const inView = GUIDE_RINGS_KM.filter((km) => km >= viewKm / 5 && km <= viewKm * 2);
  const guides = MAPBOX_TOKEN ? [] : inView;
  return radiusKm ? [...guides.filter((km) => km < radiusKm), radiusKm] : guides;
}

/**
 * Shows `viewKm` around `centre`, clear of `insets` ({ top, bottom, side }), with a ring at
 * `radiusKm`. A marker is `{ id, point, content, isRaised }`. `onPress` gets the point pressed,
 * and the optional `onMove` the new centre once the user has moved the map.
 */
export function PlaceMap({ radiusKm, markers, fallback, style, ...surface }) {
  const styles = useStyles();
  const { centre, viewKm, insets } = surface;
  const ringsKm = useMemo(() => ringsFor(radiusKm, viewKm), [radiusKm, viewKm]);
  if (!isMapAvailable) return fallback;

  const ringLabels = ringsKm.map((km) => ({
    id: `ring ${km}`,
    point: offsetPoint(centre, km, 0),
    content: (
      <View aria-hidden style={styles.ringLabel}>
        <Text variant="caption" tone="muted">
          {showDistance(km)}
        </Text>
      </View>
    ),
  }));

  // A browser may lack WebGL, or be offline before the map's script has loaded.
  return (
    <ErrorBoundary fallback={fallback}>
      <View style={[styles.ground, style]}>
        <MapSurface {...surface} ringsKm={ringsKm} markers={[...ringLabels, ...markers]} />
        {!MAPBOX_TOKEN && (
          <View style={[styles.note, { bottom: insets.bottom }]}>
            <Text variant="caption" tone="muted" style={styles.ringLabel}>
              No street map here. Rings show the distance.
            </Text>
          </View>
        )}
      </View>
    </ErrorBoundary>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  ground: { overflow: 'hidden', backgroundColor: colors.page },
  note: { position: 'absolute', alignSelf: 'center', pointerEvents: 'none' },
  ringLabel: { paddingHorizontal: 6, borderRadius: 8, backgroundColor: colors.page },
}));
