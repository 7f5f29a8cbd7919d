import { Global, Module } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { DatabaseService } from './database.service';

@Global()
@Module({
  providers: [
    { provide: DatabaseService, inject: [ConfigService], useFactory: DatabaseService.open },
  ],
  exports: [DatabaseService],
})
export class DatabaseModule {}
