import type {CameraOutput} from 'react-native-vision-camera';
import type {CameraViewProps} from '../../Platform';

export type QrListeners = Pick<CameraViewProps, 'onCode' | 'onFailure'>;

/** Reports the first QR code with text in each frame. Android and iOS each have their own. */
export function useQrOutput(listeners: QrListeners): CameraOutput;
