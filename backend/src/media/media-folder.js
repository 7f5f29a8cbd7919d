import { randomBytes } from 'node:crypto';
import { mkdir, open, readdir, readFile, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { Dependencies, Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { Interval } from '@nestjs/schedule';
import { HOUR_MS, isPhotoUrl, thumbnailUrl } from '@storage/rules';

export const randomName = (extension) => `${randomBytes(16).toString('hex')}.${extension}`;
export const incomingFolder = (config) => path.join(config.get('DATA_DIR'), 'incoming');

function unlessMissing(error) {
  if (error.code !== 'ENOENT') throw error;
}

/** Files are written under incoming/ and moved to media/ whole, so none is served half done. */
@Injectable()
@Dependencies(ConfigService)
export class MediaFolder {
  constructor(config) {
    this.root = path.join(config.get('DATA_DIR'), 'media');
    this.incoming = incomingFolder(config);
  }

  async onModuleInit() {
    await mkdir(this.root, { recursive: true });
    await mkdir(this.incoming, { recursive: true });
    await this.removeAbandoned();
  }

  async withScratchFile(use) {
    const file = path.join(this.incoming, randomName('part'));
    try {
      return await use(file);
    } finally {
      await rm(file, { force: true });
    }
  }

  /** `write(draftPath)` makes the file. It is safely on disk when this resolves. */
  add(url, write) {
    return this.withScratchFile(async (draft) => {
      await write(draft);
      const file = await open(draft, 'r+');
      await file.sync().finally(() => file.close());
      await rename(draft, this.pathOf(url));
    });
  }

  pathOf(url) {
    return path.join(this.root, path.basename(url));
  }

  /** A photo's thumbnail goes with it. */
  pathsOf(url) {
    return (isPhotoUrl(url) ? [url, thumbnailUrl(url)] : [url]).map((each) => this.pathOf(each));
  }

  read(url) {
    return readFile(this.pathOf(url)).catch(unlessMissing);
  }

  async sizeOf(url) {
    const files = await Promise.all(
      this.pathsOf(url).map((file) => stat(file).catch(unlessMissing)),
    );
    return files.reduce((sum, file) => sum + (file?.size ?? 0), 0);
  }

  async remove(url) {
    for (const file of this.pathsOf(url)) await rm(file, { force: true });
  }

  /** What a crash left behind. Younger files may be another process's uploads. */
  @Interval(HOUR_MS)
  async removeAbandoned() {
    for (const name of await readdir(this.incoming)) {
      const file = path.join(this.incoming, name);
      const details = await stat(file).catch(() => undefined);
      if (details?.mtimeMs < Date.now() - HOUR_MS) await rm(file, { force: true });
    }
  }
}
