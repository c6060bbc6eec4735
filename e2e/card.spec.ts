import {expect, test} from './support/app/fixtures';

test('a stamp records who gave it and where, and a double tap gives one', async ({
  app,
  business,
}) => {
  const card = await business.addCard({stamps: 4});
  await app.pair(business, 'Station');
  await app.signIn(business.staff);
  await app.scan(card);
  await app.button('Give 1 stamp').evaluate((give: HTMLElement) => {
    give.click();
    give.click();
  });

  await expect(app.alert).toContainText('Maya · 5/10');
  await app.typeSerial(card);
  await expect(app.ring).toContainText('5/10');
  await expect(app.text('pending')).toHaveCount(0);
  expect(await business.events()).toMatchObject([
    {delta: 1, staffName: 'Sam', branchId: business.branches[1].id},
  ]);
});

test('the stepper stops at the stamps remaining', async ({till, business}) => {
  await till.scan(await business.addCard({stamps: 7}));
  await expect(till.button('One fewer')).toBeDisabled();
  await till.stepTo(3);
  await expect(till.button('One more')).toBeDisabled();
  await expect(till.button('Give 3 stamps')).toBeEnabled();
});

test('taking back a stamp leaves 3/10 and logs who did it and why', async ({
  till,
  business,
}) => {
  const card = await business.addCard({stamps: 4});
  await till.scan(card);
  await till.takeBack(1, 'double tap');

  await expect
    .poll(() => business.readCard(card))
    .toMatchObject({stampCount: 3});
  await till.typeSerial(card);
  await expect(till.ring).toContainText('3/10');
  await expect(till.text('1 stamp taken back').locator('..')).toHaveText(
    /Sam · \d\d:\d\d“double tap”/,
  );
});

test('a card at 2/10 cannot have 3 taken back', async ({till, business}) => {
  await till.scan(await business.addCard({stamps: 2}));
  await till.tap('Take back');
  await till.stepTo(2);

  await expect(till.text('Takes 2 stamps back from 2/10')).toBeVisible();
  await expect(till.button('One more')).toBeDisabled();
});

test('a correction needs a reason, and takes five stamps at most', async ({
  till,
  business,
}) => {
  await till.scan(await business.addCard({stamps: 9}));
  await till.tap('Take back');
  await till.stepTo(5);
  await expect(till.button('One more')).toBeDisabled();

  await till.reasonField.fill('  no  ');
  await till.tap('Confirm');
  await expect(till.text('Use at least 3 characters.')).toBeVisible();
  expect(await business.events()).toEqual([]);
});

test.describe('back navigation with an unsaved correction reason', () => {
  test.beforeEach(async ({till, business}) => {
    await till.scan(await business.addCard({stamps: 4}));
    await till.tap('Take back');
    await till.reasonField.fill('double tap');
    await till.goBack();
  });

  test('keeps the reason when cancelled', async ({till}) => {
    await till.tap('Cancel');

    await expect(till.reasonField).toHaveValue('double tap');
  });

  test('returns to the unchanged card when confirmed', async ({till}) => {
    await till.tap('Discard');

    await expect(till.ring).toContainText('4/10');
  });

  test('does not block the idle timeout', async ({till}) => {
    await till.page.clock.fastForward('10:01');

    await expect(till.staffPicker).toBeVisible();
  });
});

test('an earned reward cannot be taken back', async ({till, business}) => {
  await till.scan(await business.addCard({rewards: 1}));
  await expect(till.button('Take back')).toBeDisabled();
  await expect(
    till.text('An earned reward cannot be taken back'),
  ).toBeVisible();
});

test('Given uses up the pending reward and adds one to Today', async ({
  till,
  business,
}) => {
  const card = await business.addCard({rewards: 1});
  await till.openTab('Today');
  await expect(till.figure('Rewards given', 0)).toBeVisible();

  await till.openTab('Scan');
  await till.scan(card);
  await till.tap('Mark reward given');
  await expect(till.heading('Free coffee')).toBeVisible();
  await till.tap('Given');
  await expect(till.scanner).toBeVisible();

  await expect
    .poll(() => business.readCard(card))
    .toMatchObject({pendingRewards: 0, rewardsRedeemed: 1});
  await till.openTab('Today');
  await expect(till.figure('Rewards given', 1)).toBeVisible();
});

test('a reward earned offline shows on the Scanner, and can be given once its stamp is sent', async ({
  till,
  business,
}) => {
  const card = await business.addCard({stamps: 9});
  await till.scan(card);
  await expect(till.ring).toContainText('9/10');
  await till.setOffline(true);
  await till.give();

  await till.tap(/^Reward for Maya/);
  await expect(till.button('Given')).toBeDisabled();
  await expect(
    till.text('once the stamp that earned it has been sent'),
  ).toBeVisible();

  await till.setOffline(false);
  await till.tap('Given');
  await expect
    .poll(() => business.readCard(card))
    .toMatchObject({rewardsRedeemed: 1});
  await expect(till.button(/^Reward for/)).toHaveCount(0);
});

test('an ended program takes no stamps, but its reward can be given', async ({
  app,
  business,
}) => {
  const card = await business.addCard({stamps: 3, rewards: 1});
  await business.deactivateProgram(business.program);
  await app.pair(business);
  await app.signIn(business.staff);
  await app.scan(card);

  await expect(app.button('Give')).toBeDisabled();
  await app.tap('Mark reward given');
  await app.tap('Given');
  await expect
    .poll(() => business.readCard(card))
    .toMatchObject({rewardsRedeemed: 1});
});

test('a full disk gives no success toast, and Give works again once there is room', async ({
  till,
  business,
}) => {
  const card = await business.addCard();
  await till.scan(card);
  const freeSpace = await till.page.evaluateHandle(() => {
    const {put} = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full.', 'QuotaExceededError');
    };
    return () => void (IDBObjectStore.prototype.put = put);
  });
  await till.tap('Give 1 stamp');
  await expect(till.alert).toContainText('The stamp was not saved');
  expect(await business.events()).toEqual([]);

  await freeSpace.evaluate(free => free());
  await till.give();
  await expect.poll(() => business.events()).toMatchObject([{delta: 1}]);
});
