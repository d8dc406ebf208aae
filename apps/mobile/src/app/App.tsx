import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import type { ComponentProps } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DeviceContext } from '../device/DeviceContext';
import type { Device } from '../device/types';
import { FeaturesContext } from '../features/common/feature';
import { ToastHost } from '../ui/Toast';
import { ErrorBoundary } from './ErrorBoundary';
import { features } from './features';
import { RootNavigator } from './RootNavigator';
import { StoreProvider } from './StoreProvider';
import { ThemeProvider } from './ThemeProvider';

interface AppProps extends ComponentProps<typeof RootNavigator> {
  apiUrl: string;
  device: Device;
}

export function App({ apiUrl, device, navigationRef }: AppProps) {
  const [areFontsLoaded, fontError] = useFonts({ Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold });
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <DeviceContext value={device}>
            <FeaturesContext value={features}>
              <ThemeProvider>
                <ErrorBoundary>
                  <StoreProvider apiUrl={apiUrl}>
                    <ToastHost>
                      {(areFontsLoaded || fontError) && <RootNavigator navigationRef={navigationRef} />}
                    </ToastHost>
                  </StoreProvider>
                </ErrorBoundary>
              </ThemeProvider>
            </FeaturesContext>
          </DeviceContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
