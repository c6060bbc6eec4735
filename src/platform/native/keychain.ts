import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {Keychain} from '../Platform';

const SERVICE = 'com.countermark.app';
const ACCOUNT = 'device';

export const keychain: Keychain = {
  async read() {
    const item = await getGenericPassword({service: SERVICE});
    return item ? item.password : null;
  },
  async write(value) {
    // The secret never leaves this phone, and reading it asks for no finger or face.
    await setGenericPassword(ACCOUNT, value, {
      service: SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async clear() {
    await resetGenericPassword({service: SERVICE});
  },
};
