import { Dependencies, Injectable } from '@nestjs/common';
import { BookingReader } from '../bookings/engine/booking.reader';
import { DatabaseService } from '../database/database.service';

/** The inventory as evidence: the copy frozen at check-in, and what the tenant has since made of it. */
@Injectable()
@Dependencies(BookingReader, DatabaseService)
export class ClaimEvidenceService {
  constructor(reader, database) {
    this.reader = reader;
    this.database = database;
  }

  async inventoriesOf(bookingId) {
    const [submission] = await this.database.query(
      `SELECT items FROM "CheckEvent" WHERE "bookingId" = $1 AND kind = 'in' AND actor = 'tenant'
       ORDER BY at DESC, id DESC LIMIT 1`,
      [bookingId],
    );
    const currentInventory = await this.reader.findInventory(bookingId);
    return { checkInInventory: submission?.items ?? [], currentInventory };
  }

  /** The named items of this booking, as they were at check-in if they were there by then. */
  async itemsNamed(bookingId, itemIds) {
    if (!Array.isArray(itemIds) || itemIds.length === 0) return [];
    const { checkInInventory, currentInventory } = await this.inventoriesOf(bookingId);
    const itemById = new Map([
      ...currentInventory.map((item) => [item.id, { ...item, addedAfterCheckIn: true }]),
      ...checkInInventory.map((item) => [item.id, item]),
    ]);
    return [...new Set(itemIds)].map((id) => itemById.get(id)).filter(Boolean);
  }
}
