// What a browser cannot show: the phone's own components, and failures of its keychain, storage and camera.
import 'react-native-gesture-handler/jestSetup';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {AppState, BackHandler, View} from 'react-native';
import App from '../../App';
import {AppProcess} from '../../dev/simulation/phone/AppProcess';
import {connectHttpApi} from '../../src/services/api/httpClient';
import {MINUTE, TestShop, stamp} from '../services/support/TestShop';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

let shop;
let platform;

beforeEach(async () => {
  shop = await TestShop.open();
  await shop.scan('ADA');
  platform = {
    ...shop.disk.openFor(new AppProcess(shop.time, () => 0)),
    scanner: {
      useCameraAccess: () => ({status: 'granted'}),
      CameraView: props => <View testID="camera" {...props} />,
    },
    connectivity: {subscribe: () => () => {}},
    newId: shop.newId,
    playHaptic: jest.fn(),
    isAwake: false,
    keepAwake() {
      this.isAwake = true;
      return () => (this.isAwake = false);
    },
  };
});

afterEach(() => jest.useRealTimers());

const settle = (ms = 10) => act(() => jest.advanceTimersByTimeAsync(ms));
const camera = () =>
  screen.getByTestId('camera', {includeHiddenElements: true});

async function launch() {
  shop.phone.kill();
  jest.useFakeTimers({now: shop.time.now()});
  render(
    <App
      platform={platform}
      connectApi={connection =>
        connectHttpApi(connection, shop.network.adapter)
      }
    />,
  );
  await settle();
}

async function tap(name) {
  fireEvent.press(screen.getByRole('button', {name}));
  await settle();
}

async function signIn() {
  for (const name of [/Sam/, '1', '2', '3', '4']) {
    await tap(name);
  }
}

async function scan(serial) {
  fireEvent(camera(), 'code', serial);
  await settle();
}

test('a read and a saved stamp each give a haptic, and the camera and screen stay on only at the Scanner', async () => {
  await launch();
  await signIn();
  expect([camera().props.active, platform.isAwake]).toEqual([true, true]);

  await scan('ADA');
  expect([camera().props.active, platform.isAwake]).toEqual([false, false]);

  await tap('Give 1 stamp');
  expect(screen.getByText('Ada · 5/10')).toBeOnTheScreen();
  expect([camera().props.active, platform.isAwake]).toEqual([true, true]);
  expect(platform.playHaptic.mock.calls).toEqual([['read'], ['saved']]);
});

test('a keychain that fails at launch offers Retry instead of Device Setup', async () => {
  shop.planDisk = ({place}) => (place === 'keychain' ? {fault: 'fails'} : {});
  await launch();
  expect(
    screen.getByText("Cannot open this phone's storage"),
  ).toBeOnTheScreen();

  shop.mend();
  await tap('Retry');
  expect(screen.getByText('Who is at the counter?')).toBeOnTheScreen();
});

test('while the queue cannot be read, staff can unlock, but a card offers Retry instead of a count', async () => {
  await shop.giveOffline(stamp('ADA', 2));
  shop.planDisk = ({keys}) =>
    keys[0]?.startsWith('event:') ? {fault: 'fails'} : {};
  await launch();
  await signIn();
  await scan('ADA');
  expect(
    screen.getByText('Could not load the waiting stamps'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('4/10')).toBeNull();

  shop.planDisk = () => ({});
  await tap('Retry');
  expect(screen.getByText('6/10')).toBeOnTheScreen();
});

test("the Scanner's banner waits 2 s, so it does not flash on every stamp", async () => {
  shop.goOffline();
  await launch();
  await signIn();
  await scan('ADA');
  await tap('Give 1 stamp');

  await settle(1900);
  expect(screen.queryByText(/stamp waiting/)).toBeNull();
  await settle(100);
  expect(screen.getByText('Offline · 1 stamp waiting')).toBeOnTheScreen();
});

test('a camera that fails to start can be tried again', async () => {
  await launch();
  await signIn();
  fireEvent(camera(), 'failure');
  expect(screen.getByText('The camera did not start')).toBeOnTheScreen();

  await tap('Retry');
  expect(camera().props.active).toBe(true);
});

test('returning to the foreground sends what waits, and ends a session that went idle in the background', async () => {
  await shop.giveOffline(stamp('ADA'));
  await launch();
  await signIn();

  shop.mend();
  jest.setSystemTime(Date.now() + 11 * MINUTE);
  act(() => AppState.addEventListener.mock.lastCall[1]('active'));
  await settle();
  expect(screen.getByText('Who is at the counter?')).toBeOnTheScreen();
  expect(shop.ada.stampCount).toBe(5);
});

test('a screen that crashes can be started again, and stamps are sent meanwhile', async () => {
  const log = jest.spyOn(console, 'error').mockImplementation(() => {});
  const {scanner} = platform;
  platform.scanner = {};
  await shop.giveOffline(stamp('ADA'));
  await launch();
  await signIn();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  shop.mend();
  await settle(MINUTE);
  expect(shop.ada.stampCount).toBe(5);
  platform.scanner = scanner;
  await tap('Start again');
  expect(camera().props.active).toBe(true);
  log.mockRestore();
});

test('Messages says up front when the server has no pass notifier', async () => {
  shop.sam.role = 'manager';
  await launch();
  await signIn();
  await tap(/Messages/);

  expect(screen.getByText('Messages are not set up')).toBeOnTheScreen();
  expect(screen.queryByText('New message')).toBeNull();
});

test('the hardware back button asks for confirmation when the correction reason is unsaved', async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  await launch();
  await signIn();
  await scan('ADA');
  await tap('Take back');
  fireEvent.changeText(
    screen.getByLabelText('Reason, logged with your name'),
    'double tap',
  );
  const [, handleBackPress] = addBackListener.mock.lastCall;

  await act(async () => handleBackPress());

  expect(screen.getByText('Discard this correction?')).toBeOnTheScreen();
});
