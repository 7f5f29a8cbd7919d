const { getDefaultConfig } = require('expo/metro-config');
const { android, extra } = require('./app.config');

const config = getDefaultConfig(__dirname);

// The web build inlines these settings, and Metro's cache would keep their old values.
config.cacheVersion += Object.values(extra).join('');

function assertFitForRelease() {
  const faults = [
    android.package.startsWith('com.example.') && 'APP_ID must be your own app id',
    !/^https:\/\//i.test(extra.apiUrl) && 'EXPO_PUBLIC_API_URL must start with https://',
  ].filter(Boolean);
  if (faults.length > 0) throw new Error(`For a release build, ${faults.join(', and ')}.`);
}

// This is where Metro says what it bundles, also when Xcode or Gradle has started it.
const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = (entries, options, ...rest) => {
  if (!options.dev && options.platform !== 'web') assertFitForRelease();
  return getTransformOptions(entries, options, ...rest);
};

module.exports = config;
