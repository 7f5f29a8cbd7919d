import { Bind, Controller, Dependencies, Get, HttpCode, Post } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { choiceCheck, optional, ORDER_FINDINGS, textCheck } from '@storage/rules';
import { SupportOnly } from '../http/access';
import { defineDto, IdParam, Sender, ValidBody, ValidQuery } from '../http/input';
import { PageQuery } from '../http/paging';
import * as is from '../http/replies';
import { transferFields } from '../payments/dto/payment.reply';
import { agentCheck } from '../support/support-log';
import { UnknownOrdersService } from './unknown-orders.service';

const FindingDto = defineDto('OrderFinding', {
  agent: agentCheck,
  outcome: choiceCheck('Outcome', ORDER_FINDINGS),
  ref: optional(textCheck('Reference', { max: 500 })),
});

const Order = is.defineReply('Order', {
  key: is.id,
  bookingId: is.id,
  kind: is.oneOf(['charge', 'refund', 'payout']),
  amount: is.amount,
  currency: is.text,
  status: transferFields.status,
  createdAt: is.instant,
});

@ApiTags('Support')
@SupportOnly()
@Controller('support/orders')
@Dependencies(UnknownOrdersService)
export class UnknownOrdersController {
  constructor(orders) {
    this.orders = orders;
  }

  @Get()
  @is.Described('List the orders that the gateway has left unanswered', is.pageOf(Order))
  @Bind(ValidQuery(PageQuery))
  list(query) {
    return this.orders.list(query);
  }

  @Post(':key/settle')
  @is.Described("Record what the provider's own books say of an unanswered order", Order)
  @HttpCode(200)
  @Bind(Sender(), IdParam('key'), ValidBody(FindingDto))
  settle(sender, key, finding) {
    return this.orders.settle(sender, key, finding);
  }
}
