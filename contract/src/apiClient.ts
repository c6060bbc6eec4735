import type {
  LoginReply,
  LoginRequest,
  ResetCodeReply,
  ResetCodeRequest,
  ResetReply,
  ResetRequest,
} from './wire/auth';
import type {
  Device,
  DeviceChange,
  DeviceCredentials,
  DeviceStatusReply,
  NewDevice,
} from './wire/devices';
import type {
  BatchReply,
  CardReply,
  EventResult,
  StampEvent,
} from './wire/events';
import type {
  AudiencePage,
  AudienceQuery,
  Message,
  NewMessage,
} from './wire/messages';
import type {Page} from './wire/primitives';
import type {TodayStats} from './wire/stats';
import type {SyncReply} from './wire/sync';

/** No answer from our server, so the request may or may not have been carried out. */
export class NetworkError extends Error {
  constructor(readonly kind: 'unreachable' | 'timeout' | 'foreign_reply') {
    super(`Network failure: ${kind}`);
  }
}

/** Every call rejects with an ApiError or a NetworkError. */
export interface ApiClient {
  auth: {
    login(request: LoginRequest): Promise<LoginReply>;
    requestResetCode(request: ResetCodeRequest): Promise<ResetCodeReply>;
    resetPassword(request: ResetRequest): Promise<ResetReply>;
  };
  device: {
    register(ownerToken: string, device: NewDevice): Promise<DeviceCredentials>;
    status(): Promise<DeviceStatusReply>;
    sync(): Promise<SyncReply>;
    change(change: DeviceChange): Promise<Device>;
    unpair(): Promise<DeviceStatusReply>;
  };
  cards: {
    find(serial: string): Promise<CardReply>;
  };
  events: {
    send(event: StampEvent): Promise<EventResult>;
    sendBatch(events: StampEvent[]): Promise<BatchReply>;
  };
  stats: {
    today(): Promise<TodayStats>;
  };
  messages: {
    audience(query: AudienceQuery): Promise<AudiencePage>;
    send(message: NewMessage): Promise<Message>;
    history(cursor?: string): Promise<Page<Message>>;
  };
}

export type DeviceRefusal = 'device_revoked' | 'device_unknown';

export interface ApiConnection {
  serverUrl: string;
  /** Missing until the phone is paired. */
  credentials?: DeviceCredentials;
  currentStaffId?(): string | undefined;
  onDeviceRefused?(refusal: DeviceRefusal): void;
}

export type ConnectApi = (connection: ApiConnection) => ApiClient;
