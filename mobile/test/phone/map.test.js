import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

jest.mock('expo-constants', () => ({
  expoConfig: { extra: { mapboxToken: 'pk.test', apiUrl: 'http://127.0.0.1:3000' } },
}));

const mockMapbox = {
  setAccessToken: jest.fn(),
  setTelemetryEnabled: jest.fn(),
  MapView: 'MapView',
  Camera: 'Camera',
  ShapeSource: 'ShapeSource',
  FillLayer: 'FillLayer',
  LineLayer: 'LineLayer',
  MarkerView: 'MarkerView',
};
const mockLoadMapbox = jest.fn(() => mockMapbox);
jest.mock('@rnmapbox/maps', () => mockLoadMapbox());

describe('the map on a phone', () => {
  it("leaves Mapbox's package alone where its native module is absent", () => {
    jest.isolateModules(() => {
      expect(require('../../src/components/map/MapSurface').isMapAvailable).toBe(false);
    });
    expect(mockLoadMapbox).not.toHaveBeenCalled();
  });

  it('frames the centre, places markers and reports a press beyond the date line', async () => {
    NativeModules.RNMBXModule = {};
    const { Pin, PlaceMap } = require('../../src/components/map');
    const centre = { lat: -16.8, lon: 179.99 };
    const [onPress, onMove] = [jest.fn(), jest.fn()];
    render(
      <PlaceMap
        label="Map"
        centre={centre}
        viewKm={5}
        insets={{ top: 0, bottom: 0, side: 0 }}
        markers={[{ id: 'pin', point: centre, content: <Pin /> }]}
        onPress={onPress}
        onMove={onMove}
      />,
    );

    expect(await screen.findByLabelText('Pin')).toBeTruthy();
    expect(mockMapbox.setAccessToken).toHaveBeenCalledWith('pk.test');
    expect(mockMapbox.setTelemetryEnabled).toHaveBeenCalledWith(false);
    const { sw, ne } = screen.root.findByType('Camera').props.bounds;
    expect(ne[1] - sw[1]).toBeCloseTo(0.09, 3);
    expect(screen.root.findByType('MarkerView').props.coordinate).toEqual([179.99, -16.8]);

    fireEvent.press(screen.getByLabelText('Map'), { geometry: { coordinates: [180.5, -16.8] } });
    expect(onPress).toHaveBeenCalledWith({ lat: -16.8, lon: -179.5 });

    for (const isGestureActive of [false, true]) {
      fireEvent(screen.getByLabelText('Map'), 'cameraChanged', { gestures: { isGestureActive } });
      fireEvent(screen.getByLabelText('Map'), 'mapIdle', { properties: { center: [179, -17] } });
    }
    expect(onMove.mock.calls).toEqual([[{ lat: -17, lon: 179 }]]);
  });
});
