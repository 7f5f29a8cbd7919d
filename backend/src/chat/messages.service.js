import { Dependencies, Injectable } from '@nestjs/common';
import { findMessageProblems, trimmedOrNull } from '@storage/rules';
import { v7 as newId } from 'uuid';
import { ClockService } from '../clock/clock.service';
import { DatabaseService } from '../database/database.service';
import { newestFirst, toPage } from '../http/paging';
import { assertNoProblems, assertNotSuspended, conflict, notFound } from '../http/refusals';
import { MediaService } from '../media/media.service';
import { notifyOfMessage } from '../notifications/notify';
import { ThreadsService } from './threads.service';

/** Its payload is `<thread id> <message id>`: a long text would not fit in one. */
export const MESSAGE_CHANNEL = 'chat_message';

@Injectable()
@Dependencies(DatabaseService, ClockService, MediaService, ThreadsService)
export class MessagesService {
  constructor(database, clock, media, threads) {
    this.prisma = database.prisma;
    this.clock = clock;
    this.media = media;
    this.threads = threads;
  }

  async list(user, threadId, query) {
    await this.threads.findOwn(user, threadId);
    return toPage(await this.prisma.message.findMany(newestFirst(query, { threadId })), query);
  }

  find(id) {
    return this.prisma.message.findUnique({ where: { id } });
  }

  /** A repeat of a `clientId` returns the first message and tells nobody. */
  async send(user, threadId, input) {
    const thread = await this.threads.findOwn(user, threadId);
    const [sender, recipient] =
      thread.tenantId === user.id ? [thread.tenant, thread.host] : [thread.host, thread.tenant];
    assertNotSuspended(sender);
    if (sender.status === 'deleted') throw notFound('Conversation');
    if (recipient.status === 'deleted') {
      throw conflict('recipient_gone', 'This person has deleted their account');
    }
    await this.assertValid(user, input);
    return this.prisma.$transaction((tx) => this.record(tx, thread, sender, recipient, input));
  }

  markSeen(userIds, threadId) {
    return this.prisma.notification.updateMany({
      where: { userId: { in: userIds }, threadId, readAt: null },
      data: { readAt: this.clock.now() },
    });
  }

  async assertValid(user, input) {
    assertNoProblems(findMessageProblems(input));
    const foreign =
      input.mediaUrl && (await this.media.findOwnershipProblem(user.id, [input.mediaUrl]));
    if (foreign) assertNoProblems({ mediaUrl: foreign });
  }

  async record(tx, { id: threadId, listing }, sender, recipient, { clientId, text, mediaUrl }) {
    // Senders take turns, so that a thread's ids rise in the order of their commits.
    await tx.$executeRaw`SELECT FROM "Thread" WHERE id = ${threadId}::uuid FOR NO KEY UPDATE`;
    const key = { threadId, senderId: sender.id, clientId };
    const earlier = await tx.message.findFirst({ where: key });
    if (earlier) return earlier;

    const [id, createdAt] = [newId(), this.clock.now()];
    const message = await tx.message.create({
      data: { id, ...key, text: trimmedOrNull(text), mediaUrl, createdAt },
    });
    await tx.thread.update({
      where: { id: threadId },
      data: { latestId: id, lastMessageAt: createdAt },
    });
    await notifyOfMessage(tx, {
      userId: recipient.id,
      subject: listing.title,
      threadId,
      createdAt,
    });
    await tx.$executeRaw`SELECT pg_notify(${MESSAGE_CHANNEL}, ${`${threadId} ${id}`})`;
    return message;
  }
}
