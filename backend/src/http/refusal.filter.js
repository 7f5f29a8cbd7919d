import { Catch } from '@nestjs/common';
import { isOutage } from '../database/outage';
import { logger } from '../logging/logger';
import { Refusal, unavailable } from './refusals';

const UNREADABLE = ['bad_request', "The request can't be read. Check its address and its JSON"];

/** For what Express and Nest refuse by themselves, in words that echo nothing of the request. */
const FRAMEWORK_REFUSALS = {
  404: ['not_found', 'There is nothing at this address'],
  413: ['too_large', 'The request is too large'],
  415: ['unsupported_encoding', 'Send the request as JSON in UTF-8'],
  416: ['bad_range', 'The file has no such range'],
};

export function toRefusal(error) {
  if (error instanceof Refusal) return error;
  const status = error?.status;
  if (status >= 400 && status < 500) {
    return new Refusal(status, ...(FRAMEWORK_REFUSALS[status] ?? UNREADABLE));
  }
  logger.error({ err: error }, 'Request failed');
  return isOutage(error)
    ? unavailable('unavailable', 'The service is briefly unavailable. Try again in a moment')
    : new Refusal(500, 'server_error', 'Something went wrong on our side. Try again');
}

@Catch()
export class RefusalFilter {
  catch(error, host) {
    const refusal = toRefusal(error);
    const response = host.switchToHttp().getResponse();
    if (response.headersSent) response.destroy();
    else response.status(refusal.getStatus()).type('json').json(refusal.getResponse());
  }
}
