import { EventEmitter } from 'node:events';
import { escapeIdentifier } from 'pg';
import { logger } from '../logging/logger';

const RECONNECT_MS = 1000;

/** LISTENs on a pool of one connection, and again whenever that connection is lost. */
export class ChannelListener {
  channels = new EventEmitter();
  recoveryHandlers = [];

  constructor(pool) {
    this.pool = pool;
    pool.on('connect', (client) => {
      client.on('notification', ({ channel, payload }) => this.channels.emit(channel, payload));
      client.on('error', () => this.resubscribeSoon());
    });
  }

  async listen(channel, handler) {
    this.channels.on(channel, handler);
    await this.subscribe();
  }

  subscribe() {
    const names = this.channels.eventNames().map(escapeIdentifier);
    return this.pool.query(names.map((name) => `LISTEN ${name}`).join(';'));
  }

  resubscribeSoon() {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => {
      if (this.pool.ending) return;
      this.subscribe().then(
        () => this.recoveryHandlers.forEach((handler) => handler()),
        (err) => {
          logger.warn({ err }, 'Not listening to the database yet');
          this.resubscribeSoon();
        },
      );
    }, RECONNECT_MS).unref();
  }
}
