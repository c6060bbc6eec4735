import type {Locator} from '@playwright/test';
import {expect, test} from './support/app/fixtures';
import {inspectLayout, inspectScreen} from './support/app/inspectScreen';
import {pauseClock} from './support/pauseClock';
import {openPhone, setSwitch} from './support/phone';

const LONG_CUSTOMER = 'Hubertblainewolfeschlegelsteinhausenberg';
const LONG_STAFF = 'Maria Antonietta Featherstonehaugh-Smith';

async function inspect(name: string, landmark: Locator) {
  await expect(landmark).toBeVisible();
  await inspectScreen(landmark.page(), name);
}

async function addExtremes(business) {
  const [person, program] = await Promise.all([
    business.addPerson({displayName: LONG_STAFF, role: 'owner', pin: '4321'}),
    business.addProgram({
      name: 'Single-origin connoisseur club',
      stampsRequired: 50,
      rewardTitle: 'A bag of our seasonal single-origin beans',
    }),
    business.addBranch('Llanfairpwllgwyngyll Railway Station Kiosk'),
  ]);
  const card = await business.addCard({
    name: LONG_CUSTOMER,
    program,
    stamps: 37,
    rewards: 1,
  });
  return {person, card};
}

for (const viewport of [
  {width: 320, height: 568},
  {width: 390, height: 844},
]) {
  for (const colorScheme of ['light', 'dark'] as const) {
    test.describe(`${viewport.width} ${colorScheme}`, () => {
      test.use({viewport, colorScheme});

      test('set-up and sign-in fit and are accessible', async ({
        app,
        business,
      }) => {
        const {person} = await addExtremes(business);
        await openPhone(app.page);
        await inspect('01-setup', app.deviceSetup);
        await app.submitSetup({...business.login, password: 'wrong'});
        await inspect('02-setup-refused', app.alert);
        await app.tap('Forgot your password?');
        await inspect('03-reset', app.button('Send a code'));
        await app.tap('Send a code');
        await inspect('04-new-password', app.field('Code'));
        await app.goBack();

        await app.submitSetup(business.login);
        await inspect('05-paired', app.text('This phone is paired'));
        await app.tap(/^Branch/);
        const branch = app.page.getByRole('radio', {name: 'Llanfair'});
        await inspect('06-branches', branch);
        await branch.click();
        await app.tap('Start stamping');
        await app.pick(person);
        await app.enterPin('000000');
        await inspect('07-pin', app.text('Wrong PIN'));
        await app.enterPin('0'.repeat(14));
        await inspect('08-locked', app.heading(/^Locked/));
        await app.goBack();
        await inspect('09-picker', app.staffPicker);

        await business.revokePhones();
        await app.page.reload();
        await inspect('10-revoked', app.deviceSetup);
      });

      test('the counter fits and is accessible', async ({app, business}) => {
        const {person, card} = await addExtremes(business);
        await app.pair(business);
        await app.signIn(person);
        await inspect('11-scanner', app.scanner);
        await app.scan(await business.addCard({stamps: 7}));
        await inspect('12-card', app.ring);
        await app.goBack();
        await app.scan(card);
        await inspect('13-long-card', app.ring);
        await app.tap('Mark reward given');
        await inspect('14-reward', app.button('Given'));
        await app.goBack();
        await app.tap('Take back');
        await app.tap('Confirm');
        await inspect('15-correction', app.text('at least 3'));
        await app.reasonField.fill('double tap');
        await app.goBack();
        await inspect('15-correction-discard', app.page.getByRole('dialog'));
        await app.tap('Discard');

        await app.setOffline(true);
        await app.give(2);
        // Axe reports false contrast failures on a toast that animates or closes during the scan.
        await expect(app.banner).toBeVisible();
        await expect(app.alert).toBeHidden();
        await inspect('16-stamped', app.banner);
        await app.typeSerial({serial: ' '});
        await inspect('17-manual-entry', app.text('Enter the serial first'));
        await app.goBack();
        await app.scan({serial: `https://pass.example/${'x'.repeat(60)}`});
        await inspect('18-unknown-card', app.heading('Unknown card'));
        await app.give();
        await app.banner.click();
        await inspect('19-waiting', app.figure('Waiting', 2));
        await app.setOffline(false);
        await inspect('20-needs-attention', app.figure('Needs attention', 1));
        await app.tap('Dismiss');
        await inspect('21-dismiss', app.page.getByRole('dialog'));
        await app.tap('Cancel');
        await app.goBack();
        await setSwitch(app.page, 'webcam', true);
        await inspect('22-no-camera', app.heading(/camera/i));
      });

      test('the stamp toast fits', async ({app, business}) => {
        const {person, card} = await addExtremes(business);
        await app.pair(business);
        await app.signIn(person);
        await app.scan(card);
        await expect(app.text('Up to date')).toBeVisible();
        await pauseClock(app.page);

        await app.give(2);
        await expect(app.alert).toBeAttached();
        // After the entry animation, and before the toast's 3 s timeout.
        await app.page.clock.runFor(1500);

        await expect(app.alert).toBeInViewport({ratio: 1});
        await inspectLayout(app.page, '16-toast');
      });

      test('the other tabs fit and are accessible', async ({app, business}) => {
        const {person, card} = await addExtremes(business);
        await business.addCards([
          {name: 'نور', stamps: 3},
          {name: 'Tom', hasPass: false},
        ]);
        await app.pair(business);
        await app.signIn(person);
        await app.setOffline(true);
        await app.openTab('Today');
        await inspect('23-today-offline', app.heading('No connection'));
        await app.setOffline(false);
        await inspect('24-today', app.heading('By branch'));

        await app.openTab('Messages');
        await inspect('25-no-messages', app.heading('No messages yet'));
        await business.sendMessage([card], 'We open at seven from Monday.');
        await app.tap('New message');
        await app.customer('Select all').click();
        await inspect('26-audience', app.button('Write to 3 customers'));
        await app.compose(
          'Cardamom buns are out of the oven 🥐 Come by before noon and get a second stamp with any drink.',
        );
        await inspect('27-compose', app.field('Message'));
        await app.tap('Send to 3 customers');
        await inspect('28-result', app.text('1 skipped'));
        await app.tap('Done');
        await inspect('29-history', app.text('We open at seven'));

        await app.openTab('Settings');
        await inspect('30-settings', app.heading('This phone'));
        await app.tap('Unpair device');
        await inspect('31-owner-pin', app.text('Enter your PIN'));
        await app.enterPin(person.pin);
        await inspect('32-unpair', app.button('Unpair'));
      });
    });
  }
}
