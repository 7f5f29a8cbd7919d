import { Dependencies, Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { HttpAdapterHost } from '@nestjs/core';
import { ClockService } from '../clock/clock.service';
import { publicUrlOf } from '../settings/settings';

const AHEAD_OF_ALL = new Date(0);

// A user's text must not be able to start a line that reads as ours.
const onOneLine = (paragraph) => paragraph.replace(/[\p{Cc}\u2028\u2029]+/gu, ' ');

/** All mail is written here, in the transaction that causes it. The courier sends it later. */
@Injectable()
@Dependencies(ConfigService, ClockService, HttpAdapterHost)
export class Outbox {
  constructor(config, clock, host) {
    this.config = config;
    this.clock = clock;
    this.host = host;
    this.takesMail = Boolean(config.get('SMTP_URL') || config.get('SANDBOX'));
    this.signature = config.get('OPERATOR_NAME') ?? 'Storage Marketplace';
  }

  /** Never from a request, whose headers a stranger could choose. */
  linkTo(path) {
    const [PUBLIC_URL, HOST] = ['PUBLIC_URL', 'HOST'].map((name) => this.config.get(name));
    const PORT = this.config.get('PORT') || this.host.httpAdapter.getHttpServer().address()?.port;
    return publicUrlOf({ PUBLIC_URL, HOST, PORT }) + path;
  }

  /** A mail is `{ to, subject, paragraphs, userId?, isAwaited? }`, and is sent as plain text. */
  async add(tx, ...mails) {
    if (!this.takesMail || mails.length === 0) return;
    await tx.mail.createMany({
      data: mails.map(({ paragraphs, isAwaited, ...mail }) => ({
        ...mail,
        text: [...paragraphs, this.signature].filter(Boolean).map(onOneLine).join('\n\n'),
        dueAt: isAwaited ? AHEAD_OF_ALL : this.clock.now(),
      })),
    });
  }
}
