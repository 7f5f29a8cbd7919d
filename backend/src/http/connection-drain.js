import { Dependencies, Injectable } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';

/** Node waits for open connections, so a client that kept one busy would put off a shutdown. */
@Injectable()
@Dependencies(HttpAdapterHost)
export class ConnectionDrain {
  constructor(host) {
    this.host = host;
  }

  beforeApplicationShutdown() {
    this.host.httpAdapter
      ?.getHttpServer()
      .prependListener('request', (_request, response) =>
        response.setHeader('Connection', 'close'),
      );
  }
}
