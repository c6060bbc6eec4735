jest.mock('react-native-vision-camera', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({configure() {}}));

const nativeHaptics = {trigger: jest.fn()};
const nativeKeepAwake = {activate: jest.fn(), deactivate: jest.fn()};

function loadPlatform({isDebug} = {isDebug: true}) {
  jest.resetModules();
  global.__DEV__ = isDebug;
  Object.assign(require('react-native').NativeModules, {
    RNHapticFeedback: nativeHaptics,
    ReactNativeKCKeepAwake: nativeKeepAwake,
  });
  return require('../../src/platform/native').nativePlatform;
}

test('a release build suggests no server and refuses plain HTTP', () => {
  expect(loadPlatform({isDebug: false}).server).toEqual({
    suggestedAddress: '',
    allowsPlainHttp: false,
  });
});

test('a debug build suggests the dev server over plain HTTP', () => {
  expect(loadPlatform({isDebug: true}).server).toEqual({
    suggestedAddress: 'http://localhost:3000',
    allowsPlainHttp: true,
  });
});

test.each([
  ['read', 'impactLight'],
  ['saved', 'notificationSuccess'],
  ['refused', 'notificationError'],
])("the %s haptic is the system's %s", (haptic, type) => {
  loadPlatform().playHaptic(haptic);
  expect(nativeHaptics.trigger.mock.lastCall[0]).toBe(type);
});

test('the screen stays awake until it is released', () => {
  const release = loadPlatform().keepAwake();
  expect(nativeKeepAwake.activate).toHaveBeenCalledTimes(1);
  expect(nativeKeepAwake.deactivate).not.toHaveBeenCalled();
  release();
  expect(nativeKeepAwake.deactivate).toHaveBeenCalledTimes(1);
});
