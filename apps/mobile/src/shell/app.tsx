import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';
import { DeviceServicesContext, type DeviceServices } from '../device/device-services.ts';
import { selectLanguage } from '../i18n/select-language.ts';
import { ErrorBoundary } from '../ui/screens/error-boundary.tsx';
import { useColours } from '../ui/theme.ts';
import { createI18n } from './create-i18n.ts';
import { SignInGate } from './sign-in-gate.tsx';
import { UpdateGate } from './update-gate.tsx';

interface AppProps {
  serverUrl: string;
  deviceServices: DeviceServices;
}

export function App({ serverUrl, deviceServices }: AppProps): ReactNode {
  const colours = useColours();
  const [i18n] = useState(() =>
    createI18n(selectLanguage(deviceServices.system.getLanguageCodes())),
  );
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colours.background }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <DeviceServicesContext value={deviceServices}>
            <I18nextProvider i18n={i18n}>
              <ErrorBoundary onError={deviceServices.monitoring.reportError}>
                <UpdateGate>
                  <SignInGate serverUrl={serverUrl} />
                </UpdateGate>
              </ErrorBoundary>
              <Toaster />
              <StatusBar />
            </I18nextProvider>
          </DeviceServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
