import { Global, Module } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { MulterModule } from '@nestjs/platform-express';
import { incomingFolder, MediaFolder } from './media-folder';
import { MediaController } from './media.controller';
import { MediaService } from './media.service';

@Global()
@Module({
  imports: [
    MulterModule.registerAsync({
      inject: [ConfigService],
      useFactory: (config) => ({ dest: incomingFolder(config) }),
    }),
  ],
  controllers: [MediaController],
  providers: [MediaService, MediaFolder],
  exports: [MediaService],
})
export class MediaModule {}
