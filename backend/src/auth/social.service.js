import { Dependencies, Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { problem } from '@storage/rules';
import { ClockService } from '../clock/clock.service';
import { DatabaseService } from '../database/database.service';
import { badFields, Refusal, unauthorized } from '../http/refusals';
import { findReturnUrlProblem, serverUrlFor } from '../http/return-url';
import { OidcProvider } from './oidc-provider';
import { hashToken, newSecretToken } from './secret-token';

const STEP_LIFETIME_MS = 15 * 60_000;
// The standard's word, and Apple's.
const BACKED_OUT = ['access_denied', 'user_cancelled_authorize'];

const signInExpired = () =>
  unauthorized('sign_in_expired', 'This sign-in was used or has expired. Start again from the app');

/**
 * The app starts a flow, the provider answers to the server, and the app finishes with a code that
 * is worth nothing without the verifier which only that app holds.
 */
@Injectable()
@Dependencies(ConfigService, DatabaseService, ClockService)
export class SocialService {
  constructor(config, database, clock) {
    this.config = config;
    this.providers = config.get('OIDC_PROVIDERS').map((setting) => new OidcProvider(setting));
    this.prisma = database.prisma;
    this.clock = clock;
  }

  /** → the provider's page. */
  async start({ provider: id, returnUrl, challenge }, request) {
    const provider = this.providerOf(id);
    const foreign = findReturnUrlProblem(returnUrl, this.config, request);
    if (foreign) throw badFields({ returnUrl: foreign });

    const redirectUri = `${serverUrlFor(request, this.config)}/auth/social/${encodeURIComponent(id)}/return`;
    const flow = { redirectUri, nonce: newSecretToken(), codeVerifier: newSecretToken() };
    await this.prisma.socialSignIn.deleteMany({ where: { expiresAt: { lt: new Date() } } });
    const state = await this.keep({ ...flow, provider: id, returnUrl, challenge });
    return provider.authorizationUrl(state, flow);
  }

  /** → the app's address, with a `code`, or an `error` of `cancelled` or `failed`. */
  async receiveAnswer(providerId, answer) {
    const provider = this.providerOf(providerId);
    const flow = await this.take(answer.state, { provider: provider.id, authId: null });
    const url = new URL(flow.returnUrl);
    url.searchParams.set(...(await this.outcomeOf(provider, flow, answer)));
    return url.href;
  }

  async outcomeOf(provider, flow, { code, error }) {
    if (!code) return ['error', BACKED_OUT.includes(error) ? 'cancelled' : 'failed'];
    try {
      const authId = await provider.redeem(code, flow);
      return ['code', await this.keep({ ...flow, authId })];
    } catch (failure) {
      if (failure instanceof Refusal) return ['error', 'failed'];
      throw failure;
    }
  }

  /** → the user. */
  async finish({ code, verifier }) {
    const flow = await this.take(code, { challenge: hashToken(verifier), authId: { not: null } });
    return this.userOf(flow.authId);
  }

  /** → the user, for a client that got an ID token by itself. */
  async identify({ provider, idToken }) {
    return this.userOf(await this.providerOf(provider).verify(idToken));
  }

  /**
   * Created on the first visit, and never matched by email: a password account's may be
   * unconfirmed, so whoever registered it first would get in too.
   */
  async userOf(authId) {
    await this.prisma.user.createMany({
      data: { authId, createdAt: this.clock.now() },
      skipDuplicates: true,
    });
    return this.prisma.user.findUniqueOrThrow({ where: { authId } });
  }

  providerOf(id) {
    const provider = this.providers.find((each) => each.id === id);
    if (provider) return provider;
    throw badFields({ provider: problem('unknown', 'This way to sign in is not offered') });
  }

  /** → the token that takes the flow up again, once. */
  async keep(flow) {
    const token = newSecretToken();
    const expiresAt = new Date(Date.now() + STEP_LIFETIME_MS);
    await this.prisma.socialSignIn.create({
      data: { ...flow, tokenHash: hashToken(token), expiresAt },
    });
    return token;
  }

  /** A caller who fails to match `expected` doesn't use the flow up. */
  async take(token, expected) {
    const where = { ...expected, tokenHash: hashToken(token), expiresAt: { gt: new Date() } };
    const flow = await this.prisma.socialSignIn.findFirst({ where });
    const { count } = await this.prisma.socialSignIn.deleteMany({ where });
    if (count === 0) throw signInExpired();
    return flow;
  }
}
