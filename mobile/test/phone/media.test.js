import { pickedFile } from '../support/device';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import * as ImagePicker from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { useState } from 'react';
import { MediaField } from '../../src/components/form';
import { saveTokens } from '../../src/device/tokens';
import {
  discardAttachments,
  ensureDownloaded,
  ensureUploaded,
  forgetAllMedia,
  openDocument,
  pickAttachments,
} from '../../src/services/media';
import { findAttachment, useOpenPicker } from '../../src/stores/attachments';
import { emptyUserStores } from '../../src/stores/persistedStore';

const mockRequests = [];

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

// The build of axios that a phone gets, down to what it hands to React Native's network layer.
jest.mock('axios', () => {
  globalThis.FormData = require('react-native/Libraries/Network/FormData').default;
  globalThis.XMLHttpRequest = class {
    headers = {};
    upload = { addEventListener: () => {} };
    onloadend = null;
    open = () => {};
    getAllResponseHeaders = () => '';
    setRequestHeader = (name, value) => (this.headers[name.toLowerCase()] = value);
    send(body) {
      mockRequests.push({ headers: this.headers, parts: body?.getParts?.() });
      const reply = { url: '/media/0123456789abcdef.jpg', accessToken: 'fresh' };
      this.status = this.headers.authorization === 'Bearer stale' ? 401 : 200;
      this.responseText = JSON.stringify(reply);
      this.onloadend();
    }
  };
  return jest.requireActual('axios/dist/browser/axios.cjs');
});

const pickFromLibrary = (result) => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(result);
  return pickAttachments({ source: 'library', allowVideo: true });
};

async function upload(result) {
  const { ids } = await pickFromLibrary(result);
  await ensureUploaded(ids[0]);
  return { id: ids[0], ...mockRequests.at(-1) };
}

function Photos({ label }) {
  const [photos, setPhotos] = useState([]);
  return <MediaField label={label} value={photos} onChange={setPhotos} />;
}

beforeEach(emptyUserStores);

test('a photo goes up as a multipart file, and the phone sets the boundary', async () => {
  const { id, headers, parts } = await upload(pickedFile('photo'));
  expect(headers['content-type'] ?? 'multipart/form-data').toBe('multipart/form-data');
  expect(parts).toMatchObject([
    { fieldName: 'file', name: `${id}.jpg`, headers: { 'content-type': 'image/jpeg' } },
  ]);
});

test('a draft photo outlives the cache, keeps no path, and goes when it is discarded', async () => {
  const { id, parts } = await upload(pickedFile('photo'));
  new Directory(Paths.cache).list().forEach((entry) => entry.delete());
  const kept = new File(parts[0].uri);
  expect(await kept.text()).toBe('photo');
  expect(JSON.stringify(findAttachment(id))).not.toContain('file:');

  discardAttachments([id]);
  expect(kept.exists).toBe(false);
});

test('a video of unknown type and length still goes up with a type', async () => {
  const { parts } = await upload(
    pickedFile('video', { type: 'video', mimeType: null, duration: null }),
  );
  expect(parts[0].headers['content-type']).toBe('video/mp4');
});

test("a video's length is read as milliseconds", async () => {
  const film = (duration) => pickFromLibrary(pickedFile('video', { type: 'video', duration }));
  expect((await film(60_020)).ids).toHaveLength(1);
  expect((await film(90_000)).problem).toMatch('This one is 90 seconds');
});

test('backing out of the picker is no error', async () => {
  expect(await pickFromLibrary({ canceled: true, assets: null })).toEqual({ ids: [] });
});

test('a refused camera points to Settings', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  expect((await pickAttachments({ source: 'camera' })).problem).toMatch('Allow it in Settings');
});

async function endAppWhileTakingPhoto(label) {
  ImagePicker.launchCameraAsync.mockReturnValue(new Promise(() => {}));
  render(<Photos label={label} />);
  await act(async () => fireEvent.press(screen.getByLabelText(`Take photo: ${label}`)));
  screen.unmount();
  const saved = useOpenPicker.persist.getOptions().partialize(useOpenPicker.getState());
  useOpenPicker.setState({ ...useOpenPicker.getInitialState(), ...saved });
}

test('a photo taken while the system ended the app returns to its own field', async () => {
  await endAppWhileTakingPhoto('Bicycle');
  ImagePicker.getPendingResultAsync.mockResolvedValueOnce(pickedFile('photo'));

  render(<Photos label="Sofa" />);
  expect(ImagePicker.getPendingResultAsync).not.toHaveBeenCalled();
  render(<Photos label="Bicycle" />);
  expect(await screen.findByLabelText('Remove photo 1', {}, { timeout: 10_000 })).toBeTruthy();
});

test('a photo that was lost with the whole process is asked for again', async () => {
  await endAppWhileTakingPhoto('Bicycle');
  render(<Photos label="Bicycle" />);
  expect(await screen.findByText(/app was closed .* add it again/)).toBeTruthy();
});

test('a private file comes with a renewed token, stays on the device, and goes at sign-out', async () => {
  const url = '/media/0123456789abcdef.pdf';
  // As on Android, a download that fails leaves what it had written.
  const download = jest
    .spyOn(File, 'downloadFileAsync')
    .mockImplementation(async (_url, file, { headers }) => {
      file.write(headers.Authorization);
      if (headers.Authorization === 'Bearer stale') throw new Error('response has status: 401');
    });
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache');
  await saveTokens({ accessToken: 'stale', refreshToken: 'refresh' });

  const seen = new File(await ensureDownloaded(url));
  await openDocument(url, 'Receipt 1/2');
  const shared = new File(shareAsync.mock.lastCall[0]);
  expect(decodeURI(shared.uri)).toMatch(/^file:.*\/Receipt 1-2\.pdf$/);
  expect(await shared.text()).toBe('Bearer fresh');
  expect(download).toHaveBeenCalledTimes(2);

  await forgetAllMedia();
  expect([seen.exists, shared.exists]).toEqual([false, false]);
  expect(clearDiskCache).toHaveBeenCalled();
});
