import { Dependencies, Injectable } from '@nestjs/common';
import { idEndingOf, normalizeEmail } from '@storage/rules';
import { DatabaseService } from '../database/database.service';
import { SUPPORT } from '../http/access';
import { whereSide } from '../users/sides';
import { BookingsService } from './bookings.service';

const WITH_REFERENCE = 'SELECT id FROM "Booking" WHERE right(id::text, 8) = $1';
const WITH_EMAIL = 'SELECT id FROM "Contact" WHERE email = $1';
const CONTACTS = 'SELECT id, "displayName", email FROM "Contact" WHERE id = ANY($1)';

/** Bookings as support finds and reads them, with a way to reach each side. */
@Injectable()
@Dependencies(BookingsService, DatabaseService)
export class BookingLookupService {
  constructor(bookings, database) {
    this.bookings = bookings;
    this.database = database;
  }

  async search({ email, reference, ...query }) {
    const filter = {
      ...(email && whereSide(await this.anyOf(WITH_EMAIL, normalizeEmail(email)))),
      ...(reference && { id: await this.anyOf(WITH_REFERENCE, idEndingOf(reference)) }),
    };
    const page = await this.bookings.list(SUPPORT, query, filter);
    return { ...page, items: await this.withContacts(page.items) };
  }

  async get(id) {
    const [booking] = await this.withContacts([await this.bookings.get(SUPPORT, id)]);
    return booking;
  }

  async anyOf(statement, value) {
    return { in: (await this.database.query(statement, [value])).map(({ id }) => id) };
  }

  async withContacts(bookings) {
    const ids = bookings.flatMap(({ tenantId, hostId }) => [tenantId, hostId]);
    const contacts = await this.database.query(CONTACTS, [ids]);
    const withContact = (user) => ({ ...user, ...contacts.find(({ id }) => id === user.id) });
    return bookings.map((booking) => ({
      ...booking,
      tenant: withContact(booking.tenant),
      host: withContact(booking.host),
    }));
  }
}
