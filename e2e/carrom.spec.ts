import { api, INTERNATIONAL_RULES } from '@club-scoreboard/core';
import type { Page } from '@playwright/test';

import {
  button,
  createClub,
  dialog,
  expect,
  expectAccessible,
  field,
  signIn,
  test,
} from './support';
import { chooseFromMenu, expectScore, radio, startCasual, tapHalves } from './support/board';
import { NightDesk } from './support/night';
import { countTaps } from './support/taps';
import { centreOf, touchscreen } from './support/touch';

const QUEEN = 'Queen covered by';
const wins = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

async function saveBoard(page: Page, winner: string, points: number, queen: string) {
  await radio(page, winner, 'Winner').click();
  await page.getByTestId('entry-points').fill(String(points));
  await radio(page, queen, QUEEN).click();
  await button(page, 'Save game').click();
}

test('acceptance 5: at 1–0 in a best of 3, a second game for A wins the match', async ({
  page,
}) => {
  await startCasual(page, ['Carrom', 'Best of 3', 'Tower']);
  await expect(page.getByRole('heading', { name: 'Carrom · Best of 3 · Tower' })).toBeVisible();
  await saveBoard(page, 'Asha', 0, 'Chen');
  await expect(page.getByTestId('progress')).toHaveText('Game 2 of 3 · 1–0');
  await saveBoard(page, 'Asha', 8, 'Not covered');
  await expect(wins(page, 'Asha wins')).toBeVisible();
  await expectScore(page, 2, 0);
  await expect(page.getByTestId('games')).toContainText('Queen: Chen');
  await expectAccessible(page);
});

test('acceptance 6: a Simple game is not saved until the queen is answered', async ({ page }) => {
  await startCasual(page, ['Carrom']);
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
  await radio(page, 'Asha', 'Winner').click();
  await page.getByTestId('entry-points').fill('9');
  await button(page, 'Save game').click();
  await expect(page.getByRole('alert')).toContainText('who covered the queen');
  await expectScore(page, 0, 0);
  await expectAccessible(page);

  await radio(page, 'Asha', QUEEN).click();
  await button(page, 'Save game').click();
  await expectScore(page, 9, 0);
});

test('acceptance 7: two points from 27 end the 29-point game', async ({ page }) => {
  await startCasual(page, ['Carrom', '29 points']);
  await saveBoard(page, 'Asha', 27, 'Asha');
  await expect(page.getByTestId('progress')).toHaveText('Board 2 · 27–0');
  await saveBoard(page, 'Asha', 2, 'Not covered');
  await expect(wins(page, 'Asha wins')).toBeVisible();
  await expectScore(page, 29, 0);
});

test('in Advance mode 29 stops the scoring at once, and the queen finishes the match', async ({
  page,
}) => {
  await startCasual(page, ['Carrom', '29 points', 'Advance']);
  await tapHalves(page, 'B' + 'A'.repeat(27));
  await radio(page, 'Chen', QUEEN).click();
  await button(page, 'End game').click();
  await button(page, 'Save game').click();
  await tapHalves(page, 'AAAB');
  await expectScore(page, 29, 1);
  await expect(page.getByRole('alert')).toHaveText('Who covered the queen? Asha wins.');
  await radio(page, 'Not covered', QUEEN).click();
  await expect(wins(page, 'Asha wins')).toBeVisible();

  await button(page, 'Undo').click();
  await button(page, 'Undo').click();
  await expectScore(page, 28, 1);
});

test('Advance mode counts for each player, wants the queen, and asks on a tie', async ({
  page,
}) => {
  await startCasual(page, ['Carrom', 'Doubles', 'Best of 3', 'Advance']);
  for (const name of ['Asha', 'Ben', 'Dev', 'Dev']) await button(page, `Point for ${name}`).tap();
  await expectScore(page, 2, 2);
  await expect(page.getByTestId('total-B2')).toHaveText('2');
  await button(page, 'End game').click();
  await expect(page.getByRole('alert')).toContainText('who covered the queen');

  await radio(page, 'Ben', QUEEN).click();
  await button(page, 'End game').click();
  await button(page, 'Save game').click();
  await expect(dialog(page).getByRole('alert')).toContainText('Choose the winner');
  await radio(page, 'Chen & Dev', 'Winner').click();
  await button(page, 'Save game').click();
  await expect(page.getByTestId('progress')).toHaveText('Game 2 of 3 · 0–1');
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);

  await button(page, 'Undo into game 1').click();
  await expect(radio(page, 'Ben', QUEEN)).toBeChecked();
  await button(page, 'Point for Asha').tap();
  await button(page, 'End game').click();
  await expect(radio(page, 'Asha & Ben', 'Winner')).toBeChecked();
});

test('every Undo brings a saved Simple game back into the form', async ({ page }) => {
  await startCasual(page, ['Carrom', 'Best of 5']);
  await saveBoard(page, 'Chen', 12, 'Asha');
  await saveBoard(page, 'Asha', 5, 'Not covered');
  await button(page, 'Undo into game 2').click();
  await expect(page.getByTestId('entry-points')).toHaveValue('5');
  await button(page, 'Undo into game 1').click();
  await expect(page.getByTestId('entry-points')).toHaveValue('12');
  await expect(radio(page, 'Asha', QUEEN)).toBeChecked();
  await radio(page, 'Asha', 'Winner').click();
  await button(page, 'Save game').click();
  await expectScore(page, 1, 0);
});

test('quick taps on Undo take back a Simple game each', async ({ page }) => {
  await startCasual(page, ['Carrom', 'Best of 7']);
  for (const points of [1, 2, 3]) await saveBoard(page, 'Asha', points, 'Asha');
  await expectScore(page, 3, 0);
  await radio(page, 'Chen', 'Winner').click();
  await expect(page.getByRole('alert')).toHaveCount(0);
  const { tap } = await touchscreen(page);
  const undo = await centreOf(button(page, /^Undo/));
  for (let count = 0; count < 3; count++) await tap(undo, 30);
  await expectScore(page, 0, 0);
  await expect(page.getByTestId('entry-points')).toHaveValue('1');
});

test('switching match keeps a half-entered form', async ({ page }) => {
  await startCasual(page, ['Quick']);
  await startCasual(page, ['Carrom']);
  const switchMatch = () => button(page, /^Switch to/).click();
  await radio(page, 'Chen', 'Winner').click();
  await radio(page, '7').click();
  await switchMatch();
  await page.getByTestId('entry-B').fill('8');
  await switchMatch();
  await expect(radio(page, 'Chen', 'Winner')).toBeChecked();
  await expect(page.getByTestId('entry-points')).toHaveValue('7');
  await switchMatch();
  await expect(page.getByTestId('entry-B')).toHaveValue('8');
});

for (const [format, points] of [
  ['29 points', 9],
  ['25 points · 8 boards', 12],
] as const) {
  test(`a Simple board of ${format} takes at most 4 taps, and passes the break`, async ({
    page,
  }) => {
    const taps = await countTaps(page);
    await startCasual(page, ['Carrom', format]);
    await expect(page.getByTestId('server')).toContainText('Asha breaks');
    await taps();
    await radio(page, 'Asha', 'Winner').tap();
    await radio(page, '9').tap();
    await radio(page, 'Asha', QUEEN).tap();
    await expect(page.getByText('9 coins + queen 3 = 12')).toHaveCount(points === 12 ? 1 : 0);
    await expect(button(page, 'Save game')).toBeInViewport({ ratio: 1 });
    await button(page, 'Save game').tap();
    await expectScore(page, points, 0);
    expect(await taps()).toBe(4);
    await expect(page.getByTestId('server')).toContainText('Chen breaks');
  });
}

test('a 9-point Advance board takes at most 6 taps, and one Undo takes its points back', async ({
  page,
}) => {
  const taps = await countTaps(page);
  await startCasual(page, ['Carrom', 'Doubles', '29 points', 'Advance']);
  await taps();
  await button(page, 'Add points').tap();
  await radio(page, 'Ben', 'For').tap();
  await radio(page, '9').tap();
  await radio(page, 'Ben', QUEEN).tap();
  await button(page, 'End game').tap();
  await button(page, 'Save game').tap();
  await expect(page.getByTestId('progress')).toHaveText('Board 2 · 9–0');
  expect(await taps()).toBe(6);

  for (const name of ['Undo into board 1', 'Undo', 'Undo']) await button(page, name).tap();
  await expectScore(page, 0, 0);
});

test('the clock survives a reload and only prompts at zero; the board in play is finished first', async ({
  page,
}) => {
  await page.clock.install();
  await page.goto('/casual');
  await radio(page, 'Carrom').click();
  await button(page, 'House rules').click();
  await field(page, 'Minutes at most').fill('२०');
  await button(page, 'Use these rules').click();
  await expect(page.getByRole('alert')).toHaveText('Enter the points that win a set');
  await field(page, 'Target').fill('21');
  await expectAccessible(page);
  await button(page, 'Use these rules').click();
  await expect(radio(page, '21 points · 20 min')).toBeChecked();
  await expectAccessible(page);
  await button(page, 'Start').click();
  await saveBoard(page, 'Player 1', 4, 'Not covered');

  await page.clock.fastForward('10:00');
  await page.reload();
  await expect(page.getByTestId('clock')).toHaveText(/^[5-9]:/);
  await page.clock.fastForward('10:00');
  await expect(page.getByRole('alert')).toHaveText('Out of time');
  await expectAccessible(page);
  await button(page, "Time's up").click();
  await expect(dialog(page)).toContainText('Player 1 wins at 4–0');
  await button(page, 'Finish this board first').click();
  await expect(page.getByTestId('progress')).toHaveText('Last board · 4–0');
  await saveBoard(page, 'Player 2', 6, 'Not covered');
  await expect(wins(page, 'Player 2 wins')).toBeVisible();
  await expectScore(page, 4, 6);
});

test('a final score alone wants a queen and a winner, and says when it ended early', async ({
  page,
}) => {
  await startCasual(page, ['Carrom', '25 points · 8 boards']);
  await button(page, 'Final score alone').click();
  for (const side of 'AB') await page.getByTestId(`entry-${side}`).fill('16');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('who covered the queen');
  await radio(page, 'Asha', QUEEN).click();
  await expect(page.getByRole('alert')).toContainText('A level score has no winner');
  await page.getByTestId('entry-A').fill('23');
  await expect(page.getByText('Ended early')).toBeVisible();
  await button(page, 'Save').click();
  await expect(wins(page, 'Asha wins')).toBeVisible();
  await expectScore(page, 23, 16);
  await button(page, 'Undo').click();
  await expect(page.getByTestId('entry-A')).toHaveValue('23');
});

test('staff take over a points game that closing left unfinished, and a side retires offline', async ({
  page,
  context,
  account,
}) => {
  const owner = await account('Asha');
  const desk = new NightDesk(owner, await createClub(owner));
  await desk.checkIn([owner], ['Chen']);
  await desk.seat('Board 1', ['Asha', 'Chen'], INTERNATIONAL_RULES);
  const { id } = (await desk.tonight()).matches[0];
  await desk.close();

  await signIn(page, owner, `/match/${id}`);
  await button(page, 'Take over').click();
  await button(dialog(page), 'Take over').click();
  await radio(page, 'Asha', 'Winner').click();
  await context.setOffline(true);
  await radio(page, '5').click();
  await radio(page, 'Asha', QUEEN).click();
  await button(page, 'Save game').click();
  await chooseFromMenu(page, 'Retire or walkover');
  await radio(page, 'Asha', 'Who gives up').click();
  await button(page, 'Retire').click();
  await expect(wins(page, 'Chen wins')).toBeVisible();

  await context.setOffline(false);
  await expect
    .poll(() => owner.call(api.getMatch, { params: { id } }))
    .toMatchObject({
      status: 'finished',
      score: { points: { A: 8, B: 0 }, winner: 'B', ending: 'retired' },
    });
});
