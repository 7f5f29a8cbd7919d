const { withEntitlementsPlist } = require('expo/config-plugins');
const { ANDROID_BLOCKED, IOS_REASONS } = require('./permissions');

const APP_ID = process.env.APP_ID || 'com.example.storagemarketplace';
const ACCENT_COLOR = '#4f46e5';
const PAGE_COLOR = '#0a0a0a';
const MARK = './assets/mark.png';

// Push is local, and a free Apple account can't install an app that is entitled to remote push.
const withoutRemotePush = (config) =>
  withEntitlementsPlist(config, (project) => {
    delete project.modResults['aps-environment'];
    return project;
  });

module.exports = {
  name: 'Storage Marketplace',
  slug: 'storage-marketplace',
  scheme: 'storagemarketplace',
  version: require('./package.json').version,
  icon: './assets/icon.png',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: PAGE_COLOR,
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: MARK, monochromeImage: MARK, backgroundColor: ACCENT_COLOR },
    blockedPermissions: ANDROID_BLOCKED,
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    // The first plugin has the last word.
    withoutRemotePush,
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-font',
    'expo-image',
    ['expo-localization', { supportsRTL: false }],
    'expo-video',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    '@rnmapbox/maps',
    ['expo-notifications', { icon: './assets/notification.png', color: ACCENT_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { backgroundColor: PAGE_COLOR, image: MARK, imageWidth: 200 }],
    [
      'expo-image-picker',
      {
        cameraPermission: IOS_REASONS.NSCameraUsageDescription,
        photosPermission: IOS_REASONS.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: IOS_REASONS.NSLocationWhenInUseUsageDescription,
        motionUsagePermission: IOS_REASONS.NSMotionUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
  ],
  extra: {
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
    mapboxToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
  },
};
