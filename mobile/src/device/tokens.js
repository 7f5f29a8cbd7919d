import { randomUUID } from 'expo-crypto';
import { deleteSecret, readSecret, writeSecret } from './secureStorage';

const KEY = 'storage.tokens';

let tokens = null;

export const currentTokens = () => tokens;

export async function loadTokens() {
  tokens = JSON.parse(await readSecret(KEY));
  return tokens;
}

export async function saveTokens({ accessToken, refreshToken }, userId) {
  // The key lets this device, and no other, repeat a refresh whose reply was lost.
  tokens = { accessToken, refreshToken, userId, refreshKey: randomUUID() };
  await writeSecret(KEY, JSON.stringify(tokens));
}

export async function dropTokens() {
  tokens = null;
  await deleteSecret(KEY);
}
