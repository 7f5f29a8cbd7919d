import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { useState } from 'react';
import { ApiError, networkError } from '../src/api/ApiError';
import { probeMedia, uploadMedia } from '../src/api/media';
import { DocumentField, MediaField } from '../src/components/form';
import { ensureAllUploaded, ensureUploaded, pickAttachments } from '../src/services/media';
import {
  deleteDraftFile,
  draftFileBytes,
  keepDraftFile,
  pickedFileSize,
} from '../src/services/media/draftFiles';
import { resumeUploads } from '../src/services/media/uploads';
import { useAttachments } from '../src/stores/attachments';
import { emptyUserStores } from '../src/stores/persistedStore';

jest.mock('../src/api/media');
jest.mock('../src/services/media/draftFiles', () => ({
  pickedFileSize: jest.fn(),
  keepDraftFile: jest.fn(async () => {}),
  deleteDraftFile: jest.fn(),
  draftFileBytes: jest.fn(),
  draftFileUri: async (name) => `file:///${name}`,
  draftFilePart: async ({ fileName }) => ({ name: fileName }),
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const MB = 2 ** 20;
const URL_ON_SERVER = '/media/0123456789abcdef.jpg';
const PHOTO = { type: 'image', uri: 'file:///raw.heic' };

const pickerReturns = (...assets) =>
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets });
const pick = (options) => pickAttachments({ source: 'library', limit: 5, ...options });

function photosDecodeAs(width, height) {
  const saveAsync = jest.fn(async () => ({ uri: 'file:///converted.jpg' }));
  const context = {
    resize: jest.fn(() => context),
    crop: jest.fn(() => context),
    renderAsync: async () => ({ width, height, saveAsync, release: () => {} }),
    release: () => {},
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { resize: context.resize, crop: context.crop, saveAsync };
}

/** The next conversion waits until the returned function is called. */
function holdConversion() {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  photosDecodeAs(800, 600).saveAsync.mockReturnValueOnce(held);
  return () => act(async () => release({ uri: 'file:///converted.jpg' }));
}

beforeEach(() => {
  jest.clearAllMocks();
  emptyUserStores();
  onlineManager.setOnline(true);
  uploadMedia.mockResolvedValue(URL_ON_SERVER);
  pickedFileSize.mockReturnValue(MB);
  photosDecodeAs(800, 600);
  pickerReturns(PHOTO);
});

test.each([
  [4032, 3024, [[{ width: 2048 }]]],
  [3024, 4032, [[{ height: 2048 }]]],
  [2048, 1000, []],
  [640, 480, []],
])('a %i × %i photo becomes a JPEG of at most 2048 px', async (width, height, resizes) => {
  const { resize, saveAsync } = photosDecodeAs(width, height);
  await ensureAllUploaded((await pick()).ids);
  expect(resize.mock.calls).toEqual(resizes);
  expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  expect(keepDraftFile).toHaveBeenCalledWith('file:///converted.jpg', expect.any(String));
});

test('a screenshot of 1080 × 8000 becomes four pages of full width', async () => {
  pickerReturns({ ...PHOTO, width: 1080, height: 8000 });
  const { crop, resize } = photosDecodeAs(1080, 8000);
  await ensureAllUploaded((await pick()).ids);
  expect(crop.mock.calls.flat()).toEqual(
    [0, 1984, 3968, 5952].map((originY) => ({ originX: 0, originY, width: 1080, height: 2048 })),
  );
  expect(resize).not.toHaveBeenCalled();
});

test.each([
  [60_000, 100 * MB, undefined],
  [0, MB, undefined],
  [61_000, MB, expect.stringMatching(/up to 60 seconds/)],
  [5000, 100 * MB + 1, expect.stringMatching(/up to 100 MB/)],
])('a video of %i ms and %i bytes is held to the limits', async (duration, bytes, expected) => {
  pickerReturns({ type: 'video', uri: 'file:///clip.mov', duration });
  pickedFileSize.mockReturnValue(bytes);
  const { ids, problem } = await pick({ allowVideo: true });
  await ensureAllUploaded(ids);
  expect(problem).toEqual(expected);
  expect(uploadMedia).toHaveBeenCalledTimes(expected ? 0 : 1);
});

test('a refused camera says where to allow it', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await pick({ source: 'camera' })).toEqual({
    ids: [],
    problem: expect.stringMatching(/Settings/),
  });
});

test('a photo added offline uploads once, after reconnecting', async () => {
  onlineManager.setOnline(false);
  const [id] = (await pick()).ids;
  await expect(ensureUploaded(id)).rejects.toMatchObject({ isNetwork: true });
  expect(uploadMedia).not.toHaveBeenCalled();

  onlineManager.setOnline(true);
  resumeUploads();
  expect(await ensureAllUploaded([id, id])).toEqual([URL_ON_SERVER, URL_ON_SERVER]);
  expect(uploadMedia).toHaveBeenCalledTimes(1);
});

test('an upload that the server has cleaned up is sent again, and no other', async () => {
  const { ids } = await pick();
  await ensureAllUploaded(ids);
  await ensureAllUploaded(ids);
  expect(uploadMedia).toHaveBeenCalledTimes(1);

  probeMedia.mockRejectedValueOnce(new ApiError({ status: 404 }));
  uploadMedia.mockResolvedValue('/media/again.jpg');
  expect(await ensureAllUploaded(ids)).toEqual(['/media/again.jpg']);
});

test('a restart takes up a conversion, and names a file that was not yet copied', async () => {
  const saved = (id, stage) => ({ id, stage, kind: 'photo', fileName: `${id}.jpg` });
  useAttachments.setState({ byId: { a: saved('a', 'converting'), b: saved('b', 'copying') } });
  resumeUploads();
  expect(await ensureUploaded('a')).toBe(URL_ON_SERVER);
  expect(ImageManipulator.manipulate.mock.calls).toEqual([['file:///a.original']]);
  await expect(ensureUploaded('b')).rejects.toThrow('Add it again');
});

describe('the media field', () => {
  let inField;
  function Draft({ initial = [], as: FileField = MediaField }) {
    const [files, setFiles] = useState(initial);
    inField = files;
    return <FileField label="Evidence" value={files} onChange={setFiles} />;
  }
  const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

  test('a photo that fails to convert gives a message, keeps the draft and is not uploaded', async () => {
    ImageManipulator.manipulate.mockReturnValue({
      renderAsync: () => Promise.reject(new Error('bad')),
    });
    render(<Draft initial={[URL_ON_SERVER]} />);
    await press('Choose from library: Evidence');

    expect(await screen.findByText(/photo couldn't be read/)).toBeTruthy();
    expect(screen.getAllByRole('button', { name: /^View photo/ })).toHaveLength(1);
    for (const [, name] of keepDraftFile.mock.calls) {
      expect(deleteDraftFile).toHaveBeenCalledWith(name);
    }
    expect(uploadMedia).not.toHaveBeenCalled();
  });

  test('photos show at once, and a waiting send follows what is removed and added', async () => {
    uploadMedia.mockImplementation(async ({ name }) => `/media/${name}`);
    pickerReturns(PHOTO, PHOTO);
    const finishConversion = holdConversion();
    render(<Draft />);
    await press('Choose from library: Evidence');
    expect(screen.getAllByText('Preparing…')).toHaveLength(2);

    const sending = ensureAllUploaded(inField);
    await press('Remove photo 1');
    await press('Choose from library: Evidence');
    await finishConversion();

    expect(inField).toHaveLength(3);
    expect(await sending).toEqual(inField.map((id) => `/media/${id}.jpg`));
    expect(uploadMedia).toHaveBeenCalledTimes(3);
  });

  test('a PDF goes up as it is, and a file that only has the name is turned away', async () => {
    const named = (name) => ({ uri: `file:///${name}`, name });
    getDocumentAsync.mockResolvedValue({ assets: [named('Receipt.pdf'), named('Page.pdf')] });
    draftFileBytes.mockResolvedValueOnce(Buffer.from('%PDF-1.7'));
    draftFileBytes.mockResolvedValueOnce(Buffer.from('<html>'));
    render(<Draft as={DocumentField} />);
    await press('Add PDF: Evidence');

    expect(await screen.findByText(/^Page.pdf is not a PDF/)).toBeTruthy();
    expect(screen.getAllByRole('button', { name: /^Open / })).toHaveLength(1);
    expect(keepDraftFile).toHaveBeenCalledWith('file:///Receipt.pdf', `${inField[0]}.pdf`);
    expect(uploadMedia).toHaveBeenCalledTimes(1);
  });

  test('a failed upload retries alone, and removing a photo frees its file', async () => {
    pickerReturns(PHOTO, PHOTO);
    uploadMedia.mockRejectedValueOnce(networkError());
    render(<Draft />);
    await press('Choose from library: Evidence');
    await press('Retry upload of photo 1');

    await waitFor(() => expect(uploadMedia).toHaveBeenCalledTimes(3));
    expect(uploadMedia.mock.calls[2][0]).toEqual(uploadMedia.mock.calls[0][0]);
    expect(screen.queryByText('Retry')).toBeNull();

    await press('Remove photo 1');
    expect(deleteDraftFile).toHaveBeenCalledWith(uploadMedia.mock.calls[0][0].name);
  });
});
