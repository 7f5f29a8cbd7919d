import { Module } from '@nestjs/common';
import { SupportQueueController } from './support-queue.controller';
import { SupportQueueService } from './support-queue.service';

@Module({
  controllers: [SupportQueueController],
  providers: [SupportQueueService],
  exports: [SupportQueueService],
})
export class SupportQueueModule {}
