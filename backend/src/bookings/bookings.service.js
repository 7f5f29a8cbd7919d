import { Dependencies, Injectable } from '@nestjs/common';
import { statesLeadingTo } from '@storage/rules';
import { ClockService } from '../clock/clock.service';
import { DatabaseService } from '../database/database.service';
import { newestFirst, toPage } from '../http/paging';
import { notFound } from '../http/refusals';
import { logger } from '../logging/logger';
import { roleIn, whereSide } from '../users/sides';
import { presentBooking, presentBookingSummary, presentCheckEvent } from './booking.presenter';
import { BookingEngine } from './engine/booking.engine';
import { BookingReader } from './engine/booking.reader';

@Injectable()
@Dependencies(BookingEngine, BookingReader, ClockService, DatabaseService)
export class BookingsService {
  constructor(engine, reader, clock, database) {
    this.engine = engine;
    this.reader = reader;
    this.clock = clock;
    this.database = database;
  }

  async get(user, id) {
    const stored = await this.reader.find(id);
    const role = roleIn(stored, user, 'Booking');
    return presentBooking(await this.engine.upToDate(stored), role, this.clock.now());
  }

  async getCheckEvent(user, id, eventId) {
    const role = roleIn(await this.reader.find(id, { withHistory: false }), user, 'Booking');
    const [event] = await this.reader.findCheckEvents(id, eventId);
    if (!event) throw notFound('Check');
    return presentCheckEvent(event, role);
  }

  /** Applies the passed deadlines of this page only, so a filtered page may come out short. */
  async list(user, query, filter = whereSide(user.id, query.role)) {
    const states = query.state?.length ? query.state : undefined;
    const mayMatch = states && {
      OR: [
        { state: { in: states } },
        { state: { in: statesLeadingTo(states) }, dueAt: { lte: this.clock.now() } },
      ],
    };
    const rows = await this.database.prisma.booking.findMany({
      ...newestFirst(query, { AND: [filter, mayMatch ?? {}] }),
      select: { id: true },
    });
    const { items: ids, nextCursor } = toPage(rows, query, ({ id }) => id);
    const stored = await this.reader.findMany(ids);
    const bookings = await Promise.all(stored.map((booking) => this.upToDateOrStored(booking)));
    const now = this.clock.now();
    const items = bookings
      .filter(({ state }) => states?.includes(state) ?? true)
      .map((booking) => presentBookingSummary(booking, roleIn(booking, user, 'Booking'), now));
    return { items, nextCursor };
  }

  /** One booking whose due work fails must not take the whole list with it. */
  upToDateOrStored(booking) {
    return this.engine.upToDate(booking).catch((err) => {
      logger.error({ err, bookingId: booking.id }, 'A booking is listed without its due work');
      return booking;
    });
  }
}
