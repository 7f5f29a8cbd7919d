import { createHash, randomBytes } from 'node:crypto';

export const SECRET_TOKEN = /^[\w-]{43}$/;

export const newSecretToken = () => randomBytes(32).toString('base64url');

/** A fast hash is enough for a token that can't be guessed. */
export const hashToken = (token) => createHash('sha256').update(token).digest('hex');
