// Babel, with one cache for both systems. Jest keeps one for each, so all would compile twice.
const { hash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const { createTransformer } = require('babel-jest').default;
require('../../../scripts/test/exit-when-idle');

const babelFor = (platform) =>
  createTransformer({
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
    inputSourceMap: false,
    overrides: [{ test: /node_modules/, sourceMaps: false, comments: false }],
  });
const BABELS = { ios: babelFor('ios'), android: babelFor('android') };

// Outside a release build, this variable is all that Expo's preset compiles differently.
const platformOf = (source, { config }) =>
  source.includes('EXPO_OS') ? config.haste.defaultPlatform : 'ios';

// Babel's own key would load its configuration again for every file.
const TOOLS = hash(
  'md5',
  ['./transformer', '../../babel.config', '../../../package-lock.json']
    .map((file) => fs.readFileSync(require.resolve(file)))
    .join(),
);
const getCacheKey = (source, file, options) =>
  hash('md5', [TOOLS, platformOf(source, options), options.instrument, file, source].join());

function compile(source, file, options) {
  const folder = path.join(options.config.cacheDirectory, 'both-systems');
  const saved = path.join(folder, getCacheKey(source, file, options));
  if (options.config.cache && fs.existsSync(saved)) return JSON.parse(fs.readFileSync(saved));

  const result = BABELS[platformOf(source, options)].process(source, file, options);
  // Another worker must never read half a file.
  const draft = `${saved}.${process.pid}`;
  fs.mkdirSync(folder, { recursive: true });
  fs.writeFileSync(draft, JSON.stringify(result));
  fs.renameSync(draft, saved);
  return result;
}

module.exports = { getCacheKey, process: compile, canInstrument: true };
