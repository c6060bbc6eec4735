import type {CameraOutput} from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import type {QrListeners} from './useQrOutput';

// A new array on each render would restart the camera.
const FORMATS: TargetBarcodeFormat[] = ['qr-code'];

export function useQrOutput({onCode, onFailure}: QrListeners): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: FORMATS,
    onBarcodeScanned(barcodes) {
      const payload = barcodes.map(barcode => barcode.rawValue).find(Boolean);
      if (payload) {
        onCode(payload);
      }
    },
    onError: onFailure,
  });
}
