import AxeBuilder from '@axe-core/playwright';
import {SLOW_REPLY_SECONDS} from '../dev/browser/shared/controls';
import {CAFE} from '../dev/sample/cafe';
import {CUSTOMERS} from '../dev/sample/customers';
import {DevPage} from './support/DevPage';
import {expect, test as base} from './support/fixtures';
import {pauseClock} from './support/pauseClock';

const test = base.extend<{devPage: DevPage}>({
  devPage: async ({page, stack}, provide) => {
    await stack.openSampleCafe();
    await page.goto('/');
    await provide(new DevPage(page));
  },
});

test.use({
  viewport: {width: 1366, height: 700},
  permissions: ['clipboard-read', 'clipboard-write'],
});

test('a newcomer gets from the page alone to a stamped card and an updated pass', async ({
  devPage,
  page,
}) => {
  await devPage.holdUp('Jonas');
  await expect(page.getByRole('status')).toContainText('Pair and unlock');

  await devPage.pair();
  await devPage.unlock('Priya');
  await devPage.stamp('Jonas');

  await expect(devPage.pass('Jonas')).toContainText('0/10');
  await expect(devPage.pass('Jonas')).toContainText('Free coffee');
});

test('the seeded history leaves every card at its listed count', async ({
  devPage,
}) => {
  await expect(devPage.button(CAFE.name)).toContainText(
    CUSTOMERS.map(
      ({name, program, stamps}) =>
        `${stamps}/${CAFE.programs[program].stampsRequired}${name}`,
    ),
  );
});

test.describe('at the scanner', () => {
  test.beforeEach(async ({devPage}) => {
    await devPage.pair();
    await devPage.unlock('Tomás');
  });

  test('the foreign code is refused', async ({devPage}) => {
    await devPage.button('Try a foreign code').click();

    await expect(
      devPage.app.text('Not a card from this business'),
    ).toBeVisible();
  });

  test('Offline holds a stamp on the phone, through a reload, until it is switched off', async ({
    devPage,
    page,
  }) => {
    await devPage.switch('Offline').check();
    await devPage.stamp('Maya');
    await devPage.app.tap('Switch staff');
    await page.reload();

    await expect(devPage.app.text('Offline · 1 stamp waiting')).toBeVisible();
    await expect(devPage.pass('Maya')).toContainText('6/10');

    await devPage.switch('Offline').uncheck();
    await expect(devPage.pass('Maya')).toContainText('7/10');
  });

  test('losing a reply makes the app send the stamp twice, and it counts once', async ({
    devPage,
    page,
  }) => {
    const replies = [];
    page.on('response', async response => {
      if (response.url().endsWith('/api/events')) {
        replies.push(await response.json());
      }
    });

    await devPage.switch('Lose the next reply').check();
    await devPage.stamp('Maya');

    await expect
      .poll(() => replies.map(({card}) => card.stampCount))
      .toEqual([7, 7]);
    await expect(devPage.switch('Lose the next reply')).not.toBeChecked();
    await expect(devPage.pass('Maya')).toContainText('7/10');
  });

  test('signing the phone out returns it to Device Setup at its next request', async ({
    devPage,
  }) => {
    await devPage.button('Sign this phone out').click();
    await expect(devPage.button('Sign this phone out')).toBeDisabled();
    await devPage.holdUp('Maya');

    await expect(devPage.app.deviceSetup).toBeVisible();
  });

  test('a message appears on the pass, where it can be dismissed', async ({
    devPage,
    page,
  }) => {
    const text = '<b>Half price</b> after four 🥐';
    await devPage.app.openAudience();
    await devPage.app.customer('Amélie').click();
    await devPage.app.compose(text);
    await devPage.app.tap('Send to 1 customer');

    await devPage.button('Notified 1').click();
    await expect(devPage.pass('Amélie')).toContainText(text);

    await devPage.button('Dismiss').click();
    await expect(page.getByText('No notifications')).toBeVisible();
  });
});

test('the Slow switch delays a response', async ({devPage, page}) => {
  const loginError = devPage.app.text('Wrong e-mail or password');
  await devPage.switch('Slow').check();
  await devPage.app.field("Owner's e-mail").fill(await devPage.copy('E-mail'));
  await devPage.app.field('Password').fill('not the password');
  await pauseClock(page);
  const [loginResponse] = await Promise.all([
    page.waitForResponse('**/auth/login'),
    devPage.app.tap('Pair this phone'),
  ]);
  await loginResponse.finished();

  await page.clock.runFor(SLOW_REPLY_SECONDS * 1000 - 1);
  await expect(loginError).toBeHidden();

  await page.clock.resume();
  await expect(loginError).toBeVisible();
});

test('without a webcam, switching it off brings the stand-in camera back', async ({
  stack,
  launchWithWebcam,
}) => {
  await stack.openSampleCafe();
  const page = await launchWithWebcam('missing');
  const devPage = new DevPage(page);
  await page.goto('/');
  await devPage.pair();
  await devPage.unlock('Priya');
  await expect(devPage.app.text('No camera found')).toBeVisible();

  await devPage.switch('Use the webcam').uncheck();
  await devPage.stamp('Maya');

  await expect(devPage.pass('Maya')).toContainText('7/10');
});

test('a reset code arrives in the inbox, and the page works on with the new password', async ({
  devPage,
  page,
}) => {
  await devPage.app.field("Owner's e-mail").fill(await devPage.copy('E-mail'));
  await devPage.app.tap('Forgot your password?');
  await devPage.app.tap('Send a code');

  await devPage.button('Inbox 1').click();
  const [code] = (await page.getByRole('article').innerText()).match(
    /\d{4} ?\d{4}/,
  );
  await devPage.app.field('Code').fill(code);
  await devPage.app.field('New password').fill('another long password');
  await devPage.app.tap('Change password');
  await devPage.pair('another long password');

  await expect(devPage.button('Sign this phone out')).toBeEnabled();
});

test('the phone runs in one tab at a time', async ({
  devPage,
  page,
  context,
}) => {
  await expect(devPage.app.deviceSetup).toBeVisible();
  const secondTab = await context.newPage();
  await secondTab.goto('/');
  const {app} = new DevPage(secondTab);
  await expect(app.text('open in another tab')).toBeVisible();

  await page.close();

  await expect(app.deviceSetup).toBeVisible();
});

test('other sites cannot call the routes behind the page', async ({
  request,
}) => {
  const otherSite = {origin: 'http://other.example'};
  const reboundName = {...otherSite, host: 'other.example'};
  for (const headers of [otherSite, reboundName]) {
    const reply = await request.post('/dev/readWorld', {data: [], headers});
    expect(reply.status()).toBe(403);
  }
  expect((await request.get('/dev/readWorld')).status()).toBe(403);
});

test('axe finds nothing on the page, light or dark', async ({
  devPage,
  page,
}) => {
  await devPage.pass('Maya').waitFor();
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({colorScheme});
    const {violations} = await new AxeBuilder({page})
      // The app has its own checks, and holds the main landmark.
      .exclude('iframe')
      .disableRules('landmark-one-main')
      .analyze();
    expect(violations).toEqual([]);
  }
});
