const fs = require('node:fs');
const path = require('node:path');

const folderOf = (file) => file.split(path.sep)[0].replace(/\.js$/, '');

/** Top-level folder or file → those that it imports. */
function importsIn(source) {
  const root = path.join(__dirname, '../..', source);
  const imports = {};
  for (const file of fs.readdirSync(root, { recursive: true })) {
    if (!file.endsWith('.js')) continue;
    const text = fs.readFileSync(path.join(root, file), 'utf8');
    const own = (imports[folderOf(file)] ??= new Set());
    for (const [, target] of text.matchAll(/(?:from |import[ (]|require\()'(\.[^']*)'/g)) {
      own.add(folderOf(path.join(path.dirname(file), target)));
    }
    own.delete(folderOf(file));
  }
  return imports;
}

function reachedFrom(folder, imports) {
  const reached = new Set(imports[folder]);
  for (const each of reached) imports[each]?.forEach((next) => reached.add(next));
  return reached;
}

test.each(['backend/src', 'mobile/src'])('no folder of %s leads back to itself', (source) => {
  const imports = importsIn(source);
  const inLoops = Object.keys(imports).filter((folder) => reachedFrom(folder, imports).has(folder));
  expect(inLoops).toEqual([]);
});

test('no feature imports the sandbox or the demo', () => {
  const imports = importsIn('backend/src');
  const importersOf = (name) => Object.keys(imports).filter((each) => imports[each].has(name));
  expect(importersOf('sandbox').sort()).toEqual(['app.module', 'demo']);
  expect(importersOf('demo')).toEqual([]);
});
