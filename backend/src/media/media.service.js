import { createReadStream } from 'node:fs';
import { copyFile, stat, writeFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { Dependencies, Injectable } from '@nestjs/common';
import {
  documentName,
  findDocumentProblem,
  isPdf,
  isPhotoUrl,
  kindOfUrl,
  PDF_START_BYTES,
  problem,
  thumbnailUrl,
} from '@storage/rules';
import { ClockService } from '../clock/clock.service';
import { DatabaseService } from '../database/database.service';
import { assertWithinLimits, unusableFile } from './file-refusal';
import { MediaFolder, randomName } from './media-folder';
import { COUNT_OWNED, DELETE_UNREFERENCED } from './media-sql';
import { convertPhoto, PHOTO_MIME_TYPES } from './photo-converter';
import { convertVideo } from './video-converter';

/** Detected type → stored type. */
const VIDEO_TYPES = { mp4: 'mp4', m4v: 'mp4', mov: 'mov', webm: 'webm' };

const newUrl = (extension) => `/media/${randomName(extension)}`;

@Injectable()
@Dependencies(DatabaseService, ClockService, MediaFolder)
export class MediaService {
  constructor(database, clock, folder) {
    this.database = database;
    this.clock = clock;
    this.folder = folder;
  }

  /** Stores a cleaned copy of the file at `path`, judged by its content, and returns its URL. */
  async storeFile(userId, path, uploadedName) {
    const url = await this.convert(path);
    const kind = kindOfUrl(url);
    const fileName = kind === 'document' ? documentName(uploadedName) : null;
    await this.database.prisma.media.create({
      data: { url, kind, fileName, ownerId: userId, createdAt: this.clock.now() },
    });
    return url;
  }

  /** Undefined when the user uploaded every one of `urls`. */
  async findOwnershipProblem(userId, urls) {
    const distinct = [...new Set(urls ?? [])];
    if (distinct.length === 0) return undefined;
    const [{ owned }] = await this.database.query(COUNT_OWNED, [userId, distinct]);
    if (owned < distinct.length) {
      return problem('not_uploaded', 'Use only files that you uploaded');
    }
  }

  /** Undefined if the file is gone. The caller decides who may see it. */
  readThumbnail(photoUrl) {
    return this.folder.read(thumbnailUrl(photoUrl));
  }

  /** For account deletion, after the user's own records are gone. */
  async removeUnreferenced(userId) {
    for (const { url } of await this.database.query(DELETE_UNREFERENCED, [userId])) {
      await this.folder.remove(url);
      if (isPhotoUrl(url)) await this.folder.remove(thumbnailUrl(url));
    }
  }

  async convert(path) {
    // Not at the top: under @babel/register on Node 20, file-type breaks if loaded before Express.
    const { fileTypeFromFile } = await import('file-type');
    const { size } = await stat(path);
    const type = await fileTypeFromFile(path).catch(() => undefined);
    if (PHOTO_MIME_TYPES.includes(type?.mime)) return this.addPhoto(path, size);
    if (VIDEO_TYPES[type?.ext]) return this.addVideo(path, size, VIDEO_TYPES[type.ext]);
    const start = await buffer(createReadStream(path, { end: PDF_START_BYTES }));
    if (isPdf(start)) return this.addDocument(path, size);
    throw unusableFile(
      'unsupported_type',
      'Choose a photo (JPEG, PNG or WebP), a video (MP4, MOV or WebM) or a PDF',
    );
  }

  async addPhoto(path, bytes) {
    const { photo, thumbnail } = await convertPhoto(path, bytes);
    const url = newUrl('jpg');
    await Promise.all([
      this.folder.add(url, (draft) => writeFile(draft, photo)),
      this.folder.add(thumbnailUrl(url), (draft) => writeFile(draft, thumbnail)),
    ]);
    return url;
  }

  async addVideo(path, bytes, extension) {
    const url = newUrl(extension);
    await this.folder.add(url, (draft) => convertVideo(path, bytes, extension, draft));
    return url;
  }

  async addDocument(path, bytes) {
    assertWithinLimits(findDocumentProblem({ bytes }));
    const url = newUrl('pdf');
    await this.folder.add(url, (draft) => copyFile(path, draft));
    return url;
  }
}
