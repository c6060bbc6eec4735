import {NativeModules} from 'react-native';

// Hermes has no crypto of its own.
delete global.crypto;
global.RN$Bridgeless = true;
const getRandomBase64 = jest.fn();
NativeModules.RNGetRandomValues = {getRandomBase64};

const {newId} = require('../../src/platform/native/newId');

test.each([
  ['AAECAwQFBgcICQoLDA0ODw==', '00010203-0405-4607-8809-0a0b0c0d0e0f'],
  ['/////////////////////w==', 'ffffffff-ffff-4fff-bfff-ffffffffffff'],
])("the system's random bytes %s make the UUID %s", (bytes, id) => {
  getRandomBase64.mockReturnValueOnce(bytes);
  expect(newId()).toBe(id);
  expect(getRandomBase64).toHaveBeenLastCalledWith(16);
});
