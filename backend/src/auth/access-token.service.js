import { createSecretKey } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { JwtService } from '@nestjs/jwt';
import { DatabaseService } from '../database/database.service';
import { jsonRow } from '../database/json-rows';

const LIFETIME = '15m';
const ALGORITHM = 'HS256';

// A token from before tokens named their session could belong to any that has ended since.
const FIND_USERS = `
  SELECT ${jsonRow(`
    SELECT id, "displayName", status, "idStatus", "payoutReady", roles
    FROM "User" u WHERE id = (claims ->> 'sub')::uuid AND status <> 'deleted' AND CASE
      WHEN claims ->> 'sid' IS NULL THEN NOT "hasEndedSession"
      ELSE (SELECT true FROM "RefreshToken"
            WHERE "userId" = u.id AND "sessionId" = (claims ->> 'sid')::uuid LIMIT 1) END`)} AS "user"
  FROM json_array_elements($1) WITH ORDINALITY tokens (claims, place) ORDER BY place`;

@Injectable()
@Dependencies(ConfigService, DatabaseService)
export class AccessTokenService {
  algorithms = [ALGORITHM];

  constructor(config, database) {
    this.subjects = database.loaderOf(FIND_USERS);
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
    const { user } = await this.subjects.load({ sub, sid });
    return user && Object.assign(user, { sessionId: sid });
  }
}
