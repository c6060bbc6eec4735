import type {Card, LoginRequest} from '@countermark/contract';
import type {Page} from '@playwright/test';
import type {Person} from '../../../dev/api/Dashboard';
import {holdUp, openPhone, setSwitch} from '../phone';

type Signer = Pick<Person, 'displayName' | 'pin'>;

/** The app as a person uses it: by the words and roles on screen. */
export class PhoneApp {
  constructor(readonly page: Page) {}

  button(name: string | RegExp) {
    return this.page.getByRole('button', {name, exact: true});
  }

  heading(name: string | RegExp) {
    return this.page.getByRole('heading', {name, exact: true});
  }

  field(label: string) {
    return this.page.getByLabel(label, {exact: true}).filter({visible: true});
  }

  text(words: string | RegExp) {
    return this.page.getByText(words).filter({visible: true});
  }

  figure(label: string, value: number) {
    return this.page.getByRole('group', {
      name: `${label}: ${value}`,
      exact: true,
    });
  }

  get alert() {
    return this.page.getByRole('alert');
  }

  get ring() {
    return this.page.getByRole('img', {name: / stamps$/});
  }

  get banner() {
    return this.text(/stamps? waiting$/);
  }

  get scanner() {
    return this.button('Enter serial');
  }

  get reasonField() {
    return this.field('Reason, logged with your name');
  }

  get staffPicker() {
    return this.heading('Who is at the counter?');
  }

  get deviceSetup() {
    return this.heading('Set up this phone');
  }

  async tap(name: string | RegExp) {
    await this.button(name).click();
  }

  async openTab(name: string) {
    await this.page.getByRole('tab', {name}).click();
  }

  async goBack() {
    await this.page.getByRole('link', {name: /back$/}).click();
  }

  async submitSetup({email, password}: LoginRequest) {
    await this.field("Owner's e-mail").fill(email);
    await this.field('Password').fill(password);
    await this.tap('Pair this phone');
  }

  async chooseBranch(name: string, owner?: Signer) {
    await this.tap(/^Branch/);
    await this.enterPin(owner?.pin ?? '');
    await this.page.getByRole('radio', {name}).click();
  }

  /** From a fresh install to the Staff Picker. */
  async pair({login}: {login: LoginRequest}, branch?: string) {
    await openPhone(this.page);
    await this.submitSetup(login);
    // A clock jump starts no new sync while the initial one is in flight.
    await this.text(/^Last sync/).waitFor();
    if (branch) {
      await this.chooseBranch(branch);
    }
    await this.tap('Start stamping');
    await this.staffPicker.waitFor();
  }

  async enterPin(pin: string) {
    for (const digit of pin) {
      await this.tap(digit);
    }
  }

  async pick({displayName}: Signer) {
    await this.page.getByRole('button', {name: displayName}).click();
  }

  async signIn(person: Signer) {
    await this.pick(person);
    await this.enterPin(person.pin);
    await this.scanner.waitFor();
  }

  async switchTo(person: Signer) {
    await this.tap('Switch staff');
    await this.signIn(person);
  }

  async scan({serial}: Pick<Card, 'serial'>) {
    await holdUp(this.page, serial);
    await this.button(/^Give/).waitFor();
  }

  /** Unlike the camera, this opens the same card again at once. */
  async typeSerial({serial}: Pick<Card, 'serial'>) {
    await this.scanner.click();
    await this.field('Card serial').fill(serial);
    await this.tap('Open card');
  }

  async stepTo(amount: number) {
    for (let value = 1; value < amount; value++) {
      await this.tap('One more');
    }
  }

  async give(amount = 1) {
    await this.stepTo(amount);
    await this.tap(/^Give \d/);
    await this.scanner.waitFor();
  }

  async takeBack(amount: number, reason: string) {
    await this.tap('Take back');
    await this.stepTo(amount);
    await this.reasonField.fill(reason);
    await this.tap('Confirm');
    await this.scanner.waitFor();
  }

  async openAudience() {
    await this.openTab('Messages');
    await this.tap('New message');
  }

  customer(name: string) {
    return this.page.getByRole('checkbox', {name});
  }

  async compose(text: string) {
    await this.tap(/^Write to/);
    await this.field('Message').fill(text);
  }

  setOffline(isOffline: boolean) {
    return setSwitch(this.page, 'offline', isOffline);
  }
}
