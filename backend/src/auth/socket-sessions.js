import { Dependencies, Injectable } from '@nestjs/common';
import { DatabaseService } from '../database/database.service';
import { SocketGroups } from '../http/frame-socket';
import { notSignedIn } from '../http/refusals';
import { BLOCKED_CHANNEL } from '../users/blocked-users';
import { AccessTokenService } from './access-token.service';

/** Signs sockets in, which pass no guard, and ends each with its session, whichever process ends that. */
@Injectable()
@Dependencies(AccessTokenService, DatabaseService)
export class SocketSessions {
  byUser = new SocketGroups();

  constructor(tokens, database) {
    this.tokens = tokens;
    this.database = database;
  }

  async onModuleInit() {
    await this.database.listen(BLOCKED_CHANNEL, (userId) => this.recheck(userId));
    this.database.onListeningAgain(async () => {
      for (const userId of [...this.byUser.keys()]) await this.recheck(userId);
    });
  }

  /** Serves the socket until it ends. `admit(user, data)` follows its `auth` frame. */
  async serve(socket, { admit, receive }) {
    await socket.serve({
      admit: async (frame) => admit(await this.identify(socket, frame), frame.data),
      receive,
    });
    this.byUser.remove(socket.claims?.sub, socket);
  }

  async identify(socket, { event, data }) {
    socket.claims = event === 'auth' ? await this.tokens.readClaims(data.token) : undefined;
    if (!socket.claims) throw notSignedIn();
    // Before the first check, so that no sign-out slips in between.
    this.byUser.add(socket.claims.sub, socket);
    return this.userOf(socket);
  }

  async userOf({ claims }) {
    const user = await this.tokens.findSubject(claims);
    if (!user) throw notSignedIn();
    return user;
  }

  async recheck(userId) {
    for (const socket of this.byUser.members(userId)) {
      await this.userOf(socket).catch((error) => socket.isEnded || socket.end(error));
    }
  }
}
