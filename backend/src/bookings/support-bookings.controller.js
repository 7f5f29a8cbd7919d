import { Bind, Controller, Dependencies, HttpCode, Post } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { SupportOnly } from '../http/access';
import { IdParam, ValidBody } from '../http/input';
import { Described } from '../http/replies';
import { BookingChecksService } from './booking-checks.service';
import { SupportNoteDto } from './dto/booking.dto';
import { Booking } from './dto/booking.reply';

@ApiTags('Support')
@SupportOnly()
@Controller('support/bookings/:id')
@Dependencies(BookingChecksService)
export class SupportBookingsController {
  constructor(checks) {
    this.checks = checks;
  }

  @Post('confirm')
  @Described('Confirm a check-in or check-out for a silent host', Booking)
  @HttpCode(200)
  @Bind(IdParam(), ValidBody(SupportNoteDto))
  confirm(id, body) {
    return this.checks.completeAsSupport(id, 'confirm', body);
  }

  @Post('close')
  @Described('End a booking that is long past its end date', Booking)
  @HttpCode(200)
  @Bind(IdParam(), ValidBody(SupportNoteDto))
  close(id, body) {
    return this.checks.completeAsSupport(id, 'close', body);
  }
}
