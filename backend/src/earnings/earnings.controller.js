import { Bind, Controller, Dependencies, Get } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { CurrentUser } from '../http/access';
import { ValidQuery } from '../http/input';
import { PageQuery } from '../http/paging';
import * as is from '../http/replies';
import { failureFields, periodFields, transferFields } from '../payments/dto/payment.reply';
import { EarningsService } from './earnings.service';
import { PayoutsService } from './payouts.service';

const source = { bookingId: is.id, listingTitle: is.text, tenantName: is.text };

const Payout = is.defineReply('Payout', {
  ...periodFields,
  ...source,
  ...transferFields,
  createdAt: is.instant,
});

const Earnings = is.defineReply('Earnings', {
  totals: is.listOf(is.shape({ currency: is.text, paid: is.amount, waiting: is.amount })),
  next: is.listOf(
    is.shape({
      ...source,
      date: { ...is.orNull(is.date), description: 'Null for one that is sent at check-in' },
      amount: is.amount,
      currency: is.text,
    }),
  ),
  failure: is.orNull(is.shape(failureFields)),
});

@ApiTags('Payments')
@Controller()
@Dependencies(EarningsService, PayoutsService)
export class EarningsController {
  constructor(earnings, payouts) {
    this.earnings = earnings;
    this.payouts = payouts;
  }

  @Get('earnings')
  @is.Described('Your totals by currency, your next payouts, and whether any is failing', Earnings)
  @Bind(CurrentUser())
  summarise(user) {
    return this.earnings.summaryFor(user);
  }

  @Get('payouts')
  @is.Described('List your payouts', is.pageOf(Payout))
  @Bind(CurrentUser(), ValidQuery(PageQuery))
  listPayouts(user, query) {
    return this.payouts.list(user, query);
  }
}
