const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');

// A checkout in miniature, with no packages and a server build that copies one file.
const FILES = {
  'package.json': '{}',
  'package-lock.json': '{ "packages": {} }',
  'node_modules/.package-lock.json': '{ "packages": {} }',
  'backend/package.json': '{ "scripts": { "build": "node src/main.js" } }',
  'backend/babel.config.js': '',
  'backend/src/main.js': "require('node:fs').cpSync('src', 'dist', { recursive: true });",
};

let root;
const write = (file, text) => {
  fs.mkdirSync(path.dirname(path.join(root, file)), { recursive: true });
  fs.writeFileSync(path.join(root, file), text);
};
const buildServer = () =>
  spawnSync(process.execPath, ['scripts/set-up', 'server'], { cwd: root, encoding: 'utf8' });

beforeEach(() => {
  root = fs.mkdtempSync(path.join(tmpdir(), 'storage-set-up-'));
  for (const [file, text] of Object.entries(FILES)) write(file, text);
  fs.cpSync(path.join(__dirname, '../set-up'), path.join(root, 'scripts/set-up'), {
    recursive: true,
  });
  expect(buildServer().stderr).toContain('Building the server');
});
afterEach(() => fs.rmSync(root, { recursive: true }));

test('a build is skipped until an input changes or its output goes', () => {
  expect(buildServer()).toMatchObject({ status: 0, stderr: '' });
  write('backend/src/feature/new.js', '');
  expect(buildServer().stderr).toContain('Building the server');
  fs.rmSync(path.join(root, 'backend/dist'), { recursive: true });
  expect(buildServer().stderr).toContain('Building the server');
});

test('a failed build stops the command, and is not trusted once the change is undone', () => {
  write('backend/src/main.js', 'process.exit(3);');
  expect(buildServer()).toMatchObject({ status: 1, stderr: expect.stringContaining('stopped') });
  write('backend/src/main.js', FILES['backend/src/main.js']);
  expect(buildServer().stderr).toContain('Building the server');
});
