import { Bind, Controller, Dependencies, HttpCode, Patch, Post } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { CurrentUser } from '../http/access';
import { IdParam, ValidBody } from '../http/input';
import { Described } from '../http/replies';
import { BookingActionsService } from './booking-actions.service';
import { BookingChecksService } from './booking-checks.service';
import { CheckDto, DeclaredValueDto, NoticeDto, RatingDto, SendBackDto } from './dto/booking.dto';
import { Booking } from './dto/booking.reply';

@ApiTags('Bookings')
@Controller('bookings/:id')
@Dependencies(BookingActionsService, BookingChecksService)
export class BookingActionsController {
  constructor(actions, checks) {
    this.actions = actions;
    this.checks = checks;
  }

  @Patch()
  @Described('Tenant: correct the declared value before check-in', Booking)
  @Bind(CurrentUser(), IdParam(), ValidBody(DeclaredValueDto))
  correctValue(user, id, body) {
    return this.actions.correctValue(user, id, body);
  }

  @Post('accept')
  @Described('Host: accept, and charge the first month', Booking)
  @HttpCode(200)
  @Bind(CurrentUser(), IdParam())
  accept(user, id) {
    return this.actions.accept(user, id);
  }

  @Post('decline')
  @Described('Host: decline a request', Booking)
  @HttpCode(200)
  @Bind(CurrentUser(), IdParam())
  decline(user, id) {
    return this.actions.decline(user, id);
  }

  @Post('cancel')
  @Described('Cancel before check-in, with a full refund', Booking)
  @HttpCode(200)
  @Bind(CurrentUser(), IdParam())
  cancel(user, id) {
    return this.actions.cancel(user, id);
  }

  @Post('pay')
  @Described('Tenant: pay what is due with the newest card', Booking)
  @HttpCode(200)
  @Bind(CurrentUser(), IdParam())
  pay(user, id) {
    return this.actions.pay(user, id);
  }

  @Post('notice')
  @Described('Set the end date, or bring it forward', Booking)
  @HttpCode(200)
  @Bind(CurrentUser(), IdParam(), ValidBody(NoticeDto))
  giveNotice(user, id, body) {
    return this.actions.giveNotice(user, id, body);
  }

  @Post('check-in')
  @Described('Tenant: send the check-in photos. Host: confirm them', Booking)
  @HttpCode(200)
  @Bind(CurrentUser(), IdParam(), ValidBody(CheckDto))
  checkIn(user, id, body) {
    return this.checks.check(user, id, 'in', body);
  }

  @Post('check-out')
  @Described('Tenant: send the check-out photos. Host: confirm them', Booking)
  @HttpCode(200)
  @Bind(CurrentUser(), IdParam(), ValidBody(CheckDto))
  checkOut(user, id, body) {
    return this.checks.check(user, id, 'out', body);
  }

  @Post('send-back')
  @Described("Host: send the tenant's photos back", Booking)
  @HttpCode(200)
  @Bind(CurrentUser(), IdParam(), ValidBody(SendBackDto))
  sendBack(user, id, body) {
    return this.checks.sendBack(user, id, body);
  }

  @Post('ratings')
  @Described('Rate the other side', Booking)
  @Bind(CurrentUser(), IdParam(), ValidBody(RatingDto))
  rate(user, id, body) {
    return this.actions.rate(user, id, body);
  }
}
