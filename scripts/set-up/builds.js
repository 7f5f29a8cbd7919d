const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const { installPackages } = require('./packages');
const { ROOT, run, withProgress } = require('./tools');

const APP_FILES = ['App.js', 'app.config.js', 'babel.config.js', 'index.js', 'metro.config.js'];

/** `inputs` and `output` are relative to the workspace. */
const BUILDS = {
  client: {
    title: 'Generating the database client',
    workspace: 'backend',
    script: 'generate',
    inputs: ['prisma', 'prisma.config.js'],
    output: 'generated',
    quiet: true,
  },
  server: {
    title: 'Building the server',
    workspace: 'backend',
    script: 'build',
    inputs: ['src', 'babel.config.js'],
    output: 'dist',
  },
  'test-database': {
    title: "Making the tests' database",
    workspace: 'backend',
    script: 'test-database',
    inputs: ['prisma/migrations', 'test/support/write-template.js'],
    output: '.test-template',
  },
  web: {
    title: 'Building the web app',
    workspace: 'mobile',
    script: 'build:web',
    inputs: ['src', 'assets', '../rules/src', ...APP_FILES],
    settings: ['EXPO_PUBLIC_MAPBOX_TOKEN'],
    output: 'dist',
  },
};

function filesUnder(entry) {
  if (!fs.statSync(entry).isDirectory()) return [entry];
  const names = fs.readdirSync(entry).sort();
  return names.flatMap((name) => filesUnder(path.join(entry, name)));
}

function fingerprintOf({ workspace, inputs, settings = [] }) {
  const hash = createHash('sha256').update(JSON.stringify(settings.map((key) => process.env[key])));
  for (const input of [...inputs, 'package.json', '../package-lock.json']) {
    for (const file of filesUnder(path.join(ROOT, workspace, input))) {
      hash.update(`\0${path.relative(ROOT, file)}\0`).update(fs.readFileSync(file));
    }
  }
  return hash.digest('hex');
}

/** Runs a build unless its output was made from exactly the present inputs. */
function buildIfStale(name) {
  const build = BUILDS[name];
  const cwd = path.join(ROOT, build.workspace);
  const record = path.join(cwd, build.output, '.built-from');
  const fingerprint = fingerprintOf(build);
  if (fs.existsSync(record) && fs.readFileSync(record, 'utf8') === fingerprint) return;

  installPackages();
  fs.rmSync(record, { force: true });
  withProgress(build.title, () =>
    run('npm', ['run', '--silent', build.script], { cwd, quiet: build.quiet }),
  );
  fs.writeFileSync(record, fingerprint);
}

module.exports = { buildIfStale };
