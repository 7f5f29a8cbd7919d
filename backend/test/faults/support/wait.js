import { setTimeout as sleep } from 'node:timers/promises';

const PATIENCE_MS = 60_000;

/** Repeats `check` until it stops throwing, or rethrows once patience runs out. */
export async function eventually(check) {
  const giveUpAt = Date.now() + PATIENCE_MS;
  while (Date.now() < giveUpAt) {
    try {
      return await check();
    } catch {
      await sleep(100);
    }
  }
  return check();
}
