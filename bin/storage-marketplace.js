#!/usr/bin/env node
require('../scripts/set-up/node-version');
const { existsSync } = require('node:fs');
const path = require('node:path');

const HELP = `Usage: storage-marketplace [command]

  (none)       Try it: serves the API and the web app in the sandbox, with demo data.
  serve        Runs the server as its settings say, and adds no demo data.
  support ...  The support agent's commands. "support --help" lists them.
  --help       Shows this.

Settings are environment variables. The main ones:
  PORT, HOST       Where to listen. Default: 3000 and 127.0.0.1.
  DATA_DIR         Embedded database, media and generated secrets. Default: ./.data
  DATABASE_URL     A PostgreSQL server, in place of the embedded database.
  PAYMENT_GATEWAY  Path of your payment gateway's module.
  SANDBOX          1 turns on test payments for "serve".`;

const ROOT = path.join(__dirname, '..');

/** In a checkout, `steps` are brought up to date first. An installed copy comes built. */
function launch(entry, steps) {
  if (existsSync(path.join(ROOT, 'backend/src'))) require('../scripts/set-up').setUp(...steps);
  require(path.join(ROOT, 'backend/dist', entry));
}

// The rest of the arguments stay where the support commands look for theirs.
const [command] = process.argv.splice(2, 1);
const rest = process.argv.slice(2);

if (command === undefined) {
  launch('demo/main.js', ['packages', 'client', 'server', 'web']);
} else if (command === 'support') {
  launch('support/cli/index.js', ['server']);
} else if ([command, ...rest].some((word) => ['--help', '-h', 'help'].includes(word))) {
  console.log(HELP);
} else if (command === 'serve' && rest.length === 0) {
  launch('main.js', ['client', 'server', 'web']);
} else {
  console.error(`Unknown command ${JSON.stringify([command, ...rest].join(' '))}.\n\n${HELP}`);
  process.exitCode = 1;
}
