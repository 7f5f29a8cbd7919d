import * as is from '../../http/replies';
import { PublicUser } from '../../users/dto/user.reply';

const messageFields = {
  id: is.id,
  threadId: is.id,
  senderId: is.id,
  clientId: is.text,
  text: is.orNull(is.text),
  mediaUrl: is.orNull(is.text),
  createdAt: is.instant,
};

export const Message = is.defineReply('Message', messageFields);

export const Thread = is.defineReply('Thread', {
  id: is.id,
  listingId: is.id,
  tenantId: is.id,
  hostId: is.id,
  channelName: is.text,
  lastMessageAt: is.orNull(is.instant),
  listingTitle: is.text,
  tenant: PublicUser,
  host: PublicUser,
  lastMessage: is.orNull(is.shape(messageFields)),
});
