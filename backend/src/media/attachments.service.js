// All that follows from which records hold a file. See the migration 0019_attachments.sql.
import { Dependencies, Injectable } from '@nestjs/common';
import { DAY_MS, findQuotaProblem, MEDIA_LIMITS, toMs } from '@storage/rules';
import { Prisma } from '../../generated/prisma';
import { ClockService } from '../clock/clock.service';
import { DatabaseService } from '../database/database.service';
import { notFound, notSignedIn, tooLarge } from '../http/refusals';
import { DueWorkService } from '../jobs/due-work.service';
import { StartupError } from '../startup-error';
import { MediaFolder } from './media-folder';

const BATCH = 200;

const isHeld = (condition = 'true') =>
  `EXISTS (SELECT FROM "Attachment" a WHERE a.url = m.url AND ${condition})`;

const FIND_ACCESS = `
  SELECT "fileName", ${isHeld('a."isPublic"')} AS "isPublic",
    "ownerId" = $2 OR ${isHeld('$2 = ANY(a."readerIds")')} AS "isReader"
  FROM "Media" m WHERE url = $1`;

const UNHELD_BYTES = `
  SELECT coalesce(sum(bytes), 0)::float8 AS bytes FROM "Media" m
  WHERE "ownerId" = $1::uuid AND NOT ${isHeld()}`;

const NEXT_DUE = `
  SELECT CASE WHEN EXISTS (SELECT FROM "Media" WHERE "wasReleased") THEN $1::timestamptz ELSE (
    SELECT "removeAt" FROM "Media" m WHERE "removeAt" IS NOT NULL AND NOT ${isHeld()}
    ORDER BY 1 LIMIT 1) END AS "dueAt"`;

// A deleted user has no draft that could still want the file.
const SETTLE_DUE = `
  WITH due AS (
    SELECT url, "wasReleased" OR ${isHeld()} AS stays FROM "Media" m
    WHERE "wasReleased" OR "removeAt" <= $1 LIMIT ${BATCH} FOR UPDATE SKIP LOCKED
  ), kept AS (
    UPDATE "Media" m SET "wasReleased" = false, "removeAt" = CASE
      WHEN NOT m."wasReleased" THEN NULL WHEN u.status = 'deleted' THEN $1 ELSE $2::timestamptz END
    FROM due, "User" u WHERE m.url = due.url AND due.stays AND u.id = m."ownerId"
  ), removed AS (
    DELETE FROM "Media" m USING due WHERE m.url = due.url AND NOT due.stays
  )
  SELECT url, stays FROM due`;

const DELETE_UNHELD = `DELETE FROM "Media" m WHERE "ownerId" = $1 AND NOT ${isHeld()} RETURNING url`;

const FORGOTTEN_HOLDERS = `
  SELECT name FROM unnest($1::text[]) name, to_regclass(quote_ident(name)) holder
  WHERE EXISTS (SELECT FROM pg_attribute WHERE attrelid = holder AND attname ~* (file_field_pattern() || '$'))
    AND NOT EXISTS (SELECT FROM pg_trigger WHERE tgrelid = holder AND tgname = 'attach_files')`;

// The trigger takes each field named …Url or …Urls for a file, and no other.
const MISLEADING_COLUMNS = `
  SELECT attname AS name FROM pg_trigger JOIN pg_attribute ON attrelid = tgrelid
  WHERE tgname = 'attach_files' AND attname ILIKE '%url%'
    AND (attname ~ 'Urls?$') <> (attname ~* (file_field_pattern() || '$'))`;

const afterGrace = (now) => new Date(toMs(now) + MEDIA_LIMITS.unheldDays * DAY_MS);

@Injectable()
@Dependencies(DatabaseService, ClockService, MediaFolder, DueWorkService)
export class AttachmentsService {
  constructor(database, clock, folder, dueWork) {
    this.database = database;
    this.clock = clock;
    this.folder = folder;
    dueWork.addJob({ nextDueAt: () => this.nextDueAt(), run: (closing) => this.cleanUp(closing) });
  }

  /** Otherwise the clean-up would take a new feature's files for unused. */
  async onModuleInit() {
    const [table] = await this.database.query(FORGOTTEN_HOLDERS, [Object.keys(Prisma.ModelName)]);
    if (table) {
      throw new StartupError(
        `${table.name} has files that nothing holds. Call hold_files_of for it in a migration.`,
      );
    }
    const [column] = await this.database.query(MISLEADING_COLUMNS);
    if (column) {
      throw new StartupError(`Rename ${column.name}. Files, and only files, end in Url or Urls.`);
    }
  }

  /** Enters a stored file, which nothing holds yet, if its owner's quota has room. */
  admit(file) {
    const createdAt = this.clock.now();
    return this.database.prisma.$transaction(async (tx) => {
      await tx.$executeRaw`SELECT pg_advisory_xact_lock(hashtext('quota'), hashtext(${file.ownerId}))`;
      const [unheld] = await tx.$queryRawUnsafe(UNHELD_BYTES, file.ownerId);
      const found = findQuotaProblem(unheld.bytes + file.bytes);
      if (found) throw tooLarge(found.code, found.message);
      await tx.media.create({ data: { ...file, createdAt, removeAt: afterGrace(createdAt) } });
    });
  }

  /** `{ isPublic, fileName }`, if the file is served to `caller`: a user, support or nobody. */
  async findReadable(url, caller) {
    const [file] = await this.database.query(FIND_ACCESS, [
      url,
      caller?.isSupport ? null : caller?.id,
    ]);
    if (file && (file.isPublic || file.isReader || caller?.isSupport)) return file;
    throw file && !caller ? notSignedIn() : notFound('File');
  }

  async nextDueAt() {
    const [{ dueAt }] = await this.database.query(NEXT_DUE, [this.clock.now()]);
    return dueAt;
  }

  async cleanUp(closing) {
    let settled;
    do {
      const now = this.clock.now();
      settled = await this.database.query(SETTLE_DUE, [now, afterGrace(now)]);
      for (const { url, stays } of settled) if (!stays) await this.folder.remove(url);
    } while (settled.length > 0 && !closing.aborted);
  }

  async removeUnheldOf(userId) {
    for (const { url } of await this.database.query(DELETE_UNHELD, [userId])) {
      await this.folder.remove(url);
    }
  }
}
