import { randomBytes } from 'node:crypto';
import { mkdir, open, readdir, readFile, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { Dependencies, Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { Interval } from '@nestjs/schedule';
import { HOUR_MS } from '@storage/rules';

export const randomName = (extension) => `${randomBytes(16).toString('hex')}.${extension}`;
export const incomingFolder = (config) => path.join(config.get('DATA_DIR'), 'incoming');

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

  /** `write(draftPath)` makes the file. It is on disk, and served at `url`, when this resolves. */
  async add(url, write) {
    const name = path.basename(url);
    const draft = path.join(this.incoming, name);
    try {
      await write(draft);
      const file = await open(draft, 'r+');
      await file.sync().finally(() => file.close());
      await rename(draft, path.join(this.root, name));
    } finally {
      await rm(draft, { force: true });
    }
  }

  read(url) {
    return readFile(path.join(this.root, path.basename(url))).catch((error) => {
      if (error.code !== 'ENOENT') throw error;
    });
  }

  remove(url) {
    return rm(path.join(this.root, path.basename(url)), { force: true });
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
