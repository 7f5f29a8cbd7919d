import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import WebSocket from 'ws';
import { makeHost, makeTenant, publishListing } from './actors';
import { bodyOf } from './client';

/** A tenant and a host with a thread between them. */
export async function startThread(server) {
  const [tenant, host] = [await makeTenant(server), await makeHost(server)];
  const listing = await publishListing(host);
  const thread = await bodyOf(tenant.post('/threads', { listingId: listing.id }));
  return { tenant, host, listing, thread };
}

class TestSocket {
  unread = [];

  constructor(socket) {
    this.socket = socket;
    socket.on('message', (bytes) => this.unread.push(JSON.parse(bytes)));
    /** Resolves to the close code. */
    this.closed = new Promise((resolve) => socket.on('close', resolve));
  }

  emit(event, data) {
    this.socket.send(JSON.stringify({ event, data }));
  }

  /** The data of the oldest unread frame with one of these events. */
  async next(...events) {
    const position = () => this.unread.findIndex(({ event }) => events.includes(event));
    const signal = AbortSignal.timeout(20_000);
    while (position() < 0) {
      await once(this.socket, 'message', { signal }).catch((cause) => {
        const state = this.socket.readyState === WebSocket.OPEN ? 'open' : 'closed';
        throw new Error(`No ${events.join(' or ')} came. The socket is ${state}`, { cause });
      });
    }
    return this.unread.splice(position(), 1)[0].data;
  }

  /** Resolves to the acknowledged message, or to the refusal. */
  say(message) {
    this.emit('message.send', { clientId: randomUUID(), ...message });
    return this.next('message.ack', 'error');
  }
}

export async function openSocketAt(server, path) {
  const socket = new WebSocket(server.url.replace('http', 'ws') + path);
  const wrapped = new TestSocket(socket);
  await once(socket, 'open');
  return wrapped;
}

export const openSocket = (server, threadId) => openSocketAt(server, `/ws?thread=${threadId}`);

async function signIn(socket, { token }) {
  socket.emit('auth', { token });
  await socket.next('ready');
  return socket;
}

export const joinThread = async (client, threadId, server = client.server) =>
  signIn(await openSocket(server, threadId), client);

export const joinLive = async (client, server = client.server) =>
  signIn(await openSocketAt(server, '/live'), client);
