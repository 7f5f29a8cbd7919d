import { Bind, Controller, Delete, Dependencies, Get, HttpCode, Post } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { CurrentUser } from '../http/access';
import { IdParam, ValidBody, ValidQuery } from '../http/input';
import { PageQuery } from '../http/paging';
import { Described, pageOf } from '../http/replies';
import { GatewayTokenDto } from './dto/payment.dto';
import { Card, PayoutAccount } from './dto/payment.reply';
import { PaymentMethodsService } from './payment-methods.service';

@ApiTags('Payments')
@Controller()
@Dependencies(PaymentMethodsService)
export class PaymentsController {
  constructor(methods) {
    this.methods = methods;
  }

  @Post('payment-methods')
  @Described('Save a card, which becomes the default', Card)
  @Bind(CurrentUser(), ValidBody(GatewayTokenDto))
  saveCard(user, body) {
    return this.methods.saveCard(user, body);
  }

  @Get('payment-methods')
  @Described('List your cards', pageOf(Card))
  @Bind(CurrentUser(), ValidQuery(PageQuery))
  listCards(user, query) {
    return this.methods.listCards(user, query);
  }

  @Delete('payment-methods/:id')
  @Described('Remove a card')
  @HttpCode(204)
  @Bind(CurrentUser(), IdParam())
  removeCard(user, id) {
    return this.methods.removeCard(user, id);
  }

  @Post('payout-account')
  @Described('Set your payout account', PayoutAccount)
  @Bind(CurrentUser(), ValidBody(GatewayTokenDto))
  savePayoutAccount(user, body) {
    return this.methods.savePayoutAccount(user, body);
  }
}
