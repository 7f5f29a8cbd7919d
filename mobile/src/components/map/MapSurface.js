import { useEffect, useMemo, useRef } from 'react';
import { NativeModules, StyleSheet } from 'react-native';
import { useTheme } from '../../theme';
import { cornersAround, fromPosition, ringsShape, toPosition } from './geometry';
import { MAPBOX_TOKEN, mapboxStyleOf, RING_LOOK } from './mapbox';

/** Expo Go lacks the native module, and Mapbox's SDK doesn't start without a token. */
export const isMapAvailable = Boolean(NativeModules.RNMBXModule && MAPBOX_TOKEN);

// Importing the package throws where its native module is absent.
const Mapbox = isMapAvailable ? require('@rnmapbox/maps') : null;
Mapbox?.setAccessToken(MAPBOX_TOKEN);

export function MapSurface({ label, centre, viewKm, ringsKm, markers, insets, onPress, onMove }) {
  const theme = useTheme();
  const { accent } = theme.colors;
  const { fillOpacity, ...line } = RING_LOOK;
  const { lat, lon } = centre;
  const { top, bottom, side } = insets;

  useEffect(() => {
    Mapbox.setTelemetryEnabled(false);
  }, []);

  // A new object would send the camera back while the user is looking around.
  const camera = useMemo(() => {
    const [sw, ne] = cornersAround({ lat, lon }, viewKm);
    return {
      bounds: { sw, ne },
      padding: { paddingTop: top, paddingBottom: bottom, paddingLeft: side, paddingRight: side },
    };
  }, [lat, lon, viewKm, top, bottom, side]);

  // The map also comes to rest after we have moved it ourselves.
  const isMovedByUser = useRef(false);
  function reportMove({ properties }) {
    if (isMovedByUser.current) onMove?.(fromPosition(properties.center));
    isMovedByUser.current = false;
  }

  return (
    <Mapbox.MapView
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      styleURL={`mapbox://styles/${mapboxStyleOf(theme)}`}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      requestDisallowInterceptTouchEvent
      logoPosition={{ bottom, left: side }}
      attributionPosition={{ bottom, right: side }}
      onPress={({ geometry }) => onPress(fromPosition(geometry.coordinates))}
      onCameraChanged={({ gestures }) => (isMovedByUser.current ||= gestures.isGestureActive)}
      onMapIdle={reportMove}
    >
      <Mapbox.Camera defaultSettings={camera} {...camera} animationDuration={0} />
      <Mapbox.ShapeSource id="rings" shape={ringsShape(centre, ringsKm)}>
        <Mapbox.FillLayer id="ringAreas" style={{ fillColor: accent, fillOpacity }} />
        <Mapbox.LineLayer id="ringLines" style={{ lineColor: accent, ...line }} />
      </Mapbox.ShapeSource>
      {markers.map(({ id, point, isRaised, content }) => (
        <Mapbox.MarkerView
          key={id}
          allowOverlap
          isSelected={isRaised}
          coordinate={toPosition(point)}
        >
          {content}
        </Mapbox.MarkerView>
      ))}
    </Mapbox.MapView>
  );
}
