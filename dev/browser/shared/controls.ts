import {SharedValue} from './SharedValue';

export const SLOW_REPLY_SECONDS = 4;

/** Set by the page, obeyed by the phone. */
export const switches = {
  offline: new SharedValue<boolean>('offline', false),
  slow: new SharedValue<boolean>('slow', false),
  loseNextReply: new SharedValue<boolean>('loseNextReply', false),
  webcam: new SharedValue<boolean>('webcam', false),
};
export type SwitchName = keyof typeof switches;

/** Set by the phone, so that the page can sign out this device and no other. */
export const pairedDeviceId = new SharedValue<string | null>('deviceId', null);

/** Sent to the phone's window for each frame. A camera that is on cancels it, to say that it saw it. */
export const CAMERA_FRAME_EVENT = 'countermark-camera-frame';

export interface Sight {
  payload: string;
  caption?: string;
}

/** Null once nothing is held up. A code is read only in focus. */
export type CameraFrame = (Sight & {inFocus: boolean}) | null;

declare global {
  interface WindowEventMap {
    [CAMERA_FRAME_EVENT]: CustomEvent<CameraFrame>;
  }
}
