import {useCallback, useEffect, useRef} from 'react';
import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObject,
  type ScannedObjectType,
} from 'react-native-vision-camera';
import type {QrListeners} from './useQrOutput';

// A new array on each render would restart the camera.
const TYPES: ScannedObjectType[] = ['qr'];

export function useQrOutput({onCode}: QrListeners): CameraOutput {
  const latestOnCode = useRef(onCode);
  useEffect(() => {
    latestOnCode.current = onCode;
  });

  // Set once: the library swaps it with no lock while the camera's thread calls it.
  const onObjectsScanned = useCallback((objects: ScannedObject[]) => {
    const codes = objects.filter(isScannedCode);
    const payload = codes.map(code => code.value).find(Boolean);
    if (payload) {
      latestOnCode.current(payload);
    }
  }, []);

  return useObjectOutput({types: TYPES, onObjectsScanned});
}
