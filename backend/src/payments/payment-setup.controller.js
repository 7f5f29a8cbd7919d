import {
  Bind,
  Controller,
  Dependencies,
  Get,
  Header,
  HttpCode,
  Redirect,
  Req,
} from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { ApiTags } from '@nestjs/swagger';
import { CurrentUser, Public } from '../http/access';
import { PatternParam, ValidQuery } from '../http/input';
import { badFields, notFound } from '../http/refusals';
import { Described, Link } from '../http/replies';
import { findReturnUrlProblem, serverUrlFor } from '../http/return-url';
import { PaymentSetupDto } from './dto/payment.dto';
import { GatewayService } from './gateway.service';

const BASE64URL = /^[\w-]{1,2700}$/;

/** The way to the provider's page, where numbers are typed, and back to the app. */
@ApiTags('Payments')
@Controller('payment-setup')
@Dependencies(GatewayService, ConfigService)
export class PaymentSetupController {
  constructor(gateway, config) {
    this.gateway = gateway;
    this.config = config;
  }

  @Get()
  @Described("Get the gateway's page for a card or a payout account", Link)
  @Bind(CurrentUser(), ValidQuery(PaymentSetupDto), Req())
  async start({ id: userId }, { kind, returnUrl }, request) {
    const found = findReturnUrlProblem(returnUrl, this.config, request);
    if (found) throw badFields({ returnUrl: found });
    // In the path, so that a module can add `?token=` to either address.
    const app = Buffer.from(returnUrl).toString('base64url');
    const serverReturnUrl = `${serverUrlFor(request, this.config)}/payment-setup/return/${app}`;
    const setup = { kind, userId, returnUrl, serverReturnUrl };
    return { url: await this.gateway.call('setupUrl', setup) };
  }

  @Get('return/:app')
  @Public()
  @Described("Forward the token from the provider's page to the app")
  @Header('Cache-Control', 'no-store')
  @HttpCode(302)
  @Redirect()
  @Bind(PatternParam('app', BASE64URL, 'Return address'), Req())
  finish(app, request) {
    const returnUrl = Buffer.from(app, 'base64url').toString();
    if (findReturnUrlProblem(returnUrl, this.config, request)) throw notFound('Return address');
    const url = new URL(returnUrl);
    // Providers add parameters of their own, and send no token when the user backs out.
    const { token } = request.query;
    if (typeof token === 'string') url.searchParams.set('token', token);
    return { url: url.href };
  }
}
