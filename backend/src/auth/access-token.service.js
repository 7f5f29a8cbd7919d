import { createSecretKey } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { JwtService } from '@nestjs/jwt';
import { DatabaseService } from '../database/database.service';

const LIFETIME = '15m';
const ALGORITHM = 'HS256';

// A token from before tokens named their session could belong to any that has ended since.
const FIND_USER = `
  SELECT id, "displayName", status, "idStatus", "payoutReady", roles
  FROM "User" WHERE id = $1 AND status <> 'deleted' AND CASE
    WHEN $2::uuid IS NULL THEN NOT "hasEndedSession"
    ELSE EXISTS (SELECT FROM "RefreshToken" WHERE "userId" = $1 AND "sessionId" = $2) END`;

@Injectable()
@Dependencies(ConfigService, DatabaseService)
export class AccessTokenService {
  algorithms = [ALGORITHM];

  constructor(config, database) {
    this.database = database;
    // A string secret would be parsed again for every token.
    this.key = createSecretKey(config.get('JWT_SECRET'), 'utf8');
    this.jwt = new JwtService({
      secret: this.key,
      signOptions: { algorithm: ALGORITHM, expiresIn: LIFETIME },
      verifyOptions: { algorithms: this.algorithms },
    });
  }

  issue({ userId, sessionId }) {
    return this.jwt.sign({ sub: userId, sid: sessionId });
  }

  /** Undefined for a bad or expired token. */
  readClaims(token) {
    return this.jwt.verifyAsync(token).catch(() => undefined);
  }

  /** Read on every request, so that a sign-out, suspension or deletion takes effect at once. */
  async findSubject({ sub, sid }) {
    const [user] = await this.database.query(FIND_USER, [sub, sid]);
    return user && Object.assign(user, { sessionId: sid });
  }
}
