// fixtures/first-release holds what version 0.1.0 stored, answered and went on to order.
import { cpSync, readFileSync } from 'node:fs';
import path from 'node:path';
import story from '../fixtures/first-release/story.json';

const FIXTURE = path.join(__dirname, '../fixtures/first-release');
const MIGRATIONS = path.join(__dirname, '../../prisma/migrations');

export const readMigration = (name) => readFileSync(path.join(MIGRATIONS, name), 'utf8');

export const readStoredFile = (url) => readFileSync(path.join(FIXTURE, url));

export const copyStoredFiles = (dataDir) =>
  cpSync(path.join(FIXTURE, 'media'), path.join(dataDir, 'media'), { recursive: true });

// Whatever the real date, business time goes on from where it stood, and sessions are as young.
const RESUME_CLOCKS = `
  UPDATE "SandboxClock" SET "offsetMs" = extract(epoch FROM '${story.now}' - now()) * 1000;
  UPDATE "RefreshToken" SET "expiresAt" = "expiresAt" + (now() - '${story.realNow}')`;

const MIGRATIONS_TABLE = `
  CREATE TABLE migrations (id serial PRIMARY KEY, name varchar(255) NOT NULL, run_on timestamp NOT NULL);`;

export const releasedSchema = () =>
  [MIGRATIONS_TABLE, ...Object.keys(story.migrations).map(readMigration)].join('\n');

/** SQL that turns an empty database into the release's. */
export const releasedDatabase = () =>
  [releasedSchema(), readStoredFile('data.sql'), RESUME_CLOCKS].join('\n');

// Wording and advice may change. Such a field must only still be there.
const FREE_TO_CHANGE = /\.(nextStep\.\w+|blockedActions|actions|label|message)$/;
const NOTIFICATION_WORDING = /^\/notifications.*\.(title|body)$/;

/** Each field of a released reply that today's lacks or gives another value. New ones are fine. */
export function findLosses(released, today, where) {
  if (today === undefined) return [`${where} is gone`];
  if (FREE_TO_CHANGE.test(where) || NOTIFICATION_WORDING.test(where)) return [];
  if (typeof released !== 'object' || released === null || today === null) {
    const [was, is] = [released, today].map((value) => JSON.stringify(value));
    return was === is ? [] : [`${where} was ${was} and is ${is}`];
  }
  const keys = Array.isArray(released) ? ['length', ...released.keys()] : Object.keys(released);
  return keys.flatMap((key) => findLosses(released[key], today[key], `${where}.${key}`));
}
