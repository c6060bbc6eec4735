import {useCallback, useEffect, useMemo, useState} from 'react';
import type {CameraAccess} from '../../../../src/platform/Platform';
import {switches} from '../../shared/controls';
import {useShared} from '../../shared/SharedValue';
import {closeWebcam, openWebcam} from './webcam';

type Status = CameraAccess['status'];

async function statusOf({state}: PermissionStatus): Promise<Status> {
  const devices = await navigator.mediaDevices.enumerateDevices();
  if (!devices.some(({kind}) => kind === 'videoinput')) {
    return 'no_camera';
  }
  return state === 'prompt' ? 'askable' : state;
}

async function watchStatus(
  onStatus: (status: Status) => void,
  signal: AbortSignal,
): Promise<void> {
  const permission = await navigator.permissions.query({name: 'camera'});
  const report = async (): Promise<void> =>
    onStatus(await statusOf(permission));
  permission.addEventListener('change', report, {signal});
  navigator.mediaDevices.addEventListener('devicechange', report, {signal});
  await report();
}

async function ask(): Promise<Status> {
  try {
    closeWebcam(await openWebcam());
    return 'granted';
  } catch (error) {
    const refusals: Record<string, Status> = {
      NotAllowedError: 'denied',
      NotFoundError: 'no_camera',
    };
    // Otherwise it is allowed but will not run, which the view reports.
    return refusals[(error as DOMException).name] ?? 'granted';
  }
}

/** The stand-in camera needs no permission; the webcam has the browser's. */
export function useCameraAccess(): CameraAccess {
  const usesWebcam = useShared(switches.webcam);
  const [webcamStatus, setWebcamStatus] = useState<Status>('askable');

  useEffect(() => {
    const watch = new AbortController();
    if (usesWebcam) {
      void watchStatus(setWebcamStatus, watch.signal);
    }
    return () => watch.abort();
  }, [usesWebcam]);

  const request = useCallback(async () => setWebcamStatus(await ask()), []);
  const status = usesWebcam ? webcamStatus : 'granted';
  return useMemo(() => ({status, request}), [status, request]);
}
