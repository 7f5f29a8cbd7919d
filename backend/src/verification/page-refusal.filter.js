import { Catch, Dependencies } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { RefusalFilter, toRefusal } from '../http/refusal.filter';
import { expiredPage, formPage } from './verification-page';

/** A browser gets the page again with the reason on it. Other clients get the usual JSON. */
@Catch()
@Dependencies(ConfigService)
export class PageRefusalFilter extends RefusalFilter {
  constructor(config) {
    super();
    this.sandbox = config.get('SANDBOX');
  }

  catch(error, host) {
    const [request, response] = host.getArgs();
    if (request.accepts('json', 'html') !== 'html') return super.catch(error, host);

    const refusal = toRefusal(error);
    const form = { token: request.params.token, sandbox: this.sandbox, error: refusal.message };
    response.status(refusal.getStatus());
    response.send(refusal.getStatus() === 404 ? expiredPage() : formPage(form));
  }
}
