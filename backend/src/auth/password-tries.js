import { createHmac } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { DAY_MS, normalizeEmail } from '@storage/rules';
import { DatabaseService } from '../database/database.service';
import { Refusal } from '../http/refusals';

const WINDOW_MINUTES = 15;
const TRUST_MS = 90 * DAY_MS;
const WRONG_PER_NETWORK = 10;
/** After so many wrong tries on an account, each strange network gets one, and later none. */
const [WRONG_UNTIL_WARY, WRONG_UNTIL_CLOSED] = [20, 100];

const tooManyTries = () =>
  new Refusal(
    429,
    'too_many_tries',
    `Too many wrong passwords. Wait ${WINDOW_MINUTES} minutes, or reset your password`,
  );

/** What is left for `network` once `tries`, which hold its current one, have all been wrong. */
function triesLeft(tries, network) {
  const wrong = tries.filter(({ wasRight }) => !wasRight);
  const used = wrong.filter((each) => each.network === network).length;
  const isTrusted = tries.some((each) => each.wasRight && each.network === network);
  if (isTrusted || wrong.length <= WRONG_UNTIL_WARY) return WRONG_PER_NETWORK - used;
  return (wrong.length <= WRONG_UNTIL_CLOSED ? 1 : 0) - used;
}

/**
 * Limits wrong passwords per account, across processes and whether or not the account exists.
 * Tries from elsewhere never count against a network that the owner has used.
 */
@Injectable()
@Dependencies(ConfigService, DatabaseService)
export class PasswordTries {
  constructor(config, database) {
    this.isOn = config.get('RATE_LIMITS');
    this.secret = config.get('JWT_SECRET');
    this.tries = database.prisma.passwordTry;
  }

  /** Runs `check`, which resolves to nothing for a wrong password, and returns its result. */
  async limit(accountName, address, check) {
    if (!this.isOn) return check();
    const key = this.keyOf(accountName, address);
    await this.tries.deleteMany({ where: { expiresAt: { lt: new Date() } } });
    // A try counts as wrong until it proves right, so that many at once gain nothing.
    const { id } = await this.record(key, false, WINDOW_MINUTES * 60_000);
    const left = triesLeft(
      await this.tries.findMany({ where: { account: key.account } }),
      key.network,
    );
    if (left < 0) await this.tries.deleteMany({ where: { id } });

    const result = left >= 0 && (await check());
    if (result) await this.trust(accountName, address);
    else if (left <= 0) throw tooManyTries();
    return result;
  }

  /** The owner has shown themselves at this address. */
  async trust(accountName, address) {
    if (!this.isOn) return;
    const key = this.keyOf(accountName, address);
    const { id } = await this.record(key, true, TRUST_MS);
    await this.tries.deleteMany({ where: { ...key, id: { lt: id } } });
  }

  record(key, wasRight, lifetimeMs) {
    const expiresAt = new Date(Date.now() + lifetimeMs);
    return this.tries.create({ data: { ...key, wasRight, expiresAt } });
  }

  keyOf(accountName, address) {
    const hash = (text) => createHmac('sha256', this.secret).update(`try ${text}`).digest('hex');
    const account = hash(normalizeEmail(accountName));
    return { account, network: hash(`${account} ${address}`) };
  }
}
