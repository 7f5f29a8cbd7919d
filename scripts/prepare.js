// npm runs this before it packs, which it also does to install from a git URL.
// It runs it after a plain install in the checkout too, where a build would only be a wait.
const path = require('node:path');
const { setUp } = require('./set-up');
const { ROOT } = require('./set-up/tools');

const { npm_command: command, INIT_CWD: calledFrom = ROOT } = process.env;
const isInCheckout = (calledFrom + path.sep).startsWith(ROOT + path.sep);

if (command === 'pack' || !isInCheckout) setUp('packages', 'client', 'server', 'web');
