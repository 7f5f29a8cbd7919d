import { Module } from '@nestjs/common';
import { DailySummary } from './daily-summary';
import { SupportQueueController } from './support-queue.controller';
import { SupportQueueService } from './support-queue.service';

@Module({
  controllers: [SupportQueueController],
  providers: [SupportQueueService, DailySummary],
  exports: [SupportQueueService],
})
export class SupportQueueModule {}
