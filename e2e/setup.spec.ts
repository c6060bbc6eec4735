import {expect, test} from './support/app/fixtures';
import {openPhone} from './support/phone';

test('pairing and picking a branch lists the team and shows the branch in Settings', async ({
  app,
  business,
}) => {
  await app.pair(business, 'High Street');

  await expect(app.page.getByRole('button')).toHaveText([
    /Marco/,
    /Olive/,
    /Sam/,
  ]);
  await app.signIn(business.owner);
  await app.openTab('Settings');
  await expect(app.button(/^Branch/)).toContainText('High Street');
  await expect(app.text(/^Last sync \d\d:\d\d$/)).toBeVisible();
  expect(await business.phones()).toMatchObject([
    {name: 'Counter phone', branchId: business.branches[0].id},
  ]);
});

test('a wrong password is named, and the right one then pairs, however the e-mail is typed', async ({
  app,
  business,
}) => {
  await openPhone(app.page);
  await app.submitSetup({...business.login, password: 'not the password'});
  await expect(app.alert).toContainText(/password/i);

  await app.submitSetup({
    ...business.login,
    email: ` ${business.login.email.toUpperCase()} `,
  });
  await expect(app.text('This phone is paired')).toBeVisible();
});

test('a wrong server address is named, and nothing typed is lost', async ({
  app,
  business,
  stack,
}) => {
  await openPhone(app.page);
  const address = app.field('Server address');
  const rightAddress = await address.inputValue();

  await address.fill('not an address');
  await app.submitSetup(business.login);
  await expect(app.text('Enter an address like')).toBeVisible();

  await address.fill(`${stack.url}/elsewhere`);
  await app.tap('Pair this phone');
  await expect(app.alert).toContainText('No Countermark server answered');

  await address.fill(` ${rightAddress}/ `);
  await app.tap('Pair this phone');
  await expect(app.text('This phone is paired')).toBeVisible();
});

test('a forgotten password is reset with the mailed code', async ({
  app,
  business,
}) => {
  await openPhone(app.page);
  await app.field("Owner's e-mail").fill(business.login.email);
  await app.tap('Forgot your password?');
  await app.tap('Send a code');
  await expect.poll(() => business.mail()).toHaveLength(1);
  const [mail] = await business.mail();
  const [code] = mail.text.match(/\d{4} ?\d{4}/);

  await app.field('New password').fill('a brand new password');
  await app.field('Code').fill(code.startsWith('0') ? '11111111' : '00000000');
  await app.tap('Change password');
  await expect(app.alert).toContainText('Password not changed');

  await app.field('Code').fill(code);
  await app.tap('Change password');
  await app.field('Password').fill('a brand new password');
  await app.tap('Pair this phone');
  await expect(app.text('This phone is paired')).toBeVisible();
});
