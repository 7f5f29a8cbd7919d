import { Controller, Dependencies, Get, Optional } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { ApiTags } from '@nestjs/swagger';
import { Public } from '../http/access';
import { Described } from '../http/replies';
import { ClientConfig } from './dto/client-config.reply';

/** The sandbox provides this function. */
export const FIND_DEMO = Symbol('FIND_DEMO');

/** What the app needs to know before anyone signs in. */
@ApiTags('Config')
@Public()
@Controller('config')
@Dependencies(ConfigService, FIND_DEMO)
export class ClientConfigController {
  constructor(config, findDemo) {
    this.sandbox = config.get('SANDBOX');
    this.hasTestGateway = this.sandbox && !config.get('PAYMENT_GATEWAY');
    this.socialProviders = config.get('OIDC_PROVIDERS');
    this.supportEmail = config.get('SUPPORT_EMAIL') ?? null;
    this.findDemo = findDemo;
  }

  @Get()
  @Described('What the app needs before sign-in', ClientConfig)
  async show() {
    const { sandbox, hasTestGateway, socialProviders, supportEmail } = this;
    return {
      sandbox,
      hasTestGateway,
      socialProviders,
      supportEmail,
      demo: (await this.findDemo?.()) ?? null,
    };
  }
}

Optional()(ClientConfigController, undefined, 1);
