import { Dependencies, Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { formatInstant } from '@storage/rules';
import escapeHtml from 'escape-html';
import sharp from 'sharp';
import { ClockService } from '../clock/clock.service';
import { MediaService } from '../media/media.service';
import { operatorOf } from '../settings/settings';
import { facts, html, remark, section, typed } from './markup';

const MAX_PICTURES = 600;
const PICTURE_LONG_EDGE = 320;
const LEFT_OUT = '<span class="muted">(photo left out) </span>';
const LOADS_NOTHING = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

// The device's own fonts print every script.
// prettier-ignore
const STYLE = html`<style>
  @page { margin: 16mm }
  body { max-width: 180mm; margin: 0 auto; background: #fff; color: #111827; font: 10pt/1.45 Inter, system-ui, sans-serif }
  @media screen { body { padding: 20px } }
  header { padding-bottom: 8px; border-bottom: 2px solid #4f46e5 }
  footer { margin-top: 24px; padding-top: 8px; border-top: 1px solid #e5e7eb; font-size: 8.5pt; break-inside: avoid; break-before: avoid }
  h1 { margin: 0; font-size: 20pt }
  h2 { margin: 20px 0 6px; font-size: 12pt; break-after: avoid }
  p, dl, dd { margin: 2px 0 }
  dl { display: grid; grid-template-columns: 36mm 1fr; column-gap: 12px; align-items: baseline }
  main > dl:first-of-type { grid-template-columns: 36mm 1fr 12mm 1fr }
  dt, th, .muted { color: #4b5563 }
  a, .operator { color: #4f46e5 }
  a, .typed { overflow-wrap: anywhere }
  table { width: 100%; border-collapse: collapse }
  dl + table { margin-top: 8px }
  tr { break-inside: avoid }
  td:has(time) { width: 36mm }
  td:has(.typed) { min-width: 24mm }
  th { font-size: 8.5pt; font-weight: 600 }
  th, td { padding: 6px 12px 6px 0; border-bottom: 1px solid #e5e7eb; text-align: left; vertical-align: top }
  th:last-child, td:last-child { padding-right: 0 }
  img { max-width: 36mm; max-height: 36mm; margin: 0 4px 4px 0; border-radius: 4px; vertical-align: top }
  .figure { text-align: right }
  .figure, time { white-space: nowrap }
  .total td { border-bottom: 0 }
  .total, .operator, .warning { font-weight: 600 }
  .warning { color: #92400e }
  .typed { white-space: pre-wrap }
  .pair { display: grid; grid-template-columns: 1fr 1fr; column-gap: 12px }
</style>`;

/** The booking has an address only if its reader may know it. */
const parties = ({ tenant, host, listing }) =>
  section(
    'Parties',
    facts({
      Tenant: typed(tenant.displayName),
      Host: typed(host.displayName),
      Space: typed(listing.title),
      Place: typed(listing.address ?? listing.town),
    }),
  );

function operatorLinks({ termsUrl, privacyUrl, policyUrl }) {
  const links = { Terms: termsUrl, Privacy: privacyUrl, 'Insurance policy': policyUrl };
  return Object.entries(links).map(
    ([label, url]) => url && remark(html`${label}: <a href="${url}">${url}</a>`),
  );
}

/** Makes one printable page that loads nothing: its style and pictures are inside it. */
@Injectable()
@Dependencies(ConfigService, ClockService, MediaService)
export class DocumentRenderer {
  constructor(config, clock, media) {
    this.operator = operatorOf(config);
    this.supportEmail = config.get('SUPPORT_EMAIL');
    this.isSandbox = Boolean(config.get('SANDBOX'));
    this.clock = clock;
    this.media = media;
  }

  async render(document) {
    const sources = new Map();
    const page = [];
    let pictures = 0;
    // One picture at a time, so that a long document leaves the other threads free.
    for (const part of this.frame(document).parts) {
      if (typeof part === 'string') page.push(part);
      else page.push(++pictures > MAX_PICTURES ? LEFT_OUT : await this.picture(part, sources));
    }
    return page.join('');
  }

  async picture({ photoUrl, alt }, sources) {
    if (!sources.has(photoUrl)) sources.set(photoUrl, await this.shrink(photoUrl));
    const source = sources.get(photoUrl);
    if (!source) return LEFT_OUT;
    return `<img alt="${escapeHtml(alt)}" src="data:image/jpeg;base64,${source}">`;
  }

  async shrink(photoUrl) {
    const thumbnail = await this.media.readThumbnail(photoUrl);
    if (!thumbnail) return undefined;
    const fit = { fit: 'inside', withoutEnlargement: true };
    const small = sharp(thumbnail).resize(PICTURE_LONG_EDGE, PICTURE_LONG_EDGE, fit);
    return (await small.toBuffer()).toString('base64');
  }

  frame({ title, reference, booking, content }) {
    const { listing, timeZone } = booking;
    const { operator, supportEmail } = this;
    const made = formatInstant(this.clock.now(), timeZone);
    return html`<!doctype html>
      <html lang="en">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <meta http-equiv="Content-Security-Policy" content="${LOADS_NOTHING}" />
          <title>${title} ${reference}</title>
          ${STYLE}
        </head>
        <body>
          <header>
            <p class="operator">${operator.name}</p>
            <h1>${title}</h1>
            <p>${typed(listing.title)} · ${reference}</p>
            ${this.isSandbox && html`<p class="warning">Test mode: no real money or cover</p>`}
          </header>
          <main>${parties(booking)}${content}</main>
          <footer>
            ${remark(`Made on ${made}. Dates and times are those of ${timeZone}.`)}
            ${supportEmail && remark(`Support: ${supportEmail}`)} ${operatorLinks(operator)}
          </footer>
        </body>
      </html>`;
  }
}
