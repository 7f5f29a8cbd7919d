// A sign-in provider on loopback that refuses whatever Apple, Google or the standard would.
import assert from 'node:assert/strict';
import { createHash, generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { JwtService } from '@nestjs/jwt';
import express from 'express';
import { bodyOf, clientFor } from './client';

const CLIENT_ID = 'storage-app';
const SECRET = 'a secret: with + and %';
export const VERIFIER = 'a secret that only the app under test knows';

const sha256 = (text, encoding) => createHash('sha256').update(text).digest(encoding);

class Provider {
  grants = new Map();
  keys = generateKeyPairSync('ec', { namedCurve: 'P-256' });

  async start(id, { secretIn, postsAnswer }) {
    Object.assign(this, { secretIn, postsAnswer, returnPath: `/auth/social/${id}/return` });
    this.listener = express()
      .get('/.well-known/openid-configuration', (_request, response) => response.json(this.offer()))
      .get('/keys', (_request, response) =>
        response.json({ keys: [this.keys.publicKey.export({ format: 'jwk' })] }),
      )
      .post('/token', express.urlencoded(), (request, response) =>
        response.json(this.redeem(request)),
      )
      .use((_error, _request, response, _next) =>
        response.status(400).json({ error: 'invalid_grant' }),
      )
      .listen(0, '127.0.0.1');
    await once(this.listener, 'listening');
    const issuer = `http://127.0.0.1:${this.listener.address().port}`;
    this.setting = {
      id,
      name: `${id} ID`,
      issuer,
      clientId: CLIENT_ID,
      clientSecret: secretIn && SECRET,
    };
    this.flow = {
      provider: id,
      returnUrl: 'storagemarketplace://',
      challenge: sha256(VERIFIER, 'hex'),
    };
    return this;
  }

  offer() {
    const { issuer } = this.setting;
    return {
      issuer,
      authorization_endpoint: `${issuer}/authorize`,
      token_endpoint: `${issuer}/token`,
      jwks_uri: `${issuer}/keys`,
      scopes_supported: ['openid', 'email'],
      ...(this.postsAnswer && { response_modes_supported: ['query', 'fragment', 'form_post'] }),
      ...(this.secretIn === 'form' && {
        token_endpoint_auth_methods_supported: ['client_secret_post'],
      }),
    };
  }

  idToken(claims) {
    const usual = { iss: this.setting.issuer, sub: 'ana', aud: CLIENT_ID, exp: 2 ** 32 };
    return new JwtService().sign(
      { ...usual, ...claims },
      { privateKey: this.keys.privateKey, algorithm: 'ES256' },
    );
  }

  /** Starts a sign-in at `server`, and agrees to it. → the answer for the return address. */
  async authorize(server, claims) {
    const { url } = await bodyOf(clientFor(server).post('/auth/social/start', this.flow));
    const { state, nonce, code_challenge, ...fixed } = Object.fromEntries(
      new URL(url).searchParams,
    );
    assert(state && nonce && code_challenge);
    assert.deepEqual(fixed, {
      response_type: 'code',
      client_id: CLIENT_ID,
      redirect_uri: server.url + this.returnPath,
      scope: 'openid email',
      code_challenge_method: 'S256',
      ...(this.postsAnswer && { response_mode: 'form_post' }),
    });
    const code = randomUUID();
    this.grants.set(code, { ...fixed, code_challenge, claims: { nonce, ...claims } });
    return { state, code, user: '{"email":"ana@example.com"}' };
  }

  deliver(server, answer) {
    const browser = clientFor(server);
    if (!this.postsAnswer) return browser.get(this.returnPath).query(answer);
    return browser.post(this.returnPath).type('form').send(answer);
  }

  redeem({ headers, body: { code, code_verifier, ...fixed } }) {
    const grant = this.grants.get(code);
    assert(this.grants.delete(code));
    assert.equal(sha256(code_verifier, 'base64url'), grant.code_challenge);
    assert.deepEqual(fixed, {
      grant_type: 'authorization_code',
      redirect_uri: grant.redirect_uri,
      ...(this.secretIn !== 'header' && { client_id: CLIENT_ID }),
      ...(this.secretIn === 'form' && { client_secret: SECRET }),
    });
    const basic = headers.authorization && atob(headers.authorization.replace('Basic ', ''));
    const expected = this.secretIn === 'header' ? [CLIENT_ID, SECRET] : undefined;
    assert.deepEqual(basic?.split(':').map(decodeURIComponent), expected);
    return {
      token_type: 'Bearer',
      access_token: randomUUID(),
      id_token: this.idToken(grant.claims),
    };
  }

  stop() {
    this.listener.close().closeAllConnections();
  }
}

/** `secretIn` is 'form' or 'header'. Apple is `{ secretIn: 'form', postsAnswer: true }`. */
export const startOidcProvider = (id, options = {}) => new Provider().start(id, options);
