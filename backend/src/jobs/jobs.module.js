import { Global, Module } from '@nestjs/common';
import { DueWorkService } from './due-work.service';

@Global()
@Module({ providers: [DueWorkService], exports: [DueWorkService] })
export class JobsModule {}
