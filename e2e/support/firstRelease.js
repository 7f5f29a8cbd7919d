// fixtures/first-release holds all that the web build of version 0.1.0 left on three devices, and
// its server's rows. The stores are those of a phone; only the place where they are kept differs.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { addDaysTo, DAY_MS, thumbnailUrl } from '@storage/rules';
import { makePhoto, PASSWORD } from '../../backend/test/support/actors';
import { bodyOf, clientFor } from '../../backend/test/support/client';
import { releasedSchema } from '../../backend/test/support/first-release';
import { reloadOffline } from './steps';

const RECORDED_AT = Date.parse('2027-01-09T19:00:00Z');
const DAYS_SINCE = Math.floor((Date.now() - RECORDED_AT) / DAY_MS);

/** Every date and timestamp moves by whole days, as if the recording were less than a day old. */
const readFixture = (name) =>
  readFileSync(path.join(__dirname, '../fixtures/first-release', name), 'utf8')
    .replace(/(?<=["'])\d{4}-\d\d-\d\d/g, (date) => addDaysTo(date, DAYS_SINCE))
    .replace(/(?<=":)\d{13}\b/g, (epochMs) => Number(epochMs) + DAYS_SINCE * DAY_MS);

export async function writeReleasedServer(dataDir) {
  const rows = readFixture('server.sql');
  const photo = await makePhoto();
  mkdirSync(path.join(dataDir, 'media'), { recursive: true });
  for (const url of rows.match(/\/media\/\w+\.jpg/g)) {
    for (const file of [url, thumbnailUrl(url)]) writeFileSync(path.join(dataDir, file), photo);
  }
  const loader = require.resolve('../../backend/test/support/embedded-sql');
  execFileSync(process.execPath, ['--liftoff-only', loader, path.join(dataDir, 'database')], {
    input: `${releasedSchema()}\n${rows}`,
  });
}

async function fillDevice({ storage, files }) {
  localStorage.clear();
  for (const [key, value] of Object.entries(storage)) localStorage[key] = JSON.stringify(value);

  const opening = indexedDB.open('storage.attachments');
  opening.onupgradeneeded = () => opening.result.createObjectStore('files');
  await new Promise((resolve) => (opening.onsuccess = resolve));
  const writing = opening.result.transaction('files', 'readwrite');
  for (const [name, dataUrl] of Object.entries(files)) {
    const [, type, base64] = /^data:(.*);base64,(.*)$/.exec(dataUrl);
    const bytes = Uint8Array.from(atob(base64), (letter) => letter.charCodeAt(0));
    writing.objectStore('files').put(new Blob([bytes], { type }), name);
  }
  await new Promise((resolve) => (writing.oncomplete = resolve));
  history.replaceState(null, '', '/');
}

/** Starts today's app on a released device, with no connection. `client` is its user's. */
export async function upgradeOffline(openApp, server, name) {
  const device = JSON.parse(readFixture(`${name}.json`));
  const page = await openApp(server);
  await page.goto('/health');
  await page.evaluate(fillDevice, device);
  await reloadOffline(page);

  const { queries } = device.storage['storage.queries'].clientState;
  const { email } = queries.find(({ queryKey }) => queryKey[0] === 'me').state.data;
  const signIn = clientFor(server).post('/auth/login', { email, password: PASSWORD });
  return { page, client: clientFor(server, (await bodyOf(signIn)).accessToken) };
}
