// Loaded into a server: on SIGUSR2 its disk is full.
const fs = require('node:fs');

const { writeSync } = fs;

process.on('SIGUSR2', () => {
  fs.writeSync = (descriptor, ...rest) => {
    if (!fs.fstatSync(descriptor).isFile()) return writeSync(descriptor, ...rest);
    throw Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });
  };
  process.send('full');
});
