import { FAILURE_REASONS, HOUR_MS, toMs } from '@storage/rules';
import { defer, firstValueFrom, timeout } from 'rxjs';
import { unavailable } from '../http/refusals';
import { logger } from '../logging/logger';
import { describeFault } from './gateway-fault';
import { loadOperatorGateway } from './gateway-module';
import { keepToOneMoneyMode } from './money-mode';

/** The sandbox provides this gateway. */
export const TEST_GATEWAY = Symbol('TEST_GATEWAY');

// Two calls in a row must still answer within the app's 15 s.
const ANSWER_MS = 6000;
const USUAL_KEY_LIFETIME_HOURS = 24;
// An order sent again at the last moment could arrive after its key is forgotten.
const SAFETY_MARGIN_HOURS = 1;
const METHOD_BY_KIND = { charge: 'charge', refund: 'refund', payout: 'payOut' };

const isText = (value) => typeof value === 'string' && value !== '';

/** Anything but a clear yes with a reference, or a clear no, leaves the order unknown. */
function clearAnswer(answer) {
  const { succeeded, ref, reason } = answer ?? {};
  if (succeeded === true && isText(ref)) return { succeeded, ref };
  if (succeeded === false) {
    return { succeeded, reason: FAILURE_REASONS.find((known) => known === reason) };
  }
  logger.warn('The payment gateway gave an answer that is not { succeeded, ref }');
  throw new Error('Unclear answer');
}

const late = (answer) => answer && { ...answer, isLate: true };

/** Wraps the payment gateway. An answer is { succeeded, ref, reason }, or undefined if unknown. */
export class GatewayService {
  static async open(config, database, clock, testGateway) {
    const [file, isSandbox] = [config.get('PAYMENT_GATEWAY'), config.get('SANDBOX')];
    if (!file && !isSandbox) return new GatewayService(undefined, clock);
    const gateway = file ? await loadOperatorGateway(file) : testGateway;
    await keepToOneMoneyMode(database.prisma, !isSandbox);
    return new GatewayService(gateway, clock);
  }

  constructor(gateway, clock) {
    const { currencies, minimumCharge, minimumPayout, keyLifetimeHours } = gateway ?? {};
    this.gateway = gateway;
    this.clock = clock;
    this.limits = { currencies, minimumCharge, minimumPayout };
    this.resendHours = (keyLifetimeHours ?? USUAL_KEY_LIFETIME_HOURS) - SAFETY_MARGIN_HOURS;
  }

  async call(method, argument) {
    if (!this.gateway) throw unavailable('no_gateway', 'Payments are not set up on this server');
    try {
      const answer = defer(async () => this.gateway[method](argument));
      return await firstValueFrom(answer.pipe(timeout(ANSWER_MS)));
    } catch (error) {
      const key = method === 'lookUp' ? argument : argument.key;
      const fault = describeFault(error, argument);
      logger.warn({ method, key, ...fault }, 'The payment gateway did not answer');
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
  async send({ key, bookingId, kind, target, amount, currency, chargeRef }) {
    if (!target) return { succeeded: false };
    const method = METHOD_BY_KIND[kind];
    const order = { key, bookingId, target, amount, currency, ...(chargeRef && { chargeRef }) };
    const answer = await this.call(method, order)
      .then(clearAnswer)
      .catch(() => this.lookUp(key))
      .catch(() => undefined);
    if (answer?.succeeded === false) {
      logger.info({ method, key, reason: answer.reason }, 'The payment gateway refused an order');
    }
    return answer;
  }

  async resend(transfer) {
    return late(await this.send(transfer));
  }

  /**
   * For an order that may have been sent before. Once the provider may have forgotten its key,
   * sending it again could move the money twice, so it is left to support.
   */
  settle(transfer) {
    const isKeyRemembered =
      this.clock.now() - toMs(transfer.createdAt) < this.resendHours * HOUR_MS;
    return this.lookUp(transfer.key).then(
      (answer) =>
        late(answer) ?? (transfer.mayResend && isKeyRemembered ? this.resend(transfer) : undefined),
      () => undefined,
    );
  }

  /** Null if the gateway doesn't know the key, or can't look one up. */
  async lookUp(key) {
    const answer = this.gateway?.lookUp && (await this.call('lookUp', key));
    return answer ? clearAnswer(answer) : null;
  }
}
