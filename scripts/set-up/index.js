// Brings the checkout up to date: `node scripts/set-up [packages] [a name from builds.js]…`.
// This folder runs before anything is installed, so it uses only Node's own modules.
require('./node-version');
const { buildIfStale } = require('./builds');
const { installPackages } = require('./packages');

function setUp(...steps) {
  try {
    for (const step of steps) {
      if (step === 'packages') installPackages();
      else buildIfStale(step);
    }
  } catch (error) {
    console.error(`\nSet-up stopped: ${error.message}`);
    process.exit(1);
  }
}

if (require.main === module) setUp(...process.argv.slice(2));

module.exports = { setUp };
