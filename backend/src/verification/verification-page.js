import { MEDIA_LIMITS } from '@storage/rules';
import escapeHtml from 'escape-html';
import { page } from '../http/page';
import { PHOTO_MIME_TYPES } from '../media/photo-converter';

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
