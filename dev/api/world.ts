import type {CardCounts, LoginRequest} from '@countermark/contract';
import type {Mail} from '../../server/src/mail/Mailer';

export interface PassNotification {
  id: string;
  text: string;
  at: string;
}

export interface WalletPass extends CardCounts {
  id: string;
  serial: string;
  customerFirstName: string;
  programName: string;
  stampsRequired: number;
  rewardTitle: string;
  hasPushToken: boolean;
  updatedAt?: string;
  notifications: PassNotification[];
}

export type ReceivedMail = Mail & {id: string; at: string};

/** All that the page shows outside the app. */
export interface World {
  login: LoginRequest;
  activeDeviceIds: string[];
  passes: WalletPass[];
  mail: ReceivedMail[];
}

export type WorldFunctions = {
  readWorld(): Promise<World>;
  dismissNotification(id: string): Promise<void>;
  signPhoneOut(deviceId: string): Promise<void>;
};
