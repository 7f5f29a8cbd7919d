import * as Location from 'expo-location';

const FIX_TIMEOUT_MS = 15_000;
// Browsers would otherwise answer with a position of any age.
const MAX_FIX_AGE_MS = 60_000;

const DENIED = 'Location is turned off for this app. Allow it in your settings, or type an address';
const NO_FIX = "Your device can't tell where it is right now. Try again, or type an address";

/** Asks for permission if needed. Resolves to the point and its accuracy, or rejects with a message. */
export async function devicePosition({ precise = false } = {}) {
  const { status } = await Location.requestForegroundPermissionsAsync();
  if (status !== 'granted') throw Object.assign(new Error(DENIED), { isDenied: true });

  const accuracy = precise ? Location.Accuracy.High : Location.Accuracy.Balanced;
  let timer;
  try {
    const { coords } = await Promise.race([
      Location.getCurrentPositionAsync({ accuracy, maximumAge: MAX_FIX_AGE_MS }),
      new Promise((_resolve, reject) => (timer = setTimeout(reject, FIX_TIMEOUT_MS))),
    ]);
    return { lat: coords.latitude, lon: coords.longitude, accuracyMetres: coords.accuracy };
  } catch (cause) {
    throw new Error(NO_FIX, { cause });
  } finally {
    clearTimeout(timer);
  }
}
