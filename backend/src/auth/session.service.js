import { randomUUID } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { DatabaseService } from '../database/database.service';
import { unauthorized } from '../http/refusals';
import { announceBlocked } from '../users/blocked-users';
import { lockUser } from '../users/lock-user';
import { presentOwnUser, WITH_CARD } from '../users/user.presenter';
import { AccessTokenService } from './access-token.service';
import { hashToken, newSecretToken } from './secret-token';

const REFRESH_LIFETIME_MS = 60 * 24 * 60 * 60 * 1000;

const sessionEnded = () => unauthorized('session_ended', 'Your session has ended. Sign in again');

/** Locks a user whose password was checked a moment ago, unless a reset or deletion came between. */
export async function lockUnchanged(tx, { id, passwordHash }) {
  const user = await lockUser(tx, id);
  if (user.status === 'deleted' || user.passwordHash !== passwordHash) throw sessionEnded();
  return user;
}

/** Ends their access tokens and sockets too. `sessionId` is an id, or a Prisma filter of ids. */
export async function endSessions(tx, userId, sessionId) {
  await tx.user.updateMany({
    where: { id: userId, hasEndedSession: false },
    data: { hasEndedSession: true },
  });
  await tx.refreshToken.deleteMany({ where: { userId, sessionId } });
  await announceBlocked(tx, userId);
}

@Injectable()
@Dependencies(DatabaseService, AccessTokenService)
export class SessionService {
  constructor(database, accessTokens) {
    this.prisma = database.prisma;
    this.accessTokens = accessTokens;
  }

  start(user) {
    return this.prisma.$transaction(async (tx) => {
      const { id: userId } = await lockUnchanged(tx, user);
      await tx.refreshToken.deleteMany({ where: { userId, expiresAt: { lt: new Date() } } });
      return this.issue(tx, { userId, sessionId: randomUUID(), generation: 0 });
    });
  }

  /**
   * A refresh token works once. A client whose reply was lost can ask again with the same key,
   * until a successor is used, which proves that one arrived.
   */
  refresh(refreshToken, key = randomUUID()) {
    const [tokenHash, usedWith] = [refreshToken, key].map(hashToken);
    return this.prisma.$transaction(async (tx) => {
      const stored = await this.lockSession(tx, tokenHash);
      // This is how the user's other devices learn to erase what they hold.
      if (stored?.user.status === 'deleted')
        throw unauthorized('account_deleted', 'This account was deleted');
      if (!stored || stored.expiresAt < new Date()) throw sessionEnded();
      if (stored.usedWith && stored.usedWith !== usedWith) throw sessionEnded();

      const { userId, sessionId, generation } = stored;
      await tx.refreshToken.update({ where: { tokenHash }, data: { usedWith } });
      await tx.refreshToken.deleteMany({
        where: { userId, sessionId, generation: { lte: generation }, NOT: { tokenHash } },
      });
      return this.issue(tx, { userId, sessionId, generation: generation + 1 });
    });
  }

  end(refreshToken) {
    return this.prisma.$transaction(async (tx) => {
      const stored = await this.lockSession(tx, hashToken(refreshToken));
      if (stored) await endSessions(tx, stored.userId, stored.sessionId);
    });
  }

  /** Locks the token's user first, so that a refresh can't outlive a sign-out that it races. */
  async lockSession(tx, tokenHash) {
    await tx.$executeRaw`
      SELECT FROM "User" WHERE id = (SELECT "userId" FROM "RefreshToken" WHERE "tokenHash" = ${tokenHash})
      FOR NO KEY UPDATE`;
    return tx.refreshToken.findUnique({ where: { tokenHash }, include: { user: true } });
  }

  async issue(prisma, session) {
    const user = await prisma.user.findUnique({ where: { id: session.userId }, ...WITH_CARD });
    const refreshToken = newSecretToken();
    const expiresAt = new Date(Date.now() + REFRESH_LIFETIME_MS);
    await prisma.refreshToken.create({
      data: { ...session, tokenHash: hashToken(refreshToken), expiresAt },
    });
    const accessToken = this.accessTokens.issue(session);
    return { accessToken, refreshToken, user: presentOwnUser(user) };
  }
}
