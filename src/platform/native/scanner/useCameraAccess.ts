import {useCallback, useEffect, useState} from 'react';
import {
  getDefaultCameraDevice,
  useCameraPermission,
  type PermissionStatus,
} from 'react-native-vision-camera';
import type {CameraAccess} from '../../Platform';

const ACCESS_BY_PERMISSION: Record<PermissionStatus, CameraAccess['status']> = {
  authorized: 'granted',
  'not-determined': 'askable',
  denied: 'denied',
  restricted: 'denied',
};

/** Not `useCameraDevice`, which cannot tell "still looking" from "there is none". */
function useIsCameraMissing(): boolean {
  const [isMissing, setIsMissing] = useState(false);
  useEffect(() => {
    getDefaultCameraDevice('back').then(
      device => setIsMissing(!device),
      () => setIsMissing(true),
    );
  }, []);
  return isMissing;
}

export function useCameraAccess(): CameraAccess {
  // This reads the permission again whenever the app returns to the front.
  const {status, requestPermission} = useCameraPermission();
  const isCameraMissing = useIsCameraMissing();
  const request = useCallback(async () => {
    await requestPermission();
  }, [requestPermission]);
  return {
    status: isCameraMissing ? 'no_camera' : ACCESS_BY_PERMISSION[status],
    request,
  };
}
