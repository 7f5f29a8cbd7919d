import { randomUUID } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { DatabaseService } from '../database/database.service';
import { unauthorized } from '../http/refusals';
import { presentOwnUser, WITH_CARD } from '../users/user.presenter';
import { AccessTokenService } from './access-token.service';
import { hashToken, newSecretToken } from './secret-token';

const REFRESH_LIFETIME_MS = 60 * 24 * 60 * 60 * 1000;

const sessionEnded = () => unauthorized('session_ended', 'Your session has ended. Sign in again');

@Injectable()
@Dependencies(DatabaseService, AccessTokenService)
export class SessionService {
  constructor(database, accessTokens) {
    this.prisma = database.prisma;
    this.accessTokens = accessTokens;
  }

  async start(userId) {
    await this.prisma.refreshToken.deleteMany({ where: { userId, expiresAt: { lt: new Date() } } });
    return this.issue(this.prisma, { userId, sessionId: randomUUID(), generation: 0 });
  }

  /**
   * A refresh token works once. A client whose reply was lost can ask again with the same key,
   * until a successor is used, which proves that one arrived.
   */
  refresh(refreshToken, key = randomUUID()) {
    const [tokenHash, usedWith] = [refreshToken, key].map(hashToken);
    return this.prisma.$transaction(async (tx) => {
      const stored = await this.lockSession(tx, tokenHash);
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
      if (!stored) return;
      const { userId, sessionId } = stored;
      await tx.refreshToken.deleteMany({ where: { userId, sessionId } });
    });
  }

  /** Locks the token's user first, so that a refresh can't outlive a sign-out that it races. */
  async lockSession(tx, tokenHash) {
    await tx.$executeRaw`
      SELECT FROM "User" WHERE id = (SELECT "userId" FROM "RefreshToken" WHERE "tokenHash" = ${tokenHash})
      FOR NO KEY UPDATE`;
    return tx.refreshToken.findUnique({ where: { tokenHash } });
  }

  async issue(prisma, session) {
    const user = await prisma.user.findUnique({ where: { id: session.userId }, ...WITH_CARD });
    if (user.status === 'deleted') throw sessionEnded();

    const refreshToken = newSecretToken();
    const expiresAt = new Date(Date.now() + REFRESH_LIFETIME_MS);
    await prisma.refreshToken.create({
      data: { ...session, tokenHash: hashToken(refreshToken), expiresAt },
    });
    const accessToken = this.accessTokens.issue(user.id);
    return { accessToken, refreshToken, user: presentOwnUser(user) };
  }
}
