// The server requires ES modules, which these versions were the first to allow.
if (!process.features.require_module) {
  console.error(
    `This needs Node 20.19 or newer (from Node 21 on, 22.12 or newer), and found ${process.version}.\n` +
      'Get a current one at https://nodejs.org',
  );
  process.exit(1);
}
