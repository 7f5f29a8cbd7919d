import { existsSync } from 'node:fs';
import { defer, firstValueFrom, timeout } from 'rxjs';
import { unavailable } from '../http/refusals';
import { logger } from '../logging/logger';
import { StartupError } from '../startup-error';
import { keepToOneMoneyMode } from './money-mode';

/** The sandbox provides this gateway. */
export const TEST_GATEWAY = Symbol('TEST_GATEWAY');

// Two calls in a row must still answer within the app's 15 s.
const ANSWER_MS = 6000;
const METHOD_BY_KIND = { charge: 'charge', refund: 'refund', payout: 'payOut' };
const METHODS = [
  'setupUrl',
  'saveCard',
  'savePayoutAccount',
  'lookUp',
  ...Object.values(METHOD_BY_KIND),
];

async function loadOperatorGateway(file) {
  if (!existsSync(file)) throw new StartupError(`PAYMENT_GATEWAY: there is no file at ${file}.`);
  // `require` takes ES modules too. Babel would turn an `import()` into one anyway.
  const gateway = await require(file).createGateway?.();
  const missing = METHODS.filter((name) => typeof gateway?.[name] !== 'function');
  if (missing.length > 0) {
    throw new StartupError(`PAYMENT_GATEWAY: createGateway() must give ${missing.join(', ')}.`);
  }
  return gateway;
}

const isText = (value) => typeof value === 'string' && value !== '';

/** Anything but a clear yes with a reference, or a clear no, leaves the order unknown. */
function clearAnswer(answer) {
  const { succeeded, ref } = answer ?? {};
  if (succeeded === false) return { succeeded };
  if (succeeded === true && isText(ref)) return { succeeded, ref };
  logger.warn('The payment gateway gave an answer that is not { succeeded, ref }');
  throw new Error('Unclear answer');
}

/** Wraps the payment gateway. An order's answer is { succeeded, ref }, or undefined if unknown. */
export class GatewayService {
  static async open(config, database, testGateway) {
    const [file, isSandbox] = [config.get('PAYMENT_GATEWAY'), config.get('SANDBOX')];
    if (!file && !isSandbox) return new GatewayService();
    const gateway = file ? await loadOperatorGateway(file) : testGateway;
    await keepToOneMoneyMode(database.prisma, !isSandbox);
    return new GatewayService(gateway);
  }

  constructor(gateway) {
    this.gateway = gateway;
  }

  async call(method, argument) {
    if (!this.gateway) throw unavailable('no_gateway', 'Payments are not set up on this server');
    try {
      const answer = defer(async () => this.gateway[method](argument));
      return await firstValueFrom(answer.pipe(timeout(ANSWER_MS)));
    } catch (error) {
      logger.warn({ method, reason: error.name }, 'The payment gateway did not answer');
      throw unavailable('gateway_silent', "The payment service didn't answer. Try again");
    }
  }

  /** Saves a card or an account. Null if it is refused, and otherwise text in each of `fields`. */
  async save(method, argument, fields) {
    const saved = await this.call(method, argument);
    if (!saved || fields.every((field) => isText(saved[field]))) return saved;
    logger.error({ method, fields }, "The payment gateway's answer must have these as strings");
    throw unavailable('gateway_unclear', "The payment service's answer was unclear. Try again");
  }

  /** Sends an order. If the answer is lost, asks once what became of it. */
  async send({ key, bookingId, kind, target, amount, currency }) {
    if (!target) return { succeeded: false };
    return this.call(METHOD_BY_KIND[kind], { key, bookingId, target, amount, currency })
      .then(clearAnswer)
      .catch(() => this.lookUp(key))
      .catch(() => undefined);
  }

  /** For an order that may have been sent before: sends it only if the gateway has never seen it. */
  settle(transfer) {
    return this.lookUp(transfer.key).then(
      (answer) => answer ?? this.send(transfer),
      () => undefined,
    );
  }

  /** Null if the gateway has never seen the key. */
  async lookUp(key) {
    const answer = await this.call('lookUp', key);
    return answer ? clearAnswer(answer) : null;
  }
}
