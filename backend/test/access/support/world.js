import { randomUUID } from 'node:crypto';
import {
  makeHost,
  makeTenant,
  publishListing,
  signUp,
  supportClient,
  uploadPhoto,
} from '../../support/actors';
import { dealIn } from '../../support/bookings';
import { joinThread } from '../../support/chat';
import { bodyOf, clientFor } from '../../support/client';
import { startOidcProvider } from '../../support/oidc';
import { startServer } from '../../support/server';

export const PLACE = { address: 'Hidden Lane 7, Berlin', lat: 52.523417, lon: 13.411873 };
export const ITEM = { name: 'Stradivarius', category: 'heirlooms', quantity: 1, value: 87_654_321 };
export const CLAIM = { description: 'The neck has snapped.', policeReference: 'POLICE-77' };
export const EVIDENCE_NOTE = 'The luthier wants a fortune.';
export const MESSAGE = 'The key is under the mat.';

/**
 * A tenant and a host with a running booking, its inventory, a claim and a chat. The stranger has
 * asked for the same space and so has something in each of their own lists.
 */
export class World {
  async start() {
    this.oidc = await startOidcProvider('acme');
    const env = { OIDC_PROVIDERS: JSON.stringify([this.oidc.setting]), TRUST_PROXY: '1' };
    const server = (this.server = await startServer({ env }));
    this.support = supportClient(server);
    this.nobody = clientFor(server);
    [this.tenant, this.host, this.stranger, this.deleted] = await Promise.all(
      [makeTenant, makeHost, makeTenant, signUp].map((make) => make(server)),
    );
    await bodyOf(this.deleted.delete('/me'));
    for (const client of [this.tenant, this.host]) client.photoUrls = [await uploadPhoto(client)];
    this.listing = await this.newListing();

    const ended = await this.deal('ended');
    await ended.act('tenant', 'ratings', { stars: 4 });
    this.running = await this.deal('accepted');
    // The item holds the tenant's photo, which would otherwise be removed as the days pass.
    this.item = await this.running.addItem({ ...ITEM, photoUrls: this.tenant.photoUrls });
    await this.running.check('in');
    this.claim = await this.running.claim({ ...CLAIM, amount: 100, itemIds: [this.item.id] });
    await bodyOf(this.tenant.post(`/claims/${this.claim.id}/evidence`, { note: EVIDENCE_NOTE }));

    const pair = { listingId: this.listing.id };
    this.thread = await bodyOf(this.tenant.post('/threads', pair));
    const chat = await joinThread(this.tenant, this.thread.id);
    await chat.say({ text: MESSAGE });
    chat.socket.close();
    this.strangersRequest = await this.deal('requested', { tenant: this.stranger });
    await bodyOf(this.stranger.post('/threads', pair));
  }

  stop() {
    return Promise.all([this.server.stop(), this.oidc.stop()]);
  }

  newUser() {
    return signUp(this.server);
  }

  newListing() {
    const mediaUrls = this.host.photoUrls;
    return publishListing(this.host, { ...PLACE, totalAreaM2: 10_000, mediaUrls });
  }

  deal(state, options) {
    const { tenant, host, listing } = this;
    return dealIn(this.server, state, { tenant, host, listing, ...options });
  }

  newClaim() {
    return this.running.claim({ ...CLAIM, amount: 100, photoUrls: this.claim.photoUrls });
  }

  /** Real ids of things that are gone, closed or someone else's, which no request may choke on. */
  async awkwardIds() {
    const [listing, claim, item] = [
      await this.newListing(),
      await this.newClaim(),
      await this.running.addItem(),
    ];
    await bodyOf(this.host.delete(`/listings/${listing.id}`));
    await bodyOf(this.tenant.post(`/claims/${claim.id}/withdraw`));
    await bodyOf(this.tenant.delete(`/items/${item.id}`).query({ updatedAt: item.updatedAt }));
    const draft = await bodyOf(this.host.post('/listings', { title: 'Draft', type: 'other' }));
    const declined = await this.deal('declined');
    const things = [
      listing,
      draft,
      claim,
      item,
      declined,
      this.strangersRequest,
      this.deleted.user,
    ];
    return [...things.map(({ id }) => id), randomUUID().toUpperCase()];
  }
}

export function useWorld() {
  const world = new World();
  beforeAll(() => world.start());
  afterAll(() => world.stop());
  return world;
}
