import {BarcodeDetector, prepareZXingModule} from 'barcode-detector/ponyfill';
import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';

const PAUSE_BETWEEN_FRAMES_MS = 80;

// The decoder would otherwise come from a CDN.
prepareZXingModule({overrides: {locateFile: () => decoderUrl}});

export function openWebcam(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({
    video: {facingMode: 'environment'},
  });
}

export function closeWebcam(stream: MediaStream): void {
  stream.getTracks().forEach(track => track.stop());
}

/** Plays the webcam in `video` and reports every QR code in view, until aborted. Rejects if the webcam fails. */
export async function scanWebcam(
  video: HTMLVideoElement,
  onCode: (payload: string) => void,
  signal: AbortSignal,
): Promise<never> {
  const detector = new BarcodeDetector({formats: ['qr_code']});
  const stream = await openWebcam();
  try {
    signal.throwIfAborted();
    video.srcObject = stream;
    await video.play();
    while (stream.active) {
      const codes = await detector.detect(video);
      signal.throwIfAborted();
      codes.forEach(({rawValue}) => onCode(rawValue));
      await new Promise(done => setTimeout(done, PAUSE_BETWEEN_FRAMES_MS));
    }
    throw new Error('The webcam was unplugged.');
  } finally {
    closeWebcam(stream);
  }
}
