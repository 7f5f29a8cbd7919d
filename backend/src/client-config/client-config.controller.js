import { Controller, Dependencies, Get, Optional } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { ApiTags } from '@nestjs/swagger';
import { Public } from '../http/access';
import { Described } from '../http/replies';
import { GatewayService } from '../payments/gateway.service';
import { operatorOf } from '../settings/settings';
import { ClientConfig } from './dto/client-config.reply';

/** The sandbox provides this function. */
export const FIND_DEMO = Symbol('FIND_DEMO');

const withoutSecret = ({ id, name, issuer, clientId }) => ({ id, name, issuer, clientId });

/** What the app needs to know before anyone signs in. */
@ApiTags('Config')
@Public()
@Controller('config')
@Dependencies(ConfigService, GatewayService, FIND_DEMO)
export class ClientConfigController {
  constructor(config, gateway, findDemo) {
    this.settings = {
      sandbox: config.get('SANDBOX'),
      hasTestGateway: config.get('SANDBOX') && !config.get('PAYMENT_GATEWAY'),
      hasMailServer: Boolean(config.get('SMTP_URL')),
      usesNominatim: Boolean(config.get('NOMINATIM_URL')),
      socialProviders: config.get('OIDC_PROVIDERS').map(withoutSecret),
      supportEmail: config.get('SUPPORT_EMAIL') ?? null,
      paymentLimits: gateway.limits,
      operator: operatorOf(config),
    };
    this.findDemo = findDemo;
  }

  @Get()
  @Described('What the app needs before sign-in', ClientConfig)
  async show() {
    return { ...this.settings, demo: (await this.findDemo?.()) ?? null };
  }
}

Optional()(ClientConfigController, undefined, 2);
