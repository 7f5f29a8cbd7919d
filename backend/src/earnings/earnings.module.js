import { Module } from '@nestjs/common';
import { BookingsModule } from '../bookings/bookings.module';
import { EarningsController } from './earnings.controller';
import { EarningsService } from './earnings.service';
import { PayoutsService } from './payouts.service';

@Module({
  imports: [BookingsModule],
  controllers: [EarningsController],
  providers: [EarningsService, PayoutsService],
})
export class EarningsModule {}
