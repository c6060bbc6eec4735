import {roleAllows} from '@countermark/contract';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {TitleBar} from '../components/TitleBar';
import {usePalette} from '../context/AppearanceContext';
import {usePairing} from '../context/PairingContext';
import {useStaffIfSignedIn} from '../context/StaffContext';
import {DeviceSetupScreen} from '../screens/auth/DeviceSetupScreen';
import {PinPadScreen} from '../screens/auth/PinPadScreen';
import {ResetPasswordScreen} from '../screens/auth/ResetPasswordScreen';
import {StaffPickerScreen} from '../screens/auth/StaffPickerScreen';
import {CorrectionScreen} from '../screens/main/card/CorrectionScreen';
import {CustomerCardScreen} from '../screens/main/card/CustomerCardScreen';
import {RewardScreen} from '../screens/main/card/RewardScreen';
import {ManualEntryScreen} from '../screens/main/scanner/ManualEntryScreen';
import {MessageAudienceScreen} from '../screens/messages/MessageAudienceScreen';
import {MessageComposeScreen} from '../screens/messages/MessageComposeScreen';
import {MessageResultScreen} from '../screens/messages/MessageResultScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {WaitingStampsScreen} from '../screens/settings/WaitingStampsScreen';
import {CounterTabs} from './CounterTabs';
import type {StackRoutes} from './routes';

const {Navigator, Screen} = createNativeStackNavigator<StackRoutes>();

function withTitleBar(title: string): NativeStackNavigationOptions {
  return {title, header: () => <TitleBar title={title} />};
}

const resetPassword = (
  <Screen
    name="ResetPassword"
    component={ResetPasswordScreen}
    options={{title: 'Reset password'}}
  />
);

const unpairedScreens = (
  <>
    <Screen
      name="DeviceSetup"
      component={DeviceSetupScreen}
      options={withTitleBar('Countermark')}
    />
    {resetPassword}
  </>
);

const justPairedScreens = (
  <Screen
    name="FirstSettings"
    component={SettingsScreen}
    options={withTitleBar('Settings')}
  />
);

const lockedScreens = (
  <>
    <Screen
      name="StaffPicker"
      component={StaffPickerScreen}
      options={{title: 'Team', headerShown: false}}
    />
    <Screen
      name="PinPad"
      component={PinPadScreen}
      options={{title: 'Sign in'}}
    />
  </>
);

const staffScreens = (
  <>
    <Screen
      name="Tabs"
      component={CounterTabs}
      options={{title: 'Counter', headerShown: false}}
    />
    <Screen
      name="ManualEntry"
      component={ManualEntryScreen}
      options={{title: 'Enter serial'}}
    />
    {/* A slide would cost a third of a second twice for every customer. */}
    <Screen
      name="CustomerCard"
      component={CustomerCardScreen}
      options={{title: 'Customer card', animation: 'none'}}
    />
    <Screen
      name="Correction"
      component={CorrectionScreen}
      options={{title: 'Take back stamps'}}
    />
    <Screen name="Reward" component={RewardScreen} />
    <Screen
      name="WaitingStamps"
      component={WaitingStampsScreen}
      options={{title: 'Waiting stamps'}}
    />
  </>
);

const managerScreens = (
  <>
    <Screen
      name="MessageAudience"
      component={MessageAudienceScreen}
      options={{title: 'Choose customers'}}
    />
    <Screen
      name="MessageCompose"
      component={MessageComposeScreen}
      options={{title: 'Write message'}}
    />
    <Screen
      name="MessageResult"
      component={MessageResultScreen}
      options={{title: 'Message result'}}
    />
  </>
);

const ownerScreens = (
  <>
    <Screen
      name="DeviceSetup"
      component={DeviceSetupScreen}
      options={{title: 'Pair again'}}
    />
    {resetPassword}
  </>
);

/** Holds only the screens that the person with the phone may open. */
export function ScreenStack(): ReactElement {
  const {counter} = usePairing();
  const staff = useStaffIfSignedIn();
  const {primary, onFill} = usePalette();

  function allowedScreens(): ReactElement {
    if (!counter) {
      return unpairedScreens;
    }
    if (!staff) {
      return lockedScreens;
    }
    return (
      <>
        {counter.session.isSettingUp && justPairedScreens}
        {staffScreens}
        {roleAllows(staff.role, 'manager') && managerScreens}
        {roleAllows(staff.role, 'owner') && ownerScreens}
      </>
    );
  }

  return (
    <Navigator
      screenOptions={{
        headerStyle: {backgroundColor: primary},
        headerTintColor: onFill,
        headerTitleStyle: {fontWeight: 'bold'},
        headerBackButtonDisplayMode: 'minimal',
        headerShadowVisible: false,
      }}>
      {allowedScreens()}
    </Navigator>
  );
}
