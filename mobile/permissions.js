// All that the app may ask of a phone, and why. `npm run test:phone` holds the builds to this.

/** iOS shows these sentences when it asks. */
const IOS_REASONS = {
  NSCameraUsageDescription:
    'Take photos of your items and spaces for check-in, claims and listings.',
  NSPhotoLibraryUsageDescription: 'Choose photos and videos for listings, claims and messages.',
  NSLocationWhenInUseUsageDescription: 'Find storage near you, and place your space on the map.',
  // expo-location links CoreMotion, so the App Store wants this although the app never asks.
  NSMotionUsageDescription: 'The location library can read motion data. This app does not use it.',
};

const ANDROID_REASONS = {
  INTERNET: 'Reach the server.',
  ACCESS_NETWORK_STATE: 'Notice when the phone goes offline.',
  ACCESS_WIFI_STATE: 'Notice when the phone goes offline.',
  ACCESS_COARSE_LOCATION: 'Find storage nearby.',
  ACCESS_FINE_LOCATION: "Place a host's space on the map.",
  CAMERA: 'Photograph items, spaces and damage.',
  WRITE_EXTERNAL_STORAGE: 'The camera needs it before Android 10.',
  POST_NOTIFICATIONS: 'Tell of bookings, claims and messages.',
  VIBRATE: 'Let a notification vibrate.',
};

/** What Expo's template or a library would add, and the app never uses. */
const ANDROID_BLOCKED = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'com.google.android.c2dm.permission.RECEIVE',
];

module.exports = { ANDROID_BLOCKED, ANDROID_REASONS, IOS_REASONS };
