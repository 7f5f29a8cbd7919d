import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

function deferred() {
  const parts = {};
  parts.promise = new Promise((resolve) => (parts.resolve = resolve));
  return parts;
}

/**
 * A payment provider that lives in the test, so its books outlive any server or database.
 * It honours idempotency keys, but notes each delivery: tests can tell a resend from a look-up.
 */
class Provider {
  /** While set, every call gets this HTTP status and nothing is carried out. */
  failWith = null;
  deliveries = [];
  answers = new Map();
  stalls = [];
  garbled = new Map();

  server = createServer(async (request, response) => {
    const argument = await json(request).catch(() => undefined);
    if (this.failWith || !argument) return response.writeHead(this.failWith ?? 400).end();
    response.end(JSON.stringify(await this.answer(request.url.slice(1), argument)));
  });

  /** The settings that make a server use this provider. */
  get env() {
    return {
      PAYMENT_GATEWAY: require.resolve('./http-gateway.mjs'),
      PROVIDER_URL: `http://127.0.0.1:${this.server.address().port}`,
    };
  }

  /** Holds the booking's orders of a kind, and their look-ups, 'before' or 'after' money moves. */
  stall(bookingId, kind, when) {
    const [reached, released] = [deferred(), deferred()];
    const stall = { bookingId, kind, when, reached, released, keys: new Set(), arrivals: [] };
    this.stalls.push(stall);
    const lift = () => (this.stalls = this.stalls.filter((other) => other !== stall));
    return {
      reached: reached.promise,
      /** 'order' or 'look-up' for each call that was held. */
      arrivals: stall.arrivals,
      release() {
        lift();
        released.resolve();
      },
      /** What is held is never answered, nor carried out if it wasn't yet. */
      drop: lift,
    };
  }

  /** The booking's next order is carried out, but answered with `reply`. */
  garble(bookingId, reply) {
    this.garbled.set(bookingId, reply);
  }

  /** Money that moved, as 'charge 3000', oldest first. */
  ledger(bookingId) {
    return [...this.answers.values()]
      .filter((order) => order.bookingId === bookingId && order.answer.succeeded)
      .map(({ kind, amount }) => `${kind} ${amount}`);
  }

  /** Orders that arrived again after they had been carried out. */
  resent(bookingId) {
    return this.deliveries.filter((order) => order.bookingId === bookingId && order.isRepeat);
  }

  answer(method, argument) {
    if (method === 'lookUp') return this.lookUp(argument);
    if (method.startsWith('save')) return { ref: argument.token, brand: 'Visa', last4: '4242' };
    return this.carryOut({ ...argument, kind: method });
  }

  async lookUp(key) {
    const stall = this.stalls.find(({ keys }) => keys.has(key));
    stall?.arrivals.push('look-up');
    await stall?.released.promise;
    return this.answers.get(key)?.answer ?? null;
  }

  async carryOut(order) {
    const { key, bookingId, target } = order;
    await this.pause(order, 'before');
    const isRepeat = this.answers.has(key);
    this.deliveries.push({ ...order, isRepeat });
    const answer = { succeeded: target !== 'sandbox_declined', ref: `order_${key}` };
    if (!isRepeat) this.answers.set(key, { ...order, answer });
    await this.pause(order, 'after');
    const reply = this.garbled.has(bookingId) ? this.garbled.get(bookingId) : answer;
    this.garbled.delete(bookingId);
    return reply;
  }

  pause({ key, bookingId, kind }, when) {
    const stall = this.stalls.find(
      (each) => each.bookingId === bookingId && each.kind === kind && each.when === when,
    );
    stall?.keys.add(key);
    stall?.arrivals.push('order');
    stall?.reached.resolve();
    return stall?.released.promise;
  }

  stop() {
    this.server.close();
    this.server.closeAllConnections();
  }
}

export async function startProvider() {
  const provider = new Provider();
  await once(provider.server.listen(0, '127.0.0.1'), 'listening');
  return provider;
}
