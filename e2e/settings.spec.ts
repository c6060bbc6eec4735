import {expect, test} from './support/app/fixtures';
import type {PhoneApp} from './support/app/PhoneApp';
import {holdUp} from './support/phone';
import {TestBusiness} from './support/TestBusiness';

/** Everything the page has stored, keychain included. */
function storedText({page}: PhoneApp) {
  return page.context().storageState({indexedDB: true}).then(JSON.stringify);
}

async function leaveOneStampUnsent(till: PhoneApp, business: TestBusiness) {
  const card = await business.addCard();
  await till.page.route('**/api/events', route => route.abort());
  await till.scan(card);
  await expect(till.heading('Maya')).toBeVisible();
  await till.give();
  return card;
}

async function startOwnerTask(
  till: PhoneApp,
  {owner}: TestBusiness,
  task: RegExp,
) {
  await till.switchTo(owner);
  await till.openTab('Settings');
  await till.tap(task);
  await till.enterPin(owner.pin);
}

test('a revoked phone returns to Device Setup within 60 s with its data cleared', async ({
  till,
  business,
}) => {
  await leaveOneStampUnsent(till, business);
  const secrets = /Maya|Sam|pbkdf2|deviceSecret/g;
  expect(new Set((await storedText(till)).match(secrets)).size).toBe(4);

  await business.revokePhones();
  await till.page.clock.fastForward('01:00');
  await expect(till.deviceSetup).toBeVisible();
  await expect(till.text('1 waiting stamp went with it')).toBeVisible();
  expect(await storedText(till)).not.toMatch(secrets);

  await till.page.reload();
  await expect(till.text('The owner signed this phone out')).toBeVisible();
});

test('a revoked phone returns to Device Setup on its next action', async ({
  till,
  business,
}) => {
  const card = await business.addCard();
  await business.revokePhones();
  await holdUp(till.page, card.serial);
  await expect(till.deviceSetup).toBeVisible();
});

test("changing the branch needs the owner's PIN and a connection", async ({
  till,
  business,
}) => {
  await till.switchTo(business.owner);
  await till.openTab('Settings');
  await till.tap(/^Branch/);
  await till.enterPin('000000');
  await expect(till.text('Wrong PIN')).toBeVisible();
  await expect(till.page.getByRole('radio')).toHaveCount(0);

  await till.enterPin(business.owner.pin);
  await till.setOffline(true);
  const station = till.page.getByRole('radio', {name: 'Station'});
  await station.click();
  await expect(till.alert).toContainText('Branch not changed');

  await till.setOffline(false);
  await station.click();
  await expect(till.button(/^Branch/)).toContainText('Station');
  expect(await business.phones()).toMatchObject([
    {branchId: business.branches[1].id},
  ]);
});

test('unpairing sends the waiting stamps first', async ({till, business}) => {
  const card = await leaveOneStampUnsent(till, business);
  await startOwnerTask(till, business, /^Unpair device/);
  await till.page.unrouteAll();
  await till.tap('Unpair');

  await expect(till.text('This phone was unpaired')).toBeVisible();
  expect(await business.readCard(card)).toMatchObject({stampCount: 1});
  expect(
    (await business.phones()).filter(({status}) => status === 'active'),
  ).toEqual([]);
});

test('unpairing discards unsent stamps only after the owner confirms their count', async ({
  till,
  business,
}) => {
  await leaveOneStampUnsent(till, business);
  await startOwnerTask(till, business, /^Unpair device/);
  await till.tap('Unpair');
  await expect(till.alert).toContainText('1 stamp will be lost');
  expect(await business.phones()).toMatchObject([{status: 'active'}]);

  await till.tap('Discard 1 stamp and unpair');
  await expect(till.deviceSetup).toBeVisible();
});

test('pairing again with the same business keeps and sends the queue', async ({
  till,
  business,
}) => {
  const card = await leaveOneStampUnsent(till, business);
  await startOwnerTask(till, business, /^Pair again/);
  await till.tap('Continue');
  await till.submitSetup(business.login);
  await expect(till.text('This phone is paired')).toBeVisible();
  await expect(till.button(/^Waiting/)).toContainText('1 stamp');

  await till.page.unrouteAll();
  await till.tap('Sync now');
  await expect
    .poll(() => business.readCard(card))
    .toMatchObject({stampCount: 1});
});

test('pairing with another business asks before discarding the queue', async ({
  till,
  business,
  stack,
}) => {
  const other = await TestBusiness.open(stack, 'Europe/Paris');
  await leaveOneStampUnsent(till, business);
  await startOwnerTask(till, business, /^Pair again/);
  await till.tap('Continue');
  await till.submitSetup(other.login);
  await expect(till.alert).toContainText('1 stamp will be lost');
  expect(await other.phones()).toEqual([]);

  await till.tap('Discard 1 stamp and pair');
  await expect(till.button(/^Waiting/)).toContainText('Nothing');
  expect(await storedText(till)).not.toContain('Maya');
});
