import {useSyncExternalStore, type ReactElement} from 'react';
import {AppState, StyleSheet} from 'react-native';
import {Camera, type InterruptionReason} from 'react-native-vision-camera';
import type {CameraViewProps} from '../../Platform';
import {useQrOutput} from './useQrOutput';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

export function CameraView({
  active,
  onCode,
  onFailure,
}: CameraViewProps): ReactElement {
  // On Android the library would hold the camera until the system took it away.
  const isInBackground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'background',
  );
  const isRunning = active && !isInBackground;

  // Frames and errors still arrive for a moment while the camera stops.
  function reportCode(payload: string): void {
    if (isRunning) {
      onCode(payload);
    }
  }
  function reportFailure(): void {
    if (isRunning) {
      onFailure();
    }
  }

  // A camera that another app holds, or that is too hot, is an interruption and no error.
  function reportInterruption(reason: InterruptionReason): void {
    if (reason !== 'video-device-not-available-in-background') {
      reportFailure();
    }
  }

  const qrOutput = useQrOutput({onCode: reportCode, onFailure: reportFailure});

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device="back"
      isActive={isRunning}
      outputs={[qrOutput]}
      orientationSource="interface"
      // Android's default surface cannot be layered with other views.
      implementationMode="compatible"
      onError={reportFailure}
      onInterruptionStarted={reportInterruption}
    />
  );
}
