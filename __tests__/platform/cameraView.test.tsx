import {renderAsync, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {CameraView} from '../../src/platform/native/scanner/CameraView';
import {camera, moveAppTo, resetCamera} from './fakeNativeCamera';

jest.mock(
  'react-native-nitro-modules',
  () => require('./fakeNativeCamera').fakeNitro,
);
// Jest resolves only the iOS file. This picks by platform, as Metro does.
jest.mock('../../src/platform/native/scanner/useQrOutput', () => ({
  get useQrOutput() {
    const {OS} = require('react-native').Platform;
    return jest.requireActual(
      `../../src/platform/native/scanner/useQrOutput.${OS}`,
    ).useQrOutput;
  },
}));

describe.each(['android', 'ios'])('the camera view on %s', os => {
  const onCode = jest.fn();
  const onFailure = jest.fn();
  const view = props => (
    <CameraView active onCode={onCode} onFailure={onFailure} {...props} />
  );

  beforeEach(async () => {
    resetCamera();
    jest.replaceProperty(Platform, 'OS', os);
    await renderAsync(view());
  });

  test("reports a code's whole payload through the platform's decoder", () => {
    camera.see(' 00417\r\n');
    expect(camera.decoder).toBe(os);
    expect(onCode.mock.calls).toEqual([[' 00417\r\n']]);
  });

  test('reports at most one code for a frame, and none without text', () => {
    camera.see();
    camera.see(undefined);
    camera.see(undefined, 'AB12CD', 'EF34GH');
    expect(onCode.mock.calls).toEqual([['AB12CD']]);
  });

  test('takes a new listener without restarting the camera', async () => {
    const nextOnCode = jest.fn();
    await screen.rerenderAsync(view({onCode: nextOnCode}));
    camera.see('AB12CD');
    expect(nextOnCode).toHaveBeenCalledWith('AB12CD');
    expect(camera.timesConfigured).toBe(1);
  });

  test('stops when inactive, and drops late frames and errors', async () => {
    await screen.rerenderAsync(view({active: false}));
    camera.see('AB12CD');
    camera.fail(new Error('closed'));
    expect(camera.isRunning).toBe(false);
    expect(onCode).not.toHaveBeenCalled();
    expect(onFailure).not.toHaveBeenCalled();
  });

  test('stops in the background without failing, and starts on return', async () => {
    camera.interrupt('video-device-not-available-in-background');
    await moveAppTo('background');
    expect(camera.isRunning).toBe(false);
    await moveAppTo('active');
    expect(camera.isRunning).toBe(true);
    expect(onFailure).not.toHaveBeenCalled();
  });

  test('fails on an error, and when another app holds the camera', () => {
    camera.fail(new Error('fatal'));
    camera.interrupt('video-device-in-use-by-another-client');
    expect(onFailure).toHaveBeenCalledTimes(2);
  });
});
