// Stands in for vision-camera's native half, so that its own JavaScript runs in the tests.
import {act} from '@testing-library/react-native';
import {AppState} from 'react-native';

const subscription = {remove() {}};

export const camera = {};

export function resetCamera() {
  jest.clearAllMocks();
  AppState.currentState = 'active';
  Object.assign(camera, {
    permission: 'authorized',
    findBackCamera: () => ({id: 'back'}),
    isRunning: false,
    timesConfigured: 0,
  });
}

export async function moveAppTo(state) {
  await act(async () => {
    AppState.currentState = state;
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener(state),
    );
  });
}

function keepAs(name) {
  return listener => {
    camera[name] = listener;
    return subscription;
  };
}

const session = {
  async configure() {
    camera.timesConfigured += 1;
    return [{configure: async () => {}}];
  },
  async start() {
    camera.isRunning = true;
  },
  async stop() {
    camera.isRunning = false;
  },
  addOnErrorListener: keepAs('fail'),
  addOnInterruptionStartedListener: keepAs('interrupt'),
};

const hybridObjects = {
  CameraFactory: {
    get cameraPermissionStatus() {
      return camera.permission;
    },
    async requestCameraPermission() {
      camera.permission = camera.permissionAfterPrompt;
    },
    createDeviceFactory: async () => ({
      cameraDevices: [],
      addOnCameraDevicesChangedListener: () => subscription,
      getDefaultCamera: () => camera.findBackCamera(),
    }),
    createCameraSession: async () => session,
    createPreviewOutput: () => ({}),
    createOrientationManager: () => ({
      startOrientationUpdates() {},
      stopOrientationUpdates() {},
    }),
    createObjectOutput: () => ({
      setOnObjectsScannedCallback(onObjectsScanned) {
        camera.decoder = 'ios';
        camera.see = (...payloads) =>
          onObjectsScanned(payloads.map(value => ({value})));
      },
    }),
  },
  BarcodeScannerFactory: {
    createBarcodeScannerOutput({onBarcodeScanned}) {
      camera.decoder = 'android';
      camera.see = (...payloads) =>
        onBarcodeScanned(payloads.map(rawValue => ({rawValue})));
      return {};
    },
  },
};

export const fakeNitro = {
  NitroModules: {createHybridObject: name => hybridObjects[name]},
  getHostComponent: name => name,
  callback: f => ({f}),
};
