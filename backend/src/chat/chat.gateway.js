import { Dependencies } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { ThrottlerStorageService } from '@nestjs/throttler';
import { WebSocketGateway } from '@nestjs/websockets';
import { CHAT_LIMITS, messageChecks } from '@storage/rules';
import { SocketSessions } from '../auth/socket-sessions';
import { readDto } from '../http/dto';
import { assertNotSuspended, Refusal } from '../http/refusals';
import { ChatRooms } from './chat-rooms';
import { FrameSocket } from '../http/frame-socket';
import { NewMessageDto } from './dto/chat.dto';
import { MessagesService } from './messages.service';
import { ThreadsService } from './threads.service';

const { frameBytes, framesPerWindow, windowSeconds } = CHAT_LIMITS;
/** Refusals of one message. Any other ends the socket. */
const MESSAGE_REFUSALS = [400, 409];

/**
 * In: `auth` { token, sendOnly? }, then `message.send` { clientId, text | mediaUrl }.
 * Out: `ready` (earlier messages are in the history, later ones come here), `message.new` and
 * `message.ack` (both a Message), and `error` { code, message, fields?, clientId? }.
 */
@WebSocketGateway({ path: '/ws', maxPayload: frameBytes })
@Dependencies(
  ConfigService,
  SocketSessions,
  ThreadsService,
  MessagesService,
  ChatRooms,
  ThrottlerStorageService,
)
export class ChatGateway {
  constructor(config, sessions, threads, messages, rooms, frameCounts) {
    this.isRateLimited = config.get('RATE_LIMITS');
    this.sessions = sessions;
    this.threads = threads;
    this.messages = messages;
    this.rooms = rooms;
    this.frameCounts = frameCounts;
  }

  async handleConnection(webSocket, request) {
    const socket = new FrameSocket(webSocket);
    const threadId = new URLSearchParams(request.url.split('?')[1]).get('thread');
    await this.sessions.serve(socket, {
      admit: (user, data) => this.admit(socket, threadId, user, data),
      receive: (frame) => this.receive(socket, frame),
    });
    this.rooms.leave(socket);
  }

  async admit(socket, threadId, user, data) {
    await this.assertNotTooFast(user);
    const thread = await this.threads.findOwn(user, threadId);
    const isReading = data.sendOnly !== true;
    Object.assign(socket, { user, threadId: thread.id, isReading });
    if (user.status !== 'suspended') this.rooms.join(socket);
    // Also for a suspended user, who gets no socket but does read the history.
    if (isReading) await this.messages.markSeen([user.id], thread.id);
    assertNotSuspended(user);
    socket.send('ready', {});
  }

  async receive(socket, { event, data }) {
    await this.assertNotTooFast(socket.user);
    if (event !== 'message.send') {
      const expected = 'Send JSON as { "event": "message.send", "data": { … } }';
      return socket.refuse(new Refusal(400, 'unknown_event', expected));
    }
    try {
      const input = readDto(NewMessageDto, data);
      socket.send('message.ack', await this.messages.send(socket.user, socket.threadId, input));
    } catch (error) {
      if (!MESSAGE_REFUSALS.includes(error.status)) throw error;
      socket.refuse(error, messageChecks.clientId(data.clientId) ? undefined : data.clientId);
    }
  }

  /** Counted per user, so that more sockets buy nothing. */
  async assertNotTooFast(user) {
    if (!this.isRateLimited) return;
    const windowMs = windowSeconds * 1000;
    const count = await this.frameCounts.increment(user.id, windowMs, framesPerWindow, 0, 'chat');
    if (count.isBlocked) {
      const limit = `You can send ${framesPerWindow} messages in ${windowSeconds} seconds`;
      throw new Refusal(429, 'too_fast', `${limit}. Wait a moment`);
    }
  }
}
