import {
  CAMERA_FRAME_EVENT,
  type CameraFrame,
  type Sight,
} from '../shared/controls';

const FRAME_MS = 100;
const FRAMES_TO_FOCUS = 5;
const FRAMES_IN_FOCUS = 10;

let frameTimer: number | undefined;

/** Shows a code to the phone's camera for a moment, as a customer would. False if the camera is off. */
export function holdUp(phone: Window, sight: Sight): boolean {
  const sendFrame = (detail: CameraFrame): boolean =>
    !phone.dispatchEvent(
      new CustomEvent(CAMERA_FRAME_EVENT, {detail, cancelable: true}),
    );

  window.clearInterval(frameTimer);
  if (!sendFrame({...sight, inFocus: false})) {
    return false;
  }
  let frame = 0;
  frameTimer = window.setInterval(() => {
    frame += 1;
    if (frame < FRAMES_TO_FOCUS + FRAMES_IN_FOCUS) {
      sendFrame({...sight, inFocus: frame >= FRAMES_TO_FOCUS});
    } else {
      window.clearInterval(frameTimer);
      sendFrame(null);
    }
  }, FRAME_MS);
  return true;
}
