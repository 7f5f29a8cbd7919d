import { Catch, Dependencies } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { RefusalPageFilter } from '../http/page';
import { expiredPage, formPage } from './verification-page';

/** Shows the form again, with the reason on it. */
@Catch()
@Dependencies(ConfigService)
export class PageRefusalFilter extends RefusalPageFilter {
  constructor(config) {
    super();
    this.sandbox = config.get('SANDBOX');
  }

  pageFor(refusal, request) {
    if (refusal.getStatus() === 404) return expiredPage();
    return formPage({ token: request.params.token, sandbox: this.sandbox, error: refusal.message });
  }
}
