const { getDefaultConfig } = require('expo/metro-config');
const { extra } = require('./app.config');

const config = getDefaultConfig(__dirname);

// The web build inlines these settings, and Metro's cache would keep their old values.
config.cacheVersion += Object.values(extra).join('');

module.exports = config;
