import {roleAllows} from '@countermark/contract';
import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ActionButton} from '../components/ActionButton';
import {Glyph, type GlyphName} from '../components/Glyph';
import {TitleBar} from '../components/TitleBar';
import {hideToast} from '../components/Toasts';
import {usePalette} from '../context/AppearanceContext';
import {useCounter} from '../context/PairingContext';
import {useStaff} from '../context/StaffContext';
import {ScannerScreen} from '../screens/main/scanner/ScannerScreen';
import {TodayScreen} from '../screens/main/TodayScreen';
import {MessageHistoryScreen} from '../screens/messages/MessageHistoryScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import type {TabRoutes} from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();
const TAB_BAR_HEIGHT = 58;

function SignedInBar({title}: {title: string}): ReactElement {
  const {session} = useCounter();
  return (
    <TitleBar title={title} subtitle={useStaff().displayName}>
      <ActionButton
        look="link"
        icon="account-switch"
        title="Switch staff"
        onPress={() => session.end()}
      />
    </TitleBar>
  );
}

function tabOptions(icon: GlyphName): BottomTabNavigationOptions {
  return {
    header: ({route}) => <SignedInBar title={route.name} />,
    tabBarIcon: ({focused}) => (
      <Glyph name={icon} ink={focused ? 'accent' : 'muted'} />
    ),
  };
}

export function CounterTabs(): ReactElement {
  const {role} = useStaff();
  const {muted} = usePalette();
  const {bottom} = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenListeners={{tabPress: hideToast}}
      screenOptions={{
        tabBarInactiveTintColor: muted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: {height: TAB_BAR_HEIGHT + bottom},
      }}>
      <Tab.Screen
        name="Scan"
        component={ScannerScreen}
        options={tabOptions('qrcode-scan')}
      />
      <Tab.Screen
        name="Today"
        component={TodayScreen}
        options={tabOptions('calendar-today')}
      />
      {roleAllows(role, 'manager') && (
        <Tab.Screen
          name="Messages"
          component={MessageHistoryScreen}
          options={tabOptions('message-text')}
        />
      )}
      {roleAllows(role, 'owner') && (
        <Tab.Screen
          name="Settings"
          component={SettingsScreen}
          options={tabOptions('cog')}
        />
      )}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({label: {fontSize: 12, lineHeight: 16}});
