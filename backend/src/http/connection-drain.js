import { Dependencies, Injectable } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';

// Longer than a request waits for the payment gateway.
export const DRAIN_MS = 20_000;

/** Node waits for open connections, so a client that kept one busy would put off a shutdown. */
@Injectable()
@Dependencies(HttpAdapterHost)
export class ConnectionDrain {
  constructor(host) {
    this.host = host;
  }

  beforeApplicationShutdown() {
    const server = this.host.httpAdapter?.getHttpServer();
    if (!server) return;
    server.prependListener('request', (_request, response) =>
      response.setHeader('Connection', 'close'),
    );
    // For requests that are under way: their connections would be kept open after the reply.
    server.keepAliveTimeout = 1;
    // A slow upload, or a paused video, could go on for any time.
    setTimeout(() => server.closeAllConnections(), DRAIN_MS).unref();
  }
}
