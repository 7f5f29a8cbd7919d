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
    if (error.status === 403 && error.code === 'suspended') showError(error);
    throw error;
  }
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
  if (tokens.accessToken !== staleAccessToken) return tokens.accessToken;

  const data = { refreshToken: tokens.refreshToken };
  const headers = { 'Idempotency-Key': tokens.refreshKey };
  const renewed = await send({ method: 'post', url: '/auth/refresh', data, headers }).catch(
    async (error) => {
      // Only a refusal ends the session. No answer, or a busy server, does not.
      throw error.status === 401 ? await expireSession() : error;
    },
  );
  if (currentTokens()?.refreshToken !== tokens.refreshToken) throw signedOutError();
  await saveTokens(renewed);
  return renewed.accessToken;
}

let renewal = null;

/** Replaces a refused access token. A refresh token works once, so callers share one call. */
export function renewAccessToken(staleAccessToken) {
  renewal ??= exchangeRefreshToken(staleAccessToken).finally(() => (renewal = null));
  return renewal;
}

async function request(config) {
  const accessToken = currentTokens()?.accessToken;
  const { userId } = useSession.getState();
  try {
    return await send(config, accessToken);
  } catch (error) {
    const isSameUser = useSession.getState().userId === userId;
    if (error.status !== 401 || !accessToken || !isSameUser) throw error;
    return send(config, await renewAccessToken(accessToken));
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

/** For the sign-in routes, where a 401 means wrong details and not a stale token. */
export const postSignedOut = (url, data) => send({ method: 'post', url, data });

export const openSocket = (path) => new WebSocket(SERVER_URL.replace(/^http/, 'ws') + path);
