// Steps that happen on a web page: sign-in providers, the payment gateway and the ID check.
import { makeRedirectUri } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import * as WebBrowser from 'expo-web-browser';
import { startSocialSignIn, startVerification } from '../api/account';
import { fetchSetupPage } from '../api/payments';
import { SERVER_URL } from '../device/serverUrl';

// In a browser, those pages return to a pop-up that runs this app. This hands the result back.
WebBrowser.maybeCompleteAuthSession();

/**
 * Resolves to `{ code, verifier }`, or to nothing if the user backs out. The verifier is in no URL,
 * so another app that catches the return address can't use the code.
 */
export async function obtainSignInProof({ id, name }) {
  const [verifier, returnUrl] = [randomUUID(), makeRedirectUri()];
  const challenge = await digestStringAsync(CryptoDigestAlgorithm.SHA256, verifier);
  const { url } = await startSocialSignIn({ provider: id, returnUrl, challenge });
  const result = await WebBrowser.openAuthSessionAsync(url, returnUrl);
  if (result.type !== 'success') return undefined;

  const answer = new URL(result.url).searchParams;
  if (answer.has('code')) return { code: answer.get('code'), verifier };
  if (answer.get('error') === 'cancelled') return undefined;
  throw new Error(`Signing in with ${name} didn't work. Try again.`);
}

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
