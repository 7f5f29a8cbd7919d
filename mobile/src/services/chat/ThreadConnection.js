import { openChatSocket } from '../../api/chat';
import { waitingMessages } from '../../stores/chatOutbox';
import { backoffMs } from '../../utils/backoff';
import { ensureUploaded } from '../media';
import { addToHistory, catchUp } from './history';
import { dropMessage, setMessageProblem, startThread } from './outbox';

const ANSWER_MS = 15_000;
/** Suspended, or not this user's thread: trying again won't help. */
const FINAL_STATUSES = [403, 404];

/** Keeps one thread's socket open, and sends its outbox in order, one message at a time. */
export class ThreadConnection {
  failures = 0;

  /** With `sendOnly` nobody is looking, so the other side's messages stay unread. */
  constructor(threadId, { sendOnly }) {
    this.threadId = threadId;
    this.sendOnly = sendOnly;
    this.connect();
  }

  waiting() {
    return waitingMessages().filter(({ threadId }) => threadId === this.threadId);
  }

  connect() {
    this.isRefused = false;
    const standIn = this.waiting()[0]?.standIn;
    if (standIn) return this.startThread(standIn);

    this.socket = openChatSocket(this.threadId, {
      auth: { sendOnly: this.sendOnly },
      onFrame: (frame) => this.receive(frame),
      onLost: (status) => this.handleLoss(status),
    });
    this.expectAnswer();
  }

  /** Success moves the messages to the real thread, which gets a connection of its own. */
  startThread(standIn) {
    const attempt = {};
    this.sending = attempt;
    startThread(standIn).catch((error) => {
      if (this.sending !== attempt) return;
      if (error.isTemporary) this.reconnectLater();
      else this.giveUp(error.message);
    });
  }

  close() {
    clearTimeout(this.timer);
    this.socket?.close();
    Object.assign(this, { socket: null, isReady: false, sending: null });
  }

  /** Call whenever the outbox changes. */
  async sendNext() {
    const [message] = this.waiting();
    if (message && this.isRefused) return this.connect();
    if (!message || !this.isReady || this.sending) return;

    const { clientId, text, attachmentId } = message;
    const attempt = { clientId };
    this.sending = attempt;
    try {
      const mediaUrl = attachmentId && (await ensureUploaded(attachmentId));
      if (this.sending !== attempt) return;
      // The user may have deleted the message while its file went up.
      if (!this.waiting().includes(message)) return this.finish(clientId);
      this.socket.emit('message.send', { clientId, text, mediaUrl });
      this.expectAnswer();
    } catch (error) {
      if (this.sending !== attempt) return;
      if (error.isTemporary) this.reconnectLater();
      else this.refuse(clientId, error);
    }
  }

  /** A connection can die without a word, and only silence shows it. */
  expectAnswer() {
    this.timer = setTimeout(() => this.reconnectLater(), ANSWER_MS);
  }

  receive({ event, data }) {
    if (event === 'ready') this.handleReady();
    if (event === 'message.new') addToHistory(data);
    if (event === 'message.ack') {
      this.failures = 0;
      addToHistory(data);
      dropMessage(data.clientId);
      this.finish(data.clientId);
    }
    if (event === 'error') {
      if (data.clientId) this.refuse(data.clientId, data);
      else this.reasonForClosing = data.message;
    }
  }

  handleReady() {
    if (!this.isReady) clearTimeout(this.timer);
    this.isReady = true;
    // With messages waiting, only an acknowledgement proves that the trouble is over.
    if (this.waiting().length === 0) this.failures = 0;
    catchUp(this.threadId);
    this.sendNext();
  }

  refuse(clientId, { message }) {
    setMessageProblem(clientId, message);
    this.finish(clientId);
  }

  finish(clientId) {
    if (this.sending?.clientId !== clientId) return;
    clearTimeout(this.timer);
    this.sending = null;
    this.sendNext();
  }

  handleLoss(status) {
    if (FINAL_STATUSES.includes(status)) this.giveUp(this.reasonForClosing);
    else this.reconnectLater();
  }

  giveUp(reason) {
    this.close();
    this.waiting().forEach(({ clientId }) => setMessageProblem(clientId, reason));
    this.isRefused = true;
  }

  reconnectLater() {
    this.close();
    this.failures += 1;
    this.timer = setTimeout(() => this.connect(), backoffMs(this.failures));
  }
}
