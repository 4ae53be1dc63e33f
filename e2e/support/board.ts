import { expect, type Page } from '@playwright/test';

import { button } from '.';

const NAMES = { A1: 'Asha', A2: 'Ben', B1: 'Chen', B2: 'Dev' };

export function radio(page: Pick<Page, 'getByRole'>, name: string, group?: string) {
  const scope = group ? page.getByRole('radiogroup', { name: group, exact: true }) : page;
  return scope.getByRole('radio', { name, exact: true });
}

/** Starts a casual game from its setup screen, after choosing these options by their labels. */
export async function startCasual(page: Page, choices: string[] = [], names = NAMES) {
  await page.goto('/casual');
  for (const choice of choices) await radio(page, choice).click();
  for (const [seat, name] of Object.entries(names)) {
    if (seat.endsWith('1') || choices.includes('Doubles')) {
      await page.getByTestId(`name-${seat}`).fill(name);
    }
  }
  await button(page, 'Start').click();
  await expect(button(page, 'Match menu')).toBeVisible();
  return page.url().split('/').at(-1)!;
}

/** Taps the halves in order: `tapHalves(page, 'AAB')`. */
export async function tapHalves(page: Page, sides: string) {
  for (const side of sides) await page.getByTestId(`half-${side}`).tap();
}

export async function expectScore(page: Page, a: number, b: number) {
  await expect(page.getByTestId('score-A').filter({ visible: true })).toHaveText(String(a));
  await expect(page.getByTestId('score-B').filter({ visible: true })).toHaveText(String(b));
}

export async function chooseFromMenu(page: Page, item: string) {
  await button(page, 'Match menu').click();
  await page.getByRole('dialog').getByRole('button', { name: item }).click();
}

/** From now on the page's socket stays open, and loses every point that is sent over it. */
export async function loseScoreMessages(page: Page) {
  await page.evaluate(() => {
    const { send } = WebSocket.prototype;
    WebSocket.prototype.send = function (data) {
      if (!String(data).includes('"match:score"')) send.call(this, data);
    };
  });
}
