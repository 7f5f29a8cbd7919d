import Constants from 'expo-constants';

const DEFAULT_PORT = 3000;

// While developing, the server runs on the computer that serves the bundle.
const { extra, hostUri = 'localhost' } = Constants.expoConfig ?? {};

export const SERVER_URL = (
  extra?.apiUrl || `http://${hostUri.split(':')[0]}:${DEFAULT_PORT}`
).replace(/\/$/, '');
