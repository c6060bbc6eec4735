import type {Page} from '@playwright/test';

export async function pauseClock(page: Page) {
  const now = await page.evaluate(() => Date.now());
  // `pauseAt` rejects a time in the past, so the offset must exceed the call's latency.
  await page.clock.pauseAt(now + 30_000);
}
