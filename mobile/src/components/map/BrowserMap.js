import maplibre from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import { useEffect, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import { useTheme } from '../../theme';
import { Row, Text } from '../ui';
import { cornersAround, fromPosition, ringsShape } from './geometry';
import { MAPBOX_TOKEN, mapboxStyleOf, RING_LOOK } from './mapbox';

const CREDITS = {
  Mapbox: 'https://www.mapbox.com/about/maps',
  OpenStreetMap: 'https://www.openstreetmap.org/copyright',
};

function streetsSource(theme) {
  const tiles = `https://api.mapbox.com/styles/v1/${mapboxStyleOf(theme)}/tiles/512/{z}/{x}/{y}@2x`;
  return { type: 'raster', tiles: [`${tiles}?access_token=${MAPBOX_TOKEN}`] };
}

/** Without a token there are no streets, and nothing is fetched. */
function styleOf(theme, rings) {
  const { accent } = theme.colors;
  const { fillOpacity, lineOpacity, lineWidth } = RING_LOOK;
  const ringLayer = (type, paint) => ({ id: type, type, source: 'rings', paint });
  return {
    version: 8,
    sources: {
      rings: { type: 'geojson', data: rings },
      ...(MAPBOX_TOKEN && { streets: streetsSource(theme) }),
    },
    layers: [
      ...(MAPBOX_TOKEN ? [{ id: 'streets', type: 'raster', source: 'streets' }] : []),
      ringLayer('fill', { 'fill-color': accent, 'fill-opacity': fillOpacity }),
      ringLayer('line', {
        'line-color': accent,
        'line-opacity': lineOpacity,
        'line-width': lineWidth,
      }),
    ],
  };
}

// The library's own credit sits in a corner, where the tab bar would cover it.
function Credits({ bottom }) {
  return (
    <Row style={{ position: 'absolute', right: 12, bottom: bottom - 16 }}>
      {Object.entries(CREDITS).map(([name, href]) => (
        <Text
          key={name}
          href={href}
          hrefAttrs={{ target: '_blank' }}
          variant="caption"
        >{`© ${name}`}</Text>
      ))}
    </Row>
  );
}

function BrowserMarker({ map, point: { lat, lon }, isRaised, content }) {
  const [element] = useState(() => document.createElement('div'));

  useEffect(() => {
    const marker = new maplibre.Marker({ element }).setLngLat([lon, lat]).addTo(map);
    // The library makes every marker a button, but ours bring their own roles and names.
    element.removeAttribute('role');
    element.removeAttribute('aria-label');
    return () => marker.remove();
  }, [map, element, lat, lon]);

  useEffect(() => {
    Object.assign(element.style, { zIndex: isRaised ? 1 : 0, pointerEvents: 'none' });
  }, [element, isRaised]);

  return createPortal(content, element);
}

export function BrowserMap({ label, centre, viewKm, ringsKm, markers, insets, onPress, onMove }) {
  const theme = useTheme();
  const container = useRef();
  const [map, setMap] = useState(null);
  const { lat, lon } = centre;
  const { top, bottom, side } = insets;

  useEffect(() => {
    const created = new maplibre.Map({
      container: container.current,
      attributionControl: false,
      dragRotate: false,
      touchPitch: false,
      locale: { 'Map.Title': label },
    });
    created.touchZoomRotate.disableRotation();
    setMap(created);
    return () => created.remove();
  }, [label]);

  useEffect(() => {
    map?.setStyle(styleOf(theme, ringsShape({ lat, lon }, ringsKm)), { diff: false });
  }, [map, theme, lat, lon, ringsKm]);

  useEffect(() => {
    const padding = { top, bottom, left: side, right: side };
    map?.fitBounds(cornersAround({ lat, lon }, viewKm), { padding, animate: false });
  }, [map, lat, lon, viewKm, top, bottom, side]);

  useEffect(() => {
    const clicks = map?.on('click', ({ lngLat, originalEvent }) => {
      if (originalEvent.target === map.getCanvas()) onPress(fromPosition(lngLat.toArray()));
    });
    return () => clicks?.unsubscribe();
  }, [map, onPress]);

  useEffect(() => {
    const moves = map?.on('moveend', ({ originalEvent }) => {
      if (originalEvent) onMove?.(fromPosition(map.getCenter().toArray()));
    });
    return () => moves?.unsubscribe();
  }, [map, onMove]);

  return (
    <>
      <div ref={container} style={{ position: 'absolute', inset: 0 }} />
      {Boolean(MAPBOX_TOKEN) && <Credits bottom={bottom} />}
      {map && markers.map(({ id, ...marker }) => <BrowserMarker key={id} map={map} {...marker} />)}
    </>
  );
}
