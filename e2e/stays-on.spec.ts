import { CHROMIUM } from '../scripts/lib/chromium.mjs';
import { button, expect, test } from './support';
import { startCasual, tapHalves } from './support/board';

// Only an address that is not loopback is plain HTTP to a browser.
test.use({
  launchOptions: {
    ...CHROMIUM,
    args: [...CHROMIUM.args, '--host-resolver-rules=MAP club.test 127.0.0.1'],
  },
});

test('on plain HTTP a video keeps the scoreboard awake, until it is left', async ({
  page,
  baseURL,
}) => {
  await page.goto(`${baseURL!.replace('127.0.0.1', 'club.test')}/casual`);
  expect(await page.evaluate(() => 'wakeLock' in navigator)).toBe(false);
  await button(page, 'Start').click();
  const isPlaying = () =>
    page
      .locator('video')
      .evaluate((video: HTMLVideoElement) => !video.paused && video.played.length > 0);
  await expect.poll(isPlaying).toBe(true);
  await button(page, 'Back').click();
  await expect.poll(isPlaying).toBe(false);
});

test('a wake lock that is refused after a reload is asked for at the next tap', async ({
  page,
}) => {
  await page.addInitScript(`window.locks = 0;
    navigator.wakeLock.request = async () => {
      if (window.event?.type !== 'pointerup') throw new DOMException('No tap', 'NotAllowedError');
      locks += 1;
      return { released: false, release() {} };
    };`);
  await startCasual(page);
  await page.reload();
  await expect(page.getByTestId('half-A')).toBeVisible();
  expect(await page.evaluate('locks')).toBe(0);
  await tapHalves(page, 'AB');
  expect(await page.evaluate('locks')).toBe(1);
});

test('a keyboard that covers the page leaves the footer in view, and no pull reloads it', async ({
  page,
}) => {
  await page.goto('/casual');
  await page.getByTestId('name-A1').focus();
  await page.evaluate(() => {
    Object.defineProperty(visualViewport, 'height', { value: 500 });
    visualViewport!.dispatchEvent(new Event('resize'));
  });
  const { y, height } = (await button(page, 'Start').boundingBox())!;
  expect(y + height).toBeLessThanOrEqual(500);
  await expect(page.locator('html')).toHaveCSS('overscroll-behavior-y', 'none');
});
