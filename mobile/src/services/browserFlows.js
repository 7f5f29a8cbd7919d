// Steps that happen on a web page: sign-in providers, the payment gateway and the ID check.
import {
  AuthRequest,
  exchangeCodeAsync,
  fetchDiscoveryAsync,
  makeRedirectUri,
} from 'expo-auth-session';
import * as WebBrowser from 'expo-web-browser';
import { startVerification } from '../api/account';
import { fetchSetupPage } from '../api/payments';
import { SERVER_URL } from '../device/serverUrl';

// In a browser, those pages return to a pop-up that runs this app. This hands the result back.
WebBrowser.maybeCompleteAuthSession();

async function askProvider({ issuer, clientId }) {
  const discovery = await fetchDiscoveryAsync(issuer);
  const redirectUri = makeRedirectUri();
  const request = new AuthRequest({ clientId, redirectUri, scopes: ['openid'] });
  const result = await request.promptAsync(discovery);
  if (result.type === 'error' && result.error?.code !== 'access_denied') throw result.error;
  if (result.type !== 'success') return undefined;

  const extraParams = { code_verifier: request.codeVerifier };
  const exchange = { clientId, redirectUri, code: result.params.code, extraParams };
  return (await exchangeCodeAsync(exchange, discovery)).idToken;
}

/** OpenID Connect's code flow with PKCE. Resolves to nothing if the user backs out. */
export const obtainIdToken = (provider) =>
  askProvider(provider).catch((cause) => {
    throw new Error(`Signing in with ${provider.name} didn't work. Try again.`, { cause });
  });

/** Card and bank numbers are typed on the gateway's page, which hands back a token. */
export async function obtainGatewayToken(kind) {
  const returnUrl = makeRedirectUri();
  const { url } = await fetchSetupPage(kind, returnUrl);
  const result = await WebBrowser.openAuthSessionAsync(url, returnUrl);
  return result.type === 'success' ? new URL(result.url).searchParams.get('token') : null;
}

export async function openIdCheck() {
  const { url } = await startVerification();
  await WebBrowser.openBrowserAsync(new URL(url, SERVER_URL).href);
}
