import { isAndroid } from '../support/device';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { shareDocument } from '../../src/services/documents';
import { pickAttachments } from '../../src/services/media';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('../../src/api/claims', () => ({ fetchClaimFile: async (id) => `<p>${id}</p>` }));

test("a document is printed on the region's paper, and shared under its own name", async () => {
  printToFileAsync.mockImplementation(async ({ html, base64 }) => ({
    uri: 'file:///outside-expo-gos-folders/Print/1.pdf',
    base64: base64 ? btoa(html) : undefined,
  }));
  await shareDocument('claim', { id: 'claim', reference: 'CL-0A1B2C3D' });

  expect(printToFileAsync.mock.lastCall[0]).toMatchObject({ width: 595, height: 842 });
  const [uri, options] = shareAsync.mock.lastCall;
  expect(decodeURI(uri)).toMatch(/^file:.*\/Claim file CL-0A1B2C3D\.pdf$/);
  expect(options).toMatchObject({ mimeType: 'application/pdf' });
  expect(await new File(uri).text()).toBe('<p>claim</p>');
});

test("a PDF is read from the picker's copy on iOS, and from its provider on Android", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickAttachments({ source: 'documents' })).toEqual({ ids: [] });
  expect(getDocumentAsync.mock.lastCall[0].copyToCacheDirectory).toBe(!isAndroid);
});
