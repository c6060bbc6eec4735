import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {Recipients, SendOutcome} from '../services/messages/MessageDraft';

export type TabRoutes = {
  /** `lastSerial` is the card just served, whose reward the Scanner offers. */
  Scan: {lastSerial?: string} | undefined;
  Today: undefined;
  Messages: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  DeviceSetup: {serverUrl: string; email: string} | undefined;
  ResetPassword: {serverUrl: string; email: string};
  FirstSettings: undefined;
  StaffPicker: undefined;
  PinPad: {staffId: string};
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  ManualEntry: {serial: string} | undefined;
  CustomerCard: {serial: string};
  Correction: {serial: string};
  Reward: {serial: string};
  WaitingStamps: undefined;
  MessageAudience: undefined;
  MessageCompose: {recipients: Recipients; count: number};
  MessageResult: SendOutcome;
};

export type StackNavigation = NativeStackNavigationProp<StackRoutes>;

export type StackProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  NativeStackScreenProps<StackRoutes>
>;
