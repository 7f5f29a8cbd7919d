import { Dependencies, Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { problem } from '@storage/rules';
import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { ClockService } from '../clock/clock.service';
import { DatabaseService } from '../database/database.service';
import { badFields, unauthorized, unavailable } from '../http/refusals';
import { logger } from '../logging/logger';

const DISCOVERY_TIMEOUT_MS = 5000;
const CLOCK_TOLERANCE = '1 minute';

// jose throws these when it can't get the issuer's keys, and other JOSEErrors for a bad token.
const KEY_FETCH_FAILURES = [
  errors.JOSEError.code,
  errors.JWKSTimeout.code,
  errors.JWKSInvalid.code,
];
const isBadToken = (error) =>
  error instanceof errors.JOSEError && !KEY_FETCH_FAILURES.includes(error.code);

async function discoverKeys(issuer) {
  const response = await fetch(`${issuer.replace(/\/$/, '')}/.well-known/openid-configuration`, {
    signal: AbortSignal.timeout(DISCOVERY_TIMEOUT_MS),
  });
  return createRemoteJWKSet(new URL((await response.json()).jwks_uri));
}

@Injectable()
@Dependencies(ConfigService, DatabaseService, ClockService)
export class SocialService {
  keysByIssuer = new Map();

  constructor(config, database, clock) {
    this.providers = config.get('OIDC_PROVIDERS');
    this.prisma = database.prisma;
    this.clock = clock;
  }

  /**
   * Returns the token's user, created on the first visit. It is never matched by email: a
   * password account's email is unconfirmed, so whoever registered it first would get in too.
   */
  async identify({ provider: providerId, idToken }) {
    const provider = this.providers.find(({ id }) => id === providerId);
    if (!provider) {
      throw badFields({ provider: problem('unknown', 'This way to sign in is not offered') });
    }
    const { sub } = await this.verify(provider, idToken);
    const authId = `${provider.issuer}|${sub}`;
    await this.prisma.user.createMany({
      data: { authId, createdAt: this.clock.now() },
      skipDuplicates: true,
    });
    return this.prisma.user.findUniqueOrThrow({ where: { authId } });
  }

  async verify({ name, issuer, clientId }, idToken) {
    try {
      if (!this.keysByIssuer.has(issuer)) this.keysByIssuer.set(issuer, await discoverKeys(issuer));
      const { payload } = await jwtVerify(idToken, this.keysByIssuer.get(issuer), {
        issuer,
        audience: clientId,
        requiredClaims: ['sub', 'exp'],
        clockTolerance: CLOCK_TOLERANCE,
      });
      return payload;
    } catch (err) {
      if (isBadToken(err)) {
        throw unauthorized('bad_id_token', `Signing in with ${name} failed. Try again`);
      }
      logger.warn({ err, issuer }, 'Could not reach the sign-in provider');
      throw unavailable('provider_unavailable', `${name} is not answering. Try again later`);
    }
  }
}
