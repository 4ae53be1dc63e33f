import type { Page } from '@playwright/test';

import {
  button,
  createClub,
  expect,
  expectAccessible,
  expectNoRequests,
  signIn,
  TABLET,
  test,
  VIEWPORTS,
} from './support';
import { NightDesk } from './support/night';

const LONG_NAME = 'Priya Raghunathan-Venkateshwar';
const LONG_PAIR = ['Maximilian Featherstonehaugh', 'Oluwadamilola Adeyemi-Clarke'];

test.use(TABLET);

const tiles = (page: Page) => page.locator('[data-testid^="tile-"]');

/** Text that is too small, cut off or outside its panel, and panels that are off the screen. */
function layoutFaults(page: Page, smallest: number) {
  return page.getByTestId('wall').evaluate((wall, least) => {
    const faults = [];
    for (const text of wall.querySelectorAll('[dir]')) {
      const { fontSize, fontFamily } = getComputedStyle(text);
      if (fontFamily.includes('material')) continue;
      const panel =
        text.closest(
          '[data-testid^="tile-"], [data-testid="wall-queue"], [data-testid="wall-tables"]',
        ) ?? wall;
      const [box, frame] = [text.getBoundingClientRect(), panel.getBoundingClientRect()];
      const note = (fault) => faults.push(`${text.textContent}: ${fault}`);
      const mustBeWhole = panel.dataset.testid === 'wall-queue' || text.dataset.testid;
      if (parseFloat(fontSize) < least) note('small');
      if (mustBeWhole && text.scrollWidth > text.clientWidth) note('cut off');
      if (box.right > frame.right || box.bottom > frame.bottom) note('outside its panel');
      if (frame.right > innerWidth || frame.bottom > innerHeight) note('off the screen');
    }
    return faults;
  }, smallest);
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
    await desk.checkIn([asha], [LONG_NAME, '李明', 'محمد', 'Hana', ...LONG_PAIR]);
    await desk.queue(LONG_PAIR, ['Hana']);
    const score = await desk.seat('Table 1', [LONG_NAME, '李明', 'محمد', 'Asha']);
    await score('AB'.repeat(100));

    await signIn(page, asha, `/clubs/${club.id}/wall`);
    for (const [width, height] of VIEWPORTS) {
      await page.setViewportSize({ width, height });
      await page.reload();
      await expect(page.getByTestId('wall-score-A')).toHaveText('100');
      for (const name of LONG_PAIR)
        await expect(page.getByTestId('wall-queue')).toContainText(name);
      const smallest = Math.min(width, height) >= 800 ? 20 : 14;
      await expect.poll(() => layoutFaults(page, smallest), `${width} by ${height}`).toEqual([]);
      if (smallest === 20 && count < 60) await expect(tiles(page)).toHaveCount(count);
    }
    await expectAccessible(page);
  });
}

test('on a small screen the wall turns its pages by itself', async ({ page, account }) => {
  const asha = await account('Asha');
  const club = await createClub(asha, [], { tableCount: 2, boardCount: 2 });
  await page.setViewportSize({ width: 360, height: 640 });
  await signIn(page, asha, `/clubs/${club.id}/wall`);
  await expect(page.getByTestId('tile-Table 1')).toBeVisible();
  await expect(tiles(page)).toHaveCount(2);
  await expect(page.getByTestId('tile-Board 2')).toBeVisible({ timeout: 40_000 });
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
  const rounds = await expectNoRequests(page, async (round) => {
    await score('BA');
    await expect(table.getByTestId('wall-score-A')).toHaveText(String(round));
  });

  await server.stop('SIGKILL');
  await expect(page.getByRole('alert')).toContainText('Old scores from');
  await expect(table.getByTestId('wall-score-A')).toHaveText(String(rounds));
  await expectAccessible(page);
  await server.start();
  await score('A');
  await expect(table.getByTestId('wall-score-A')).toHaveText(String(rounds + 1));
  await expect(page.getByRole('alert')).toHaveCount(0);
});
