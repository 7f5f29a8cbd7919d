import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { persistOptions, queryClient } from './src/api/queryClient';
import { AppColumn } from './src/components/layout/AppColumn';
import { ErrorBoundary } from './src/components/layout/ErrorBoundary';
import { ToastHost } from './src/components/layout/ToastHost';
import { useStartup } from './src/hooks/useStartup';
import { RootNavigator } from './src/navigation';
import { useTheme } from './src/theme';

SplashScreen.preventAutoHideAsync();

export default function App() {
  const isReady = useStartup();
  const { isDark } = useTheme();

  return (
    <SafeAreaProvider>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <AppColumn>
        {isReady && (
          <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
            <ErrorBoundary>
              <RootNavigator />
            </ErrorBoundary>
            <ToastHost />
          </PersistQueryClientProvider>
        )}
      </AppColumn>
    </SafeAreaProvider>
  );
}
