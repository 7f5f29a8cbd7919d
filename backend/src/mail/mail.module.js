import { Global, Module } from '@nestjs/common';
import { Courier } from './courier';
import { Outbox } from './outbox';

@Global()
@Module({ providers: [Outbox, Courier], exports: [Outbox] })
export class MailModule {}
