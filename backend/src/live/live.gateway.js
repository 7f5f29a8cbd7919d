import { Dependencies } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { WebSocketGateway } from '@nestjs/websockets';
import { LIVE_LIMITS } from '@storage/rules';
import { SocketSessions } from '../auth/socket-sessions';
import { ChangeFeed, EVERYONE } from '../database/change-feed';
import { DatabaseService } from '../database/database.service';
import { FrameSocket, SocketGroups } from '../http/frame-socket';
import { Refusal } from '../http/refusals';

/**
 * Tells a signed-in app what to load again. In: `auth` { token }. Out: `ready` (anything may have
 * changed before this), `changed` { topic }, and `beat`, by which a client can tell a dead line.
 */
@WebSocketGateway({ path: '/live', maxPayload: LIVE_LIMITS.frameBytes })
@Dependencies(SocketSessions, ChangeFeed, DatabaseService)
export class LiveGateway {
  byUser = new SocketGroups();

  constructor(sessions, feed, database) {
    this.sessions = sessions;
    this.feed = feed;
    this.database = database;
  }

  async onModuleInit() {
    await this.feed.listen((topic, ...userIds) => this.tell(userIds, 'changed', { topic }));
    this.database.onListeningAgain(() => this.tell([EVERYONE], 'ready'));
  }

  async handleConnection(webSocket) {
    const socket = new FrameSocket(webSocket);
    await this.sessions.serve(socket, {
      admit: (user) => this.admit(socket, user),
      async receive() {
        throw new Refusal(400, 'unknown_event', 'This socket takes nothing after auth');
      },
    });
    this.byUser.remove(socket.user?.id, socket);
  }

  admit(socket, user) {
    if (this.byUser.members(user.id).length >= LIVE_LIMITS.socketsPerUser) {
      throw new Refusal(429, 'too_many_sockets', 'The app is open in too many places. Close one');
    }
    this.byUser.add(user.id, Object.assign(socket, { user }));
    socket.send('ready', {});
  }

  @Interval(LIVE_LIMITS.beatSeconds * 1000)
  beat() {
    this.tell([EVERYONE], 'beat');
  }

  tell(userIds, event, data = {}) {
    for (const id of userIds.includes(EVERYONE) ? this.byUser.keys() : userIds) {
      for (const socket of this.byUser.members(id)) socket.send(event, data);
    }
  }
}
