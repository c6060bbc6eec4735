import {NativeModules} from 'react-native';

const items = new Map();
const nativeKeychain = {
  getConstants: () => ({}),
  setGenericPasswordForOptions: jest.fn(
    async ({service}, username, password) => {
      items.set(service, {username, password});
      return {service};
    },
  ),
  getGenericPasswordForOptions: jest.fn(
    async ({service}) => items.get(service) ?? false,
  ),
  resetGenericPasswordForOptions: jest.fn(async ({service}) =>
    items.delete(service),
  ),
};
NativeModules.RNKeychainManager = nativeKeychain;

const {keychain} = require('../../src/platform/native/keychain');

test('a written secret reads back, and a cleared one reads as null', async () => {
  await keychain.write('secret');
  expect(await keychain.read()).toBe('secret');
  await keychain.clear();
  expect(await keychain.read()).toBeNull();
});

test('the secret stays on this phone and needs no biometrics', async () => {
  await keychain.write('secret');
  const [options] = nativeKeychain.setGenericPasswordForOptions.mock.lastCall;
  expect(options).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
  expect(options.accessControl).toBeUndefined();
});

test.each([
  ['read', 'getGenericPasswordForOptions'],
  ['write', 'setGenericPasswordForOptions'],
  ['clear', 'resetGenericPasswordForOptions'],
])('a failed %s rejects', async (method, nativeMethod) => {
  nativeKeychain[nativeMethod].mockRejectedValueOnce(new Error('locked'));
  await expect(keychain[method]('secret')).rejects.toThrow('locked');
});
