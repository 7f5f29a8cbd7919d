import { Global, Module } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { MulterModule } from '@nestjs/platform-express';
import { AttachmentsService } from './attachments.service';
import { incomingFolder, MediaFolder } from './media-folder';
import { MediaController } from './media.controller';
import { MediaService } from './media.service';
import { PhotoConverter } from './photo-converter';

@Global()
@Module({
  imports: [
    MulterModule.registerAsync({
      inject: [ConfigService],
      useFactory: (config) => ({ dest: incomingFolder(config) }),
    }),
  ],
  controllers: [MediaController],
  providers: [AttachmentsService, MediaService, MediaFolder, PhotoConverter],
  exports: [MediaService, PhotoConverter],
})
export class MediaModule {}
