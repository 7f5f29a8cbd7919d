import { Bind, Controller, Dependencies, HttpCode, Post, Req } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { ApiTags } from '@nestjs/swagger';
import { CurrentUser } from '../http/access';
import { Described, Link } from '../http/replies';
import { serverUrlFor } from '../http/return-url';
import { VerificationService } from './verification.service';

@ApiTags('Verification')
@Controller('verification')
@Dependencies(VerificationService, ConfigService)
export class VerificationController {
  constructor(verification, config) {
    this.verification = verification;
    this.config = config;
  }

  @Post('start')
  @Described("Get the link to the ID check's page", Link)
  @HttpCode(200)
  @Bind(CurrentUser(), Req())
  async start(user, request) {
    const origin = serverUrlFor(request, this.config);
    return { url: `${origin}/verification/${await this.verification.start(user)}` };
  }
}
