import { CHAT_CLOSE_CODE_BASE } from '@storage/rules';
import { SERVER_URL } from '../device/serverUrl';
import { currentTokens } from '../device/tokens';
import { renewAccessToken } from './client';

/**
 * Opens a socket and signs in on it, with `auth` beside the token. `onLost(status)` gets the
 * HTTP status of a refusal, and is not called after `close()`.
 */
export function openSocket(path, { auth, onFrame, onLost }) {
  const token = currentTokens()?.accessToken;
  const socket = new WebSocket(SERVER_URL.replace(/^http/, 'ws') + path);
  const emit = (event, data) => socket.send(JSON.stringify({ event, data }));

  socket.onopen = () => emit('auth', { token, ...auth });
  socket.onmessage = ({ data }) => onFrame(JSON.parse(data));
  socket.onclose = ({ code }) => {
    const status = code - CHAT_CLOSE_CODE_BASE;
    // If this fails, the next try is refused as well and asks again.
    if (status === 401) renewAccessToken(token).catch(() => {});
    onLost(status);
  };
  return {
    emit,
    close: () => Object.assign(socket, { onopen: null, onmessage: null, onclose: null }).close(),
  };
}
