import {test as base, expect, type Page} from '@playwright/test';
import {startStack, type Stack} from './stack';
import {TestBusiness} from './TestBusiness';
import {launchWebcamPage, type Webcam} from './webcam';

interface TestFixtures {
  stack: Stack;
  businessTimezone: string;
  business: TestBusiness;
  launchWithWebcam(webcam: Webcam): Promise<Page>;
}

export {expect};

export const test = base.extend<TestFixtures, {workerStack: Stack}>({
  workerStack: [
    async ({}, provide) => {
      const stack = await startStack(process.env.E2E_SITE_DIRECTORY!);
      await provide(stack);
      await stack.stop();
    },
    {scope: 'worker', timeout: 120_000},
  ],

  stack: async ({workerStack}, provide) => {
    await provide(workerStack);
    await workerStack.inside.resetClock();
  },

  baseURL: ({stack}, provide) => provide(stack.url),

  businessTimezone: ['Europe/London', {option: true}],

  business: async ({stack, businessTimezone}, provide) =>
    provide(await TestBusiness.open(stack, businessTimezone)),

  page: async ({page}, provide) => {
    const uncaught: Error[] = [];
    page.on('pageerror', error => uncaught.push(error));
    await provide(page);
    expect(uncaught, 'uncaught errors in the page').toEqual([]);
  },

  launchWithWebcam: async ({stack}, provide, testInfo) => {
    const pages: Page[] = [];
    await provide(async webcam => {
      const videoFile = testInfo.outputPath(`webcam-${pages.length}.y4m`);
      const page = await launchWebcamPage(stack.url, webcam, videoFile);
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map(page => page.context().browser()!.close()));
  },
});
