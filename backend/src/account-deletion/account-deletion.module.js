import { Module } from '@nestjs/common';
import { EarningsModule } from '../earnings/earnings.module';
import { UnknownOrdersModule } from '../unknown-orders/unknown-orders.module';
import { AccountDeletionController } from './account-deletion.controller';
import { AccountDeletionService } from './account-deletion.service';

@Module({
  imports: [EarningsModule, UnknownOrdersModule],
  controllers: [AccountDeletionController],
  providers: [AccountDeletionService],
})
export class AccountDeletionModule {}
