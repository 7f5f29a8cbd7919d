import { createServer, IncomingMessage, ServerResponse } from 'node:http';
import { ExpressAdapter } from '@nestjs/platform-express';

/**
 * Express gives each request and response another prototype, after which V8 is slow to read any of
 * their properties. Here Node makes them with that prototype, so there is nothing left to change.
 */
export class QuickExpressAdapter extends ExpressAdapter {
  initHttpServer() {
    const express = this.getInstance();
    function classFor(name, Base) {
      class Message extends Base {}
      express[name] = Object.setPrototypeOf(Message.prototype, express[name]);
      return Message;
    }
    const classes = {
      IncomingMessage: classFor('request', IncomingMessage),
      ServerResponse: classFor('response', ServerResponse),
    };
    this.setHttpServer(createServer(classes, express));
  }
}
