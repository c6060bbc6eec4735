import {
  useEffectEvent,
  useLayoutEffect,
  useState,
  type ReactElement,
} from 'react';
import type {CameraViewProps} from '../../../../src/platform/Platform';
import {CAMERA_FRAME_EVENT, type CameraFrame} from '../../shared/controls';
import {QrCode} from '../../shared/QrCode';

/** Shows and reads whatever the page or a test holds up. */
export function HeldUpCode({
  onCode,
}: Pick<CameraViewProps, 'onCode'>): ReactElement {
  const [frame, setFrame] = useState<CameraFrame>(null);

  const onFrame = useEffectEvent((event: CustomEvent<CameraFrame>) => {
    event.preventDefault();
    setFrame(event.detail);
    if (event.detail?.inFocus) {
      onCode(event.detail.payload);
    }
  });

  // Listening from the moment the camera shows as on, so that no frame is missed.
  useLayoutEffect(() => {
    const watch = new AbortController();
    window.addEventListener(CAMERA_FRAME_EVENT, event => onFrame(event), watch);
    return () => watch.abort();
  }, []);

  return (
    <>
      {frame?.caption && (
        <figure className="held-up" key={frame.payload}>
          <figcaption dir="auto">{frame.caption}</figcaption>
          <QrCode payload={frame.payload} />
        </figure>
      )}
    </>
  );
}
