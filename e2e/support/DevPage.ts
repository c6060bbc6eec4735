import type {FrameLocator, Page} from '@playwright/test';

/** The dev page, used with nothing but what it shows. */
export class DevPage {
  readonly app: FrameLocator;

  constructor(private readonly page: Page) {
    this.app = page.getByTitle('The app').contentFrame();
  }

  button(name: string | RegExp) {
    return this.page.getByRole('button', {name});
  }

  switch(name: string) {
    return this.page.getByRole('switch', {name});
  }

  /** The first with that name, with its notifications. */
  pass(customer: string) {
    const pass = this.page.getByTitle('Hold up').filter({hasText: customer});
    return this.page.getByRole('listitem').filter({has: pass}).first();
  }

  async holdUp(customer: string) {
    await this.pass(customer).getByTitle('Hold up').click();
  }

  async copy(label: string) {
    await this.button(new RegExp(`${label}.* Copy$`)).click();
    return this.page.evaluate(() => navigator.clipboard.readText());
  }

  async tap(name: string | RegExp) {
    await this.app.getByRole('button', {name}).click();
  }

  async type(label: string, text: string) {
    await this.app.getByRole('textbox', {name: label, exact: true}).fill(text);
  }

  async pair(password?: string) {
    await this.type("Owner's e-mail", await this.copy('E-mail'));
    await this.type('Password', password ?? (await this.copy('Password')));
    await this.tap('Pair this phone');
    await this.tap('Start stamping');
  }

  async unlock(firstName: string) {
    const pin = await this.copy(firstName);
    await this.tap(firstName);
    for (const digit of pin) {
      await this.tap(new RegExp(`^${digit}$`));
    }
    await this.app.getByRole('button', {name: 'Enter serial'}).waitFor();
  }

  async stamp(customer: string) {
    await this.holdUp(customer);
    await this.tap('Give 1 stamp');
  }
}
