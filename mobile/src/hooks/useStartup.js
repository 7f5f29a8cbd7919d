import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { watchConnectivity } from '../device/connectivity';
import { restoreSession } from '../services/session';
import { fontAssets } from '../theme/fontAssets';

/** True once fonts, tokens and stores are loaded. None of that needs the server. */
export function useStartup() {
  const [hasFonts, fontError] = useFonts(fontAssets);
  const [hasSession, setHasSession] = useState(false);
  const isReady = hasSession && (hasFonts || Boolean(fontError));

  useEffect(() => {
    watchConnectivity();
    restoreSession().then(() => setHasSession(true));
  }, []);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady;
}
