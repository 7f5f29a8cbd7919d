// `node --require ./scripts/from-source.js src/main.js` runs the server without a build.
const path = require('node:path');

const root = path.join(__dirname, '..');

require('@babel/register')({ cwd: root, only: [path.join(root, 'src')] });
