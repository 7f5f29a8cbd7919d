import { createHash } from 'node:crypto';
import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { unauthorized, unavailable } from '../http/refusals';
import { logger } from '../logging/logger';

const TIMEOUT_MS = 5000;
const CLOCK_TOLERANCE = '1 minute';

// jose throws these when it can't get the issuer's keys, and other JOSEErrors for a bad token.
const KEY_FETCH_FAILURES = [
  errors.JOSEError.code,
  errors.JWKSTimeout.code,
  errors.JWKSInvalid.code,
];
const isBadToken = (error) =>
  error instanceof errors.JOSEError && !KEY_FETCH_FAILURES.includes(error.code);

async function fetchJson(url, request) {
  const response = await fetch(url, { ...request, signal: AbortSignal.timeout(TIMEOUT_MS) });
  const body = await response.json();
  if (!response.ok) throw new Error(`The provider answered ${response.status} ${body.error}`);
  return body;
}

/** One entry of OIDC_PROVIDERS. A `flow` is `{ redirectUri, nonce, codeVerifier }`. */
export class OidcProvider {
  constructor({ id, name, issuer, clientId, clientSecret }) {
    Object.assign(this, { id, name, issuer, clientId, clientSecret });
  }

  async authorizationUrl(state, { redirectUri, nonce, codeVerifier }) {
    const offer = await this.discover().catch((error) => this.refuse(error));
    const url = new URL(offer.authorization_endpoint);
    const parameters = {
      response_type: 'code',
      client_id: this.clientId,
      redirect_uri: redirectUri,
      // Google wants a second scope, and Apple then answers only with a form.
      scope: offer.scopes_supported?.includes('email') ? 'openid email' : 'openid',
      ...(offer.response_modes_supported?.includes('form_post') && { response_mode: 'form_post' }),
      state,
      nonce,
      code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
      code_challenge_method: 'S256',
    };
    for (const [name, value] of Object.entries(parameters)) url.searchParams.set(name, value);
    return url.href;
  }

  /** → the `authId` of whoever the code was issued for. */
  async redeem(code, flow) {
    const tokens = await this.exchange(code, flow).catch((error) => this.refuse(error));
    return this.verify(tokens.id_token, flow.nonce);
  }

  /** → the `authId` of the token's subject. */
  async verify(idToken, nonce) {
    try {
      const { payload } = await jwtVerify(idToken, (await this.discover()).keys, {
        issuer: this.issuer,
        audience: this.clientId,
        requiredClaims: ['sub', 'exp'],
        clockTolerance: CLOCK_TOLERANCE,
      });
      if (nonce && payload.nonce !== nonce) throw new errors.JWTInvalid('The nonce differs');
      return `${this.issuer}|${payload.sub}`;
    } catch (error) {
      return this.refuse(error);
    }
  }

  async exchange(code, { redirectUri, codeVerifier }) {
    const offer = await this.discover();
    const { headers, fields } = this.credentialsFor(offer.token_endpoint_auth_methods_supported);
    const body = new URLSearchParams({
      ...fields,
      grant_type: 'authorization_code',
      code,
      redirect_uri: redirectUri,
      code_verifier: codeVerifier,
    });
    return fetchJson(offer.token_endpoint, { method: 'POST', headers, body, redirect: 'error' });
  }

  /** Basic is the standard's default. Apple takes the secret only in the form. */
  credentialsFor(methods = []) {
    const { clientId: client_id, clientSecret: client_secret } = this;
    if (!client_secret) return { fields: { client_id } };
    if (methods.includes('client_secret_post')) return { fields: { client_id, client_secret } };
    const pair = [client_id, client_secret].map(encodeURIComponent).join(':');
    return { headers: { Authorization: `Basic ${btoa(pair)}` } };
  }

  async discover() {
    if (!this.offer) {
      const offer = await fetchJson(
        `${this.issuer.replace(/\/$/, '')}/.well-known/openid-configuration`,
      );
      this.offer = { ...offer, keys: createRemoteJWKSet(new URL(offer.jwks_uri)) };
    }
    return this.offer;
  }

  refuse(err) {
    const { name, issuer } = this;
    if (isBadToken(err))
      throw unauthorized('bad_id_token', `Signing in with ${name} failed. Try again`);
    logger.warn({ err, issuer }, 'The sign-in provider failed. Check OIDC_PROVIDERS');
    throw unavailable('provider_unavailable', `${name} is not answering. Try again later`);
  }
}
