import { Dependencies, Injectable } from '@nestjs/common';
import { DatabaseService } from '../database/database.service';
import { newestFirst, toPage } from '../http/paging';
import { notFound } from '../http/refusals';
import { presentItem } from './item-columns';

const REVISION = `
  SELECT md5(coalesce(string_agg(i::text, '' ORDER BY i.id), '')) AS revision
  FROM "Item" i WHERE i."bookingId" = $1 AND NOT i.deleted`;

@Injectable()
@Dependencies(DatabaseService)
export class InventoryService {
  constructor(database) {
    this.database = database;
  }

  listOwn(user, query) {
    return this.list({ ownerId: user.id }, query);
  }

  async listOfBooking(user, bookingId, query) {
    await this.assertTenant(user, bookingId);
    return this.list({ bookingId }, query);
  }

  /** Changes whenever the inventory does, so that a device can watch it without paging through it. */
  async revision(user, bookingId) {
    await this.assertTenant(user, bookingId);
    const [row] = await this.database.query(REVISION, [bookingId]);
    return row;
  }

  async countByBooking(user) {
    const groups = await this.database.prisma.item.groupBy({
      by: ['bookingId'],
      where: { ownerId: user.id, deleted: false },
      _count: true,
    });
    return { counts: Object.fromEntries(groups.map((each) => [each.bookingId, each._count])) };
  }

  async list(filter, query) {
    const rows = await this.database.prisma.item.findMany(
      newestFirst(query, { ...filter, deleted: false }),
    );
    return toPage(rows, query, presentItem);
  }

  async assertTenant(user, bookingId) {
    const where = { id: bookingId, tenantId: user.id };
    if ((await this.database.prisma.booking.count({ where })) === 0) throw notFound('Inventory');
  }
}
