import Constants from 'expo-constants';

export const MAPBOX_TOKEN = Constants.expoConfig.extra.mapboxToken;

export const mapboxStyleOf = ({ isDark }) => (isDark ? 'mapbox/dark-v11' : 'mapbox/light-v11');

export const RING_LOOK = { fillOpacity: 0.05, lineOpacity: 0.45, lineWidth: 1 };
