import { on } from 'node:events';
import { CHAT_CLOSE_CODE_BASE, CHAT_LIMITS } from '@storage/rules';
import { notSignedIn, Refusal } from './refusals';
import { logger } from '../logging/logger';

const PING_MS = 30_000;
const MAX_FRAMES_WAITING = 16;
const MAX_UNREAD_BYTES = 1024 * 1024;
const SERVER_ERROR = 1011;

function parseFrame(bytes) {
  try {
    const { event, data } = JSON.parse(bytes);
    return { event, data: data instanceof Object && !Array.isArray(data) ? data : {} };
  } catch {
    return { data: {} };
  }
}

/** One WebSocket, spoken in `{ event, data }` frames. `user` follows sign-in. */
export class FrameSocket {
  constructor(socket) {
    this.socket = socket;
    this.dropWhenSilent();
  }

  /** Hands frames to `admit` until it has set `user`, and then to `receive`. Ends with the socket. */
  async serve({ admit, receive }) {
    const endStranger = () => this.user ?? this.end(notSignedIn());
    const deadline = setTimeout(endStranger, CHAT_LIMITS.authSeconds * 1000);
    for await (const frame of this.frames()) {
      await (this.user ? receive : admit)(frame).catch((error) => this.end(error));
    }
    clearTimeout(deadline);
  }

  /** Frames in order. Reading pauses while too many wait. Unreadable ones have no `event`. */
  async *frames() {
    const options = { close: ['close'], highWaterMark: MAX_FRAMES_WAITING };
    try {
      for await (const [bytes] of on(this.socket, 'message', options)) {
        if (!this.isEnded) yield parseFrame(bytes);
      }
    } catch {
      // A frame that is too large or breaks the protocol: ws closes with the matching code.
    }
  }

  send(event, data) {
    // A client that doesn't read is dropped. It catches up from the history.
    if (this.socket.bufferedAmount > MAX_UNREAD_BYTES) this.socket.terminate();
    else this.socket.send(JSON.stringify({ event, data }));
  }

  /** With a `clientId`, only that message is refused, and for good. */
  refuse(refusal, clientId) {
    this.send('error', { ...refusal.getResponse(), clientId });
  }

  /** Says why, and closes. After a fault of ours the client reconnects and sends again. */
  end(error) {
    this.isEnded = true;
    if (error instanceof Refusal) {
      this.refuse(error);
      this.socket.close(CHAT_CLOSE_CODE_BASE + error.getStatus());
    } else {
      logger.error({ err: error }, 'A socket failed');
      this.socket.close(SERVER_ERROR);
    }
  }

  dropWhenSilent() {
    let hasAnswered = true;
    const timer = setInterval(() => {
      if (!hasAnswered) return this.socket.terminate();
      hasAnswered = false;
      this.socket.ping();
    }, PING_MS);
    this.socket.on('pong', () => (hasAnswered = true));
    this.socket.on('close', () => clearInterval(timer));
  }
}

export class SocketGroups extends Map {
  members(key) {
    return [...(this.get(key) ?? [])];
  }

  add(key, socket) {
    this.set(key, (this.get(key) ?? new Set()).add(socket));
  }

  remove(key, socket) {
    this.get(key)?.delete(socket);
    if (this.get(key)?.size === 0) this.delete(key);
  }
}
