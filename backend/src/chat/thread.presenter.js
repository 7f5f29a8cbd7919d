import { presentPublicUser } from '../users/user.presenter';

export const WITH_PARTIES = {
  include: { tenant: true, host: true, listing: { select: { title: true } } },
};

export const presentThread = (thread, lastMessage) => ({
  id: thread.id,
  listingId: thread.listingId,
  tenantId: thread.tenantId,
  hostId: thread.hostId,
  channelName: `thread:${thread.id}`,
  lastMessageAt: thread.lastMessageAt,
  listingTitle: thread.listing.title,
  tenant: presentPublicUser(thread.tenant),
  host: presentPublicUser(thread.host),
  lastMessage: lastMessage ?? null,
});
