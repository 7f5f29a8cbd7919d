import { createSecretKey } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { JwtService } from '@nestjs/jwt';
import { DatabaseService } from '../database/database.service';

const LIFETIME = '15m';
const ALGORITHM = 'HS256';

const FIND_USER = `
  SELECT id, "displayName", status, "idStatus", "payoutReady", roles
  FROM "User" WHERE id = $1 AND status <> 'deleted'`;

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

  issue(userId) {
    return this.jwt.sign({ sub: userId });
  }

  /** For sockets, which pass no guard. Undefined for a bad or expired token or a deleted user. */
  async findUser(token) {
    const claims = await this.jwt.verifyAsync(token).catch(() => undefined);
    return claims && this.findSubject(claims);
  }

  /** Read on every request, so that a suspension or deletion takes effect at once. */
  async findSubject({ sub }) {
    const [user] = await this.database.query(FIND_USER, [sub]);
    return user;
  }
}
