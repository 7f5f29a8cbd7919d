import { thumbnailUrl } from '@storage/rules';
import { uploadPhoto } from '../support/actors';
import { dealIn } from '../support/bookings';
import { joinThread } from '../support/chat';
import { bodyOf } from '../support/client';
import { startServer } from '../support/server';

let server;

beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

test("deleting an account removes its files and keeps the other side's evidence", async () => {
  const deal = await dealIn(server, 'ended');
  const { tenant, host, listing } = deal;
  const photos = await Promise.all(Array.from({ length: 5 }, () => uploadPhoto(tenant)));
  const [unused, portrait, ofItem, inChat, addedEvidence] = photos;

  await bodyOf(tenant.patch('/me', { photoUrl: portrait }));
  await deal.addItem({ photoUrls: [ofItem] });
  const claim = await deal.claim();
  await bodyOf(tenant.post(`/claims/${claim.id}/evidence`, { photoUrls: [addedEvidence] }));
  const thread = await bodyOf(tenant.post('/threads', { listingId: listing.id }));
  await (await joinThread(tenant, thread.id)).say({ mediaUrl: inChat });
  const ofChecks = (await deal.get()).checkEvents
    .flatMap((event) => [event, ...event.items])
    .flatMap(({ photoUrls }) => photoUrls);
  expect(new Set(ofChecks).size).toBe(4);

  await bodyOf(tenant.delete('/me'));
  await bodyOf(host.delete('/me'));

  const statusOf = async (url) => (await fetch(server.url + url, { method: 'HEAD' })).status;
  for (const url of [unused, thumbnailUrl(unused), portrait, ofItem, ...listing.mediaUrls]) {
    expect(await statusOf(url)).toBe(404);
  }
  for (const url of [inChat, addedEvidence, ...claim.photoUrls, ...ofChecks]) {
    expect(await statusOf(url)).toBe(200);
  }
});
