// Steps that happen on a web page: sign-in providers, the payment gateway and the ID check.
import { makeRedirectUri } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { startSocialSignIn, startVerification } from '../api/account';
import { fetchSetupPage } from '../api/payments';
import { SERVER_URL } from '../device/serverUrl';
import { showPage, showPageUntilReturn } from './browserWindow';

const addressOf = ({ url }) => new URL(url, SERVER_URL).href;

/** The parameters with which a page comes back to the app. None if the user closes it. */
async function answerFrom(fetchLink) {
  const returnUrl = makeRedirectUri();
  const url = await showPageUntilReturn(fetchLink(returnUrl).then(addressOf), returnUrl);
  return url ? new URL(url).searchParams : new URLSearchParams();
}

/**
 * Resolves to `{ code, verifier }`, or to nothing if the user backs out. The verifier is in no URL,
 * so another app that catches the return address can't use the code.
 */
export async function obtainSignInProof({ id, name }) {
  const verifier = randomUUID();
  const answer = await answerFrom(async (returnUrl) => {
    const challenge = await digestStringAsync(CryptoDigestAlgorithm.SHA256, verifier);
    return startSocialSignIn({ provider: id, returnUrl, challenge });
  });
  if (answer.get('error') === 'failed') {
    throw new Error(`Signing in with ${name} didn't work. Try again.`);
  }
  return answer.has('code') ? { code: answer.get('code'), verifier } : undefined;
}

/** Card and bank numbers are typed on the gateway's page, which hands back a token. */
export async function obtainGatewayToken(kind) {
  const answer = await answerFrom((returnUrl) => fetchSetupPage(kind, returnUrl));
  return answer.get('token');
}

export const openIdCheck = () => showPage(startVerification().then(addressOf));
