import type { Page } from '@playwright/test';

import {
  button,
  createClub,
  expect,
  expectAccessible,
  signIn,
  TABLET,
  test,
  VIEWPORTS,
} from './support';
import { NightDesk } from './support/night';

const LONG_NAME = 'Priya Raghunathan-Venkateshwar';

test.use(TABLET);

const tiles = (page: Page) => page.locator('[data-testid^="tile-"]');

/** Tiles off the screen or over Up Next, and names or scores that are tiny or cut off. */
function layoutFaults(page: Page) {
  return tiles(page).evaluateAll((all) => {
    const queue = document.querySelector('[data-testid="wall-queue"]').getBoundingClientRect();
    return all.flatMap((tile) => {
      const box = tile.getBoundingClientRect();
      const faults = [];
      if (box.right > innerWidth || box.bottom > innerHeight) faults.push('off the screen');
      if (box.right > queue.left && box.bottom > queue.top) faults.push('over Up Next');
      for (const score of tile.querySelectorAll('[data-testid^="wall-score-"]')) {
        const name = score.previousElementSibling;
        const sizeOf = (text) => parseFloat(getComputedStyle(text).fontSize);
        if (sizeOf(score) < 18 || sizeOf(name) < 14) faults.push('small text');
        if (score.scrollWidth > score.clientWidth) faults.push('score cut off');
        if (name.offsetHeight > name.parentElement.offsetHeight) faults.push('name cut off');
      }
      return faults.map((fault) => `${tile.dataset.testid}: ${fault}`);
    });
  });
}

for (const count of [1, 5, 60]) {
  test(`the wall with ${count} station(s) is legible on every screen`, async ({
    page,
    account,
  }) => {
    const asha = await account('Asha');
    const boardCount = Math.floor(count / 2);
    const sports = boardCount > 0 ? (['tt', 'carrom'] as const) : (['tt'] as const);
    const club = await createClub(asha, [], {
      sports: [...sports],
      tableCount: count - boardCount,
      boardCount,
    });
    const desk = new NightDesk(asha, club);
    await desk.checkIn([asha], [LONG_NAME, '李明', 'محمد', 'Hana']);
    await desk.queue(['Hana']);
    const score = await desk.seat('Table 1', [LONG_NAME, '李明', 'محمد', 'Asha']);
    await score('AB'.repeat(100));

    await signIn(page, asha, `/clubs/${club.id}/wall`);
    for (const [width, height] of VIEWPORTS) {
      await page.setViewportSize({ width, height });
      await page.reload();
      await expect(page.getByTestId('wall-score-A')).toHaveText('100');
      await expect(page.getByTestId('wall-queue')).toContainText('Hana');
      await expect.poll(() => layoutFaults(page), `${width} by ${height}`).toEqual([]);
      if (Math.min(width, height) >= 800 && width > height)
        await expect(tiles(page)).toHaveCount(count);
    }
    await expectAccessible(page);
  });
}

test('on a small screen the wall turns its pages by itself', async ({ page, account }) => {
  const asha = await account('Asha');
  const club = await createClub(asha, [], { tableCount: 10, boardCount: 10 });
  await page.setViewportSize({ width: 360, height: 640 });
  await signIn(page, asha, `/clubs/${club.id}/wall`);
  await expect(page.getByTestId('tile-Table 1')).toBeVisible();
  await expect(page.getByTestId('tile-Board 10')).toBeVisible({ timeout: 40_000 });
  await expectAccessible(page);
});

test('the wall follows play, says when it is stale, and recovers from a server restart', async ({
  page,
  account,
  server,
}) => {
  const asha = await account('Asha');
  const desk = new NightDesk(asha, await createClub(asha));
  await desk.checkIn([asha], ['Ben']);
  await signIn(page, asha, '/club');
  await button(page, 'Club menu').click();
  await button(page, /^Wall view/).click();
  const table = page.getByTestId('tile-Table 2');
  await expect(table).toContainText('Free');
  await expect(page.getByRole('button')).toHaveCount(2); // Back and Full screen, even for staff.

  const score = await desk.seat('Table 2', ['Asha', 'Ben']);
  await expect(table.getByTestId('wall-score-A')).toHaveText('0');
  const fetched = [];
  page.on('request', (request) => request.url().endsWith('/tonight') && fetched.push(request));
  await score('AAB');
  await expect(table.getByTestId('wall-score-A')).toHaveText('2');
  expect(fetched).toEqual([]);

  await server.stop('SIGKILL');
  await expect(page.getByRole('alert')).toContainText('Old scores from');
  await expect(table.getByTestId('wall-score-A')).toHaveText('2');
  await expectAccessible(page);
  await server.start();
  await score('A');
  await expect(table.getByTestId('wall-score-A')).toHaveText('3');
  await expect(page.getByRole('alert')).toHaveCount(0);
});
