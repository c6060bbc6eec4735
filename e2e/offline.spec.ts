import {expect, test} from './support/app/fixtures';
import {pauseClock} from './support/pauseClock';

const stampCounts = async (business, cards) =>
  (await Promise.all(cards.map(card => business.readCard(card)))).map(
    card => card.stampCount,
  );

test('stamps given in airplane mode are sent on reconnecting, each exactly once', async ({
  till,
  business,
  context,
}) => {
  const cards = await business.addCards([
    {stamps: 0},
    {stamps: 3},
    {stamps: 6},
  ]);
  await context.setOffline(true);
  for (const card of cards) {
    await till.scan(card);
    await till.give(2);
    await expect(till.alert).toContainText('Card not checked yet');
  }
  await till.tap('Switch staff');
  await expect(till.banner).toHaveText('Offline · 3 stamps waiting');

  await context.setOffline(false);
  await expect(till.banner).toHaveCount(0);
  expect(await stampCounts(business, cards)).toEqual([2, 5, 8]);
});

test('waiting stamps survive restarts, and a phone started offline unlocks and stamps', async ({
  till,
  business,
}) => {
  const cards = await business.addCards([
    {stamps: 0},
    {stamps: 3},
    {stamps: 6},
  ]);
  await till.setOffline(true);
  for (const card of cards) {
    await till.page.reload();
    await till.signIn(business.staff);
    await till.scan(card);
    await till.give(2);
  }
  await till.page.reload();
  await expect(till.banner).toHaveText('Offline · 3 stamps waiting');

  await till.setOffline(false);
  await expect(till.banner).toHaveCount(0);
  expect(await stampCounts(business, cards)).toEqual([2, 5, 8]);
});

test('a stamp whose reply was lost counts once, and shows as applied after the retry', async ({
  till,
  business,
}) => {
  const card = await business.addCard({stamps: 4});
  let losesReplies = true;
  await till.page.route('**/api/events', async route => {
    const response = await route.fetch();
    await (losesReplies ? route.abort() : route.fulfill({response}));
  });
  await till.scan(card);
  await expect(till.ring).toContainText('4/10');
  await till.give();
  await expect
    .poll(() => business.readCard(card))
    .toMatchObject({stampCount: 5});

  const refreshed = till.page.waitForResponse('**/api/cards/*');
  await till.typeSerial(card);
  await refreshed;
  await expect(till.text('+1 pending')).toBeVisible();
  await expect(till.ring).toContainText('5/10');

  losesReplies = false;
  await till.page.clock.fastForward('01:00');
  await expect(till.text('pending')).toHaveCount(0);
  await expect(till.text('+1 stamp')).toHaveCount(1);
  await expect(till.ring).toContainText('5/10');
  expect(await business.readCard(card)).toMatchObject({stampCount: 5});
  expect(await business.events()).toMatchObject([{state: 'applied'}]);
});

test('the banner shows while a request is in flight and has not timed out', async ({
  till,
  business,
}) => {
  await till.scan(await business.addCard());
  await till.page.route('**/api/events', () => {});

  await till.give();
  await till.tap('Switch staff');

  await expect(till.banner).toHaveText('Offline · 1 stamp waiting');
});

test('a cached card is scanned and stamped while every request hangs', async ({
  till,
  business,
}) => {
  const card = await business.addCard({stamps: 2});
  // Manual entry starts no repeat window, which could not expire on a paused clock.
  await till.typeSerial(card);
  await expect(till.text('Up to date')).toBeVisible();
  await till.goBack();
  await expect(till.scanner).toBeVisible();

  await till.page.route('**/api/**', () => {});
  // With the clock paused, no later step can depend on a request timeout.
  await pauseClock(till.page);
  await till.scan(card);
  await expect(till.text(/^Last checked/)).toBeVisible();
  await till.give();
  await expect(till.alert).toContainText('Maya · 3/10');
});

test('a Wi-Fi login page rejects nothing and wipes nothing', async ({
  till,
  business,
}) => {
  const card = await business.addCard();
  await till.page.route('**/api/**', route =>
    route.fulfill({
      status: 403,
      contentType: 'text/html',
      body: '<h1>Log in to the Wi-Fi</h1>',
    }),
  );
  await till.scan(card);
  await till.give();
  await till.page.clock.fastForward('01:00');
  await till.banner.click();
  await till.tap('Sync now');
  await expect(till.alert).toContainText('login page');
  await expect(till.figure('Waiting', 1)).toBeVisible();

  await till.page.unrouteAll();
  await till.tap('Sync now');
  await expect(till.heading('Everything is sent')).toBeVisible();
  expect(await business.readCard(card)).toMatchObject({stampCount: 1});
});

test('a serial mistyped offline needs attention, can be put right, and only a manager dismisses it', async ({
  till,
  business,
}) => {
  const card = await business.addCard({serial: 'AB12CD'});
  await till.setOffline(true);
  await till.typeSerial({serial: 'AB12CX'});
  await till.give();
  await till.setOffline(false);

  await till.tap('1 needs attention');
  await expect(till.text('AB12CX · +1 stamp').locator('..')).toContainText(
    /Sam · \d\d:\d\dNot a card from this business/,
  );
  await expect(till.button('Dismiss')).toHaveCount(0);
  await till.tap('Open card');
  await expect(till.field('Card serial')).toHaveValue('AB12CX');
  await till.field('Card serial').fill('AB12CD');
  await till.tap('Open card');
  await till.give();
  await expect
    .poll(() => business.readCard(card))
    .toMatchObject({stampCount: 1});

  await till.switchTo(business.manager);
  await till.tap('1 needs attention');
  await till.tap('Dismiss');
  await till.page
    .getByRole('dialog')
    .getByRole('button', {name: 'Dismiss'})
    .click();
  await expect(till.figure('Needs attention', 0)).toBeVisible();
});

test('a stamp that the server fails on can be discarded only by an owner', async ({
  till,
  business,
}) => {
  await till.page.route('**/api/events', route =>
    route.fulfill({status: 500, json: {code: 'internal', message: 'A bug.'}}),
  );
  await till.scan(await business.addCard());
  await till.give();

  await till.switchTo(business.manager);
  await till.tap('1 needs attention');
  await expect(till.text('Maya · +1 stamp')).toBeVisible();
  await expect(till.button(/^Dis/)).toHaveCount(0);

  await till.goBack();
  await till.switchTo(business.owner);
  await till.tap('1 needs attention');
  await till.tap('Discard');
  await till.page
    .getByRole('dialog')
    .getByRole('button', {name: 'Discard'})
    .click();
  await expect(till.figure('Needs attention', 0)).toBeVisible();
});
