import type { Page } from '@playwright/test';

import { button, dialog, expect, expectAccessible, test } from './support';
import { expectScore, radio, startCasual, tapHalves } from './support/board';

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

test('Undo brings a saved Simple game back into the form', async ({ page }) => {
  await startCasual(page, ['Carrom', 'Best of 5']);
  await saveBoard(page, 'Chen', 12, 'Asha');
  await button(page, 'Undo into game 1').click();
  await expect(page.getByTestId('entry-points')).toHaveValue('12');
  await expect(radio(page, 'Asha', QUEEN)).toBeChecked();
  await radio(page, 'Asha', 'Winner').click();
  await button(page, 'Save game').click();
  await expectScore(page, 1, 0);
});
