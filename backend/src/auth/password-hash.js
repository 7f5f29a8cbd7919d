import { randomUUID } from 'node:crypto';
import { problem } from '@storage/rules';
import bcrypt from 'bcrypt';
import { badFields } from '../http/refusals';

const BCRYPT_COST = 10;

// The list leaves out what its own library finds by pattern: short repeats and runs.
const SHORT_REPEAT = /^(?=.{0,12}$)(.{1,4})\1+$/;
const RUNS = 'abcdefghijklmnopqrstuvwxyz 01234567890 09876543210';

// Compared when no account matches, so that an unknown email takes as long as a known one.
const decoyHash = bcrypt.hash(randomUUID(), BCRYPT_COST);

// Keyboards differ in how they encode an accent.
const canonical = (password) => password.normalize('NFC');

async function isCommon(password) {
  const { dictionary } = await import('@zxcvbn-ts/language-common');
  const plain = password.trim().toLowerCase();
  return (
    SHORT_REPEAT.test(plain) ||
    RUNS.includes(plain) ||
    dictionary['passwords-common'].includes(plain)
  );
}

/** Every new password passes here. One that is already in use keeps working, however common. */
export async function hashNewPassword(password) {
  if (await isCommon(password)) {
    const message = 'This password is too common. Try a few words together';
    throw badFields({ password: problem('too_common', message) });
  }
  return bcrypt.hash(canonical(password), BCRYPT_COST);
}

export const isPasswordOf = async (user, password) =>
  bcrypt.compare(canonical(password), user?.passwordHash ?? (await decoyHash));
