import { Controller, Dependencies, Get } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { ApiTags } from '@nestjs/swagger';
import { DatabaseService } from '../database/database.service';
import { Public } from '../http/access';
import { Described } from '../http/replies';
import { ClientConfig } from './dto/client-config.reply';

const FIND_DEMO_EMAILS = 'SELECT email FROM "User" WHERE "isDemo"';

/** What the app needs to know before anyone signs in. */
@ApiTags('Config')
@Public()
@Controller('config')
@Dependencies(ConfigService, DatabaseService)
export class ClientConfigController {
  constructor(config, database) {
    this.sandbox = config.get('SANDBOX');
    this.hasTestGateway = this.sandbox && !config.get('PAYMENT_GATEWAY');
    this.socialProviders = config.get('OIDC_PROVIDERS');
    this.supportEmail = config.get('SUPPORT_EMAIL') ?? null;
    this.database = database;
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
      demo: sandbox ? await this.findDemo() : null,
    };
  }

  /** Leaves out a demo account that a visitor has deleted. */
  async findDemo() {
    const existing = await this.database.query(FIND_DEMO_EMAILS);
    if (existing.length === 0) return null;
    const { DEMO_ACCOUNTS, DEMO_CITIES } = await import('../demo/demo-facts');
    const accounts = DEMO_ACCOUNTS.filter(({ email }) =>
      existing.some((user) => user.email === email),
    );
    if (accounts.length === 0) return null;
    return {
      accounts: accounts.map(({ role, email, password }) => ({ role, email, password })),
      cities: DEMO_CITIES.map(({ name, lat, lon }) => ({ name, lat, lon })),
    };
  }
}
