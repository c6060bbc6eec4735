import type {ComponentType} from 'react';

/** No call names more than 500 keys. */
export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  /** A key with no value maps to null. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Atomic, and on disk once it resolves. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

/** Holds one secret value. A failure rejects; only a missing value reads as null. */
export interface Keychain {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
}

export interface Connectivity {
  /** Reports the current state and then every change. Returns the way to stop. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export interface CameraAccess {
  /** `askable`: the system will still show its prompt. `denied`: only system settings can allow it. */
  status: 'granted' | 'askable' | 'denied' | 'no_camera';
  request(): Promise<void>;
}

export interface CameraViewProps {
  /** The camera is off while this is false. */
  active: boolean;
  /** Called for every frame that holds a QR code, with its whole payload. */
  onCode(payload: string): void;
  /** The camera is allowed but could not run, for example because another app holds it. */
  onFailure(): void;
}

interface Scanner {
  useCameraAccess(): CameraAccess;
  /** Fills its parent. Mounted only while access is granted. */
  CameraView: ComponentType<CameraViewProps>;
}

export type Haptic = 'read' | 'saved' | 'refused';

/** All that differs between a phone, a browser and a test. */
export interface Platform {
  scanner: Scanner;
  keychain: Keychain;
  storage: KeyValueStorage;
  connectivity: Connectivity;
  /** A lower-case UUID from a cryptographically secure source. */
  newId(): string;
  playHaptic(haptic: Haptic): void;
  /** Keeps the screen on until the returned function is called. */
  keepAwake(): () => void;
  openSystemSettings(): void;
  server: {suggestedAddress: string; allowsPlainHttp: boolean};
}
