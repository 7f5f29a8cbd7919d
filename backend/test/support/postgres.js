// CommonJS, so that scripts can use it without Babel.
const { execFile, execFileSync } = require('node:child_process');
const { randomUUID } = require('node:crypto');
const { once } = require('node:events');
const fs = require('node:fs');
const net = require('node:net');
const { tmpdir } = require('node:os');
const path = require('node:path');
const { promisify } = require('node:util');

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

function findPrograms() {
  const versions = fs.existsSync(DEBIAN_VERSIONS) ? fs.readdirSync(DEBIAN_VERSIONS) : [];
  const folder = versions
    .sort((a, b) => b - a)
    .map((version) => path.join(DEBIAN_VERSIONS, version, 'bin'))
    .find((bin) => fs.existsSync(path.join(bin, 'initdb')));
  if (!folder) throw new Error('PostgreSQL is not installed. Run: apt-get install postgresql');
  return folder;
}

/** PostgreSQL refuses to run as root, so root runs it as the user that Debian's package made. */
function findOwner() {
  if (process.getuid() !== 0) return { uid: process.getuid(), gid: process.getgid() };
  const id = (flag) => Number(execFileSync('id', [flag, 'postgres']));
  return { uid: id('-u'), gid: id('-g') };
}

async function findFreePort() {
  const probe = net.createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/**
 * Starts a throw-away PostgreSQL on loopback. `settings` are added to its postgresql.conf.
 * `restart({ mode: 'immediate' })` is a crash. `bin` holds pg_dump and the other programs.
 */
async function startPostgres({ settings = {} } = {}) {
  const bin = findPrograms();
  const owner = findOwner();
  const folder = fs.mkdtempSync(path.join(tmpdir(), 'storage-postgres-'));
  const [data, log, passwordFile] = ['data', 'log', 'password'].map((n) => path.join(folder, n));
  const run = (program, ...args) =>
    promisify(execFile)(path.join(bin, program), ['-D', data, ...args], { ...owner, cwd: folder });
  const control = (...args) => run('pg_ctl', '--wait', '--log', log, ...args);
  const remove = () => fs.rmSync(folder, { recursive: true, force: true });

  const password = randomUUID();
  const port = await findFreePort();
  const configuration = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: '',
    max_connections: 200,
    ...settings,
  });
  try {
    fs.writeFileSync(passwordFile, password);
    for (const file of [folder, passwordFile]) fs.chownSync(file, owner.uid, owner.gid);
    const access = ['--username=postgres', '--auth=scram-sha-256', `--pwfile=${passwordFile}`];
    await run('initdb', ...access, '--encoding=UTF8', '--locale=C.UTF-8', '--no-sync');
    const lines = configuration.map(([name, value]) => `${name} = '${value}'\n`);
    fs.appendFileSync(path.join(data, 'postgresql.conf'), lines.join(''));
    await control('start');
  } catch (error) {
    if (fs.existsSync(log)) error.message += fs.readFileSync(log, 'utf8');
    remove();
    throw error;
  }

  return {
    url: `postgresql://postgres:${password}@127.0.0.1:${port}/postgres`,
    bin,
    restart: ({ mode = 'fast' } = {}) => control('restart', '--mode', mode),
    stop: () => control('stop', '--mode', 'immediate').finally(remove),
  };
}

module.exports = { findFreePort, startPostgres };
