import {expect, test} from './support/app/fixtures';
import {PhoneApp} from './support/app/PhoneApp';
import {pauseClock} from './support/pauseClock';
import {holdUp} from './support/phone';

const FOREIGN = 'Not a card from this business';

test('a QR code held to the camera takes a 9/10 card to 0/10 with a reward, and its pass updates', async ({
  business,
  launchWithWebcam,
}) => {
  const card = await business.addCard({stamps: 9});
  const app = new PhoneApp(await launchWithWebcam({shows: card.serial}));
  await app.pair(business);
  await app.pick(business.staff);
  await app.enterPin(business.staff.pin);

  await expect(app.heading('Maya')).toBeVisible();
  await expect(app.ring).toContainText('9/10');
  await app.give();
  await expect(app.alert).toContainText('Maya · 0/10');

  // The card is still in view, so it opens again once the repeat window has passed.
  await expect(app.ring).toContainText('0/10');
  await expect(app.text('1 reward waiting · Free coffee')).toBeVisible();
  expect(await business.readCard(card)).toMatchObject({
    stampCount: 0,
    pendingRewards: 1,
  });
  await expect
    .poll(async () => (await business.passCalls(card)).at(-1))
    .toMatchObject({
      kind: 'updatePass',
      text: expect.stringMatching(/^0\/10.*Free coffee/),
    });
});

test('a denied camera is explained, and a card can still be stamped by its serial', async ({
  business,
  launchWithWebcam,
}) => {
  const card = await business.addCard();
  const app = new PhoneApp(await launchWithWebcam('denied'));
  await app.pair(business);
  await app.signIn(business.staff);

  await expect(app.heading('Camera access is off')).toBeVisible();
  await expect(app.button('Open settings')).toBeVisible();
  await app.typeSerial(card);
  await app.give();
  await expect
    .poll(() => business.readCard(card))
    .toMatchObject({stampCount: 1});
});

test('one code reported 60 times opens one screen', async ({
  till,
  business,
}) => {
  const card = await business.addCard();
  await holdUp(till.page, card.serial, {times: 60});

  await expect(till.page.getByText('Customer card')).toHaveCount(1);
  await till.goBack();
  await expect(till.scanner).toBeVisible();
});

test('a card still in view after Give does not open again for 3 s', async ({
  till,
  business,
}) => {
  const card = await business.addCard();
  const {clock} = till.page;
  await till.scan(card);
  await pauseClock(till.page);
  await till.give();

  await clock.runFor(2900);
  await holdUp(till.page, card.serial, {times: 5});
  await clock.runFor(50);
  await expect(till.scanner).toBeVisible();

  await clock.runFor(100);
  await till.scan(card);
  await expect(till.ring).toContainText('1/10');
});

test('scanning and going back 50 times still scans, and the stack has not grown', async ({
  till,
  business,
}) => {
  const cards = await business.addCards(Array.from({length: 51}, () => ({})));
  const countElements = () => till.page.locator('*').count();
  await till.scan(cards.pop());
  await till.goBack();
  const elementsAfterOne = await countElements();

  for (const card of cards) {
    await till.scan(card);
    await till.goBack();
  }
  await expect.poll(countElements).toBeLessThanOrEqual(elementsAfterOne);
});

test('a padded code finds the serial with its leading zeros', async ({
  till,
  business,
}) => {
  await business.addCards([
    {name: 'Zero', serial: '00417'},
    {name: 'Other', serial: '417'},
  ]);
  await till.scan({serial: ' 00417\r\n'});
  await expect(till.heading('Zero')).toBeVisible();
});

test('a serial typed in lower case is found, offline too', async ({
  till,
  business,
}) => {
  await business.addCard({serial: 'AB12CD'});
  await till.typeSerial({serial: 'ab12cd'});
  await expect(till.heading('Maya')).toBeVisible();

  await till.goBack();
  await till.setOffline(true);
  await till.typeSerial({serial: ' aB12cd '});
  await expect(till.heading('Maya')).toBeVisible();
});

test('a serial that is a URL opens and takes a stamp', async ({
  till,
  business,
}) => {
  const card = await business.addCard({
    serial: 'https://pass.example/c/7?x=50%25&y=é#z',
  });
  await till.scan(card);
  await expect(till.heading('Maya')).toBeVisible();
  await till.give();
  await expect
    .poll(() => business.readCard(card))
    .toMatchObject({stampCount: 1});
});

test('a Wi-Fi code, a menu and 3,000 characters are not cards from this business', async ({
  till,
}) => {
  async function expectRefusal(payload: string) {
    await holdUp(till.page, payload);
    await expect(till.alert).toContainText(FOREIGN);
    await expect(till.scanner).toBeVisible();
    await till.page.clock.fastForward(4000);
    await expect(till.alert).toHaveCount(0);
  }
  await expectRefusal('WIFI:S:Corner;T:WPA;P:espresso;;');
  await expectRefusal('https://corner.example/menu');
  await expectRefusal('x'.repeat(3000));
  await till.setOffline(true);
  await expectRefusal('x'.repeat(3000));
});

test('a foreign code opened on a slow connection closes when the answer comes', async ({
  till,
}) => {
  const held = [];
  await till.page.route('**/api/cards/*', route => void held.push(route));
  await till.scan({serial: 'NOT-OURS'});
  await expect(till.heading('Unknown card')).toBeVisible();

  await held[0].continue();
  await expect(till.alert).toContainText(FOREIGN);
  await expect(till.scanner).toBeVisible();
});

test('a mistyped serial is refused beside the field, and stays there to be fixed', async ({
  till,
}) => {
  await till.typeSerial({serial: 'AB12XX'});
  await expect(till.text(FOREIGN)).toBeVisible();
  await expect(till.field('Card serial')).toHaveValue('AB12XX');
});
