import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {Keychain, Platform} from '../../../src/platform/Platform';
import {API_PATH} from '../shared/paths';
import {connectivity} from './connectivity';
import {CameraView} from './scanner/CameraView';
import {useCameraAccess} from './scanner/useCameraAccess';

const secrets = createAsyncStorage('countermark-keychain');
const keychain: Keychain = {
  read: () => secrets.getItem('secret'),
  write: value => secrets.setItem('secret', value),
  clear: () => secrets.clear(),
};

export const browserPlatform: Platform = {
  scanner: {useCameraAccess, CameraView},
  keychain,
  // On IndexedDB: setMany is one transaction, and resolves once that has committed.
  storage: createAsyncStorage('countermark'),
  connectivity,
  newId: () => crypto.randomUUID(),
  // A laptop does not vibrate, and its screen is not the phone's to keep on.
  playHaptic: () => {},
  keepAwake: () => () => {},
  openSystemSettings: () =>
    // eslint-disable-next-line no-alert -- a page cannot open the browser's settings
    alert(
      'A phone would open its settings now. Here, allow the camera in the address bar, or turn off “Use the webcam”.',
    ),
  server: {suggestedAddress: location.origin + API_PATH, allowsPlainHttp: true},
};
