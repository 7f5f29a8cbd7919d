import { createReadStream } from 'node:fs';
import { copyFile, stat, writeFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { Dependencies, Injectable } from '@nestjs/common';
import {
  documentName,
  findDocumentProblem,
  isPdf,
  kindOfUrl,
  PDF_START_BYTES,
  problem,
  thumbnailUrl,
} from '@storage/rules';
import { DatabaseService } from '../database/database.service';
import { AttachmentsService } from './attachments.service';
import { assertWithinLimits, unusableFile } from './file-upload';
import { MediaFolder, randomName } from './media-folder';
import { PHOTO_MIME_TYPES, PhotoConverter } from './photo-converter';
import { createTurns } from './turns';

/** Detected type → stored type. */
const VIDEO_TYPES = { mp4: 'mp4', m4v: 'mp4', mov: 'mov', webm: 'webm' };

const NOT_UPLOADED = problem('not_uploaded', 'Use only files that you uploaded');

const FIND_OWNERS = `
  SELECT (SELECT "ownerId" FROM "Media" WHERE url = given.url)
  FROM json_array_elements_text($1) WITH ORDINALITY given (url, place) ORDER BY place`;
const FIND_UNMEASURED = `SELECT url FROM "Media" WHERE bytes IS NULL LIMIT 500`;
const SET_SIZES = `
  UPDATE "Media" m SET bytes = s.bytes FROM unnest($1::text[], $2::int[]) s (url, bytes)
  WHERE m.url = s.url`;

const newUrl = (extension) => `/media/${randomName(extension)}`;

@Injectable()
@Dependencies(DatabaseService, AttachmentsService, MediaFolder, PhotoConverter)
export class MediaService {
  inVideoTurn = createTurns();

  constructor(database, attachments, folder, photos) {
    this.database = database;
    this.owners = database.loaderOf(FIND_OWNERS);
    this.attachments = attachments;
    this.folder = folder;
    this.photos = photos;
  }

  /** The first release kept no sizes, and a migration can't see the files. */
  async onModuleInit() {
    let rows;
    while ((rows = await this.database.query(FIND_UNMEASURED)).length > 0) {
      const urls = rows.map(({ url }) => url);
      const sizes = await Promise.all(urls.map((url) => this.folder.sizeOf(url)));
      await this.database.query(SET_SIZES, [urls, sizes]);
    }
  }

  /** Stores a cleaned copy of the file at `path`, judged by its content, and returns its URL. */
  async storeFile(ownerId, path, uploadedName) {
    const url = await this.convert(ownerId, path);
    const kind = kindOfUrl(url);
    const fileName = kind === 'document' ? documentName(uploadedName) : null;
    const bytes = await this.folder.sizeOf(url);
    await this.attachments.admit({ url, kind, fileName, bytes, ownerId }).catch(async (error) => {
      await this.folder.remove(url);
      throw error;
    });
    return url;
  }

  /** Takes `{ field: urls }`. Gives `{ field: problem }` where the user didn't upload them all. */
  async findOwnershipProblems(userId, urlsByField) {
    const all = [...new Set(Object.values(urlsByField).flatMap((urls) => urls ?? []))];
    const files = await Promise.all(all.map((url) => this.owners.load(url)));
    const owned = new Set(all.filter((_url, index) => files[index].ownerId === userId));
    const isForeign = (field) => urlsByField[field]?.some((url) => !owned.has(url));
    const badFields = Object.keys(urlsByField).filter(isForeign);
    return Object.fromEntries(badFields.map((field) => [field, NOT_UPLOADED]));
  }

  async findOwnershipProblem(userId, urls) {
    return (await this.findOwnershipProblems(userId, { urls })).urls;
  }

  /** Undefined if the file is gone. The caller decides who may see it. */
  readThumbnail(photoUrl) {
    return this.folder.read(thumbnailUrl(photoUrl));
  }

  /** For account deletion, after the user's own records are gone. */
  removeUnreferenced(userId) {
    return this.attachments.removeUnheldOf(userId);
  }

  async convert(ownerId, path) {
    const { fileTypeFromFile } = await import('file-type');
    const upload = { ownerId, path, bytes: (await stat(path)).size };
    const type = await fileTypeFromFile(path).catch(() => undefined);
    if (PHOTO_MIME_TYPES.includes(type?.mime)) return this.addPhoto(upload);
    if (VIDEO_TYPES[type?.ext]) return this.addVideo(upload, VIDEO_TYPES[type.ext]);
    const start = await buffer(createReadStream(path, { end: PDF_START_BYTES }));
    if (isPdf(start)) return this.addDocument(upload);
    throw unusableFile(
      'unsupported_type',
      'Choose a photo (JPEG, PNG or WebP), a video (MP4, MOV or WebM) or a PDF',
    );
  }

  async addPhoto({ ownerId, path, bytes }) {
    const { photo, thumbnail } = await this.photos.convert(ownerId, path, bytes);
    const url = newUrl('jpg');
    await Promise.all([
      this.folder.add(url, (draft) => writeFile(draft, photo)),
      this.folder.add(thumbnailUrl(url), (draft) => writeFile(draft, thumbnail)),
    ]);
    return url;
  }

  async addVideo({ ownerId, path, bytes }, extension) {
    // Loaded on first use, for a quicker start.
    const { convertVideo } = await import('./video-converter');
    const url = newUrl(extension);
    await this.inVideoTurn(ownerId, () =>
      this.folder.add(url, (draft) => convertVideo(path, bytes, extension, draft)),
    );
    return url;
  }

  async addDocument({ path, bytes }) {
    assertWithinLimits(findDocumentProblem({ bytes }));
    const url = newUrl('pdf');
    await this.folder.add(url, (draft) => copyFile(path, draft));
    return url;
  }
}
