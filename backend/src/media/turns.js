import AsyncLock from 'async-lock';

/**
 * Gives `inTurn(userId, work)`, which runs one piece of work at a time. Each user has one place in
 * the line, so nobody waits for more than one piece of each other user's.
 */
export function createTurns() {
  const lock = new AsyncLock({ maxPending: Infinity });
  return (userId, work) => lock.acquire(`user ${userId}`, () => lock.acquire('line', work));
}
