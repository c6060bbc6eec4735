import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {Linking} from 'react-native';
import {HapticFeedbackTypes, trigger} from 'react-native-haptic-feedback';
import type {Haptic, Platform} from '../Platform';
import {connectivity} from './connectivity';
import {keychain} from './keychain';
import {newId} from './newId';
import {CameraView} from './scanner/CameraView';
import {useCameraAccess} from './scanner/useCameraAccess';

const FEEDBACK_TYPES: Record<Haptic, HapticFeedbackTypes> = {
  read: HapticFeedbackTypes.impactLight,
  saved: HapticFeedbackTypes.notificationSuccess,
  refused: HapticFeedbackTypes.notificationError,
};

export const nativePlatform: Platform = {
  scanner: {useCameraAccess, CameraView},
  keychain,
  storage: createAsyncStorage('countermark'),
  connectivity,
  newId,
  playHaptic: haptic => trigger(FEEDBACK_TYPES[haptic]),
  keepAwake() {
    activateKeepAwake();
    return deactivateKeepAwake;
  },
  openSystemSettings() {
    void Linking.openSettings();
  },
  server: __DEV__
    ? {suggestedAddress: 'http://localhost:3000', allowsPlainHttp: true}
    : {suggestedAddress: '', allowsPlainHttp: false},
};
