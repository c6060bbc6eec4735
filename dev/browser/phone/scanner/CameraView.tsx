import type {ReactElement} from 'react';
import type {CameraViewProps} from '../../../../src/platform/Platform';
import {switches} from '../../shared/controls';
import {useShared} from '../../shared/SharedValue';
import {CounterScene} from './CounterScene';
import {HeldUpCode} from './HeldUpCode';
import {WebcamPicture} from './WebcamPicture';

export function CameraView({
  active,
  onCode,
  onFailure,
}: CameraViewProps): ReactElement {
  const usesWebcam = useShared(switches.webcam);
  return (
    <div className="camera" aria-hidden data-camera={active ? 'on' : 'off'}>
      {!usesWebcam && <CounterScene />}
      {active && usesWebcam && (
        <WebcamPicture onCode={onCode} onFailure={onFailure} />
      )}
      {active && <HeldUpCode onCode={onCode} />}
    </div>
  );
}
