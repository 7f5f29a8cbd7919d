import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

export const PROVIDER_KEY = 'sk_test_notarealkey';

const MINIMUM_CHARGE = { EUR: 50, GBP: 30 };
const DECLINED_CARDS = ['needs_3ds', 'expired', 'stolen'];

/**
 * The provider of the example in docs/gateway.md, with the habits of real ones. It returns only to
 * HTTPS, can't look a key up, and pays out only from a charge. Clear `replies` to forget all keys.
 */
class StrictProvider {
  /** Money that moved. */
  books = [];
  replies = new Map();
  /** 'before' or 'after' an order is carried out, it answers 503. */
  outage = null;
  hasBalance = true;

  server = createServer(async (request, response) => {
    const [status, body] = this.answer(request, await text(request));
    response.writeHead(status).end(JSON.stringify(body));
  });

  get url() {
    return `http://127.0.0.1:${this.server.address().port}`;
  }

  ledger({ id }) {
    const orders = this.books.filter(({ bookingId }) => bookingId === id);
    return orders.map(({ path, amount }) => `${path} ${amount}`);
  }

  answer({ url: path, headers }, sent) {
    const { authorization, 'idempotency-key': key } = headers;
    const unavailable = [
      503,
      { message: `Too busy to serve ${authorization} for ana@example.com` },
    ];
    if (authorization !== `Bearer ${PROVIDER_KEY}`) return [401, { message: 'Unknown key' }];
    if (headers['content-type'] !== 'application/json') return [400, { code: 'invalid_request' }];
    if (this.outage === 'before') return unavailable;
    if (!this.replies.has(key))
      this.replies.set(key, { sent, reply: this.carryOut(path, JSON.parse(sent)) });
    const first = this.replies.get(key);
    if (first.sent !== sent) return [409, { message: 'This key came with another body' }];
    return this.outage === 'after' ? unavailable : first.reply;
  }

  carryOut(path, body) {
    if (path === '/setup-pages') {
      const isSecure = body.returnTo.startsWith('https://');
      return isSecure ? [200, { url: `${body.returnTo}?token=tok%2F1&session=9` }] : [400, {}];
    }
    if (body.token) return [200, { ref: body.token, brand: 'Visa', last4: '4242' }];
    if (DECLINED_CARDS.includes(body.target)) return [402, { code: body.target }];
    if (!this.isValid(path, body)) return [400, { code: 'invalid_request' }];
    const id = `order_${this.books.length}`;
    this.books.push({ ...body, path, id });
    return [200, { id, status: 'settled' }];
  }

  isValid(path, { target, chargeRef, amount, currency }) {
    if (path === '/charges') return target !== 'detached' && amount >= MINIMUM_CHARGE[currency];
    const source = path === '/refunds' ? target : chargeRef;
    return (
      this.hasBalance && this.books.some((order) => order.id === source && order.amount >= amount)
    );
  }

  stop() {
    this.server.close();
    this.server.closeAllConnections();
  }
}

export async function startStrictProvider() {
  const provider = new StrictProvider();
  await once(provider.server.listen(0, '127.0.0.1'), 'listening');
  return provider;
}
