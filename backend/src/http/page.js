// The few pages that the server shows by itself, to a browser that followed a link.
import {
  applyDecorators,
  Catch,
  createParamDecorator,
  UseFilters,
  UseGuards,
} from '@nestjs/common';
import { ApiProduces } from '@nestjs/swagger';
import escapeHtml from 'escape-html';
import { Public } from './access';
import { readDto } from './dto';
import { RefusalFilter, toRefusal } from './refusal.filter';

const STYLE = `
  :root { color-scheme: dark light; --page: #0a0a0a; --card: #161616; --border: #262626; --text: #fff; --muted: #9ca3af; --danger: #f87171 }
  @media (prefers-color-scheme: light) {
    :root { --page: #f5f7fb; --card: #fff; --border: #e5e7eb; --text: #111827; --muted: #4b5563; --danger: #b91c1c }
  }
  * { box-sizing: border-box }
  body { margin: 0; background: var(--page); color: var(--text); font: 16px/1.5 Inter, system-ui, sans-serif }
  main { max-width: 480px; margin: 0 auto; padding: 32px 20px }
  h1 { margin: 0 0 8px; font-size: 28px; line-height: 1.2 }
  h2, label { display: block; margin: 0; font-size: 16px; font-weight: 600 }
  p { margin: 4px 0 0; color: var(--muted) }
  [role='alert'] { color: var(--danger) }
  form { margin-top: 20px; padding: 20px; background: var(--card); border: 1px solid var(--border); border-radius: 16px }
  input { width: 100%; margin-top: 12px; font: inherit }
  input[type='password'] { height: 56px; padding: 0 16px; border: 1px solid var(--muted); border-radius: 12px; background: var(--page); color: var(--text) }
  button, ::file-selector-button { min-height: 48px; padding: 0 16px; border: 1px solid var(--border); border-radius: 12px; background: var(--page); color: var(--text); font: inherit; font-weight: 600; cursor: pointer }
  ::file-selector-button { margin-right: 12px }
  button { width: 100%; margin-top: 12px }
  button:active { opacity: 0.7 }
  button.primary { border-color: #4f46e5; background: #4f46e5; color: #fff }`;

/** `heading` and `content` are HTML. */
export const page = (heading, content) => `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <link rel="icon" href="data:,">
    <title>${heading}</title>
    <style>${STYLE}</style>
  </head>
  <body><main><h1>${heading}</h1>${content}</main></body>
</html>`;

/** A browser gets a page with the reason on it. Other clients get the usual JSON. */
@Catch()
export class RefusalPageFilter extends RefusalFilter {
  catch(error, host) {
    const [request, response] = host.getArgs();
    if (request.accepts('json', 'html') !== 'html') return super.catch(error, host);
    const refusal = toRefusal(error);
    response.status(refusal.getStatus()).send(this.pageFor(refusal, request));
  }

  pageFor({ message }) {
    return page("This didn't work", `<p>${escapeHtml(message)}.</p>`);
  }
}

const neverStored = {
  canActivate(context) {
    context.switchToHttp().getResponse().set('Cache-Control', 'no-store');
    return true;
  },
};

export const BrowserPages = (Filter = RefusalPageFilter) =>
  applyDecorators(Public(), ApiProduces('text/html'), UseGuards(neverStored), UseFilters(Filter));

/** A page's form or query. Mail programs and providers add fields, so unknown ones are dropped. */
export const BrowserInput = createParamDecorator((Dto, context) => {
  const { query, body } = context.switchToHttp().getRequest();
  const sent = body ?? query;
  return readDto(Dto, Object.fromEntries(Object.keys(Dto.checks).map((key) => [key, sent[key]])));
});
