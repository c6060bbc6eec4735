import {NavigationContainer} from '@react-navigation/native';
import {useThemeMode} from '@rneui/themed';
import {useEffect, useMemo, useState, type ReactElement} from 'react';
import {StatusBar} from 'react-native';
import {hideToast} from '../components/Toasts';
import {usePalette} from '../context/AppearanceContext';
import {MessageDraftProvider} from '../context/MessageDraftContext';
import {usePairing} from '../context/PairingContext';
import {useStaffIfSignedIn} from '../context/StaffContext';
import {useObserved} from '../hooks/useObserved';
import {StartingScreen} from '../screens/StartingScreen';
import {navigationTheme} from '../theme/themes';
import {ScreenStack} from './ScreenStack';

const screens = (
  <MessageDraftProvider>
    <ScreenStack />
  </MessageDraftProvider>
);

function ThemedNavigation(): ReactElement {
  const palette = usePalette();
  const isDark = useThemeMode().mode === 'dark';
  const theme = useMemo(
    () => navigationTheme(palette, isDark),
    [palette, isDark],
  );
  const [hasBlueHeader, setHasBlueHeader] = useState(false);
  useEffect(() => hideToast, []);
  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{enabled: false}}
      onStateChange={state => setHasBlueHeader(Boolean(state?.index))}>
      <StatusBar
        barStyle={isDark || hasBlueHeader ? 'light-content' : 'dark-content'}
      />
      {screens}
    </NavigationContainer>
  );
}

export function RootNavigator(): ReactElement {
  const {state, counter} = useObserved(usePairing());
  const staff = useStaffIfSignedIn();
  if (state.phase === 'starting' || state.phase === 'start_failed') {
    return <StartingScreen />;
  }
  // A new pairing or person starts afresh, with nothing of the last one's left open.
  const deviceId = counter?.directory.current.device.id;
  return <ThemedNavigation key={`${deviceId}/${staff?.id}`} />;
}
