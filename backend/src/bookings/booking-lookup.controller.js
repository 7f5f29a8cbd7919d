import { Bind, Controller, Dependencies, Get } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { SUPPORT, SupportOnly } from '../http/access';
import { IdParam, ValidQuery } from '../http/input';
import * as is from '../http/replies';
import { BookingLookupService } from './booking-lookup.service';
import { BookingsService } from './bookings.service';
import { BookingSearchDto } from './dto/booking.dto';
import { CheckEvent } from './dto/booking.reply';

const fieldsOf = (name) => is.namedReplies[name].properties;
const contact = is.defineReply('Contact', { ...fieldsOf('PublicUser'), email: is.orNull(is.text) });
const forSupport = (name) =>
  is.defineReply(`${name}ForSupport`, { ...fieldsOf(name), tenant: contact, host: contact });

@ApiTags('Support')
@SupportOnly()
@Controller('support/bookings')
@Dependencies(BookingLookupService, BookingsService)
export class BookingLookupController {
  constructor(lookup, bookings) {
    this.lookup = lookup;
    this.bookings = bookings;
  }

  @Get()
  @is.Described(
    "Find bookings by reference or either side's email",
    is.pageOf(forSupport('BookingSummary')),
  )
  @Bind(ValidQuery(BookingSearchDto))
  search(query) {
    return this.lookup.search(query);
  }

  @Get(':id')
  @is.Described("A booking with its history and both sides' contact", forSupport('Booking'))
  @Bind(IdParam())
  get(id) {
    return this.lookup.get(id);
  }

  @Get(':id/check-events/:eventId')
  @is.Described('One step of a check-in or check-out, whole even if it is superseded', CheckEvent)
  @Bind(IdParam(), IdParam('eventId'))
  getCheckEvent(id, eventId) {
    return this.bookings.getCheckEvent(SUPPORT, id, eventId);
  }
}
