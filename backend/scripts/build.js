// Compiles src/ into dist/, leaving alone the files whose source and tools are as they were.
const { hash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const { transformSync } = require('@babel/core');

const RECORD = 'dist/.sources.json';
const read = (file) => fs.readFileSync(file, 'utf8');
const tools = hash('sha256', read('babel.config.js') + read('../package-lock.json'));

if (!fs.existsSync(RECORD)) fs.rmSync('dist', { recursive: true, force: true });
const before = fs.existsSync(RECORD) ? JSON.parse(read(RECORD)) : {};
const now = {};
const compiled = new Map();
for (const name of fs.readdirSync('src', { recursive: true })) {
  if (!name.endsWith('.js')) continue;
  const filename = path.join('src', name);
  const source = read(filename);
  now[name] = hash('sha256', tools + source);
  if (now[name] !== before[name]) {
    compiled.set(
      path.join('dist', name),
      transformSync(source, { filename, envName: 'dist' }).code,
    );
  }
}

// Without its record, a build that is cut short from here on starts afresh.
fs.rmSync(RECORD, { force: true });
for (const name in before) if (!now[name]) fs.rmSync(path.join('dist', name));
for (const [file, code] of compiled) {
  fs.mkdirSync(path.dirname(file), { recursive: true });
  fs.writeFileSync(file, code);
}
fs.writeFileSync(RECORD, JSON.stringify(now));
