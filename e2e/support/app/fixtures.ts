import {test as base} from '../fixtures';
import {PhoneApp} from './PhoneApp';

export {expect} from '../fixtures';

export const test = base.extend<{app: PhoneApp; till: PhoneApp}>({
  /** A fresh install, not yet opened. Its clock runs, and a test can move it. */
  app: async ({page}, provide) => {
    await page.clock.install();
    await provide(new PhoneApp(page));
  },

  /** Paired with no branch, and at the Scanner with a staff member signed in. */
  till: async ({app, business}, provide) => {
    await app.pair(business);
    await app.signIn(business.staff);
    await provide(app);
  },
});
