import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { useState } from 'react';
import { networkError } from '../src/api/ApiError';
import { uploadMedia } from '../src/api/media';
import { MediaField } from '../src/components/form';
import { ensureAllUploaded, ensureUploaded, pickAttachments } from '../src/services/media';
import { deleteDraftFile, keepDraftFile, pickedFileSize } from '../src/services/media/draftFiles';
import { resumeUploads } from '../src/services/media/uploads';
import { emptyUserStores } from '../src/stores/persistedStore';

jest.mock('../src/api/media');
jest.mock('../src/services/media/draftFiles', () => ({
  pickedFileSize: jest.fn(),
  keepDraftFile: jest.fn(async () => {}),
  deleteDraftFile: jest.fn(),
  draftFileUri: async (name) => `file:///${name}`,
  draftFilePart: async ({ fileName }) => ({ name: fileName }),
}));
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
    renderAsync: async () => ({ width, height, saveAsync, release: () => {} }),
    release: () => {},
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { resize: context.resize, saveAsync };
}

beforeEach(() => {
  jest.clearAllMocks();
  emptyUserStores();
  onlineManager.setOnline(true);
  uploadMedia.mockResolvedValue(URL_ON_SERVER);
  pickedFileSize.mockResolvedValue(MB);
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

test.each([
  [60_000, 100 * MB, undefined],
  [0, MB, undefined],
  [61_000, MB, expect.stringMatching(/up to 60 seconds/)],
  [5000, 100 * MB + 1, expect.stringMatching(/up to 100 MB/)],
])('a video of %i ms and %i bytes is held to the limits', async (duration, bytes, expected) => {
  pickerReturns({ type: 'video', uri: 'file:///clip.mov', duration });
  pickedFileSize.mockResolvedValue(bytes);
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

describe('the media field', () => {
  function Draft({ initial = [] }) {
    const [photos, setPhotos] = useState(initial);
    return <MediaField label="Evidence" value={photos} onChange={setPhotos} />;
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
    expect(keepDraftFile).not.toHaveBeenCalled();
    expect(uploadMedia).not.toHaveBeenCalled();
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
