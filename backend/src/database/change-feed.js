import { Dependencies, Injectable } from '@nestjs/common';
import { logger } from '../logging/logger';
import { DatabaseService } from './database.service';

// Triggers write to this channel too. A payload is a topic, then user ids.
const CHANNEL = 'changed';
const GATHER_MS = 50;
const RETRY_MS = 1000;
// A payload holds less than 8,000 bytes.
const IDS_PER_PAYLOAD = 200;

const ANNOUNCE = `
  SELECT pg_notify('${CHANNEL}', 'bookings ' || string_agg(id, ' '))
  FROM unnest($1::text[]) WITH ORDINALITY AS told (id, place) GROUP BY place / ${IDS_PER_PAYLOAD}`;

export const EVERYONE = '*';

/** Carries word of whose data has changed between server processes. */
@Injectable()
@Dependencies(DatabaseService)
export class ChangeFeed {
  untold = new Set();

  constructor(database) {
    this.database = database;
  }

  /** Calls `handler(topic, ...userIds)`. */
  listen(handler) {
    return this.database.listen(CHANNEL, (payload) => handler(...payload.split(' ')));
  }

  /** Call it once the change is saved. Many calls share one statement. */
  bookingsChanged(userIds, waitMs = GATHER_MS) {
    for (const id of userIds) this.untold.add(id);
    this.timer ??= setTimeout(() => this.flush(), waitMs).unref();
  }

  async flush() {
    const userIds = [...this.untold];
    clearTimeout(this.timer);
    this.timer = undefined;
    this.untold.clear();
    await this.database.query(ANNOUNCE, [userIds]).catch((err) => {
      logger.warn({ err }, "Can't announce changes yet");
      this.bookingsChanged(userIds, RETRY_MS);
    });
  }

  async beforeApplicationShutdown() {
    if (this.untold.size > 0) await this.flush();
  }
}
