// Runs the demo server and Expo where a phone can reach them. Arguments go to `expo start`.
const { setUp } = require('./set-up');
const { fork } = require('node:child_process');
const { once } = require('node:events');
const { networkInterfaces } = require('node:os');
const path = require('node:path');
const { findLanAddress } = require('./lan-address');
const { QUIET_ENV, ROOT } = require('./set-up/tools');

const EVERY_INTERFACE = '0.0.0.0';
const isLoopback = (address) => /^(127\.|localhost$)/.test(address);

function startServer(host) {
  const server = fork(path.join(ROOT, 'backend/dist/demo/main.js'), {
    env: { ...process.env, HOST: host },
    stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
  });
  server.once('exit', (code) => (process.exitCode ||= code ?? 0));
  return server;
}

function startExpo(address, port) {
  const mode = isLoopback(address) ? '--localhost' : '--lan';
  return fork(require.resolve('expo/bin/cli'), ['start', mode, ...process.argv.slice(2)], {
    cwd: path.join(ROOT, 'mobile'),
    env: {
      ...process.env,
      ...QUIET_ENV,
      EXPO_PUBLIC_API_URL: `http://${address}:${port}`,
      REACT_NATIVE_PACKAGER_HOSTNAME: address,
    },
  });
}

async function main() {
  setUp('packages', 'client', 'server');
  const host = process.env.HOST || EVERY_INTERFACE;
  const address = host === EVERY_INTERFACE ? findLanAddress(networkInterfaces()) : host;
  if (!address) throw new Error("This computer is on no network. Join the phone's Wi-Fi.");
  console.log(
    isLoopback(address)
      ? `HOST is ${address}, so only a simulator on this computer can connect.`
      : `This opens the server and Expo to your local network, at ${address}.\n` +
          'Anyone on that network can use the demo accounts until you stop it.\n' +
          'If the phone reaches this computer at another address, set HOST to it.\n' +
          'An iPhone needs "npx expo login" first, and the same account in Expo Go.',
  );

  const server = startServer(host);
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => server.kill());
  const [{ url }] = await once(server, 'message');
  const expo = startExpo(address, new URL(url).port);
  server.once('exit', () => expo.kill());
  expo.once('exit', (code) => {
    process.exitCode ||= code ?? 0;
    server.kill();
  });
}

main().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
