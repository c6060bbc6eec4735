import {expect, test} from './support/app/fixtures';

test('Today counts stamps net of corrections, by branch and for no branch', async ({
  till,
  business,
}) => {
  const [first, second] = await business.addCards([{}, {}]);
  await till.scan(first);
  await till.give(3);
  await till.typeSerial(first);
  await till.takeBack(1, 'one too many');

  await till.switchTo(business.owner);
  await till.openTab('Settings');
  await till.chooseBranch('Station', business.owner);
  await till.openTab('Scan');
  await till.scan(second);
  await till.give(4);
  await expect.poll(() => business.events()).toHaveLength(3);

  await till.openTab('Today');
  await expect(till.figure('Stamps', 6)).toBeVisible();
  await expect(till.figure('New cards', 2)).toBeVisible();
  await expect(till.heading('By branch').locator('..')).toContainText(
    /High Street0 stamps.*Station4 stamps.*No branch2 stamps/,
  );
});

test('Today says it needs a connection when nothing is cached, and recovers by itself', async ({
  till,
}) => {
  await till.setOffline(true);
  await till.openTab('Today');
  await expect(till.heading('No connection')).toBeVisible();

  await till.setOffline(false);
  await expect(till.figure('Stamps', 0)).toBeVisible();
});

test('Today takes in a stamp that arrives while it is open', async ({
  till,
  business,
}) => {
  const held = [];
  await till.page.route('**/api/events', route => void held.push(route));
  await till.scan(await business.addCard());
  await till.give();
  await till.openTab('Today');
  await expect(till.figure('Stamps', 0)).toBeVisible();

  await held[0].continue();
  await expect(till.figure('Stamps', 1)).toBeVisible();
});

test.describe('in Santiago, on the night that has no midnight', () => {
  test.use({businessTimezone: 'America/Santiago'});

  test("offline, Today shows its cached figures with their time in the business's zone, and their date once the day has changed", async ({
    app,
    business,
    stack,
  }) => {
    const evening = new Date('2026-09-06T03:40:00Z');
    await stack.setClock(evening);
    await app.page.clock.setSystemTime(evening);
    await business.addCard();
    await app.pair(business);
    await app.signIn(business.staff);
    await app.openTab('Today');
    await expect(app.heading('Saturday 5 September')).toBeVisible();

    await app.setOffline(true);
    await app.tap('Refresh');
    await expect(app.text(/^Offline · Figures from 23:4\d$/)).toBeVisible();

    await app.page.clock.setSystemTime(new Date('2026-09-06T04:00:00Z'));
    await app.page.reload();
    await app.signIn(business.staff);
    await app.openTab('Today');
    await expect(
      app.text(/^Offline · Figures from 5 Sep, 23:4\d$/),
    ).toBeVisible();
    await expect(app.figure('New cards', 1)).toBeVisible();
  });
});
