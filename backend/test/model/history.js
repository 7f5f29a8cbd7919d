// One random history: three tenants compete for one small space.
import { addDaysTo } from '@storage/rules';
import fc from 'fast-check';
import { publishListing } from '../support/actors';
import { Deal, goToDate, today } from '../support/bookings';
import { CAP_BY_CURRENCY, CLAIMS } from './claim-steps';
import { MONEY } from './money-steps';
import { PROPOSALS } from './proposal-steps';
import { STAY } from './stay-steps';

/**
 * Each part works out what must hold without the product's own rules.
 * - `steps`: name → { weight, fields?, run(history, deal, step) }. A step has a `slot` and a `pick`.
 * - `begin(deal)`: notes what the part must remember of a new request, which is `deal.last`.
 * - `check(history, deal, booking, today)`: after each step, while `deal.last` is still as before it.
 * - `finish(history)`: after the last step.
 * - `mustSee`: timeline types, or entries of `history.seen`, without which a run proves nothing.
 */
const PARTS = [STAY, PROPOSALS, MONEY, CLAIMS];
const STEPS = Object.assign({}, ...PARTS.map(({ steps }) => steps));

export const MUST_SEE = PARTS.flatMap(({ mustSee }) => mustSee);

const stepArbitraries = Object.entries(STEPS).map(([kind, { weight, fields }]) => ({
  weight,
  arbitrary: fc.record(
    { kind: fc.constant(kind), slot: fc.nat(2), pick: fc.nat(999), ...fields },
    { noNullPrototype: true },
  ),
}));

export const historyArbitrary = fc.record({
  space: fc.record({
    currency: fc.constantFrom(...Object.keys(CAP_BY_CURRENCY)),
    pricePerM2Month: fc.integer({ min: 1, max: 9999 }),
    totalAreaM2: fc.constantFrom(3, 5, 7.3),
  }),
  steps: fc.array(fc.oneof(...stepArbitraries), { minLength: 20, maxLength: 50, size: 'max' }),
});

export class History {
  deals = [];
  slots = [];

  /** `cast` has the server, the host and the tenants, each with a `photoUrls` of their own. */
  constructor(cast, seen) {
    Object.assign(this, cast, { seen });
  }

  async run({ space, steps }) {
    // Half past the hour keeps the ticking clock away from midnight.
    await goToDate(this.server, addDaysTo(await today(this.server), 1), { hour: 9.5 });
    this.listing = await publishListing(this.host, { ...space, mediaUrls: this.host.photoUrls });
    for (const step of steps) {
      this.slots[step.slot] ??= await this.request(step);
      const deal = this.slots[step.slot];
      if (!deal) continue;
      await STEPS[step.kind].run(this, deal, step);
      await this.verify(step.kind === 'wait' ? this.deals : [deal]);
    }
    for (const part of PARTS) await part.finish?.(this);
  }

  async request({ slot, pick }) {
    const { server, host, listing } = this;
    const deal = await Deal.open(server, { tenant: this.tenants[slot], host, listing });
    const areaM2 = Math.min(0.5 + (pick % 6) / 2, Math.floor((await deal.freeArea()) * 2) / 2);
    if (areaM2 === 0) return undefined;
    const cap = CAP_BY_CURRENCY[listing.currency];
    const declaredValue = Math.ceil((cap * (pick + 1)) / 600);
    const endDate = pick % 3 === 0 ? await deal.dateAhead(14 + (pick % 50)) : undefined;
    deal.last = await deal.request({ areaM2, declaredValue, endDate });
    deal.item = await deal.addItem();
    for (const part of PARTS) part.begin?.(deal);
    this.deals.push(deal);
    return deal;
  }

  async verify(deals) {
    const date = await today(this.server);
    for (const deal of deals) {
      const booking = await deal.get();
      for (const part of PARTS) await part.check(this, deal, booking, date);
      deal.last = booking;
      for (const { type } of booking.timeline) this.seen.add(type);
    }
    const freeAreaM2 = await deals[0].freeArea();
    const takenAreaM2 = this.deals
      .filter(({ last }) => ['accepted', 'active', 'ending'].includes(last.state))
      .reduce((total, { last }) => total + last.areaM2, 0);
    expect(freeAreaM2).toBeGreaterThanOrEqual(0);
    expect(freeAreaM2 + takenAreaM2).toBeCloseTo(this.listing.totalAreaM2, 9);
  }
}
