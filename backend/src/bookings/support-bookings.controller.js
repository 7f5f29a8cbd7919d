import { Controller, Dependencies, Post } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { SupportOnly } from '../http/access';
import { BookingAction } from './booking-actions.controller';
import { BookingActionsService } from './booking-actions.service';
import { SupportNoteDto } from './dto/booking.dto';

@ApiTags('Support')
@SupportOnly()
@Controller('support/bookings/:id')
@Dependencies(BookingActionsService)
export class SupportBookingsController {
  constructor(actions) {
    this.actions = actions;
  }

  @Post('confirm')
  @BookingAction(
    'Confirm a check-in or check-out that is disputed, or whose host is silent',
    SupportNoteDto,
  )
  confirm(...call) {
    return this.actions.perform('confirm', ...call);
  }

  @Post('cancel')
  @BookingAction('Cancel a booking before check-in, with a full refund', SupportNoteDto)
  cancel(...call) {
    return this.actions.perform('cancel', ...call);
  }

  @Post('close')
  @BookingAction('End a booking that is long past its end date', SupportNoteDto)
  close(...call) {
    return this.actions.perform('close', ...call);
  }

  @Post('write-off')
  @BookingAction("Write off a booking's unpaid rent", SupportNoteDto)
  writeOff(...call) {
    return this.actions.perform('write-off', ...call);
  }
}
