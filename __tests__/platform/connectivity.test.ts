import {DeviceEventEmitter, NativeModules} from 'react-native';

NativeModules.RNCNetInfo = {
  configure() {},
  addListener() {},
  removeListeners() {},
  getCurrentState: async () => ({type: 'wifi', isConnected: true}),
};
global.fetch = jest.fn();

const {connectivity} = require('../../src/platform/native/connectivity');

function changeNetwork(type, isConnected) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {
    type,
    isConnected,
  });
}

let reports;
let unsubscribe;

beforeEach(async () => {
  reports = [];
  unsubscribe = connectivity.subscribe(isConnected =>
    reports.push(isConnected),
  );
  await new Promise(setImmediate);
});

afterEach(() => {
  unsubscribe();
  changeNetwork('wifi', true);
});

test('reports the current state, then only losing and regaining the network', () => {
  changeNetwork('wifi', true);
  changeNetwork('none', false);
  changeNetwork('cellular', true);
  expect(reports).toEqual([true, false, true]);
});

test('an unknown state counts as connected', () => {
  changeNetwork('none', false);
  changeNetwork('unknown', null);
  expect(reports).toEqual([true, false, true]);
});

test('reports nothing once stopped', () => {
  unsubscribe();
  changeNetwork('none', false);
  expect(reports).toEqual([true]);
});

test('asks no outside host whether the internet is reachable', () => {
  changeNetwork('cellular', true);
  expect(fetch).not.toHaveBeenCalled();
});
