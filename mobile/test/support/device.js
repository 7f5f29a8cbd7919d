// Stand-ins for a phone's hardware and system dialogs. Import this before any of the app.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { DeviceEventEmitter, Platform } from 'react-native';
import NodeWebSocket from 'ws';

export const mockDevice = { serverUrl: '' };

jest.mock('../../src/device/serverUrl', () => ({
  get SERVER_URL() {
    return mockDevice.serverUrl;
  },
}));
jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(async () => null),
}));
jest.mock('expo-image-manipulator', () => {
  const release = () => {};
  const decoded = (uri) => ({ width: 64, height: 48, saveAsync: async () => ({ uri }), release });
  return {
    SaveFormat: { JPEG: 'jpeg' },
    ImageManipulator: { manipulate: (uri) => ({ renderAsync: async () => decoded(uri), release }) },
  };
});
jest.mock('expo-location', () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: async () => ({ status: 'granted' }),
  getCurrentPositionAsync: async () => ({ coords: { latitude: 52.52, longitude: 13.405 } }),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: () => {} })),
}));

const mockDateDialog = { open: jest.fn() };
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({
  __esModule: true,
  default: { open: (options) => mockDateDialog.open(options) },
}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({}));
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({}),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({}),
);

// Node throws an error that nobody listens for, and a phone doesn't.
globalThis.WebSocket = function PhoneWebSocket(url) {
  return new NodeWebSocket(url).on('error', () => {});
};

// Hermes follows the 2020 edition of Intl, which has no offsets such as 'longOffset'.
const { DateTimeFormat } = Intl;
Intl.DateTimeFormat = function HermesDateTimeFormat(locale, options) {
  if (/Offset|Generic/.test(options?.timeZoneName)) throw new RangeError('Invalid timeZoneName');
  return new DateTimeFormat(locale, options);
};

// React Native's FormData takes a file as { uri, name, type }, and Node's takes its bytes.
globalThis.FormData = class extends FormData {
  append(field, { uri, name, type }) {
    super.append(field, new Blob([new File(uri).bytesSync()], { type }), name);
  }
};

export const isAndroid = Platform.OS === 'android';
export const testOnAndroid = isAndroid ? test : () => {};

let filesPicked = 0;

/** A picker's result for a file in the cache, where pickers leave theirs. */
export function pickedFile(content, asset = { type: 'image' }) {
  filesPicked += 1;
  const file = new File(Paths.cache, `picked-${filesPicked}`);
  file.write(typeof content === 'string' ? content : Uint8Array.from(content));
  return { canceled: false, assets: [{ uri: file.uri, ...asset }] };
}

export const pressAndroidBack = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));

/** Picks a moment in the system's date picker. Resolves to the limits that it was given. */
export async function pickDate(label, picked) {
  const timestamp = picked.getTime();
  mockDateDialog.open.mockResolvedValue({ action: 'dateSetAction', timestamp, utcOffset: 0 });
  const box = await screen.findByRole('button', { name: new RegExp(`^${label}: `) });
  await act(async () => fireEvent.press(box));
  if (isAndroid) return mockDateDialog.open.mock.lastCall[0];

  const picker = screen.UNSAFE_getByType('RNDateTimePicker');
  const limits = picker.props;
  act(() => picker.props.onChange({ nativeEvent: { timestamp, utcOffset: 0 } }));
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  return limits;
}
