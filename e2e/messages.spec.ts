import {expect, test} from './support/app/fixtures';
import {setSwitch} from './support/phone';

const MINUTE = 60_000;
// 13:00 in London, and past midnight on the phone.
const LUNCHTIME = new Date('2026-07-01T12:00:00Z');

const notifications = async (business, card) =>
  (await business.passCalls(card))
    .filter(({kind}) => kind === 'notify')
    .map(({text}) => text);

test.beforeEach(async ({app, business, stack}) => {
  await stack.setClock(LUNCHTIME);
  await app.page.clock.setSystemTime(LUNCHTIME);
  await app.pair(business);
  await app.signIn(business.manager);
});

test('a message in any script reaches the pass whole, and History shows its counts', async ({
  app,
  business,
}) => {
  const text = '今日は ☕️ 半額! مرحبا 👩‍👩‍👧 <b>&';
  const [reached] = await business.addCards([
    {name: '美咲'},
    {name: 'Noor', hasPass: false},
  ]);
  await app.openAudience();
  await expect(app.customer('Noor')).toContainText('No pass');
  await app.customer('美咲').click();
  await app.customer('Noor').click();
  await app.compose(text);
  await expect(app.page.getByLabel('Lock screen preview')).toContainText(text);
  await app.tap('Send to 2 customers');

  await expect(app.text('1 sent')).toBeVisible();
  await expect(app.text('1 failed')).toBeVisible();
  expect(await notifications(business, reached)).toEqual([text]);
  await app.tap('Done');
  await expect(app.text(/^Marco · 13:0\d$/)).toBeVisible();
  await expect(app.text(text)).toBeVisible();
  await expect(app.figure('Sent', 1)).toBeVisible();
});

test('a customer messaged 5 minutes ago is skipped, and their row shows when they are next eligible', async ({
  app,
  business,
  stack,
}) => {
  const card = await business.addCard();
  await stack.setClock(LUNCHTIME);
  await business.sendMessage([card], 'First');
  await stack.advanceClock(5 * MINUTE);

  await app.openAudience();
  await expect(app.customer('Maya')).toContainText('Next eligible 13:10');
  await app.customer('Maya').click();
  await app.compose('Second');
  await app.tap('Send to 1 customer');
  await expect(app.text('1 skipped')).toBeVisible();
  expect(await notifications(business, card)).toEqual(['First']);
});

test('a fourth message in a day is skipped, even after 30 minutes', async ({
  app,
  business,
  stack,
}) => {
  const card = await business.addCard();
  for (const text of ['One', 'Two', 'Three']) {
    await business.sendMessage([card], text);
    await stack.advanceClock(30 * MINUTE);
  }

  await app.openAudience();
  await expect(app.customer('Maya')).toContainText(
    'Next eligible 2 Jul, 00:00',
  );
  await app.customer('Maya').click();
  await app.compose('Four');
  await app.tap('Send to 1 customer');
  await expect(app.text('1 skipped')).toBeVisible();
  expect(await notifications(business, card)).toEqual(['One', 'Two', 'Three']);
});

test('filters narrow the audience by card, closeness to a reward and stamp count', async ({
  app,
  business,
}) => {
  const lunch = await business.addProgram({
    name: 'Lunch card',
    stampsRequired: 5,
    rewardTitle: 'Free soup',
  });
  await business.addCards([
    {name: 'Ana', stamps: 9},
    {name: 'Ben', stamps: 4},
    {name: 'Cleo', stamps: 4, program: lunch},
  ]);
  const synced = app.page.waitForResponse('**/api/sync');
  await app.page.clock.fastForward('01:00');
  await synced;
  await app.openAudience();
  const rows = app.customer('· #');

  await app.field('Stamps to reward, at most').fill(' 2');
  await expect(rows).toHaveText([/Ana/, /Cleo/]);
  await app.page.getByRole('radio', {name: 'Coffee card'}).click();
  await expect(rows).toHaveText([/Ana9\/10/]);
  await app.field('Stamps to reward, at most').fill('');
  await app.field('Stamps up to').fill('5');
  await expect(rows).toHaveText([/Ben/]);

  await app.field('Stamps from').fill('6');
  await expect(app.text('This is below')).toBeVisible();
  await expect(rows).toHaveCount(0);
});

test('select all means everyone who matches, loaded or not', async ({
  app,
  business,
}) => {
  await business.addCards(Array.from({length: 400}, () => ({})));
  await app.openAudience();
  await app.customer('Select all').click();
  await app.customer('Maya').first().click();
  expect(await app.customer('Maya').count()).toBeLessThan(100);

  await app.compose('Hello all');
  await app.tap('Send to 399 customers');
  await expect(app.text('399 sent')).toBeVisible();
});

test('a send without an answer keeps the text and selection, and trying again messages nobody twice', async ({
  app,
  business,
  stack,
}) => {
  const card = await business.addCard();
  await app.openAudience();
  await app.customer('Maya').click();
  await app.compose('Fresh scones');
  await app.setOffline(true);
  await app.tap('Send to 1 customer');
  await expect(app.alert).toContainText('Sending needs a connection');

  await app.setOffline(false);
  await setSwitch(app.page, 'loseNextReply', true);
  await app.tap('Send to 1 customer');
  await expect
    .poll(() => notifications(business, card))
    .toEqual(['Fresh scones']);
  await expect(app.alert).toContainText('No answer');

  await app.goBack();
  await expect(app.customer('Maya')).toBeChecked();
  await app.tap('Write to 1 customer');
  await expect(app.field('Message')).toHaveValue('Fresh scones');
  // Past the rate limit, so only the message's id can prevent a repeat.
  await stack.advanceClock(11 * MINUTE);
  await app.tap('Send to 1 customer');
  await expect(app.text('1 sent')).toBeVisible();
  expect(await notifications(business, card)).toEqual(['Fresh scones']);
});

test('a message holds 1 to 120 characters, and an emoji is one', async ({
  app,
  business,
}) => {
  await business.addCard();
  await app.openAudience();
  await app.customer('Maya').click();
  await app.compose('   ');
  await app.tap('Send to 1 customer');
  await expect(app.text('This cannot be empty.')).toBeVisible();

  await app.field('Message').fill('🍩'.repeat(121));
  await expect(app.text('Use at most 120 characters.')).toBeVisible();
  await app.field('Message').fill('🍩'.repeat(120));
  await app.tap('Send to 1 customer');
  await expect(app.text('1 sent')).toBeVisible();
});
