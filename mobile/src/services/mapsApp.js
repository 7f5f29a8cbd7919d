import { Linking, Platform } from 'react-native';

const linkTo = Platform.select({
  ios: (point, label) => `maps://?ll=${point}&q=${label}`,
  android: (point) => `geo:0,0?q=${point}`,
});

/** A browser has no maps app of its own. */
export const hasMapsApp = Boolean(linkTo);

export const openInMaps = ({ lat, lon, address }) =>
  Linking.openURL(linkTo(`${lat},${lon}`, encodeURIComponent(address))).catch((cause) => {
    throw new Error('This phone has no maps app.', { cause });
  });
