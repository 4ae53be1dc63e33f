import type { Page } from '@playwright/test';

/** Gives a way to read how often the page was tapped since it was last read. */
export async function countTaps(page: Page) {
  await page.addInitScript(() =>
    addEventListener(
      'pointerdown',
      () => (sessionStorage.taps = Number(sessionStorage.taps ?? 0) + 1),
      true,
    ),
  );
  return () =>
    page.evaluate(() => {
      const taps = Number(sessionStorage.taps ?? 0);
      sessionStorage.taps = 0;
      return taps;
    });
}
