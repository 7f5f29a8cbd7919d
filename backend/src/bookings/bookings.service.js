import { Dependencies, Injectable } from '@nestjs/common';
import { ClockService } from '../clock/clock.service';
import { DatabaseService } from '../database/database.service';
import { newestFirst, toPage } from '../http/paging';
import { roleIn, whereSide } from '../users/sides';
import { presentBooking, presentBookingSummary } from './booking.presenter';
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

  async list(user, query) {
    const { booking } = this.database.prisma;
    const side = whereSide(user.id, query.role);
    // Passed deadlines first, or the state filter would go by yesterday's states.
    const due = await booking.findMany({
      where: { ...side, dueAt: { lte: this.clock.now() } },
      select: { id: true },
    });
    if (due.length > 0) await this.readUpToDate(due);

    const state = query.state?.length ? { in: query.state } : undefined;
    const ids = await booking.findMany({
      ...newestFirst(query, { ...side, state }),
      select: { id: true },
    });
    const rows = await this.readUpToDate(ids);
    const now = this.clock.now();
    return toPage(rows, query, (row) =>
      presentBookingSummary(row, roleIn(row, user, 'Booking'), now),
    );
  }

  async readUpToDate(rows) {
    const stored = await this.reader.findMany(rows.map(({ id }) => id));
    return Promise.all(stored.map((booking) => this.engine.upToDate(booking)));
  }

  /** Makes a move for the caller's side, then runs `effect(change, role)` in the same change. */
  async act(user, id, action, effect) {
    const { booking, result: role } = await this.engine.change(id, async (change) => {
      const side = roleIn(change.booking, user, 'Booking');
      const before = { ...change.booking };
      change.move(action, side);
      await effect(change, side, before);
      return side;
    });
    return presentBooking(booking, role, this.clock.now());
  }
}
