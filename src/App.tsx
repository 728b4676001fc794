import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { AppearanceProvider } from './components/app/AppearanceProvider';
import { ErrorBoundary } from './components/app/ErrorBoundary';
import { RuntimeProvider } from './components/app/RuntimeProvider';
import { ToastHost } from './components/app/ToastHost';
import { AppNavigator } from './navigation/AppNavigator';
import type { Services } from './services/services';
import { FONT_ASSETS } from './styles/fonts';

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  if (!areFontsLoaded && !fontError) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ErrorBoundary>
          <RuntimeProvider services={services}>
            <AppearanceProvider>
              <AppNavigator />
              <ToastHost />
            </AppearanceProvider>
          </RuntimeProvider>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
