import { randomBytes } from 'node:crypto';
import { existsSync, linkSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

export const secretFile = (dataDir, name) =>
  path.join(dataDir, name.toLowerCase().replaceAll('_', '-'));

export const readSecret = (file) => readFileSync(file, 'utf8').trim();

/** The secret kept in the data folder, generated on first use. */
export function keptSecret(dataDir, name) {
  const file = secretFile(dataDir, name);
  if (!existsSync(file)) generate(file);
  return readSecret(file);
}

// Linking a finished draft means that neither a crash nor a rival server leaves half a secret.
function generate(file) {
  const draft = `${file}.${process.pid}`;
  writeFileSync(draft, randomBytes(32).toString('hex'), { mode: 0o600, flush: true });
  try {
    linkSync(draft, file);
  } catch (error) {
    if (error.code !== 'EEXIST') throw error;
  } finally {
    rmSync(draft);
  }
}
