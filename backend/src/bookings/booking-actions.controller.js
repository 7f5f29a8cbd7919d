import {
  applyDecorators,
  Bind,
  Controller,
  Dependencies,
  HttpCode,
  Patch,
  Post,
} from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { IdParam, Sender, ValidBody } from '../http/input';
import { Described } from '../http/replies';
import { PayDto } from '../payments/dto/payment.dto';
import { BookingActionsService } from './booking-actions.service';
import { CheckDto, DeclaredValueDto, NoticeDto, RatingDto, SendBackDto } from './dto/booking.dto';
import { Booking } from './dto/booking.reply';

/** A route that is called with (sender, id, body), and answers with the booking. */
export const BookingAction = (summary, Dto) =>
  applyDecorators(
    Described(summary, Booking),
    HttpCode(200),
    Bind(Sender(), IdParam(), ...(Dto ? [ValidBody(Dto)] : [])),
  );

@ApiTags('Bookings')
@Controller('bookings/:id')
@Dependencies(BookingActionsService)
export class BookingActionsController {
  constructor(actions) {
    this.actions = actions;
  }

  @Patch()
  @BookingAction('Tenant: correct the declared value, or raise it after check-in', DeclaredValueDto)
  correctValue(...call) {
    return this.actions.perform('correct-value', ...call);
  }

  @Post('accept')
  @BookingAction('Host: accept, and charge the first month')
  accept(...call) {
    return this.actions.perform('accept', ...call);
  }

  @Post('decline')
  @BookingAction('Host: decline a request')
  decline(...call) {
    return this.actions.perform('decline', ...call);
  }

  @Post('cancel')
  @BookingAction('Cancel before check-in, with a full refund')
  cancel(...call) {
    return this.actions.perform('cancel', ...call);
  }

  @Post('pay')
  @BookingAction('Tenant: pay what is due, with the newest card or the one named', PayDto)
  pay(...call) {
    return this.actions.perform('pay', ...call);
  }

  @Post('notice')
  @BookingAction('Set the end date, or bring it forward', NoticeDto)
  giveNotice(...call) {
    return this.actions.perform('notice', ...call);
  }

  @Post('check-in')
  @BookingAction('Tenant: send the check-in photos. Host: confirm them', CheckDto)
  checkIn(...call) {
    return this.actions.perform('check-in', ...call);
  }

  @Post('check-out')
  @BookingAction('Tenant: send the check-out photos. Host: confirm them', CheckDto)
  checkOut(...call) {
    return this.actions.perform('check-out', ...call);
  }

  @Post('send-back')
  @BookingAction("Host: send the tenant's photos back", SendBackDto)
  sendBack(...call) {
    return this.actions.perform('send-back', ...call);
  }

  @HttpCode(201)
  @Post('ratings')
  @BookingAction('Rate the other side', RatingDto)
  rate(...call) {
    return this.actions.perform('rate', ...call);
  }
}
