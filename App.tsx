import type {ConnectApi} from '@countermark/contract';
import type {ReactElement} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Toasts} from './src/components/Toasts';
import {AppearanceProvider} from './src/context/AppearanceContext';
import {PairingProvider} from './src/context/PairingContext';
import {PlatformProvider} from './src/context/PlatformContext';
import {StaffProvider} from './src/context/StaffContext';
import {RootNavigator} from './src/navigation/RootNavigator';
import type {Platform} from './src/platform/Platform';
import {CrashScreen} from './src/screens/CrashScreen';

interface Props {
  platform: Platform;
  connectApi: ConnectApi;
}

export default function App({platform, connectApi}: Props): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <AppearanceProvider>
          <PlatformProvider value={platform}>
            {/* Outside the boundary, so stamps are still sent if a screen crashes. */}
            <PairingProvider connectApi={connectApi}>
              <StaffProvider>
                <ErrorBoundary FallbackComponent={CrashScreen}>
                  <RootNavigator />
                  <Toasts />
                </ErrorBoundary>
              </StaffProvider>
            </PairingProvider>
          </PlatformProvider>
        </AppearanceProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
