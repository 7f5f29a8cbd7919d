import { Module } from '@nestjs/common';
import { BookingsModule } from '../bookings/bookings.module';
import { UnknownOrdersController } from './unknown-orders.controller';
import { UnknownOrdersService } from './unknown-orders.service';

@Module({
  imports: [BookingsModule],
  controllers: [UnknownOrdersController],
  providers: [UnknownOrdersService],
})
export class UnknownOrdersModule {}
