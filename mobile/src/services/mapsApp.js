import { Linking, Platform } from 'react-native';

const linkTo = Platform.select({
  ios: (point, address) => `maps://?${point ? `ll=${point}&` : ''}q=${address}`,
  android: (point, address) => `geo:0,0?q=${point || address}`,
});

/** A browser has no maps app of its own. */
export const hasMapsApp = Boolean(linkTo);

/** A pin that is only a town's centre would lead to the wrong door, so the address is searched. */
export const openInMaps = ({ lat, lon, address, isPinApproximate }) =>
  Linking.openURL(linkTo(!isPinApproximate && `${lat},${lon}`, encodeURIComponent(address))).catch(
    (cause) => {
      throw new Error('This phone has no maps app.', { cause });
    },
  );
