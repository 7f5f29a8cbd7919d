import { randomUUID } from 'node:crypto';
import { addDaysTo, dateInZone, HOUR_MS, startOfDate, toIso, toMs } from '@storage/rules';
import {
  makeHost,
  makeTenant,
  moveClock,
  publishListing,
  supportClient,
  uploadPhoto,
} from './actors';
import { bodyOf, clientFor } from './client';

export const BERLIN = 'Europe/Berlin';

export async function serverNow(server) {
  const { headers } = await clientFor(server).get('/health');
  return toMs(headers['x-server-time']);
}

export const today = async (server, timeZone = BERLIN) =>
  dateInZone(await serverNow(server), timeZone);

export const skipHours = async (server, hours) =>
  moveClock(server, (await serverNow(server)) + hours * HOUR_MS);

export const skipDays = (server, days) => skipHours(server, days * 24);

export const goToDate = (server, date, { hour = 12, timeZone = BERLIN } = {}) =>
  moveClock(server, startOfDate(date, timeZone) + hour * HOUR_MS);

/** Money that the test gateway moved for a booking, oldest first. */
export async function ledgerOf(server, bookingId) {
  const entries = [];
  let cursor;
  do {
    const request = supportClient(server).get('/sandbox/ledger');
    const page = await bodyOf(request.query({ bookingId, limit: 100, cursor }));
    entries.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return entries;
}

export async function notificationTypes(client, bookingId) {
  const { items } = await bodyOf(client.get('/notifications?limit=100'));
  return items
    .filter((item) => item.bookingId === bookingId)
    .map(({ type }) => type)
    .reverse();
}

export async function brokenInvariants(server) {
  const { checks } = await bodyOf(supportClient(server).get('/support/audit'));
  return checks.filter(({ brokenBy }) => brokenBy.length > 0);
}

/** A tenant, a host and a listing, with the steps of a booking between them. */
export class Deal {
  static async open(server, { tenant, host, listing, card, payout, space } = {}) {
    tenant ??= await makeTenant(server, { card });
    host ??= await makeHost(server, { payout });
    listing ??= await publishListing(host, space);
    return Object.assign(new Deal(), { server, tenant, host, listing });
  }

  path(action = '') {
    return `/bookings/${this.id}${action && `/${action}`}`;
  }

  /** 2.5 m² from today, with 620,000 minor units declared. */
  async requestBody(overrides) {
    const startDate = await today(this.server, this.listing.timeZone);
    return {
      listingId: this.listing.id,
      areaM2: 2.5,
      startDate,
      declaredValue: 620_000,
      ...overrides,
    };
  }

  async request(overrides) {
    const booking = await bodyOf(this.tenant.post('/bookings', await this.requestBody(overrides)));
    this.id = booking.id;
    return booking;
  }

  get(role = 'tenant') {
    return bodyOf(this[role].get(this.path()));
  }

  act(role, action, body) {
    return bodyOf(this[role].post(this.path(action), body));
  }

  async addItem(overrides) {
    const item = {
      bookingId: this.id,
      name: 'Bicycle',
      category: 'sports',
      quantity: 1,
      value: 80_000,
    };
    const updatedAt = toIso(await serverNow(this.server));
    return bodyOf(
      this.tenant.put(`/items/${overrides?.id ?? randomUUID()}`, {
        ...item,
        updatedAt,
        ...overrides,
        id: undefined,
      }),
    );
  }

  /** The tenant's photos of every item. An empty inventory gets one item first. */
  async submit(kind) {
    let { items } = await bodyOf(this.tenant.get(`${this.path('items')}?limit=100`));
    if (items.length === 0) items = [await this.addItem()];
    const photoUrls = [await uploadPhoto(this.tenant)];
    return this.act('tenant', `check-${kind}`, {
      items: items.map(({ id }) => ({ id, photoUrls })),
    });
  }

  async confirm(kind) {
    return this.act('host', `check-${kind}`, { photoUrls: [await uploadPhoto(this.host)] });
  }

  async check(kind) {
    await this.submit(kind);
    return this.confirm(kind);
  }

  /** Makes a request and takes it to `state`. Only `expired` moves the clock. */
  async reach(state, request) {
    const mainPath = [
      ['accepted', () => this.act('host', 'accept')],
      ['active', () => this.check('in')],
      ['ending', () => this.act('tenant', 'notice')],
      ['ended', () => this.check('out')],
    ];
    const exits = {
      declined: () => this.act('host', 'decline'),
      cancelled: () => this.act('tenant', 'cancel'),
      expired: () => skipHours(this.server, 48),
    };
    await this.request(request);
    await exits[state]?.();
    const steps = mainPath.slice(0, mainPath.findIndex(([reached]) => reached === state) + 1);
    for (const [, step] of steps) await step();
    return this.get();
  }

  async claimBody(overrides) {
    return {
      amount: 380_000,
      description: 'Water came in through the roof.',
      photoUrls: overrides?.photoUrls ?? [await uploadPhoto(this.tenant)],
      incidentDate: await today(this.server, this.listing.timeZone),
      ...overrides,
    };
  }

  async claim(overrides) {
    return this.act('tenant', 'claims', await this.claimBody(overrides));
  }

  async freeArea() {
    return (await bodyOf(this.host.get(`/listings/${this.listing.id}`))).freeAreaM2;
  }

  ledger() {
    return ledgerOf(this.server, this.id);
  }

  async dateAhead(days) {
    return addDaysTo(await today(this.server, this.listing.timeZone), days);
  }
}

/** A new deal whose booking is in `state`. `options` go to `Deal.open`, and `request` to the form. */
export async function dealIn(server, state, { request, ...options } = {}) {
  const deal = await Deal.open(server, options);
  await deal.reach(state, request);
  return deal;
}

/** Support takes an open claim under review and decides it. */
export async function decideClaim(server, claimId, decision) {
  const move = (body) =>
    bodyOf(supportClient(server).patch(`/support/claims/${claimId}`, { agent: 'Sam', ...body }));
  await move({ status: 'reviewing' });
  return move(decision);
}
