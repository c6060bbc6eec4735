import {useEffect, useEffectEvent, useRef, type ReactElement} from 'react';
import type {CameraViewProps} from '../../../../src/platform/Platform';
import {scanWebcam} from './webcam';

export function WebcamPicture({
  onCode,
  onFailure,
}: Omit<CameraViewProps, 'active'>): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const reportCode = useEffectEvent(onCode);
  const reportFailure = useEffectEvent(onFailure);

  useEffect(() => {
    const scan = new AbortController();
    scanWebcam(video.current!, code => reportCode(code), scan.signal).catch(
      () => scan.signal.aborted || reportFailure(),
    );
    return () => scan.abort();
  }, []);

  return <video ref={video} muted playsInline />;
}
