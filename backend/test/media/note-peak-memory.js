// Loaded into a server and the processes that it starts. Each leaves its peak when it ends.
const { existsSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const STATUS = '/proc/self/status';

// On Linux, maxRSS starts from the parent's.
const peakKilobytes = () =>
  existsSync(STATUS)
    ? readFileSync(STATUS, 'utf8').match(/VmHWM:\s+(\d+)/)[1]
    : process.resourceUsage().maxRSS;

process.on('exit', () =>
  writeFileSync(path.join(process.env.DATA_DIR, 'peak-megabytes'), `${peakKilobytes() / 1024}`),
);
