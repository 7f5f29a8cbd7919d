import { Dependencies, Injectable } from '@nestjs/common';
import { Prisma } from '../../../generated/prisma';
import { DatabaseService } from '../../database/database.service';

const UPDATABLE_TABLES = ['Payment', 'Claim'];
const DEADLOCK = '40P01';
// Another change got there first. Starting again gives the right answer or a clear refusal.
const RACED_CONSTRAINTS = ['listing_has_room', 'Claim_reference_key'];

const columnsOf = (table) => Object.keys(Prisma[`${table}ScalarFieldEnum`]);
const BOOKING_COLUMNS = columnsOf('Booking');

function overwrite(table) {
  const columns = columnsOf(table).filter((column) => column !== 'id');
  const assignments = columns.map((column) => `"${column}" = EXCLUDED."${column}"`);
  return `ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`;
}

function buildStatement(tables) {
  const inserts = tables.map(
    (table, index) => `,
    "write${table}" AS (
      INSERT INTO "${table}"
      SELECT r.* FROM saved, json_populate_recordset(NULL::"${table}", $${index + 2}) r
      ${UPDATABLE_TABLES.includes(table) ? overwrite(table) : ''})`,
  );
  return `
    WITH saved AS (
      INSERT INTO "Booking" SELECT * FROM json_populate_record(NULL::"Booking", $1)
      ${overwrite('Booking')} WHERE "Booking".version = EXCLUDED.version - 1
      RETURNING id)${inserts.join('')}
    SELECT id FROM saved`;
}

/** Saves a change as one statement: all of it, or nothing if the booking changed meanwhile. */
@Injectable()
@Dependencies(DatabaseService)
export class BookingWriter {
  statements = new Map();

  constructor(database) {
    this.database = database;
  }

  /** → whether it was saved. */
  async save({ booking, rowsByTable }) {
    const tables = [...rowsByTable.keys()].sort();
    const values = [
      JSON.stringify(booking, BOOKING_COLUMNS),
      ...tables.map((table) => JSON.stringify([...rowsByTable.get(table)])),
    ];
    try {
      return (await this.database.query(this.statementFor(tables), values)).length > 0;
    } catch (error) {
      if (error.code === DEADLOCK || RACED_CONSTRAINTS.includes(error.constraint)) return false;
      throw error;
    }
  }

  statementFor(tables) {
    const key = tables.join();
    if (!this.statements.has(key)) this.statements.set(key, buildStatement(tables));
    return this.statements.get(key);
  }
}
