import {expect, test} from './support/app/fixtures';

test('five wrong PINs lock that name for five minutes, also across a restart', async ({
  app,
  business,
}) => {
  await app.pair(business);
  await app.pick(business.staff);
  for (const left of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await app.enterPin('9999');
    await expect(app.text(`Wrong PIN. ${left} left.`)).toBeVisible();
  }
  await app.enterPin('9999');
  await expect(app.heading(/^Locked for (5:00|4:\d\d)$/)).toBeVisible();
  await expect(app.button('1')).toHaveCount(0);

  await app.page.reload();
  await expect(app.button(/^Sam/)).toContainText('Locked');
  await app.signIn(business.manager);
  await app.tap('Switch staff');

  await app.page.clock.fastForward('04:00');
  await expect(app.button(/^Sam/)).toContainText(/Locked (1:00|0:\d\d)/);
  await app.page.clock.fastForward('01:00');
  await app.signIn(business.staff);
  await expect(app.scanner).toBeVisible();
});

test('the keypad is shuffled each time it opens', async ({app, business}) => {
  await app.pair(business);
  const layouts = new Set();
  for (let visit = 0; visit < 3; visit++) {
    await app.pick(business.staff);
    await expect(app.button(/^\d$/)).toHaveCount(10);
    layouts.add((await app.button(/^\d$/).allTextContents()).join(''));
    await app.goBack();
  }
  expect(layouts.size).toBeGreaterThan(1);
});

test('a session ends after ten idle minutes, counted from the last touch', async ({
  till,
}) => {
  await till.page.clock.fastForward('09:00');
  await till.openTab('Today');
  await till.page.clock.fastForward('09:00');
  await expect(till.button('Switch staff')).toBeVisible();

  await till.page.clock.fastForward('01:01');
  await expect(till.staffPicker).toBeVisible();
});

test('staff have no Messages entry, and only owners have Settings', async ({
  till,
  business,
}) => {
  const tabs = till.page.getByRole('tab');
  await expect(tabs).toHaveText([/Scan/, /Today/]);
  await till.switchTo(business.manager);
  await expect(tabs).toHaveText([/Scan/, /Today/, /Messages/]);
  await till.switchTo(business.owner);
  await expect(tabs).toHaveText([/Scan/, /Today/, /Messages/, /Settings/]);
});

test('a person taken off the team is signed out and leaves the picker within a minute', async ({
  till,
  business,
}) => {
  await business.deactivate(business.staff);
  await till.page.clock.fastForward('01:00');

  await expect(till.staffPicker).toBeVisible();
  await expect(till.page.getByRole('button')).toHaveText([/Marco/, /Olive/]);
});
