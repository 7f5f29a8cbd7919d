import { HOUR_MS } from '@storage/rules';
import { makeHost, makeTenant } from '../../support/actors';
import { dealIn, serverNow } from '../../support/bookings';
import { runSupport } from '../../support/cli';
import { runSql } from '../../support/database';
import { startServer } from '../../support/server';
import { startProvider } from './provider';
import { eventually } from './wait';

// 2.5 m² at €12, as `dealIn` books it.
export const [CHARGE, REFUND, PAYOUT] = ['charge 3000', 'refund 3000', 'payout 2550'];

const ADVANCE_CLOCK = `
  INSERT INTO "SandboxClock" VALUES (1, $1)
  ON CONFLICT (id) DO UPDATE SET "offsetMs" = "SandboxClock"."offsetMs" + $1`;

/** A server on PostgreSQL with an operator's gateway module, one tenant and one host. */
export class Rig {
  async start(env, options) {
    this.provider = await startProvider();
    this.server = await startServer({ env: { ...this.provider.env, ...env }, ...options });
    [this.tenant, this.host] = await Promise.all([makeTenant(this.server), makeHost(this.server)]);
  }

  async stop() {
    this.provider.stop();
    await this.server.stop();
  }

  /** A booking on a new 10 m² listing, unless `options` name one. */
  deal(state, options) {
    return dealIn(this.server, state, { tenant: this.tenant, host: this.host, ...options });
  }

  deals(count, state, options) {
    return Promise.all(Array.from({ length: count }, () => this.deal(state, options)));
  }

  sql(text, ...values) {
    return runSql(this.server.env.DATABASE_URL, text, values);
  }

  /** Time passes in one step. Unlike POST /sandbox/clock, this runs no due work on the way. */
  jumpHours(hours) {
    return this.sql(ADVANCE_CLOCK, hours * HOUR_MS);
  }

  /** As `jumpHours`, and waits until the running server has noticed. */
  async jumpHoursAndWait(hours) {
    const target = (await serverNow(this.server)) + hours * HOUR_MS;
    await this.jumpHours(hours);
    await eventually(async () => expect(await serverNow(this.server)).toBeGreaterThan(target));
  }

  async expectCleanAudit() {
    const { code, output } = await runSupport(this.server, 'audit');
    expect(output).not.toContain('BROKEN');
    expect(output).toContain("Orders that await the gateway's answer: 0\n");
    expect(code).toBe(0);
  }
}

/** One rig for a test file. `options` go to `startServer`. */
export function useRig(options) {
  const rig = new Rig();
  beforeAll(() => rig.start({}, options));
  afterAll(() => rig.stop());
  return rig;
}
