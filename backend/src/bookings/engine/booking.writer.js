import { Dependencies, Injectable } from '@nestjs/common';
import { Prisma } from '../../../generated/prisma';
import { DatabaseService } from '../../database/database.service';

const DEADLOCK = '40P01';
// Another change got there first. Starting again gives the right answer or a clear refusal.
const RACED_CONSTRAINTS = ['listing_has_room', 'Claim_reference_key', 'Attachment_url_fkey'];

/** The columns that `fields` sets. The others keep their value, or get their default. */
function columnsOf(table, fields) {
  const known = Prisma[`${table}ScalarFieldEnum`];
  const columns = Object.keys(fields);
  const unknown = columns.find((column) => !Object.hasOwn(known, column));
  if (unknown) throw new Error(`${table} has no column ${unknown}`);
  return columns.filter((column) => fields[column] !== undefined).sort();
}

function bookingWrite({ booking, stored }) {
  const fields = { id: booking.id };
  for (const key in booking) {
    // What the reader brought along with the booking is saved through its own rows.
    const isRelated = key in stored && !Object.hasOwn(Prisma.BookingScalarFieldEnum, key);
    if (!isRelated && booking[key] !== stored[key]) fields[key] = booking[key];
  }
  return { table: 'Booking', isNew: !stored.id, fields };
}

/** The booking first. New rows with the same columns go together. */
function stepsOf(change) {
  const steps = new Map();
  for (const { table, isNew, fields } of [bookingWrite(change), ...change.writes.values()]) {
    const columns = columnsOf(table, fields);
    const name = `${table} ${isNew ? 'new' : steps.size} ${columns}`;
    if (!steps.has(name)) steps.set(name, { table, isNew, columns, rows: [] });
    steps.get(name).rows.push(fields);
  }
  return steps;
}

function sqlOf({ table, isNew, columns }, index) {
  const list = (prefix) => columns.map((column) => `${prefix}"${column}"`).join(', ');
  const populate = isNew ? 'json_populate_recordset' : 'json_populate_record';
  const source = `${index > 0 ? 'step0, ' : ''}${populate}(NULL::"${table}", $${index + 1}) r`;
  if (isNew) return `INSERT INTO "${table}" (${list('')}) SELECT ${list('r.')} FROM ${source}`;
  const changes = columns.filter((name) => name !== 'id').map((name) => `"${name}" = r."${name}"`);
  const unchanged = index > 0 ? '' : 'AND t.version = r.version - 1';
  return `UPDATE "${table}" t SET ${changes} FROM ${source} WHERE t.id = r.id ${unchanged}`;
}

const statementOf = (steps) => `
  WITH ${steps.map((step, index) => `step${index} AS (${sqlOf(step, index)} RETURNING 1)`)}
  SELECT FROM step0`;

/** Saves a change as one statement: all of it, or nothing if the booking changed meanwhile. */
@Injectable()
@Dependencies(DatabaseService)
export class BookingWriter {
  statements = new Map();

  constructor(database) {
    this.database = database;
  }

  /** → whether it was saved. */
  async save(change) {
    const stepsByName = stepsOf(change);
    const [key, steps] = [[...stepsByName.keys()].join(';'), [...stepsByName.values()]];
    if (!this.statements.has(key)) this.statements.set(key, statementOf(steps));
    const values = steps.map(({ isNew, rows }) => JSON.stringify(isNew ? rows : rows[0]));
    try {
      return (await this.database.query(this.statements.get(key), values)).length > 0;
    } catch (error) {
      if (error.code === DEADLOCK || RACED_CONSTRAINTS.includes(error.constraint)) return false;
      throw error;
    }
  }
}
