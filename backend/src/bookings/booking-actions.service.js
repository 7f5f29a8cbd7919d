import { Dependencies, Injectable } from '@nestjs/common';
import {
  coverageOf,
  noticeDateRange,
  otherSide,
  unpaidPayments,
  validateNotice,
} from '@storage/rules';
import { assertNoProblems } from '../http/refusals';
import { BookingsService } from './bookings.service';
import { billPeriod, orderCharge } from './engine/money-moves';

@Injectable()
@Dependencies(BookingsService)
export class BookingActionsService {
  constructor(bookings) {
    this.bookings = bookings;
  }

  accept(user, id) {
    return this.bookings.act(user, id, 'accept', (change) => {
      change.booking.hostAcceptedAt = change.at;
      change.record('host_accepted', 'host');
      billPeriod(change, null);
    });
  }

  pay(user, id) {
    return this.bookings.act(user, id, 'pay', (change) => {
      for (const payment of unpaidPayments(change.booking)) {
        orderCharge(change, payment, { scheduled: false });
      }
    });
  }

  decline(user, id) {
    return this.bookings.act(user, id, 'decline', (change) => {
      change.record('declined', 'host');
      change.notify(['tenant'], 'booking_declined');
    });
  }

  /** The refund follows from the process table, also for a charge that succeeds later. */
  cancel(user, id) {
    return this.bookings.act(user, id, 'cancel', (change, role) => {
      change.booking.submittedAt = null;
      change.record('cancelled', role);
      change.notify([otherSide(role)], 'booking_cancelled');
    });
  }

  correctValue(user, id, { declaredValue }) {
    return this.bookings.act(user, id, 'correct-value', (change) => {
      const { booking } = change;
      if (booking.declaredValue === declaredValue) return;
      booking.declaredValue = declaredValue;
      booking.coverageLimit = coverageOf(booking, change.now).limit;
      change.record('declared_value_changed', 'tenant', { amount: declaredValue });
      change.notify(['host'], 'declared_value_changed');
    });
  }

  giveNotice(user, id, notice) {
    return this.bookings.act(user, id, 'notice', (change, role, before) => {
      assertNoProblems(validateNotice(notice, { booking: before, now: change.now }));
      const endDate = notice.endDate ?? noticeDateRange(before, change.now).first;
      change.booking.endDate = endDate;
      change.record('notice_given', role, { endDate });
      change.notify([otherSide(role)], 'notice_given');
    });
  }

  rate(user, id, { stars, comment }) {
    return this.bookings.act(user, id, 'rate', (change, role) => {
      const rated = change.booking[otherSide(role)];
      // A trigger counts the stored user. Our copy follows, for the reply.
      rated.ratingSum += stars;
      rated.ratingCount += 1;
      change.add('Rating', change.booking.ratings, {
        fromUserId: user.id,
        toUserId: rated.id,
        stars,
        comment: comment?.trim() ?? '',
        createdAt: change.at,
      });
      change.record('rated', role, { stars });
      change.notify([otherSide(role)], 'rating_received');
    });
  }
}
