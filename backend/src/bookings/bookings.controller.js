import { Bind, Controller, Dependencies, Get, HttpCode, Post } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { CurrentUser } from '../http/access';
import { IdParam, Sender, ValidBody, ValidQuery } from '../http/input';
import { Described, pageOf } from '../http/replies';
import { BookingRequestsService } from './booking-requests.service';
import { BookingsService } from './bookings.service';
import { BookingListDto, BookingRequestDto } from './dto/booking.dto';
import { Booking, BookingSummary, CheckEvent, Quote } from './dto/booking.reply';

@ApiTags('Bookings')
@Controller('bookings')
@Dependencies(BookingsService, BookingRequestsService)
export class BookingsController {
  constructor(bookings, requests) {
    this.bookings = bookings;
    this.requests = requests;
  }

  @Post()
  @Described('Request storage', Booking)
  @Bind(Sender(), ValidBody(BookingRequestDto))
  request(sender, body) {
    return this.requests.request(sender, body);
  }

  @Post('quote')
  @Described('Price a request without making it', Quote)
  @HttpCode(200)
  @Bind(CurrentUser(), ValidBody(BookingRequestDto))
  quote(user, body) {
    return this.requests.quote(user, body);
  }

  @Get()
  @Described('List your bookings', pageOf(BookingSummary))
  @Bind(CurrentUser(), ValidQuery(BookingListDto))
  list(user, query) {
    return this.bookings.list(user, query);
  }

  @Get(':id')
  @Described('A booking with its history', Booking)
  @Bind(CurrentUser(), IdParam())
  get(user, id) {
    return this.bookings.get(user, id);
  }

  @Get(':id/check-events/:eventId')
  @Described('One step of a check-in or check-out, whole even if it is superseded', CheckEvent)
  @Bind(CurrentUser(), IdParam(), IdParam('eventId'))
  getCheckEvent(user, id, eventId) {
    return this.bookings.getCheckEvent(user, id, eventId);
  }
}
