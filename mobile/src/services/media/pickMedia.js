import { findDocumentProblem, findVideoProblem, pagesOfPicture } from '@storage/rules';
import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { pickedFileSize } from './draftFiles';

const CAMERA_DENIED = 'The camera is switched off for this app. Allow it in Settings.';
const UNREADABLE = "That file couldn't be opened. Choose a photo or a video.";
const PICK_LOST = 'The app was closed before your photo or file arrived. Please add it again.';

const PDF = 'application/pdf';
const VIDEO_EXTENSIONS = { 'video/quicktime': 'mov', 'video/webm': 'webm' };

const explainFailure = (message) => (cause) => {
  throw new Error(message, { cause });
};

async function takePhoto() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new Error(CAMERA_DENIED);
  return ImagePicker.launchCameraAsync({ mediaTypes: ['images'] }).catch(
    explainFailure("The camera couldn't be opened. Choose a photo from your library."),
  );
}

const chooseFromLibrary = ({ allowVideo, limit }) =>
  ImagePicker.launchImageLibraryAsync({
    mediaTypes: allowVideo ? ['images', 'videos'] : ['images'],
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    // An iPhone films in HEVC, which many browsers and Android phones can't play.
    preferredAssetRepresentationMode: allowVideo ? 'compatible' : 'current',
    shouldDownloadFromNetwork: true,
  }).catch(explainFailure(UNREADABLE));

async function chooseDocuments({ limit }) {
  // Without `base64: false`, a browser reads each file whole before its size can be checked.
  const { assets } = await getDocumentAsync({
    type: PDF,
    multiple: limit > 1,
    base64: false,
    // Expo Go on Android may not read the picker's copy, but any app may read the original.
    copyToCacheDirectory: Platform.OS !== 'android',
  }).catch(explainFailure("That file couldn't be opened. Choose a PDF."));
  return { assets: assets?.map((asset) => ({ ...asset, type: 'document' })) };
}

const PICKERS = { camera: takePhoto, library: chooseFromLibrary, documents: chooseDocuments };

/** The picker's assets; none if the user backs out. Rejects with a message fit to show. */
export const pickMedia = async ({ source, ...options }) =>
  (await PICKERS[source](options)).assets ?? [];

/**
 * What was picked before Android ended the app to make room for the camera or the library.
 * The picker has it if only the activity was ended, and not if the whole process was.
 */
export async function interruptedPick() {
  const result = await ImagePicker.getPendingResultAsync().catch(explainFailure(PICK_LOST));
  if (!result?.assets?.length) throw new Error(PICK_LOST);
  return result.assets;
}

function describePhoto(asset, { keepWhole }) {
  const photo = { kind: 'photo', mimeType: 'image/jpeg', extension: 'jpg' };
  const pages = keepWhole ? [] : pagesOfPicture(asset);
  return { files: pages.length > 0 ? pages.map((page) => ({ ...photo, page })) : [photo] };
}

function describeVideo(asset, { allowVideo }) {
  if (!allowVideo) return { problem: 'Only photos can be added here.' };
  // Android may report no type, and then refuses to upload a file without one.
  const mimeType = asset.mimeType ?? 'video/mp4';
  // Phones report milliseconds and browsers seconds. An unreadable length is left to the server.
  const seconds = Platform.OS === 'web' ? asset.duration : asset.duration / 1000;
  return {
    files: [{ kind: 'video', mimeType, extension: VIDEO_EXTENSIONS[mimeType] ?? 'mp4' }],
    problem: findVideoProblem({
      bytes: pickedFileSize(asset),
      seconds: Number.isFinite(seconds) ? seconds : undefined,
    })?.message,
  };
}

const describeDocument = (asset) => ({
  files: [{ kind: 'document', mimeType: PDF, extension: 'pdf', name: asset.name }],
  problem: findDocumentProblem({ bytes: pickedFileSize(asset) })?.message,
});

const DESCRIBERS = { video: describeVideo, document: describeDocument };

/** The `files` that a picked asset will become, or the `problem` that keeps it out. */
export const describeAsset = (asset, options) =>
  (DESCRIBERS[asset.type] ?? describePhoto)(asset, options);
