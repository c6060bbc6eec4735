// Takes the README's pictures from the running app: `npm run screenshots`.
import {chromium} from '@playwright/test';
import {remote} from '../dev/api/remote';
import type {WorldFunctions} from '../dev/api/world';
import {CAFE} from '../dev/sample/cafe';
import {PhoneApp} from './support/app/PhoneApp';
import {buildSite} from './support/buildSite';
import {chromiumOptions} from './support/chromium';
import {startStack} from './support/stack';

const site = await buildSite();
const stack = await startStack(site.outputDirectory);
const browser = await chromium.launch(chromiumOptions());
try {
  const cafe = await stack.openSampleCafe();
  const {passes} = await remote<WorldFunctions>(stack.url).readWorld();
  const [regular, nearlyFull] = passes;
  const page = await browser.newPage({
    baseURL: stack.url,
    viewport: {width: 390, height: 800},
    deviceScaleFactor: 2,
  });
  const app = new PhoneApp(page);
  const shoot = (name: string) =>
    page.screenshot({path: `docs/screenshots/${name}.png`});

  await app.pair(cafe, CAFE.branches[0]);
  await shoot('team');

  await app.signIn(CAFE.employees[0]);
  await app.scan(regular);
  await app.text('Up to date').waitFor();
  await shoot('card');
  await app.give();

  await page.emulateMedia({colorScheme: 'dark'});
  await app.openTab('Today');
  await app.heading('By branch').waitFor();
  await shoot('today');

  await page.emulateMedia({colorScheme: 'light'});
  await app.openTab('Scan');
  await app.scan(nearlyFull);
  await app.text('Up to date').waitFor();
  await app.setOffline(true);
  await app.give();
  await app.banner.waitFor();
  await shoot('offline');
} finally {
  await browser.close();
  await stack.stop();
  await site.remove();
}
