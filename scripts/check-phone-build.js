// Builds the iOS and Android bundles, writes both native projects in a scratch folder, and
// checks their settings. It compiles neither project.
const assert = require('node:assert/strict');
const fs = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');
const { AndroidConfig, IOSConfig } = require('expo/config-plugins');
const { ANDROID_REASONS, IOS_REASONS } = require('../mobile/permissions');
const { ROOT, run, withProgress } = require('./set-up/tools');

const MOBILE = path.join(ROOT, 'mobile');
const PROJECT_FILES = ['app.config.js', 'assets', 'package.json', 'permissions.js'];
const { Manifest, Paths } = AndroidConfig;

const expo = (args, options) =>
  run(process.execPath, [require.resolve('expo/bin/cli'), ...args], options);

function exportBundles(folder) {
  // Hermes ships no compiler for Linux on Arm.
  const format = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  const args = ['export', '-p', 'ios', '-p', 'android', '--output-dir', folder, ...format];

  Object.assign(process.env, {
    APP_ID: 'com.example.app',
    EXPO_PUBLIC_API_URL: 'http://storage.test',
  });
  const refusal = /APP_ID must be your own.*must start with https/;
  assert.throws(() => expo(args, { cwd: MOBILE, quiet: true }), refusal);

  Object.assign(process.env, {
    APP_ID: 'test.storage',
    EXPO_PUBLIC_API_URL: 'https://storage.test',
  });
  expo(args, { cwd: MOBILE });
}

function writeProjects(folder) {
  for (const name of PROJECT_FILES) {
    fs.cpSync(path.join(MOBILE, name), path.join(folder, name), { recursive: true });
  }
  fs.symlinkSync(path.join(ROOT, 'node_modules'), path.join(folder, 'node_modules'), 'junction');
  expo(['prebuild', '--no-install'], { cwd: folder });
}

async function permissionsIn(file) {
  const { manifest } = await Manifest.readAndroidManifestAsync(file);
  return (manifest['uses-permission'] ?? []).map(({ $ }) => ({
    name: $['android:name'].replace('android.permission.', ''),
    isBlocked: $['tools:node'] === 'remove',
  }));
}

/** Gradle merges in each library's manifest, so those count too. */
async function checkAndroid(folder) {
  const libraryManifests = Object.keys(require('../package-lock.json').packages)
    .map((library) => path.join(ROOT, library, 'android/src/main/AndroidManifest.xml'))
    .filter((file) => file.includes('node_modules') && fs.existsSync(file));
  const manifests = [await Paths.getAndroidManifestAsync(folder), ...libraryManifests];
  const entries = (await Promise.all(manifests.map(permissionsIn))).flat();

  const granted = new Set(entries.map(({ name }) => name));
  for (const { name } of entries.filter(({ isBlocked }) => isBlocked)) granted.delete(name);
  assert.deepEqual([...granted].sort(), Object.keys(ANDROID_REASONS).sort());

  const strings = await AndroidConfig.Strings.getProjectStringsXMLPathAsync(folder);
  assert.match(fs.readFileSync(strings, 'utf8'), /"ExpoLocalization_supportsRTL"[^>]*>false</);
}

function checkIos(folder) {
  const plist = fs.readFileSync(IOSConfig.Paths.getInfoPlistPath(folder), 'utf8');
  const reasons = [...plist.matchAll(/<key>(\w+UsageDescription)<\/key>\s*<string>(.*?)</g)];
  assert.deepEqual(Object.fromEntries(reasons.map(([, key, text]) => [key, text])), IOS_REASONS);
  assert.doesNotMatch(plist, /UIBackgroundModes/);
  assert.match(plist, /UIApplicationSceneManifest/);
  assert.match(plist, /ExpoLocalization_supportsRTL<\/key>\s*<false/);

  const entitlements = IOSConfig.Entitlements.getEntitlementsPath(folder);
  assert.doesNotMatch(fs.readFileSync(entitlements, 'utf8'), /<key>/);
}

async function main() {
  const scratch = fs.mkdtempSync(path.join(tmpdir(), 'storage-phone-'));
  const projects = path.join(scratch, 'projects');
  try {
    withProgress('Writing the native projects', () => writeProjects(projects));
    await checkAndroid(projects);
    checkIos(projects);
    withProgress('Bundling for iOS and Android', () =>
      exportBundles(path.join(scratch, 'bundles')),
    );
    console.log('Both bundles build, and both projects ask for just the listed permissions.');
  } finally {
    fs.rmSync(scratch, { recursive: true, force: true });
  }
}

main();
