import { Global, Module } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { ChangeFeed } from './change-feed';
import { DatabaseService } from './database.service';

@Global()
@Module({
  providers: [
    { provide: DatabaseService, inject: [ConfigService], useFactory: DatabaseService.open },
    ChangeFeed,
  ],
  exports: [DatabaseService, ChangeFeed],
})
export class DatabaseModule {}
