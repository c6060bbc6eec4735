import {act, renderHookAsync} from '@testing-library/react-native';
import {useCameraAccess} from '../../src/platform/native/scanner/useCameraAccess';
import {camera, moveAppTo, resetCamera} from './fakeNativeCamera';

jest.mock(
  'react-native-nitro-modules',
  () => require('./fakeNativeCamera').fakeNitro,
);

beforeEach(resetCamera);

test.each([
  ['authorized', 'granted'],
  ['not-determined', 'askable'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
])(
  'the permission %s reads as %s from the first render on',
  async (permission, status) => {
    camera.permission = permission;
    const seen = new Set();
    await renderHookAsync(() => seen.add(useCameraAccess().status));
    expect([...seen]).toEqual([status]);
  },
);

test.each([
  ['allowing', 'granted', 'authorized'],
  ['refusing for good', 'denied', 'denied'],
  ['a first refusal on Android', 'askable', 'not-determined'],
])('%s at the prompt leaves access %s', async (_, status, permission) => {
  camera.permission = 'not-determined';
  camera.permissionAfterPrompt = permission;
  const {result} = await renderHookAsync(useCameraAccess);
  const {request} = result.current;
  await act(request);
  expect(result.current).toEqual({status, request});
});

test('access allowed in system settings is seen on return', async () => {
  camera.permission = 'denied';
  const {result} = await renderHookAsync(useCameraAccess);
  await moveAppTo('background');
  camera.permission = 'authorized';
  await moveAppTo('active');
  expect(result.current.status).toBe('granted');
});

test.each([
  ['has no back camera', () => undefined],
  ['cannot list its cameras', () => Promise.reject(new Error('no service'))],
])('a phone that %s reads as having no camera', async (_, findBackCamera) => {
  camera.findBackCamera = findBackCamera;
  const {result} = await renderHookAsync(useCameraAccess);
  expect(result.current.status).toBe('no_camera');
});
