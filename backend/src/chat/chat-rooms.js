import { Dependencies, Injectable } from '@nestjs/common';
import { CHAT_LIMITS } from '@storage/rules';
import AsyncLock from 'async-lock';
import { DatabaseService } from '../database/database.service';
import { SocketGroups } from '../http/frame-socket';
import { assertNotSuspended, notSignedIn, Refusal } from '../http/refusals';
import { BLOCKED_CHANNEL } from '../users/blocked-users';
import { MESSAGE_CHANNEL, MessagesService } from './messages.service';

/** This process's signed-in sockets, fed by database notifications from every process. */
@Injectable()
@Dependencies(DatabaseService, MessagesService)
export class ChatRooms {
  byThread = new SocketGroups();
  byUser = new SocketGroups();
  deliveries = new AsyncLock({ maxPending: Infinity });

  constructor(database, messages) {
    this.database = database;
    this.messages = messages;
  }

  async onModuleInit() {
    await this.database.listen(MESSAGE_CHANNEL, (payload) => this.deliver(...payload.split(' ')));
    await this.database.listen(BLOCKED_CHANNEL, (userId) => this.recheck(userId));
    this.database.onListeningAgain(() => this.makeUpForOutage());
  }

  join(socket) {
    if (this.byUser.members(socket.user.id).length >= CHAT_LIMITS.socketsPerUser) {
      throw new Refusal(429, 'too_many_sockets', 'Too many conversations are open. Close one');
    }
    this.byThread.add(socket.threadId, socket);
    this.byUser.add(socket.user.id, socket);
  }

  leave(socket) {
    this.byThread.remove(socket.threadId, socket);
    this.byUser.remove(socket.user?.id, socket);
  }

  deliver(threadId, messageId) {
    if (!this.byThread.has(threadId)) return;
    const sockets = () => this.byThread.members(threadId);
    const broadcast = async () => {
      const message = await this.messages.find(messageId);
      const readers = sockets()
        .filter(({ isReading }) => isReading)
        .map(({ user }) => user.id);
      await this.messages.markSeen(readers, threadId);
      if (message) sockets().forEach((socket) => socket.send('message.new', message));
    };
    this.deliveries
      .acquire(threadId, broadcast)
      .catch((error) => sockets().forEach((socket) => socket.end(error)));
  }

  /** Ends the sockets of a user who is no longer active. */
  async recheck(userId) {
    if (!this.byUser.has(userId)) return;
    try {
      const user = await this.database.prisma.user.findUnique({ where: { id: userId } });
      if (user.status === 'deleted') throw notSignedIn();
      assertNotSuspended(user);
    } catch (error) {
      this.byUser.members(userId).forEach((socket) => socket.end(error));
    }
  }

  /** Notifications sent while we were not listening are gone, so clients catch up again. */
  async makeUpForOutage() {
    for (const userId of [...this.byUser.keys()]) {
      await this.recheck(userId);
      this.byUser.members(userId).forEach((socket) => socket.send('ready', {}));
    }
  }
}
