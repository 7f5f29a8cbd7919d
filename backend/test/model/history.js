// One random history: three tenants compete for one small space.
import { addDaysTo } from '@storage/rules';
import fc from 'fast-check';
import { publishListing, supportClient } from '../support/actors';
import { Deal, goToDate, skipHours, today } from '../support/bookings';
import { bodyOf } from '../support/client';
import {
  checkAllPaidOut,
  checkArea,
  checkBilling,
  checkCoverage,
  checkLedger,
  checkStateMove,
} from './expectations';

const CAP_BY_CURRENCY = { EUR: 500_000, JPY: 5000, KWD: 5_000_000 };
const TOKENS = ['sandbox_ok', 'sandbox_declined', 'sandbox_lost_reply'];
const ACTIONS = [
  'accept',
  'decline',
  'cancel',
  'pay',
  'check-in',
  'check-out',
  'send-back',
  'notice',
];
const EXITS = ['decline', 'cancel', 'send-back'];

const stepOf = (kind, weight, fields = {}) => ({
  weight,
  arbitrary: fc.record(
    { kind: fc.constant(kind), slot: fc.nat(2), pick: fc.nat(999), ...fields },
    { noNullPrototype: true },
  ),
});

export const historyArbitrary = fc.record({
  space: fc.record({
    currency: fc.constantFrom(...Object.keys(CAP_BY_CURRENCY)),
    pricePerM2Month: fc.integer({ min: 1, max: 9999 }),
    totalAreaM2: fc.constantFrom(3, 5, 7.3),
  }),
  steps: fc.array(
    fc.oneof(
      stepOf('proceed', 12),
      stepOf('tryAnything', 2, {
        role: fc.constantFrom('tenant', 'host'),
        action: fc.constantFrom(...ACTIONS),
      }),
      stepOf('changeCard', 2, { token: fc.constantFrom(...TOKENS) }),
      stepOf('wait', 3, { hours: fc.constantFrom(5, 24, 48, 72, 24 * 15, 24 * 31, 24 * 65) }),
      stepOf('claim', 3),
      stepOf('settleClaim', 2),
    ),
    { minLength: 15, maxLength: 45, size: 'max' },
  ),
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
      await this[step.kind](deal, step);
      await this.verify(step.kind === 'wait' ? this.deals : [deal].filter(Boolean));
    }
    for (const deal of this.deals) await this.close(deal);
    // Payouts that failed are tried for ever, so let them through.
    await bodyOf(this.host.post('/payout-account', { token: 'sandbox_ok' }));
    await this.wait(undefined, { hours: 72 });
    await this.verify(this.deals);
    for (const { last } of this.deals) checkAllPaidOut(last);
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
    Object.assign(deal, {
      limit: Math.min(declaredValue, cap),
      claims: [],
      item: await deal.addItem(),
    });
    this.deals.push(deal);
    return deal;
  }

  send(deal, role, action) {
    const { photoUrls } = deal[role];
    const evidence = role === 'host' ? { photoUrls } : { items: [{ id: deal.item.id, photoUrls }] };
    const bodies = {
      'check-in': evidence,
      'check-out': evidence,
      'send-back': { note: 'Blurred' },
    };
    return deal[role].post(deal.path(action), bodies[action]);
  }

  async offeredMoves(deal) {
    const views = await Promise.all([deal.get('tenant'), deal.get('host')]);
    return views.flatMap(({ role, actions }) =>
      actions.filter((action) => ACTIONS.includes(action)).map((action) => [role, action]),
    );
  }

  /** Takes an offered move, mostly one that leads on. A finished booking frees its slot. */
  async proceed(deal, { slot, pick }) {
    const offered = deal ? await this.offeredMoves(deal) : [];
    const onward = offered.filter(([, action]) => !EXITS.includes(action));
    const moves = pick % 7 === 6 || onward.length === 0 ? offered : onward;
    if (moves.length === 0) this.slots[slot] = undefined;
    else await bodyOf(this.send(deal, ...moves[pick % moves.length]));
  }

  async tryAnything(deal, { role, action }) {
    if (!deal) return;
    const { actions } = await deal.get(role);
    expect((await this.send(deal, role, action)).status).toBe(actions.includes(action) ? 200 : 409);
  }

  async changeCard(_deal, { slot, token, pick }) {
    const [client, path] =
      pick % 4 === 3 ? [this.host, '/payout-account'] : [this.tenants[slot], '/payment-methods'];
    await bodyOf(client.post(path, { token }));
  }

  wait(_deal, { hours }) {
    return skipHours(this.server, hours);
  }

  async claim(deal, { pick }) {
    if (!deal) return;
    const { coverage, payments } = deal.last;
    const amount = Math.max(
      1,
      coverage.remaining + [0, 1, -Math.ceil(coverage.remaining / 2)][pick % 3],
    );
    const claim = await deal.claimBody({ amount, photoUrls: deal.tenant.photoUrls });
    const incidentDate = payments[0]?.periodStart ?? claim.incidentDate;
    const { status, body } = await deal.tenant.post(deal.path('claims'), {
      ...claim,
      incidentDate,
    });
    const isCovered = ['in_force', 'claims_only'].includes(coverage.status);
    expect(status).toBe(!isCovered ? 409 : amount > coverage.remaining ? 400 : 201);
    if (status === 201) deal.claims.push({ id: body.id, reserved: amount, approved: 0 });
    this.seen.add(`claim ${status}`);
  }

  async settleClaim(deal, { pick }) {
    const claim = deal?.claims.find(({ reserved }) => reserved > 0);
    if (!claim) return;
    const move = (body) =>
      bodyOf(
        supportClient(this.server).patch(`/support/claims/${claim.id}`, { agent: 'Sam', ...body }),
      );
    if (pick % 3 === 0) {
      await bodyOf(deal.tenant.post(`/claims/${claim.id}/withdraw`));
    } else {
      await move({ status: 'reviewing' });
      claim.approved = pick % 3 === 1 ? Math.ceil((claim.reserved * pick) / 999) : 0;
      const verdict = claim.approved
        ? { status: 'approved', approvedAmount: claim.approved }
        : { status: 'rejected' };
      await move({ ...verdict, reason: 'Assessed' });
    }
    claim.reserved = 0;
    this.seen.add('claim settled');
  }

  async verify(deals) {
    const date = await today(this.server);
    for (const deal of deals) {
      const [booking, ledger] = await Promise.all([deal.get(), deal.ledger()]);
      checkStateMove(deal.last, booking);
      checkBilling(booking, this.listing, date);
      checkLedger(booking, ledger);
      checkCoverage(booking, deal);
      deal.last = booking;
      for (const { type } of booking.timeline) this.seen.add(type);
    }
    const listing = await bodyOf(this.host.get(`/listings/${this.listing.id}`));
    checkArea(
      listing,
      this.deals.map(({ last }) => last),
    );
  }

  /** Leaves nothing running, or later histories would keep paying for it. Proves there is a way out. */
  async close(deal) {
    const { state, submittedAt, actions } = deal.last;
    if (state === 'requested' || state === 'accepted')
      await bodyOf(this.send(deal, 'tenant', 'cancel'));
    if (state === 'active' && actions.includes('notice')) {
      await bodyOf(this.send(deal, 'host', 'notice'));
    } else if (state === 'active') {
      // Notice is closed only when the end date is near, so the ending begins by itself tomorrow.
      await this.wait(deal, { hours: 24 });
    }
    if (state === 'active') await this.verify(this.deals);
    if (state === 'active' || state === 'ending') {
      if (!submittedAt) await bodyOf(this.send(deal, 'tenant', 'check-out'));
      await bodyOf(this.send(deal, 'host', 'check-out'));
    }
    await this.verify([deal]);
  }
}
