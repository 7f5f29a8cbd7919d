import * as ImagePicker from 'expo-image-picker';

const CAMERA_DENIED = 'The camera is switched off for this app. Allow it in Settings.';
const UNREADABLE = "That file couldn't be opened. Choose a photo or a video.";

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

/** The picker's assets; none if the user backs out. Rejects with a message fit to show. */
export async function pickMedia({ source, allowVideo, limit }) {
  const result = await (source === 'camera'
    ? takePhoto()
    : chooseFromLibrary({ allowVideo, limit }));
  return result.assets ?? [];
}

/** What was picked before Android ended the app to make room for the camera or the library. */
export async function interruptedPick() {
  const result = await ImagePicker.getPendingResultAsync().catch(explainFailure(UNREADABLE));
  return result?.assets ?? [];
}
