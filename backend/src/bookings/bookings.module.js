import { Module } from '@nestjs/common';
import { PaymentsModule } from '../payments/payments.module';
import { BookingActionsController } from './booking-actions.controller';
import { BookingActionsService } from './booking-actions.service';
import { BookingLookupController } from './booking-lookup.controller';
import { BookingLookupService } from './booking-lookup.service';
import { BookingRequestsService } from './booking-requests.service';
import { BookingsController } from './bookings.controller';
import { BookingsService } from './bookings.service';
import { BookingSweep } from './engine/booking-sweep';
import { BookingEngine } from './engine/booking.engine';
import { BookingReader } from './engine/booking.reader';
import { BookingWriter } from './engine/booking.writer';
import { OpenRequestsService } from './open-requests.service';
import { ProposalsController } from './proposals.controller';
import { SupportBookingsController } from './support-bookings.controller';

@Module({
  imports: [PaymentsModule],
  controllers: [
    BookingsController,
    BookingActionsController,
    ProposalsController,
    BookingLookupController,
    SupportBookingsController,
  ],
  providers: [
    BookingReader,
    BookingWriter,
    BookingEngine,
    BookingSweep,
    BookingsService,
    OpenRequestsService,
    BookingRequestsService,
    BookingActionsService,
    BookingLookupService,
  ],
  exports: [BookingEngine, BookingReader],
})
export class BookingsModule {}
