const { spawnSync } = require('node:child_process');
const path = require('node:path');

const ROOT = path.join(__dirname, '../..');

/** Keeps Expo, Prisma and npm from calling home. */
const QUIET_ENV = {
  EXPO_NO_TELEMETRY: '1',
  CHECKPOINT_DISABLE: '1',
  npm_config_audit: 'false',
  npm_config_fund: 'false',
  npm_config_update_notifier: 'false',
};

// Options of an npm command that is running us, such as `npm install -g`, are not meant for ours.
const OWN_NPM_ENV = {
  npm_config_global: 'false',
  npm_config_location: 'project',
  npm_config_dry_run: 'false',
};

/**
 * Runs a program to its end, and throws if it fails. Its output goes to standard error,
 * or with `quiet` only into that error.
 */
function run(program, args, { cwd = ROOT, quiet = false } = {}) {
  const { status, signal, error, output } = spawnSync(program, args, {
    cwd,
    env: { ...process.env, ...QUIET_ENV, ...OWN_NPM_ENV, EXPO_OFFLINE: '1' },
    stdio: quiet ? 'pipe' : ['ignore', process.stderr, process.stderr],
    // On Windows, npm is a batch file.
    shell: process.platform === 'win32' && program === 'npm',
  });
  if (status !== 0) {
    const cause = error?.message ?? signal ?? `exit code ${status}`;
    throw new Error(
      `"${[program, ...args].join(' ')}" failed (${cause}).\n${output?.join('') ?? ''}`,
    );
  }
}

function withProgress(title, work) {
  const startedAt = Date.now();
  console.error(`\n> ${title}…`);
  work();
  console.error(`> Done in ${Math.ceil((Date.now() - startedAt) / 1000)} s`);
}

module.exports = { QUIET_ENV, ROOT, run, withProgress };
