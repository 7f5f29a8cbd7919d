import axios from 'axios';
import { recheckConnection } from '../device/connectivity';
import { SERVER_URL } from '../device/serverUrl';
import { showError, showToast } from '../device/toast';
import { currentTokens, dropTokens, loadTokens, saveTokens } from '../device/tokens';
import { noteServerTime } from '../stores/serverClock';
import { useSession } from '../stores/session';
import { ApiError, toApiError } from './ApiError';

const TIMEOUT_MS = 15_000;

const transport = axios.create({ baseURL: SERVER_URL, timeout: TIMEOUT_MS });

const signedOutError = () =>
  new ApiError({ status: 401, code: 'signed_out', message: 'Please sign in again.' });

async function send(config, accessToken) {
  const authorization = accessToken && { Authorization: `Bearer ${accessToken}` };
  try {
    const response = await transport({
      ...config,
      headers: { ...config.headers, ...authorization },
    });
    noteServerTime(response.headers['x-server-time']);
    return response.data;
  } catch (failure) {
    const error = toApiError(failure);
    if (error.isNetwork && !axios.isCancel(failure)) recheckConnection();
    throw error;
  }
}

let forgetUser;

/** Names what erases this device's data, once it proves to belong to nobody who can come back. */
export function onUserGone(handler) {
  forgetUser = handler;
}

async function abandonSession(reason) {
  await forgetUser();
  showToast(reason, { tone: 'info' });
  return signedOutError();
}

async function expireSession() {
  if (useSession.getState().isSignedIn) {
    showToast('Your session has ended', { message: 'Please sign in again.', tone: 'info' });
  }
  useSession.setState({ isSignedIn: false });
  await dropTokens();
  return signedOutError();
}

async function exchangeRefreshToken(staleAccessToken) {
  // Another browser tab may have refreshed already.
  const tokens = await loadTokens();
  if (!tokens) throw await expireSession();
  if (tokens.userId && tokens.userId !== useSession.getState().userId) {
    throw await abandonSession('Someone else signed in on this device');
  }
  if (tokens.accessToken !== staleAccessToken) return tokens.accessToken;

  const data = { refreshToken: tokens.refreshToken };
  const headers = { 'Idempotency-Key': tokens.refreshKey };
  const assertStillCurrent = () => {
    if (currentTokens()?.refreshToken !== tokens.refreshToken) throw signedOutError();
  };
  const renewed = await send({ method: 'post', url: '/auth/refresh', data, headers }).catch(
    async (error) => {
      assertStillCurrent();
      if (error.code === 'account_deleted') throw await abandonSession('Your account is deleted');
      // Only a refusal ends the session. No answer, or a busy server, does not.
      throw error.status === 401 ? await expireSession() : error;
    },
  );
  assertStillCurrent();
  await saveTokens(renewed, useSession.getState().userId);
  return renewed.accessToken;
}

let renewal = null;

/** Replaces a refused access token. A refresh token works once, so callers share one call. */
export function renewAccessToken(staleAccessToken) {
  renewal ??= exchangeRefreshToken(staleAccessToken).finally(() => (renewal = null));
  return renewal;
}

function showIfSuspended(error) {
  if (error.status === 403 && error.code === 'suspended') showError(error);
  throw error;
}

async function request(config) {
  const accessToken = currentTokens()?.accessToken;
  const { userId } = useSession.getState();
  // Whatever comes back after its user has left must neither show nor be tried again.
  const assertSameUser = () => {
    if (useSession.getState().userId !== userId) throw signedOutError();
  };
  const sendWith = (token) => send(config, token).finally(assertSameUser).catch(showIfSuspended);
  try {
    return await sendWith(accessToken);
  } catch (error) {
    assertSameUser();
    if (error.status !== 401 || !accessToken) throw error;
    return sendWith(await renewAccessToken(accessToken).finally(assertSameUser));
  }
}

/** Each call resolves to the reply's body, or rejects with an ApiError. */
export const http = {
  get: (url, params, config) => request({ method: 'get', url, params, ...config }),
  delete: (url, params, config) => request({ method: 'delete', url, params, ...config }),
  post: (url, data, config) => request({ method: 'post', url, data, ...config }),
  put: (url, data, config) => request({ method: 'put', url, data, ...config }),
  patch: (url, data, config) => request({ method: 'patch', url, data, ...config }),
};

/** Finding it gone is success too: an earlier try may have lost its reply. Then this gives null. */
export const ensureDeleted = (url) =>
  http.delete(url).catch((error) => (error.status === 404 ? null : Promise.reject(error)));

/** For the sign-in routes, where a 401 means wrong details and not a stale token. */
export const postSignedOut = (url, data) => send({ method: 'post', url, data });
