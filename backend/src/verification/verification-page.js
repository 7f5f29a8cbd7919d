import { MEDIA_LIMITS } from '@storage/rules';
import escapeHtml from 'escape-html';
import { PHOTO_MIME_TYPES } from '../media/photo-converter';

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
  button, ::file-selector-button { min-height: 48px; padding: 0 16px; border: 1px solid var(--border); border-radius: 12px; background: var(--page); color: var(--text); font: inherit; font-weight: 600; cursor: pointer }
  ::file-selector-button { margin-right: 12px }
  button { width: 100%; margin-top: 12px }
  button:active { opacity: 0.7 }
  button.primary { border-color: #4f46e5; background: #4f46e5; color: #fff }`;

const page = (heading, content) => `<!doctype html>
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

const sandboxChoices = (address) => `
  <form method="post">
    <h2>Test mode</h2>
    <p>Choose the result yourself, with no document.</p>
    <button formaction="${address}/pass">Pass the check</button>
    <button formaction="${address}/fail">Fail the check</button>
  </form>`;

export function formPage({ token, sandbox, error }) {
  const address = escapeHtml(`/verification/${token}`);
  return page(
    'Verify your ID',
    `<p>Only our support team sees the photo, and it is deleted as soon as they decide.</p>
    <form method="post" action="${address}" enctype="multipart/form-data">
      <label for="file">Photo of your passport, ID card or driving licence</label>
      <p>Show all four corners. Up to ${MEDIA_LIMITS.photoBytes / 2 ** 20} MB.</p>
      <input id="file" name="file" type="file" accept="${PHOTO_MIME_TYPES.join()}" required>
      ${error ? `<p role="alert">${escapeHtml(error)}</p>` : ''}
      <button class="primary">Send for review</button>
    </form>
    ${sandbox ? sandboxChoices(address) : ''}`,
  );
}

const RESULTS = {
  pending: 'Your document was sent',
  verified: 'Your ID is verified',
  failed: 'Your ID check failed',
};

export const resultPage = (idStatus) =>
  page(RESULTS[idStatus], '<p>You can close this page and go back to the app.</p>');

export const expiredPage = () =>
  page('This link no longer works', '<p>It was used or has expired. Start again from the app.</p>');
