import { rm } from 'node:fs/promises';
import { promisify } from 'node:util';
import { Bind, Controller, Dependencies, Get, Post, Res, UploadedFile } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { FILE_TOO_LARGE, MEDIA_LIMITS } from '@storage/rules';
import { CurrentUser, OptionalToken } from '../http/access';
import { PatternParam } from '../http/input';
import { Described, Link } from '../http/replies';
import { AttachmentsService } from './attachments.service';
import { FileUpload } from './file-upload';
import { MediaFolder } from './media-folder';
import { MediaService } from './media.service';

const FILE_NAME = /^[0-9a-f]{32}\.(thumb\.jpg|jpg|mp4|mov|webm|pdf)$/;
// A name never gets other content. Private, so that no shared cache outlives a deletion.
const CACHE_FOREVER = { 'Cache-Control': 'private, max-age=31536000, immutable' };
// A browser's cache would outlast signing out. The app keeps its own, and empties it then.
const CACHE_NEVER = { 'Cache-Control': 'private, no-store' };

@ApiTags('Media')
@Controller('media')
@Dependencies(MediaService, AttachmentsService, MediaFolder)
export class MediaController {
  constructor(media, attachments, folder) {
    this.media = media;
    this.attachments = attachments;
    this.folder = folder;
  }

  @Post()
  @Described('Upload a photo, a video or a PDF', Link)
  @FileUpload({
    maxBytes: MEDIA_LIMITS.videoBytes,
    sizeProblem: FILE_TOO_LARGE,
    missingMessage: 'Send one file, in the multipart field "file"',
  })
  @Bind(CurrentUser(), UploadedFile())
  async upload(user, file) {
    try {
      return { url: await this.media.storeFile(user.id, file.path, file.originalname) };
    } finally {
      await rm(file.path, { force: true });
    }
  }

  @Get(':name')
  @Described("A stored file. All but listings' media and profile photos need a reader's token")
  @OptionalToken()
  @Bind(CurrentUser(), PatternParam('name', FILE_NAME, 'File'), Res())
  async download(caller, name, response) {
    const url = `/media/${name.replace('.thumb', '')}`;
    const { isPublic, fileName } = await this.attachments.findReadable(url, caller);
    // A PDF is stored unchanged and can hold scripts, so it never opens on our origin.
    if (fileName) response.attachment(fileName);

    const sendFile = promisify(response.sendFile).bind(response);
    const headers = isPublic ? CACHE_FOREVER : CACHE_NEVER;
    await sendFile(name, { root: this.folder.root, headers }).catch((error) => {
      // A player that seeks hangs up in mid-file, which is no fault.
      if (response.headersSent || response.destroyed) return response.destroy();
      response.removeHeader('Cache-Control');
      response.removeHeader('Content-Disposition');
      throw error;
    });
  }
}
