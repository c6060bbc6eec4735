import type {Page} from '@playwright/test';
import {PhoneApp} from './app/PhoneApp';

/** The dev page, used with nothing but what it shows. */
export class DevPage {
  readonly app: PhoneApp;

  constructor(private readonly page: Page) {
    // A frame finds elements as a page does, which is all that these tests ask of it.
    const frame = page.getByTitle('The app').contentFrame();
    this.app = new PhoneApp(frame as unknown as Page);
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

  async pair(password?: string) {
    await this.app.submitSetup({
      email: await this.copy('E-mail'),
      password: password ?? (await this.copy('Password')),
    });
    await this.app.tap('Start stamping');
  }

  async unlock(displayName: string) {
    await this.app.signIn({displayName, pin: await this.copy(displayName)});
  }

  async stamp(customer: string) {
    await this.holdUp(customer);
    await this.app.give();
  }
}
