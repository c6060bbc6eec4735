import QRCode from 'qrcode';

const WIDTH = 640;
const HEIGHT = 480;
const QUIET_ZONE = 4;
const [BLACK, WHITE, NO_COLOUR] = [16, 235, 128];

/** A one-frame Y4M video of a QR code, which Chromium can loop as a webcam. */
export function qrVideo(payload: string): Buffer {
  const {modules} = QRCode.create(payload);
  const scale = Math.floor(HEIGHT / (modules.size + 2 * QUIET_ZONE));
  const side = modules.size * scale;
  const top = Math.floor((HEIGHT - side) / 2);
  const left = Math.floor((WIDTH - side) / 2);

  const luma = Buffer.alloc(WIDTH * HEIGHT, WHITE);
  for (let y = 0; y < side; y++) {
    for (let x = 0; x < side; x++) {
      if (modules.get(Math.floor(y / scale), Math.floor(x / scale))) {
        luma[(top + y) * WIDTH + left + x] = BLACK;
      }
    }
  }
  return Buffer.concat([
    Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F15:1 Ip A1:1 C420\nFRAME\n`),
    luma,
    Buffer.alloc(luma.length / 2, NO_COLOUR),
  ]);
}
