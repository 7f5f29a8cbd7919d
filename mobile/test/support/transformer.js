// Babel, with one cache for both systems. Jest keeps one for each, so all would compile twice.
const fs = require('node:fs');
const path = require('node:path');
const { createTransformer } = require('babel-jest').default;
require('../../../scripts/test/exit-when-idle');

const babelFor = (platform) =>
  createTransformer({
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
    inputSourceMap: false,
  });
const BABELS = { ios: babelFor('ios'), android: babelFor('android') };

// Outside a release build, this variable is all that Expo's preset compiles differently.
const babelOf = (source, { config }) =>
  BABELS[source.includes('EXPO_OS') ? config.haste.defaultPlatform : 'ios'];

const getCacheKey = (source, file, options) =>
  babelOf(source, options).getCacheKey(source, file, { ...options, configString: '' });

function compile(source, file, options) {
  const folder = path.join(options.config.cacheDirectory, 'both-systems');
  const saved = path.join(folder, getCacheKey(source, file, options));
  if (options.config.cache && fs.existsSync(saved)) return JSON.parse(fs.readFileSync(saved));

  const result = babelOf(source, options).process(source, file, options);
  // Another worker must never read half a file.
  const draft = `${saved}.${process.pid}`;
  fs.mkdirSync(folder, { recursive: true });
  fs.writeFileSync(draft, JSON.stringify(result));
  fs.renameSync(draft, saved);
  return result;
}

module.exports = { getCacheKey, process: compile, canInstrument: true };
